import { router } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useMe } from '@/hooks/useMe';
import { useMembers } from '@/hooks/useMembers';
import { useRecurringRules } from '@/hooks/useRecurringRules';
import { useShortcuts } from '@/hooks/useShortcuts';

const STEPS = [
  { name: 'shortcut', icon: Zap, tone: 'amber', href: '/shortcuts/new' },
  { name: 'assistant', icon: UserRoundPlus, tone: 'teal', href: '/staff/new' },
  { name: 'rule', icon: Repeat, tone: 'violet', href: '/recurring-rules/new' },
] as const;

/** An administrator's remaining first steps. The optional ones are offered only during the trial. */
export function SetupChecklist(): ReactNode {
  const { t } = useTranslation();
  const isTrial = useMe().clinic.status === 'trial';
  const shortcutCount = useShortcuts().data?.length;
  const memberCount = useMembers().data?.length;
  const ruleCount = useRecurringRules().data?.length;
  const isRemaining = {
    shortcut: shortcutCount === 0,
    assistant: isTrial && memberCount === 1,
    rule: isTrial && ruleCount === 0,
  };
  const steps = STEPS.filter(({ name }) => isRemaining[name]);
  if (steps.length === 0) {
    return null;
  }
  return (
    <Section title={t('today.setup.title')}>
      <RowGroup>
        {steps.map(({ name, icon, tone, href }) => (
          <Row
            key={name}
            title={t(`today.setup.${name}.title`)}
            subtitle={t(`today.setup.${name}.message`)}
            subtitleLineCount={0}
            leading={<IconCircle icon={icon} tone={tone} />}
            hasChevron
            onPress={() => router.navigate(href)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
