import type { LucideIcon } from 'lucide-react-native';
import Coins from 'lucide-react-native/icons/coins';
import Globe from 'lucide-react-native/icons/globe';
import Hospital from 'lucide-react-native/icons/hospital';
import { useTranslation } from 'react-i18next';

import type { FieldDescriptor } from '@/components/common/OnlineConflictSheet';
import { type EditableClinicFields, useTimeZoneNames } from '@/hooks/useClinic';

export const CURRENCY_FIELD_GROUP: (keyof EditableClinicFields)[] = [
  'default_currency',
  'enabled_currencies',
];

interface SettingDescriptor extends FieldDescriptor<EditableClinicFields> {
  icon: LucideIcon;
}

export function useClinicDescriptors(): SettingDescriptor[] {
  const { t } = useTranslation();
  const getTimeZoneName = useTimeZoneNames();

  function formatCurrencies(fields: EditableClinicFields): string {
    const labels = fields.enabled_currencies.map((currency) =>
      currency === fields.default_currency ? t('more.clinic.asDefault', { currency }) : currency,
    );
    return labels.join(', ');
  }

  return [
    {
      fieldNames: ['name'],
      icon: Hospital,
      label: t('more.clinic.name'),
      formatValue: (fields) => fields.name,
    },
    {
      fieldNames: ['time_zone'],
      icon: Globe,
      label: t('more.timeZone.label'),
      formatValue: (fields) => getTimeZoneName(fields.time_zone),
    },
    {
      fieldNames: CURRENCY_FIELD_GROUP,
      icon: Coins,
      label: t('more.clinic.currencies'),
      formatValue: formatCurrencies,
    },
  ];
}
