import type { DateTimeInputProps, DateTimePicker } from '@/services/dateTimePicker';
import { palettes } from '@/theme/colors';
import { fontFamilies } from '@/theme/typography';
import type { ReactNode } from 'react';

function BrowserInput({
  mode,
  value,
  label,
  colorScheme,
  onChange,
}: DateTimeInputProps): ReactNode {
  const date = value.toISOString().slice(0, 10);
  const time = value.toISOString().slice(11, 16);

  function handleChange(text: string): void {
    if (text) {
      onChange(new Date(mode === 'date' ? `${text}T${time}Z` : `${date}T${text}Z`));
    }
  }

  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={mode === 'date' ? date : time}
      onChange={(event) => handleChange(event.target.value)}
      style={{
        colorScheme,
        color: palettes[colorScheme].text,
        background: palettes[colorScheme].background,
        font: `22px ${fontFamilies.medium}`,
        border: 0,
        borderRadius: 14,
        padding: 20,
      }}
    />
  );
}

export const browserDateTimePicker: DateTimePicker = {
  presentation: 'inline',
  Input: BrowserInput,
};
