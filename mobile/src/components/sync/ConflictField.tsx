import type { ReactNode } from 'react';

import { ConflictOptions, type ConflictOptionsProps } from '@/components/common/ConflictOptions';
import { getCurrentRecord, mergeTexts } from '@/sync/conflicts';
import type { Mutation } from '@/sync/mutation';

import { useRecordText } from './useRecordText';

export interface ConflictFieldProps extends Pick<ConflictOptionsProps, 'choice' | 'onChange'> {
  mutation: Mutation;
  field: string;
}

export function ConflictField({ mutation, field, ...props }: ConflictFieldProps): ReactNode {
  const { describeField } = useRecordText();
  const { label, value: ownValue } = describeField(field, mutation.record);
  return (
    <ConflictOptions
      {...props}
      label={label}
      ownValue={ownValue}
      currentValue={describeField(field, getCurrentRecord(mutation)).value}
      canKeepBoth={mergeTexts(mutation, field) !== null}
    />
  );
}
