import {getDistanceKm, LIMITS, type Coordinates} from '@nowish/contract';
import {sql} from 'kysely';
import type {Database} from '../../db/database';
import {defineStatement} from '../../db/statement';
import type {CityRow} from './cityView';
import {buildChordKm} from './earthPoint';
import {getTimeZone} from './timeZone';

// Models a city as a disc, so that its outer districts are not attributed to a neighbouring village.
const INHABITANTS_PER_SQUARE_KM = 10_000;
const CANDIDATE_COUNT = 100;

const selectNearestCities = defineStatement<Coordinates, CityRow>(
  'select_nearest_cities',
  bind => sql`
    select id, name, region_name, region_code, country_code, time_zone, population, lat, lng
    from cities order by ${buildChordKm({lat: bind('lat'), lng: bind('lng')})}
    limit ${sql.lit(CANDIDATE_COUNT)}`,
);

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
  const cities = rankCities(await selectNearestCities(database, point), point);
  const timeZone = getTimeZone(point);
  if (timeZone.startsWith('Etc/')) return cities[0];
  // A zone lies in one country, so any city inside its borders names that country.
  const countryCode = cities.find(city => getTimeZone(city) === timeZone)?.countryCode;
  return cities.find(city => city.countryCode === countryCode);
}
