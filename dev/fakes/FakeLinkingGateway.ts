import type {LinkingGateway} from '../../src/platform/LinkingGateway';
import type {FakeDevice} from './FakeDevice';
import {UrlChannel} from '../../src/platform/UrlChannel';

export class FakeLinkingGateway implements LinkingGateway {
  private readonly incomingLinks = new UrlChannel();

  constructor(private readonly device: FakeDevice) {}

  subscribe = this.incomingLinks.subscribe;

  canOpenUrl = (url: string): Promise<boolean> =>
    Promise.resolve(
      this.device.state.urlSchemes.some(scheme => url.toLowerCase().startsWith(`${scheme}:`)),
    );

  openUrl = async (url: string): Promise<void> => {
    if (!(await this.canOpenUrl(url))) throw new Error(`No installed app handles ${url}`);
    this.device.recordHandoff({type: 'url', url});
  };

  openSystemSettings = (): Promise<void> => {
    this.device.recordHandoff({type: 'settings'});
    return Promise.resolve();
  };

  /** Opens the app with `url`, as a tap on a link in another app does. */
  openDeepLink(url: string): void {
    this.device.setState({isForeground: true});
    this.incomingLinks.emitUrl(url);
  }
}
