import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n/useFormat';
import { getServices } from '@/services/registry';
import { useAppColorScheme } from '@/theme/usePalette';
import {
  type ClinicDate,
  formatMinuteOfDay,
  fromUtcFields,
  toUtcFields,
  type WallTime,
} from '@/utils/clinicTime';

import { Button } from './Button';
import { SelectField, type SelectFieldProps } from './SelectField';
import { Sheet } from './Sheet';

// Dates are passed at noon, and times on an arbitrary date.
const NOON = 12 * 60;
const REFERENCE_DATE = '2020-01-01';

type CommonProps = Omit<SelectFieldProps, 'value' | 'icon' | 'onPress'>;

interface PickerFieldProps extends CommonProps {
  mode: 'date' | 'time';
  displayValue: string | null;
  initialValue: WallTime;
  minimumDate?: ClinicDate;
  maximumDate?: ClinicDate;
  onChange: (value: WallTime) => void;
}

function toPickerDate(date: ClinicDate | undefined): Date | undefined {
  return date === undefined ? undefined : toUtcFields({ date, minuteOfDay: NOON });
}

function PickerField({
  mode,
  displayValue,
  initialValue,
  minimumDate,
  maximumDate,
  onChange,
  ...fieldProps
}: PickerFieldProps): ReactNode {
  const { t } = useTranslation();
  const { presentation, Input } = getServices().dateTimePicker;
  const [isOpen, setIsOpen] = useState(false);
  const [draft, setDraft] = useState(() => toUtcFields(initialValue));
  const inputProps = {
    mode,
    label: fieldProps.label,
    value: draft,
    minimumDate: toPickerDate(minimumDate),
    maximumDate: toPickerDate(maximumDate),
    locale: useFormat().locale,
    colorScheme: useAppColorScheme(),
    onDismiss: () => setIsOpen(false),
  };

  function openPicker(): void {
    setDraft(toUtcFields(initialValue));
    setIsOpen(true);
  }

  function confirmValue(value: Date): void {
    setIsOpen(false);
    onChange(fromUtcFields(value));
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        icon={mode === 'date' ? CalendarDays : Clock}
        value={displayValue}
        onPress={openPicker}
      />
      {presentation === 'dialog' ? (
        isOpen && <Input {...inputProps} onChange={confirmValue} />
      ) : (
        <Sheet isOpen={isOpen} onClose={inputProps.onDismiss} title={fieldProps.label}>
          <Input {...inputProps} onChange={setDraft} />
          <Button label={t('common.select')} onPress={() => confirmValue(draft)} />
        </Sheet>
      )}
    </>
  );
}

export interface DateFieldProps
  extends CommonProps, Pick<PickerFieldProps, 'minimumDate' | 'maximumDate'> {
  value: ClinicDate | null;
  /** Where the picker opens while value is null. */
  defaultDate?: ClinicDate;
  onChange: (date: ClinicDate) => void;
}

export function DateField({
  value,
  defaultDate = REFERENCE_DATE,
  onChange,
  ...props
}: DateFieldProps): ReactNode {
  const { formatDate } = useFormat();
  return (
    <PickerField
      {...props}
      mode="date"
      displayValue={value && formatDate(value, 'dayMonthYear')}
      initialValue={{ date: value ?? defaultDate, minuteOfDay: NOON }}
      onChange={({ date }) => onChange(date)}
    />
  );
}

export interface TimeFieldProps extends CommonProps {
  minuteOfDay: number;
  onChange: (minuteOfDay: number) => void;
}

export function TimeField({ minuteOfDay, onChange, ...props }: TimeFieldProps): ReactNode {
  return (
    <PickerField
      {...props}
      mode="time"
      displayValue={formatMinuteOfDay(minuteOfDay)}
      initialValue={{ date: REFERENCE_DATE, minuteOfDay }}
      onChange={(wallTime) => onChange(wallTime.minuteOfDay)}
    />
  );
}
