import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { usePalette } from '@/theme/usePalette';

import { Row, type RowProps } from './Row';

export interface SwitchRowProps extends Pick<
  RowProps,
  'title' | 'subtitle' | 'leading' | 'disabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, disabled, ...props }: SwitchRowProps): ReactNode {
  const palette = usePalette();
  return (
    <Row
      {...props}
      subtitleLineCount={0}
      trailing={
        <Switch
          aria-label={props.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ false: palette.textSecondary, true: palette.primary }}
          thumbColor={palette.onMedia}
        />
      }
    />
  );
}
