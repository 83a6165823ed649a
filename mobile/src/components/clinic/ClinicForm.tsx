import Hospital from 'lucide-react-native/icons/hospital';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_LENGTHS } from '@/api/generated/limits';
import { AdminFormScreen } from '@/components/common/AdminFormScreen';
import { OnlineConflictSheet } from '@/components/common/OnlineConflictSheet';
import { FormTextField } from '@/components/ui/TextField';
import { type EditableClinicFields, useUpdateClinic } from '@/hooks/useClinic';
import { useMe } from '@/hooks/useMe';
import { useOnlineEdit } from '@/hooks/useOnlineEdit';
import { buildTextRules } from '@/i18n/validationRules';
import { showToast } from '@/stores/toast';

import { ClinicCurrencyFields } from './ClinicCurrencyFields';
import { TimeZoneField } from './TimeZoneField';
import { CURRENCY_FIELD_GROUP, useClinicDescriptors } from './useClinicDescriptors';

export function ClinicForm(): ReactNode {
  const { t } = useTranslation();
  const { name, time_zone, enabled_currencies, default_currency } = useMe().clinic;
  const [initialFields] = useState({ name, time_zone, enabled_currencies, default_currency });
  const form = useForm<EditableClinicFields>({ defaultValues: initialFields });
  const { control } = form;
  const { field: timeZone } = useController({ control, name: 'time_zone' });
  const descriptors = useClinicDescriptors();
  const { saveFields, conflict } = useOnlineEdit({
    initialFields,
    fieldGroup: CURRENCY_FIELD_GROUP,
    sendPatch: useUpdateClinic().mutateAsync,
  });

  async function saveSettings(fields: EditableClinicFields): Promise<boolean> {
    const isStored = await saveFields({ ...fields, name: fields.name.trim() });
    if (isStored) {
      showToast({ message: t('more.clinic.saved') });
    }
    return isStored;
  }

  return (
    <AdminFormScreen form={form} title={t('more.clinic.title')} onSave={saveSettings}>
      <FormTextField
        control={control}
        name="name"
        rules={buildTextRules({
          maxLength: MAX_LENGTHS.ClinicFields.name,
          requiredMessage: t('more.clinic.nameRequired'),
        })}
        label={t('more.clinic.name')}
        icon={Hospital}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <TimeZoneField value={timeZone.value} onChange={timeZone.onChange} />
      <ClinicCurrencyFields control={control} />
      <OnlineConflictSheet conflict={conflict} descriptors={descriptors} />
    </AdminFormScreen>
  );
}
