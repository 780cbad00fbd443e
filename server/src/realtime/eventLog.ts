import type pg from 'pg';
import type {ServerEvent} from '../events/serverEvent';

const MAX_REPLAY_SECONDS = 60;
// Counts from the publication, so a transaction must commit within a minute of publishing.
export const EVENT_RETENTION_SECONDS = 2 * MAX_REPLAY_SECONDS;

/** Separates the events that have been handled from the others. */
export interface LogPosition {
  /** Of a checkpoint row, whose presence proves that the log has lost nothing since. */
  transactionId: string;
  snapshot: string;
}

interface LogPage {
  events: ServerEvent[];
  position: LogPosition;
}

/** Returns the current position. Also deletes the expired rows. */
export async function insertCheckpoint(client: pg.Client): Promise<LogPosition> {
  const {rows} = await client.query<LogPosition>(
    `with expired as (delete from event_log where published_at < now() - make_interval(secs => $1))
    insert into event_log default values
    returning transaction_id as "transactionId", pg_current_snapshot() as snapshot`,
    [EVENT_RETENTION_SECONDS],
  );
  return rows[0] as LogPosition;
}

/**
 * Returns the events after `position` in order of publication, without a transaction's repeats.
 * Returns null if `position` is too old, or if a crash or a failover of PostgreSQL emptied the log.
 * With `notification`, the same statement sends it.
 */
export async function readEventLog(
  client: pg.Client | pg.Pool,
  {transactionId, snapshot}: LogPosition,
  notification?: {channel: string; payload: string},
): Promise<LogPage | null> {
  const {rows} = await client.query<{events: ServerEvent[] | null; snapshot: string}>(
    {
      name: 'read_event_log',
      text: `select pg_current_snapshot() as snapshot, (
        select json_agg(payload::json order by id) from (
          select payload, min(id) as id from event_log
          where payload is not null and (
            transaction_id >= pg_snapshot_xmax($1)
            or transaction_id = any(array(select pg_snapshot_xip($1)))
          )
          group by transaction_id, payload
        ) event
      ) as events, (select pg_notify($4, $5) where $4::text is not null)
      from event_log where transaction_id = $2 and published_at > now() - make_interval(secs => $3)`,
    },
    [snapshot, transactionId, MAX_REPLAY_SECONDS, notification?.channel, notification?.payload],
  );
  const [row] = rows;
  return row ? {events: row.events ?? [], position: {transactionId, snapshot: row.snapshot}} : null;
}
