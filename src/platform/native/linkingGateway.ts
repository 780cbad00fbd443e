import {Linking} from 'react-native';
import type {LinkingGateway} from '../LinkingGateway';

export const linkingGateway: LinkingGateway = {
  subscribe(listener) {
    let isSubscribed = true;
    void Linking.getInitialURL().then(url => {
      if (url && isSubscribed) listener(url);
    });
    const subscription = Linking.addEventListener('url', event => listener(event.url));
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },
  canOpenUrl: url => Linking.canOpenURL(url),
  openUrl: url => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
};
