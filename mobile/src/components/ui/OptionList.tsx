import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { space } from '@/theme/metrics';

import { RowGroup } from './Card';
import { Icon } from './Icon';
import { Row } from './Row';
import { Sheet, type SheetProps } from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

export interface OptionListProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  marginHorizontal?: number;
}

export function OptionList<Value>({
  title,
  options,
  value,
  onChange,
  marginHorizontal,
}: OptionListProps<Value>): ReactNode {
  return (
    <RowGroup role="radiogroup" aria-label={title} marginHorizontal={marginHorizontal}>
      {options.map((option) => (
        <Row
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          title={option.label}
          subtitle={option.description}
          subtitleLineCount={0}
          leading={option.leading}
          trailing={option.value === value && <Icon icon={Check} color="primary" />}
          onPress={() => onChange(option.value)}
        />
      ))}
    </RowGroup>
  );
}

export type OptionSheetProps<Value> = OptionListProps<Value> &
  Pick<SheetProps, 'isOpen' | 'onClose'>;

export function OptionSheet<Value>({
  isOpen,
  onClose,
  onChange,
  ...props
}: OptionSheetProps<Value>): ReactNode {
  function handleChange(value: Value): void {
    onChange(value);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={props.title}>
      <OptionList {...props} onChange={handleChange} marginHorizontal={-space.lg} />
    </Sheet>
  );
}
