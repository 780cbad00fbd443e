import {getDistanceKm, LIMITS, type City} from '@nowish/contract';
import {randomInt} from 'node:crypto';
import type {TestServer} from './TestServer';

export type TestCity = Pick<City, 'id' | 'name' | 'lat' | 'lng' | 'timeZone'>;

const MIN_SEPARATION_KM = 2 * LIMITS.radiusKm.max;

/**
 * Yields large cities that are too far apart for a search in one to reach another. Uruguay and
 * Portugal are left to the tests that name a city.
 */
export async function* generateTestCities(server: TestServer): AsyncGenerator<TestCity, never> {
  const candidates: TestCity[] = await server.queryDatabase(
    `select id::text, name, lat, lng, time_zone as "timeZone" from cities
     where country_code not in ('UY', 'PT') order by population desc, id limit 1000`,
  );
  const cities: TestCity[] = [];
  for (const candidate of candidates) {
    if (cities.every(city => getDistanceKm(city, candidate) > MIN_SEPARATION_KM))
      cities.push(candidate);
  }
  // A running server still has the plans of earlier runs.
  for (let index = process.env.E2E_URL ? randomInt(cities.length) : 0; ; index++) {
    yield cities[index % cities.length]!;
  }
}
