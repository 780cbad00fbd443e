import {DAY_MS, type Coordinates} from '@nowish/contract';
import {find as findTimeZones, setCache} from 'geo-tz/all';
import {LRUCache} from 'lru-cache';
import {IANAZone} from 'luxon';

const MAX_CACHED_TILE_COUNT = 500;
const MAX_CACHED_OFFSET_COUNT = 10_000;

// The default cache retains the borders of every tile that was ever read.
setCache({store: new LRUCache<string, object>({max: MAX_CACHED_TILE_COUNT})});

/** Returns the IANA time zone of any point on Earth. At sea it is an `Etc/GMT` zone. */
export function getTimeZone({lat, lng}: Coordinates): string {
  // Where zones overlap, as in Xinjiang, the first one applies.
  const [timeZone = 'Etc/GMT'] = findTimeZones(lat, lng);
  return timeZone;
}

// Luxon formats a date for each offset, which takes longer than the query for a page of cities.
const utcDayStartOffsets = new LRUCache<string, number>({max: MAX_CACHED_OFFSET_COUNT});

function getUtcDayStartOffsetMin(timeZone: string, epochDay: number): number {
  const key = `${timeZone}:${epochDay}`;
  const offsetMin =
    utcDayStartOffsets.get(key) ?? IANAZone.create(timeZone).offset(epochDay * DAY_MS);
  utcDayStartOffsets.set(key, offsetMin);
  return offsetMin;
}

export function getUtcOffsetMin(timeZone: string, time: Date): number {
  const epochDay = Math.floor(time.getTime() / DAY_MS);
  const offsetMin = getUtcDayStartOffsetMin(timeZone, epochDay);
  // No zone changes its offset twice in a day.
  return offsetMin === getUtcDayStartOffsetMin(timeZone, epochDay + 1)
    ? offsetMin
    : IANAZone.create(timeZone).offset(time.getTime());
}
