import Globe from 'lucide-react-native/icons/globe';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { useTimeZoneNames } from '@/hooks/useClinic';
import { useCurrentMinute } from '@/hooks/useClinicTime';
import { formatZoneTime } from '@/utils/timeZones';

import { TimeZoneSearch, type TimeZoneSearchProps } from './TimeZoneSearch';

export function TimeZoneField({ value, onChange }: TimeZoneSearchProps): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const getTimeZoneName = useTimeZoneNames();
  const [isOpen, setIsOpen] = useState(false);

  function closeSheet(): void {
    Keyboard.dismiss();
    setIsOpen(false);
  }

  function selectTimeZone(timeZoneId: string): void {
    onChange(timeZoneId);
    closeSheet();
  }

  return (
    <>
      <SelectField
        icon={Globe}
        label={t('more.timeZone.label')}
        hint={t('more.timeZone.hint', { time: formatZoneTime(now, value) })}
        value={getTimeZoneName(value)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isFullHeight isOpen={isOpen} onClose={closeSheet} title={t('more.timeZone.label')}>
        <TimeZoneSearch value={value} onChange={selectTimeZone} />
      </Sheet>
    </>
  );
}
