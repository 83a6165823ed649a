import { XStack, YStack } from '@tamagui/stacks';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { ShortcutColor, ShortcutIcon } from '@/api/generated/api.schemas';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Circle } from '@/components/ui/IconCircle';
import { Touchable } from '@/components/ui/Touchable';
import { playSelectionHaptic } from '@/services/haptics';
import { size, space } from '@/theme/metrics';
import { splitIntoChunks } from '@/utils/arrays';

import { SHORTCUT_ICONS } from '../shortcutIcons';

const COLORS = Object.values(ShortcutColor);
const ICONS = Object.values(ShortcutIcon);

export interface PickerProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

interface RadioGridProps<Value> extends PickerProps<Value> {
  label: string;
  options: Value[];
  columnCount: number;
  getOptionLabel: (option: Value) => string;
  renderOption: (option: Value, isSelected: boolean) => ReactNode;
}

function RadioGrid<Value extends string>({
  label,
  options,
  columnCount,
  getOptionLabel,
  renderOption,
  value,
  onChange,
}: RadioGridProps<Value>): ReactNode {
  function selectOption(option: Value): void {
    playSelectionHaptic();
    onChange(option);
  }

  return (
    <Field label={label}>
      <YStack role="radiogroup" aria-label={label} gap="sm">
        {splitIntoChunks(options, columnCount).map((row) => (
          <XStack key={row[0]}>
            {row.map((option) => (
              <Touchable
                key={option}
                role="radio"
                aria-label={getOptionLabel(option)}
                aria-checked={option === value}
                flex={1}
                height="touchTarget"
                alignItems="center"
                justifyContent="center"
                onPress={() => selectOption(option)}
              >
                {renderOption(option, option === value)}
              </Touchable>
            ))}
          </XStack>
        ))}
      </YStack>
    </Field>
  );
}

export function ColorPicker(props: PickerProps<ShortcutColor>): ReactNode {
  const { t } = useTranslation();
  const availableWidth = useWindowDimensions().width - 2 * space.lg;
  const fitsInOneRow = availableWidth >= COLORS.length * size.touchTarget;
  return (
    <RadioGrid
      {...props}
      label={t('shortcuts.color')}
      options={COLORS}
      columnCount={fitsInOneRow ? COLORS.length : COLORS.length / 2}
      getOptionLabel={(color) => t(`shortcuts.colors.${color}`)}
      renderOption={(color, isSelected) => (
        <Circle width={36} height={36} backgroundColor={color}>
          {isSelected && <Icon icon={Check} color="onPrimary" />}
        </Circle>
      )}
    />
  );
}

export interface IconPickerProps extends PickerProps<ShortcutIcon> {
  color: ShortcutColor;
}

export function IconPicker({ color, ...props }: IconPickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <RadioGrid
      {...props}
      label={t('shortcuts.icon')}
      options={ICONS}
      columnCount={6}
      getOptionLabel={(icon) => t(`shortcuts.icons.${icon}`)}
      renderOption={(icon, isSelected) => (
        <Circle
          width="touchTarget"
          height="touchTarget"
          backgroundColor={isSelected ? color : 'surfaceInset'}
        >
          <Icon icon={SHORTCUT_ICONS[icon]} color={isSelected ? 'onPrimary' : 'textSecondary'} />
        </Circle>
      )}
    />
  );
}
