import pg from 'pg';
import type {Database, Transaction} from './database';

const DEADLOCK_SQLSTATE = '40P01';
const MAX_ATTEMPT_COUNT = 3;

/**
 * Runs `callback` in a transaction and repeats it after a deadlock, so `callback` must have no
 * effect outside the database. It must not use the pool either: with every connection inside a
 * transaction, a second checkout waits until the connect timeout.
 */
export async function runTransaction<Result>(
  database: Database,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await database.transaction().execute(callback);
    } catch (error) {
      const isDeadlock = error instanceof pg.DatabaseError && error.code === DEADLOCK_SQLSTATE;
      if (!isDeadlock || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}
