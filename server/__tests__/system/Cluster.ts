import {
  METRICS_TOKEN,
  startDatabaseProxy,
  startServerProcess,
  startTcpProxy,
  startTestServer,
  type ServerProcess,
  type TcpProxy,
  type TestServer,
} from '../support';

/** Identifies the database connections of the two processes. */
export const APPLICATION_NAME = 'nowish-fault-test';

/** Two server processes on one database and one media directory, behind proxies that can fail. */
export class Cluster {
  readonly processes: ServerProcess[] = [];
  private requestCount = 0;

  constructor(
    /** An in-process instance that no fault reaches, for fixtures and for reading the outcome. */
    readonly server: TestServer,
    readonly databaseProxy: TcpProxy,
    readonly smtpProxy: TcpProxy,
  ) {}

  async startProcess(index: number) {
    const databaseUrl = new URL(this.databaseProxy.url);
    databaseUrl.searchParams.set('application_name', APPLICATION_NAME);
    this.processes[index] = await startServerProcess(this.server, {
      environment: {
        DATABASE_URL: databaseUrl.href,
        SMTP_URL: this.smtpProxy.url,
        METRICS_TOKEN,
      },
    });
  }

  /** Round robin with no affinity and no health check, so requests also reach a stopped process. */
  getNextInstance() {
    return this.processes[this.requestCount++ % this.processes.length].instance;
  }

  /** Makes `action` atomic from the point of view of the processes. */
  async runWhileSuspended(action: () => Promise<void>) {
    for (const {child} of this.processes) child.kill('SIGSTOP');
    await action().finally(() => this.processes.forEach(({child}) => child.kill('SIGCONT')));
  }

  async close() {
    await Promise.all(this.processes.map(({stopProcess}) => stopProcess('SIGKILL')));
    await Promise.all([this.databaseProxy.close(), this.smtpProxy.close()]);
    await this.server.close();
  }
}

export async function createCluster() {
  const server = await startTestServer();
  return new Cluster(
    server,
    await startDatabaseProxy(server.environment.DATABASE_URL),
    await startTcpProxy(server.inbox.smtpUrl),
  );
}
