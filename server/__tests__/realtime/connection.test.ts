import {randomUUID} from 'node:crypto';
import {clientEventSchemas, endpoints, HOUR_MS} from '@nowish/contract';
import fc from 'fast-check';
import {openSocket} from '../../../dev/api/openSocket';
import {BODY_LIMIT_BYTES} from '../../src/http/httpServer';
import {RATE_LIMITS} from '../../src/http/rateLimiter';
import {MAX_SOCKETS_PER_ACCOUNT} from '../../src/realtime/socketSessions';
import {createRange, createTestChat} from '../chat/chatFixture';
import {
  createTestUser,
  MONTEVIDEO,
  setUpTestServer,
  startTestInstance,
  waitUntil,
} from '../support';
import {connectRecorder} from './SocketRecorder';

const server = setUpTestServer();

describe('handshake', () => {
  it.each([{}, {token: 'unknown'}, {token: 7}, {token: '\u0000'}])(
    'rejects auth %j',
    async auth => {
      const socket = openSocket(server.url, server.certificate.ca, auth);

      const error = await new Promise(resolve => socket.once('connect_error', resolve));

      expect(error).toMatchObject({data: {code: 'UNAUTHENTICATED', message: expect.any(String)}});
    },
  );

  it('rejects an account without a profile', async () => {
    const user = await createTestUser(server, {displayName: null});

    await expect(user.connectSocket()).rejects.toMatchObject({data: {code: 'PROFILE_INCOMPLETE'}});
  });

  it('rejects sockets above the limit of the account with RATE_LIMITED, until one closes', async () => {
    const user = await createTestUser(server);
    const firstSocket = await user.connectSocket();

    const results = await Promise.allSettled(
      createRange(1, MAX_SOCKETS_PER_ACCOUNT).map(() => user.connectSocket()),
    );

    expect(results.filter(result => result.status === 'rejected')).toMatchObject([
      {reason: {data: {code: 'RATE_LIMITED'}}},
    ]);
    expect((await (await createTestUser(server)).connectSocket()).connected).toBe(true);
    expect(await firstSocket.emitWithAck('subscribe_area', MONTEVIDEO)).toEqual({});

    firstSocket.disconnect();
    expect((await user.connectSocket()).connected).toBe(true);
  });
});

describe('session end', () => {
  it('disconnects an idle socket when its token expires, and accepts a new token', async () => {
    const user = await createTestUser(server);
    const recorder = await connectRecorder(user);

    server.clock.advance(HOUR_MS);

    expect(await recorder.waitForDisconnect()).toBe('io server disconnect');
    expect(await (await connectRecorder(user)).emitEvent('subscribe_area', MONTEVIDEO)).toEqual({});
  });

  it('stores no message that is emitted after the token expired', async () => {
    const {host, plan, hostSocket, params} = await createTestChat(server);
    const {items} = await host.fetchBody(endpoints.listMessages, {params});

    server.clock.advance(HOUR_MS);

    await expect(hostSocket.sendText(plan, 'Hi')).rejects.toThrow('disconnected');
    expect((await host.fetchBody(endpoints.listMessages, {params})).items).toEqual(items);
  });

  it('disconnects one session on sign-out, and the others on account deletion', async () => {
    const user = await createTestUser(server);
    const otherDevice = user.createDevice();
    const recorder = await connectRecorder(user);
    const otherRecorder = await connectRecorder(otherDevice);

    await user.fetchBody(endpoints.signOut);
    expect(await recorder.waitForDisconnect()).toBe('io server disconnect');
    await otherRecorder.flushEvents();

    await otherDevice.fetchBody(endpoints.deleteAccount);
    expect(await otherRecorder.waitForDisconnect()).toBe('io server disconnect');
  });

  it('closes the transport on shutdown, after which a client reconnects by itself', async () => {
    const instance = await startTestInstance(server);
    const recorder = await connectRecorder(await createTestUser(instance));

    await instance.close();

    expect(await recorder.waitForDisconnect()).toBe('transport close');
  });
});

describe('client events', () => {
  it('acknowledges an arbitrary JSON payload with VALIDATION_FAILED', async () => {
    const recorder = await connectRecorder(await createTestUser(server));

    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...Object.keys(clientEventSchemas)),
        fc.jsonValue(),
        async (name, payload) => {
          expect((await recorder.emitEvent(name, payload)).error.code).toBe('VALIDATION_FAILED');
        },
      ),
      {seed: 1},
    );
  });

  it('stays connected after an unknown event, a missing payload or a missing callback', async () => {
    const recorder = await connectRecorder(await createTestUser(server));

    recorder.socket.emit('message');
    recorder.socket.emit('join_room', {planId: randomUUID()}, 'not a callback');

    expect((await recorder.socket.emitWithAck('join_room')).error.code).toBe('VALIDATION_FAILED');
    for (const name of ['typing', 'error', 'constructor']) {
      expect((await recorder.emitEvent(name, {})).error.code).toBe('NOT_FOUND');
    }
    expect(recorder.getPayloads('message_ack')).toMatchObject([
      {error: {code: 'VALIDATION_FAILED'}},
    ]);
  });

  it('acknowledges events above the limit of the account with RATE_LIMITED', async () => {
    const recorder = await connectRecorder(await createTestUser(server));

    // The handshake counts as one event.
    const results = await Promise.all(
      createRange(1, RATE_LIMITS.socketEvent.points).map(() =>
        recorder.emitEvent('subscribe_area', MONTEVIDEO),
      ),
    );

    expect(results.filter(result => result.error)).toMatchObject([{error: {code: 'RATE_LIMITED'}}]);
  });

  it('closes a connection that sends a packet above the size limit', async () => {
    const recorder = await connectRecorder(await createTestUser(server));

    recorder.socket.emit('message', {text: 'a'.repeat(BODY_LIMIT_BYTES)});

    expect(await recorder.waitForDisconnect()).toBe('transport close');
  });
});

it('closes the connection of a client that stops reading, and keeps delivering to others', async () => {
  const {attendee, plan, hostSocket, params} = await createTestChat(server);
  const instance = await startTestInstance(server);
  let isConnectionClosed = false;
  instance.app.server.once('connection', socket =>
    socket.once('close', () => (isConnectionClosed = true)),
  );
  const stalledRecorder = await connectRecorder(attendee.createDevice(instance), plan);
  const webSocket = stalledRecorder.socket.io.engine.transport.ws;
  webSocket.pause();

  // 12 kB per message. The kernel's buffers fill first, and their size depends on the host.
  const text = '👨‍👩‍👧‍👦'.repeat(480);
  let messageCount = 0;
  while (!isConnectionClosed && messageCount < 6000) {
    const sender = await createTestUser(server);
    await sender.fetchBody(endpoints.joinPlan, {params});
    const senderSocket = await connectRecorder(sender);
    await Promise.all(createRange(1, 100).map(() => senderSocket.sendText(plan, text)));
    messageCount += 100;
  }

  try {
    expect(isConnectionClosed).toBe(true);
    const getMessages = () =>
      hostSocket.getPayloads('message').filter(message => message.text === text);
    await waitUntil(() => getMessages().length >= messageCount);
    expect(getMessages()).toHaveLength(messageCount);
  } finally {
    webSocket.terminate();
    await instance.close();
  }
});
