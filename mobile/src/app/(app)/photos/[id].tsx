import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { RecordFallbackScreen } from '@/components/common/QueryFallback';
import { MediaScreen } from '@/components/photos/MediaScreen';
import { PhotoViewer } from '@/components/photos/viewer/PhotoViewer';
import { closeScreen } from '@/components/ui/navigation';
import { usePhotos } from '@/hooks/usePhotos';
import type { PhotoScope } from '@/sync/photoOverlay';

export default function PhotoViewerScreen(): ReactNode {
  const { id, ...scope } = useLocalSearchParams<{ id: string } & PhotoScope>();
  const { photos, query } = usePhotos(scope);
  const isFocused = useIsFocused();
  const isEmpty = photos.length === 0 && !query.isLoading;

  useEffect(() => {
    if (isEmpty && isFocused) {
      closeScreen();
    }
  }, [isEmpty, isFocused]);

  if (photos.length === 0) {
    return isEmpty ? <MediaScreen /> : <RecordFallbackScreen query={query} />;
  }
  return <PhotoViewer photos={photos} initialId={id} isGallery={'patient_id' in scope} />;
}
