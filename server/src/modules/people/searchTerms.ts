import type {Transaction} from '../../db/database';

export async function replaceUserSearchTerms(
  _transaction: Transaction,
  _userId: string,
  _displayName: string,
): Promise<void> {}
