import Repeat from 'lucide-react-native/icons/repeat';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { RowGroup } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { Section } from '@/components/ui/Section';
import { useMemberNames, useMembers } from '@/hooks/useMembers';

import type { ReportSectionProps } from './reportSectionProps';
import { TotalsRow } from './TotalsRow';

function AuthorAvatar({ memberId }: { memberId: string | null }): ReactNode {
  const name = useMembers().data?.find(({ id }) => id === memberId)?.name;
  if (memberId === null) {
    return <IconCircle icon={Repeat} tone="violet" />;
  }
  return name ? <Avatar name={name} /> : <IconCircle icon={UserRound} tone="slate" />;
}

export function TeamSection({ currencyReport, onOpenTransactions }: ReportSectionProps): ReactNode {
  const { t } = useTranslation();
  const { getMemberName } = useMemberNames();

  function openMemberTransactions(memberId: string | null): void {
    onOpenTransactions(memberId === null ? { automatic: 'true' } : { created_by: memberId });
  }

  return (
    <Section title={t('reports.team')}>
      <RowGroup>
        {currencyReport.members.map((totals) => (
          <TotalsRow
            key={totals.member_id ?? 'automatic'}
            title={getMemberName(totals.member_id)}
            leading={<AuthorAvatar memberId={totals.member_id} />}
            totals={totals}
            currency={currencyReport.currency}
            onPress={() => openMemberTransactions(totals.member_id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
