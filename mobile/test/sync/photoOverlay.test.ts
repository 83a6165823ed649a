import type { MutationOf } from '@/sync/mutation';
import { applyPhotoOverlay, isInScope } from '@/sync/photoOverlay';
import type { PhotoOwner } from '@/sync/upload';

import { MEMBER_ID } from '../support/builders';
import { buildPhoto, buildUpload } from '../support/photos';

const SNAPSHOT = { value: [buildPhoto({ id: 'stored' })], requestedAt: 100 };

function buildDeletion(status: MutationOf<'photo'>['status']): MutationOf<'photo'> {
  const record = { id: 'stored', owner_id: 'patient-jonas' };
  return {
    id: 'm',
    queuedAt: 1,
    entity: 'photo',
    action: 'delete',
    record,
    previousValues: {},
    status,
  };
}

it('sorts queued and stored photos together, newest first', () => {
  const uploads = [
    buildUpload({ id: 'older', takenAt: '2026-01-01T00:00:00Z' }),
    buildUpload({ id: 'newer', takenAt: '2027-02-01T00:00:00Z' }),
  ];

  const photos = applyPhotoOverlay(SNAPSHOT, uploads, [], MEMBER_ID);

  expect(photos.map(({ id }) => id)).toEqual(['newer', 'stored', 'older']);
});

it('shows a failed upload that the server has stored once, as uploaded', () => {
  const upload = buildUpload({ id: 'stored', status: 'failed' });

  const photos = applyPhotoOverlay(SNAPSHOT, [upload], [], MEMBER_ID);

  expect(photos).toMatchObject([{ id: 'stored', upload_state: 'uploaded' }]);
});

it.each([
  ['shows', 'before', 101, 2],
  ['omits', 'after', 99, 1],
])(
  '%s an uploaded photo that a list fetched %s it lacks',
  (_verb, _order, acknowledgedAt, count) => {
    const upload = buildUpload({ status: 'acknowledged', acknowledgedAt });

    expect(applyPhotoOverlay(SNAPSHOT, [upload], [], MEMBER_ID)).toHaveLength(count);
  },
);

it.each([
  ['pending', 0],
  ['acknowledged', 0],
  ['rejected', 1],
] as const)('a %s deletion leaves %i photos', (status, expectedCount) => {
  const photos = applyPhotoOverlay(SNAPSHOT, [], [buildDeletion(status)], MEMBER_ID);

  expect(photos).toHaveLength(expectedCount);
});

it.each<[PhotoOwner, boolean]>([
  [{ type: 'patient', id: 'jonas' }, true],
  [{ type: 'patient', id: 'ayse' }, false],
  [{ type: 'appointment', id: 'a', patientId: 'jonas' }, true],
  [{ type: 'appointment', id: 'a', patientId: null }, false],
  [{ type: 'transaction', id: 't', patientId: 'jonas' }, false],
])("a photo of %j is in Jonas's gallery: %s", (owner, expected) => {
  expect(isInScope(owner, { patient_id: 'jonas' })).toBe(expected);
});
