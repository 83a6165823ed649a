import { XStack, YStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { IconCircle } from '@/components/ui/IconCircle';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { showErrorToast } from '@/hooks/useOnlineWrite';
import { usePhotoLibrary } from '@/hooks/usePhotoLibrary';
import { MAX_PHOTOS_PER_RECORD, type PhotoDraft } from '@/sync/upload';
import type { Tone } from '@/theme/colors';
import { usePalette } from '@/theme/usePalette';

import { openCamera } from './navigation';
import { PermissionDenied } from './PermissionDenied';

const PANEL_LAYOUT = {
  alignItems: 'center',
  justifyContent: 'center',
  gap: 'sm',
  minHeight: 112,
  padding: 'md',
  borderRadius: 'tile',
  backgroundColor: 'surfaceInset',
} as const;

interface SourceButtonProps {
  icon: LucideIcon;
  tone: Tone;
  label: string;
  onPress: () => void;
}

function SourceButton({ label, onPress, ...appearance }: SourceButtonProps): ReactNode {
  return (
    <Touchable {...PANEL_LAYOUT} flex={1} onPress={onPress}>
      <IconCircle {...appearance} size={48} />
      <Text weight="semibold" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

export interface PhotoSourceSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  /** The photos that the record has, including queued ones and drafts. */
  photoCount: number;
  onAdd: (drafts: PhotoDraft[]) => unknown;
  /** Replaces the default advice for a record that has reached the limit. */
  limitMessage?: string;
  /** Shown above the two sources. */
  children?: ReactNode;
}

/** Offers the camera and the photo library. */
export function PhotoSourceSheet({
  isOpen,
  onClose,
  photoCount,
  onAdd,
  limitMessage,
  children,
}: PhotoSourceSheetProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { requestAccess, pickPhotos, progressText } = usePhotoLibrary();
  const [isLibraryDenied, setIsLibraryDenied] = useState(false);
  const remainingCount = MAX_PHOTOS_PER_RECORD - photoCount;

  function handleCameraPress(): void {
    onClose();
    openCamera({ maxCount: remainingCount, onDone: onAdd });
  }

  async function addFromLibrary(): Promise<void> {
    if (!(await requestAccess())) {
      setIsLibraryDenied(true);
      return;
    }
    const drafts = await pickPhotos(remainingCount);
    if (drafts.length > 0) {
      onClose();
      await onAdd(drafts);
    }
  }

  function handleClose(): void {
    setIsLibraryDenied(false);
    onClose();
  }

  function renderSources(): ReactNode {
    if (isLibraryDenied) {
      return <PermissionDenied source="library" onSettingsOpen={() => setIsLibraryDenied(false)} />;
    }
    if (progressText !== null) {
      return (
        <YStack {...PANEL_LAYOUT} aria-live="polite">
          <ActivityIndicator aria-hidden color={palette.primary} />
          <Text weight="medium">{progressText}</Text>
        </YStack>
      );
    }
    if (remainingCount <= 0) {
      return (
        <Banner
          icon={Info}
          tone="blue"
          title={t('photos.limit.title', { limit: MAX_PHOTOS_PER_RECORD })}
          message={limitMessage ?? t('photos.limit.message')}
        />
      );
    }
    return (
      <>
        <XStack gap="sm">
          <SourceButton
            icon={Camera}
            tone="blue"
            label={t('photos.sources.camera')}
            onPress={handleCameraPress}
          />
          <SourceButton
            icon={Images}
            tone="violet"
            label={t('photos.sources.library')}
            onPress={() => addFromLibrary().catch(showErrorToast)}
          />
        </XStack>
        <Text variant="caption" color="textSecondary" align="center">
          {t('photos.sources.hint', { remainingCount })}
        </Text>
      </>
    );
  }

  // The sheet covers its form until the drafts are ready, so that Save cannot omit them.
  return (
    <Sheet
      isOpen={isOpen}
      isDismissible={progressText === null}
      onClose={handleClose}
      title={t('photos.add')}
    >
      {progressText === null && children}
      {renderSources()}
    </Sheet>
  );
}
