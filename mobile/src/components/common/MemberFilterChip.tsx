import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionFilterChip } from '@/components/ui/FilterChip';
import { IconCircle } from '@/components/ui/IconCircle';
import { useMemberNames, useMembers } from '@/hooks/useMembers';

import { MemberAvatar } from './MemberAvatar';

export interface MemberFilterChipProps {
  memberId: string | undefined;
  /** Whether the filter selects the records that have no author. */
  automatic: boolean | undefined;
  onChange: (memberId: string | undefined, automatic: true | undefined) => void;
}

export function MemberFilterChip({
  memberId,
  automatic,
  onChange,
}: MemberFilterChipProps): ReactNode {
  const { t } = useTranslation();
  const { getMemberName } = useMemberNames();
  const authors = [...(useMembers().data ?? []), { id: null, name: null }];
  return (
    <OptionFilterChip
      title={t('common.member')}
      anyLabel={t('common.everyone')}
      anyLeading={<IconCircle icon={Users} tone="slate" size={32} />}
      options={authors.map(({ id, name }) => ({
        value: id,
        label: getMemberName(id),
        leading: <MemberAvatar memberId={id} name={name} size={32} />,
      }))}
      value={automatic ? null : memberId}
      onChange={(id) => (id === null ? onChange(undefined, true) : onChange(id, undefined))}
    />
  );
}
