import type { Photo } from '@/sync/photoOverlay';
import { splitIntoChunks } from '@/utils/arrays';
import { type ClinicDate, toClinicDate } from '@/utils/clinicTime';

export const GALLERY_COLUMN_COUNT = 3;

export type GalleryRow =
  | { type: 'heading'; key: string; date: ClinicDate; photoCount: number }
  | { type: 'photos'; key: string; photos: Photo[] };

/** Group sorted photos by clinic date, as the rows of a virtualized list. */
export function buildGalleryRows(photos: Photo[], timeZone: string): GalleryRow[] {
  const photosByDate = new Map<ClinicDate, Photo[]>();
  for (const photo of photos) {
    const date = toClinicDate(photo.taken_at, timeZone);
    photosByDate.set(date, [...(photosByDate.get(date) ?? []), photo]);
  }
  const rows: GalleryRow[] = [];
  for (const [date, dayPhotos] of photosByDate) {
    rows.push({ type: 'heading', key: date, date, photoCount: dayPhotos.length });
    for (const chunk of splitIntoChunks(dayPhotos, GALLERY_COLUMN_COUNT)) {
      rows.push({ type: 'photos', key: chunk[0].id, photos: chunk });
    }
  }
  return rows;
}
