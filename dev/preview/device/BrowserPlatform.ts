import type {PlatformServices} from '../../../src/platform/PlatformServices';
import type {FakeBackgroundRefreshGateway} from '../../fakes/FakeBackgroundRefreshGateway';
import type {FakeDevice} from '../../fakes/FakeDevice';
import type {FakeLinkingGateway} from '../../fakes/FakeLinkingGateway';
import type {FakePushGateway} from '../../fakes/FakePushGateway';
import type {BrowserPhotoGateway} from './BrowserPhotoGateway';

export interface BrowserPlatform extends PlatformServices {
  device: FakeDevice;
  pushGateway: FakePushGateway;
  backgroundRefreshGateway: FakeBackgroundRefreshGateway;
  linkingGateway: FakeLinkingGateway;
  photoGateway: BrowserPhotoGateway;
}

declare global {
  interface Window {
    /** The panel and the end-to-end tests control a device page through this. */
    platform: BrowserPlatform;
  }
}
