import { router } from 'expo-router';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Handshake from 'lucide-react-native/icons/handshake';
import Lock from 'lucide-react-native/icons/lock';
import PenLine from 'lucide-react-native/icons/pen-line';
import Repeat from 'lucide-react-native/icons/repeat';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TransactionRead } from '@/api/generated/api.schemas';
import { PAYMENT_METHOD_ICONS } from '@/components/common/PaymentMethodField';
import { RowGroup } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { useCharge } from '@/hooks/useCharge';
import { useMe } from '@/hooks/useMe';
import { useMemberNames } from '@/hooks/useMembers';
import { useRecurringRules } from '@/hooks/useRecurringRules';
import { useFormat } from '@/i18n/useFormat';
import { toMinorUnits } from '@/utils/money';

interface ChargeRowsProps {
  chargeId: string;
  appliedAmount: string | null;
}

function ChargeRows({ chargeId, appliedAmount }: ChargeRowsProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { record: charge } = useCharge(chargeId);
  return (
    <RowGroup borderRadius={0}>
      <DetailRow
        icon={Handshake}
        label={t('charges.title')}
        value={charge?.label ?? t('transactions.detail.open')}
        onPress={() => router.navigate(`/charges/${chargeId}`)}
      />
      {charge && appliedAmount !== null && (
        <DetailRow
          icon={HandCoins}
          label={t('activity.fields.applied_amount')}
          value={formatMoney(toMinorUnits(appliedAmount), charge.currency)}
        />
      )}
    </RowGroup>
  );
}

function RuleRow({ ruleId }: { ruleId: string }): ReactNode {
  const { t } = useTranslation();
  const rule = useRecurringRules().data?.find(({ id }) => id === ruleId);
  return (
    <DetailRow
      icon={Repeat}
      label={t('transactions.detail.rule')}
      value={rule?.label ?? t('transactions.detail.open')}
      onPress={() => router.navigate(`/recurring-rules/${ruleId}/edit`)}
    />
  );
}

export interface TransactionFieldsCardProps {
  transaction: TransactionRead;
}

export function TransactionFieldsCard({ transaction }: TransactionFieldsCardProps): ReactNode {
  const { t } = useTranslation();
  const { isAdmin } = useMe();
  const { getMemberName } = useMemberNames();
  return (
    <RowGroup>
      {transaction.patient_id !== null && (
        <DetailRow
          icon={UserRound}
          label={t('common.patient')}
          value={transaction.patient_name ?? t('transactions.detail.open')}
          onPress={() => router.navigate(`/patients/${transaction.patient_id}`)}
        />
      )}
      {transaction.charge_id !== null && (
        <ChargeRows chargeId={transaction.charge_id} appliedAmount={transaction.applied_amount} />
      )}
      <DetailRow
        icon={PAYMENT_METHOD_ICONS[transaction.payment_method]}
        label={t('transactions.detail.paidBy')}
        value={t(`common.paymentMethods.${transaction.payment_method}`)}
      />
      <DetailRow
        icon={PenLine}
        label={t('transactions.detail.recordedBy')}
        value={getMemberName(transaction.created_by)}
      />
      {isAdmin && transaction.recurring_rule_id !== null && (
        <RuleRow ruleId={transaction.recurring_rule_id} />
      )}
      {transaction.admin_only && (
        <DetailRow
          icon={Lock}
          label={t('activity.fields.admin_only')}
          value={t('common.adminOnly')}
        />
      )}
    </RowGroup>
  );
}
