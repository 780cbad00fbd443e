import type {ServerEventName, ServerEventPayload} from '@nowish/contract';
import {sql, type Expression, type RawBuilder} from 'kysely';
import {splitIntoChunks} from '../collections';
import type {Transaction} from '../db/database';
import {defineStatement} from '../db/statement';
import type {ServerEvent} from './serverEvent';

const USER_IDS_PER_EVENT = 150;

/** An expression that publishes `event` from within another statement, saving a round trip. */
export function buildPublication(event: Expression<ServerEvent>): RawBuilder<unknown> {
  return sql`publish_event(${event}::text)`;
}

const notifyChannel = defineStatement<{event: ServerEvent}>(
  'notify_channel',
  bind => sql`select ${buildPublication(bind('event'))}`,
);

/** Listeners receive `event` on commit, in commit order. Its JSON must be under 7,900 bytes. */
export async function publishEvent(transaction: Transaction, event: ServerEvent): Promise<void> {
  await notifyChannel(transaction, {event});
}

/** Sends `userIds` their current view of the plan. Each must see it now, or have seen it until now. */
export async function publishPlanViewerChange(
  transaction: Transaction,
  planId: string,
  userIds: readonly string[],
): Promise<void> {
  for (const chunk of splitIntoChunks(userIds, USER_IDS_PER_EVENT))
    await publishEvent(transaction, {type: 'plan_viewers_changed', planId, userIds: chunk});
}

/** Emits a socket event to `userIds` on commit, with no access check. `payload` must be under 2,000 bytes. */
export async function publishUserEvent<Name extends ServerEventName>(
  transaction: Transaction,
  userIds: readonly string[],
  name: Name,
  payload: ServerEventPayload<Name>,
): Promise<void> {
  for (const chunk of splitIntoChunks(userIds, USER_IDS_PER_EVENT))
    await publishEvent(transaction, {type: 'user_event', userIds: chunk, name, payload});
}
