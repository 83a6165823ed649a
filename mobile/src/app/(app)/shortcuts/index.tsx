import { YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AdminWriteBanner } from '@/components/common/AdminWriteBanner';
import { QueryFallback } from '@/components/common/QueryFallback';
import { ShortcutList } from '@/components/shortcuts/list/ShortcutList';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useCanWriteOnline } from '@/hooks/useIsOnline';
import { useShortcuts } from '@/hooks/useShortcuts';
import { space } from '@/theme/metrics';

export default function ShortcutsScreen(): ReactNode {
  const { t } = useTranslation();
  const canWrite = useCanWriteOnline();
  const query = useShortcuts();
  const shortcuts = query.data ?? [];
  const canReorder = canWrite && shortcuts.length > 1;
  const addAction = {
    label: t('shortcuts.add'),
    icon: Plus,
    disabled: !canWrite,
    onPress: () => router.navigate('/shortcuts/new'),
  };
  return (
    <Screen>
      <StackHeader
        title={t('shortcuts.title')}
        actions={
          shortcuts.length > 0 && (
            <IconButton {...addAction} color="onPrimary" backgroundColor="primary" />
          )
        }
      />
      {shortcuts.length > 0 ? (
        <>
          <YStack gap="md" paddingHorizontal="lg" paddingBottom="md">
            <AdminWriteBanner />
            {canReorder && (
              <Text variant="caption" color="textSecondary" style={{ paddingHorizontal: space.xs }}>
                {t('shortcuts.reorder.hint')}
              </Text>
            )}
          </YStack>
          <ShortcutList shortcuts={shortcuts} canReorder={canReorder} />
        </>
      ) : (
        <ScreenScrollView onRefresh={query.refetch}>
          <AdminWriteBanner />
          {query.data ? (
            <EmptyState
              subject="receipt"
              icon={Zap}
              tone="amber"
              title={t('shortcuts.empty.title')}
              message={t('shortcuts.empty.message')}
              action={addAction}
            />
          ) : (
            <QueryFallback query={query} />
          )}
        </ScreenScrollView>
      )}
    </Screen>
  );
}
