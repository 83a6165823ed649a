import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { scheduleOnUI } from 'react-native-worklets';

import { Icon } from '@/components/ui/Icon';
import { size } from '@/theme/metrics';

import type { DragSort } from './useDragSort';

// Less than a scroll view's threshold, so that a drag that starts here never scrolls the list.
const ACTIVATION_DISTANCE = 1;

export interface DragHandleProps {
  id: string;
  label: string;
  dragSort: Pick<DragSort, 'startDrag' | 'updateDrag' | 'endDrag'>;
  /** Called by a screen reader's actions, in place of a drag. */
  onMove: (offset: -1 | 1) => void;
}

export function DragHandle({ id, label, dragSort, onMove }: DragHandleProps): ReactNode {
  const { t } = useTranslation();
  const { startDrag, updateDrag, endDrag } = dragSort;
  const gesture = usePanGesture({
    minDistance: ACTIVATION_DISTANCE,
    onActivate: () => startDrag(id),
    onUpdate: ({ translationY }) => updateDrag(id, translationY),
    onFinalize: () => endDrag(id),
  });

  // Going offline removes the handle, and a removed gesture may not be finalized.
  const handleUnmount = useEffectEvent(() => scheduleOnUI(endDrag, id));
  useEffect(() => () => handleUnmount(), []);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={[
          { name: 'moveUp', label: t('shortcuts.reorder.moveUp') },
          { name: 'moveDown', label: t('shortcuts.reorder.moveDown') },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
        style={{ width: size.control, alignItems: 'center', justifyContent: 'center' }}
      >
        <Icon icon={GripVertical} color="textSecondary" />
      </View>
    </GestureDetector>
  );
}
