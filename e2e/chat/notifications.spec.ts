import {getChatDeepLink, getPlanDeepLink, HOUR_MS} from '@nowish/contract';
import {
  expect,
  getButton,
  getComposer,
  getMessage,
  getVisibleText,
  pressButtons,
  pressSheetButton,
  test,
} from '../support';

test('acceptance check 11: a cancellation notifies 3 attendees and makes the chat read-only', async ({
  createUser,
  createPlan,
  createDevice,
}) => {
  const host = await createUser();
  const attendees = [await createUser(), await createUser(), await createUser()];
  const plan = await createPlan(host, {attendees});
  const devices = [];
  for (const user of attendees) {
    devices.push(await createDevice({user, deepLink: getChatDeepLink(plan.id)}));
    await expect(getComposer(devices.at(-1).page)).toBeVisible();
  }
  const {page: hostPage} = await createDevice({user: host, deepLink: getPlanDeepLink(plan.id)});

  await pressButtons(hostPage, 'Cancel plan');
  await pressSheetButton(hostPage, 'Cancel plan');

  for (const device of devices) {
    await device.waitForNotification('Plan cancelled');
    await expect(getVisibleText(device.page, 'cancelled, so its chat is read-only')).toBeVisible();
    await expect(getComposer(device.page)).toBeHidden();
  }
});

test('a chat notification opens its chat from a cold start', async ({
  createUser,
  createPlan,
  createDevice,
}) => {
  const [host, user] = [await createUser(), await createUser()];
  const plan = await createPlan(host, {attendees: [user]});
  const device = await createDevice({user});
  await expect(getButton(device.page, 'Chats')).toBeVisible();
  await device.setBackground(true);

  await host.sendMessages(plan.id, 'We moved inside');
  const {id} = await device.waitForNotification('We moved inside');
  await device.restart({notificationId: id, state: {isForeground: true}});

  await expect(getMessage(device.page, 'We moved inside')).toBeVisible();
});

test('the reminder asks "Still going?" and its Leave action frees the seat', async ({
  createUser,
  createPlan,
  createDevice,
}) => {
  const [host, user] = [await createUser(), await createUser({displayName: 'Ava T'})];
  await createPlan(host, {attendees: [user]});
  const hostDevice = await createDevice({user: host});
  const device = await createDevice({user});
  await expect.poll(async () => (await device.getState()).scheduledNotifications).toHaveLength(1);

  await device.fireScheduledNotifications();
  await device.tapNotification('Still going?', 'Leave');
  await getButton(device.page.getByRole('dialog'), /^Leave/).click();

  await hostDevice.tapNotification('Ava T can’t make it');
  await expect(getVisibleText(hostDevice.page, '1 going')).toBeVisible();
});

test('the list shows what arrived while the app was closed as unread, once', async ({
  createUser,
  createPlan,
  createDevice,
}) => {
  const host = await createUser();
  const plan = await createPlan(host, {attendees: [await createUser({displayName: 'Sofi M'})]});
  const {page} = await createDevice({user: host});

  await pressButtons(page, 'Notifications, 1 unread', /^Unread, Sofi M joined your plan/);
  await expect(page.getByRole('heading', {name: plan.pitch})).toBeVisible();
  await pressButtons(page, 'Back', 'Back', 'Notifications');

  await expect(getButton(page, /^Sofi M joined your plan/)).toBeVisible();
});

test('a nearby alert reaches a subscriber when another device posts', async ({
  createUser,
  createDevice,
  server,
  city,
}) => {
  const localHour = Number(
    new Date(server.getTimestamp(0)).toLocaleString('en-GB', {
      hour: 'numeric',
      timeZone: city.timeZone,
    }),
  );
  await server.advanceClock(((36 - localHour) % 24) * HOUR_MS);
  const subscriber = await createUser({
    cityId: city.id,
    nearbyAlert: {categories: ['coffee'], radiusKm: 5},
  });
  const subscriberDevice = await createDevice({user: subscriber});
  const {page} = await createDevice({user: await createUser()});

  await pressButtons(page, 'Create plan');
  await page.getByRole('textbox', {name: 'Pitch'}).fill('Cortados before the rain?');
  await pressButtons(page, 'Post');

  await subscriberDevice.tapNotification('New nearby: Cortados before the rain?');
  await expect(
    subscriberDevice.page.getByRole('heading', {name: 'Cortados before the rain?'}),
  ).toBeVisible();
});
