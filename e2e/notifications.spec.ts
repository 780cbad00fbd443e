import {DEEP_LINK_PREFIX, endpoints, MINUTE_MS} from '@nowish/contract';
import {
  expect,
  getButton,
  getExactText,
  getVisibleText,
  openSettings,
  pressButtons,
  test,
  waitForHandoff,
} from './support';

test('a background refresh completes while timers are paused, as they are on Android', async ({
  host,
  member,
  createPlan,
  createDevice,
}) => {
  const plan = await createPlan(host, {attendees: [member]});
  const device = await createDevice({user: member, hasFakeClock: true});
  await expect.poll(async () => (await device.getState()).scheduledNotifications).toHaveLength(1);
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

test('a right-to-left name does not reverse the title of its notification', async ({
  host,
  createUser,
  createPlan,
  createDevice,
}) => {
  await createPlan(host, {attendees: [await createUser({displayName: 'נועה כהן'})]});
  const {page} = await createDevice({user: host, deepLink: `${DEEP_LINK_PREFIX}notifications`});

  await expect(getVisibleText(page, 'joined your plan')).toHaveCSS('direction', 'ltr');
});

test('a first join offers the alarm setting once its safety tips are dismissed', async ({
  host,
  member,
  createPlan,
  openPlan,
}) => {
  const device = await openPlan(member, await createPlan(host));
  const {page} = device;
  await device.setState({canScheduleExactly: false});

  await pressButtons(page, 'Join');
  await expect(getButton(page, 'Got it')).toBeVisible();
  await expect(getButton(page, 'Allow')).toBeHidden();
  await pressButtons(page, 'Got it', 'Allow');

  expect(await waitForHandoff(device)).toEqual({type: 'settings'});
});
