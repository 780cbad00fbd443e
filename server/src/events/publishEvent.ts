import {sql, type Expression, type RawBuilder} from 'kysely';
import type {Transaction} from '../db/database';
import {defineStatement} from '../db/statement';
import type {ServerEvent} from './serverEvent';

export const EVENT_CHANNEL = 'nowish_events';

/** An expression that publishes `event` from within another statement, saving a round trip. */
export function buildPublication(event: Expression<ServerEvent>): RawBuilder<unknown> {
  return sql`pg_notify(${sql.lit(EVENT_CHANNEL)}, ${event}::text)`;
}

const notifyChannel = defineStatement<{event: ServerEvent}>(
  'notify_channel',
  bind => sql`select ${buildPublication(bind('event'))}`,
);

/** Listeners receive `event` on commit, in commit order. Its JSON must be under 8,000 bytes. */
export async function publishEvent(transaction: Transaction, event: ServerEvent): Promise<void> {
  await notifyChannel(transaction, {event});
}
