import {endpoints, SECOND_MS} from '@nowish/contract';
import {createFakePlatform} from '../../../dev/fakes/createFakePlatform';
import {createI18n} from '../../../src/i18n';
import ApiClient from '../../../src/services/ApiClient';
import ApiError from '../../../src/services/ApiError';
import HttpTransport from '../../../src/services/HttpTransport';
import SocketClient from '../../../src/services/SocketClient';
import {chatFocused} from '../../../src/store/chat/slice';
import {probeFailed, serverResponded, transportFailed} from '../../../src/store/connectivity/slice';
import {createStore} from '../../../src/store/createStore';
import {foregroundChanged} from '../../../src/store/device/slice';
import {api} from '../../../src/store/requests/api';
import {queryRequested} from '../../../src/store/requests/slice';
import {sessionStarted} from '../../../src/store/lifecycleActions';
import {sessionExpired} from '../../../src/store/session/slice';
import {
  getServerEventAction,
  socketConnected,
  socketDisconnected,
} from '../../../src/store/socket/slice';
import {CURRENT_USER, NOW_MS, PLAN} from '../../support/fixtures';

const RESYNC_ENDPOINTS = [
  endpoints.getCurrentUser,
  endpoints.listChats,
  endpoints.listNotifications,
  endpoints.listPlanPins,
  endpoints.listNearbyPlans,
];
const DISCONNECTION = socketDisconnected({isRejected: false});

let store, stopSagas, request, reconnect;

// Requests remain pending, and the socket connects only when a test dispatches `socketConnected`.
beforeEach(async () => {
  jest.useFakeTimers({now: NOW_MS});
  request = jest.spyOn(ApiClient.prototype, 'request').mockReturnValue(new Promise(() => {}));
  jest.spyOn(HttpTransport.prototype, 'send').mockReturnValue(new Promise(() => {}));
  reconnect = jest.spyOn(SocketClient.prototype, 'reconnect').mockReturnValue();
  const runtime = createStore(createFakePlatform(), createI18n('en'));
  store = runtime.store;
  stopSagas = runtime.startSagas();
  await jest.advanceTimersByTimeAsync(0);
  await dispatchActions(sessionStarted(CURRENT_USER));
});

afterEach(() => {
  stopSagas();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

async function dispatchActions(...actions) {
  for (const action of actions) {
    store.dispatch(action);
    await jest.advanceTimersByTimeAsync(10);
  }
}

function countRequests(endpoint) {
  return request.mock.calls.filter(([calledEndpoint]) => calledEndpoint === endpoint).length;
}

function expectResyncCount(expectedCount) {
  expect(RESYNC_ENDPOINTS.map(countRequests)).toEqual(RESYNC_ENDPOINTS.map(() => expectedCount));
}

async function completeStart() {
  await dispatchActions(socketConnected());
  request.mockClear();
}

describe.each([
  ['a start', 1, null],
  ['a second sign-in', 1, [sessionExpired(), sessionStarted(CURRENT_USER)]],
  ['regained connectivity', 10, [DISCONNECTION, probeFailed(), serverResponded(0)]],
  [
    'a return to the foreground',
    1,
    [foregroundChanged(false), DISCONNECTION, foregroundChanged(true)],
  ],
  [
    'a return to the foreground with regained connectivity',
    1,
    [
      foregroundChanged(false),
      DISCONNECTION,
      probeFailed(),
      foregroundChanged(true),
      serverResponded(0),
    ],
  ],
])('after %s', (_name, waitSeconds, actions) => {
  beforeEach(async () => {
    if (!actions) return;
    await completeStart();
    await dispatchActions(...actions);
  });

  it('fetches once, after the socket connects', async () => {
    expectResyncCount(0);

    await dispatchActions(socketConnected());
    await jest.advanceTimersByTimeAsync(12 * SECOND_MS);

    expectResyncCount(1);
  });

  it(`fetches after ${waitSeconds} s without a socket, and again when it connects`, async () => {
    await jest.advanceTimersByTimeAsync(waitSeconds * SECOND_MS);
    expectResyncCount(1);

    await dispatchActions(socketConnected());
    expectResyncCount(2);
  });
});

it('sends the query of a screen before the socket connects', async () => {
  await dispatchActions(
    queryRequested({request: api.getPlan, args: {planId: PLAN.id}, key: 'plan'}),
  );

  expect(countRequests(endpoints.getPlan)).toBe(1);
});

it.each([['an open chat', endpoints.listMessages, [chatFocused(PLAN.id)]]])(
  'fetches %s before the socket connects, and again after',
  async (_name, endpoint, actions) => {
    jest.spyOn(SocketClient.prototype, 'emit').mockResolvedValue({});

    await dispatchActions(...actions);
    expect(countRequests(endpoint)).toBe(1);

    await jest.advanceTimersByTimeAsync(2 * SECOND_MS);
    expect(countRequests(endpoint)).toBe(1);

    await dispatchActions(socketConnected());
    expect(countRequests(endpoint)).toBe(2);
  },
);

it('fetches at once on a return to the foreground with a connected socket', async () => {
  await completeStart();

  await dispatchActions(foregroundChanged(false), foregroundChanged(true));

  expectResyncCount(1);
});

it("answers the server's resync after a random delay, for its scopes only", async () => {
  await completeStart();
  jest.spyOn(Math, 'random').mockReturnValueOnce(0.5);

  await dispatchActions(
    getServerEventAction('resync')({scopes: ['chats'], maxDelayMs: 10 * SECOND_MS}),
  );
  await jest.advanceTimersByTimeAsync(4 * SECOND_MS);
  expectResyncCount(0);

  await jest.advanceTimersByTimeAsync(SECOND_MS);
  expect(RESYNC_ENDPOINTS.filter(countRequests)).toEqual([endpoints.listChats]);
});

it('fetches the availability counts once per connection and per resync', async () => {
  const emit = jest.spyOn(SocketClient.prototype, 'emit').mockReturnValue(new Promise(() => {}));
  const countSubscriptions = () =>
    emit.mock.calls.filter(([name]) => name === 'subscribe_availability').length;
  await completeStart();
  expect(countSubscriptions()).toBe(1);

  await dispatchActions(DISCONNECTION, socketConnected());
  expect(countSubscriptions()).toBe(2);

  await dispatchActions(getServerEventAction('resync')({scopes: ['notifications'], maxDelayMs: 0}));
  expect(countSubscriptions()).toBe(3);

  emit.mockResolvedValue({scopes: []});
  const restart = getServerEventAction('restarting')({resumeToken: 'token'});
  await dispatchActions(restart, DISCONNECTION, socketConnected());
  expect(countSubscriptions()).toBe(4);
});

it('repeats the requests that failed offline once, after the socket connects', async () => {
  request.mockRejectedValue(new ApiError({code: 'NETWORK_ERROR', message: 'No connection'}));
  await dispatchActions(sessionExpired(), sessionStarted(CURRENT_USER), probeFailed());
  await jest.advanceTimersByTimeAsync(5 * SECOND_MS);
  request.mockClear().mockReturnValue(new Promise(() => {}));

  await dispatchActions(serverResponded(0), socketConnected());

  expectResyncCount(1);
  expect(countRequests(endpoints.reverseGeocode)).toBe(1);
});

describe('a socket that connects while the app is offline', () => {
  beforeEach(async () => {
    await completeStart();
    await dispatchActions(DISCONNECTION, probeFailed(), socketConnected());
    reconnect.mockClear();
  });

  it('is retained at the next response, without a second fetch', async () => {
    await dispatchActions(serverResponded(0));
    await jest.advanceTimersByTimeAsync(5 * SECOND_MS);

    expect(reconnect).not.toHaveBeenCalled();
    expectResyncCount(1);
  });

  it('is replaced when a request fails before the next response', async () => {
    await dispatchActions(transportFailed(), serverResponded(0));

    expect(reconnect).toHaveBeenCalledTimes(1);
  });
});

describe('after an announced restart', () => {
  const RESTART = [getServerEventAction('restarting')({resumeToken: 'token'}), DISCONNECTION];
  let resumeResult;

  beforeEach(async () => {
    resumeResult = Promise.resolve({scopes: []});
    jest
      .spyOn(SocketClient.prototype, 'emit')
      .mockImplementation(name => (name === 'resume' ? resumeResult : new Promise(() => {})));
    await completeStart();
  });

  it('fetches nothing if the server names no scope', async () => {
    await dispatchActions(...RESTART, socketConnected());

    expectResyncCount(0);
  });

  it('fetches everything if a request failed meanwhile, even with a response', async () => {
    request.mockRejectedValueOnce(new ApiError({code: 'SERVICE_UNAVAILABLE', message: ''}));
    const query = queryRequested({request: api.getPlan, args: {planId: PLAN.id}, key: 'plan'});

    await dispatchActions(...RESTART, query, socketConnected());

    expectResyncCount(1);
  });

  it('fetches everything if a second restart interrupts the resumption', async () => {
    resumeResult = new Promise(() => {});

    await dispatchActions(...RESTART, socketConnected(), ...RESTART, socketConnected());

    expectResyncCount(1);
  });
});
