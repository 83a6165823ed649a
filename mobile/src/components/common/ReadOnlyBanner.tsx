import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { openExternalUrl } from '@/components/ui/navigation';
import { useMe } from '@/hooks/useMe';

/** Renders nothing unless the clinic is read-only. */
export function ReadOnlyBanner(): ReactNode {
  const { t } = useTranslation();
  const { isReadOnly, support_email: email } = useMe();
  if (!isReadOnly) {
    return null;
  }
  return (
    <Banner
      icon={Lock}
      tone="amber"
      title={t('common.readOnly.title')}
      message={
        email ? t('common.readOnly.messageWithContact', { email }) : t('common.readOnly.message')
      }
      onPress={email ? () => openExternalUrl(`mailto:${email}`) : undefined}
    />
  );
}
