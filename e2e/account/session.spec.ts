import {endpoints} from '@nowish/contract';
import type {Page} from '@playwright/test';
import {
  expect,
  expectHostDetail,
  getButton,
  getPitchField,
  getVisibleText,
  openSettings,
  PITCH,
  pressButtons,
  startDraft,
  submitEmailAndCode,
  test,
  type ApiUser,
  type Device,
} from '../support';
import type {TestServer} from '../support/TestServer';

function getField(page: Page, name: string) {
  return page.getByRole('textbox', {name}).or(page.getByRole('searchbox', {name}));
}

/** Deletes the rows as the expiry job does. Advancing the clock would also end the test's plans. */
function deleteSessions(server: TestServer, user: ApiUser) {
  return server.queryDatabase('delete from sessions where user_id = $1', [user.id]);
}

for (const isRestarted of [false, true]) {
  test.describe(`an expired session ${isRestarted ? 'with' : 'without'} a restart before signing in`, () => {
    async function signInAgain(server: TestServer, device: Device, user: ApiUser) {
      const {page} = device;
      await expect(getField(page, 'Email')).toHaveValue(user.email);
      if (isRestarted) {
        await device.setBackground(true);
        await device.restart();
      }
      await submitEmailAndCode(page, server, user.email);
      await expect(page.getByLabel('Six-digit code')).toHaveCount(0);
    }

    async function expireAndSignIn(server: TestServer, device: Device, user: ApiUser) {
      await device.setOffline(true);
      await deleteSessions(server, user);
      await device.setOffline(false);
      await signInAgain(server, device, user);
    }

    test('keeps Create plan, without the error of its failed Post', async ({
      server,
      host,
      createDevice,
    }) => {
      const device = await createDevice({user: host});
      const {page} = device;
      await startDraft(page);
      await page.route(
        '**/plans',
        route => deleteSessions(server, host).then(() => route.continue()),
        {times: 1},
      );

      await pressButtons(page, 'Post');
      await signInAgain(server, device, host);

      await expect(getPitchField(page)).toHaveValue(PITCH);
      await expect(page.getByText('session has expired')).toHaveCount(0);
      await pressButtons(page, 'Post');
      await expectHostDetail(page);
    });

    test('keeps Choose a place', async ({server, host, createDevice}) => {
      const device = await createDevice({user: host});
      const {page} = device;
      await startDraft(page);
      await pressButtons(page, /Change$/);
      await getField(page, 'Place name').fill('The big fountain');

      await expireAndSignIn(server, device, host);

      await expect(getField(page, 'Place name')).toHaveValue('The big fountain');
      await pressButtons(page, 'Use this place');
      await expect(getPitchField(page)).toHaveValue(PITCH);
    });

    test('keeps Meeting point with its moved pin', async ({
      server,
      city,
      host,
      member,
      createPlan,
      openPlan,
    }) => {
      const place = {name: 'Near the station', lat: city.lat, lng: city.lng, isApproximate: true};
      const device = await openPlan(host, await createPlan(host, {place, attendees: [member]}));
      const {page} = device;
      await pressButtons(page, 'Set a meeting point');
      await device.dragElement(page.getByLabel('Map with the plan’s pin at its centre'), {
        x: 40,
        y: 0,
      });
      // The pin moves when the map's inertia ends.
      await expect(getButton(page, 'Meet here')).toBeEnabled();
      await getField(page, 'Place name').fill('Under the clock');

      await expireAndSignIn(server, device, host);

      await expect(getField(page, 'Place name')).toHaveValue('Under the clock');
      await pressButtons(page, 'Meet here');
      await expectHostDetail(page);
      await expect(getVisibleText(page, 'Under the clock')).toBeVisible();
    });

    test('keeps Nearby alerts', async ({server, host, createDevice}) => {
      const device = await createDevice({user: host});
      const {page} = device;
      await openSettings(page);
      await pressButtons(page, 'Nearby alerts Off');
      await page.getByRole('switch', {name: 'Tell me about new plans'}).click();
      await page.getByRole('radio', {name: '25 km'}).click();

      await expireAndSignIn(server, device, host);

      await expect(page.getByRole('radio', {name: '25 km'})).toBeChecked();
      await pressButtons(page, 'Save');
      await expect(getButton(page, 'Nearby alerts On')).toBeVisible();
    });

    test('keeps People search, and above it the Report sheet whose submission failed', async ({
      server,
      host,
      member,
      createDevice,
    }) => {
      const device = await createDevice({user: host});
      const {page} = device;
      const displayName = `Nico ${member.id.slice(0, 8)}`;
      await member.call(endpoints.updateCurrentUser, {body: {displayName}});
      await pressButtons(page, 'People');
      await getField(page, 'Search by name').fill(displayName);
      await pressButtons(page, new RegExp(`^${displayName}`), 'Report');
      await getField(page, 'What happened?').fill('They followed me home');
      await page.route(
        '**/reports',
        route => deleteSessions(server, host).then(() => route.continue()),
        {times: 1},
      );

      await pressButtons(page, 'Submit report');
      await signInAgain(server, device, host);

      await expect(getField(page, 'What happened?')).toHaveValue('They followed me home');
      await expect(page.getByText('session has expired')).toHaveCount(0);
      await pressButtons(page, 'Submit report');
      await expect(page.getByRole('heading', {name: 'Thanks for telling us'})).toBeVisible();
      await pressButtons(page, 'Close', 'Back');
      await expect(getField(page, 'Search by name')).toHaveValue(displayName);
    });
  });
}

test('a phone whose account was deleted elsewhere says so, also after a restart', async ({
  host,
  createPlan,
  openPlan,
}) => {
  const device = await openPlan(host, await createPlan(host));
  const {page} = device;
  await expectHostDetail(page);

  await host.call(endpoints.deleteAccount);

  await expect(getVisibleText(page, 'Your account was deleted')).toBeVisible();
  await device.setBackground(true);
  await device.restart();
  await expect(getVisibleText(page, 'Your account was deleted')).toBeVisible();
  await pressButtons(page, 'Sign in');
  await expect(getField(page, 'Email')).toHaveValue('');
});
