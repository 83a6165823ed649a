import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { ShortcutGrid } from '@/components/shortcuts/ShortcutGrid';
import { useShortcuts } from '@/hooks/useShortcuts';

import { type EntryFieldProps, getShortcutValues, setEntryValues } from './entryValues';

export function EntryShortcuts({ form }: EntryFieldProps): ReactNode {
  const { data: shortcuts = [] } = useShortcuts();
  const selectedId = useWatch({ control: form.control, name: 'shortcut_id' });
  return (
    shortcuts.length > 0 && (
      <ShortcutGrid
        shortcuts={shortcuts}
        selectedId={selectedId}
        onSelect={(shortcut) => setEntryValues(form, getShortcutValues(shortcut))}
      />
    )
  );
}
