import {sql, type Insertable} from 'kysely';
import type {Database} from '../../db/database';
import type {Tables} from '../../db/tables';
import type {ChallengePurpose} from '../../db/tables/accounts';

const MAX_FAILURE_COUNT = 5;

export interface Challenge {
  id: string;
  email: string;
  purpose: ChallengePurpose;
}

export async function insertChallenge(
  database: Database,
  challenge: Insertable<Tables['codeChallenges']>,
): Promise<void> {
  await database.insertInto('codeChallenges').values(challenge).execute();
}

export function findOpenChallenge(
  database: Database,
  challengeId: string,
  now: Date,
): Promise<Challenge | undefined> {
  return database
    .selectFrom('codeChallenges')
    .select(['id', 'email', 'purpose'])
    .where('id', '=', challengeId)
    .where('expiresAt', '>', now)
    .where('failureCount', '<', MAX_FAILURE_COUNT)
    .executeTakeFirst();
}

/** Compares and counts in one statement, so that concurrent attempts cannot exceed the limit. */
export async function recordCodeAttempt(
  database: Database,
  challengeId: string,
  codeHash: string,
): Promise<{isCorrect: boolean}> {
  const attempt = await database
    .updateTable('codeChallenges')
    .set({failureCount: sql`failure_count + (code_hash <> ${codeHash})::integer`})
    .where('id', '=', challengeId)
    .where('failureCount', '<', MAX_FAILURE_COUNT)
    .returning(sql<boolean>`code_hash = ${codeHash}`.as('isCorrect'))
    .executeTakeFirst();
  return attempt ?? {isCorrect: false};
}

/** Returns whether the challenge still existed. */
export async function deleteChallenge(database: Database, challengeId: string): Promise<boolean> {
  const {numDeletedRows} = await database
    .deleteFrom('codeChallenges')
    .where('id', '=', challengeId)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export async function deleteChallengesByEmail(database: Database, email: string): Promise<void> {
  await database.deleteFrom('codeChallenges').where('email', '=', email).execute();
}
