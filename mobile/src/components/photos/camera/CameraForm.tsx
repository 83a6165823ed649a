import { YStack } from '@tamagui/stacks';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormExitGuard } from '@/components/common/FormExitGuard';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { useCameraAccess } from '@/hooks/useCameraAccess';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import type { PhotoDraft } from '@/sync/upload';

import { MediaScreen } from '../MediaScreen';
import type { CameraRequest } from '../navigation';
import { PermissionDenied } from '../PermissionDenied';
import { CameraCapture } from './CameraCapture';

/** The shots are a form's value, so leaving without Done asks before it discards them. */
export function CameraForm({ maxCount, onDone }: CameraRequest): ReactNode {
  const { t } = useTranslation();
  const isGranted = useCameraAccess();
  const [hasMountError, setHasMountError] = useState(false);
  const form = useForm({ defaultValues: { drafts: [] as PhotoDraft[] } });
  const { value, onChange } = useController({ control: form.control, name: 'drafts' }).field;
  const { submitForm, isSaved } = useFormSubmit(form, async ({ drafts }) => {
    await onDone(drafts);
  });

  return (
    <MediaScreen>
      <FormExitGuard control={form.control} isSaved={isSaved} />
      {isGranted && !hasMountError ? (
        <CameraCapture
          drafts={value}
          maxCount={maxCount}
          onChange={onChange}
          onDone={submitForm}
          onMountError={() => setHasMountError(true)}
        />
      ) : (
        <>
          <StackHeader isForm title={t('photos.camera.title')} />
          <YStack flex={1} justifyContent="center" padding="lg">
            {isGranted === false && <PermissionDenied source="camera" />}
            {hasMountError && (
              <EmptyState
                subject="photo"
                icon={CameraOff}
                tone="red"
                title={t('photos.camera.unavailable.title')}
                message={t('photos.camera.unavailable.message')}
                action={{ label: t('common.tryAgain'), onPress: () => setHasMountError(false) }}
              />
            )}
          </YStack>
        </>
      )}
    </MediaScreen>
  );
}
