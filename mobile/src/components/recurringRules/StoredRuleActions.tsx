import { router } from 'expo-router';
import Pause from 'lucide-react-native/icons/pause';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { EditableRuleFields } from '@/hooks/useRecurringRuleWrites';

export interface StoredRuleActionsProps {
  control: Control<EditableRuleFields>;
  ruleId: string;
}

export function StoredRuleActions({ control, ruleId }: StoredRuleActionsProps): ReactNode {
  const { t } = useTranslation();
  const { field: active } = useController({ control, name: 'active' });
  return (
    <RowGroup>
      <Row
        hasChevron
        title={t('recurringRules.viewTransactions')}
        leading={<IconCircle icon={ReceiptText} tone="violet" />}
        onPress={() => router.navigate(`/transactions?recurring_rule_id=${ruleId}`)}
      />
      <SwitchRow
        title={t('recurringRules.pause')}
        subtitle={t('recurringRules.pauseHint')}
        leading={<IconCircle icon={Pause} tone="amber" />}
        value={!active.value}
        onChange={(isPaused) => active.onChange(!isPaused)}
      />
    </RowGroup>
  );
}
