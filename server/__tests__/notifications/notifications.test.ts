import {endpoints, HOUR_MS, MINUTE_MS, notificationSchema} from '@nowish/contract';
import {appendMessages} from '../../src/modules/messages/appendMessages';
import {runTransaction} from '../../src/db/transaction';
import {blockUser, createTestChat, removeAttendee} from '../chat/chatFixture';
import {connectRecorder} from '../realtime/SocketRecorder';
import {createTestPlan, createTestUser, runJob, setUpTestServer, waitUntil} from '../support';
import {uploadTestPhoto} from '../support/testPhoto';
import {
  flushChatNotifications,
  listActiveNotifications,
  listNotifications,
  listSortedTypes,
} from './notificationRequests';

const server = setUpTestServer();
const UNACKNOWLEDGED = {unacknowledged: true};

beforeEach(() => server.clock.setTime('2030-06-12T15:00:00Z'));

describe('text', () => {
  it('names who joined, and keeps markup and template syntax in user text as text', async () => {
    const host = await createTestUser(server);
    const attendee = await createTestUser(server, {displayName: '{{text}} $& <b>'});
    const recorder = await connectRecorder(host);
    const pitch = '$t(mail.brand) {{name}} & <script>';

    const plan = await createTestPlan(host, {pitch, attendees: [attendee]});
    await recorder.waitForEvents('notification');
    await (await connectRecorder(attendee)).sendText(plan, '{{pitch}}');

    const [joinNotification, chatNotification] = await recorder.waitForEvents('notification', 2);
    expect(notificationSchema.parse(joinNotification)).toMatchObject({
      type: 'plan_joined',
      planId: plan.id,
      title: '{{text}} $& <b> joined your plan',
      body: pitch,
      isRead: false,
    });
    expect(chatNotification).toMatchObject({title: pitch, body: '{{text}} $& <b>: {{pitch}}'});
  });

  it.each([
    ['נועה כהן', '\u200e\u2068נועה כהן\u2069 joined your plan'],
    ['Ava\u202e T', '\u200e\u2068Ava T\u2069 joined your plan'],
    ['Ava T', 'Ava T joined your plan'],
  ])(
    'keeps the word order of a title and a mail subject with the name %s',
    async (displayName, expectedTitle) => {
      const [host, attendee] = [await createTestUser(server), await createTestUser(server)];
      await server.database
        .updateTable('users')
        .set({displayName})
        .where('id', '=', attendee.id)
        .execute();
      await createTestPlan(host, {attendees: [attendee]});

      server.clock.advance(2 * MINUTE_MS);
      await runJob(server, 'send-notification-mail');

      expect(await listNotifications(host)).toMatchObject([{title: expectedTitle}]);
      expect(server.inbox.listMail({to: host.email})).toMatchObject([{subject: expectedTitle}]);
    },
  );

  it("gives the latest time and place of an edited plan in the plan's time zone", async () => {
    const {host, attendee, params} = await createTestChat(server);
    const place = {name: 'Miradouro', lat: 38.71, lng: -9.13};

    await host.fetchBody(endpoints.updatePlan, {params, body: {startAt: '2030-06-12T18:00:00Z'}});
    await host.fetchBody(endpoints.updatePlan, {params, body: {place}});

    expect(await listNotifications(attendee)).toMatchObject([
      {
        type: 'plan_updated',
        body: expect.stringMatching(/Wed, Jun 12.* 19:00 to 21:00 · Miradouro$/),
      },
    ]);
  });

  it('mails the current start of a plan that moved after the approval', async () => {
    const [host, requester] = [await createTestUser(server), await createTestUser(server)];
    const params = {planId: (await createTestPlan(host, {audience: 'approval'})).id};
    await requester.fetchBody(endpoints.createJoinRequest, {params, body: {}});
    await host.fetchBody(endpoints.approveJoinRequest, {params: {...params, userId: requester.id}});

    await host.fetchBody(endpoints.updatePlan, {params, body: {startAt: '2030-06-12T23:00:00Z'}});
    server.clock.advance(2 * MINUTE_MS);
    await runJob(server, 'send-notification-mail');

    const mails = server.inbox.listMail({to: requester.email});
    expect(mails.find(({subject}) => subject.startsWith('You’re in'))?.text).toContain('20:00');
  });

  it('words a removal by a block like any removal, and reveals no later edit', async () => {
    const {host, attendee, otherAttendee, plan, params} = await createTestChat(server);
    await removeAttendee(host, plan, otherAttendee);
    const [{title, body}] = await listNotifications(otherAttendee);

    await blockUser(host, attendee);
    const edit = {pitch: 'Moved to the park instead', startAt: server.clock.getTimestamp(HOUR_MS)};
    await host.fetchBody(endpoints.updatePlan, {params, body: edit});

    expect(await listNotifications(attendee)).toMatchObject([
      {type: 'removed_from_plan', title, body},
    ]);
  });
});

describe('toggles, blocks and deletion', () => {
  const TYPES_BY_TOGGLE = {
    planJoined: ['attendee_left', 'plan_joined'],
    chatMessage: ['chat_message'],
    planChanged: ['plan_cancelled', 'plan_updated', 'removed_from_plan'],
    planReminder: ['plan_reminder'],
  };

  it.each(Object.entries(TYPES_BY_TOGGLE))(
    'with %s off, stores every type but %j',
    async (toggle, disabledTypes) => {
      const {host, attendee, otherAttendee, plan, hostSocket, params} = await createTestChat(
        server,
        {attendees: []},
      );
      for (const user of [host, attendee, otherAttendee]) {
        await user.fetchBody(endpoints.updateCurrentUser, {
          body: {notificationSettings: {[toggle]: false}},
        });
        await user.fetchBody(endpoints.joinPlan, {params});
      }

      await otherAttendee.fetchBody(endpoints.leavePlan, {params});
      await otherAttendee.fetchBody(endpoints.joinPlan, {params});
      await removeAttendee(host, plan, otherAttendee);
      await hostSocket.sendText(plan, 'Hi');
      await flushChatNotifications(server);
      await host.fetchBody(endpoints.updatePlan, {params, body: {durationMin: 60}});
      server.clock.advance(15 * MINUTE_MS);
      await runJob(server, 'write-reminders');
      await host.fetchBody(endpoints.cancelPlan, {params});

      const rows = await server.database
        .selectFrom('notifications')
        .select('type')
        .where('planId', '=', plan.id)
        .execute();
      const expectedTypes = Object.values(TYPES_BY_TOGGLE)
        .flat()
        .filter(type => !disabledTypes.includes(type));
      expect(new Set(rows.map(row => row.type))).toEqual(new Set(expectedTypes));
    },
  );

  it('names nobody after a block or a deletion, and tells the host of the freed seat', async () => {
    const {host, attendee, otherAttendee} = await createTestChat(server);
    expect(await listSortedTypes(host)).toEqual(['plan_joined', 'plan_joined']);

    await blockUser(attendee, host);
    await otherAttendee.fetchBody(endpoints.deleteAccount);

    expect(await host.fetchBody(endpoints.listNotifications)).toMatchObject({
      items: [{title: 'Someone can’t make it'}],
      unreadCount: 1,
    });
  });

  it("notifies attendees of the cancellation that the host's deletion causes", async () => {
    const {host, attendee} = await createTestChat(server);

    await host.fetchBody(endpoints.deleteAccount);

    expect(await listSortedTypes(attendee, UNACKNOWLEDGED)).toEqual(['plan_cancelled']);
  });
});

describe('chat_message', () => {
  it('is one row per plan with the newest message of another sender, and a new id each time', async () => {
    const {host, attendee, plan, hostSocket, params} = await createTestChat(server);
    const recorder = await connectRecorder(attendee);
    await hostSocket.sendText(plan, 'First');
    const [first] = await recorder.waitForEvents('notification');

    await hostSocket.sendMessage({...params, photoUrl: await uploadTestPhoto(host)});
    await recorder.sendText(plan, 'Nice');
    await flushChatNotifications(server);
    await recorder.emitEvent('notification_ack', {notificationIds: [first.id]});

    expect(first).toMatchObject({title: plan.pitch, body: 'Hana: First'});
    const {items} = await attendee.fetchBody(endpoints.listNotifications, {query: UNACKNOWLEDGED});
    expect(items).toMatchObject([{body: 'Hana: 📷 Photo'}]);
    expect(await listActiveNotifications(attendee)).toEqual(items);
    expect(await listActiveNotifications(host, 'chat_message')).toMatchObject([
      {body: 'Ava: Nice'},
    ]);
  });

  it('is not created for the sender, a muted chat or a blocked sender', async () => {
    const {host, attendee, otherAttendee, plan, params} = await createTestChat(server);
    await host.fetchBody(endpoints.updateChat, {params, body: {isMuted: true}});
    await blockUser(otherAttendee, attendee);

    await (await connectRecorder(attendee)).sendText(plan, 'Hi');
    await flushChatNotifications(server);

    await otherAttendee.fetchBody(endpoints.unblockUser, {params: {userId: attendee.id}});
    for (const user of [host, attendee, otherAttendee]) {
      expect(await listActiveNotifications(user, 'chat_message')).toEqual([]);
    }
  });

  it('is read once the chat is read, and hidden once access to the chat ends', async () => {
    const {host, attendee, otherAttendee, plan, hostSocket, params} = await createTestChat(server);
    const {sequenceNumber} = await hostSocket.sendText(plan, 'Hi');
    await flushChatNotifications(server);

    await attendee.fetchBody(endpoints.updateChat, {
      params,
      body: {lastReadSequenceNumber: sequenceNumber},
    });
    await removeAttendee(host, plan, otherAttendee);

    expect(await listSortedTypes(attendee, UNACKNOWLEDGED)).toEqual([]);
    expect(await listSortedTypes(otherAttendee)).toEqual(['removed_from_plan']);
  });

  it('is in neither the list nor the unread count', async () => {
    const {attendee, plan, hostSocket} = await createTestChat(server);
    const recorder = await connectRecorder(attendee);

    await hostSocket.sendText(plan, 'Hi');

    expect(await recorder.waitForEvents('notification')).toMatchObject([{unreadCount: 0}]);
    expect(await attendee.fetchBody(endpoints.listNotifications)).toMatchObject({
      items: [],
      unreadCount: 0,
    });
  });

  it('waits 25 ms per attendee in a chat of more than 50, then has the newest message', async () => {
    const {attendee, plan, hostSocket} = await createTestChat(server, {capacity: null});
    await server.database
      .updateTable('plans')
      .set({goingCount: 2000})
      .where('id', '=', plan.id)
      .execute();
    for (const text of ['First', 'Second', 'Third']) {
      await hostSocket.sendText(plan, text);
      await runJob(server, 'write-chat-notifications');
      await waitUntil(async () => (await listActiveNotifications(attendee)).length > 0);
    }
    expect(await listActiveNotifications(attendee)).toMatchObject([{body: 'Hana: First'}]);

    server.clock.advance(2000 * 25);
    await flushChatNotifications(server);

    expect(await listActiveNotifications(attendee)).toMatchObject([{body: 'Hana: Third'}]);
  });

  it('is written by the sweep when the storing instance did not write it', async () => {
    const {host, attendee, plan} = await createTestChat(server);
    const message = {
      messageType: 'user',
      senderId: host.id,
      clientId: plan.id,
      text: 'Hi',
      photoMediaId: null,
    } as const;
    await runTransaction(server.database, transaction =>
      appendMessages(transaction, plan.id, [message], server.clock.now()),
    );

    await flushChatNotifications(server);

    expect(await listActiveNotifications(attendee)).toMatchObject([{body: 'Hana: Hi'}]);
  });
});

describe('plan_reminder', () => {
  async function advanceAndRunSweep(durationMs: number) {
    server.clock.advance(durationMs);
    await runJob(server, 'write-reminders');
  }

  it('is written once, 15 minutes before the start, for those who had joined by then', async () => {
    const {host, attendee, otherAttendee, params} = await createTestChat(server);
    const lateAttendee = await createTestUser(server);
    await otherAttendee.fetchBody(endpoints.leavePlan, {params});
    await advanceAndRunSweep(15 * MINUTE_MS - 1);
    expect(await listNotifications(attendee)).toEqual([]);

    await advanceAndRunSweep(1);
    const reminders = await listNotifications(attendee);
    server.clock.advance(1);
    await lateAttendee.fetchBody(endpoints.joinPlan, {params});
    await advanceAndRunSweep(MINUTE_MS);

    expect(reminders).toMatchObject([
      {type: 'plan_reminder', title: expect.stringContaining('12:30')},
    ]);
    expect(await listNotifications(attendee)).toEqual(reminders);
    expect(await listNotifications(host, 'plan_reminder')).toHaveLength(1);
    expect(await listNotifications(lateAttendee)).toEqual([]);
    expect(await listNotifications(otherAttendee)).toEqual([]);
  });

  it('becomes obsolete when the start moves, and is written again for the new start', async () => {
    const {host, attendee, params} = await createTestChat(server);
    await advanceAndRunSweep(15 * MINUTE_MS);

    await host.fetchBody(endpoints.updatePlan, {
      params,
      body: {startAt: server.clock.getTimestamp(HOUR_MS)},
    });
    expect(await listSortedTypes(attendee, UNACKNOWLEDGED)).toEqual(['plan_updated']);

    await advanceAndRunSweep(45 * MINUTE_MS);
    expect(await listSortedTypes(attendee, UNACKNOWLEDGED)).toEqual([
      'plan_reminder',
      'plan_updated',
    ]);
  });

  it('is not written for a cancelled plan', async () => {
    const {host, attendee, params} = await createTestChat(server);
    await host.fetchBody(endpoints.cancelPlan, {params});

    await advanceAndRunSweep(15 * MINUTE_MS);

    expect(await listSortedTypes(attendee)).toEqual(['plan_cancelled']);
  });
});
