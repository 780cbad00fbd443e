import {LIMITS} from '@nowish/contract';
import {sql, type Insertable, type Selectable} from 'kysely';
import type {Database} from '../../db/database';
import type {Tables} from '../../db/tables';

const {attemptCount: MAX_FAILURE_COUNT} = LIMITS.signInCode;

export type ChallengeRow = Selectable<Tables['codeChallenges']>;

/** Returns false if an open challenge has the same id. That one then takes only `formValues`. */
export async function insertChallenge(
  database: Database,
  challenge: Insertable<Tables['codeChallenges']>,
  now: Date,
): Promise<boolean> {
  const {id, ...columns} = challenge;
  const inserted = await database
    .insertInto('codeChallenges')
    .values(challenge)
    .onConflict(conflict =>
      conflict
        .column('id')
        .doUpdateSet({...columns, failureCount: 0})
        .where(eb =>
          eb.or([
            eb('codeChallenges.email', 'is', null),
            eb('codeChallenges.expiresAt', '<=', now),
            eb('codeChallenges.failureCount', '>=', MAX_FAILURE_COUNT),
          ]),
        ),
    )
    .returning('id')
    .executeTakeFirst();
  if (inserted) return true;
  await database
    .updateTable('codeChallenges')
    .set({formValues: columns.formValues ?? null})
    .where('id', '=', id)
    .where('email', 'is not', null)
    .execute();
  return false;
}

export function findChallenge(
  database: Database,
  challengeId: string,
): Promise<ChallengeRow | undefined> {
  return database
    .selectFrom('codeChallenges')
    .selectAll()
    .where('id', '=', challengeId)
    .executeTakeFirst();
}

export function findNewestOtherChallenge(
  database: Database,
  {id, email}: Pick<ChallengeRow, 'id' | 'email'>,
): Promise<ChallengeRow | undefined> {
  return database
    .selectFrom('codeChallenges')
    .selectAll()
    .where('email', '=', email)
    .where('id', '<>', id)
    .orderBy('expiresAt', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/**
 * Compares and counts in one statement, so that concurrent attempts cannot exceed the limit.
 * Returns undefined once the limit is reached.
 */
export function recordCodeAttempt(
  database: Database,
  challengeId: string,
  codeHash: string,
): Promise<{isCorrect: boolean; failureCount: number} | undefined> {
  return database
    .updateTable('codeChallenges')
    .set({failureCount: sql`failure_count + (code_hash <> ${codeHash})::integer`})
    .where('id', '=', challengeId)
    .where('failureCount', '<', MAX_FAILURE_COUNT)
    .returning(['failureCount', sql<boolean>`code_hash = ${codeHash}`.as('isCorrect')])
    .executeTakeFirst();
}

/** Keeps the row for a day, without personal data. Returns whether it was still unused. */
export async function markChallengeUsed(database: Database, challengeId: string): Promise<boolean> {
  const {numUpdatedRows} = await database
    .updateTable('codeChallenges')
    .set({
      email: null,
      clientKey: '',
      formValues: null,
      expiresAt: sql`expires_at + interval '1 day'`,
    })
    .where('id', '=', challengeId)
    .where('email', 'is not', null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export async function deleteChallenges(
  database: Database,
  filter: {id: string} | {email: string},
): Promise<void> {
  await database
    .deleteFrom('codeChallenges')
    .where(eb => eb.and(filter))
    .execute();
}
