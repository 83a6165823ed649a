import { buildGalleryRows } from '@/components/photos/gallery/galleryRows';

import { buildPhoto } from '../../support/photos';

function describeRows(takenTimes: string[]) {
  const photos = takenTimes.map((takenAt) => buildPhoto({ taken_at: takenAt }));
  return buildGalleryRows(photos, 'Europe/Istanbul').map((row) =>
    row.type === 'heading' ? row.date : row.photos.length,
  );
}

it("starts a new group at the clinic's midnight", () => {
  const rows = describeRows(['2027-01-21T21:00:00Z', '2027-01-21T20:59:59Z']);

  expect(rows).toEqual(['2027-01-22', 1, '2027-01-21', 1]);
});

it("splits a day's photos into rows of three", () => {
  expect(describeRows(Array(7).fill('2027-01-22T09:00:00Z'))).toEqual(['2027-01-22', 3, 3, 1]);
});
