import type {Transaction} from '../../db/database';
import {buildNameSearchTerms} from '../../search/searchTerms';

/** Indexes `displayName` for People search. Null removes the user from the index. */
export async function replaceUserSearchTerms(
  transaction: Transaction,
  userId: string,
  displayName: string | null,
): Promise<void> {
  await transaction.deleteFrom('userSearchTerms').where('userId', '=', userId).execute();
  const terms = displayName === null ? [] : buildNameSearchTerms([displayName]);
  if (terms.length === 0) return;
  await transaction
    .insertInto('userSearchTerms')
    .values(terms.map(term => ({...term, userId})))
    .execute();
}
