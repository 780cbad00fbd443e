import {Linking} from 'react-native';
import type {LinkingGateway} from '../LinkingGateway';
import {UrlChannel} from '../UrlChannel';

export function createLinkingGateway(): LinkingGateway {
  // In a process that background refresh started, a link arrives as an event before the app mounts.
  const links = new UrlChannel();
  Linking.addEventListener('url', event => links.emitUrl(event.url));
  return {
    subscribe(listener) {
      void Linking.getInitialURL().then(url => url && links.emitUrl(url));
      return links.subscribe(listener);
    },
    canOpenUrl: url => Linking.canOpenURL(url),
    openUrl: url => Linking.openURL(url),
    openSystemSettings: () => Linking.openSettings(),
  };
}
