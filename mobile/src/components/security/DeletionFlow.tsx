import { XStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthStep } from '@/components/auth/AuthStep';
import { CodeForm } from '@/components/auth/CodeForm';
import { ConnectionRequiredBanner } from '@/components/common/AdminWriteBanner';
import { ErrorBanner } from '@/components/common/ErrorBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { StackHeader } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { LabeledGroup } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useCodeRequest } from '@/hooks/useAuth';
import { type DeletionTarget, useDeletion } from '@/hooks/useDeletion';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMe } from '@/hooks/useMe';
import { useUnsentCount } from '@/hooks/useUnsentCount';

import { PageIntro } from './PageIntro';

export interface DeletionFlowProps {
  target: DeletionTarget;
  consequences: { icon: LucideIcon; text: string }[];
  /** Shown above the consequences. */
  children?: ReactNode;
}

function DeletionCodeStep({ target }: Pick<DeletionFlowProps, 'target'>): ReactNode {
  const { t } = useTranslation();
  const { email } = useMe().member;
  const deletion = useDeletion(target);
  const [code, setCode] = useState('');
  return (
    <AuthStep title={t('auth.code.title')} message={t('auth.code.message', { email })}>
      <CodeForm
        isDestructive
        email={email}
        code={code}
        onChange={setCode}
        submitLabel={t(`security.deletion.${target}.confirm`)}
        onSubmit={deletion.mutate}
        submission={deletion}
      />
    </AuthStep>
  );
}

/** States what deleting target erases, then asks for a mailed code. */
export function DeletionFlow({ target, consequences, children }: DeletionFlowProps): ReactNode {
  const { t } = useTranslation();
  const { member, clinic } = useMe();
  const isOnline = useIsOnline();
  const unsentCount = useUnsentCount();
  const codeRequest = useCodeRequest();
  if (codeRequest.isSuccess) {
    return <DeletionCodeStep target={target} />;
  }
  const footer = (
    <>
      <ErrorBanner error={codeRequest.error} />
      <Button
        label={t(codeRequest.isError ? 'common.tryAgain' : 'security.deletion.sendCode')}
        variant="destructive"
        disabled={!isOnline}
        isLoading={codeRequest.isPending}
        onPress={() => codeRequest.mutate(member.email)}
      />
    </>
  );
  return (
    <Screen>
      <StackHeader />
      <FormScrollView footer={footer}>
        <ConnectionRequiredBanner />
        {unsentCount > 0 && (
          <Banner
            icon={CloudAlert}
            tone="red"
            title={t('security.deletion.unsent', { count: unsentCount })}
          />
        )}
        <PageIntro
          subject={target === 'account' ? 'card' : 'list'}
          icon={Trash}
          tone="red"
          title={t(`security.deletion.${target}.title`)}
          message={t(`security.deletion.${target}.message`, { clinic: clinic.name })}
        />
        {children}
        <LabeledGroup label={t('security.deletion.consequences')}>
          <Card gap="lg">
            {consequences.map(({ icon, text }) => (
              <XStack key={text} gap="md">
                <Icon icon={icon} color="textSecondary" />
                <Text flex={1}>{text}</Text>
              </XStack>
            ))}
          </Card>
        </LabeledGroup>
      </FormScrollView>
    </Screen>
  );
}
