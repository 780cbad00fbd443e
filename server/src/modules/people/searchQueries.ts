import {sql, type RawBuilder} from 'kysely';
import {isUserDiscoverable} from '../../access/visibility';
import type {Database} from '../../db/database';
import {findFirstMatches} from '../../search/interpretations';
import {
  buildMatches,
  createNameMatcher,
  createTermCounter,
  MATCH_KINDS,
  type NameMatcher,
  type NameQuery,
  type TermSource,
} from '../../search/nameMatches';
import {hasTermPrefix, hasWordPrefixes, toWordPatterns} from '../../search/searchConditions';
import {toSearchText} from '../../search/spellings';
import type {UserSummaryRow} from '../users/userSummary';

interface PeopleSearch {
  viewerId: string;
  name: string;
  cursor: [attemptIndex: number, tier: number, term: string, userId: string] | undefined;
  limit: number;
}

type MatchRow = UserSummaryRow & {tier: number; term: string};

const buildTerms: TermSource = condition => sql`
  select terms.* from (values (true), (false)) term_kind (is_whole), lateral (
    select * from user_search_terms where is_whole_name = is_whole and ${condition}
    order by term offset 0
  ) terms`;

/** Selects each user once, by the best of their terms that start with `prefix`. */
function buildTier(prefix: string, condition: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`
    select term, user_id from user_search_terms
    where ${hasTermPrefix(prefix)} and min_query_length <= ${prefix.length} and ${condition}`;
}

/** Returns disjoint queries, best match first. Each is one range of the index. */
function buildTypedTiers({searchText, lookupWord}: NameMatcher): RawBuilder<unknown>[] {
  const isOtherMatch = sql`${hasWordPrefixes(toWordPatterns(searchText))} and not starts_with(search_name, ${searchText})`;
  return [
    buildTier(searchText, sql`is_whole_name`),
    ...(lookupWord === searchText
      ? []
      : [buildTier(lookupWord, sql`is_whole_name and ${isOtherMatch}`)]),
    buildTier(lookupWord, sql`not is_whole_name and ${isOtherMatch}`),
  ];
}

function buildCorrectedTier({lookup}: NameMatcher): RawBuilder<unknown> {
  return sql`
    select min(term) as term, user_id from (${buildMatches(buildTerms, lookup)}) terms
    where match_kind = ${sql.lit(MATCH_KINDS.corrected)}
    group by user_id`;
}

/** Within a tier, term order puts "ava" before "ava t", and "ava t" before "avalon". */
async function findMatches(
  database: Database,
  {viewerId, cursor, limit}: PeopleSearch,
  query: NameQuery,
): Promise<MatchRow[]> {
  const matcher = await createNameMatcher(createTermCounter(database, buildTerms), query);
  if (matcher.lookup.scans.length === 0) return [];
  const tierQueries = [
    ...(query.hasTypo ? [] : buildTypedTiers(matcher)),
    buildCorrectedTier(matcher),
  ];
  const [, firstTier = 0, ...sortKey] = cursor ?? [];
  const isAfterCursor = sql`term >= ${sortKey[0]} and (term, user_id) > (${sortKey[0]}, ${sortKey[1]})`;
  const matches: MatchRow[] = [];
  for (const [tier, tierQuery] of tierQueries.entries()) {
    if (tier < firstTier || matches.length === limit) continue;
    // OFFSET 0 keeps the terms as the outer relation, so that the scan stops at the limit.
    const {rows} = await sql<UserSummaryRow & {term: string}>`
      select person.*, term
      from (
        select * from (${tierQuery}) terms
        where ${cursor && tier === firstTier ? isAfterCursor : sql`true`}
        order by term, user_id
      ) terms, lateral (
        select id, display_name, photo_media_id from users
        where users.id = user_id and ${isUserDiscoverable(viewerId)}
        offset 0
      ) person
      limit ${limit - matches.length}
    `.execute(database);
    matches.push(...rows.map(row => ({...row, tier})));
  }
  return matches;
}

export function findPeopleByName(
  database: Database,
  search: PeopleSearch,
): Promise<(MatchRow & {attemptIndex: number})[]> {
  // A query of punctuation folds to the empty prefix, which would list every user.
  const interpretations = toSearchText(search.name) === '' ? [] : [search];
  return findFirstMatches(interpretations, search.cursor?.[0], query =>
    findMatches(database, search, query),
  );
}
