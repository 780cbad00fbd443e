import {setTimeout as sleep} from 'node:timers/promises';
import {endpoints, MINUTE_MS, REACTION_EMOJIS, SECOND_MS} from '@nowish/contract';
import fc from 'fast-check';
import {
  createTestPlan,
  createTestUsers,
  setUpTestServer,
  waitUntil,
} from '../../../server/__tests__/support';
import {
  selectChatSummary,
  selectPendingChanges,
  selectShownHistory,
  selectUnreadCount,
} from '../../../src/store/chat/selectors';
import {
  chatBlurred,
  chatFocused,
  chatUnmounted,
  messageChangeRequested,
} from '../../../src/store/chat/slice';
import {api} from '../../../src/store/requests/api';
import {messageDraftChanged} from '../../../src/store/sendQueue/slice';
import {toStoredMessage} from '../../../src/types/StoredMessage';
import {
  createTexts,
  openChat,
  sendMessages,
  submitMessage,
  waitForEmptyQueue,
} from '../../support/chatActions';
import {setUpTestApps} from '../../support/testApp';

const SECRET = 'At the hostel, red coat';
const STEP_COUNT = 150;
const CONVERGENCE_TIMEOUT_MS = 30 * SECOND_MS;

const server = setUpTestServer();
const startTestApp = setUpTestApps(server);
let users, host, planId;

beforeEach(async () => {
  users = await createTestUsers(server, 3);
  [host] = users;
  planId = (await createTestPlan(host, {attendees: users.slice(1)})).id;
});

async function fetchMessages(user) {
  return (await user.fetchBody(endpoints.listMessages, {params: {planId}, query: {limit: 200}}))
    .items;
}

async function sendSecret() {
  await sendMessages(host, planId, [SECRET]);
  return {planId, messageId: (await fetchMessages(host)).at(-1).id};
}

function isSecretOnDevice(app) {
  return JSON.stringify([app.store.getState(), [...app.platform.keyValueStore.items]]).includes(
    SECRET,
  );
}

function closeChat(app) {
  app.store.dispatch(chatBlurred(planId));
  app.store.dispatch(chatUnmounted(planId));
}

it.each(['open', 'closed', 'closed and offline'])(
  'clears deleted text from every quote, pin and cache of a device whose chat is %s',
  async state => {
    const app = await startTestApp({user: users[1]});
    const params = await sendSecret();
    await openChat(app, planId);
    app.store.dispatch(messageDraftChanged({planId, replyToMessageId: params.messageId}));
    await submitMessage(app, planId, 'Reply');
    await waitForEmptyQueue(app);
    await host.fetchBody(endpoints.pinMessage, {params, body: params});
    const lastParams = await sendSecret();
    await waitUntil(() =>
      ['state.chat', 'state.plans'].every(key =>
        app.platform.keyValueStore.items.get(key)?.includes(SECRET),
      ),
    );
    if (state !== 'open') closeChat(app);
    if (state.endsWith('offline')) app.setOnline(false);
    app.proxy.requestLog.length = 0;

    await host.fetchBody(endpoints.deleteMessage, {params});
    await host.fetchBody(endpoints.deleteMessage, {params: lastParams});
    app.setOnline(true);

    await waitUntil(() => !isSecretOnDevice(app), CONVERGENCE_TIMEOUT_MS);
    expect(app.select(selectShownHistory, planId).messages.map(({text}) => text)).toContain(
      'Reply',
    );
    expect(app.proxy.requestLog.filter(line => line.includes('/messages'))).toEqual(
      state.endsWith('offline') ? [expect.stringContaining('afterChangeNumber=0')] : [],
    );
  },
);

it('withdraws deleted text from the tray of a device in the background', async () => {
  const app = await startTestApp({user: users[1]});
  const {device} = app.platform;
  const countNotifications = () =>
    device.state.displayedNotifications.filter(({body}) => body.includes(SECRET)).length;
  device.setState({isForeground: false});
  const params = await sendSecret();
  await host.fetchBody(endpoints.pinMessage, {params, body: params});
  await waitUntil(() => countNotifications() === 2);

  await host.fetchBody(endpoints.deleteMessage, {params});

  await waitUntil(() => countNotifications() === 0);
  expect(await waitUntil(() => !isSecretOnDevice(app))).toBe(true);
});

it('applies a deletion to an older page that was read before it and arrives after it', async () => {
  const params = await sendSecret();
  await sendMessages(host, planId, createTexts('Later', 50));
  const app = await startTestApp({user: users[1]});
  await openChat(app, planId);
  app.proxy.interceptResponse = async requestLine => {
    if (!requestLine.includes('beforeSequenceNumber')) return;
    await host.fetchBody(endpoints.deleteMessage, {params});
    await app.waitForState(state => selectShownHistory(state, planId).updatesById);
  };

  const {result} = await app.runRequest(api.listMessages, {planId, beforeSequenceNumber: 4});

  expect(result.items.at(-1).text).toBe(SECRET);
  expect(app.select(selectShownHistory, planId).messages[2]).toMatchObject({
    id: params.messageId,
    messageType: 'removed',
    text: null,
  });
});

it('hides a deleted message at once, and restores it when the request fails', async () => {
  const params = await sendSecret();
  const app = await startTestApp({user: host});
  await openChat(app, planId);
  const getText = () => app.select(selectShownHistory, planId).messages.at(-1).text;
  app.setOnline(false);

  app.store.dispatch(messageChangeRequested({...params, change: 'deleted'}));

  expect(getText()).toBeNull();
  expect(await waitUntil(getText)).toBe(SECRET);
});

function pickMessageId(app, choice) {
  const messages = app
    .select(selectShownHistory, planId)
    .messages.filter(({messageType}) => messageType === 'user')
    .slice(-6);
  return messages[choice % messages.length]?.id ?? null;
}

function requestChange(app, choice, change) {
  const messageId = pickMessageId(app, choice);
  if (messageId) app.store.dispatch(messageChangeRequested({planId, messageId, change}));
}

/** Each step is a weight and an action. The block is between two attendees, so that both stay. */
const STEPS = [
  [4, (app, choice) => submitMessage(app, planId, `Message ${choice}`)],
  [
    3,
    (app, choice) => {
      app.store.dispatch(
        messageDraftChanged({planId, replyToMessageId: pickMessageId(app, choice)}),
      );
      return submitMessage(app, planId, `Reply ${choice}`);
    },
  ],
  [10, (app, choice) => requestChange(app, choice, REACTION_EMOJIS[choice % 7] ?? null)],
  [3, (app, choice) => requestChange(app, choice, 'deleted')],
  [
    1,
    (_app, choice) =>
      users[1].fetchBody(choice % 2 ? endpoints.blockUser : endpoints.unblockUser, {
        params: {userId: users[2].id},
      }),
  ],
  [1, app => app.setOnline(false)],
  [1, app => app.proxy.resetConnections()],
  [1, closeChat],
  [
    5,
    app => {
      app.setOnline(true);
      app.store.dispatch(chatFocused(planId));
    },
  ],
];

async function expectServerState(app, user) {
  const expectedMessages = (await fetchMessages(user)).map(toStoredMessage);
  const [{lastMessage, unreadCount}] = (await user.fetchBody(endpoints.listChats)).items;
  const {messages, hasOlderMessages} = app.select(selectShownHistory, planId);
  expect(messages).toEqual(
    hasOlderMessages ? expectedMessages.slice(-messages.length) : expectedMessages,
  );
  expect(app.select(selectChatSummary, planId).lastMessage).toMatchObject({
    id: lastMessage.id,
    text: lastMessage.text,
  });
  expect(app.select(selectUnreadCount, planId)).toBe(unreadCount);
}

it.each([1, 2, 3])(
  'shows on every device what the server holds after sends, reactions, deletions, blocks and disconnects (seed %d)',
  async seed => {
    const deviceUsers = [...users, users[1]];
    const apps = [];
    for (const user of deviceUsers) apps.push(await startTestApp({user}));
    await Promise.all(apps.map(app => openChat(app, planId)));
    const stepArbitrary = fc.oneof(
      ...STEPS.map(([weight, applyStep]) => ({weight, arbitrary: fc.constant(applyStep)})),
    );
    const steps = fc.sample(
      fc.noBias(fc.tuple(stepArbitrary, fc.nat(apps.length - 1), fc.nat(9999))),
      {seed, numRuns: STEP_COUNT},
    );

    for (const [applyStep, appIndex, choice] of steps) {
      await applyStep(apps[appIndex], choice);
      await sleep(choice % 30);
    }
    for (const app of apps) {
      app.setOnline(true);
      app.store.dispatch(chatFocused(planId));
      await waitForEmptyQueue(app, CONVERGENCE_TIMEOUT_MS);
      await app.waitForState(state => Object.keys(selectPendingChanges(state)).length === 0);
    }

    const expectConvergence = () =>
      Promise.all(apps.map((app, index) => expectServerState(app, deviceUsers[index])));
    await waitUntil(
      () => expectConvergence().catch(() => sleep(500)),
      CONVERGENCE_TIMEOUT_MS,
    ).catch(expectConvergence);
    const messages = await fetchMessages(host);
    expect(messages.some(({messageType}) => messageType === 'removed')).toBe(true);
    expect(messages.some(({reactions}) => reactions.length > 0)).toBe(true);
  },
  2 * MINUTE_MS,
);
