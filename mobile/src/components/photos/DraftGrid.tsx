import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Circle } from '@/components/ui/IconCircle';
import { Touchable } from '@/components/ui/Touchable';
import type { PhotoDraft } from '@/sync/upload';

import { DraftThumbnail } from './Thumbnail';
import { Tile, TileGrid } from './Tile';

export interface DraftGridProps {
  value: PhotoDraft[];
  onChange: (drafts: PhotoDraft[]) => void;
  /** Tiles that follow the drafts. */
  children?: ReactNode;
}

/** The photos of an unsaved form, each with a button that removes it. */
export function DraftGrid({ value, onChange, children }: DraftGridProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TileGrid>
      {value.map((draft, index) => (
        <Tile key={draft.id}>
          <DraftThumbnail draft={draft} />
          <Touchable
            aria-label={t('photos.removeDraft', { position: index + 1 })}
            position="absolute"
            top={0}
            right={0}
            width="touchTarget"
            height="touchTarget"
            alignItems="flex-end"
            padding="xs"
            onPress={() => onChange(value.filter(({ id }) => id !== draft.id))}
          >
            <Circle width={24} height={24} backgroundColor="mediaScrim">
              <Icon icon={X} color="onMedia" size={14} />
            </Circle>
          </Touchable>
        </Tile>
      ))}
      {children}
    </TileGrid>
  );
}
