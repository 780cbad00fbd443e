import {LIMITS, type Coordinates} from '@nowish/contract';
import {sql, type RawBuilder} from 'kysely';
import type {Database} from '../../db/database';
import type {CityRow} from './cityView';
import {buildChordKm, type Center} from './earthPoint';
import {getTimeZone} from './timeZone';

// Models a city as a disc, so that its outer districts are not attributed to a neighbouring village.
const INHABITANTS_PER_SQUARE_KM = 10_000;
const CANDIDATE_COUNT = 100;

/** Selects the nearest `count` cities within 100 km, by the distance to their built-up area. */
export function buildNearbyCities(center: Center, count: number): RawBuilder<CityRow> {
  return sql`
    select * from (
      select *, ${buildChordKm(center)} as chord_km from cities order by chord_km limit ${sql.lit(count)}
    ) city
    where chord_km <= ${sql.lit(LIMITS.radiusKm.max)}
    order by chord_km - sqrt(population / (pi() * ${sql.lit(INHABITANTS_PER_SQUARE_KM)})), id`;
}

/** Returns the closest city within 100 km in the country of `point`. At sea, any country's. */
export async function findNearestCity(
  database: Database,
  point: Coordinates,
): Promise<CityRow | undefined> {
  const {rows: cities} = await buildNearbyCities(point, CANDIDATE_COUNT).execute(database);
  const timeZone = getTimeZone(point);
  if (timeZone.startsWith('Etc/')) return cities[0];
  // A zone lies in one country, so any city inside its borders names that country.
  const countryCode = cities.find(city => getTimeZone(city) === timeZone)?.countryCode;
  return cities.find(city => city.countryCode === countryCode);
}
