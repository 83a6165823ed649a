import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/components/common/QueryFallback';
import type { ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SkeletonRows } from '@/components/ui/Skeleton';
import type { PatientListResult } from '@/hooks/usePatientList';
import { invalidateRoot } from '@/sync/invalidation';

export interface PatientListPlaceholderProps {
  list: PatientListResult;
  isSearch: boolean;
  action?: ButtonProps;
}

/** What a list without rows shows: loading, failed, no results or no patients. */
export function PatientListPlaceholder({
  list,
  isSearch,
  action,
}: PatientListPlaceholderProps): ReactNode {
  const { t } = useTranslation();
  if (list.status === 'loading') {
    return <SkeletonRows rowCount={isSearch ? 2 : 8} />;
  }
  if (!list.hasData) {
    // The index has failed too, so a retry refetches both.
    const { error, fetchStatus } = list.query;
    return (
      <QueryFallback query={{ error, fetchStatus, refetch: () => invalidateRoot('patients') }} />
    );
  }
  const texts = isSearch ? 'noResults' : 'empty';
  return (
    <EmptyState
      subject="card"
      icon={isSearch ? SearchX : Plus}
      tone={isSearch ? 'slate' : 'green'}
      title={t(`patients.${texts}.title`)}
      message={t(`patients.${texts}.message`)}
      action={action}
    />
  );
}
