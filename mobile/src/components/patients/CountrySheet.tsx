import { FlashList } from '@shopify/flash-list';
import { YStack } from '@tamagui/stacks';
import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { useSearchListProps } from '@/components/ui/useSearchListProps';
import { useRecentCountries } from '@/hooks/usePatients';
import { getCountryName, searchCountries } from '@/i18n/countries';
import { useFormat } from '@/i18n/useFormat';
import { space } from '@/theme/metrics';

function RowDivider(): ReactNode {
  return <Divider marginHorizontal="lg" />;
}

interface CountryListProps {
  value: string | null;
  onSelect: (country: string) => void;
}

function CountryList({ value, onSelect }: CountryListProps): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const [searchQuery, setSearchQuery] = useState('');
  const listProps = useSearchListProps<string>(searchQuery);
  const recentCountries = useRecentCountries();
  return (
    <>
      <SearchField
        placeholder={t('patients.form.searchCountry')}
        value={searchQuery}
        onChange={setSearchQuery}
        backgroundColor="surfaceInset"
      />
      {searchQuery === '' && recentCountries.length > 0 && (
        <ChipRow>
          {recentCountries.map((country) => (
            <Chip
              key={country}
              label={getCountryName(country, locale)}
              onPress={() => onSelect(country)}
            />
          ))}
        </ChipRow>
      )}
      <YStack flex={1} marginHorizontal={-space.lg}>
        <FlashList
          {...listProps}
          data={searchCountries(searchQuery, locale)}
          keyExtractor={(country) => country}
          renderItem={({ item: country }) => (
            <Row
              role="radio"
              aria-checked={country === value}
              title={getCountryName(country, locale)}
              trailing={country === value && <Icon icon={Check} color="primary" />}
              onPress={() => onSelect(country)}
            />
          )}
          ItemSeparatorComponent={RowDivider}
          ListEmptyComponent={
            <EmptyState
              subject="list"
              icon={SearchX}
              tone="slate"
              title={t('patients.form.noCountry.title')}
              message={t('patients.form.noCountry.message')}
            />
          }
        />
      </YStack>
    </>
  );
}

export type CountrySheetProps = CountryListProps & Pick<SheetProps, 'isOpen' | 'onClose'>;

export function CountrySheet({ isOpen, onClose, ...props }: CountrySheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet isFullHeight isOpen={isOpen} onClose={onClose} title={t('patients.fields.country')}>
      <CountryList {...props} />
    </Sheet>
  );
}
