import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useCanWriteOnline } from '@/hooks/useIsOnline';
import { useMe } from '@/hooks/useMe';

import { AdminWriteBanner } from './AdminWriteBanner';

export interface AdminFormScreenProps {
  title: string;
  submitLabel: string;
  isSaving: boolean;
  onSubmit: () => void;
  children: ReactNode;
}

/** A form whose write bypasses the queue. Offline or read-only, it says why it cannot be saved. */
export function AdminFormScreen({
  title,
  submitLabel,
  isSaving,
  onSubmit,
  children,
}: AdminFormScreenProps): ReactNode {
  const canWrite = useCanWriteOnline();
  const { isAdmin } = useMe();
  if (!isAdmin) {
    return <Redirect href="/more" />;
  }
  return (
    <Screen>
      <StackHeader isForm title={title} />
      <FormScrollView
        footer={
          <Button
            label={submitLabel}
            disabled={!canWrite}
            isLoading={isSaving}
            onPress={onSubmit}
          />
        }
      >
        <AdminWriteBanner />
        {children}
      </FormScrollView>
    </Screen>
  );
}
