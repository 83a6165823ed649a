import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LibraryImage } from '@/services/photoLibrary';
import { getServices } from '@/services/registry';
import { runSystemPrompt } from '@/stores/appLock';
import { showToast } from '@/stores/toast';
import { createPhotoDraft } from '@/sync/photoDrafts';
import { MAX_PHOTOS_PER_RECORD, type PhotoDraft } from '@/sync/upload';
import { parseCaptureTime } from '@/utils/exif';

import { useMe } from './useMe';

export interface PhotoPicker {
  requestAccess: () => Promise<boolean>;
  /** Open the system's picker. Resolves to the compressed photos, or to none if it is canceled. */
  pickPhotos: (maxCount: number) => Promise<PhotoDraft[]>;
  /** Describes the current step while pickPhotos runs. Otherwise null. */
  progressText: string | null;
}

function requestAccess(): Promise<boolean> {
  return runSystemPrompt(() => getServices().photoLibrary.requestAccess());
}

export function usePhotoLibrary(): PhotoPicker {
  const { t } = useTranslation();
  const timeZone = useMe().clinic.time_zone;
  const [progressText, setProgressText] = useState<string | null>(null);

  async function compressImages(images: LibraryImage[]): Promise<PhotoDraft[]> {
    const drafts: PhotoDraft[] = [];
    for (const [index, { uri, exif }] of images.entries()) {
      setProgressText(t('photos.preparing', { position: index + 1, total: images.length }));
      try {
        drafts.push(await createPhotoDraft(uri, parseCaptureTime(exif, timeZone)));
      } catch {
        const count = index + 1 - drafts.length;
        showToast({ message: t('photos.unreadableCount', { count }), isError: true });
      }
    }
    return drafts;
  }

  async function pickPhotos(maxCount: number): Promise<PhotoDraft[]> {
    setProgressText(t('photos.picking'));
    try {
      const images = await runSystemPrompt(() => getServices().photoLibrary.pickImages(maxCount));
      // The picker of older Android versions ignores selectionLimit.
      if (images.length > maxCount) {
        const message = t('photos.overLimit', { count: maxCount, limit: MAX_PHOTOS_PER_RECORD });
        showToast({ message, isError: true });
      }
      return await compressImages(images.slice(0, maxCount));
    } finally {
      setProgressText(null);
    }
  }

  return { requestAccess, pickPhotos, progressText };
}
