import {once} from 'node:events';
import http from 'node:http';
import https from 'node:https';
import tls from 'node:tls';

/** Starts the network path of one device: a loopback proxy to `server` on which tests inject faults. */
export async function startNetworkProxy(server) {
  const {hostname: host, port} = new URL(server.url);
  const target = {host, port: Number(port), ca: server.certificate.ca};
  const sockets = new Set<import('node:net').Socket>();

  const proxy = {
    url: '',
    isOnline: true,
    /** While true, WebSocket frames from the server are discarded. */
    isDroppingServerFrames: false,
    /** Completed requests, as "POST /auth/refresh 200". */
    requestLog: [] as string[],
    /** Runs after the server has answered. It may delay the response, or return 'drop' to lose it. */
    interceptResponse: undefined as ((requestLine: string) => unknown) | undefined,
    resetConnections() {
      for (const socket of sockets) socket.destroy();
    },
    close() {
      httpServer.close();
      proxy.resetConnections();
    },
  };

  const httpServer = http.createServer((request, response) => {
    const {method, url: path, headers} = request;
    const upstream = https.request({...target, method, path, headers}, async upstreamResponse => {
      proxy.requestLog.push(`${method} ${path} ${upstreamResponse.statusCode}`);
      if ((await proxy.interceptResponse?.(`${method} ${path}`)) === 'drop') response.destroy();
      else
        upstreamResponse.pipe(
          response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers),
        );
      upstreamResponse.resume();
    });
    request.pipe(upstream.on('error', () => response.destroy()));
    request.on('error', () => upstream.destroy());
  });

  httpServer.on('upgrade', (request, socket) => {
    const upstream = tls.connect(target);
    const headerLines = Object.entries(request.headers).map(
      ([name, value]) => `${name}: ${value}\r\n`,
    );
    upstream.write(`GET ${request.url} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
    socket.pipe(upstream);
    upstream.on('data', chunk => proxy.isDroppingServerFrames || socket.write(chunk));
    for (const eventName of ['close', 'error']) {
      socket.on(eventName, () => upstream.destroy());
      upstream.on(eventName, () => socket.destroy());
    }
  });

  httpServer.on('connection', socket => {
    sockets.add(socket.on('close', () => sockets.delete(socket)));
    if (!proxy.isOnline) socket.destroy();
  });

  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  proxy.url = `http://127.0.0.1:${httpServer.address().port}`;
  return proxy;
}
