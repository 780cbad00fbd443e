import {endpoints, MINUTE_MS} from '@nowish/contract';
import {expect, getButton, getExactText, openSettings, pressButtons, test} from './support';

test('a background refresh completes while timers are paused, as they are on Android', async ({
  host,
  member,
  createPlan,
  createDevice,
}) => {
  const plan = await createPlan(host, {attendees: [member]});
  const device = await createDevice({user: member});
  await expect.poll(async () => (await device.getState()).scheduledNotifications).toHaveLength(1);
  await device.page.clock.install();
  await device.restart();
  await expect(getButton(device.page, 'Chats')).toBeVisible();
  await device.page.clock.pauseAt(Date.now() + MINUTE_MS);
  await device.suspendApp();
  await host.call(endpoints.cancelPlan, {params: {planId: plan.id}});

  await device.runBackgroundRefresh();

  expect(await device.getState()).toMatchObject({
    isSuspended: true,
    displayedNotifications: [{title: 'Plan cancelled'}],
    scheduledNotifications: [],
  });
});

test('nearby alerts ask for a location and for permission, and say when a city moves them', async ({
  member,
  city,
  createDevice,
}) => {
  await member.call(endpoints.updateCurrentUser, {body: {cityId: city.id}});
  const device = await createDevice({
    user: member,
    locationPermission: 'undetermined',
    notificationPermission: 'undetermined',
  });
  const {page} = device;
  await openSettings(page);
  await pressButtons(page, 'Nearby alerts Off');
  await member.call(endpoints.updateCurrentUser, {body: {cityId: null}});
  await expect(getExactText(page, 'Use your location or choose a city')).toBeVisible();

  await page.getByRole('switch', {name: 'Tell me about new plans'}).click();
  await expect(getExactText(page, 'Alerts need your location or a city')).toBeVisible();
  await device.answerPermissionPrompt(true);
  await pressButtons(page, 'Save');
  await device.answerPermissionPrompt(true);

  await expect(getButton(page, 'Nearby alerts On')).toBeVisible();
  expect(await device.getState()).toMatchObject({
    locationPermission: 'granted',
    notificationPermission: 'granted',
  });
  await member.call(endpoints.updateCurrentUser, {body: {cityId: city.id}});
  await expect(getExactText(page, `Your nearby alerts are now for ${city.name}`)).toBeVisible();
});
