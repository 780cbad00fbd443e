import {TestClient} from './TestClient';
import type {TestServer} from './testServer';

export const METRICS_TOKEN = 'metrics-token-of-at-least-32-characters';

export function fetchMetrics(server: TestServer) {
  return new TestClient(server, METRICS_TOKEN).sendRequest('GET', '/metrics');
}

/** `series` is a name with its labels, as the exposition format writes them. An absent one is 0. */
export async function fetchMetricValue(server: TestServer, series: string) {
  const {body} = await fetchMetrics(server);
  const sample = String(body)
    .split('\n')
    .find(line => line.startsWith(`${series} `));
  return Number(sample?.slice(series.length) ?? 0);
}
