import type pg from 'pg';
import {createDatabase} from '../../db/database';
import {encodeGeohash} from '../../db/geography';
import {buildCitySearchTerms} from './citySearchTerms';
import {readGeoNames, type GeoNamesRecord} from './geoNames';
import {replaceTableRows, type CopyRow} from './replaceTableRows';
import {upsertPlaces} from './upsertPlaces';

const CITY_COLUMN_NAMES = [
  'id',
  'name',
  'region_name',
  'country_code',
  'lat',
  'lng',
  'geohash',
  'time_zone',
  'population',
];
const TERM_COLUMN_NAMES = ['city_id', 'score', 'min_query_length', 'country_code', 'term'];

// Building an index over loaded rows is several times faster than maintaining it during the load.
const CITY_INDEXES = {
  cities_population_index: 'cities (population, id)',
  cities_country_index: 'cities (country_code, population, id)',
  cities_geohash_index: 'cities (geohash) include (id, lat, lng, population)',
  city_search_terms_index:
    'city_search_terms (term, min_query_length, country_code) include (city_id, score)',
};

function* generateCityRows(cities: GeoNamesRecord[]): Generator<CopyRow> {
  for (const city of cities) {
    const {id, name, regionName, countryCode, lat, lng, timeZone, population} = city;
    yield [id, name, regionName, countryCode, lat, lng, encodeGeohash(city), timeZone, population];
  }
}

function* generateTermRows(cities: GeoNamesRecord[]): Generator<CopyRow> {
  for (const city of cities) {
    for (const {term, minQueryLength, score} of buildCitySearchTerms(city)) {
      yield [city.id, score, minQueryLength, city.countryCode, term];
    }
  }
}

async function replaceCities(pool: pg.Pool, cities: GeoNamesRecord[]): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query('begin');
    await client.query(`drop index if exists ${Object.keys(CITY_INDEXES).join(', ')}`);
    await replaceTableRows(client, 'cities', CITY_COLUMN_NAMES, generateCityRows(cities));
    await replaceTableRows(
      client,
      'city_search_terms',
      TERM_COLUMN_NAMES,
      generateTermRows(cities),
    );
    for (const [indexName, definition] of Object.entries(CITY_INDEXES)) {
      await client.query(`create index ${indexName} on ${definition}`);
    }
    await client.query('analyze cities, city_search_terms, places, place_search_terms');
    await client.query('commit');
  } finally {
    // Destroying the connection rolls back a failed load.
    client.release(true);
  }
}

/** Loads the GeoNames cities and neighbourhoods, unless the `cities` table already has rows. */
export async function loadPlaceIndex(pool: pg.Pool): Promise<void> {
  const database = createDatabase(pool);
  if (await database.selectFrom('cities').select('id').limit(1).executeTakeFirst()) return;

  const records = await readGeoNames();
  const neighbourhoods = records.filter(record => record.isNeighbourhood);
  await upsertPlaces(
    database,
    neighbourhoods.map(record => ({
      ...record,
      id: `geonames:${record.id}`,
      placeType: 'neighbourhood',
    })),
  );
  // The cities commit last, because their presence marks the load as complete.
  await replaceCities(
    pool,
    records.filter(record => !record.isNeighbourhood),
  );
}
