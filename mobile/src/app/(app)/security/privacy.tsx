import { XStack, YStack } from '@tamagui/stacks';
import Download from 'lucide-react-native/icons/download';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Mail from 'lucide-react-native/icons/mail';
import Server from 'lucide-react-native/icons/server';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PageIntro } from '@/components/security/PageIntro';
import { RowGroup } from '@/components/ui/Card';
import { StackHeader } from '@/components/ui/Header';
import { IconCircle } from '@/components/ui/IconCircle';
import { openExternalUrl } from '@/components/ui/navigation';
import { Row } from '@/components/ui/Row';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/useMe';

const TOPICS = [
  { name: 'server', icon: Server, tone: 'blue' },
  { name: 'phone', icon: Smartphone, tone: 'violet' },
  { name: 'access', icon: UsersRound, tone: 'amber' },
  { name: 'tracking', icon: EyeOff, tone: 'green' },
  { name: 'control', icon: Download, tone: 'teal' },
  { name: 'medical', icon: Stethoscope, tone: 'pink' },
] as const;

export default function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const supportEmail = useMe().support_email;
  return (
    <Screen>
      <StackHeader title={t('security.privacy.title')} />
      <ScreenScrollView>
        <PageIntro
          subject="card"
          icon={ShieldCheck}
          tone="green"
          title={t('security.privacy.headline')}
          message={t('security.privacy.summary')}
        />
        <RowGroup>
          {TOPICS.map(({ name, icon, tone }) => (
            <YStack key={name} gap="sm" padding="lg">
              <XStack alignItems="center" gap="md">
                <IconCircle icon={icon} tone={tone} size={32} />
                <Text flex={1} role="heading" weight="semibold">
                  {t(`security.privacy.${name}.title`)}
                </Text>
              </XStack>
              <Text color="textSecondary">{t(`security.privacy.${name}.text`)}</Text>
            </YStack>
          ))}
        </RowGroup>
        {supportEmail !== null && (
          <RowGroup>
            <Row
              title={t('security.privacy.contact')}
              subtitle={supportEmail}
              leading={<IconCircle icon={Mail} tone="slate" />}
              hasChevron
              onPress={() => openExternalUrl(`mailto:${supportEmail}`)}
            />
          </RowGroup>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
