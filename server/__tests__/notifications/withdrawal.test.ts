import {endpoints, MINUTE_MS, type Message} from '@nowish/contract';
import fc from 'fast-check';
import {blockUser, createTestChat, getMessageParams, removeAttendee} from '../chat/chatFixture';
import {connectRecorder, type SocketRecorder} from '../realtime/SocketRecorder';
import {
  createTestPlan,
  createTestUsers,
  runJob,
  setUpTestServer,
  waitUntil,
  type TestUser,
} from '../support';
import {
  flushChatNotifications,
  listActiveNotifications,
  listNotifications,
} from './notificationRequests';

const server = setUpTestServer();

type TestChat = Awaited<ReturnType<typeof createTestChat>>;

/** Applies the recorded events as a device does, and returns the ids that are still active. */
function getActiveIds(recorder: SocketRecorder) {
  const idsByCollapseId = new Map();
  for (const {name, payload} of recorder.events) {
    if (name === 'notification') idsByCollapseId.set(payload.collapseId, payload.id);
    if (name !== 'notifications_changed') continue;
    for (const collapseId of payload.removedCollapseIds) idsByCollapseId.delete(collapseId);
    for (const item of payload.items)
      idsByCollapseId.set(item.collapseId, item.isActive && item.id);
  }
  return [...idsByCollapseId.values()].filter(Boolean).sort();
}

it.each<[string, (chat: TestChat, message: Message) => Promise<unknown>]>([
  ['its sender is blocked', chat => blockUser(chat.attendee, chat.otherAttendee)],
  [
    'it is deleted',
    ({host}, message) =>
      host.fetchBody(endpoints.deleteMessage, {params: getMessageParams(message)}),
  ],
  [
    "its sender's account is deleted",
    chat => chat.otherAttendee.fetchBody(endpoints.deleteAccount),
  ],
  [
    'another device reads the chat',
    ({attendee, params}, {sequenceNumber}) =>
      attendee.fetchBody(endpoints.updateChat, {
        params,
        body: {lastReadSequenceNumber: sequenceNumber},
      }),
  ],
  [
    'the recipient leaves',
    ({attendee, params}) => attendee.fetchBody(endpoints.leavePlan, {params}),
  ],
])('withdraws a chat message when %s', async (_name, applyChange) => {
  const chat = await createTestChat(server);
  const recorder = await connectRecorder(chat.attendee);
  const message = await (await connectRecorder(chat.otherAttendee)).sendText(chat.plan, 'Hi');
  const [{collapseId}] = await recorder.waitForEvents('notification');

  await applyChange(chat, message);

  expect(await recorder.waitForEvents('notifications_changed')).toEqual([
    {items: [], removedCollapseIds: [collapseId], unreadCount: 0},
  ]);
});

it('has the text of a deleted message in no notification and no unsent mail', async () => {
  const {host, attendee, plan, hostSocket, params} = await createTestChat(server);
  const message = await hostSocket.sendText(plan, 'Red coat');
  await host.fetchBody(endpoints.pinMessage, {params, body: {messageId: message.id}});
  await flushChatNotifications(server);
  const expectedItem = {body: 'Hana: Red coat'};
  expect(await listActiveNotifications(attendee)).toMatchObject([expectedItem, expectedItem]);

  await host.fetchBody(endpoints.deleteMessage, {params: getMessageParams(message)});
  server.clock.advance(2 * MINUTE_MS);
  await runJob(server, 'send-notification-mail');

  expect(await listActiveNotifications(attendee)).toEqual([]);
  expect(await listNotifications(attendee)).toEqual([]);
  expect(server.inbox.listMail({to: attendee.email})).toEqual([]);
});

it.each([
  ['pending', 0],
  ['sent', 2 * MINUTE_MS],
])(
  'reverts to an earlier unread message whose mail is %s when the newest is deleted',
  async (_mailState, durationMs) => {
    const {attendee, otherAttendee, plan, hostSocket} = await createTestChat(server);
    await hostSocket.sendText(plan, 'Gate B');
    await flushChatNotifications(server);
    server.clock.advance(durationMs);
    await runJob(server, 'send-notification-mail');
    const message = await (await connectRecorder(otherAttendee)).sendText(plan, 'Red coat');
    await flushChatNotifications(server);

    await otherAttendee.fetchBody(endpoints.deleteMessage, {params: getMessageParams(message)});
    server.clock.advance(15 * MINUTE_MS);
    await runJob(server, 'send-notification-mail');

    expect(await listActiveNotifications(attendee)).toMatchObject([{body: 'Hana: Gate B'}]);
    expect(server.inbox.listMail({to: attendee.email})).toMatchObject([
      {text: expect.stringContaining('Gate B')},
    ]);
  },
);

it.each<[string, (recipient: TestUser, sender: TestUser) => Promise<unknown>]>([
  ['is blocked', (recipient, sender) => blockUser(recipient, sender)],
  ['blocks the recipient', (recipient, sender) => blockUser(sender, recipient)],
  ['deletes their account', (_recipient, sender) => sender.fetchBody(endpoints.deleteAccount)],
])('reverts to an earlier unread message when the newest sender %s', async (_name, hideSender) => {
  const {attendee, otherAttendee, plan, hostSocket} = await createTestChat(server);
  const recorder = await connectRecorder(attendee);
  await hostSocket.sendText(plan, 'Gate B');
  await (await connectRecorder(otherAttendee)).sendText(plan, 'Red coat');
  await flushChatNotifications(server);

  await hideSender(attendee, otherAttendee);

  const notifications = await listActiveNotifications(attendee);
  expect(notifications).toMatchObject([{body: 'Hana: Gate B'}]);
  await waitUntil(() => getActiveIds(recorder).join() === notifications[0].id);
});

it("hides a removed attendee's earlier notifications, on their open devices too", async () => {
  const {host, attendee, plan, params} = await createTestChat(server);
  const recorder = await connectRecorder(attendee);
  await host.fetchBody(endpoints.updatePlan, {params, body: {durationMin: 60}});
  const [{collapseId}] = await recorder.waitForEvents('notification');

  await removeAttendee(host, plan, attendee);
  const place = {name: 'Secret Garden', lat: -34.9, lng: -56.2};
  await host.fetchBody(endpoints.updatePlan, {params, body: {place}});

  expect(await recorder.waitForEvents('notifications_changed')).toEqual([
    {items: [], removedCollapseIds: [collapseId], unreadCount: 1},
  ]);
  const notifications = await listNotifications(attendee);
  expect(notifications).toMatchObject([{type: 'removed_from_plan'}]);
  expect(JSON.stringify(notifications)).not.toMatch(/Secret Garden|Flat whites/);
});

it('makes a join request obsolete when it is withdrawn', async () => {
  const [host, requester] = await createTestUsers(server, 2);
  const params = {planId: (await createTestPlan(host, {audience: 'approval'})).id};
  const recorder = await connectRecorder(host);
  await requester.fetchBody(endpoints.createJoinRequest, {params, body: {}});
  await recorder.waitForEvents('notification');

  await requester.fetchBody(endpoints.withdrawJoinRequest, {params});

  expect(await recorder.waitForEvents('notifications_changed')).toMatchObject([
    {items: [{type: 'join_requested', isActive: false, isRead: false}]},
  ]);
});

it('leaves every device with the active notifications of the server, after any sequence of actions', async () => {
  const actions: Record<string, (chat: TestChat) => Promise<unknown>> = {
    join: ({attendee, params}) => attendee.call(endpoints.joinPlan, {params}),
    leave: ({attendee, params}) => attendee.call(endpoints.leavePlan, {params}),
    send: ({hostSocket, params}) => hostSocket.sendMessage({...params, text: 'Hi'}),
    edit: ({host, params}) =>
      host.call(endpoints.updatePlan, {
        params,
        body: {startAt: server.clock.getTimestamp(40 * MINUTE_MS)},
      }),
    read: ({attendee}) => attendee.call(endpoints.markNotificationsRead, {body: {}}),
    mute: ({attendee, params}) =>
      attendee.call(endpoints.updateChat, {params, body: {isMuted: true}}),
    block: ({host, otherAttendee}) => blockUser(host, otherAttendee),
    cancel: ({host, params}) => host.call(endpoints.cancelPlan, {params}),
  };
  const actionNames = fc.array(fc.constantFrom(...Object.keys(actions)), {
    minLength: 6,
    maxLength: 10,
  });

  await fc.assert(
    fc.asyncProperty(actionNames, async names => {
      const chat = await createTestChat(server, {attendees: [], minimumCount: 3});
      const users = [chat.host, chat.attendee, chat.otherAttendee];
      const recorders = await Promise.all(users.map(user => connectRecorder(user)));
      for (const user of users) await user.fetchBody(endpoints.joinPlan, {params: chat.params});
      for (const name of names) {
        server.clock.advance(MINUTE_MS);
        await actions[name](chat);
      }
      await flushChatNotifications(server);

      for (const [index, user] of users.entries()) {
        const expectedIds = (await listActiveNotifications(user)).map(({id}) => id).sort();
        await waitUntil(() => getActiveIds(recorders[index]).join() === expectedIds.join());
        recorders[index].socket.close();
      }
    }),
    {seed: 12, numRuns: 10, endOnFailure: true},
  );
});
