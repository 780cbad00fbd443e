import {HOUR_MS} from '@nowish/contract';
import type {LocalNotification, PushGateway} from '../../src/platform/PushGateway';
import type {FakeDevice} from './FakeDevice';
import {UrlChannel} from '../../src/platform/UrlChannel';

export class FakePushGateway implements PushGateway {
  private readonly taps = new UrlChannel();

  constructor(private readonly device: FakeDevice) {}

  receive = this.taps.subscribe;

  registerToken = (): Promise<string> => {
    const pushToken = this.device.state.pushToken ?? `fake-${Math.random().toString(36).slice(2)}`;
    this.device.setState({pushToken});
    return Promise.resolve(pushToken);
  };

  hasPermission = (): Promise<boolean> =>
    Promise.resolve(this.device.state.notificationPermission === 'granted');

  requestPermission = async (): Promise<boolean> => {
    if (this.device.state.notificationPermission === 'undetermined') {
      const isAllowed = await this.device.promptPermission('notifications');
      this.device.setState({notificationPermission: isAllowed ? 'granted' : 'denied'});
    }
    return this.hasPermission();
  };

  canScheduleExactly = (): Promise<boolean> =>
    Promise.resolve(this.device.state.canScheduleExactly);

  openAlarmSettings = (): Promise<void> => {
    this.device.recordHandoff({type: 'settings'});
    return Promise.resolve();
  };

  display = (notification: LocalNotification): Promise<void> => {
    this.removeNotification(notification.id);
    const {notificationPermission, displayedNotifications} = this.device.state;
    if (notificationPermission === 'granted') {
      this.device.setState({displayedNotifications: [...displayedNotifications, notification]});
    }
    return Promise.resolve();
  };

  schedule = (notification: LocalNotification, fireAtMs: number): Promise<void> => {
    this.removeNotification(notification.id);
    const {scheduledNotifications} = this.device.state;
    this.device.setState({
      scheduledNotifications: [...scheduledNotifications, {...notification, fireAtMs}],
    });
    return Promise.resolve();
  };

  getDisplayed = (): Promise<LocalNotification[]> =>
    Promise.resolve(this.device.state.displayedNotifications);

  getScheduledIds = (): Promise<string[]> =>
    Promise.resolve(this.device.state.scheduledNotifications.map(({id}) => id));

  cancel = (id: string): Promise<void> => {
    this.removeNotification(id);
    return Promise.resolve();
  };

  cancelAll = (): Promise<void> => {
    this.device.setState({displayedNotifications: [], scheduledNotifications: []});
    return Promise.resolve();
  };

  /** Displays each scheduled notification that is due at `nowMs`. An inexact alarm is as late as Android allows. */
  fireDueNotifications(nowMs: number): void {
    const delayMs = this.device.state.canScheduleExactly ? 0 : HOUR_MS;
    for (const {fireAtMs, ...notification} of this.device.state.scheduledNotifications) {
      if (fireAtMs + delayMs <= nowMs) void this.display(notification);
    }
  }

  /** Taps a displayed notification, or its action with `actionLabel`, which foregrounds the app. */
  tapNotification(id: string, actionLabel?: string): void {
    const notification = this.device.state.displayedNotifications.find(item => item.id === id);
    const target = actionLabel
      ? notification?.actions?.find(action => action.label === actionLabel)
      : notification;
    if (!target) {
      throw new Error(`No displayed notification matches ${JSON.stringify({id, actionLabel})}`);
    }
    this.removeNotification(id);
    this.device.setState({isForeground: true});
    this.taps.emitUrl(target.url);
  }

  private removeNotification(id: string): void {
    const {displayedNotifications, scheduledNotifications} = this.device.state;
    this.device.setState({
      displayedNotifications: displayedNotifications.filter(item => item.id !== id),
      scheduledNotifications: scheduledNotifications.filter(item => item.id !== id),
    });
  }
}
