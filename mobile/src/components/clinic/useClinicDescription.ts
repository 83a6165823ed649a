import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import Coins from 'lucide-react-native/icons/coins';
import Globe from 'lucide-react-native/icons/globe';
import Hospital from 'lucide-react-native/icons/hospital';
import { useTranslation } from 'react-i18next';

import type { FieldDescription } from '@/components/common/OnlineConflictSheet';
import { type EditableClinicFields, useTimeZoneNames } from '@/hooks/useClinic';

type SettingDescription = FieldDescription & { icon: LucideIcon };

/** Returns a function that gives the label and the displayed value of each clinic setting. */
export function useClinicDescription(): (fields: EditableClinicFields) => SettingDescription[] {
  const { t } = useTranslation();
  const getTimeZoneName = useTimeZoneNames();
  return (fields) => [
    { name: 'name', icon: Hospital, label: t('more.clinic.name'), value: fields.name },
    {
      name: 'time_zone',
      icon: Globe,
      label: t('more.timeZone.label'),
      value: getTimeZoneName(fields.time_zone),
    },
    {
      name: 'enabled_currencies',
      icon: Coins,
      label: t('more.clinic.currencies'),
      value: fields.enabled_currencies.join(', '),
    },
    {
      name: 'default_currency',
      icon: Banknote,
      label: t('common.defaultCurrency'),
      value: fields.default_currency,
    },
  ];
}
