import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuthSessionRead } from '@/api/generated/api.schemas';
import { SectionFallback } from '@/components/common/SectionFallback';
import { Badge } from '@/components/ui/Badge';
import { RowGroup } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { LabeledGroup } from '@/components/ui/Section';
import { confirmOnlineWrite } from '@/hooks/confirmOnlineWrite';
import { useAuthSessions, useDeleteAuthSession } from '@/hooks/useAuthSessions';
import { useClinicTime } from '@/hooks/useClinicTime';
import { useIsOnline } from '@/hooks/useIsOnline';

function DeviceRow({ authSession }: { authSession: AuthSessionRead }): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp } = useClinicTime();
  const isOnline = useIsOnline();
  const deletion = useDeleteAuthSession();
  const name = authSession.device_name ?? t('security.devices.unnamed');

  function confirmSignOut(): Promise<void> {
    return confirmOnlineWrite({
      title: t('security.devices.signOutTitle'),
      message: t('security.devices.signOutMessage', { name }),
      confirmLabel: t('security.devices.signOut'),
      successMessage: t('security.devices.signedOut'),
      sendWrite: () => deletion.mutateAsync(authSession.id),
    });
  }

  if (authSession.is_current) {
    return (
      <Row
        title={name}
        subtitle={t('security.devices.signedIn', { time: formatTimestamp(authSession.created_at) })}
        subtitleLineCount={0}
        leading={<IconCircle icon={Smartphone} tone="green" />}
        trailing={<Badge label={t('security.devices.current')} tone="green" />}
      />
    );
  }
  return (
    <Row
      title={name}
      subtitle={t('security.devices.lastActive', {
        time: formatTimestamp(authSession.refreshed_at),
      })}
      subtitleLineCount={0}
      leading={<IconCircle icon={Smartphone} tone="slate" />}
      trailing={
        <IconButton
          icon={LogOut}
          label={t('security.devices.signOutNamed', { name })}
          color="red"
          disabled={!isOnline || deletion.isPending}
          onPress={confirmSignOut}
        />
      }
    />
  );
}

function sortCurrentFirst(authSessions: AuthSessionRead[]): AuthSessionRead[] {
  return [...authSessions].sort(
    (left, right) => Number(right.is_current) - Number(left.is_current),
  );
}

export function DeviceList(): ReactNode {
  const { t } = useTranslation();
  const query = useAuthSessions();
  return (
    <LabeledGroup label={t('security.devices.heading')} footnote={t('security.devices.footnote')}>
      {query.data ? (
        <RowGroup>
          {sortCurrentFirst(query.data).map((authSession) => (
            <DeviceRow key={authSession.id} authSession={authSession} />
          ))}
        </RowGroup>
      ) : (
        <SectionFallback query={query} />
      )}
    </LabeledGroup>
  );
}
