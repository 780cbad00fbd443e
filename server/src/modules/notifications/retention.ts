import {DAY_MS, LIMITS} from '@nowish/contract';
import {sql} from 'kysely';
import type {OperationContext} from '../../context';
import {processInBatches} from '../../jobs/processInBatches';

export function deleteExpiredNotifications({database, now}: OperationContext): Promise<void> {
  const createdBefore = new Date(now.getTime() - LIMITS.notificationRetentionDays * DAY_MS);
  return processInBatches(
    database,
    batchSize => sql`
      delete from notifications where id = any(array(
        select id from notifications where created_at <= ${createdBefore}
        limit ${batchSize} for update skip locked
      ))`,
  );
}
