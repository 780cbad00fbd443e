import {endpoints} from '@nowish/contract';
import {createFakePlatform} from '../../../dev/fakes/createFakePlatform';
import {MONTEVIDEO_POSITION} from '../../../dev/fakes/FakeDevice';
import {createI18n} from '../../../src/i18n';
import ApiClient from '../../../src/services/ApiClient';
import HttpTransport from '../../../src/services/HttpTransport';
import SocketClient from '../../../src/services/SocketClient';
import {probeFailed} from '../../../src/store/connectivity/slice';
import {createStore} from '../../../src/store/createStore';
import {selectSearchArea} from '../../../src/store/explore/selectors';
import {filtersChanged, mapMoved, viewportReset} from '../../../src/store/explore/slice';
import {selectDevicePosition, selectIsCityRequired} from '../../../src/store/location/selectors';
import {sessionStarted} from '../../../src/store/lifecycleActions';
import {CURRENT_USER, NOW_MS} from '../../support/fixtures';

const LISBON = {id: '2267057', name: 'Lisbon', lat: 38.725, lng: -9.15, timeZone: 'Europe/Lisbon'};

let stopSagas;
let listPlanPins;

// Fake timers cannot drive a real server, so requests are recorded and remain pending.
beforeEach(() => {
  jest.useFakeTimers({now: NOW_MS});
  listPlanPins = jest.fn();
  jest.spyOn(ApiClient.prototype, 'request').mockImplementation((endpoint, args) => {
    if (endpoint === endpoints.listPlanPins) listPlanPins(args);
    return new Promise(() => {});
  });
  jest.spyOn(HttpTransport.prototype, 'send').mockReturnValue(new Promise(() => {}));
  jest.spyOn(SocketClient.prototype, 'reconnect').mockImplementation(function () {
    this.events.emit('connected');
  });
});

afterEach(() => {
  stopSagas();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

async function startStore({city = null, lastKnownPosition = null, ...deviceState} = {}) {
  const platform = createFakePlatform(deviceState);
  const data = {permission: null, lastKnownPosition, nearestCity: null, recentCities: []};
  platform.keyValueStore.items.set('state.location', JSON.stringify({version: 1, data}));
  platform.keyValueStore.items.set(
    'state.session',
    JSON.stringify({version: 1, data: {user: {...CURRENT_USER, city: null, version: 0}}}),
  );
  const {store, startSagas} = createStore(platform, createI18n('en'));
  stopSagas = startSagas();
  await jest.advanceTimersByTimeAsync(0);
  store.dispatch(sessionStarted({...CURRENT_USER, city}));
  await jest.advanceTimersByTimeAsync(0);
  return {store, device: platform.device};
}

function getSearchedLatitudes() {
  return listPlanPins.mock.calls.map(([{lat}]) => lat);
}

describe('map movements', () => {
  it('searches at most once in 2 s, and always for the last position', async () => {
    const {store} = await startStore({city: LISBON});
    listPlanPins.mockClear();

    for (let lat = 0; lat < 10; lat += 1) {
      store.dispatch(mapMoved({lat, lng: 0, radius: 3}));
      await jest.advanceTimersByTimeAsync(300);
    }
    expect(getSearchedLatitudes()).toEqual([0, 6]);

    await jest.advanceTimersByTimeAsync(999);
    expect(getSearchedLatitudes()).toEqual([0, 6]);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(getSearchedLatitudes()).toEqual([0, 6, 9]);
  });

  it('discards a throttled movement when the map is recentred', async () => {
    const {store} = await startStore({city: LISBON});

    store.dispatch(mapMoved({lat: 1, lng: 0, radius: 3}));
    store.dispatch(mapMoved({lat: 2, lng: 0, radius: 3}));
    store.dispatch(viewportReset());
    await jest.advanceTimersByTimeAsync(5000);

    expect(getSearchedLatitudes()).toEqual([LISBON.lat, 1, LISBON.lat]);
  });

  it.each([
    [3, 10],
    [40, 40],
    [9000, 100],
  ])('searches a viewport of %d km with a radius of %d km', async (radius, expectedRadius) => {
    const {store} = await startStore({city: LISBON});

    store.dispatch(mapMoved({lat: 1, lng: 0, radius}));

    expect(listPlanPins).toHaveBeenLastCalledWith(
      expect.objectContaining({lat: 1, radius: expectedRadius}),
    );
  });

  it.each([2, 10, 25])('retains a chosen distance of %d km when the map moves', async radiusKm => {
    const {store} = await startStore({city: LISBON});

    store.dispatch(filtersChanged({radiusKm}));
    store.dispatch(mapMoved({lat: 1, lng: 0, radius: 40}));

    expect(selectSearchArea(store.getState())).toEqual({lat: 1, lng: 0, radius: radiusKm});
  });
});

describe('position fixes', () => {
  it('requires a city 10 s after requesting a fix that never arrives', async () => {
    const {store} = await startStore({position: null});

    await jest.advanceTimersByTimeAsync(9999);
    expect(selectIsCityRequired(store.getState())).toBe(false);
    await jest.advanceTimersByTimeAsync(1);
    expect(selectIsCityRequired(store.getState())).toBe(true);
  });

  it('searches a restored position at once, and requires a city when no fix confirms it', async () => {
    const {store} = await startStore({position: null, lastKnownPosition: {lat: 1, lng: 2}});
    expect(getSearchedLatitudes()).toEqual([1]);

    await jest.advanceTimersByTimeAsync(10_000);

    expect(selectIsCityRequired(store.getState())).toBe(true);
  });

  it('retains a restored position without a fix while offline', async () => {
    const {store} = await startStore({position: null, lastKnownPosition: {lat: 1, lng: 2}});

    store.dispatch(probeFailed());
    await jest.advanceTimersByTimeAsync(10_000);

    expect(selectSearchArea(store.getState())).toMatchObject({lat: 1, lng: 2});
  });

  it('searches the chosen city without waiting for a fix', async () => {
    await startStore({city: LISBON, position: null});

    expect(getSearchedLatitudes()).toEqual([LISBON.lat]);
  });

  it('repeats the search after the device moves 1 km, and not after 30 m', async () => {
    const {device} = await startStore();
    const {lat} = MONTEVIDEO_POSITION;

    for (const offset of [0.0003, 0.01]) {
      device.setState({position: {...MONTEVIDEO_POSITION, lat: lat + offset}});
      await jest.advanceTimersByTimeAsync(60_000);
    }

    expect(getSearchedLatitudes()).toEqual([lat, lat + 0.01]);
  });

  it('retains the search centre but not the position when a later fix times out', async () => {
    const {store, device} = await startStore();

    device.setState({position: null});
    await jest.advanceTimersByTimeAsync(70_000);

    expect(selectDevicePosition(store.getState())).toBeNull();
    expect(selectSearchArea(store.getState())).toMatchObject({lat: MONTEVIDEO_POSITION.lat});
  });
});
