import {endpoints} from '@nowish/contract';
import {createTestUser, setUpTestServer, waitUntil} from '../../../server/__tests__/support';
import {selectSearchArea} from '../../../src/store/explore/selectors';
import {mapMoved} from '../../../src/store/explore/slice';
import {
  selectDevicePosition,
  selectIsCityRequired,
  selectLastCity,
  selectLocationProblem,
  selectRecentCities,
  selectSuggestedCity,
} from '../../../src/store/location/selectors';
import {setUpTestApps} from '../../support/testApp';

const LISBON_ID = '2267057';
const PORTO_POSITION = {lat: 41.14961, lng: -8.61099, accuracyM: 10};

const server = setUpTestServer({hasPlaceIndex: true});
const startTestApp = setUpTestApps(server);

function reopenApp(app, deviceState) {
  app.platform.device.setState({isForeground: false, ...deviceState});
  app.platform.device.setState({isForeground: true});
}

it('searches around an approximate position, names its city and saves it rounded', async () => {
  const user = await createTestUser(server);
  const app = await startTestApp({user, position: {...PORTO_POSITION, accuracyM: 3000}});

  expect(await app.waitForState(selectLastCity)).toMatchObject({name: 'Porto'});
  expect(app.select(selectSearchArea)).toEqual({lat: 41.14961, lng: -8.61099, radius: 10});
  const row = await waitUntil(() =>
    server.database
      .selectFrom('users')
      .selectAll()
      .where('id', '=', user.id)
      .where('lastLat', 'is not', null)
      .executeTakeFirst(),
  );
  expect(row).toMatchObject({lastLat: 41.15, lastLng: -8.61});
});

it('reports the position again only after it has changed', async () => {
  const app = await startTestApp({user: await createTestUser(server), position: PORTO_POSITION});
  await waitUntil(() =>
    app.platform.keyValueStore.items.get('state.location')?.includes('"reportedPosition":{'),
  );
  app.proxy.requestLog.length = 0;

  await app.start();
  await app.waitForState(selectDevicePosition);
  expect(app.select(selectLastCity)).toMatchObject({name: 'Porto'});
  reopenApp(app, {position: {lat: 38.72, lng: -9.14, accuracyM: 10}});
  await app.waitForState(state => state.location.reportedPosition?.lat === 38.72);

  expect(app.proxy.requestLog.filter(line => /reverse|^PATCH/.test(line))).toHaveLength(2);
});

describe.each(['denied', 'blocked', 'servicesDisabled'])('with location %s', locationPermission => {
  it('requires a city when none is chosen', async () => {
    const app = await startTestApp({user: await createTestUser(server), locationPermission});

    await app.waitForState(selectIsCityRequired);

    expect(app.select(selectLocationProblem)).toBe(locationPermission);
  });

  it('searches the chosen city and has no position', async () => {
    const user = await createTestUser(server, {cityId: LISBON_ID});
    const app = await startTestApp({user, locationPermission});

    await app.waitForState(selectLocationProblem);

    expect(app.select(selectSearchArea).lat).toBeCloseTo(38.72, 1);
    expect(app.select(selectDevicePosition)).toBeNull();
    expect(app.select(selectIsCityRequired)).toBe(false);
  });
});

it.each([
  [null, 1],
  [LISBON_ID, 0],
])('with cityId %s prompts for permission %d times', async (cityId, expectedCount) => {
  const promptPermission = jest.fn().mockResolvedValue(false);
  const user = await createTestUser(server, {cityId});
  const app = await startTestApp({user, locationPermission: 'undetermined', promptPermission});

  await app.waitForState(selectLocationProblem);

  expect(promptPermission).toHaveBeenCalledTimes(expectedCount);
});

it('prompts again, instead of requiring a city, after a one-time grant expires', async () => {
  const promptPermission = jest.fn().mockResolvedValue(true);
  const app = await startTestApp({user: await createTestUser(server), promptPermission});
  await app.waitForState(selectDevicePosition);
  const cityRequirements = new Set();
  app.store.subscribe(() => cityRequirements.add(app.select(selectIsCityRequired)));

  reopenApp(app, {locationPermission: 'undetermined', position: PORTO_POSITION});
  await app.waitForState(state => selectDevicePosition(state)?.lat === PORTO_POSITION.lat);

  expect(promptPermission).toHaveBeenCalledTimes(1);
  expect([...cityRequirements]).toEqual([false]);
});

it('follows a permission that is granted and then withdrawn in system settings', async () => {
  const app = await startTestApp({
    user: await createTestUser(server),
    locationPermission: 'blocked',
  });
  await app.waitForState(selectIsCityRequired);

  reopenApp(app, {locationPermission: 'granted'});
  await app.waitForState(selectSearchArea);
  reopenApp(app, {locationPermission: 'blocked'});
  await app.waitForState(selectIsCityRequired);

  expect(app.store.getState().location).toMatchObject({position: null, lastKnownPosition: null});
});

it.each([
  [PORTO_POSITION, 'Porto'],
  [{lat: 38.8, lng: -9.38, accuracyM: 10}, undefined],
])('with Lisbon chosen and the device at %j suggests %s', async (position, expectedName) => {
  const app = await startTestApp({
    user: await createTestUser(server, {cityId: LISBON_ID}),
    position,
  });

  await app.waitForState(state => state.location.nearestCity);

  expect(app.select(selectSuggestedCity)?.name).toBe(expectedName);
});

it('recentres a moved map on a city that another device chooses, and lists it as recent', async () => {
  const user = await createTestUser(server);
  const app = await startTestApp({user});
  app.store.dispatch(mapMoved({lat: 1, lng: 1, radius: 3}));

  const {city} = await user.fetchBody(endpoints.updateCurrentUser, {body: {cityId: LISBON_ID}});

  await app.waitForState(state => selectSearchArea(state)?.lat === city.lat);
  expect(app.select(selectRecentCities)).toEqual([city]);
});
