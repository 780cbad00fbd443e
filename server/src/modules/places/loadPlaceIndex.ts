import type pg from 'pg';
import {createDatabase, type Database} from '../../db/database';
import {bulkLoadTable, escapeCopyText, type BulkTable} from './bulkLoadTable';
import {buildCitySearchTerms, MAX_INITIAL_QUERY_LENGTH} from './citySearchTerms';
import {readGeoNames, type GeoNamesRecord} from './geoNames';
import {getTermCell} from './termCells';
import {upsertPlaces, type PlaceRecord} from './upsertPlaces';

const NEIGHBOURHOOD_ID_PREFIX = 'geonames:';
const REBUILD_BATCH_SIZE = 5000;

const CITIES_TABLE: BulkTable<GeoNamesRecord> = {
  tableName: 'cities',
  columnNames: [
    'id',
    'name',
    'region_name',
    'country_code',
    'lat',
    'lng',
    'region_code',
    'time_zone',
    'population',
  ],
  indexes: {
    cities_population_index: '(population, id)',
    cities_country_index: '(country_code, population, id)',
    cities_position_index: 'using gist (to_earth_point(lat, lng))',
  },
  formatRows: city =>
    `${city.id}\t${escapeCopyText(city.name)}\t${escapeCopyText(city.regionName)}\t${city.countryCode}\t` +
    `${city.lat}\t${city.lng}\t${city.regionCode}\t${city.timeZone}\t${city.population}\n`,
};

const CITY_SEARCH_TERMS_TABLE: BulkTable<GeoNamesRecord> = {
  tableName: 'city_search_terms',
  columnNames: [
    'city_id',
    'country_code',
    'cell',
    'score',
    'complete_score',
    'min_query_length',
    'term',
    'search_name',
    'respelled_words',
  ],
  indexes: {
    city_search_terms_initial_index: `(ascii(term), score, city_id) where min_query_length <= ${MAX_INITIAL_QUERY_LENGTH}`,
    city_search_terms_index: '(term, country_code)',
    city_search_terms_cell_index: '(cell, term)',
  },
  formatRows(city) {
    const cityValues = `${city.id}\t${city.countryCode}\t${getTermCell(city)}`;
    return buildCitySearchTerms(city)
      .map(({score, completeScore, minQueryLength, term, searchName, respelledWords}) => {
        const textValues = [term, searchName, respelledWords].map(escapeCopyText).join('\t');
        return `${cityValues}\t${score}\t${completeScore}\t${minQueryLength}\t${textValues}\n`;
      })
      .join('');
  },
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

/** Indexes every place that has no terms, as after a migration that cleared them. */
async function rebuildPlaceSearchTerms(database: Database): Promise<void> {
  const query = database
    .selectFrom('places')
    .selectAll()
    .where('searchTerms', 'is', null)
    .orderBy('id')
    .limit(REBUILD_BATCH_SIZE);
  for (let places = await query.execute(); places.length > 0; places = await query.execute())
    await upsertPlaces(database, places);
}

/** Loads the GeoNames cities and neighbourhoods. After an interrupted load, it starts again. */
export async function loadPlaceIndex(pool: pg.Pool): Promise<void> {
  if (!(await isPlaceIndexLoaded(pool))) await loadGeoNames(pool);
  await rebuildPlaceSearchTerms(createDatabase(pool));
  await pool.query('refresh materialized view countries');
}
