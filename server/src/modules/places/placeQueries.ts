import type {Place, SearchArea} from '@nowish/contract';
import {sql, type RawBuilder} from 'kysely';
import type {Database} from '../../db/database';
import {isWordMatch} from '../../search/searchConditions';
import {selectRowsInArea} from '../../db/selectRowsInArea';

// A place's rank is its distance plus the penalty of its match. An exact name has no penalty.
const MATCH_PENALTIES_KM = {wholeWords: 1, namePrefix: 2, wordPrefixes: 2.5};

export type RankedPlace = Place & {rankKm: number};

export interface PlaceSearch {
  /** Empty ranks every place by distance. */
  searchText: string;
  after?: [rankKm: number, id: string];
  limit: number;
}

function getLongestWord(searchText: string): string {
  return searchText
    .split(' ')
    .reduce((longest, word) => (word.length >= longest.length ? word : longest));
}

function selectPlaceRanks(area: SearchArea, searchText: string): RawBuilder<unknown> {
  if (searchText === '') {
    return sql`
      select id, distance_km, distance_km as rank_km
      from (${selectRowsInArea('places', ['id'], area)}) nearby`;
  }
  const lookupWord = getLongestWord(searchText);
  const isMatch = sql`ascii(term) = ascii(${lookupWord}) and ${isWordMatch(searchText, lookupWord)}`;
  return sql`
    select place_id as id, distance_km, distance_km + case
      when search_name = ${searchText} then 0
      when strpos(' ' || search_name || ' ', ${` ${searchText} `}) > 0
        then ${MATCH_PENALTIES_KM.wholeWords}::float8
      when starts_with(search_name, ${searchText}) then ${MATCH_PENALTIES_KM.namePrefix}
      else ${MATCH_PENALTIES_KM.wordPrefixes}
    end as rank_km
    from (${selectRowsInArea('placeSearchTerms', ['placeId', 'searchName'], area, isMatch)}) nearby`;
}

/**
 * Returns the best places whose rank is at most `area.radius`. A rank is never less than the
 * distance, so no place outside `area` can outrank them.
 */
export async function findPlaces(
  database: Database,
  area: SearchArea,
  {searchText, after, limit}: PlaceSearch,
): Promise<RankedPlace[]> {
  const {rows} = await sql<RankedPlace>`
    select id, name, place_type, lat, lng, distance_km, rank_km from (
      select * from (${selectPlaceRanks(area, searchText)}) ranks
      where distance_km <= ${area.radius} and rank_km <= ${area.radius}
        and ${after ? sql`(rank_km, id) > (${sql.join(after)})` : sql`true`}
      order by rank_km, id
      limit ${limit}
    ) page join places using (id)
    order by rank_km, id
  `.execute(database);
  return rows;
}
