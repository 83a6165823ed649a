import type { ReactNode } from 'react';

import { ENTITY_APPEARANCES } from '@/components/activity/eventRecords';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import type { Mutation } from '@/sync/mutation';

import { useRecordText } from './useRecordText';

export interface MutationRowProps {
  mutation: Mutation;
}

export function MutationRow({ mutation }: MutationRowProps): ReactNode {
  const { describeMutation } = useRecordText();
  const { icon } = ENTITY_APPEARANCES[mutation.entity === 'profile' ? 'member' : mutation.entity];
  const tone = mutation.status === 'rejected' ? 'red' : 'amber';
  return (
    <Row
      {...describeMutation(mutation)}
      subtitleLineCount={2}
      leading={<IconCircle icon={icon} tone={tone} />}
    />
  );
}
