import {SECOND_MS} from '@nowish/contract';
import pg from 'pg';
import type {ServerContext} from '../context';
import {EVENT_CHANNEL} from '../events/publishEvent';
import type {ServerEvent} from '../events/serverEvent';

export const LISTENER_APPLICATION_NAME = 'nowish-events';
const RESPONSE_TIMEOUT_MS = 4 * SECOND_MS;
const LIVENESS_INTERVAL_MS = 5 * SECOND_MS;
const RECONNECT_DELAY_MS = 500;

interface EventHandlers {
  onEvent: (event: ServerEvent) => void;
  /** Runs after every LISTEN, before which events may have been missed. */
  onListening: () => void;
}

export interface EventListener {
  /** Resolves after the first connection attempt. A failed one is repeated in the background. */
  start(): Promise<void>;
  close(): Promise<void>;
}

/** Holds one LISTEN connection outside the pool, and replaces it when it fails or stops responding. */
export function createEventListener(
  {config, logger}: ServerContext,
  {onEvent, onListening}: EventHandlers,
): EventListener {
  let activeClient: pg.Client | null = null;
  let timeout: NodeJS.Timeout | undefined;

  function handleNotification({payload = ''}: pg.Notification): void {
    try {
      onEvent(JSON.parse(payload) as ServerEvent);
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
      client.query('select').then(
        () => scheduleLivenessCheck(client),
        (error: unknown) => handleFailure(client, error),
      );
    }, LIVENESS_INTERVAL_MS);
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
    client.on('notification', handleNotification);
    try {
      await client.connect();
      await client.query(`listen ${EVENT_CHANNEL}`);
      scheduleLivenessCheck(client);
      onListening();
    } catch (error) {
      handleFailure(client, error);
    }
  }

  return {start: connectClient, close: closeClient};
}
