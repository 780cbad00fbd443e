import {SECOND_MS} from '@nowish/contract';
import pg from 'pg';
import type {ServerContext} from '../context';
import type {ServerEvent} from '../events/serverEvent';
import {parseEventPayload, type LogPosition} from './eventLog';
import {EventLogCursor} from './EventLogCursor';

export const LISTENER_APPLICATION_NAME = 'nowish-events';
const EVENT_CHANNEL = 'nowish_events';
const RESPONSE_TIMEOUT_MS = 4 * SECOND_MS;
const LIVENESS_INTERVAL_MS = 5 * SECOND_MS;
const RECONNECT_DELAY_MS = 500;

interface EventHandlers {
  onEvent: (event: ServerEvent) => void;
  /** Runs after a LISTEN before which events may have been missed that cannot be replayed. */
  onEventsLost: () => void;
}

export interface EventListener {
  /** Resolves after the first connection attempt. A failed one is repeated in the background. */
  start(): Promise<void>;
  /** Stops listening, and returns the position up to which `onEvent` has received every event. */
  stop(): Promise<LogPosition | undefined>;
  close(): Promise<void>;
}

/** Holds one LISTEN connection outside the pool, and replaces it when it fails or stops responding. */
export function createEventListener(
  {config, logger, pool}: ServerContext,
  {onEvent, onEventsLost}: EventHandlers,
): EventListener {
  const cursor = new EventLogCursor();
  let activeClient: pg.Client | null = null;
  let timeout: NodeJS.Timeout | undefined;

  function handlePayload(payload: string): void {
    if (!cursor.recordReceipt(payload)) return;
    try {
      onEvent(parseEventPayload(payload));
    } catch (error) {
      logger.error({err: error}, 'Event handling failed');
    }
  }

  async function closeClient(): Promise<void> {
    const client = activeClient;
    activeClient = null;
    clearTimeout(timeout);
    await client?.end();
  }

  function handleFailure(client: pg.Client, error: unknown): void {
    if (client !== activeClient) return;
    logger.error({err: error}, 'Event listener connection failed');
    void closeClient();
    timeout = setTimeout(() => void connectClient(), RECONNECT_DELAY_MS);
  }

  /** An idle connection that the network dropped raises no error until something is written. */
  function scheduleLivenessCheck(client: pg.Client): void {
    if (client !== activeClient) return;
    timeout = setTimeout(() => {
      cursor.addCheckpoint(client).then(
        () => scheduleLivenessCheck(client),
        (error: unknown) => handleFailure(client, error),
      );
    }, LIVENESS_INTERVAL_MS);
  }

  /** Handles the missed events before any new one. */
  async function resumeEvents(client: pg.Client): Promise<void> {
    let bufferedPayloads: string[] | null = [];
    client.on('notification', ({payload = ''}) =>
      bufferedPayloads ? bufferedPayloads.push(payload) : handlePayload(payload),
    );
    await client.query(`listen ${EVENT_CHANNEL}`);
    const recentLog = await cursor.readRecentPayloads(client);
    if (!recentLog) {
      await cursor.addCheckpoint(client);
      onEventsLost();
    }
    for (const payload of [...(recentLog?.payloads ?? []), ...bufferedPayloads])
      handlePayload(payload);
    bufferedPayloads = null;
  }

  async function connectClient(): Promise<void> {
    const client = new pg.Client({
      connectionString: config.databaseListenerUrl ?? config.databaseUrl,
      application_name: LISTENER_APPLICATION_NAME,
      connectionTimeoutMillis: RESPONSE_TIMEOUT_MS,
      query_timeout: RESPONSE_TIMEOUT_MS,
    });
    activeClient = client;
    client.on('error', error => handleFailure(client, error));
    try {
      await client.connect();
      await resumeEvents(client);
      scheduleLivenessCheck(client);
    } catch (error) {
      handleFailure(client, error);
    }
  }

  async function stopListening(): Promise<LogPosition | undefined> {
    await closeClient();
    const recentLog = await cursor.readRecentPayloads(pool);
    recentLog?.payloads.forEach(handlePayload);
    return recentLog?.position;
  }

  return {start: connectClient, stop: stopListening, close: closeClient};
}
