import type { ErrorCode, PhotoOwnerType } from '@/api/generated/api.schemas';
import type { StoredPhoto } from '@/services/photoStore';

import { isUnsent, type Mutation } from './mutation';

export const MAX_PHOTOS_PER_RECORD = 10;

export interface PhotoOwner {
  type: PhotoOwnerType;
  id: string;
  /** The patient of an appointment, whose gallery shows the appointment's photos. */
  patientId?: string | null;
}

/** A compressed photo in a temporary file, not yet attached to a record. */
export interface PhotoDraft {
  id: string;
  uri: string;
  width: number;
  height: number;
  takenAt: string;
}

export type UploadFailure = ErrorCode | 'network_error' | 'file_unreadable';

/** One queued photo. This is a stored format: changing it needs a new format version. */
export interface Upload extends Omit<PhotoDraft, 'uri'>, StoredPhoto {
  /** The photo's id, and also the idempotency key. */
  id: string;
  queuedAt: number;
  owner: PhotoOwner;
  status: 'pending' | 'acknowledged' | 'failed';
  acknowledgedAt?: number;
  failure?: UploadFailure;
}

export function isUnsentUpload({ status }: Upload): boolean {
  return status !== 'acknowledged';
}

export function isInGallery(
  { type, id, patientId }: PhotoOwner,
  galleryPatientId: string,
): boolean {
  return (
    (type === 'patient' && id === galleryPatientId) ||
    (type === 'appointment' && patientId === galleryPatientId)
  );
}

/** An upload waits for its owner's create, and is not sent once its owner is being deleted. */
function isBlockedBy(upload: Upload, mutation: Mutation): boolean {
  if (mutation.record.id !== upload.owner.id) {
    return false;
  }
  if (mutation.action === 'delete') {
    // A photo that was queued after the delete belongs to a transaction that was restored.
    return mutation.status !== 'rejected' && mutation.queuedAt > upload.queuedAt;
  }
  return mutation.action === 'create' && isUnsent(mutation);
}

export function findSendableUpload(uploads: Upload[], mutations: Mutation[]): Upload | undefined {
  return uploads.find(
    (upload) =>
      upload.status === 'pending' && !mutations.some((mutation) => isBlockedBy(upload, mutation)),
  );
}
