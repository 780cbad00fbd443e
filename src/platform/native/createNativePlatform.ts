import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {RefreshControl} from 'react-native';
import Config from 'react-native-config';
import type {PlatformServices} from '../PlatformServices';
import {appearanceGateway} from './appearanceGateway';
import {appStateMonitor} from './appStateMonitor';
import {backgroundRefreshGateway} from './backgroundRefreshGateway';
import {buildSettingsSchema} from './buildSettings';
import {createCrashReporter} from './crashReporter';
import {fileGateway} from './fileGateway';
import GoogleMapView from './GoogleMapView';
import {hapticsGateway} from './hapticsGateway';
import {createLinkingGateway} from './linkingGateway';
import {localeProvider} from './localeProvider';
import {locationGateway} from './locationGateway';
import {createNetworkMonitor} from './networkMonitor';
import {photoGateway} from './photoGateway';
import {createPushGateway} from './pushGateway';
import {shareGateway} from './shareGateway';
import SystemTimePicker from './SystemTimePicker';
import {tokenStore} from './tokenStore';

/** Call once per process: it starts crash reporting and registers the notification handlers. */
export function createNativePlatform(): PlatformServices {
  const settings = buildSettingsSchema.parse(Config);
  const keyValueStore = createAsyncStorage('nowish');
  return {
    config: {apiUrl: settings.API_URL, appVersion: settings.APP_VERSION},
    crashReporter: createCrashReporter(settings.BUGSNAG_API_KEY),
    MapView: GoogleMapView,
    DateTimePicker: SystemTimePicker,
    RefreshControl,
    appearanceGateway,
    locationGateway,
    photoGateway,
    pushGateway: createPushGateway(keyValueStore),
    backgroundRefreshGateway,
    linkingGateway: createLinkingGateway(),
    shareGateway,
    fileGateway,
    hapticsGateway,
    tokenStore,
    keyValueStore,
    networkMonitor: createNetworkMonitor(),
    appStateMonitor,
    localeProvider,
  };
}
