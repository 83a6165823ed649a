import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_LENGTHS } from '@/api/generated/limits';
import { FormExitGuard } from '@/components/common/FormExitGuard';
import { ReadOnlyBanner } from '@/components/common/ReadOnlyBanner';
import { NoteField } from '@/components/notes/NoteField';
import { FormPhotoField } from '@/components/photos/FormPhotoField';
import { Button } from '@/components/ui/Button';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { EMAIL_INPUT_PROPS, FormTextField } from '@/components/ui/TextField';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useMe } from '@/hooks/useMe';
import type { Patient } from '@/hooks/usePatients';
import { buildEmailRules } from '@/i18n/validationRules';
import { enqueuePhotos } from '@/sync/uploadQueue';

import { MatchingPatients } from './MatchingPatients';
import { NameAndPhoneFields } from './NameAndPhoneFields';
import { openPatientCard } from './navigation';
import { BirthDateField, CountryField } from './OptionalFields';
import type { PatientValues } from './patientValues';

export interface PatientFormProps {
  patientId: string;
  /** The record being edited. Undefined for a new patient. */
  patient?: Patient;
  initialValues: PatientValues;
  /** Queues the record. The form queues its photos afterwards. */
  onSave: (values: PatientValues) => Promise<void>;
  onSaved?: () => void;
}

export function PatientForm({
  patientId,
  patient,
  initialValues,
  onSave,
  onSaved,
}: PatientFormProps): ReactNode {
  const { t } = useTranslation();
  const { isReadOnly } = useMe();
  const form = useForm({ defaultValues: initialValues });
  const { control } = form;
  const { submitForm, isSaving, isSaved } = useFormSubmit(form, async (values) => {
    await onSave(values);
    await enqueuePhotos({ type: 'patient', id: patientId }, values.photos);
  });

  return (
    <Screen>
      <FormExitGuard control={control} isSaved={isSaved} onSaved={onSaved} />
      <StackHeader
        isForm
        title={t(patient ? 'patients.form.editTitle' : 'patients.form.newTitle')}
      />
      <FormScrollView
        footer={
          <Button
            label={t('common.save')}
            disabled={isReadOnly}
            isLoading={isSaving}
            onPress={submitForm}
          />
        }
      >
        <ReadOnlyBanner />
        <NameAndPhoneFields form={form} isNew={!patient} />
        {!patient && (
          <MatchingPatients control={control} newPatientId={patientId} onSelect={openPatientCard} />
        )}
        <CountryField control={control} />
        <FormTextField
          {...EMAIL_INPUT_PROPS}
          control={control}
          name="email"
          rules={buildEmailRules({ isRequired: false })}
          label={t('common.email')}
          icon={Mail}
          autoComplete="off"
          enterKeyHint="done"
        />
        <BirthDateField control={control} />
        {!patient?.areNotesOmitted && (
          <NoteField
            control={control}
            name="clinical_notes"
            label={t('patients.fields.clinical_notes')}
            maxLength={MAX_LENGTHS.PatientCreate.clinical_notes}
          />
        )}
        <FormPhotoField
          control={control}
          name="photos"
          record={patient ?? { id: patientId, photo_count: 0 }}
        />
      </FormScrollView>
    </Screen>
  );
}
