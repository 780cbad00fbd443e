import {getDistanceKm, LIMITS, type Coordinates} from '@nowish/contract';
import {sql} from 'kysely';
import type {Database} from '../../db/database';
import type {CityRow} from './cityView';
import {buildChordKm} from './earthPoint';
import {getTimeZone} from './timeZone';

// Models a city as a disc, so that its outer districts are not attributed to a neighbouring village.
const INHABITANTS_PER_SQUARE_KM = 10_000;
const CANDIDATE_COUNT = 100;

/** Keeps the cities within 100 km of `point`, ordered by the distance to their built-up area. */
export function rankCities<City extends Coordinates & Pick<CityRow, 'id' | 'population'>>(
  cities: City[],
  point: Coordinates,
): City[] {
  return cities
    .map(city => ({
      city,
      distanceKm: getDistanceKm(point, city),
      radiusKm: Math.sqrt(city.population / (Math.PI * INHABITANTS_PER_SQUARE_KM)),
    }))
    .filter(({distanceKm}) => distanceKm <= LIMITS.radiusKm.max)
    .sort(
      (first, second) =>
        first.distanceKm - first.radiusKm - (second.distanceKm - second.radiusKm) ||
        first.city.id - second.city.id,
    )
    .map(({city}) => city);
}

/** Returns the closest city within 100 km in the country of `point`. At sea, any country's. */
export async function findNearestCity(
  database: Database,
  point: Coordinates,
): Promise<CityRow | undefined> {
  const {rows} = await sql<CityRow>`
    select * from cities order by ${buildChordKm(point)} limit ${CANDIDATE_COUNT}
  `.execute(database);
  const cities = rankCities(rows, point);
  const timeZone = getTimeZone(point);
  if (timeZone.startsWith('Etc/')) return cities[0];
  // A zone lies in one country, so any city inside its borders names that country.
  const countryCode = cities.find(city => getTimeZone(city) === timeZone)?.countryCode;
  return cities.find(city => city.countryCode === countryCode);
}
