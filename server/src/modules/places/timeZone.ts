import {MINUTE_MS, type Coordinates} from '@nowish/contract';
import {find as findTimeZones, setCache} from 'geo-tz/all';
import {LRUCache} from 'lru-cache';
import {IANAZone} from 'luxon';

const MAX_CACHED_TILE_COUNT = 500;

// The default cache retains the borders of every tile that was ever read.
setCache({store: new LRUCache<string, object>({max: MAX_CACHED_TILE_COUNT})});

/** Returns the IANA time zone of any point on Earth. At sea it is an `Etc/GMT` zone. */
export function getTimeZone({lat, lng}: Coordinates): string {
  // Where zones overlap, as in Xinjiang, the first one applies.
  const [timeZone = 'Etc/GMT'] = findTimeZones(lat, lng);
  return timeZone;
}

// Luxon formats a date for each offset, which takes longer than the query for a page of cities.
const latestOffsets = new Map<string, {epochMinute: number; offsetMin: number}>();

export function getUtcOffsetMin(timeZone: string, time: Date): number {
  // An offset changes only at the start of a minute.
  const epochMinute = Math.floor(time.getTime() / MINUTE_MS);
  const latest = latestOffsets.get(timeZone);
  if (latest?.epochMinute === epochMinute) return latest.offsetMin;
  const offsetMin = IANAZone.create(timeZone).offset(time.getTime());
  latestOffsets.set(timeZone, {epochMinute, offsetMin});
  return offsetMin;
}
