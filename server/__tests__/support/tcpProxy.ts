import {once} from 'node:events';
import {connect, createServer, type AddressInfo, type NetConnectOpts, type Socket} from 'node:net';
import pg from 'pg';

/** `reset` closes every connection. `silent` holds their data back, as a network partition does. */
type ProxyMode = 'forward' | 'reset' | 'silent';

export type TcpProxy = Awaited<ReturnType<typeof startTcpProxy>>;

/** Starts a loopback proxy to the server at `targetUrl`. `url` is the same URL through the proxy. */
export async function startTcpProxy(targetUrl: string, address?: NetConnectOpts) {
  const url = new URL(targetUrl);
  const target = address ?? {host: url.hostname, port: Number(url.port)};
  const sockets = new Set<Socket>();
  let mode: ProxyMode = 'forward';

  function forwardData(source: Socket, destination: Socket) {
    sockets.add(source.setNoDelay());
    source.on('data', chunk => destination.write(chunk));
    if (mode === 'silent') source.pause();
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.end();
    });
  }

  function setMode(nextMode: ProxyMode) {
    mode = nextMode;
    for (const socket of sockets) {
      if (mode === 'reset') socket.destroy();
      else if (mode === 'silent') socket.pause();
      else socket.resume();
    }
  }

  const listener = createServer(client => {
    if (mode === 'reset') return client.destroy();
    const upstream = connect(target);
    forwardData(client, upstream);
    forwardData(upstream, client);
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  url.host = `127.0.0.1:${(listener.address() as AddressInfo).port}`;
  url.searchParams.delete('host');

  return {
    url: url.href,
    setMode,
    async close() {
      setMode('reset');
      await once(listener.close(), 'close');
    },
  };
}

/** Resolves the address as node-postgres does, which includes defaults and Unix sockets. */
export function startDatabaseProxy(databaseUrl: string) {
  const {host, port} = new pg.Client(databaseUrl);
  return startTcpProxy(
    databaseUrl,
    host.startsWith('/') ? {path: `${host}/.s.PGSQL.${port}`} : {host, port},
  );
}
