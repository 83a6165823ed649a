import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordFallbackScreen } from '@/components/common/QueryFallback';
import { ShortcutEditor } from '@/components/shortcuts/form/ShortcutEditor';
import { useInitialValue } from '@/hooks/useInitialValue';
import { useShortcut, useShortcuts } from '@/hooks/useShortcuts';

export default function EditShortcutScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useShortcuts();
  const shortcut = useInitialValue(useShortcut(id));
  if (!shortcut) {
    return <RecordFallbackScreen title={t('shortcuts.editTitle')} query={query} />;
  }
  return <ShortcutEditor shortcut={shortcut} />;
}
