import {sql} from 'kysely';
import type {Transaction} from '../db/database';
import {isLiveAt} from '../db/planRow';
import {publishEvent} from '../events/publishEvent';
import {isGoingToLivePlan} from './planHistory';

/**
 * Outdates every copy of the live plans that list the user, after a change of their name, photo or
 * visibility. The caller holds the user lock, and has not locked the user row yet.
 */
export async function raiseLivePlanVersions(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  const {rows} = await sql<{id: string}>`
    update plans set version = version + 1 where id = any(array(
      select id from plans where ${isGoingToLivePlan(userId)} and ${isLiveAt(now)}
      order by id for no key update
    ))
    returning id`.execute(transaction);
  for (const {id} of rows) await publishEvent(transaction, {type: 'plan_changed', planId: id});
}
