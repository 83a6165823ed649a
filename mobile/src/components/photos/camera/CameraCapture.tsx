import { XStack, YStack } from '@tamagui/stacks';
import { type CameraType, CameraView } from 'expo-camera';
import { Image } from 'expo-image';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { playSelectionHaptic } from '@/services/haptics';
import { showToast } from '@/stores/toast';
import { createPhotoDraft } from '@/sync/photoDrafts';
import type { PhotoDraft } from '@/sync/upload';
import { fitSize } from '@/utils/zoom';

import { MeasuredArea } from '../MediaScreen';
import {
  type Flash,
  FlashButton,
  FramingGrid,
  SHUTTER_SIZE,
  ShutterButton,
} from './CameraControls';
import { ShotStrip } from './ShotStrip';

const SENSOR_PROPORTIONS = { width: 3, height: 4 };

export interface CameraCaptureProps {
  drafts: PhotoDraft[];
  maxCount: number;
  onChange: (drafts: PhotoDraft[]) => void;
  onDone: () => void;
  onMountError: () => void;
}

/** The viewfinder and its controls. Choosing a shot shows it, with Retake, over the viewfinder. */
export function CameraCapture({
  drafts,
  maxCount,
  onChange,
  onDone,
  onMountError,
}: CameraCaptureProps): ReactNode {
  const { t } = useTranslation();
  const camera = useRef<CameraView>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'capturing'>('starting');
  const [flash, setFlash] = useState<Flash>('off');
  const [facing, setFacing] = useState<CameraType>('back');
  const [reviewedDraft, setReviewedDraft] = useState<PhotoDraft | null>(null);

  async function captureShot(): Promise<void> {
    setStatus('capturing');
    playSelectionHaptic();
    try {
      const { uri } = await camera.current!.takePictureAsync();
      onChange([...drafts, await createPhotoDraft(uri, null)]);
    } catch {
      showToast({ message: t('photos.camera.captureFailed'), isError: true });
    }
    setStatus('ready');
  }

  function discardReviewedDraft(): void {
    onChange(drafts.filter(({ id }) => id !== reviewedDraft?.id));
    setReviewedDraft(null);
  }

  return (
    <>
      <StackHeader
        isForm
        title={
          drafts.length > 0
            ? t('photos.position', { position: drafts.length, total: maxCount })
            : t('photos.camera.title')
        }
        actions={<FlashButton value={flash} onChange={setFlash} />}
      />
      <MeasuredArea>
        {(size) => (
          <YStack {...fitSize(SENSOR_PROPORTIONS, size)} overflow="hidden" backgroundColor="card">
            <CameraView
              ref={camera}
              ratio="4:3"
              responsiveOrientationWhenOrientationLocked
              facing={facing}
              flash={flash}
              style={StyleSheet.absoluteFill}
              onCameraReady={() => setStatus('ready')}
              onMountError={onMountError}
            />
            <FramingGrid />
            {reviewedDraft && (
              <YStack position="absolute" inset={0} backgroundColor="media">
                <Image
                  accessibilityLabel={t('photos.photo')}
                  source={reviewedDraft.uri}
                  contentFit="contain"
                  cachePolicy="memory"
                  style={StyleSheet.absoluteFill}
                />
              </YStack>
            )}
          </YStack>
        )}
      </MeasuredArea>
      <ShotStrip
        drafts={drafts}
        selectedId={reviewedDraft?.id}
        disabled={status === 'capturing'}
        onSelect={setReviewedDraft}
      />
      <XStack alignItems="center" gap="md" height={SHUTTER_SIZE} paddingHorizontal="lg">
        {reviewedDraft ? (
          <>
            <Button
              flex={1}
              variant="secondary"
              label={t('photos.camera.retake')}
              onPress={discardReviewedDraft}
            />
            <Button
              flex={1}
              label={t('photos.camera.keep')}
              onPress={() => setReviewedDraft(null)}
            />
          </>
        ) : (
          <>
            <XStack flex={1}>
              <IconButton
                icon={SwitchCamera}
                label={t('photos.camera.switchCamera')}
                disabled={status !== 'ready'}
                onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
              />
            </XStack>
            <ShutterButton
              disabled={status !== 'ready' || drafts.length >= maxCount}
              onPress={captureShot}
            />
            <XStack flex={1} justifyContent="flex-end">
              <Button
                isCompact
                label={t('common.done')}
                disabled={status === 'capturing' || drafts.length === 0}
                onPress={onDone}
              />
            </XStack>
          </>
        )}
      </XStack>
    </>
  );
}
