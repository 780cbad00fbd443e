import {SECOND_MS, type SessionTokens} from '@nowish/contract';
import {createFakePlatform} from '../../fakes/createFakePlatform';
import type {DeviceState} from '../../fakes/FakeDevice';
import type {LaunchOptions} from '../launchOptions';
import BrowserMapView from '../map/BrowserMapView';
import BrowserDateTimePicker from './BrowserDateTimePicker';
import {BrowserFileGateway} from './BrowserFileGateway';
import {BrowserPhotoGateway} from './BrowserPhotoGateway';
import type {BrowserPlatform} from './BrowserPlatform';
import BrowserRefreshControl from './BrowserRefreshControl';
import {DeviceStorage} from './DeviceStorage';
import {installNetworkSwitch} from './installNetworkSwitch';
import {showPermissionPrompt} from './showPermissionPrompt';

declare const __APP_VERSION__: string;

const STATE_KEY = 'state';
const APP_KEY_PREFIX = 'app/';
const TOKENS_KEY = `${APP_KEY_PREFIX}tokens`;
const ITEM_KEY_PREFIX = `${APP_KEY_PREFIX}items/`;

const FRESH_INSTALL_STATE: Partial<DeviceState> = {
  pushToken: null,
  displayedNotifications: [],
  scheduledNotifications: [],
  handoffs: [],
  sharedFileName: null,
  hapticEffects: [],
};

async function openFileCache(cacheName: string, isFreshInstall = false): Promise<Cache> {
  if (isFreshInstall) await caches.delete(cacheName);
  return caches.open(cacheName);
}

function logNewNotifications(state: DeviceState, previousState: DeviceState): void {
  for (const notification of state.displayedNotifications) {
    if (!previousState.displayedNotifications.includes(notification)) {
      console.info('Notification displayed:', notification);
    }
  }
}

/** Extends the fakes with what a browser can do: durable storage, a map, photos and a real network. */
export function createBrowserPlatform(
  deviceId: string,
  {isFreshInstall, state}: LaunchOptions,
): BrowserPlatform {
  const storage = new DeviceStorage(deviceId);
  if (isFreshInstall) storage.deleteValues(APP_KEY_PREFIX);
  const fakePlatform = createFakePlatform({
    apiUrl: location.origin,
    appVersion: __APP_VERSION__,
    promptPermission: showPermissionPrompt,
    ...storage.readValue<DeviceState>(STATE_KEY),
  });
  const {device, pushGateway} = fakePlatform;
  device.subscribe(() => storage.writeValue(STATE_KEY, device.state));
  device.subscribe(logNewNotifications);
  device.setState({isForeground: true, ...(isFreshInstall && FRESH_INSTALL_STATE), ...state});
  setInterval(() => pushGateway.fireDueNotifications(Date.now()), SECOND_MS);
  installNetworkSwitch(device);

  return {
    ...fakePlatform,
    MapView: BrowserMapView,
    DateTimePicker: BrowserDateTimePicker,
    RefreshControl: BrowserRefreshControl,
    photoGateway: new BrowserPhotoGateway(),
    fileGateway: new BrowserFileGateway(device, openFileCache(storage.prefix, isFreshInstall)),
    tokenStore: {
      readTokens: () => Promise.resolve(storage.readValue<SessionTokens>(TOKENS_KEY)),
      writeTokens: tokens => Promise.resolve(storage.writeValue(TOKENS_KEY, tokens)),
      clearTokens: () => Promise.resolve(storage.deleteValues(TOKENS_KEY)),
    },
    keyValueStore: {
      getItem: key => Promise.resolve(storage.readValue<string>(ITEM_KEY_PREFIX + key)),
      setItem: (key, value) => Promise.resolve(storage.writeValue(ITEM_KEY_PREFIX + key, value)),
    },
    // A crash report becomes an uncaught error of the page, which also fails an end-to-end test.
    crashReporter: {reportError: error => window.reportError(error)},
  };
}
