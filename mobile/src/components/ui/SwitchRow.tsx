import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { usePalette } from '@/theme/usePalette';

import { Row, type RowProps } from './Row';

export interface SwitchRowProps extends Pick<
  RowProps,
  'title' | 'subtitle' | 'leading' | 'disabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control. The Switch inside it only displays value. */
export function SwitchRow({ value, onChange, ...props }: SwitchRowProps): ReactNode {
  const palette = usePalette();
  return (
    <Row
      {...props}
      role="switch"
      aria-checked={value}
      subtitleLineCount={0}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={{ pointerEvents: 'none' }}>
          <Switch
            value={value}
            trackColor={{ false: palette.switchTrack, true: palette.primary }}
            thumbColor={palette.onMedia}
          />
        </View>
      }
    />
  );
}
