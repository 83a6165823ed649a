import type { Photo } from '@/sync/photoOverlay';
import { splitIntoChunks } from '@/utils/arrays';
import { type ClinicDate, toClinicDate } from '@/utils/clinicTime';
import { groupByDay } from '@/utils/dayGroups';

export const GALLERY_COLUMN_COUNT = 3;

export type GalleryRow =
  | { type: 'heading'; key: string; date: ClinicDate; photoCount: number }
  | { type: 'photos'; key: string; photos: Photo[] };

/** Group sorted photos by clinic date, as the rows of a virtualized list. */
export function buildGalleryRows(photos: Photo[], timeZone: string): GalleryRow[] {
  const days = groupByDay(photos, (photo) => toClinicDate(photo.taken_at, timeZone));
  const rows: GalleryRow[] = [];
  for (const { date, items } of days) {
    rows.push({ type: 'heading', key: date, date, photoCount: items.length });
    for (const chunk of splitIntoChunks(items, GALLERY_COLUMN_COUNT)) {
      rows.push({ type: 'photos', key: chunk[0].id, photos: chunk });
    }
  }
  return rows;
}
