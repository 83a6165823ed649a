import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';

import { ShortcutGrid } from '@/components/shortcuts/ShortcutGrid';
import { useShortcuts } from '@/hooks/useShortcuts';

import { type EntryFieldProps, getShortcutValues, setEntryValues } from './entryValues';

// In a shorter window, a second row would push the patient under the keypad.
const TWO_ROW_WINDOW_HEIGHT = 760;

export function EntryShortcuts({ form }: EntryFieldProps): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const { data: shortcuts = [] } = useShortcuts();
  const selectedId = useWatch({ control: form.control, name: 'shortcut_id' });
  return (
    shortcuts.length > 0 && (
      <ShortcutGrid
        shortcuts={shortcuts}
        rowCount={height / fontScale < TWO_ROW_WINDOW_HEIGHT ? 1 : 2}
        selectedId={selectedId}
        onSelect={(shortcut) => setEntryValues(form, getShortcutValues(shortcut))}
      />
    )
  );
}
