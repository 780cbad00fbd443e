import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import {endpoints, SECOND_MS} from '@nowish/contract';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Modal, Platform} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import App from '../../App';
import {createFakePlatform} from '../../dev/fakes/createFakePlatform';
import ApiClient from '../../src/services/ApiClient';
import HttpTransport from '../../src/services/HttpTransport';
import SocketClient from '../../src/services/SocketClient';
import {CITY, createResponses, CURRENT_USER, NOW_MS, PLAN} from './fixtures';

const LOCALE = {
  languageTags: ['en-GB'],
  countryCode: 'PT',
  timeZone: CITY.timeZone,
  uses24HourClock: true,
};
const NO_FREE_PEOPLE = {
  totalCount: 0,
  categoryCounts: {coffee: 0, nightlife: 0, sports: 0, other: 0},
};
let platform;

// With an empty Jest cache, the first render transpiles React Native's lazily loaded modules.
jest.setTimeout(180 * SECOND_MS);

beforeEach(() => jest.useFakeTimers({now: NOW_MS}));

afterEach(() => {
  const [error] = platform?.crashReporter.errors.splice(0) ?? [];
  if (error) throw error;
});

/** A string outside Text is an error on a phone, but renders in a browser. */
function assertStringsInsideText() {
  const strings = screen.UNSAFE_root.findAll(({type}) => type !== 'Text')
    .filter(node => !hasTextAncestor(node))
    .flatMap(({children}) => children.filter(child => typeof child === 'string'));
  if (strings.length > 0) throw new Error(`Strings outside Text: ${JSON.stringify(strings)}`);
}

function hasTextAncestor({parent}) {
  return parent !== null && (parent.type === 'Text' || hasTextAncestor(parent));
}

/** Runs the debounces, requests and animations that are due, and those that their renders start. */
export async function flushUpdates() {
  for (let step = 0; step < 4; step += 1)
    await act(() => jest.advanceTimersByTimeAsync(SECOND_MS / 4));
  assertStringsInsideText();
}

/** On iOS, a sheet applies its option only after the modal is dismissed. Android has no such event. */
export async function selectSheetOption(label) {
  const modal = screen.UNSAFE_getAllByType(Modal).find(({props}) => props.visible);
  fireEvent.press(screen.getByText(label));
  if (Platform.OS === 'ios') act(() => modal.props.onDismiss());
  await flushUpdates();
}

/** Replaces the network. The contract validates each response, so a fixture cannot drift from the API. */
function stubServer(responses) {
  const requestNames = [];
  let socketEvents;
  jest.spyOn(ApiClient.prototype, 'request').mockImplementation(async (endpoint, args) => {
    const name = Object.keys(endpoints).find(key => endpoints[key] === endpoint);
    requestNames.push(name);
    const response = responses[name];
    const body = typeof response === 'function' ? response(args) : response;
    return endpoint.response?.parse(body);
  });
  jest.spyOn(HttpTransport.prototype, 'send').mockResolvedValue(undefined);
  jest
    .spyOn(SocketClient.prototype, 'emit')
    .mockImplementation(async name => (name === 'subscribe_availability' ? NO_FREE_PEOPLE : {}));
  jest.spyOn(SocketClient.prototype, 'reconnect').mockImplementation(function () {
    socketEvents = this.events;
    socketEvents.emit('connected');
  });

  async function emitServerEvent(name, payload) {
    act(() => socketEvents.emit('received', {name, payload}));
    await flushUpdates();
  }

  return {requestNames, emitServerEvent};
}

function storeSlice(sliceName, data) {
  platform.keyValueStore.items.set(`state.${sliceName}`, JSON.stringify({version: 1, data}));
}

/**
 * Starts the whole app as after process death on `route`, with an empty cache. A null `user` is a
 * guest. An error that is left in `platform.crashReporter` fails the test.
 */
export async function renderApp(
  route,
  {user = CURRENT_USER, plan = PLAN, responses = {}, storedSlices = {}} = {},
) {
  const server = stubServer({...createResponses(user, plan), ...responses});
  platform = createFakePlatform({
    locale: LOCALE,
    position: {lat: CITY.lat, lng: CITY.lng, accuracyM: 10},
  });
  platform.tokenStore.tokens = user && {accessToken: 'access', refreshToken: 'refresh'};
  const signedInPhase = user?.displayName ? 'member' : 'profileSetup';
  storeSlice('session', {user});
  for (const [sliceName, data] of Object.entries(storedSlices)) storeSlice(sliceName, data);
  storeSlice('navigation', {
    pendingUrl: null,
    routesByPhase: {[user ? signedInPhase : 'guest']: [route]},
    backgroundedAtMs: NOW_MS,
  });

  render(
    <SafeAreaInsetsContext value={{top: 47, bottom: 34, left: 0, right: 0}}>
      <App platform={platform} />
    </SafeAreaInsetsContext>,
  );
  await flushUpdates();
  return {platform, ...server};
}
