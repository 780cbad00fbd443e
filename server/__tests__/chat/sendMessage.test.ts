import {randomUUID} from 'node:crypto';
import {endpoints, getChatExpiryMs, getPlanEndMs, messageSchema} from '@nowish/contract';
import {RATE_LIMITS} from '../../src/http/rateLimiter';
import {connectRecorder} from '../realtime/SocketRecorder';
import {createTestUser, setUpTestServer} from '../support';
import {uploadTestPhoto} from '../support/testPhoto';
import {
  blockUser,
  createRange,
  createTestChat,
  fetchMessages,
  getSequenceNumbers,
  getTexts,
  JOIN_COUNT,
  removeAttendee,
} from './chatFixture';

const server = setUpTestServer();

describe('message', () => {
  it('is acknowledged, stored, and delivered to the room with the sender included', async () => {
    const {host, attendee, plan, hostSocket, params} = await createTestChat(server);
    const attendeeSocket = await connectRecorder(attendee, plan);

    const message = await hostSocket.sendText(plan, '  On my way\r\n"5 min" \\ 👨‍👩‍👧 ');

    expect(messageSchema.parse(message)).toMatchObject({
      sequenceNumber: JOIN_COUNT + 1,
      messageType: 'user',
      senderId: host.id,
      sender: {id: host.id, displayName: 'Hana', photoUrl: null},
      text: 'On my way\n"5 min" \\ 👨‍👩‍👧',
      sentAt: server.clock.getTimestamp(),
    });
    expect(await attendeeSocket.waitForEvents('message')).toEqual([message]);
    expect(await hostSocket.waitForEvents('message')).toEqual([message]);
    expect(await fetchMessages(attendee, params)).toEqual([message]);
  });

  it('is accepted without join_room, and is not delivered after leave_room', async () => {
    const {attendee, otherAttendee, plan, hostSocket, params} = await createTestChat(server);
    const senderSocket = await connectRecorder(attendee);
    const otherSocket = await connectRecorder(otherAttendee, plan);
    await otherSocket.emitEvent('leave_room', params);

    await senderSocket.sendText(plan, 'Hello');

    expect(getTexts(await hostSocket.waitForEvents('message'))).toEqual(['Hello']);
    expect(await otherSocket.waitForEvents('chats_changed')).toMatchObject([
      {planIds: [plan.id], chats: [{lastMessage: {text: 'Hello'}, unreadCount: 1}]},
    ]);
    expect(otherSocket.getPayloads('message')).toEqual([]);
  });

  it('keeps the order of 200 messages that one socket emits without waiting', async () => {
    const {plan, hostSocket} = await createTestChat(server);
    const texts = createRange(1, 200).map(String);

    await Promise.all(texts.map(text => hostSocket.sendText(plan, text)));

    const messages = await hostSocket.waitForEvents('message', 200);
    expect(getTexts(messages)).toEqual(texts);
    expect(getSequenceNumbers(messages)).toEqual(createRange(JOIN_COUNT + 1, JOIN_COUNT + 200));
  });

  it('is rejected with RATE_LIMITED above the limit of the account', async () => {
    const {hostSocket, params} = await createTestChat(server);

    const acks = await Promise.all(
      createRange(0, RATE_LIMITS.message.points).map(() =>
        hostSocket.sendMessage({...params, text: 'Hi'}),
      ),
    );

    expect(acks.filter(ack => 'error' in ack)).toMatchObject([{error: {code: 'RATE_LIMITED'}}]);
  });

  it('accepts 1,000 emoji, and rejects longer, larger, empty or malformed text', async () => {
    const {plan, hostSocket, params} = await createTestChat(server);
    const longestText = '👍🏽'.repeat(1000);

    for (const text of [
      `${longestText}a`,
      `x${'\u20dd'.repeat(4)}`.repeat(1000),
      ' \u200b\n',
      'a\u0000b',
      'a\ud800',
      undefined,
    ]) {
      expect(await hostSocket.sendMessage({...params, text})).toMatchObject({
        error: {code: 'VALIDATION_FAILED', fields: {text: expect.any(String)}},
      });
    }
    expect(await hostSocket.sendText(plan, longestText)).toMatchObject({
      sequenceNumber: JOIN_COUNT + 1,
      text: longestText,
    });
  });
});

describe('deduplication', () => {
  it('stores one message for a clientId that is repeated in one batch and on a new socket', async () => {
    const {host, hostSocket, params} = await createTestChat(server);
    const payload = {...params, clientId: randomUUID(), text: 'Original'};

    await Promise.all([
      hostSocket.sendMessage(payload),
      hostSocket.sendMessage({...payload, text: 'Edited'}),
    ]);
    const retryAck = await (await connectRecorder(host)).sendMessage(payload);

    const items = await fetchMessages(host, params);
    const expectedAck = {clientId: payload.clientId, message: items[0]};
    expect(getTexts(items)).toEqual(['Original']);
    expect([...hostSocket.getPayloads('message_ack'), retryAck]).toEqual(
      Array(3).fill(expectedAck),
    );
    expect(await hostSocket.waitForEvents('message')).toEqual(items);
  });

  it('acknowledges a stored message after the sender is removed and the plan is cancelled', async () => {
    const {host, attendee, plan, params} = await createTestChat(server);
    const socket = await connectRecorder(attendee);
    const payload = {...params, clientId: randomUUID(), text: 'On my way'};
    const ack = await socket.sendMessage(payload);

    await removeAttendee(host, plan, attendee);
    await host.fetchBody(endpoints.cancelPlan, {params});

    expect(ack).toHaveProperty('message');
    expect(await socket.sendMessage(payload)).toEqual(ack);
  });

  it('acknowledges an upper-case clientId as sent, and deduplicates it in either case', async () => {
    const {hostSocket, params} = await createTestChat(server);
    const uuid = randomUUID();

    for (const clientId of [uuid.toUpperCase(), uuid]) {
      expect(await hostSocket.sendMessage({...params, clientId, text: 'Hi'})).toMatchObject({
        clientId,
        message: {sequenceNumber: JOIN_COUNT + 1},
      });
    }
  });

  it('stores two messages when two senders use one clientId', async () => {
    const {attendee, hostSocket, params} = await createTestChat(server);
    const payload = {...params, clientId: randomUUID(), text: 'Hi'};
    const attendeeSocket = await connectRecorder(attendee);

    await Promise.all([hostSocket.sendMessage(payload), attendeeSocket.sendMessage(payload)]);

    expect(await fetchMessages(attendee, params)).toHaveLength(2);
  });
});

describe('access', () => {
  it('rejects a user who never joined, left or was removed, on every chat call', async () => {
    const {host, attendee, otherAttendee, plan, params} = await createTestChat(server);
    await attendee.fetchBody(endpoints.leavePlan, {params});
    await removeAttendee(host, plan, otherAttendee);

    for (const user of [await createTestUser(server), attendee, otherAttendee]) {
      const socket = await connectRecorder(user);
      const results = [
        await socket.emitEvent('join_room', params),
        await socket.sendMessage({...params, text: 'Hi'}),
        await user.call(endpoints.listMessages, {params}),
        await user.call(endpoints.updateChat, {params, body: {isMuted: true}}),
      ];
      const expectedCode = user === otherAttendee ? 'NOT_FOUND' : 'NOT_ATTENDEE';
      expect(results.map(result => result.error?.code)).toEqual(Array(4).fill(expectedCode));
    }
  });

  it('gives the same NOT_FOUND for a missing plan and for one that a block hides', async () => {
    const {host, attendee, params} = await createTestChat(server);
    await blockUser(host, attendee);
    const socket = await connectRecorder(attendee);

    const expected = await socket.emitEvent('join_room', {planId: randomUUID()});

    expect(expected.error.code).toBe('NOT_FOUND');
    expect(await socket.emitEvent('join_room', params)).toEqual(expected);
    expect(await socket.sendMessage({...params, text: 'Hi'})).toMatchObject(expected);
    expect(await socket.sendMessage({planId: randomUUID(), text: 'Hi'})).toMatchObject(expected);
  });

  it('hides messages in both directions between two attendees with a block', async () => {
    const {attendee, otherAttendee, plan, hostSocket, params} = await createTestChat(server);
    const blockerSocket = await connectRecorder(attendee, plan);
    const blockedSocket = await connectRecorder(otherAttendee, plan);
    await blockUser(attendee, otherAttendee);

    for (const socket of [blockerSocket, blockedSocket, hostSocket])
      await socket.sendText(plan, 'Hi');

    expect(getSequenceNumbers(await blockerSocket.waitForEvents('message', 2))).toEqual([3, 5]);
    expect(getSequenceNumbers(await blockedSocket.waitForEvents('message', 2))).toEqual([4, 5]);
    expect(getSequenceNumbers(await hostSocket.waitForEvents('message', 3))).toEqual([3, 4, 5]);
    const items = await fetchMessages(otherAttendee, params);
    expect(getSequenceNumbers(items)).toEqual([4, 5]);
  });

  it('delivers nothing to an attendee whom the host blocks after the plan ended', async () => {
    const {host, attendee, otherAttendee, plan, hostSocket} = await createTestChat(server, {
      startAt: server.clock.getTimestamp(),
      durationMin: 30,
    });
    const blockedSocket = await connectRecorder(attendee, plan);
    const senderSocket = await connectRecorder(otherAttendee);
    server.clock.setTime(getPlanEndMs(plan));
    await blockUser(host, attendee);

    await senderSocket.sendText(plan, 'We moved to the bar next door');

    await hostSocket.waitForEvents('message');
    await blockedSocket.flushEvents();
    expect(blockedSocket.getPayloads('message')).toEqual([]);
  });

  it('is read-only after the system message and plan_cancelled of a cancellation', async () => {
    const {host, attendee, otherAttendee, plan, params} = await createTestChat(server);
    const roomSocket = await connectRecorder(attendee, plan);
    const idleSocket = await connectRecorder(otherAttendee);

    await host.fetchBody(endpoints.cancelPlan, {params});

    expect(await idleSocket.waitForEvents('plan_cancelled')).toEqual([params]);
    await roomSocket.waitForEvents('plan_cancelled');
    expect(roomSocket.getPayloads('message')).toMatchObject([
      {messageType: 'system', sender: null, systemEvent: {type: 'plan_cancelled', params: {}}},
    ]);
    expect(await roomSocket.sendMessage({...params, text: 'Hi'})).toMatchObject({
      error: {code: 'CHAT_READ_ONLY'},
    });
    expect(await idleSocket.emitEvent('join_room', params)).toEqual({
      latestSequenceNumber: JOIN_COUNT + 1,
    });
  });

  it('is read-only from exactly 24 hours after the end', async () => {
    const {host, plan, params} = await createTestChat(server);
    server.clock.setTime(getChatExpiryMs(plan) - 1);
    const socket = await connectRecorder(host);
    await socket.sendText(plan, 'Thanks, all');

    server.clock.advance(1);

    expect(await socket.sendMessage({...params, text: 'Hi'})).toMatchObject({
      error: {code: 'CHAT_READ_ONLY'},
    });
  });
});

describe('photos', () => {
  it('gives each recipient a URL that stops working with their removal', async () => {
    const {host, attendee, plan, hostSocket, params} = await createTestChat(server);
    const attendeeSocket = await connectRecorder(attendee, plan);
    const getStatus = async (url: string | null) =>
      (await server.guest.sendRequest('GET', url!)).status;

    await hostSocket.sendMessage({...params, text: '', photoUrl: await uploadTestPhoto(host)});

    const [hostCopy] = await hostSocket.waitForEvents('message');
    const [attendeeCopy] = await attendeeSocket.waitForEvents('message');
    expect(attendeeCopy).toMatchObject({text: null, photoSize: {width: 64, height: 48}});
    expect(await fetchMessages(attendee, params)).toEqual([attendeeCopy]);
    expect(await getStatus(attendeeCopy.photoUrl)).toBe(200);
    await removeAttendee(host, plan, attendee);
    expect(await getStatus(attendeeCopy.photoUrl)).toBe(404);
    expect(await getStatus(hostCopy.photoUrl)).toBe(200);
  });

  it("rejects another user's upload and stores the rest of its batch", async () => {
    const {attendee, hostSocket, params} = await createTestChat(server);
    const photoUrl = await uploadTestPhoto(attendee);

    const acks = await Promise.all(
      [{text: 'First'}, {photoUrl}, {text: 'Last'}].map(content =>
        hostSocket.sendMessage({...params, ...content}),
      ),
    );

    expect(acks).toMatchObject([
      {message: {sequenceNumber: JOIN_COUNT + 1}},
      {error: {code: 'VALIDATION_FAILED', fields: {photoUrl: expect.any(String)}}},
      {message: {sequenceNumber: JOIN_COUNT + 2}},
    ]);
  });
});
