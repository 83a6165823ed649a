import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberAvatar } from '@/components/common/MemberAvatar';
import { RowGroup } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { useMemberNames, useMembers } from '@/hooks/useMembers';

import type { ReportSectionProps } from './reportSectionProps';
import { TotalsRow } from './TotalsRow';

export function TeamSection({ currencyReport, onOpenTransactions }: ReportSectionProps): ReactNode {
  const { t } = useTranslation();
  const { getMemberName } = useMemberNames();
  const members = useMembers().data ?? [];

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
            leading={
              <MemberAvatar
                memberId={totals.member_id}
                name={members.find(({ id }) => id === totals.member_id)?.name ?? null}
              />
            }
            totals={totals}
            currency={currencyReport.currency}
            onPress={() => openMemberTransactions(totals.member_id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
