import {endpoints, HOUR_MS} from '@nowish/contract';
import fc from 'fast-check';
import {connectRecorder} from '../realtime/SocketRecorder';
import {createTestPlan, createTestUser, setUpTestServer, type TestUser} from '../support';
import {
  blockUser,
  createRange,
  createTestChat,
  getSequenceNumbers,
  JOIN_COUNT,
} from './chatFixture';

const server = setUpTestServer();

async function getFirstChat(user: TestUser) {
  return (await user.fetchBody(endpoints.listChats)).items[0];
}

describe('GET /plans/:planId/messages', () => {
  it('pages through 120 messages that arrived while the socket was down', async () => {
    const {attendee, plan, hostSocket, params} = await createTestChat(server);
    await Promise.all(createRange(1, 120).map(index => hostSocket.sendText(plan, String(index))));

    const pages = await Promise.all(
      [0, 50, 100].map(afterSequenceNumber =>
        attendee.fetchBody(endpoints.listMessages, {params, query: {afterSequenceNumber}}),
      ),
    );

    expect(getSequenceNumbers(pages.flatMap(page => page.items))).toEqual(
      createRange(1, JOIN_COUNT + 120),
    );
    expect(pages.map(page => page.hasMore)).toEqual([true, true, false]);
  });

  it('returns the expected slice of the visible messages for any cursor and limit', async () => {
    const {attendee, otherAttendee, plan, hostSocket, params} = await createTestChat(server);
    const blockedSocket = await connectRecorder(otherAttendee);
    const visible = createRange(1, 21).filter(sequenceNumber => sequenceNumber % 3 !== 2);
    for (const sequenceNumber of createRange(JOIN_COUNT + 1, 21)) {
      await (visible.includes(sequenceNumber) ? hostSocket : blockedSocket).sendText(plan, 'Hi');
    }
    await blockUser(attendee, otherAttendee);

    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom('afterSequenceNumber', 'beforeSequenceNumber', null),
        fc.nat(23),
        fc.integer({min: 1, max: 16}),
        async (cursorName, cursor, limit) => {
          const query = {limit, ...(cursorName && {[cursorName]: cursor})};
          const page = await attendee.fetchBody(endpoints.listMessages, {params, query});

          const isForward = cursorName === 'afterSequenceNumber';
          const matching = visible.filter(
            value => !cursorName || (isForward ? value > cursor : value < cursor),
          );
          expect(getSequenceNumbers(page.items)).toEqual(
            isForward ? matching.slice(0, limit) : matching.slice(-limit),
          );
          expect(page).toMatchObject({hasMore: matching.length > limit, latestSequenceNumber: 21});
        },
      ),
      {seed: 1, numRuns: 60},
    );
  });

  it('returns 400 for an invalid cursor or both cursors', async () => {
    const {host, params} = await createTestChat(server);

    for (const query of [
      {afterSequenceNumber: -1},
      {beforeSequenceNumber: 2 ** 31},
      {afterSequenceNumber: 1, beforeSequenceNumber: 5},
    ]) {
      expect((await host.call(endpoints.listMessages, {params, query})).status).toBe(400);
    }
  });
});

describe('historyVersion', () => {
  it('changes with a block that hides messages, and not with a message or another block', async () => {
    const {attendee, otherAttendee, plan, params} = await createTestChat(server);
    const getVersion = async () =>
      (await attendee.fetchBody(endpoints.listMessages, {params})).historyVersion;
    const initialVersion = await getVersion();
    const otherSocket = await connectRecorder(otherAttendee);

    await otherSocket.sendText(plan, 'Hi');
    await blockUser(await createTestUser(server), attendee);
    expect(await getVersion()).toBe(initialVersion);

    await blockUser(otherAttendee, attendee);
    const blockedVersion = await getVersion();
    await otherSocket.sendText(plan, 'Hi again');
    expect(blockedVersion).not.toBe(initialVersion);
    expect((await getFirstChat(attendee)).historyVersion).toBe(blockedVersion);
  });

  it('changes, with chats_changed, when the account of a sender is deleted', async () => {
    const {host, attendee, plan, hostSocket, params} = await createTestChat(server);
    await (await connectRecorder(attendee)).sendText(plan, 'Hi');
    await hostSocket.waitForEvents('chats_changed');
    const {historyVersion} = await host.fetchBody(endpoints.listMessages, {params});

    await attendee.fetchBody(endpoints.deleteAccount);

    const [{chats}] = (await hostSocket.waitForEvents('chats_changed', 2)).slice(1);
    const page = await host.fetchBody(endpoints.listMessages, {params});
    expect(page.historyVersion).not.toBe(historyVersion);
    expect(chats[0].historyVersion).toBe(page.historyVersion);
    expect(page.items[JOIN_COUNT]).toMatchObject({
      messageType: 'user',
      senderId: null,
      sender: null,
    });
    expect(JSON.stringify(page)).not.toMatch(new RegExp(`Ava|${attendee.id}`));
  });
});

describe('GET /me/chats', () => {
  it('pages through the plans that the user is going to, latest start first', async () => {
    const {host, attendee, plan} = await createTestChat(server);
    const options = {attendees: [attendee], startAt: server.clock.getTimestamp(5 * HOUR_MS)};
    const laterPlan = await createTestPlan(host, options);
    const leftPlan = await createTestPlan(host, options);
    await attendee.fetchBody(endpoints.leavePlan, {params: {planId: leftPlan.id}});

    const firstPage = await attendee.fetchBody(endpoints.listChats, {query: {limit: 1}});
    const query = {limit: 1, cursor: firstPage.nextCursor!};

    expect(firstPage.items).toMatchObject([
      {plan: {id: laterPlan.id}, lastMessage: null, unreadCount: 0, isMuted: false},
    ]);
    expect(await attendee.fetchBody(endpoints.listChats, {query})).toMatchObject({
      items: [{plan: {id: plan.id}}],
      nextCursor: null,
    });
  });

  it("counts visible messages as unread, except the user's own messages and edits", async () => {
    const {host, attendee, otherAttendee, plan, hostSocket, params} = await createTestChat(server);
    await hostSocket.sendText(plan, 'From the host');
    await host.fetchBody(endpoints.updatePlan, {params, body: {durationMin: 60}});
    await (await connectRecorder(attendee)).sendText(plan, 'Own');
    await (await connectRecorder(otherAttendee)).sendText(plan, 'Hidden');
    await blockUser(attendee, otherAttendee);

    expect(await getFirstChat(attendee)).toMatchObject({
      unreadCount: 2,
      lastMessage: {text: 'Own'},
    });
    expect(await getFirstChat(host)).toMatchObject({unreadCount: 2, lastMessage: {text: 'Hidden'}});
  });
});

describe('PATCH /me/chats/:planId', () => {
  it('never decreases the read position, and keeps an omitted field', async () => {
    const {attendee, plan, hostSocket, params} = await createTestChat(server);
    for (const text of ['1', '2', '3']) await hostSocket.sendText(plan, text);

    for (const body of [
      {isMuted: true},
      {lastReadSequenceNumber: JOIN_COUNT + 2},
      {lastReadSequenceNumber: JOIN_COUNT + 1},
      {},
    ]) {
      await attendee.fetchBody(endpoints.updateChat, {params, body});
    }

    expect(await getFirstChat(attendee.createDevice())).toMatchObject({
      unreadCount: 1,
      isMuted: true,
    });
  });

  it("emits chats_changed to the user's other devices", async () => {
    const {attendee, plan, params} = await createTestChat(server);
    const otherDevice = await connectRecorder(attendee.createDevice());

    await attendee.fetchBody(endpoints.updateChat, {params, body: {isMuted: true}});

    expect(await otherDevice.waitForEvents('chats_changed')).toMatchObject([
      {planIds: [plan.id], chats: [{isMuted: true}]},
    ]);
  });

  it('returns 400 for a read position above latestSequenceNumber', async () => {
    const {attendee, params} = await createTestChat(server);

    const {error} = await attendee.call(endpoints.updateChat, {
      params,
      body: {lastReadSequenceNumber: JOIN_COUNT + 1},
    });

    expect(error?.fields).toHaveProperty('lastReadSequenceNumber');
  });
});
