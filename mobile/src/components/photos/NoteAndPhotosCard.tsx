import { type ReactNode, useState } from 'react';

import { EditableNote, type EditableNoteProps } from '@/components/notes/EditableNote';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/useMe';
import { usePhotos } from '@/hooks/usePhotos';
import type { PhotoOwner } from '@/sync/upload';
import { enqueuePhotos } from '@/sync/uploadQueue';

import { FailedUploadsBanner, PhotoListBanner } from './PhotoNotices';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { PhotoTile } from './PhotoTile';
import { AddPhotoTile, Tile, TileGrid } from './Tile';

export interface NoteAndPhotosCardProps {
  owner: PhotoOwner;
  note: string | null;
  /** The record's photo_count, which is used until its photos are loaded. */
  photoCount: number;
  onSaveNote: EditableNoteProps['onSave'];
  /** Whether the member's role allows editing. The card checks for a read-only clinic itself. */
  canEdit: boolean;
}

/** The note and the photos on a record's detail screen. */
export function NoteAndPhotosCard({
  owner,
  note,
  photoCount,
  onSaveNote,
  canEdit,
}: NoteAndPhotosCardProps): ReactNode {
  const isEditable = !useMe().isReadOnly && canEdit;
  const scope = { owner_type: owner.type, owner_id: owner.id };
  const { photos, query } = usePhotos(scope);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const unloadedCount = query.data ? 0 : photoCount;
  const skeletonCount = query.isLoading ? unloadedCount : 0;

  if (!isEditable && !note && photos.length + unloadedCount === 0) {
    return null;
  }
  return (
    <Card gap="md">
      {isEditable && <EditableNote note={note} onSave={onSaveNote} />}
      {!isEditable && Boolean(note) && <Text selectable>{note}</Text>}
      {(isEditable || photos.length + skeletonCount > 0) && (
        <TileGrid>
          {photos.map((photo) => (
            <PhotoTile key={photo.id} photo={photo} scope={scope} />
          ))}
          {Array.from({ length: skeletonCount }, (_, index) => (
            <Tile key={index} />
          ))}
          {isEditable && <AddPhotoTile onPress={() => setIsSheetOpen(true)} />}
        </TileGrid>
      )}
      {unloadedCount > 0 && <PhotoListBanner query={query} />}
      <FailedUploadsBanner photos={photos} />
      <PhotoSourceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        photoCount={photos.length + unloadedCount}
        onAdd={(drafts) => enqueuePhotos(owner, drafts)}
      />
    </Card>
  );
}
