import {sql, type RawBuilder} from 'kysely';
import type {Database} from '../../db/database';
import {isUserDiscoverable} from '../../access/visibility';
import {findLookupWordIndex} from '../../search/findLookupWordIndex';
import {isTermMatch, isWordMatch} from '../../search/searchConditions';
import type {UserSummaryRow} from '../users/userSummary';

type SearchCursor = [lookupWordIndex: number, tier: number, term: string, userId: string];

interface PeopleSearch {
  viewerId: string;
  searchText: string;
  after: SearchCursor | undefined;
  limit: number;
}

type MatchRow = UserSummaryRow & {lookupWordIndex: number; tier: number; term: string};

function buildMatchingTerms(word: string): RawBuilder<unknown> {
  return sql`
    select from user_search_terms where is_whole_name in (true, false) and ${isTermMatch(word)}
    order by is_whole_name, term`;
}

/** Returns disjoint conditions, best match first. Each is one range of the index. */
function getTierConditions(searchText: string, lookupWord: string): RawBuilder<unknown>[] {
  const hasSeveralWords = lookupWord !== searchText;
  const isOtherMatch = sql`${isWordMatch(searchText, lookupWord)} and not starts_with(search_name, ${searchText})`;
  return [
    sql`is_whole_name and ${isTermMatch(searchText)}`,
    ...(hasSeveralWords ? [sql`is_whole_name and ${isOtherMatch}`] : []),
    sql`not is_whole_name and ${isOtherMatch}`,
  ];
}

/** Within a tier, term order puts "ava" before "ava t", and "ava t" before "avalon". */
export async function findPeopleByName(
  database: Database,
  {viewerId, searchText, after, limit}: PeopleSearch,
): Promise<MatchRow[]> {
  const words = searchText.split(' ');
  // The order depends on the lookup word, so later pages use that of the first.
  const [
    lookupWordIndex = await findLookupWordIndex(database, words, buildMatchingTerms),
    firstTier = 0,
    ...afterKey
  ] = after ?? [];
  const conditions = getTierConditions(searchText, words[lookupWordIndex] ?? searchText);
  const matches: MatchRow[] = [];
  for (const [tier, condition] of conditions.entries()) {
    if (tier < firstTier || matches.length === limit) continue;
    // OFFSET 0 keeps the term index as the outer relation, so that the scan stops at the limit.
    const {rows} = await sql<UserSummaryRow & {term: string}>`
      select person.*, term
      from user_search_terms, lateral (
        select id, display_name, photo_media_id from users
        where users.id = user_id and ${isUserDiscoverable(viewerId)}
        offset 0
      ) person
      where ${condition}
        and ${after && tier === firstTier ? sql`term >= ${afterKey[0]} and (term, user_id) > (${sql.join(afterKey)})` : sql`true`}
      order by term, user_id
      limit ${limit - matches.length}
    `.execute(database);
    matches.push(...rows.map(row => ({...row, lookupWordIndex, tier})));
  }
  return matches;
}
