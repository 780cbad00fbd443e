import notifee, {EventType, type Event, type EventDetail} from '@notifee/react-native';
import type {PushGateway} from '../PushGateway';

/**
 * Registers notifee's handlers and returns the function that subscribes to presses.
 * A press that launches the app precedes the subscription, so the latest one is buffered.
 */
export function observeNotificationPresses(): PushGateway['receive'] {
  const listeners = new Set<(url: string) => void>();
  let bufferedUrl: string | null = null;
  let lastInstanceId: unknown = null;

  function emitPress({notification, pressAction}: EventDetail): void {
    const data = notification?.data ?? {};
    const url = data[pressAction?.id ?? 'default'];
    // A cold start reports its press twice: as an event and as the initial notification.
    if (typeof url !== 'string' || data.instanceId === lastInstanceId) return;
    lastInstanceId = data.instanceId;
    if (listeners.size === 0) bufferedUrl = url;
    listeners.forEach(listener => listener(url));
  }

  function handleEvent({type, detail}: Event): void {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) emitPress(detail);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => Promise.resolve(handleEvent(event)));

  return listener => {
    listeners.add(listener);
    // Delivery is asynchronous because a saga's event channel has no taker while it subscribes.
    void Promise.resolve().then(() => {
      if (bufferedUrl === null || !listeners.has(listener)) return;
      listener(bufferedUrl);
      bufferedUrl = null;
    });
    void notifee.getInitialNotification().then(press => press && emitPress(press));
    return () => listeners.delete(listener);
  };
}
