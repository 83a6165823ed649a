import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle as SvgCircle } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { Circle } from '@/components/ui/IconCircle';
import { useUploadProgress } from '@/hooks/useUploads';
import { usePalette } from '@/theme/usePalette';

const DIAMETER = 34;
const CENTER = DIAMETER / 2;
const RING_RADIUS = CENTER - 3;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const MIN_VISIBLE_FRACTION = 0.06;

export interface UploadIndicatorProps {
  uploadId: string;
}

/** A clock while the upload waits, and a progress ring while it is being sent. */
export function UploadIndicator({ uploadId }: UploadIndicatorProps): ReactNode {
  const palette = usePalette();
  const fraction = useUploadProgress(uploadId);
  return (
    <Circle width={DIAMETER} height={DIAMETER} backgroundColor="mediaScrim">
      {fraction !== null && (
        <Svg width={DIAMETER} height={DIAMETER} style={StyleSheet.absoluteFill}>
          <SvgCircle
            cx={CENTER}
            cy={CENTER}
            r={RING_RADIUS}
            fill="none"
            stroke={palette.onMedia}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeDasharray={[RING_LENGTH * Math.max(fraction, MIN_VISIBLE_FRACTION), RING_LENGTH]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        </Svg>
      )}
      <Icon icon={fraction === null ? Clock : ArrowUp} color="onMedia" size={16} />
    </Circle>
  );
}

/** "Waiting to upload" or "Uploading · 40%", for a pending upload. */
export function useUploadStatusText(uploadId: string): string {
  const { t } = useTranslation();
  const fraction = useUploadProgress(uploadId);
  return fraction === null
    ? t('photos.upload.waiting')
    : t('photos.upload.progress', { percent: Math.round(fraction * 100) });
}
