import {setImmediate as flushPromises} from 'node:timers/promises';
import {NativeModules, Platform} from 'react-native';

// notifee's real JavaScript layer validates every argument before it reaches this native module.
const nativeModule = {
  ANDROID_API_LEVEL: 36,
  ...Object.fromEntries(
    [
      'addListener',
      'removeListeners',
      'createChannel',
      'setNotificationCategories',
      'displayNotification',
      'createTriggerNotification',
      'getInitialNotification',
      'getNotificationSettings',
      'getDisplayedNotifications',
      'openAlarmPermissionSettings',
      'requestPermission',
      'cancelTriggerNotification',
      'cancelAllNotificationsWithIds',
    ].map(name => [name, jest.fn(async () => null)]),
  ),
};
NativeModules.NotifeeApiModule = nativeModule;
const {
  default: notifee,
  AlarmType,
  AndroidGroupAlertBehavior,
  EventType,
} = jest.requireActual('@notifee/react-native');
const {createPushGateway} = jest.requireActual('../../../src/platform/native/pushGateway');

const REMINDER = {
  id: 'reminder:1',
  channel: {id: 'reminders', name: 'Reminders'},
  title: '<b>Tom & Ava</b>',
  body: 'a < b\nStill going?',
  url: 'nowish://p/1',
  actions: [{label: 'Leave', url: 'nowish://p/1/leave'}],
};

let gateway, keyValueStore, emitForegroundEvent, emitBackgroundEvent;

beforeEach(() => {
  const items = new Map();
  keyValueStore = {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
  };
  const onForegroundEvent = jest.spyOn(notifee, 'onForegroundEvent');
  const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
  nativeModule.getNotificationSettings.mockResolvedValue({android: {alarm: 1}});
  gateway = createPushGateway(keyValueStore);
  [emitForegroundEvent] = onForegroundEvent.mock.lastCall;
  [emitBackgroundEvent] = onBackgroundEvent.mock.lastCall;
});

async function displayReminder() {
  await gateway.display(REMINDER);
  return nativeModule.displayNotification.mock.lastCall[0];
}

async function scheduleReminder(fireAtMs) {
  await gateway.schedule(REMINDER, fireAtMs);
  return nativeModule.createTriggerNotification.mock.lastCall[1];
}

async function createPressEvent(type = EventType.PRESS, actionId = 'default') {
  return {type, detail: {notification: await displayReminder(), pressAction: {id: actionId}}};
}

it('returns the same installation id after a restart', async () => {
  const token = await gateway.registerToken();
  expect(token).toMatch(/^[\da-f-]{36}$/);
  expect(await createPushGateway(keyValueStore).registerToken()).toBe(token);
});

it.each([
  [-1, false],
  [0, false],
  [1, true],
  [2, true],
])('maps authorizationStatus %d to %s', async (authorizationStatus, expected) => {
  nativeModule.getNotificationSettings.mockResolvedValue({authorizationStatus});
  nativeModule.requestPermission.mockResolvedValue({authorizationStatus});
  expect(await gateway.hasPermission()).toBe(expected);
  expect(await gateway.requestPermission()).toBe(expected);
});

it('displays markup as text', async () => {
  const expectedText = Platform.select({
    ios: {title: REMINDER.title, body: REMINDER.body},
    android: {title: '&#60;b&#62;Tom &#38; Ava&#60;/b&#62;', body: 'a &#60; b<br>Still going?'},
  });
  expect(await displayReminder()).toMatchObject({id: REMINDER.id, ...expectedText});
});

it('displays a notification with an empty body and no actions', async () => {
  await gateway.display({...REMINDER, id: 'empty', body: '', actions: undefined});
  expect(nativeModule.displayNotification.mock.lastCall[0].id).toBe('empty');
});

it('schedules at fireAtMs, or in the near future when fireAtMs has passed', async () => {
  const nowMs = Date.now();
  expect((await scheduleReminder(nowMs + 3_600_000)).timestamp).toBe(nowMs + 3_600_000);
  expect((await scheduleReminder(nowMs - 1)).timestamp).toBeGreaterThan(nowMs);
});

if (Platform.OS === 'android') {
  it.each([
    [1, 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    [0, 'SET_AND_ALLOW_WHILE_IDLE'],
  ])('maps alarm setting %d to %s', async (alarm, alarmType) => {
    nativeModule.getNotificationSettings.mockResolvedValue({android: {alarm}});
    const trigger = await scheduleReminder(Date.now() + 3_600_000);
    expect(trigger.alarmManager.type).toBe(AlarmType[alarmType]);
  });

  it('creates the channel, and actions that launch the app', async () => {
    const {android} = await displayReminder();
    expect(nativeModule.createChannel.mock.lastCall[0]).toMatchObject(REMINDER.channel);
    expect(android).toMatchObject({
      channelId: 'reminders',
      actions: [{title: 'Leave', pressAction: {id: 'action0', launchActivity: 'default'}}],
    });
  });
} else {
  it('registers a category whose actions launch the app', async () => {
    const {ios} = await displayReminder();
    expect(nativeModule.setNotificationCategories.mock.lastCall[0]).toMatchObject([
      {id: ios.categoryId, actions: [{id: 'action0', title: 'Leave', foreground: true}]},
    ]);
  });
}

it('delivers the URL of a press or an action, and nothing for a dismissal', async () => {
  const listener = jest.fn();
  const unsubscribe = gateway.receive(listener);
  emitForegroundEvent(await createPressEvent());
  emitForegroundEvent(await createPressEvent(EventType.DISMISSED));
  await emitBackgroundEvent(await createPressEvent(EventType.ACTION_PRESS, 'action0'));
  unsubscribe();
  emitForegroundEvent(await createPressEvent());
  expect(listener.mock.calls).toEqual([['nowish://p/1'], ['nowish://p/1/leave']]);
});

it.each([
  {hasEvent: true, hasInitialNotification: false},
  {hasEvent: false, hasInitialNotification: true},
  {hasEvent: true, hasInitialNotification: true},
])('delivers a cold-start press once for %j', async ({hasEvent, hasInitialNotification}) => {
  const event = await createPressEvent();
  if (hasEvent) await emitBackgroundEvent(event);
  if (hasInitialNotification)
    nativeModule.getInitialNotification.mockResolvedValueOnce(event.detail);

  const listener = jest.fn();
  gateway.receive(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([['nowish://p/1']]);
});

it('lists the displayed notifications, without a summary that the system added', async () => {
  nativeModule.getDisplayedNotifications.mockResolvedValue([
    {id: REMINDER.id, notification: await displayReminder()},
    {id: '2147483647', notification: {id: '2147483647'}},
  ]);
  expect(await gateway.getDisplayed()).toEqual([{id: REMINDER.id, url: REMINDER.url}]);
});

it('displays a notification without a sound when isSilent', async () => {
  await gateway.display({...REMINDER, isSilent: true});
  const [{android, ios}] = nativeModule.displayNotification.mock.lastCall;
  const expectedAndroidOptions = expect.objectContaining({
    onlyAlertOnce: true,
    groupId: 'silent',
    groupAlertBehavior: AndroidGroupAlertBehavior.SUMMARY,
  });
  expect(Platform.OS === 'ios' ? ios.sound : android).toEqual(
    Platform.OS === 'ios' ? undefined : expectedAndroidOptions,
  );
});

it('cannot schedule exactly only on Android with the alarm setting off', async () => {
  nativeModule.getNotificationSettings.mockResolvedValue({android: {alarm: 0}});
  await gateway.openAlarmSettings();
  expect(await gateway.canScheduleExactly()).toBe(Platform.OS === 'ios');
  expect(nativeModule.openAlarmPermissionSettings).toHaveBeenCalledTimes(
    Platform.OS === 'ios' ? 0 : 1,
  );
});
