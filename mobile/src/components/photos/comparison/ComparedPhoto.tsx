import { YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { useClinicTime } from '@/hooks/useClinicTime';
import { useFullSizeSource } from '@/hooks/usePhotoSources';
import { useFormat } from '@/i18n/useFormat';
import type { Photo } from '@/sync/photoOverlay';
import { space } from '@/theme/metrics';
import { toClinicDate } from '@/utils/clinicTime';
import type { Size } from '@/utils/zoom';

import { FullSizePhoto } from '../viewer/FullSizePhoto';

export interface ComparisonLayoutProps {
  before: Photo;
  after: Photo;
  /** The space that the layout may use. */
  area: Size;
}

export interface ComparedPhotoProps {
  photo: Photo;
}

export function ComparedPhoto({ photo }: ComparedPhotoProps): ReactNode {
  return <FullSizePhoto photo={photo} imageProps={useFullSizeSource(photo).imageProps} />;
}

export interface ComparisonLabelProps extends ComparedPhotoProps {
  side: 'before' | 'after';
}

/** "Before" or "After" and the photo's date, over a top corner of its parent. */
export function ComparisonLabel({ photo, side }: ComparisonLabelProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { timeZone } = useClinicTime();
  return (
    <YStack
      {...(side === 'before' ? { left: space.sm } : { right: space.sm, alignItems: 'flex-end' })}
      position="absolute"
      top={space.sm}
      paddingHorizontal="sm"
      paddingVertical={5}
      borderRadius={10}
      backgroundColor="mediaScrim"
      pointerEvents="none"
    >
      <Text variant="caption" weight="semibold" color="onMedia">
        {t(`photos.compare.${side}`)}
      </Text>
      <Text variant="label" color="onMedia">
        {formatDate(toClinicDate(photo.taken_at, timeZone), 'dayMonthYear')}
      </Text>
    </YStack>
  );
}
