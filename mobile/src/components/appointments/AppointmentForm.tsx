import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { AppointmentRead } from '@/api/generated/api.schemas';
import { FormExitGuard } from '@/components/common/FormExitGuard';
import { ReadOnlyBanner } from '@/components/common/ReadOnlyBanner';
import { NoteField } from '@/components/notes/NoteField';
import { FormPhotoField } from '@/components/photos/FormPhotoField';
import { Button } from '@/components/ui/Button';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useMe } from '@/hooks/useMe';
import { enqueuePhotos } from '@/sync/uploadQueue';
import { isSameTimeRange } from '@/utils/appointmentTimes';

import { APPOINTMENT_KINDS } from './appointmentAppearance';
import { AppointmentPatientField } from './AppointmentPatientField';
import {
  applyAppointmentValues,
  type AppointmentValues,
  toAppointmentValues,
  toPhotoOwner,
} from './appointmentValues';
import { OverlapSheet } from './OverlapSheet';
import { ReminderField } from './ReminderField';
import { TimeRangeFields } from './TimeRangeFields';
import { useOverlapCheck } from './useOverlapCheck';

export interface AppointmentFormProps {
  /** The stored appointment, or the defaults of a new one. It must not change while mounted. */
  appointment: AppointmentRead;
  isNew: boolean;
  onSave: (editedAppointment: AppointmentRead) => Promise<void>;
}

export function AppointmentForm({ appointment, isNew, onSave }: AppointmentFormProps): ReactNode {
  const { t } = useTranslation();
  const { isReadOnly } = useMe();
  const form = useForm({ defaultValues: toAppointmentValues(appointment), mode: 'onChange' });
  const { control } = form;
  const { confirmTime, sheetProps } = useOverlapCheck();
  const { submitForm, isSaving, isSaved } = useFormSubmit(form, saveValues);

  async function saveValues(values: AppointmentValues): Promise<boolean> {
    const editedAppointment = applyAppointmentValues(appointment, values);
    const hasNewTime = isNew || !isSameTimeRange(appointment, editedAppointment);
    if (hasNewTime && !(await confirmTime(editedAppointment))) {
      return false;
    }
    await onSave(editedAppointment);
    await enqueuePhotos(toPhotoOwner(editedAppointment), values.photos);
    return true;
  }

  return (
    <Screen>
      <FormExitGuard control={control} isSaved={isSaved} />
      <StackHeader isForm title={t(isNew ? 'appointments.new' : 'appointments.edit')} />
      <FormScrollView
        footer={
          <Button
            label={t('common.save')}
            disabled={isReadOnly}
            isLoading={isSaving && !sheetProps.isOpen}
            onPress={submitForm}
          />
        }
      >
        <ReadOnlyBanner />
        <Controller
          control={control}
          name="kind"
          render={({ field }) => (
            <SegmentedControl
              label={t('appointments.form.kind')}
              options={APPOINTMENT_KINDS.map((value) => ({
                value,
                label: t(`appointments.kinds.${value}`),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <AppointmentPatientField control={control} />
        <TimeRangeFields control={control} appointment={appointment} />
        <ReminderField control={control} />
        <NoteField control={control} name="note" />
        <FormPhotoField control={control} name="photos" record={appointment} />
      </FormScrollView>
      <OverlapSheet {...sheetProps} />
    </Screen>
  );
}
