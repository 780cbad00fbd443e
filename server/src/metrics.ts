import type pg from 'pg';
import {Counter, Gauge, Histogram, Registry} from 'prom-client';

const LATENCY_BUCKETS_SECONDS = [0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 5];

/** Every label has a fixed set of values, so no series holds user data or grows with input. */
export interface Metrics {
  registry: Registry;
  requestDuration: Histogram<'method' | 'route' | 'status'>;
  socketEventDuration: Histogram<'event' | 'result'>;
  socketCount: Gauge;
  socketOverflowCount: Counter;
  jobRunCount: Counter<'queue' | 'result'>;
  certificateExpiry: Gauge;
}

export function createMetrics(pool: pg.Pool): Metrics {
  const registry = new Registry();
  const registers = [registry];
  new Gauge({
    name: 'nowish_database_connections',
    help: 'Pooled connections that are active or idle, and callers that are waiting for one',
    labelNames: ['state'],
    registers,
    collect() {
      this.set({state: 'active'}, pool.totalCount - pool.idleCount);
      this.set({state: 'idle'}, pool.idleCount);
      this.set({state: 'waiting'}, pool.waitingCount);
    },
  });
  return {
    registry,
    requestDuration: new Histogram({
      name: 'nowish_http_request_duration_seconds',
      help: 'Time from the start of a request to the end of its response',
      labelNames: ['method', 'route', 'status'],
      buckets: LATENCY_BUCKETS_SECONDS,
      registers,
    }),
    socketEventDuration: new Histogram({
      name: 'nowish_socket_event_duration_seconds',
      help: 'Time from the arrival of a client event to its acknowledgement',
      labelNames: ['event', 'result'],
      buckets: LATENCY_BUCKETS_SECONDS,
      registers,
    }),
    socketCount: new Gauge({name: 'nowish_sockets', help: 'Authenticated sockets', registers}),
    socketOverflowCount: new Counter({
      name: 'nowish_socket_overflows_total',
      help: 'Sockets that were closed because the client stopped reading',
      registers,
    }),
    jobRunCount: new Counter({
      name: 'nowish_job_runs_total',
      help: 'Runs of background jobs',
      labelNames: ['queue', 'result'],
      registers,
    }),
    certificateExpiry: new Gauge({
      name: 'nowish_certificate_expiry_timestamp_seconds',
      help: 'Expiry of the TLS certificate in use',
      registers,
    }),
  };
}
