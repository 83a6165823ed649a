import { getCalendars } from 'expo-localization';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { TimeZoneRead } from '@/api/generated/api.schemas';
import { QueryFallback } from '@/components/common/QueryFallback';
import { EmptyState } from '@/components/ui/EmptyState';
import { OptionList } from '@/components/ui/OptionList';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { useTimeZones } from '@/hooks/useClinic';
import { useCurrentMinute } from '@/hooks/useClinicTime';
import { space } from '@/theme/metrics';
import {
  formatZoneOffset,
  formatZoneTime,
  isSupportedTimeZone,
  searchTimeZones,
} from '@/utils/timeZones';

const MAX_RESULT_COUNT = 30;
const COMMON_ZONE_IDS = [
  'Europe/Istanbul',
  'Asia/Famagusta',
  'Europe/Berlin',
  'Europe/London',
  'Asia/Baku',
  'Asia/Dubai',
];

function listSuggestions(timeZones: TimeZoneRead[], selectedId: string): TimeZoneRead[] {
  const ids = new Set([selectedId, getCalendars()[0].timeZone, ...COMMON_ZONE_IDS]);
  return [...ids]
    .flatMap((id) => timeZones.filter((zone) => zone.id === id))
    .filter(({ id }) => isSupportedTimeZone(id));
}

export interface TimeZoneSearchProps {
  value: string;
  onChange: (timeZoneId: string) => void;
}

/** The content of a full-height sheet. Without a query it suggests the likeliest zones. */
export function TimeZoneSearch({ value, onChange }: TimeZoneSearchProps): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const catalog = useTimeZones();
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());
  const timeZones = useMemo(
    () =>
      query === ''
        ? listSuggestions(catalog.data ?? [], value)
        : searchTimeZones(catalog.data ?? [], query, MAX_RESULT_COUNT),
    [catalog.data, query, value],
  );
  const options = timeZones.map(({ id, city, country }) => ({
    value: id,
    label: `${city}, ${country}`,
    description: `${formatZoneTime(now, id)} · ${formatZoneOffset(now, id)}`,
  }));
  const isPartial = query === '' || options.length === MAX_RESULT_COUNT;

  return (
    <>
      <SearchField
        placeholder={t('more.timeZone.search')}
        backgroundColor="surfaceInset"
        value={searchText}
        onChange={setSearchText}
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        style={{ marginHorizontal: -space.lg }}
      >
        <OptionList
          title={t('more.timeZone.label')}
          options={options}
          value={value}
          onChange={onChange}
        />
        {!catalog.data && <QueryFallback query={catalog} />}
        {catalog.data && options.length === 0 && (
          <EmptyState
            subject="list"
            icon={SearchX}
            tone="slate"
            title={t('more.timeZone.noResults.title')}
            message={t('more.timeZone.noResults.message')}
          />
        )}
        {catalog.data && isPartial && (
          <Text
            variant="caption"
            color="textSecondary"
            align="center"
            style={{ padding: space.lg }}
          >
            {t('more.timeZone.moreResults')}
          </Text>
        )}
      </ScrollView>
    </>
  );
}
