import { EARLIEST_DATE, getZoneOffset, toEpochMs } from './clinicTime';

/**
 * Return when a library photo was taken, or null if its EXIF data has no plausible time.
 * A time without an offset is read in timeZone.
 */
export function parseCaptureTime(
  exif: Record<string, unknown> | null | undefined,
  timeZone: string,
): string | null {
  const text = String(exif?.DateTimeOriginal).replace(/^(\d{4}):(\d{2}):(\d{2}) /, '$1-$2-$3T');
  const wallMs = toEpochMs(`${text}Z`);
  if (Number.isNaN(wallMs)) {
    return null;
  }
  const offset = exif?.OffsetTimeOriginal;
  const epochMs = offset ? toEpochMs(`${text}${offset}`) : wallMs - getZoneOffset(wallMs, timeZone);
  const isPlausible = epochMs >= toEpochMs(EARLIEST_DATE) && epochMs <= Date.now();
  return isPlausible ? new Date(epochMs).toISOString() : null;
}
