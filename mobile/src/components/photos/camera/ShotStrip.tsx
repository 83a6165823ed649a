import { YStack } from '@tamagui/stacks';
import { type ComponentRef, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { PhotoDraft } from '@/sync/upload';
import { space } from '@/theme/metrics';

import { DraftThumbnail } from '../Thumbnail';
import { STRIP_TILE_SIZE, StripTile } from '../Tile';

export interface ShotStripProps {
  drafts: PhotoDraft[];
  selectedId: string | undefined;
  disabled: boolean;
  onSelect: (draft: PhotoDraft) => void;
}

/** The shots taken so far, or a hint before the first. */
export function ShotStrip({ drafts, selectedId, disabled, onSelect }: ShotStripProps): ReactNode {
  const { t } = useTranslation();
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  return (
    <YStack height={STRIP_TILE_SIZE} justifyContent="center" marginVertical="md">
      {drafts.length === 0 ? (
        <Text variant="caption" color="textSecondary" align="center">
          {t('photos.camera.hint')}
        </Text>
      ) : (
        <ScrollView
          ref={scrollView}
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={{ paddingHorizontal: space.md }}
          onContentSizeChange={() => scrollView.current?.scrollToEnd()}
        >
          {drafts.map((draft, index) => (
            <StripTile
              key={draft.id}
              label={t('photos.camera.reviewShot', { position: index + 1 })}
              isSelected={draft.id === selectedId}
              disabled={disabled}
              onPress={() => onSelect(draft)}
            >
              <DraftThumbnail draft={draft} />
            </StripTile>
          ))}
        </ScrollView>
      )}
    </YStack>
  );
}
