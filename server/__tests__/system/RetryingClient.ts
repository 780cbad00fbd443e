import {setTimeout as sleep} from 'node:timers/promises';
import {MINUTE_MS} from '@nowish/contract';
import {REQUEST_TIMEOUT_MS} from '../../../src/config/timeouts';
import {TestClient} from '../support';
import type {Cluster} from './Cluster';

const RETRY_DELAY_MS = 250;
const RECOVERY_TIMEOUT_MS = MINUTE_MS;

export interface Attempt {
  operation: string;
  status: number | 'disconnected' | 'timeout';
}

/** Records every attempt, and repeats one that has no definite outcome, as the app does. */
export async function retryUntilDefinite<Result extends {status: number}>(
  attempts: Attempt[],
  operation: string,
  runAttempt: () => Promise<Result>,
) {
  const deadlineMs = Date.now() + RECOVERY_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const result = await Promise.race([
      runAttempt().catch(() => ({status: 'disconnected'}) as const),
      sleep(REQUEST_TIMEOUT_MS, {status: 'timeout'} as const, {ref: false}),
    ]);
    attempts.push({operation, status: result.status});
    if (typeof result.status === 'number' && result.status !== 503) return result as Result;
    await sleep(RETRY_DELAY_MS);
  }
  throw new Error(`${operation} did not recover within ${RECOVERY_TIMEOUT_MS} ms`);
}

/** Sends each attempt to the next instance of the cluster. */
export class RetryingClient extends TestClient {
  constructor(
    readonly cluster: Cluster,
    readonly attempts: Attempt[],
    accessToken?: string,
  ) {
    super(cluster.server, accessToken);
  }

  override sendRequest(...[method, url, options]: Parameters<TestClient['sendRequest']>) {
    return retryUntilDefinite(this.attempts, `${method} ${url}`, () =>
      new TestClient(this.cluster.getNextInstance(), this.accessToken).sendRequest(
        method,
        url,
        options,
      ),
    );
  }
}
