import {DAY_MS, endpoints, HOUR_MS, MINUTE_MS} from '@nowish/contract';
import {
  createTestPlan,
  createTestUser,
  createTestUsers,
  setUpTestServer,
  waitUntil,
} from '../../../server/__tests__/support';
import {selectFeedItems} from '../../../src/store/explore/feedSelectors';
import {
  selectEmptyReason,
  selectMatchingPins,
  selectResultCount,
  selectSearchStatus,
} from '../../../src/store/explore/resultSelectors';
import {selectSearchTimeZone} from '../../../src/store/explore/selectors';
import {
  filtersChanged,
  refreshRequested,
  viewportChanged,
  visiblePlansChanged,
} from '../../../src/store/explore/slice';
import {resyncRequested} from '../../../src/store/lifecycleActions';
import {selectPlan} from '../../../src/store/plans/selectors';
import {setUpTestApps} from '../../support/testApp';

const server = setUpTestServer();
const startTestApp = setUpTestApps(server);

// Each test has its own area, 2° east of the previous one.
const center = {lat: -34.9, lng: -56};
beforeEach(() => {
  center.lng += 2;
});

async function postPlan({latOffset = 0, startOffsetMs = HOUR_MS, host, ...overrides} = {}) {
  return createTestPlan(host ?? (await createTestUser(server)), {
    place: {name: 'Corner Café', lat: center.lat + latOffset, lng: center.lng},
    startAt: server.clock.getTimestamp(startOffsetMs),
    ...overrides,
  });
}

/** Posts plans that start a minute apart. The last one has the earliest end. */
async function postPlans(count) {
  const hosts = await createTestUsers(server, count);
  const plans = hosts.map((host, index) =>
    postPlan({host, startOffsetMs: index * MINUTE_MS, durationMin: index === count - 1 ? 30 : 360}),
  );
  return (await Promise.all(plans)).map(({id}) => id);
}

function waitForResult(app) {
  return app.waitForState(
    state => selectSearchStatus(state) === 'loaded' && !state.explore.isRefreshing,
  );
}

async function startExplore(user?) {
  const app = await startTestApp({
    user: user ?? (await createTestUser(server)),
    position: {...center, accuracyM: 10},
  });
  await app.waitForState(
    state => Math.abs(state.device.nowMs - server.clock.now().getTime()) < MINUTE_MS,
  );
  app.store.dispatch(refreshRequested());
  await waitForResult(app);
  return app;
}

function selectFeedPlanIds(state) {
  return selectFeedItems(state).filter(item => typeof item === 'string');
}

function showPlans(app, planIds) {
  app.store.dispatch(visiblePlansChanged({listKey: 'test', planIds}));
}

function getPlanRequests(app) {
  return app.proxy.requestLog.filter(line => line.includes('/plans'));
}

async function expectPlanIds(app, expectedIds) {
  await app.waitForState(state => selectResultCount(state) === expectedIds.length);
  expect(app.select(selectFeedPlanIds)).toEqual(expectedIds);
  expect(app.select(selectMatchingPins).map(({id}) => id)).toEqual(expectedIds);
}

describe('search', () => {
  it('lists joinable and own plans in range by start time, and full plans on request', async () => {
    const [user, other] = await createTestUsers(server, 2);
    const openPlan = await postPlan({startOffsetMs: 3 * HOUR_MS});
    const startedPlan = await postPlan({startOffsetMs: -MINUTE_MS});
    const joinedPlan = await postPlan({capacity: 2, attendees: [user]});
    const fullPlan = await postPlan({capacity: 2, attendees: [other], startOffsetMs: 2 * HOUR_MS});
    await postPlan({latOffset: 0.1});
    const app = await startExplore(user);
    await expectPlanIds(app, [startedPlan.id, joinedPlan.id, openPlan.id]);

    app.store.dispatch(filtersChanged({includeFull: true}));

    await expectPlanIds(app, [startedPlan.id, joinedPlan.id, fullPlan.id, openPlan.id]);
  });

  it.each([{category: 'sports'}, {time: 'today'}, {radiusKm: 2}])(
    'applies %j at once with no request, also offline, and discards nothing',
    async filter => {
      const expectedPlan = await postPlan({category: 'sports'});
      const otherPlan = await postPlan({latOffset: 0.05, startOffsetMs: 2 * DAY_MS});
      const app = await startExplore();
      app.proxy.requestLog.length = 0;

      app.store.dispatch(filtersChanged(filter));
      showPlans(app, [expectedPlan.id]);
      expect(app.select(selectFeedPlanIds)).toEqual([expectedPlan.id]);
      const attendee = await createTestUser(server);
      await attendee.fetchBody(endpoints.joinPlan, {params: {planId: expectedPlan.id}});
      await app.waitForState(state => selectPlan(state, expectedPlan.id).goingCount === 2);
      expect(getPlanRequests(app)).toEqual([]);

      app.setOnline(false);
      await app.waitForState(state => selectSearchStatus(state) === 'offline');
      await expectPlanIds(app, [expectedPlan.id]);
      app.store.dispatch(filtersChanged({category: null, time: 'any', radiusKm: null}));
      await expectPlanIds(app, [expectedPlan.id, otherPlan.id]);
    },
  );

  it('ignores a response for the previous area that arrives last', async () => {
    await postPlan({latOffset: 0.5});
    const plan = await postPlan();
    const app = await startExplore();
    const releaseCallbacks = [];
    app.proxy.interceptResponse = line =>
      line.includes('radius=11') && new Promise(resolve => releaseCallbacks.push(resolve));

    app.store.dispatch(viewportChanged({...center, lat: center.lat + 0.5, radius: 11}));
    await waitUntil(() => releaseCallbacks.length === 2);
    app.store.dispatch(viewportChanged({...center, radius: 12}));
    await waitForResult(app);
    releaseCallbacks.forEach(release => release());
    const laterPlan = await postPlan({startOffsetMs: 2 * HOUR_MS});

    await expectPlanIds(app, [plan.id, laterPlan.id]);
    expect(app.select(selectSearchStatus)).toBe('loaded');
  });

  it('fetches the pins within 50 km for an empty result', async () => {
    const distantPlan = await postPlan({latOffset: 0.2});
    const app = await startExplore();

    await app.waitForState(state => state.explore.widerPins.length > 0);

    expect(app.select(selectEmptyReason)).toBe('noPlans');
    expect(app.store.getState().explore.widerPins).toMatchObject([{id: distantPlan.id}]);
  });

  it('lists every match, and loads the plans after the first page in one request', async () => {
    const planIds = await postPlans(55);
    const app = await startExplore();
    await expectPlanIds(app, planIds);
    expect(app.select(selectPlan, planIds[50])).toBeUndefined();
    app.proxy.requestLog.length = 0;

    showPlans(app, planIds.slice(48, 52));

    await app.waitForState(state => selectPlan(state, planIds[54]));
    expect(getPlanRequests(app)).toEqual([expect.stringContaining('/plans/batch')]);
  });

  it('loads the plans that a filter hides', async () => {
    const app = await startExplore();
    app.store.dispatch(filtersChanged({category: 'sports'}));
    const plan = await postPlan({capacity: 2, attendees: [await createTestUser(server)]});

    app.store.dispatch(refreshRequested());
    await waitForResult(app);

    expect(app.select(selectPlan, plan.id)).toMatchObject({pitch: plan.pitch});
  });

  it.each([
    [1, ['/plans/pins']],
    [2, ['/plans/pins', '/plans']],
  ])(
    'resynchronises an area with one held and %d new plans through %j',
    async (newCount, expectedPaths) => {
      await postPlan();
      const app = await startExplore();
      await postPlans(newCount);
      await app.waitForState(state => selectResultCount(state) === 1 + newCount);
      app.proxy.requestLog.length = 0;

      app.store.dispatch(resyncRequested(['plans']));
      await app.waitForState(state => !state.explore.isSearching);

      expect(app.proxy.requestLog.flatMap(line => / (\/plans[^?]*)/.exec(line)?.[1] ?? [])).toEqual(
        expectedPaths,
      );
    },
  );

  it('takes the time zone of the plans on a map that is moved far away', async () => {
    const tokyo = {lat: 35.68, lng: 139.77};
    await postPlan({place: {name: 'Station Café', ...tokyo}});
    const app = await startExplore();

    app.store.dispatch(viewportChanged({...tokyo, radius: 10}));
    await waitForResult(app);

    expect(app.select(selectSearchTimeZone)).toBe('Asia/Tokyo');
  });

  it('pins a plan with a hidden place at its cell, and at its place for the host', async () => {
    const host = await createTestUser(server);
    const [app, hostApp] = [await startExplore(), await startExplore(host)];

    await postPlan({host, audience: 'approval'});

    const pin = await app.waitForState(state => selectMatchingPins(state)[0]);
    expect(pin.isPlaceHidden).toBe(true);
    expect(pin.lat).not.toBe(center.lat);
    expect(
      await hostApp.waitForState(state =>
        selectMatchingPins(state).find(({isPlaceHidden}) => !isPlaceHidden),
      ),
    ).toMatchObject(center);
  });
});

describe('live updates', () => {
  it('receives a new plan whole only once it is visible, with no request', async () => {
    const firstPlan = await postPlan();
    const app = await startExplore();
    app.proxy.requestLog.length = 0;

    const {id: planId, pitch} = await postPlan({startOffsetMs: 2 * HOUR_MS});
    await expectPlanIds(app, [firstPlan.id, planId]);
    expect(app.select(selectPlan, planId)).toBeUndefined();
    showPlans(app, [planId]);

    expect(await app.waitForState(state => selectPlan(state, planId))).toMatchObject({pitch});
    expect(getPlanRequests(app)).toEqual([]);
  });

  it('follows a plan that is posted, filled, reopened and cancelled', async () => {
    const [host, attendee] = await createTestUsers(server, 2);
    const app = await startExplore();

    const {id: planId} = await postPlan({host, capacity: 2});
    await expectPlanIds(app, [planId]);
    await attendee.fetchBody(endpoints.joinPlan, {params: {planId}});
    await expectPlanIds(app, []);
    await attendee.fetchBody(endpoints.leavePlan, {params: {planId}});
    await expectPlanIds(app, [planId]);
    await host.fetchBody(endpoints.cancelPlan, {params: {planId}});
    await expectPlanIds(app, []);
  });

  it('removes a plan that moves out of the area', async () => {
    const host = await createTestUser(server);
    const {id: planId} = await postPlan({host});
    const app = await startExplore();
    await expectPlanIds(app, [planId]);

    const place = {name: 'Far Café', lat: center.lat + 1, lng: center.lng};
    await host.fetchBody(endpoints.updatePlan, {params: {planId}, body: {place}});

    await expectPlanIds(app, []);
  });

  it('removes the plan of a host who blocks the viewer', async () => {
    const [host, user] = await createTestUsers(server, 2);
    const plan = await postPlan({host});
    const app = await startExplore(user);
    await expectPlanIds(app, [plan.id]);

    await host.fetchBody(endpoints.blockUser, {params: {userId: user.id}});

    await expectPlanIds(app, []);
  });

  it('removes a plan whose attendee blocks the viewer', async () => {
    const [attendee, user] = await createTestUsers(server, 2);
    const plan = await postPlan({attendees: [attendee]});
    const app = await startExplore(user);
    await expectPlanIds(app, [plan.id]);

    await attendee.fetchBody(endpoints.blockUser, {params: {userId: user.id}});

    await expectPlanIds(app, []);
  });

  it('retains a posted plan when an older search response arrives after it', async () => {
    const firstPlan = await postPlan();
    const app = await startExplore();
    const releaseCallbacks = [];
    app.proxy.interceptResponse = line =>
      line.includes('radius=') && new Promise(resolve => releaseCallbacks.push(resolve));
    app.store.dispatch(refreshRequested());
    await waitUntil(() => releaseCallbacks.length === 2);

    const secondPlan = await postPlan({startOffsetMs: 2 * HOUR_MS});
    await expectPlanIds(app, [firstPlan.id, secondPlan.id]);
    releaseCallbacks.forEach(release => release());
    await waitForResult(app);

    expect(app.select(selectFeedPlanIds)).toEqual([firstPlan.id, secondPlan.id]);
  });

  it('removes ended plans by the clock alone, on an unloaded page too', async () => {
    const planIds = await postPlans(51);
    const state = (await startExplore()).store.getState();
    const getStateAfter = durationMs => ({
      ...state,
      device: {...state.device, nowMs: state.device.nowMs + durationMs},
    });

    expect(selectMatchingPins(state)).toHaveLength(51);
    expect(selectMatchingPins(getStateAfter(2 * HOUR_MS)).map(({id}) => id)).toEqual(
      planIds.slice(0, 50),
    );
    expect(selectFeedPlanIds(getStateAfter(8 * HOUR_MS))).toEqual([]);
  });
});

it('restores the filters and plans on an offline cold start, and resynchronises online', async () => {
  const cachedPlan = await postPlan({category: 'sports'});
  await postPlan({category: 'coffee'});
  const app = await startExplore();
  app.store.dispatch(filtersChanged({category: 'sports'}));
  await waitUntil(async () =>
    (await app.platform.keyValueStore.getItem('state.explore')).includes('sports'),
  );

  app.setOnline(false);
  const missedPlan = await postPlan({category: 'sports', startOffsetMs: 2 * HOUR_MS});
  await app.start();

  expect(app.select(selectFeedPlanIds)).toEqual([cachedPlan.id]);
  await app.waitForState(state => selectSearchStatus(state) === 'offline');
  app.setOnline(true);
  await expectPlanIds(app, [cachedPlan.id, missedPlan.id]);
});
