import type {AppConfig} from '../../src/config/AppConfig';
import type {PlatformServices} from '../../src/platform/PlatformServices';
import {FakeAppearanceGateway} from './FakeAppearanceGateway';
import {FakeBackgroundRefreshGateway} from './FakeBackgroundRefreshGateway';
import {FakeDateTimePicker, FakeMapView, FakeRefreshControl} from './fakeComponents';
import {FakeCrashReporter} from './FakeCrashReporter';
import {FakeDevice, type DeviceState, type PermissionPrompt} from './FakeDevice';
import {FakeFileGateway, type FakeFileSystem} from './FakeFileGateway';
import {FakeLinkingGateway} from './FakeLinkingGateway';
import {FakeLocationGateway} from './FakeLocationGateway';
import {FakePhotoGateway} from './FakePhotoGateway';
import {FakePushGateway} from './FakePushGateway';
import {FakeShareGateway} from './FakeShareGateway';
import {FakeKeyValueStore, FakeTokenStore} from './FakeStores';

export interface FakePlatform extends PlatformServices {
  device: FakeDevice;
  appearanceGateway: FakeAppearanceGateway;
  locationGateway: FakeLocationGateway;
  photoGateway: FakePhotoGateway;
  pushGateway: FakePushGateway;
  backgroundRefreshGateway: FakeBackgroundRefreshGateway;
  linkingGateway: FakeLinkingGateway;
  fileGateway: FakeFileGateway;
  tokenStore: FakeTokenStore;
  keyValueStore: FakeKeyValueStore;
  crashReporter: FakeCrashReporter;
}

export interface FakePlatformOptions extends Partial<DeviceState>, Partial<AppConfig> {
  /** Resolves a system permission prompt. The default grants the permission. */
  promptPermission?: PermissionPrompt;
}

function getReportedConnectivity(state: DeviceState): boolean {
  return state.reportedConnectivity ?? state.isConnected;
}

/** Creates an in-memory device. It needs no DOM and starts no timer. */
export function createFakePlatform({
  apiUrl = 'https://api.nowish.test',
  appVersion = '1.0.0',
  promptPermission,
  ...initialState
}: FakePlatformOptions = {}): FakePlatform {
  const device = new FakeDevice(initialState, promptPermission);
  const files: FakeFileSystem = new Map();
  return {
    device,
    config: {apiUrl, appVersion},
    MapView: FakeMapView,
    DateTimePicker: FakeDateTimePicker,
    RefreshControl: FakeRefreshControl,
    appearanceGateway: new FakeAppearanceGateway(),
    locationGateway: new FakeLocationGateway(device),
    photoGateway: new FakePhotoGateway(files),
    pushGateway: new FakePushGateway(device),
    backgroundRefreshGateway: new FakeBackgroundRefreshGateway(device),
    linkingGateway: new FakeLinkingGateway(device),
    shareGateway: new FakeShareGateway(device),
    fileGateway: new FakeFileGateway(device, files),
    hapticsGateway: {
      play: effect => device.setState({hapticEffects: [...device.state.hapticEffects, effect]}),
    },
    tokenStore: new FakeTokenStore(),
    keyValueStore: new FakeKeyValueStore(),
    crashReporter: new FakeCrashReporter(),
    networkMonitor: {
      subscribe: listener => {
        // NetInfo also reports the current state to each new subscriber.
        void Promise.resolve().then(() => listener(getReportedConnectivity(device.state)));
        return device.subscribeToValue(getReportedConnectivity, listener);
      },
    },
    appStateMonitor: {
      isForeground: () => device.state.isForeground,
      subscribe: listener => device.subscribeToValue(state => state.isForeground, listener),
    },
    localeProvider: {getLocale: () => device.state.locale},
  };
}
