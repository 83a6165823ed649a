import NativeDateTimePicker from '@react-native-community/datetimepicker';
import type { ComponentType, ReactNode } from 'react';
import { Platform } from 'react-native';

import type { Locale } from '@/api/generated/api.schemas';
import type { ColorScheme } from '@/theme/colors';

/** Each Date holds a wall-clock time in its UTC fields, so the phone's zone has no effect. */
export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  locale: Locale;
  colorScheme: ColorScheme;
  onChange: (value: Date) => void;
  onDismiss: () => void;
}

export interface DateTimePicker {
  /** An inline Input reports every change. A dialog has its own buttons and reports once. */
  presentation: 'inline' | 'dialog';
  Input: ComponentType<DateTimeInputProps>;
}

// Both use the 24-hour clock, like every time that the app displays.
const PICKER_LOCALES: Record<Locale, string> = { en: 'en-GB', tr: 'tr-TR' };
const isAndroid = Platform.OS === 'android';

function NativeInput({
  label,
  locale,
  colorScheme,
  onChange,
  ...props
}: DateTimeInputProps): ReactNode {
  const sharedProps = {
    ...props,
    timeZoneName: 'UTC',
    onValueChange: (_event: unknown, value: Date) => onChange(value),
  };
  if (isAndroid) {
    return <NativeDateTimePicker {...sharedProps} is24Hour firstDayOfWeek={1} />;
  }
  return (
    <NativeDateTimePicker
      {...sharedProps}
      aria-label={label}
      display="spinner"
      locale={PICKER_LOCALES[locale]}
      themeVariant={colorScheme}
      style={{ alignSelf: 'center' }}
    />
  );
}

export const deviceDateTimePicker: DateTimePicker = {
  presentation: isAndroid ? 'dialog' : 'inline',
  Input: NativeInput,
};
