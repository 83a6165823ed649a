import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountEditor, type AmountEditorProps } from '@/components/ui/AmountField';
import { Text } from '@/components/ui/Text';

export interface CoverageEditorProps extends AmountEditorProps {
  /** The payment in its own currency, formatted. */
  paymentAmount: string;
}

/** Asks for applied_amount: what a payment in another currency covers of its charge. */
export function CoverageEditor({ paymentAmount, ...props }: CoverageEditorProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Text color="textSecondary">
        {t('charges.entry.coverageHint', { amount: paymentAmount })}
      </Text>
      <AmountEditor {...props} />
    </>
  );
}
