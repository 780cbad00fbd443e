import type {CityPage, CitySearchQuery} from '@nowish/contract';
import {sql, type RawBuilder} from 'kysely';
import {z} from 'zod';
import type {OperationContext} from '../../context';
import type {Database} from '../../db/database';
import {createPage, decodeCursor} from '../../http/pagination';
import {findFirstMatches, splitQualifier, type QualifiedName} from '../../search/interpretations';
import {
  buildMatches,
  createNameMatcher,
  createTermCounter,
  MATCH_KINDS,
  type NameQuery,
  type TermSource,
} from '../../search/nameMatches';
import {resolveCityQualifier} from './cityQualifier';
import {MAX_INITIAL_QUERY_LENGTH} from './citySearchTerms';
import {serializeCity, type CityRow} from './cityView';

// Puts the largest city that matches only across a space below the smallest that matches as typed.
const CORRECTED_SCORE_FACTOR = 1e-9;

const cursorSchema = z.tuple([z.int(), z.number(), z.int32()]);

type ScoredCity = CityRow & {score: number};

interface PageRequest {
  isInCountry: RawBuilder<unknown>;
  cursor?: [score: number, id: number];
  limit: number;
}

/** `scores` selects the id and the score of each matching city. */
async function findPage(
  database: Database,
  {cursor, limit}: PageRequest,
  scores: RawBuilder<unknown>,
): Promise<ScoredCity[]> {
  const {rows} = await sql<ScoredCity>`
    select cities.*, score from (
      select id, score from (${scores}) scores
      where ${cursor ? sql`(score, id) < (${cursor[0]}::float8, ${cursor[1]})` : sql`true`}
      order by score desc, id desc
      limit ${limit}
    ) page join cities using (id)
    order by score desc, id desc
  `.execute(database);
  return rows;
}

function isInDivision(codes: string[]): RawBuilder<boolean> {
  return sql`country_code = any(${codes.map(code => code.slice(0, 2))}) and (
    country_code = any(${codes})
    or (select region_code from cities where id = city_id) = any(${codes})
  )`;
}

async function findByName(
  database: Database,
  page: PageRequest,
  query: QualifiedName & NameQuery,
): Promise<ScoredCity[]> {
  const divisionCodes = query.qualifier ? resolveCityQualifier(query.qualifier) : undefined;
  if (divisionCodes?.length === 0) return [];
  const filter = sql`${page.isInCountry} and ${divisionCodes ? isInDivision(divisionCodes) : sql`true`}`;
  const terms: TermSource = condition =>
    sql`select * from city_search_terms where ${condition} and ${filter} order by term`;
  const {searchText, isBroad, lookup} = await createNameMatcher(
    createTermCounter(database, terms),
    query,
  );
  if (lookup.scans.length === 0) return [];
  // COALESCE raises the planner's estimate of the matches, so that it reads the index in order.
  const scores =
    isBroad && searchText.length <= MAX_INITIAL_QUERY_LENGTH
      ? sql`
        select city_id as id, score from city_search_terms
        where ascii(term) = ascii(${searchText}) and min_query_length <= ${sql.lit(searchText.length)}
          and coalesce(strpos(term, ${searchText}) = 1 and strpos(search_name, ${searchText}) > 0, false)
          and ${filter}`
      : sql`
        select city_id as id, max(case
          when is_complete then complete_score
          when match_kind = ${sql.lit(MATCH_KINDS.corrected)} then score * ${CORRECTED_SCORE_FACTOR}::float8
          else score
        end) as score
        from (${buildMatches(terms, lookup)}) terms group by city_id`;
  return findPage(database, page, scores);
}

export async function searchCities(
  {database, now}: OperationContext,
  {q = '', countryCode, cursor, limit}: CitySearchQuery,
): Promise<CityPage> {
  const sortKey = decodeCursor(cursor, cursorSchema);
  const page: PageRequest = {
    isInCountry: countryCode ? sql`country_code = ${countryCode}` : sql`true`,
    cursor: sortKey && [sortKey[1], sortKey[2]],
    limit: limit + 1,
  };
  const interpretations = splitQualifier(q);
  const populations = sql`select id, population as score from cities where ${page.isInCountry}`;
  const cities: (ScoredCity & {attemptIndex?: number})[] =
    interpretations.length > 0
      ? await findFirstMatches(interpretations, sortKey?.[0], query =>
          findByName(database, page, query),
        )
      : await findPage(database, page, populations);
  const cityPage = createPage(
    cities,
    limit,
    ({attemptIndex = 0, score, id}) => [attemptIndex, score, id],
    city => serializeCity(city, now),
  );
  return {...cityPage, correctionRank: cities[0]?.attemptIndex ?? 0};
}
