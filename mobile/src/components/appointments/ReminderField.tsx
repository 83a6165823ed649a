import Bell from 'lucide-react-native/icons/bell';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppointmentReadReminderMinutes } from '@/api/generated/api.schemas';
import { OptionSheet } from '@/components/ui/OptionList';
import { SelectField } from '@/components/ui/SelectField';

import type { AppointmentFieldProps } from './appointmentValues';

export function ReminderField({ control }: AppointmentFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { value, onChange } = useController({ control, name: 'reminder_minutes' }).field;
  const options = Object.values(AppointmentReadReminderMinutes).map((minutes) => ({
    value: minutes,
    label: t(`appointments.reminders.${minutes}`),
  }));

  return (
    <>
      <SelectField
        label={t('appointments.form.reminder')}
        icon={Bell}
        value={t(`appointments.reminders.${value}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('appointments.form.reminder')}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
