import { randomUUID } from 'node:crypto';

import type { PhotoRead } from '@/api/generated/api.schemas';
import { getServices } from '@/services/registry';
import type { PhotoDraft, PhotoOwner, Upload } from '@/sync/upload';

import { MEMBER_ID } from './builders';
import type { FakePhotoStore } from '../fakes/photoStore';
import { type FakeRequest, type FakeResponse, server } from '../fakes/server';

export const PATIENT_OWNER: PhotoOwner = { type: 'patient', id: 'patient-jonas' };

export function buildPhoto(overrides: Partial<PhotoRead> = {}): PhotoRead {
  return {
    id: randomUUID(),
    owner_type: PATIENT_OWNER.type,
    owner_id: PATIENT_OWNER.id,
    width: 1536,
    height: 2048,
    taken_at: '2027-01-22T11:20:00Z',
    uploaded_by: MEMBER_ID,
    upload_state: 'uploaded',
    thumbnail_url: 'https://vezne.example/photos/file?token=first',
    ...overrides,
  };
}

export function buildDraft(id: string = randomUUID()): PhotoDraft {
  const uri = `file:///cache/${id}.jpg`;
  return { id, uri, width: 1536, height: 2048, takenAt: '2027-01-22T11:20:00Z' };
}

export function buildUpload(overrides: Partial<Upload> = {}): Upload {
  const { uri: _uri, ...fields } = buildDraft();
  return {
    ...fields,
    owner: PATIENT_OWNER,
    encryptionKey: '',
    queuedAt: 1,
    status: 'pending',
    ...overrides,
  };
}

export function getServerPhotos() {
  return server.getCollection<PhotoRead>('photos');
}

export function getPhotoStore() {
  return getServices().photoStore as FakePhotoStore;
}

/** A handler of POST /photos that stores the fields of the multipart body. */
export function storeUpload(request: FakeRequest, applyDefault: () => FakeResponse) {
  const { file: _file, ...fields } = Object.fromEntries(
    request.body as unknown as Iterable<[string, unknown]>,
  );
  request.body = { ...buildPhoto(fields) };
  return applyDefault();
}
