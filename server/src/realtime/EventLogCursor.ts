import type pg from 'pg';
import {MAX_REPLAY_SECONDS, readEventLog, type LogPosition} from './eventLog';

// An event can precede a checkpoint by the length of its transaction, and commit after it.
export const EVENT_RETENTION_SECONDS = 2 * MAX_REPLAY_SECONDS;

interface Checkpoint extends LogPosition {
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
    const {rows} = await client.query<LogPosition>(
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

  /** Reads every payload that may have been missed, or returns null if that is impossible. */
  async readRecentPayloads(client: pg.Client | pg.Pool): ReturnType<typeof readEventLog> {
    const [checkpoint] = this.checkpoints;
    const recent = checkpoint ? await readEventLog(client, checkpoint) : null;
    if (!recent) this.checkpoints = [];
    return recent;
  }
}
