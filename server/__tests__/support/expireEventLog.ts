import {EVENT_RETENTION_SECONDS} from '../../src/realtime/eventLog';
import type {TestServer} from './testServer';
import {waitUntil} from './utils';

/** Ages the event log, which follows PostgreSQL's clock, and waits until the listener deletes its rows. */
export async function expireEventLog({context: {pool}}: TestServer) {
  const retention = `interval '${EVENT_RETENTION_SECONDS} seconds'`;
  await pool.query(`update event_log set published_at = published_at - ${retention}`);
  const expiredRows = `select from event_log where published_at < now() - ${retention}`;
  await waitUntil(async () => (await pool.query(expiredRows)).rowCount === 0, 30_000);
}
