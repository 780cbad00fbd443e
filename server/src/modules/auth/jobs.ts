import {sql} from 'kysely';
import type {OperationContext} from '../../context';
import {deleteExpiredRateLimitCounters} from '../../http/rateLimiter';
import type {Job} from '../../jobs/jobQueue';
import {deleteInBatches} from '../../jobs/processInBatches';

const EXPIRING_TABLES = [
  'codeChallenges',
  'accessTokens',
  'refreshTokens',
  'revokedTokens',
  'sessions',
] as const;

async function deleteExpiredCredentials({database, now}: OperationContext): Promise<void> {
  for (const tableName of EXPIRING_TABLES) {
    await deleteInBatches(database, tableName, sql`expires_at <= ${now}`);
  }
  await deleteExpiredRateLimitCounters(database);
}

export const authJobs: Job[] = [
  {name: 'delete-expired-credentials', cron: '*/10 * * * *', run: deleteExpiredCredentials},
];
