import { YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TransactionType } from '@/api/generated/api.schemas';
import { QueryFallback } from '@/components/common/QueryFallback';
import { TransactionRow } from '@/components/transactions/TransactionRow';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row, ROW_TEXT_INSET } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { SkeletonRows } from '@/components/ui/Skeleton';
import type { Charge } from '@/hooks/useCharges';
import { useMe } from '@/hooks/useMe';
import { usePatientTransactions } from '@/hooks/usePatientTransactions';
import { useFormat } from '@/i18n/useFormat';
import { hasBalanceDue } from '@/utils/chargeBalances';
import { toMinorUnits } from '@/utils/money';

import { ApplyPaymentSheet } from './ApplyPaymentSheet';

export interface ChargePaymentsProps {
  charge: Charge;
  patientName: string;
}

function PaymentList({ charge }: { charge: Charge }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { transactions, query } = usePatientTransactions(charge.patient_id);
  const payments = transactions.filter((transaction) => transaction.charge_id === charge.id);
  if (!query.data && payments.length < Object.keys(charge.payments).length) {
    return <QueryFallback query={query} skeleton={<SkeletonRows rowCount={2} />} />;
  }
  return (
    <RowGroup>
      {payments.length === 0 && (
        <Row
          title={t('charges.detail.noPayments')}
          subtitle={t('charges.detail.noPaymentsHint')}
          subtitleLineCount={0}
          leading={<IconCircle icon={Wallet} tone="slate" />}
        />
      )}
      {payments.map((payment) => (
        <YStack key={payment.id}>
          <TransactionRow transaction={payment} groupedBy="patient" />
          {payment.applied_amount !== null && (
            <YStack marginTop={-6} paddingLeft={ROW_TEXT_INSET} paddingBottom="md">
              <Badge
                tone="slate"
                label={t(
                  payment.type === 'income' ? 'charges.detail.covers' : 'charges.detail.refunds',
                  { amount: formatMoney(toMinorUnits(payment.applied_amount), charge.currency) },
                )}
              />
            </YStack>
          )}
        </YStack>
      ))}
    </RowGroup>
  );
}

export function ChargePayments({ charge, patientName }: ChargePaymentsProps): ReactNode {
  const { t } = useTranslation();
  const { isReadOnly } = useMe();
  const [isApplySheetOpen, setIsApplySheetOpen] = useState(false);

  function openEntry(type: TransactionType): void {
    const params = { type, chargeId: charge.id, patientName };
    router.navigate({ pathname: '/transactions/new', params });
  }

  return (
    <Section title={t('charges.detail.payments')}>
      <PaymentList charge={charge} />
      {hasBalanceDue(charge) && (
        <Button
          label={t('charges.detail.recordPayment')}
          disabled={isReadOnly}
          onPress={() => openEntry('income')}
        />
      )}
      <RowGroup>
        {hasBalanceDue(charge) && (
          <Row
            title={t('charges.detail.applyPayment')}
            leading={<IconCircle icon={Link} tone="blue" size={32} />}
            hasChevron
            disabled={isReadOnly}
            onPress={() => setIsApplySheetOpen(true)}
          />
        )}
        {toMinorUnits(charge.paid_amount) > 0 && (
          <Row
            title={t('charges.detail.recordRefund')}
            leading={<IconCircle icon={Undo2} tone="red" size={32} />}
            hasChevron
            disabled={isReadOnly}
            onPress={() => openEntry('expense')}
          />
        )}
      </RowGroup>
      <ApplyPaymentSheet
        charge={charge}
        isOpen={isApplySheetOpen}
        onClose={() => setIsApplySheetOpen(false)}
      />
    </Section>
  );
}
