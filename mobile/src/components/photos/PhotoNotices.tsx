import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import type { Photo } from '@/sync/photoOverlay';

import { translateUploadFailure } from './uploadFailures';

export interface FailedUploadsBannerProps {
  photos: Photo[];
}

/** Says why uploads failed, and opens the screen on which they can be retried or discarded. */
export function FailedUploadsBanner({ photos }: FailedUploadsBannerProps): ReactNode {
  const { t } = useTranslation();
  const failures = photos
    .filter((photo) => photo.upload_state === 'failed')
    .flatMap((photo) => photo.upload?.failure ?? []);
  return (
    failures.length > 0 && (
      <Banner
        icon={CircleAlert}
        tone="red"
        title={t('photos.upload.failedCount', { count: failures.length })}
        message={translateUploadFailure(failures[0])}
        onPress={() => router.navigate('/unsent')}
      />
    )
  );
}

export interface PhotoListBannerProps {
  query: UseQueryResult;
}

/** Says why a record's photos are missing, if their list is not cached and cannot be fetched. */
export function PhotoListBanner({ query }: PhotoListBannerProps): ReactNode {
  const { t } = useTranslation();
  if (query.data) {
    return null;
  }
  if (query.isPaused) {
    return <Banner icon={CloudOff} tone="slate" title={t('photos.listOffline')} />;
  }
  return (
    query.isError && (
      <Banner
        icon={CircleAlert}
        tone="red"
        title={t('photos.listFailed')}
        message={t('common.tryAgain')}
        onPress={query.refetch}
      />
    )
  );
}
