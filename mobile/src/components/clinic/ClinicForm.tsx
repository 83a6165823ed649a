import Hospital from 'lucide-react-native/icons/hospital';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_LENGTHS } from '@/api/generated/limits';
import { AdminFormScreen } from '@/components/common/AdminFormScreen';
import { FormExitGuard } from '@/components/common/FormExitGuard';
import { OnlineConflictSheet } from '@/components/common/OnlineConflictSheet';
import { FormTextField } from '@/components/ui/TextField';
import { type EditableClinicFields, useUpdateClinic } from '@/hooks/useClinic';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useMe } from '@/hooks/useMe';
import { useOnlineEdit } from '@/hooks/useOnlineEdit';
import { buildTextRules } from '@/i18n/validationRules';
import { showToast } from '@/stores/toast';

import { ClinicCurrencyFields } from './ClinicCurrencyFields';
import { TimeZoneField } from './TimeZoneField';
import { useClinicDescription } from './useClinicDescription';

export function ClinicForm(): ReactNode {
  const { t } = useTranslation();
  const { name, time_zone, enabled_currencies, default_currency } = useMe().clinic;
  const [initialFields] = useState({ name, time_zone, enabled_currencies, default_currency });
  const form = useForm<EditableClinicFields>({ defaultValues: initialFields });
  const { control } = form;
  const { field: timeZone } = useController({ control, name: 'time_zone' });
  const describeFields = useClinicDescription();
  const { saveFields, conflict } = useOnlineEdit({
    initialFields,
    fieldGroup: ['default_currency', 'enabled_currencies'],
    sendPatch: useUpdateClinic().mutateAsync,
  });
  const { submitForm, isSaving, isSaved } = useFormSubmit(form, async (fields) => {
    const isStored = await saveFields({ ...fields, name: fields.name.trim() });
    if (isStored) {
      showToast({ message: t('more.clinic.saved') });
    }
    return isStored;
  });

  return (
    <AdminFormScreen
      title={t('more.clinic.title')}
      submitLabel={t('common.save')}
      isSaving={isSaving}
      onSubmit={submitForm}
    >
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
      <OnlineConflictSheet conflict={conflict} describeFields={describeFields} />
      <FormExitGuard control={control} isSaved={isSaved} />
    </AdminFormScreen>
  );
}
