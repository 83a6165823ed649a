import { XStack } from '@tamagui/stacks';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Currency } from '@/api/generated/api.schemas';
import { useFormat } from '@/i18n/useFormat';
import { applyKey, createAmountInput, getInputTotal, type KeypadKey } from '@/utils/amountInput';
import type { MinorUnits } from '@/utils/money';

import { AmountDisplay } from './AmountDisplay';
import type { FieldProps } from './Field';
import { Keypad } from './Keypad';
import { SelectField } from './SelectField';
import { Sheet } from './Sheet';

export interface AmountEditorProps {
  /** 0 means empty. */
  value: MinorUnits;
  currency: Currency;
  onChange: (value: MinorUnits) => void;
  onDone: () => void;
}

/** A display and a keypad, for the content of a sheet. value is read once, on mount. */
export function AmountEditor({ value, currency, onChange, onDone }: AmountEditorProps): ReactNode {
  const { t } = useTranslation();
  const [input, setInput] = useState(() => createAmountInput(value));

  function handleKeyPress(key: KeypadKey): void {
    const nextInput = applyKey(input, key);
    setInput(nextInput);
    onChange(getInputTotal(nextInput));
  }

  return (
    <>
      <XStack>
        <AmountDisplay input={input} currency={currency} />
      </XStack>
      <Keypad onKeyPress={handleKeyPress} submitLabel={t('common.done')} onSubmit={onDone} />
    </>
  );
}

export type AmountFieldProps = Omit<AmountEditorProps, 'onDone'> & Omit<FieldProps, 'children'>;

export function AmountField({
  value,
  currency,
  onChange,
  ...fieldProps
}: AmountFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        {...fieldProps}
        value={value > 0 ? formatMoney(value, currency) : null}
        placeholder={t('common.enterAmount')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={fieldProps.label}>
        <AmountEditor
          value={value}
          currency={currency}
          onChange={onChange}
          onDone={() => setIsOpen(false)}
        />
      </Sheet>
    </>
  );
}
