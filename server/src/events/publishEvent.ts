import {sql} from 'kysely';
import type {Transaction} from '../db/database';
import {defineStatement} from '../db/statement';
import type {ServerEvent} from './serverEvent';

export const EVENT_CHANNEL = 'nowish_events';

const notifyChannel = defineStatement<{payload: string}>(
  'notify_channel',
  bind => sql`select pg_notify(${sql.lit(EVENT_CHANNEL)}, ${bind('payload')})`,
);

/** Listeners receive `event` on commit, in commit order. Its JSON must be under 8,000 bytes. */
export async function publishEvent(transaction: Transaction, event: ServerEvent): Promise<void> {
  await notifyChannel(transaction, {payload: JSON.stringify(event)});
}
