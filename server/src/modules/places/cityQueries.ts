import {LIMITS, type City, type Coordinates} from '@nowish/contract';
import {sql, type RawBuilder, type Selectable} from 'kysely';
import type {Database} from '../../db/database';
import type {Tables} from '../../db/tables';
import {isTermMatch} from '../../search/searchConditions';
import {EXACT_MATCH_WEIGHT} from './citySearchTerms';
import {buildRowsInArea} from '../../db/buildRowsInArea';

// Models a city as a disc, so that its outer districts are not attributed to a neighbouring village.
const INHABITANTS_PER_SQUARE_KM = 10_000;

type CityRow = Selectable<Tables['cities']>;

interface CitySearch {
  /** Empty lists cities by population. */
  searchText: string;
  countryCode?: string;
  after?: [score: number, id: number];
  limit: number;
}

export function serializeCity({
  id,
  name,
  regionName,
  countryCode,
  lat,
  lng,
  timeZone,
}: CityRow): City {
  return {id: String(id), name, regionName, countryCode, lat, lng, timeZone};
}

function buildCityScores(searchText: string): RawBuilder<unknown> {
  if (searchText === '') return sql`select id, country_code, population as score from cities`;
  // One letter matches up to a fifth of all cities, so it has an index that is ordered by score.
  if (searchText.length === 1) {
    return sql`
      select city_id as id, country_code, score from city_search_terms
      where min_query_length = 1 and ascii(term) = ascii(${searchText})`;
  }
  return sql`
    select city_id as id, country_code,
      score * case when term = ${searchText} then ${sql.lit(EXACT_MATCH_WEIGHT)} else 1 end as score
    from city_search_terms where ${isTermMatch(searchText)}`;
}

export async function findCities(
  database: Database,
  {searchText, countryCode, after, limit}: CitySearch,
): Promise<(CityRow & {score: number})[]> {
  const {rows} = await sql<CityRow & {score: number}>`
    select cities.*, score from (
      select id, score from (${buildCityScores(searchText)}) scores
      where ${countryCode ? sql`country_code = ${countryCode}` : sql`true`}
        and ${after ? sql`(score, id) < (${sql.join(after)})` : sql`true`}
      order by score desc, id desc
      limit ${limit}
    ) page join cities using (id)
    order by score desc, id desc
  `.execute(database);
  return rows;
}

/** Returns the city within 100 km whose built-up area is closest to `point`. */
export async function findNearestCity(
  database: Database,
  point: Coordinates,
): Promise<CityRow | undefined> {
  const area = {...point, radius: LIMITS.radiusKm.max};
  const {rows} = await sql<CityRow>`
    select * from cities where id = (
      select id from (${buildRowsInArea('cities', ['id', 'population'], area)}) nearby
      where distance_km <= ${area.radius}
      order by distance_km - sqrt(population / (pi() * ${sql.lit(INHABITANTS_PER_SQUARE_KM)})), id
      limit 1
    )
  `.execute(database);
  return rows[0];
}

export async function findCountryCodes(database: Database): Promise<string[]> {
  const rows = await database.selectFrom('countries').select('code').execute();
  return rows.map(({code}) => code);
}
