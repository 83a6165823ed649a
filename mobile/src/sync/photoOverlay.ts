import type { PhotoOwnerType, PhotoRead } from '@/api/generated/api.schemas';
import { toEpochMs } from '@/utils/clinicTime';

import type { MutationOf } from './mutation';
import { isContainedIn } from './overlay';
import type { Snapshot } from './snapshot';
import { isInGallery, type PhotoOwner, type Upload } from './upload';

/** The photos of one record, or a patient's gallery. These are also the list route's filters. */
export type PhotoScope = { owner_type: PhotoOwnerType; owner_id: string } | { patient_id: string };

export interface Photo extends Omit<PhotoRead, 'thumbnail_url' | 'upload_state'> {
  /** Null until a list from the server contains the photo. */
  thumbnail_url: string | null;
  upload_state: 'pending' | 'uploaded' | 'failed';
  /** Set while the phone has the photo's file. */
  upload?: Upload;
}

export function isInScope(owner: PhotoOwner, scope: PhotoScope): boolean {
  return 'patient_id' in scope ? isInGallery(owner, scope.patient_id) : owner.id === scope.owner_id;
}

export function toPhoto(upload: Upload, memberId: string): Photo {
  return {
    id: upload.id,
    owner_type: upload.owner.type,
    owner_id: upload.owner.id,
    width: upload.width,
    height: upload.height,
    taken_at: upload.takenAt,
    uploaded_by: memberId,
    thumbnail_url: null,
    upload_state: upload.status === 'acknowledged' ? 'uploaded' : upload.status,
    upload,
  };
}

/** Add the queued uploads to a server list and remove the queued deletions. Sorted newest first. */
export function applyPhotoOverlay(
  snapshot: Snapshot<PhotoRead[]> | undefined,
  uploads: Upload[],
  deletions: MutationOf<'photo'>[],
  memberId: string,
): Photo[] {
  const photosById = new Map<string, Photo>(snapshot?.value.map((photo) => [photo.id, photo]));
  for (const upload of uploads) {
    const storedPhoto = photosById.get(upload.id);
    if (storedPhoto) {
      photosById.set(upload.id, { ...storedPhoto, upload });
    } else if (!isContainedIn(upload, snapshot?.requestedAt ?? 0)) {
      photosById.set(upload.id, toPhoto(upload, memberId));
    }
  }
  for (const { status, record } of deletions) {
    if (status !== 'rejected') {
      photosById.delete(record.id);
    }
  }
  return [...photosById.values()].sort(
    (left, right) => toEpochMs(right.taken_at) - toEpochMs(left.taken_at),
  );
}
