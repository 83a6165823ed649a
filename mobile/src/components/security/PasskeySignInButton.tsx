import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/common/ErrorBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { usePasskeySignIn } from '@/hooks/usePasskeys';
import { getServices } from '@/services/registry';

export function PasskeySignInButton(): ReactNode {
  const { t } = useTranslation();
  const signIn = usePasskeySignIn();
  if (!getServices().passkeys.isSupported()) {
    return null;
  }
  return (
    <>
      <Button
        label={t('security.passkeys.signIn')}
        variant="secondary"
        icon={KeyRound}
        isLoading={signIn.isPending}
        onPress={signIn.mutate}
      />
      <ErrorBanner error={signIn.error} />
      {signIn.isSuccess && signIn.data !== 'succeeded' && (
        <Banner
          icon={Info}
          tone="blue"
          title={t('security.passkeys.fallbackTitle')}
          message={t('security.passkeys.fallbackMessage')}
        />
      )}
    </>
  );
}
