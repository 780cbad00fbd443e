import {
  createTestPlan,
  createTestUser,
  setUpTestServer,
  waitUntil,
} from '../../../server/__tests__/support';
import {stateReadRequested} from '../../../src/store/persistence/actions';
import {selectQueuedMessages} from '../../../src/store/sendQueue/selectors';
import {selectSessionPhase} from '../../../src/store/session/selectors';
import {submitMessage} from '../../support/chatActions';
import {setUpTestApps} from '../../support/testApp';

const READ_ERROR = new Error('Storage read failed');
const QUEUED_TEXT = 'Running ten minutes late';
const SOURCES = ['state.sendQueue', 'state.session', 'keychain'];

const server = setUpTestServer();
const startTestApp = setUpTestApps(server);
let app;

beforeEach(async () => {
  const user = await createTestUser(server);
  const plan = await createTestPlan(user);
  app = await startTestApp({user});
  app.setOnline(false);
  await submitMessage(app, plan.id, QUEUED_TEXT);
  await waitUntil(() =>
    app.platform.keyValueStore.items.get('state.sendQueue').includes(QUEUED_TEXT),
  );
});

/** Rejects reads of `source` while the returned `remainingCount` is positive. */
function injectReadFailures(source, remainingCount) {
  const fault = {remainingCount};
  const {keyValueStore, tokenStore} = app.platform;
  const wrapRead =
    read =>
    (key = 'keychain') =>
      key === source && fault.remainingCount-- > 0 ? Promise.reject(READ_ERROR) : read(key);
  keyValueStore.getItem = wrapRead(keyValueStore.getItem);
  tokenStore.readTokens = wrapRead(tokenStore.readTokens);
  return fault;
}

/** Starts the app, and answers its storage error screen with the result of `getReadOptions`. */
async function startWithErrorScreen(getReadOptions) {
  const startPromise = app.start();
  await app.waitForState(state => state.session.status === 'unreadable');
  app.store.dispatch(stateReadRequested(getReadOptions()));
  await startPromise;
}

function expectReportedAndRestored(expectedPhase, expectedTexts) {
  expect(new Set(app.platform.crashReporter.errors.splice(0))).toEqual(new Set([READ_ERROR]));
  expect(app.select(selectSessionPhase)).toBe(expectedPhase);
  expect(app.select(selectQueuedMessages).map(({text}) => text)).toEqual(expectedTexts);
}

it.each(SOURCES)('retries and reports one failed read of %s', async source => {
  injectReadFailures(source, 1);

  await app.start();

  expectReportedAndRestored('member', [QUEUED_TEXT]);
});

it.each(SOURCES)(
  'overwrites nothing while %s stays unreadable, and restores it on Retry',
  async source => {
    const fault = injectReadFailures(source, Infinity);

    await startWithErrorScreen(() => {
      fault.remainingCount = 0;
      return {};
    });

    expectReportedAndRestored('member', [QUEUED_TEXT]);
  },
);

it.each([
  ['state.sendQueue', 'member', []],
  ['keychain', 'guest', [QUEUED_TEXT]],
])(
  'discards only %s when the user continues without it',
  async (source, expectedPhase, expectedTexts) => {
    injectReadFailures(source, Infinity);

    await startWithErrorScreen(() => ({isUnreadableDataDiscarded: true}));

    expectReportedAndRestored(expectedPhase, expectedTexts);
  },
);
