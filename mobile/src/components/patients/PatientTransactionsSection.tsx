import { XStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TransactionType } from '@/api/generated/api.schemas';
import { SectionFallback } from '@/components/common/SectionFallback';
import { TransactionRow } from '@/components/transactions/TransactionRow';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useIsPatientUnsent } from '@/hooks/usePatients';
import { usePatientTransactions } from '@/hooks/usePatientTransactions';
import { useFormat } from '@/i18n/useFormat';
import { excludeDeleting } from '@/sync/overlay';
import { sumByCurrency } from '@/utils/totals';

const MAX_ROW_COUNT = 10;
// Totals with more characters than this move from beside the title to their own line.
const MAX_INLINE_TOTALS_LENGTH = 16;

interface Total {
  type: TransactionType;
  amount: string;
}

function TotalBadges({ totals }: { totals: Total[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <XStack flexWrap="wrap" gap="xs">
      {totals.map(({ type, amount }) => (
        <XStack key={amount} role="img" aria-label={t(`patients.card.total.${type}`, { amount })}>
          <Badge label={amount} tone={type === 'income' ? 'green' : 'red'} />
        </XStack>
      ))}
    </XStack>
  );
}

export interface PatientTransactionsSectionProps {
  patientId: string;
}

export function PatientTransactionsSection({
  patientId,
}: PatientTransactionsSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { transactions, query } = usePatientTransactions(patientId);
  const isComplete = useIsPatientUnsent(patientId) || query.data !== undefined;

  // The sum of the queued rows alone would pass for the patient's total.
  const totals = sumByCurrency(isComplete ? excludeDeleting(transactions) : []).flatMap((sums) =>
    Object.values(TransactionType)
      .filter((type) => sums[type] > 0)
      .map((type) => {
        const signedSum = type === 'income' ? sums.income : -sums.expense;
        return { type, amount: formatMoney(signedSum, sums.currency, { showPlusSign: true }) };
      }),
  );
  const badges = <TotalBadges totals={totals} />;
  const isInline = totals.map(({ amount }) => amount).join('').length <= MAX_INLINE_TOTALS_LENGTH;

  return (
    <Section title={t('patients.card.transactions')} trailing={isInline && badges}>
      {!isInline && badges}
      {transactions.length > 0 && (
        <RowGroup>
          {transactions.slice(0, MAX_ROW_COUNT).map((transaction) => (
            <TransactionRow key={transaction.id} transaction={transaction} groupedBy="patient" />
          ))}
          {transactions.length > MAX_ROW_COUNT && (
            <Button
              variant="text"
              label={t('patients.card.allTransactions', { total: transactions.length })}
              onPress={() => router.navigate(`/transactions?patient_id=${patientId}`)}
            />
          )}
        </RowGroup>
      )}
      {!isComplete && <SectionFallback query={query} />}
      {isComplete && transactions.length === 0 && (
        <RowGroup>
          <Row
            title={t('patients.card.noTransactions')}
            subtitle={t('patients.card.noTransactionsHint')}
            subtitleLineCount={0}
            leading={<IconCircle icon={Wallet} tone="slate" />}
          />
        </RowGroup>
      )}
    </Section>
  );
}
