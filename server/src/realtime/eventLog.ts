import type pg from 'pg';
import type {ServerEvent} from '../events/serverEvent';

export const MAX_REPLAY_SECONDS = 60;

/** Separates the events that have been handled from those that may not have been. */
export interface LogPosition {
  /** Of a checkpoint row, whose presence proves that the log has lost nothing since. */
  transactionId: string;
  snapshot: string;
}

export function parseEventPayload(payload: string): ServerEvent {
  return (JSON.parse(payload) as [transactionId: number, event: ServerEvent])[1];
}

/**
 * Returns the payloads after `position` in order of publication, and the position after them.
 * Returns null if `position` is too old, or if a crash or a failover of PostgreSQL emptied the log.
 */
export async function readEventLog(
  client: pg.Client | pg.Pool,
  {transactionId, snapshot}: LogPosition,
): Promise<{payloads: string[]; position: LogPosition} | null> {
  const {rows} = await client.query<{payloads: string[]; snapshot: string}>(
    `select pg_current_snapshot() as snapshot, array(
      select payload from event_log
      where payload is not null and not pg_visible_in_snapshot(transaction_id, $1)
      order by published_at
    ) as payloads
    from event_log where transaction_id = $2 and published_at > now() - make_interval(secs => $3)`,
    [snapshot, transactionId, MAX_REPLAY_SECONDS],
  );
  const [row] = rows;
  return row ? {payloads: row.payloads, position: {transactionId, snapshot: row.snapshot}} : null;
}
