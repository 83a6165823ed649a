import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

import { playSelectionHaptic } from '@/services/haptics';

export interface PhotoSelection {
  /** Null unless the user is choosing photos. */
  selectedIds: string[] | null;
  startSelection: () => void;
  cancelSelection: () => void;
  /** A third photo replaces the second, so one photo can be compared with several. */
  togglePhoto: (photoId: string) => void;
}

/** The choice of two photos to compare. Android's back button cancels it. */
export function usePhotoSelection(): PhotoSelection {
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const handlesBackPress = useIsFocused() && selectedIds !== null;

  useEffect(() => {
    if (handlesBackPress) {
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => listener.remove();
    }
  }, [handlesBackPress]);

  function togglePhoto(photoId: string): void {
    const ids = selectedIds ?? [];
    playSelectionHaptic();
    setSelectedIds(
      ids.includes(photoId) ? ids.filter((id) => id !== photoId) : [...ids.slice(0, 1), photoId],
    );
  }

  return {
    selectedIds,
    startSelection: () => setSelectedIds([]),
    cancelSelection: () => setSelectedIds(null),
    togglePhoto,
  };
}
