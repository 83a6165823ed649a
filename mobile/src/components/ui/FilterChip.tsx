import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';

import { Chip } from './Chip';
import { type Option, OptionSheet } from './OptionList';

export interface FilterChipProps {
  title: string;
  /** The active filter's label, which replaces title. */
  valueLabel: string | undefined;
  onPress: () => void;
}

export function FilterChip({ title, valueLabel, onPress }: FilterChipProps): ReactNode {
  return (
    <Chip
      label={valueLabel ?? title}
      aria-label={valueLabel === undefined ? title : `${title}: ${valueLabel}`}
      trailingIcon={ChevronDown}
      isSelected={valueLabel !== undefined}
      onPress={onPress}
    />
  );
}

export interface OptionFilterChipProps<Value> {
  title: string;
  /** The label of the first option, which removes the filter. */
  anyLabel: string;
  anyLeading?: ReactNode;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A filter whose value is chosen from a sheet of options. */
export function OptionFilterChip<Value>({
  anyLabel,
  anyLeading,
  options,
  ...props
}: OptionFilterChipProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FilterChip
        title={props.title}
        valueLabel={options.find(({ value }) => value === props.value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        {...props}
        options={[{ value: undefined, label: anyLabel, leading: anyLeading }, ...options]}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
