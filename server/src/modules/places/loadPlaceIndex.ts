import type pg from 'pg';
import {createDatabase} from '../../db/database';
import {encodeGeohash} from '../../db/geography';
import {bulkLoadTable, escapeCopyText, type BulkTable} from './bulkLoadTable';
import {buildCitySearchTerms} from './citySearchTerms';
import {readGeoNames, type GeoNamesRecord} from './geoNames';
import {upsertPlaces, type PlaceRecord} from './upsertPlaces';

const NEIGHBOURHOOD_ID_PREFIX = 'geonames:';

const CITIES_TABLE: BulkTable<GeoNamesRecord> = {
  tableName: 'cities',
  columnNames: [
    'id',
    'name',
    'region_name',
    'country_code',
    'lat',
    'lng',
    'geohash',
    'time_zone',
    'population',
  ],
  indexes: {
    cities_population_index: '(population, id)',
    cities_country_index: '(country_code, population, id)',
    cities_geohash_index: '(geohash) include (id, lat, lng, population)',
  },
  formatRows: city =>
    `${city.id}\t${escapeCopyText(city.name)}\t${escapeCopyText(city.regionName)}\t${city.countryCode}\t` +
    `${city.lat}\t${city.lng}\t${encodeGeohash(city)}\t${city.timeZone}\t${city.population}\n`,
};

const CITY_SEARCH_TERMS_TABLE: BulkTable<GeoNamesRecord> = {
  tableName: 'city_search_terms',
  columnNames: ['city_id', 'score', 'min_query_length', 'country_code', 'term'],
  indexes: {
    city_search_terms_initial_index:
      '(ascii(term), score, city_id, country_code) include (term) where min_query_length = 1',
    city_search_terms_index: '(term, min_query_length, country_code) include (city_id, score)',
  },
  formatRows: city =>
    buildCitySearchTerms(city)
      .map(
        ({term, minQueryLength, score}) =>
          `${city.id}\t${score}\t${minQueryLength}\t${city.countryCode}\t${escapeCopyText(term)}\n`,
      )
      .join(''),
};

function toNeighbourhood(record: GeoNamesRecord): PlaceRecord {
  return {...record, id: NEIGHBOURHOOD_ID_PREFIX + record.id, placeType: 'neighbourhood'};
}

async function isPlaceIndexLoaded(pool: pg.Pool): Promise<boolean> {
  const {rowCount} = await pool.query(
    `select where exists (select from cities) and exists (select from city_search_terms)
      and exists (select from places where starts_with(id, $1))`,
    [NEIGHBOURHOOD_ID_PREFIX],
  );
  return rowCount === 1;
}

async function loadGeoNames(pool: pg.Pool): Promise<void> {
  const records = await readGeoNames();
  const cities = records.filter(record => !record.isNeighbourhood);
  const neighbourhoods = records.filter(record => record.isNeighbourhood).map(toNeighbourhood);
  // On separate connections, PostgreSQL indexes one table while this process formats the next.
  await Promise.all([
    upsertPlaces(createDatabase(pool), neighbourhoods),
    bulkLoadTable(pool, CITIES_TABLE, cities),
    bulkLoadTable(pool, CITY_SEARCH_TERMS_TABLE, cities),
  ]);
}

/** Loads the GeoNames cities and neighbourhoods. After an interrupted load, it starts again. */
export async function loadPlaceIndex(pool: pg.Pool): Promise<void> {
  if (!(await isPlaceIndexLoaded(pool))) await loadGeoNames(pool);
  await pool.query('refresh materialized view countries');
}
