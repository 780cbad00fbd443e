import {DAY_MS, LIMITS} from '@nowish/contract';
import {sql} from 'kysely';
import type {OperationContext} from '../../context';
import {deleteInBatches} from '../../jobs/processInBatches';

export async function deleteExpiredNotifications({database, now}: OperationContext): Promise<void> {
  const createdBefore = new Date(now.getTime() - LIMITS.notificationRetentionDays * DAY_MS);
  await deleteInBatches(database, 'notifications', sql`created_at <= ${createdBefore}`);
  await deleteInBatches(database, 'chatNotificationDelays', sql`ends_at <= ${now}`);
}
