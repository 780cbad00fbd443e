import notifee, {EventType, type Event, type EventDetail} from '@notifee/react-native';
import type {PushGateway} from '../PushGateway';
import {UrlChannel} from '../UrlChannel';

/** Registers notifee's handlers and returns the function that subscribes to presses. */
export function observeNotificationPresses(): PushGateway['receive'] {
  const presses = new UrlChannel();
  let lastInstanceId: unknown = null;

  function emitPress({notification, pressAction}: EventDetail): void {
    const data = notification?.data ?? {};
    const url = data[pressAction?.id ?? 'default'];
    // A cold start reports its press twice: as an event and as the initial notification.
    if (typeof url !== 'string' || data.instanceId === lastInstanceId) return;
    lastInstanceId = data.instanceId;
    presses.emitUrl(url);
  }

  function handleEvent({type, detail}: Event): void {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) emitPress(detail);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => Promise.resolve(handleEvent(event)));

  return listener => {
    void notifee.getInitialNotification().then(press => press && emitPress(press));
    return presses.subscribe(listener);
  };
}
