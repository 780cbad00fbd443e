import {randomUUID} from 'node:crypto';
import {endpoints} from '@nowish/contract';
import {
  createTestPlan,
  createTestUsers,
  setUpTestServer,
  waitUntil,
} from '../../../server/__tests__/support';
import {selectPlan} from '../../../src/store/plans/selectors';
import {api} from '../../../src/store/requests/api';
import {
  selectChatHistory,
  selectChatListItems,
  selectOpenChat,
  selectUnreadMessageCount,
} from '../../../src/store/chat/selectors';
import {
  chatBlurred,
  chatRead,
  chatStatesReceived,
  chatUnmounted,
} from '../../../src/store/chat/slice';
import {resyncRequested} from '../../../src/store/lifecycleActions';
import {
  createTexts,
  getMessageTexts,
  openChat,
  sendMessages,
  submitMessage,
} from '../../support/chatActions';
import {setUpTestApps} from '../../support/testApp';

const JOIN_COUNT = 2;
const CROWD_SIZE = 200;

const server = setUpTestServer();
const startTestApp = setUpTestApps(server);
let host, user, otherUser, planId, app;

beforeEach(async () => {
  [host, user, otherUser] = await createTestUsers(server, 3);
  planId = (await createTestPlan(host, {attendees: [user, otherUser]})).id;
  app = await startTestApp({user});
});

function waitForMessageCount(count) {
  return waitUntil(() => getMessageTexts(app, planId).length === count);
}

it('shows 120 messages that arrived while the socket was down, although an own message is acknowledged first', async () => {
  const texts = createTexts('Missed', 120);
  await openChat(app, planId);
  app.setOnline(false);
  await sendMessages(host, planId, texts);
  await submitMessage(app, planId, 'On my way');

  app.setOnline(true);
  await waitForMessageCount(121);

  expect(getMessageTexts(app, planId)).toEqual([...texts, 'On my way']);
});

it('fetches a message whose event was lost, although a later event arrives before the resync', async () => {
  await app.waitForState(state => !state.chat.list.isFetching);
  await openChat(app, planId);
  const sequenceNumber = JOIN_COUNT + 1;
  await server.database
    .insertInto('messages')
    .values({
      planId,
      sequenceNumber,
      messageType: 'user',
      senderId: host.id,
      clientId: randomUUID(),
      text: 'Lost',
      sentAt: server.clock.now(),
    })
    .execute();
  await server.database
    .updateTable('plans')
    .set({lastSequenceNumber: sequenceNumber})
    .where('id', '=', planId)
    .execute();
  await sendMessages(host, planId, ['Later']);
  await waitUntil(() => getMessageTexts(app, planId).includes('Later'));

  app.store.dispatch(resyncRequested(['chats']));
  await waitForMessageCount(2);

  expect(getMessageTexts(app, planId)).toEqual(['Lost', 'Later']);
});

it('retains one page of the messages that follow a hidden one, and catches up from it', async () => {
  const texts = createTexts('Visible', 55);
  await sendMessages(otherUser, planId, ['Hidden']);
  await user.fetchBody(endpoints.blockUser, {params: {userId: otherUser.id}});
  await app.start();
  await openChat(app, planId);
  await sendMessages(otherUser, planId, ['Hidden']);
  await sendMessages(host, planId, texts);
  await waitForMessageCount(55);

  app.store.dispatch(chatBlurred(planId));
  app.store.dispatch(chatUnmounted(planId));
  expect(getMessageTexts(app, planId)).toEqual(texts.slice(5));

  await sendMessages(host, planId, ['Missed']);
  await openChat(app, planId);
  await waitUntil(() => getMessageTexts(app, planId).includes('Missed'));
  expect(getMessageTexts(app, planId).slice(-50)).toEqual([...texts.slice(6), 'Missed']);
});

it('opens on the newest page, loads older pages, and retains one page across an offline restart', async () => {
  const texts = createTexts('Earlier', 70);
  await sendMessages(host, planId, texts);
  await openChat(app, planId);
  expect(getMessageTexts(app, planId)).toEqual(texts.slice(20));

  await app.runRequest(api.listMessages, {planId, beforeSequenceNumber: JOIN_COUNT + 21});
  expect(getMessageTexts(app, planId)).toEqual(texts);

  await waitUntil(() => app.platform.keyValueStore.items.get('state.chat')?.includes('Earlier 20'));
  app.setOnline(false);
  await app.start();
  expect(getMessageTexts(app, planId)).toEqual(texts.slice(20));
  expect(app.select(selectChatHistory, planId).hasOlderMessages).toBe(true);
});

it('removes the messages of a user who blocks the viewer from the open chat, and restores them on unblock', async () => {
  await sendMessages(otherUser, planId, ['Hidden']);
  await sendMessages(host, planId, ['Visible']);
  await openChat(app, planId);

  await otherUser.fetchBody(endpoints.blockUser, {params: {userId: user.id}});
  await waitForMessageCount(1);
  expect(getMessageTexts(app, planId)).toEqual(['Visible']);

  await otherUser.fetchBody(endpoints.unblockUser, {params: {userId: user.id}});
  await waitForMessageCount(2);
  expect(getMessageTexts(app, planId)).toEqual(['Hidden', 'Visible']);
});

it('removes the messages of a blocked user from the cache of a closed chat', async () => {
  await sendMessages(otherUser, planId, ['Hidden']);
  await openChat(app, planId);
  app.store.dispatch(chatBlurred(planId));

  await user.fetchBody(endpoints.blockUser, {params: {userId: otherUser.id}});
  await waitForMessageCount(0);

  expect(JSON.stringify(app.store.getState().chat)).not.toContain('Hidden');
});

it('discards the open chat when the host removes the user', async () => {
  await sendMessages(host, planId, ['Hello']);
  await openChat(app, planId);

  await host.fetchBody(endpoints.removeAttendee, {params: {planId, userId: user.id}});
  await app.waitForState(state => selectOpenChat(state).isAccessLost);

  expect(getMessageTexts(app, planId)).toEqual([]);
});

it('clears the unread count when another device reads the chat', async () => {
  const secondApp = await startTestApp({user});
  await sendMessages(host, planId, ['One', 'Two']);
  await app.waitForState(state => selectUnreadMessageCount(state) === 2);

  secondApp.store.dispatch(chatRead({planId, sequenceNumber: JOIN_COUNT + 2}));

  expect(await app.waitForState(state => selectUnreadMessageCount(state) === 0)).toBe(true);
});

it('counts nothing as unread for a chat state that arrives after a leave', async () => {
  await sendMessages(host, planId, ['One']);
  await app.waitForState(state => selectUnreadMessageCount(state) === 1);
  const {items} = await user.fetchBody(endpoints.listChats);
  await app.runRequest(api.leavePlan, {planId});
  await app.waitForState(state => selectChatListItems(state).length === 0);

  app.store.dispatch(chatStatesReceived(items));

  expect(app.select(selectUnreadMessageCount)).toBe(0);
});

it('shows a new chat, its last message and its unread count with no request but the join', async () => {
  const {id} = await createTestPlan(host);
  await sendMessages(host, id, ['Welcome']);
  await app.waitForState(state => !state.chat.list.isFetching);
  app.proxy.requestLog.length = 0;

  await app.runRequest(api.joinPlan, {planId: id});
  await sendMessages(host, id, ['One']);

  await app.waitForState(state => selectUnreadMessageCount(state) === 2);
  expect(app.select(selectChatListItems)[0]).toMatchObject({
    id,
    summary: {lastMessage: {text: 'One'}},
  });
  expect(app.proxy.requestLog.filter(line => /plans\/\w+-|chats/.test(line))).toEqual([
    `POST /plans/${id}/join 200`,
  ]);
});

it('shows a crowd of joins with no request from an open or a closed chat', async () => {
  const closedApp = await startTestApp({user: otherUser});
  const apps = [app, closedApp];
  await openChat(app, planId);
  await closedApp.waitForState(state => !state.chat.list.isFetching);
  const joiners = await createTestUsers(server, CROWD_SIZE);
  for (const {proxy} of apps) proxy.requestLog.length = 0;

  for (const joiner of joiners) await joiner.fetchBody(endpoints.joinPlan, {params: {planId}});

  await app.waitForState(
    state => selectChatHistory(state, planId).messages.length === JOIN_COUNT + CROWD_SIZE,
  );
  for (const device of apps) {
    await device.waitForState(
      state => selectPlan(state, planId).goingCount === 1 + JOIN_COUNT + CROWD_SIZE,
    );
    expect(device.select(selectUnreadMessageCount)).toBe(0);
    expect(device.proxy.requestLog).toEqual([]);
  }
});

it('shows an excerpt around an old message, and merges it once it reaches the newest page', async () => {
  const texts = createTexts('Earlier', 130);
  await sendMessages(host, planId, texts);
  await openChat(app, planId);

  await app.runRequest(api.listMessages, {planId, afterSequenceNumber: JOIN_COUNT + 10});
  const {excerpt} = app.select(selectChatHistory, planId);
  expect(excerpt.messages.map(({text}) => text)).toEqual(texts.slice(10, 60));
  expect(getMessageTexts(app, planId)).toEqual(texts.slice(80));

  await app.runRequest(api.listMessages, {planId, afterSequenceNumber: JOIN_COUNT + 60});
  expect(app.select(selectChatHistory, planId)).toMatchObject({
    excerpt: undefined,
    hasOlderMessages: true,
  });
  expect(getMessageTexts(app, planId)).toEqual(texts.slice(10));
});

describe('read position', () => {
  beforeEach(async () => {
    await sendMessages(host, planId, ['One', 'Two']);
    await app.waitForState(state => selectUnreadMessageCount(state) === 2);
  });

  async function isReadOnServer() {
    return (await user.fetchBody(endpoints.listChats, {query: {}})).items[0].unreadCount === 0;
  }

  it('is saved on entering the background, where no timer fires', async () => {
    const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout').mockImplementation();
    app.store.dispatch(chatRead({planId, sequenceNumber: JOIN_COUNT + 2}));
    setTimeoutSpy.mockRestore();

    app.platform.device.setState({isForeground: false});

    expect(await waitUntil(isReadOnServer)).toBe(true);
  });

  it('is saved after a restart when the chat was read offline', async () => {
    app.setOnline(false);
    app.store.dispatch(chatRead({planId, sequenceNumber: JOIN_COUNT + 2}));
    await waitUntil(() =>
      app.platform.keyValueStore.items
        .get('state.chat')
        .includes(`"readSequenceNumber":${JOIN_COUNT + 2}`),
    );
    await app.start();

    app.setOnline(true);

    expect(await waitUntil(isReadOnServer)).toBe(true);
  });
});
