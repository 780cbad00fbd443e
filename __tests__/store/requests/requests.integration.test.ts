import {
  createTestPlan,
  createTestUser,
  setUpTestServer,
  waitUntil,
} from '../../../server/__tests__/support';
import {noticeActionPressed} from '../../../src/store/notices/slice';
import {api} from '../../../src/store/requests/api';
import {selectPlan} from '../../../src/store/plans/selectors';
import {selectRequestEntry} from '../../../src/store/requests/selectors';
import {commandRequested, queryRequested} from '../../../src/store/requests/slice';
import {setUpTestApps} from '../../support/testApp';

const server = setUpTestServer();
const startTestApp = setUpTestApps(server);
let user, app;

beforeEach(async () => {
  user = await createTestUser(server);
  app = await startTestApp({user});
});

function dispatchJoin(planId) {
  app.store.dispatch(commandRequested({request: api.joinPlan, args: {planId}, key: 'join'}));
}

it('sends one request for a command that is dispatched twice', async () => {
  const plan = await createTestPlan(await createTestUser(server));

  dispatchJoin(plan.id);
  dispatchJoin(plan.id);
  await app.waitForState(state => !selectRequestEntry(state, 'join').pendingId);

  expect(app.proxy.requestLog.filter(line => line.includes('/join'))).toHaveLength(1);
  expect(app.select(selectPlan, plan.id).goingCount).toBe(2);
});

it('shows the message of a permanent failure without Retry', async () => {
  const plan = await createTestPlan(await createTestUser(server), {
    capacity: 2,
    attendees: [await createTestUser(server)],
  });

  dispatchJoin(plan.id);

  expect(await app.waitForState(state => state.notices.current)).toEqual({
    id: expect.any(String),
    message: 'This plan just filled up',
  });
});

it('repeats a command when Retry is pressed after a network failure', async () => {
  const plan = await createTestPlan(await createTestUser(server));
  app.setOnline(false);
  dispatchJoin(plan.id);
  const notice = await app.waitForState(state => state.notices.current);

  app.setOnline(true);
  app.store.dispatch(noticeActionPressed());

  await app.waitForState(state => selectPlan(state, plan.id)?.rsvpState === 'going');
  expect(notice.actionLabel).toBe('Retry');
});

it('ignores the response of a query that a newer one with the same key superseded', async () => {
  const query = queryRequested({request: api.listOwnPlans, args: {role: 'hosting'}, key: 'own'});
  let releaseResponse;
  app.proxy.interceptResponse = requestLine =>
    requestLine.includes('role=hosting') &&
    !releaseResponse &&
    new Promise(resolve => (releaseResponse = resolve));
  app.store.dispatch(query);
  await waitUntil(() => releaseResponse);
  await createTestPlan(user);
  app.store.dispatch(query);
  await app.waitForState(state => selectRequestEntry(state, 'own').result);

  releaseResponse();
  await app.runRequest(api.getCurrentUser);

  expect(app.select(selectRequestEntry, 'own').result.items).toHaveLength(1);
});
