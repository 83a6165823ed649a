import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ShortcutGrid } from '@/components/shortcuts/ShortcutGrid';
import { Section } from '@/components/ui/Section';
import { useMe } from '@/hooks/useMe';
import { useShortcuts } from '@/hooks/useShortcuts';

export function TodayShortcuts(): ReactNode {
  const { t } = useTranslation();
  const { isAdmin, isReadOnly } = useMe();
  const { data: shortcuts = [] } = useShortcuts();
  if (shortcuts.length === 0) {
    return null;
  }
  return (
    <Section
      title={t('today.shortcuts')}
      action={
        isAdmin
          ? { label: t('common.edit'), onPress: () => router.navigate('/shortcuts') }
          : undefined
      }
    >
      <ShortcutGrid
        shortcuts={shortcuts}
        disabled={isReadOnly}
        onSelect={({ id }) =>
          router.navigate({ pathname: '/transactions/new', params: { shortcutId: id } })
        }
      />
    </Section>
  );
}
