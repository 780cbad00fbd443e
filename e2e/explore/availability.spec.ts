import {CATEGORIES, endpoints, HOUR_MS} from '@nowish/contract';
import {
  expect,
  getButton,
  getComposer,
  getExactText,
  getMessage,
  getPitchField,
  getVisibleText,
  MONTEVIDEO_POSITION,
  openTab,
  postDraft,
  pressButtons,
  test,
  type Device,
} from '../support';

const MAX_TAP_COUNT = 6;
const SALTO = {id: '3440714', lat: -31.3833, lng: -57.9667};
const ACTIVE_ROW_TEXT = /^You’re free until/;

/** Counts the taps in the app and in the system's prompts. A notification is outside the page. */
function createTapCounter({page}: Device) {
  return page.evaluateHandle(() => {
    const counter = {tapCount: 0};
    addEventListener('pointerup', () => counter.tapCount++, {capture: true});
    return counter;
  });
}

function turnOnAvailability({page}: Device) {
  return pressButtons(page, /^I’m free/, /^I’m free until/);
}

test('two people in an empty town get from "I’m free" to one chat in at most six taps each', async ({
  host,
  member,
  createDevice,
}) => {
  const first = await createDevice({user: host, notificationPermission: 'undetermined'});
  const second = await createDevice({user: member, notificationPermission: 'undetermined'});
  const counters = await Promise.all([first, second].map(createTapCounter));
  for (const device of [first, second]) {
    await expect(getExactText(device.page, 'No plans nearby yet')).toBeVisible();
    await turnOnAvailability(device);
    await device.answerPermissionPrompt(true);
  }

  await expect(
    getExactText(first.page, '1 person near you is free for coffee').first(),
  ).toBeVisible();
  await expect(first.page.getByText('Nico')).toHaveCount(0);
  await pressButtons(first.page, 'Plan it', 'Post', /^Open chat/);
  await pressButtons(second.page, 'See plan', 'Join', /^Open chat/);

  for (const counter of counters)
    expect((await counter.jsonValue()).tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
  await getComposer(second.page).fill('On my way!');
  await pressButtons(second.page, 'Send');
  await expect(getMessage(first.page, 'On my way!')).toBeVisible();
  for (const {page} of [first, second]) {
    await pressButtons(page, 'Back', 'Back');
    await expect(getButton(page, /^Coffee plan, .*2 going/)).toBeVisible();
    await expect(getVisibleText(page, ACTIVE_ROW_TEXT)).toBeHidden();
  }
});

test('the notification of a match opens Create plan, filled in with a nearby venue', async ({
  server,
  host,
  member,
  createDevice,
}) => {
  const device = await createDevice({user: host, position: MONTEVIDEO_POSITION});
  const {page} = device;
  await turnOnAvailability(device);
  await expect(getVisibleText(page, ACTIVE_ROW_TEXT)).toBeVisible();
  await device.setBackground(true);

  const {lat, lng} = MONTEVIDEO_POSITION;
  await member.call(endpoints.setAvailability, {
    body: {categories: ['nightlife'], endsAt: server.getTimestamp(HOUR_MS), lat, lng},
  });
  await device.tapNotification(/free/);

  await expect(page.getByRole('radio', {name: 'Nightlife'})).toBeChecked();
  await expect(getPitchField(page)).not.toBeEmpty();
  await expect(getVisibleText(page, /^Near /)).toHaveCount(0);
  const plan = await postDraft(page, host);
  expect(plan.place.name).not.toMatch(/^Near /);

  // Other tests use Montevideo too.
  await host.call(endpoints.cancelPlan, {params: {planId: plan.id}});
  await member.call(endpoints.deleteAvailability, {});
});

test('without a position it uses the chosen city, and the counts follow with no gesture', async ({
  server,
  member,
  createUser,
  createDevice,
}) => {
  const user = await createUser({cityId: SALTO.id});
  const device = await createDevice({user, locationPermission: 'denied'});
  const {page} = device;
  const point = {lat: SALTO.lat, lng: SALTO.lng};
  const fetchCount = async () =>
    (await member.call(endpoints.getAvailabilityCounts, {query: point})).totalCount;
  await openTab(page, 'Feed');
  await expect(getExactText(page, 'Rather not host?')).toBeVisible();

  await member.call(endpoints.setAvailability, {
    body: {...point, categories: [...CATEGORIES], endsAt: server.getTimestamp(HOUR_MS)},
  });
  await expect(getExactText(page, 'Free too? Nobody sees your name.')).toBeVisible();
  await turnOnAvailability(device);
  await expect(getButton(page, 'Plan it')).toBeVisible();
  await expect.poll(fetchCount).toBe(1);

  await member.call(endpoints.deleteAvailability, {});
  await expect(getButton(page, 'Plan it')).toBeHidden();
  await pressButtons(page, 'Turn off I’m free');
  await expect(getExactText(page, 'Rather not host?')).toBeVisible();
  await expect.poll(fetchCount).toBe(0);
});

test('a failed save keeps the sheet and its choices, and Retry turns it on', async ({
  host,
  createDevice,
}) => {
  const {page} = await createDevice({user: host});
  await page.route('**/me/availability', route => route.abort());
  await pressButtons(page, 'I’m free');
  await page.getByRole('checkbox', {name: 'Coffee'}).click();

  await pressButtons(page, /^I’m free until/);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await page.unroute('**/me/availability');
  await pressButtons(page, 'Retry');

  await expect(getVisibleText(page, ACTIVE_ROW_TEXT)).toBeVisible();
  const {availability} = await host.call(endpoints.getCurrentUser, {});
  expect(availability?.categories).toEqual(['nightlife', 'sports', 'other']);
});

test('one tap in an empty town turns on Nearby alerts and asks for permission', async ({
  host,
  createDevice,
}) => {
  const device = await createDevice({user: host, notificationPermission: 'undetermined'});
  const alertSwitch = device.page.getByRole('switch', {name: 'Tell me when something’s posted'});

  await alertSwitch.click();
  await device.answerPermissionPrompt(true);

  await expect(alertSwitch).toBeChecked();
  const {nearbyAlert} = await host.call(endpoints.getCurrentUser, {});
  expect(nearbyAlert).toEqual({categories: CATEGORIES, radiusKm: 10});
});
