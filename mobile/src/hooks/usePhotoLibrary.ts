import * as ImagePicker from 'expo-image-picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { runSystemPrompt } from '@/stores/appLock';
import { showToast } from '@/stores/toast';
import { createPhotoDraft } from '@/sync/photoDrafts';
import { MAX_PHOTOS_PER_RECORD, type PhotoDraft } from '@/sync/upload';
import { parseCaptureTime } from '@/utils/exif';

import { useMe } from './useMe';

export interface PhotoLibrary {
  requestAccess: () => Promise<boolean>;
  /** Open the system's picker. Resolves to the compressed photos, or to none if it is canceled. */
  pickPhotos: (maxCount: number) => Promise<PhotoDraft[]>;
  /** Describes the current step while pickPhotos runs. Otherwise null. */
  progressText: string | null;
}

async function requestAccess(): Promise<boolean> {
  // Android's photo picker has no permission: it grants access to each chosen photo.
  if (Platform.OS === 'android') {
    return true;
  }
  return (await runSystemPrompt(() => ImagePicker.requestMediaLibraryPermissionsAsync())).granted;
}

async function pickAssets(selectionLimit: number): Promise<ImagePicker.ImagePickerAsset[]> {
  const { assets } = await runSystemPrompt(() =>
    ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit,
      exif: true,
    }),
  );
  return assets ?? [];
}

export function usePhotoLibrary(): PhotoLibrary {
  const { t } = useTranslation();
  const timeZone = useMe().clinic.time_zone;
  const [progressText, setProgressText] = useState<string | null>(null);

  async function compressAssets(assets: ImagePicker.ImagePickerAsset[]): Promise<PhotoDraft[]> {
    const drafts: PhotoDraft[] = [];
    for (const [index, { uri, exif }] of assets.entries()) {
      setProgressText(t('photos.preparing', { position: index + 1, total: assets.length }));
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
      const assets = await pickAssets(maxCount);
      // The picker of older Android versions ignores selectionLimit.
      if (assets.length > maxCount) {
        const message = t('photos.overLimit', { count: maxCount, limit: MAX_PHOTOS_PER_RECORD });
        showToast({ message, isError: true });
      }
      return await compressAssets(assets.slice(0, maxCount));
    } finally {
      setProgressText(null);
    }
  }

  return { requestAccess, pickPhotos, progressText };
}
