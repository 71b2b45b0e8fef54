import type * as Api from '@weftwatch/domain/contracts/types';
import { fieldRefusal } from '@weftwatch/domain/refusal';
import { offsetMinutesAt } from '@weftwatch/domain/schedule/zones';

import { rawTimeZones } from '@vvo/tzdb';

// Node lists these zones under their former names.
const renamed: Record<string, string> = {
  'America/Buenos_Aires': 'America/Argentina/Buenos_Aires',
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Katmandu': 'Asia/Kathmandu',
  'Asia/Rangoon': 'Asia/Yangon',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
  'Europe/Kiev': 'Europe/Kyiv',
};

const zoneIds = [
  ...new Set([...Intl.supportedValuesOf('timeZone').map((id) => renamed[id] ?? id), 'UTC']),
].sort();

const otherNamesOf = (id: string) => {
  const zone = rawTimeZones.find(({ name }) => name === id);
  return zone ? [zone.countryName, zone.abbreviation, ...zone.mainCities] : [];
};

export const listTimeZones = (now: number): Api.TimeZone[] =>
  zoneIds.map((id) => ({
    id,
    offsetMinutes: offsetMinutesAt(id, now),
    otherNames: otherNamesOf(id),
  }));

const isZone = (timeZone: string) => {
  try {
    // Newer Nodes take a bare offset too, but an offset knows nothing of daylight saving.
    return !/^[+-]/.test(new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone);
  } catch {
    return false;
  }
};

/** A zone in its proper spelling. Former names and other aliases are kept as given. */
export const checkTimeZone = (typed: string) => {
  if (!isZone(typed)) throw fieldRefusal('unknown_time_zone', 'timeZone');
  return zoneIds.find((id) => id.toLowerCase() === typed.toLowerCase()) ?? typed;
};
