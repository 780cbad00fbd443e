import {setTimeout as sleep} from 'node:timers/promises';
import {MINUTE_MS} from '@nowish/contract';
import fc from 'fast-check';
import {
  createTestPlan,
  createTestUsers,
  setUpTestServer,
  waitUntil,
} from '../../../server/__tests__/support';
import {api} from '../../../src/store/requests/api';
import {selectChatHistory} from '../../../src/store/chat/selectors';
import {chatFocused} from '../../../src/store/chat/slice';
import {
  createTexts,
  getMessageTexts,
  openChat,
  submitMessage,
  waitForEmptyQueue,
} from '../../support/chatActions';
import {setUpTestApps} from '../../support/testApp';

const CLIENT_COUNT = 5;
const MESSAGES_PER_CLIENT = 200;
const CONVERGENCE_TIMEOUT_MS = 2 * MINUTE_MS;

const server = setUpTestServer();
const startTestApp = setUpTestApps(server);

const FAULTS = {
  disconnect: app => app.setOnline(false),
  resetConnections: app => app.proxy.resetConnections(),
  dropAcknowledgements(app) {
    app.proxy.isDroppingServerFrames = true;
  },
  async restartApp(app, planId) {
    await app.start();
    app.store.dispatch(chatFocused(planId));
  },
};

function restoreNetwork(app) {
  // A TCP connection that lost data cannot resume.
  if (app.proxy.isDroppingServerFrames) app.setOnline(false);
  app.proxy.isDroppingServerFrames = false;
  app.setOnline(true);
}

async function loadWholeHistory(app, planId, messageCount) {
  await waitUntil(async () => {
    const {messages, hasOlderMessages} = app.select(selectChatHistory, planId);
    if (hasOlderMessages)
      await app.runRequest(api.listMessages, {
        planId,
        beforeSequenceNumber: messages[0].sequenceNumber,
      });
    return getMessageTexts(app, planId).length >= messageCount;
  }, CONVERGENCE_TIMEOUT_MS);
}

it(
  'gives 5 clients the same 1,000 messages despite disconnects, dropped acknowledgements and restarts',
  async () => {
    const [host, ...attendees] = await createTestUsers(server, CLIENT_COUNT);
    const {id: planId} = await createTestPlan(host, {attendees});
    const apps = await Promise.all([host, ...attendees].map(user => startTestApp({user})));
    await Promise.all(apps.map(app => openChat(app, planId)));
    const textsByClient = apps.map((_, index) =>
      createTexts(`Client ${index}:`, MESSAGES_PER_CLIENT),
    );
    const steps = fc.sample(
      fc.noBias(
        fc.oneof(
          {weight: 70, arbitrary: fc.constant(null)},
          {weight: 24, arbitrary: fc.constant(restoreNetwork)},
          {weight: 6, arbitrary: fc.constantFrom(...Object.values(FAULTS))},
        ),
      ),
      {seed: 20270107, numRuns: CLIENT_COUNT * MESSAGES_PER_CLIENT},
    );

    for (const [stepIndex, applyStep] of steps.entries()) {
      const clientIndex = stepIndex % CLIENT_COUNT;
      await submitMessage(
        apps[clientIndex],
        planId,
        textsByClient[clientIndex][Math.floor(stepIndex / CLIENT_COUNT)],
      );
      await applyStep?.(apps[clientIndex], planId);
      await sleep(10);
    }
    apps.forEach(restoreNetwork);
    await Promise.all(apps.map(app => waitForEmptyQueue(app, CONVERGENCE_TIMEOUT_MS)));
    await Promise.all(apps.map(app => loadWholeHistory(app, planId, steps.length)));

    const rows = await server.database
      .selectFrom('messages')
      .select('text')
      .where('messageType', '=', 'user')
      .orderBy('sequenceNumber')
      .execute();
    const storedTexts = rows.map(({text}) => text);
    for (const [index, app] of apps.entries()) {
      expect(storedTexts.filter(text => text.startsWith(`Client ${index}:`))).toEqual(
        textsByClient[index],
      );
      expect(getMessageTexts(app, planId)).toEqual(storedTexts);
    }
  },
  6 * MINUTE_MS,
);
