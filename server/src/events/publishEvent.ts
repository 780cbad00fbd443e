import type {ServerEventName, ServerEventPayload} from '@nowish/contract';
import {sql, type Expression, type RawBuilder} from 'kysely';
import {PUBLISH_FUNCTION_NAME, type Transaction} from '../db/database';
import {defineStatement} from '../db/statement';
import type {ServerEvent} from './serverEvent';

/** An expression that publishes `event` from within another statement, saving a round trip. */
export function buildPublication(event: Expression<ServerEvent>): RawBuilder<unknown> {
  return sql`${sql.raw(PUBLISH_FUNCTION_NAME)}(${event}::text)`;
}

const insertEvent = defineStatement<{event: ServerEvent}>(
  'insert_event',
  bind => sql`select ${buildPublication(bind('event'))}`,
  {isPipelined: true},
);

/** Listeners receive `event` after the commit. Events that are published under one lock keep their order. */
export async function publishEvent(transaction: Transaction, event: ServerEvent): Promise<void> {
  await insertEvent(transaction, {event});
}

/** Sends `userIds` their current view of the plan. Each must see it now, or have seen it until now. */
export async function publishPlanViewerChange(
  transaction: Transaction,
  planId: string,
  userIds: readonly string[],
): Promise<void> {
  if (userIds.length > 0)
    await publishEvent(transaction, {type: 'plan_viewers_changed', planId, userIds: [...userIds]});
}

/** Emits a socket event to `userIds` on commit, with no access check. */
export async function publishUserEvent<Name extends ServerEventName>(
  transaction: Transaction,
  userIds: readonly string[],
  name: Name,
  payload: ServerEventPayload<Name>,
): Promise<void> {
  if (userIds.length > 0)
    await publishEvent(transaction, {type: 'user_event', userIds: [...userIds], name, payload});
}
