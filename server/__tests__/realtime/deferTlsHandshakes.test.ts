import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import net from 'node:net';
import {buffer} from 'node:stream/consumers';
import tls from 'node:tls';
import {HOUR_MS} from '@nowish/contract';
import {generateCertificate} from '../../../dev/launcher/certificate';
import {deferTlsHandshakes} from '../../src/realtime/deferTlsHandshakes';

const TLS_HANDSHAKE_RECORD_TYPE = Buffer.of(22);

let server: tls.Server;

async function startEchoServer(timeoutMs = HOUR_MS) {
  const {ca, cert, key} = await generateCertificate();
  server = tls.createServer({cert, key, allowHalfOpen: true}, socket => socket.pipe(socket));
  const onHandshakeStart = jest.fn((socket: net.Socket) => socket.readableLength);
  server.on('connection', onHandshakeStart);
  deferTlsHandshakes(server, timeoutMs);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const {port} = server.address() as net.AddressInfo;
  return {options: {host: '127.0.0.1', port, ca}, onHandshakeStart};
}

it.each([
  ['smaller', 0],
  ['larger', 10],
])('echoes 1 MB after a ClientHello %s than 1 KiB', async (_name, protocolCount) => {
  const {options, onHandshakeStart} = await startEchoServer();
  const payload = randomBytes(1e6);

  const client = tls.connect({
    ...options,
    ALPNProtocols: Array(protocolCount).fill('a'.repeat(200)),
  });

  expect((await buffer(client.end(payload))).equals(payload)).toBe(true);
  expect(onHandshakeStart.mock.results[0].value).toBeGreaterThan(0);
});

it.each<[string, (client: net.Socket) => unknown, number]>([
  ['sends nothing within timeoutMs', client => client.resume(), 1],
  ['ends without data', client => client.end(), HOUR_MS],
  ['is reset', client => client.resetAndDestroy(), HOUR_MS],
  [
    'sends its first byte during shutdown',
    client => {
      server.close();
      client.write(TLS_HANDSHAKE_RECORD_TYPE);
    },
    HOUR_MS,
  ],
])('closes a connection that %s, without a handshake', async (_name, useClient, timeoutMs) => {
  const {options, onHandshakeStart} = await startEchoServer(timeoutMs);
  const closure = new Promise(resolve =>
    server.once('connection', socket => socket.once('close', resolve)),
  );
  const client = net.connect(options);
  await Promise.all([once(server, 'connection'), once(client, 'connect')]);

  useClient(client);

  await closure;
  expect(onHandshakeStart).not.toHaveBeenCalled();
});

afterEach(() => void server.close());
