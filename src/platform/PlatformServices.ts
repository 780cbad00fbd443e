import type React from 'react';
import type {RefreshControlProps} from 'react-native';
import type {AppConfig} from '../config/AppConfig';
import type {AppearanceGateway} from './AppearanceGateway';
import type {AppStateMonitor} from './AppStateMonitor';
import type {BackgroundRefreshGateway} from './BackgroundRefreshGateway';
import type {CrashReporter} from './CrashReporter';
import type {DateTimePickerProps} from './DateTimePicker';
import type {FileGateway} from './FileGateway';
import type {HapticsGateway} from './HapticsGateway';
import type {KeyValueStore} from './KeyValueStore';
import type {LinkingGateway} from './LinkingGateway';
import type {LocaleProvider} from './LocaleProvider';
import type {LocationGateway} from './LocationGateway';
import type {MapViewProps} from './MapView';
import type {NetworkMonitor} from './NetworkMonitor';
import type {PhotoGateway} from './PhotoGateway';
import type {PushGateway} from './PushGateway';
import type {ShareGateway} from './ShareGateway';
import type {TokenStore} from './TokenStore';

/** Everything that the app needs from the device. An entry point builds it and passes it to `App`. */
export interface PlatformServices {
  config: AppConfig;
  MapView: React.ComponentType<MapViewProps>;
  DateTimePicker: React.ComponentType<DateTimePickerProps>;
  RefreshControl: React.ComponentType<RefreshControlProps>;
  appearanceGateway: AppearanceGateway;
  locationGateway: LocationGateway;
  photoGateway: PhotoGateway;
  pushGateway: PushGateway;
  backgroundRefreshGateway: BackgroundRefreshGateway;
  linkingGateway: LinkingGateway;
  shareGateway: ShareGateway;
  fileGateway: FileGateway;
  hapticsGateway: HapticsGateway;
  tokenStore: TokenStore;
  keyValueStore: KeyValueStore;
  networkMonitor: NetworkMonitor;
  appStateMonitor: AppStateMonitor;
  localeProvider: LocaleProvider;
  crashReporter: CrashReporter;
}
