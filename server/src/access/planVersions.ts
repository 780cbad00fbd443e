import {sql, type Expression} from 'kysely';
import type {Transaction} from '../db/database';
import {isLiveAt} from '../db/planRow';
import {publishEvent} from '../events/publishEvent';
import {isGoingToLivePlan} from './planHistory';

/** Outdates every copy of the matching live plans, in the search caches and on devices. */
export async function raisePlanVersions(
  transaction: Transaction,
  condition: Expression<boolean>,
): Promise<void> {
  const {rows} = await sql<{id: string}>`
    update plans set version = version + 1 where id = any(array(
      select id from plans where is_live and ${condition} order by id for no key update
    ))
    returning id`.execute(transaction);
  for (const {id} of rows) await publishEvent(transaction, {type: 'plan_changed', planId: id});
}

/**
 * Outdates every copy of the live plans that list the user, after a change of their name, photo or
 * visibility. The caller holds the user lock, and has not locked the user row yet.
 */
export async function raiseLivePlanVersions(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  await raisePlanVersions(transaction, sql`${isGoingToLivePlan(userId)} and ${isLiveAt(now)}`);
}
