import {sql} from 'kysely';
import type {OperationContext} from '../../context';
import {deleteExpiredRateLimitCounters} from '../../http/rateLimiter';
import type {Job} from '../../jobs/jobQueue';
import {processInBatches} from '../../jobs/processInBatches';

const EXPIRING_TABLES = ['codeChallenges', 'accessTokens', 'refreshTokens', 'sessions'] as const;

async function deleteExpiredCredentials({database, now}: OperationContext): Promise<void> {
  for (const tableName of EXPIRING_TABLES) {
    const table = sql.table(tableName);
    await processInBatches(
      database,
      batchSize => sql`
        delete from ${table} where ctid = any(array(
          select ctid from ${table} where expires_at <= ${now}
          limit ${batchSize} for update skip locked
        ))`,
    );
  }
  await deleteExpiredRateLimitCounters(database);
}

export const authJobs: Job[] = [
  {name: 'delete-expired-credentials', cron: '*/10 * * * *', run: deleteExpiredCredentials},
];
