import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/components/common/QueryFallback';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Charge } from '@/hooks/useCharges';
import { useClinicTime } from '@/hooks/useClinicTime';
import { showErrorToast } from '@/hooks/useOnlineWrite';
import type { Transaction } from '@/hooks/useTransactions';
import { useFormat } from '@/i18n/useFormat';
import { showToast } from '@/stores/toast';
import { enqueueUpdate } from '@/sync/mutationQueue';
import { toDecimalString, toMinorUnits } from '@/utils/money';

import { CoverageEditor } from './CoverageEditor';
import { useApplicablePayments } from './useApplicablePayments';

export interface ApplyPaymentSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  charge: Charge;
}

function PaymentChooser({ charge, onClose }: ApplyPaymentSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { formatShortDate } = useClinicTime();
  const { payments, query } = useApplicablePayments(charge.patient_id);
  const [foreignPayment, setForeignPayment] = useState<Transaction | null>(null);
  const [coveredAmount, setCoveredAmount] = useState(0);

  function formatAmount({ amount, currency }: Transaction): string {
    return formatMoney(toMinorUnits(amount), currency);
  }

  function applyPayment(payment: Transaction, appliedAmount: string | null): void {
    onClose();
    enqueueUpdate('transaction', payment, {
      charge_id: charge.id,
      applied_amount: appliedAmount,
    }).then(() => showToast({ message: t('charges.apply.applied') }), showErrorToast);
  }

  function confirmCoverage(payment: Transaction): void {
    if (coveredAmount > 0) {
      applyPayment(payment, toDecimalString(coveredAmount));
    } else {
      showToast({ message: t('errors.amountRequired'), isError: true });
    }
  }

  if (foreignPayment) {
    return (
      <CoverageEditor
        paymentAmount={formatAmount(foreignPayment)}
        currency={charge.currency}
        value={coveredAmount}
        onChange={setCoveredAmount}
        onDone={() => confirmCoverage(foreignPayment)}
      />
    );
  }
  if (payments.length === 0) {
    return query.data ? (
      <Text color="textSecondary">{t('charges.apply.empty')}</Text>
    ) : (
      <QueryFallback query={query} />
    );
  }
  return (
    <RowGroup backgroundColor="surfaceInset">
      {payments.map((payment) => (
        <Row
          key={payment.id}
          title={formatAmount(payment)}
          subtitle={[formatShortDate(payment.occurred_at), payment.operation_label]
            .filter(Boolean)
            .join(' · ')}
          hasChevron
          onPress={() =>
            payment.currency === charge.currency
              ? applyPayment(payment, null)
              : setForeignPayment(payment)
          }
        />
      ))}
    </RowGroup>
  );
}

/** Applies a payment that was recorded before the charge, such as a deposit. */
export function ApplyPaymentSheet(props: ApplyPaymentSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} title={t('charges.detail.applyPayment')}>
      <PaymentChooser {...props} />
    </Sheet>
  );
}
