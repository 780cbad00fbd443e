import {CATEGORIES, HOUR_MS, LIMITS, type Availability, type CurrentUser} from '@nowish/contract';
import {sql} from 'kysely';
import {lockUsers} from '../../access/userLocks';
import type {OperationContext, RequestContext} from '../../context';
import type {Transaction} from '../../db/database';
import {runTransaction} from '../../db/transaction';
import {ApiError, createFieldError} from '../../errors';
import {deleteInBatches} from '../../jobs/processInBatches';
import {getCurrentUser} from '../users/service';
import {saveUserChange} from '../users/userChange';
import {getAvailabilityCell} from './counts';
import {notifyMatches, notifyOwnMatch} from './matches';
import {
  beginAvailabilityChange,
  deleteAvailability,
  deleteExpiredBatch,
  upsertAvailability,
} from './queries';

export async function setAvailability(
  context: RequestContext,
  input: Availability,
): Promise<CurrentUser> {
  const {database, userId, now} = context;
  const endsAt = new Date(input.endsAt);
  const durationMs = endsAt.getTime() - now.getTime();
  if (durationMs <= 0 || durationMs > LIMITS.availability.maxHours * HOUR_MS)
    throw createFieldError('endsAt', 'validation.availabilityEnd');
  const availability = {
    ...getAvailabilityCell(input),
    userId,
    categories: CATEGORIES.filter(category => input.categories.includes(category)),
  };
  await runTransaction(database, async transaction => {
    await lockUsers(transaction, [userId]);
    const [change] = await beginAvailabilityChange(transaction, {...availability, now});
    if (!change) throw new ApiError('UNAUTHENTICATED');
    await notifyOwnMatch(transaction, availability, change.countRows, now);
    // This comes last, because it locks the cell's count until the commit.
    await upsertAvailability(transaction, {...availability, endsAt, now});
  });
  const [user] = await Promise.all([
    getCurrentUser(database, context),
    notifyMatches(context, availability),
  ]);
  return user;
}

/** Erases the user's availability, unless it ends by `endsAfter`. The period's limits stay. */
export async function endAvailability(
  transaction: Transaction,
  userId: string,
  endsAfter?: Date,
): Promise<void> {
  const deletedRows = await deleteAvailability(transaction, {userId, endsAfter});
  if (deletedRows.length > 0) await saveUserChange(transaction, userId);
}

/** A plan that the user posts or joins ends their availability, if it starts before that ends. */
export function endAvailabilityForPlan(
  transaction: Transaction,
  {userId, startAt}: {userId: string; startAt: Date},
): Promise<void> {
  return endAvailability(transaction, userId, startAt);
}

/** Devices know `endsAt`, so only the counts are published. */
export async function deleteExpiredAvailabilities({
  database,
  now,
}: OperationContext): Promise<void> {
  let cellRows: unknown[];
  do {
    cellRows = await runTransaction(database, transaction =>
      deleteExpiredBatch(transaction, {now}),
    );
  } while (cellRows.length > 0);
  await deleteInBatches(database, 'availabilityPeriods', sql`ends_at <= ${now}`);
}
