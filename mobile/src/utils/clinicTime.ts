/** All time zone arithmetic. Nothing here depends on the phone's own zone. */

/** A calendar date in the clinic's zone, as "yyyy-MM-dd". Dates compare as strings. */
export type ClinicDate = string;
/** An RFC 3339 string or epoch milliseconds. */
export type Instant = string | number;

export interface WallTime {
  date: ClinicDate;
  minuteOfDay: number;
}

/** The server accepts no instant before this date. */
export const EARLIEST_DATE: ClinicDate = '2000-01-01';
export const MINUTE_MS = 60_000;
export const MINUTES_PER_DAY = 24 * 60;
export const DAY_MS = MINUTES_PER_DAY * MINUTE_MS;
// Zones change their offset only at multiples of this interval.
const OFFSET_INTERVAL_MS = 15 * MINUTE_MS;

const zoneFormats = new Map<string, Intl.DateTimeFormat>();
const zoneOffsets = new Map<string, number>();

/** Uses only numeric fields and `format`, which Hermes supports on both platforms. */
function getZoneFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    zoneFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  zoneFormats.set(timeZone, format);
  return format;
}

function computeZoneOffset(epochMs: number, timeZone: string): number {
  const fields = getZoneFormat(timeZone).format(epochMs).split(/\D+/);
  const [day, month, year, hour, minute] = fields.map(Number);
  // With hour12: false, some engines print midnight as 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute) - epochMs;
}

export function toEpochMs(instant: Instant): number {
  return new Date(instant).getTime();
}

/** Return how many milliseconds timeZone is ahead of UTC at instant. */
export function getZoneOffset(instant: Instant, timeZone: string): number {
  const intervalStart = Math.floor(toEpochMs(instant) / OFFSET_INTERVAL_MS) * OFFSET_INTERVAL_MS;
  const key = `${timeZone} ${intervalStart}`;
  const offset = zoneOffsets.get(key) ?? computeZoneOffset(intervalStart, timeZone);
  zoneOffsets.set(key, offset);
  return offset;
}

/** Return a Date whose UTC fields hold wallTime. */
export function toUtcFields({ date, minuteOfDay }: WallTime): Date {
  return new Date(Date.parse(`${date}T00:00:00Z`) + minuteOfDay * MINUTE_MS);
}

export function fromUtcFields(value: Date): WallTime {
  return {
    date: value.toISOString().slice(0, 10),
    minuteOfDay: value.getUTCHours() * 60 + value.getUTCMinutes(),
  };
}

export function toWallTime(instant: Instant, timeZone: string): WallTime {
  return fromUtcFields(new Date(toEpochMs(instant) + getZoneOffset(instant, timeZone)));
}

export function toClinicDate(instant: Instant, timeZone: string): ClinicDate {
  return toWallTime(instant, timeZone).date;
}

/** A time that a clock change repeats resolves to the earlier instant; a skipped one moves forward. */
export function toInstant(wallTime: WallTime, timeZone: string): string {
  const wallMs = toUtcFields(wallTime).getTime();
  const offsets = [-DAY_MS, DAY_MS].map((shift) => getZoneOffset(wallMs + shift, timeZone));
  const validOffset = offsets.find((offset) => getZoneOffset(wallMs - offset, timeZone) === offset);
  return new Date(wallMs - (validOffset ?? offsets[0])).toISOString();
}

export function addDays(date: ClinicDate, dayCount: number): ClinicDate {
  return fromUtcFields(toUtcFields({ date, minuteOfDay: dayCount * MINUTES_PER_DAY })).date;
}

export function formatMinuteOfDay(minuteOfDay: number): string {
  return new Date(minuteOfDay * MINUTE_MS).toISOString().slice(11, 16);
}

export function countDaysBetween(startDate: ClinicDate, endDate: ClinicDate): number {
  return (toEpochMs(endDate) - toEpochMs(startDate)) / DAY_MS;
}
