import type pg from 'pg';

const MAX_REPLAY_SECONDS = 60;
// An event can precede a checkpoint by the length of its transaction, and commit after it.
export const EVENT_RETENTION_SECONDS = 2 * MAX_REPLAY_SECONDS;

interface Checkpoint {
  transactionId: string;
  snapshot: string;
  startedAtMs: number;
}

/** Tracks which rows of `event_log` one listener has received, so that it can replay the others. */
export class EventLogCursor {
  // A commit is visible just before it is notified, so only the older of two checkpoints is complete.
  private checkpoints: Checkpoint[] = [];
  private readonly receiptTimesByPayload = new Map<string, number>();

  /** Returns false if `payload` was received before. */
  recordReceipt(payload: string): boolean {
    if (this.receiptTimesByPayload.has(payload)) return false;
    this.receiptTimesByPayload.set(payload, performance.now());
    return true;
  }

  /** Also deletes the expired rows. `client` must be listening, and must have missed nothing. */
  async addCheckpoint(client: pg.Client): Promise<void> {
    const startedAtMs = performance.now();
    const {rows} = await client.query<Omit<Checkpoint, 'startedAtMs'>>(
      `with expired as (delete from event_log where published_at < now() - make_interval(secs => $1))
      insert into event_log default values
      returning transaction_id as "transactionId", pg_current_snapshot() as snapshot`,
      [EVENT_RETENTION_SECONDS],
    );
    this.checkpoints = [...this.checkpoints.slice(-1), ...rows.map(row => ({...row, startedAtMs}))];
    for (const [payload, receivedAtMs] of this.receiptTimesByPayload) {
      if (this.checkpoints.some(checkpoint => receivedAtMs >= checkpoint.startedAtMs)) break;
      this.receiptTimesByPayload.delete(payload);
    }
  }

  /**
   * Returns every payload that may have been missed, in order of publication. Returns null if the
   * checkpoint is too old, or if a crash or a failover of PostgreSQL emptied the log.
   */
  async findRecentPayloads(client: pg.Client): Promise<string[] | null> {
    const [checkpoint] = this.checkpoints;
    if (!checkpoint) return null;
    const {rows} = await client.query<{payloads: string[]}>(
      `select array(
        select payload from event_log
        where payload is not null and not pg_visible_in_snapshot(transaction_id, $1)
        order by published_at
      ) as payloads
      from event_log where transaction_id = $2 and published_at > now() - make_interval(secs => $3)`,
      [checkpoint.snapshot, checkpoint.transactionId, MAX_REPLAY_SECONDS],
    );
    if (!rows[0]) this.checkpoints = [];
    return rows[0]?.payloads ?? null;
  }
}
