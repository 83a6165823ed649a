import { skipToken, useQuery } from '@tanstack/react-query';
import type { ImageProps } from 'expo-image';
import { useState } from 'react';

import { getPhotoUrl } from '@/api/generated/api';
import { queryClient } from '@/api/queryClient';
import { getServices } from '@/services/registry';
import type { Photo } from '@/sync/photoOverlay';

/** The props that make an expo-image Image show a photo. */
export type PhotoSource = Pick<ImageProps, 'source' | 'cachePolicy' | 'onLoad' | 'onError'>;

/** A URI is resolved once per use: a signed URL expires, and a temporary file may be purged. */
const URI_QUERY_OPTIONS = {
  gcTime: 0,
  refetchOnWindowFocus: false,
  meta: { isTransient: true },
} as const;

/** The phone's own file of a photo that it has queued or recently uploaded. */
function useLocalSource({ upload }: Photo): PhotoSource | null {
  const { data: uri, isError } = useQuery({
    ...URI_QUERY_OPTIONS,
    queryKey: ['photoUrls', 'local', upload?.id],
    queryFn: upload ? () => getServices().photoStore.loadPhoto(upload) : skipToken,
    networkMode: 'always',
    staleTime: 'static',
    retry: false,
  });
  return upload && !isError ? { source: uri, cachePolicy: 'memory' } : null;
}

/** Only stale lists are refetched, so an image that keeps failing causes no loop of requests. */
function renewThumbnailUrls(): void {
  void queryClient.invalidateQueries(
    { queryKey: ['photos'], stale: true },
    { cancelRefetch: false },
  );
}

/** The thumbnail is cached by photo id, because each fetch of a list signs new URLs. */
export function useThumbnailSource(photo: Photo): PhotoSource {
  const localSource = useLocalSource(photo);
  // Keeping the URL that has loaded prevents a reload after each refetch.
  const [loadedPhoto, setLoadedPhoto] = useState<Photo | null>(null);
  const shownPhoto = loadedPhoto?.id === photo.id ? loadedPhoto : photo;
  const uri = shownPhoto.thumbnail_url;

  function handleError(): void {
    setLoadedPhoto(null);
    renewThumbnailUrls();
  }

  return (
    localSource ?? {
      source: uri === null ? null : { uri, cacheKey: `thumbnail-${photo.id}` },
      cachePolicy: 'memory-disk',
      onLoad: () => setLoadedPhoto(shownPhoto),
      onError: handleError,
    }
  );
}

export interface FullSizeSource {
  imageProps: PhotoSource;
  /** True if the photo is not cached and cannot be downloaded now. */
  isUnavailable: boolean;
  reloadPhoto: () => void;
}

export function useFullSizeSource(photo: Photo): FullSizeSource {
  const localSource = useLocalSource(photo);
  const cacheKey = `photo-${photo.id}`;
  const [failedFetchTime, setFailedFetchTime] = useState<number | null>(null);
  const query = useQuery({
    ...URI_QUERY_OPTIONS,
    queryKey: ['photoUrls', 'fullSize', photo.id],
    queryFn: async () =>
      (await getServices().photoStore.findCachedImage(cacheKey)) ??
      (await getPhotoUrl(photo.id)).url,
    networkMode: 'offlineFirst',
    enabled: localSource === null,
  });

  function handleError(): void {
    if (query.isStale) {
      void query.refetch();
    } else {
      setFailedFetchTime(query.dataUpdatedAt);
    }
  }

  const hasNoUri = query.data === undefined && (query.isError || query.isPaused);
  return {
    imageProps: localSource ?? {
      source: query.data === undefined ? null : { uri: query.data, cacheKey },
      cachePolicy: 'disk',
      onError: handleError,
    },
    isUnavailable: hasNoUri || failedFetchTime === query.dataUpdatedAt,
    reloadPhoto: () => void query.refetch(),
  };
}
