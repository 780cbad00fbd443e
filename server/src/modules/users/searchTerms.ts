import type {NotNull} from 'kysely';
import {NIL as NIL_UUID} from 'uuid';
import type {Database, Transaction} from '../../db/database';
import {assignMinQueryLengths, buildNameTerms, type NameTerm} from '../../search/searchTerms';

// A name has up to about 100 terms of 5 values, and a statement takes 65,535 parameters.
const REBUILD_BATCH_SIZE = 100;

/** The first term is the name with its spaces, so that "Ava T" sorts before "Avalon". */
export function buildUserSearchTerms(displayName: string): (NameTerm & {minQueryLength: number})[] {
  const terms = buildNameTerms(displayName).map(({isLaterWord, ...term}) => term);
  const [firstTerm] = terms;
  if (firstTerm?.searchName.includes(' '))
    terms.unshift({...firstTerm, term: firstTerm.searchName});
  return assignMinQueryLengths(terms);
}

async function insertUserSearchTerms(
  database: Database,
  users: {id: string; displayName: string}[],
): Promise<void> {
  const rows = users.flatMap(({id, displayName}) =>
    buildUserSearchTerms(displayName).map(term => ({...term, userId: id})),
  );
  if (rows.length > 0) await database.insertInto('userSearchTerms').values(rows).execute();
}

/** Indexes `displayName` for People search. Null removes the user from the index. */
export async function replaceUserSearchTerms(
  transaction: Transaction,
  userId: string,
  displayName: string | null,
): Promise<void> {
  await transaction.deleteFrom('userSearchTerms').where('userId', '=', userId).execute();
  if (displayName !== null) await insertUserSearchTerms(transaction, [{id: userId, displayName}]);
}

/** Indexes every named user who has no terms, as after a migration that cleared them. */
export async function rebuildUserSearchTerms(database: Database): Promise<void> {
  let lastId: string | undefined = NIL_UUID;
  while (lastId) {
    const users: {id: string; displayName: string}[] = await database
      .selectFrom('users')
      .select(['id', 'displayName'])
      .where('id', '>', lastId)
      .where('displayName', 'is not', null)
      .where(builder =>
        builder.not(
          builder.exists(
            builder.selectFrom('userSearchTerms').whereRef('userId', '=', 'users.id').offset(0),
          ),
        ),
      )
      .orderBy('id')
      .limit(REBUILD_BATCH_SIZE)
      .$narrowType<{displayName: NotNull}>()
      .execute();
    await insertUserSearchTerms(database, users);
    lastId = users.at(-1)?.id;
  }
}
