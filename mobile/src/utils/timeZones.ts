import type { TimeZoneRead } from '@/api/generated/api.schemas';

import {
  formatMinuteOfDay,
  getZoneOffset,
  type Instant,
  MINUTE_MS,
  toWallTime,
} from './clinicTime';
import { MINUS_SIGN } from './money';
import { foldText, matchesSearchTerms, splitSearchTerms } from './search';

/** A phone's time zone database may be older than the server's. */
export function isSupportedTimeZone(timeZoneId: string): boolean {
  try {
    return Number.isFinite(getZoneOffset(Date.now(), timeZoneId));
  } catch {
    return false;
  }
}

/**
 * Return up to limit supported zones whose city, country or id matches query. Zones in which a
 * word starts with the query come first.
 */
export function searchTimeZones(
  timeZones: TimeZoneRead[],
  query: string,
  limit: number,
): TimeZoneRead[] {
  const terms = splitSearchTerms(query);
  const matches = timeZones
    .map((zone) => ({ zone, text: foldText(` ${zone.city} ${zone.country} /${zone.id}`) }))
    .filter(({ text }) => matchesSearchTerms(text, terms));
  const prefixMatches = matches.filter(({ text }) => text.includes(` ${terms[0]}`));
  const results: TimeZoneRead[] = [];
  // Each support check creates an Intl.DateTimeFormat, which is slow in Hermes.
  for (const { zone } of new Set([...prefixMatches, ...matches])) {
    if (results.length < limit && isSupportedTimeZone(zone.id)) {
      results.push(zone);
    }
  }
  return results;
}

/** "GMT+03:00" */
export function formatZoneOffset(instant: Instant, timeZoneId: string): string {
  const minutes = getZoneOffset(instant, timeZoneId) / MINUTE_MS;
  return `GMT${minutes < 0 ? MINUS_SIGN : '+'}${formatMinuteOfDay(Math.abs(minutes))}`;
}

/** "14:32" */
export function formatZoneTime(instant: Instant, timeZoneId: string): string {
  return formatMinuteOfDay(toWallTime(instant, timeZoneId).minuteOfDay);
}
