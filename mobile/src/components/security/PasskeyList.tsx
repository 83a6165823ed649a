import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PasskeyRead } from '@/api/generated/api.schemas';
import { SectionFallback } from '@/components/common/SectionFallback';
import { RowGroup } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { LabeledGroup } from '@/components/ui/Section';
import { confirmOnlineWrite } from '@/hooks/confirmOnlineWrite';
import { useClinicTime } from '@/hooks/useClinicTime';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAddPasskey, useDeletePasskey, usePasskeys } from '@/hooks/usePasskeys';
import { getServices } from '@/services/registry';

function PasskeyRow({ passkey }: { passkey: PasskeyRead }): ReactNode {
  const { t } = useTranslation();
  const { formatShortDate } = useClinicTime();
  const isOnline = useIsOnline();
  const deletion = useDeletePasskey();
  const name = passkey.name ?? t('security.passkeys.unnamed');
  const dates = [t('security.passkeys.addedOn', { date: formatShortDate(passkey.created_at) })];
  if (passkey.last_used_at) {
    dates.push(t('security.passkeys.usedOn', { date: formatShortDate(passkey.last_used_at) }));
  }

  function confirmRemoval(): Promise<void> {
    return confirmOnlineWrite({
      title: t('security.passkeys.removeTitle'),
      message: t('security.passkeys.removeMessage', { name }),
      confirmLabel: t('security.passkeys.remove'),
      successMessage: t('security.passkeys.removed'),
      sendWrite: () => deletion.mutateAsync(passkey.id),
    });
  }

  return (
    <Row
      title={name}
      subtitle={dates.join(' · ')}
      subtitleLineCount={0}
      leading={<IconCircle icon={KeyRound} tone="violet" />}
      trailing={
        <IconButton
          icon={Trash}
          label={t('security.passkeys.removeNamed', { name })}
          color="red"
          disabled={!isOnline || deletion.isPending}
          onPress={confirmRemoval}
        />
      }
    />
  );
}

export function PasskeyList(): ReactNode {
  const { t } = useTranslation();
  const query = usePasskeys();
  const isOnline = useIsOnline();
  const { addPasskey, isPending } = useAddPasskey();
  const isSupported = getServices().passkeys.isSupported();
  return (
    <LabeledGroup
      label={t('security.passkeys.heading')}
      footnote={t(isSupported ? 'security.passkeys.footnote' : 'security.passkeys.unsupported')}
    >
      {query.data ? (
        <RowGroup>
          {query.data.map((passkey) => (
            <PasskeyRow key={passkey.id} passkey={passkey} />
          ))}
          <Row
            title={t('security.passkeys.add')}
            titleColor="primary"
            leading={<IconCircle icon={Plus} tone="blue" />}
            disabled={!isSupported || !isOnline || isPending}
            onPress={addPasskey}
          />
        </RowGroup>
      ) : (
        <SectionFallback query={query} />
      )}
    </LabeledGroup>
  );
}
