import AxeBuilder from '@axe-core/playwright';
import {endpoints, getPlanDeepLink} from '@nowish/contract';
import type {Page} from '@playwright/test';
import {ApiUser} from '../dev/api/ApiUser';
import {expect, generateEmail, getButton, test} from './support';
import type {TestServer} from './support/TestServer';

// Playwright's colour scheme emulation would override the one that the panel gives each phone.
test.use({viewport: {width: 1440, height: 900}, colorScheme: null, reducedMotion: 'reduce'});

function getApp(page: Page, phoneId: number) {
  return page.getByTitle(`App on phone ${phoneId}`).contentFrame();
}

async function createTestLogin(server: TestServer, email: string, displayName: string) {
  const user = new ApiUser(server, await server.signIn(email));
  await user.call(endpoints.updateCurrentUser, {body: {displayName}});
  return user;
}

async function openPlanAs(page: Page, loginName: string, plan: {id: string}) {
  await page.goto('/preview/');
  await page.getByRole('button', {name: loginName}).click();
  await expect(getApp(page, 1).getByRole('img', {name: 'Your location'})).toBeVisible();
  await page.getByLabel('Deep link').fill(getPlanDeepLink(plan.id));
  await getButton(page, 'Open link').click();
}

test('the panel signs in, opens a link, cuts the network and delivers a notification', async ({
  page,
  server,
  createUser,
  createPlan,
}) => {
  const ava = await createTestLogin(server, 'ava@nowish.test', 'Ava T');
  const host = await createUser();
  const plan = await createPlan(host, {pitch: 'Testing the preview panel', attendees: [ava]});
  const app = getApp(page, 1);
  const socketOpened = page.waitForEvent('websocket', {timeout: 0});

  await openPlanAs(page, 'Ava T', plan);
  await expect(page.getByRole('region', {name: 'Mail inbox'})).toContainText(
    /\d{6}.*ava@nowish\.test/,
  );
  await expect(app.getByRole('button', {name: 'Leave'})).toBeVisible();
  await app.getByRole('button', {name: 'Add to calendar'}).click();
  await expect(page.getByRole('region', {name: 'Shared, opened and copied'})).toContainText('.ics');

  const socket = await socketOpened;
  await page.getByRole('switch', {name: 'Offline'}).check();
  await expect.poll(() => socket.isClosed()).toBe(true);
  await expect(app.getByText('Offline', {exact: true}).filter({visible: true})).toBeVisible();
  await host.call(endpoints.cancelPlan, {params: {planId: plan.id}});
  await page.getByRole('switch', {name: 'Offline'}).uncheck();

  const notification = page
    .getByRole('region', {name: 'Notification tray'})
    .getByRole('button', {name: /cancelled/i});
  await expect(notification).toBeVisible();
  await page.getByRole('switch', {name: 'App in background'}).check();
  await expect(page.getByRole('button', {name: 'Open Nowish'})).toBeVisible();
  const {violations} = await new AxeBuilder({page}).exclude('iframe').analyze();
  expect(violations.map(violation => violation.id)).toEqual([]);
  await notification.click();
  await expect(page.getByRole('switch', {name: 'App in background'})).not.toBeChecked();
  expect(await page.pageErrors()).toEqual([]);
});

test('a suspended app keeps the reminder of a cancelled plan until a background refresh', async ({
  page,
  server,
  host,
  createPlan,
}) => {
  const mateo = await createTestLogin(server, 'mateo@nowish.test', 'Mateo R');
  const plan = await createPlan(host, {pitch: 'Testing suspension', attendees: [mateo]});
  const tray = page.getByRole('region', {name: 'Notification tray'});
  const reminder = tray.locator('.scheduled', {hasText: plan.pitch});
  await openPlanAs(page, 'Mateo', plan);
  await expect(reminder).toBeVisible();

  await page.getByRole('switch', {name: 'Suspended'}).check();
  await host.call(endpoints.cancelPlan, {params: {planId: plan.id}});
  await expect(reminder).toBeVisible();
  await getButton(page, 'Run background refresh').click();

  await expect(getButton(tray, /Plan cancelled.*Testing suspension/)).toBeVisible();
  await expect(reminder).toBeHidden();
  await expect(page.getByRole('switch', {name: 'Suspended'})).toBeChecked();
});

test('a shared link opens in a browser, where a friend joins', async ({
  page,
  server,
  createPlan,
}) => {
  const plan = await createPlan(await createTestLogin(server, 'ava@nowish.test', 'Ava T'), {
    audience: 'invite',
  });
  const app = getApp(page, 1);
  const email = generateEmail();
  await openPlanAs(page, 'Ava T', plan);
  await app.getByRole('button', {name: 'Share this plan'}).click();
  await getButton(app.getByRole('dialog'), 'Copy').click();

  const [browserPage] = await Promise.all([
    page.waitForEvent('popup'),
    getButton(page, 'Open in a browser').click(),
  ]);
  await browserPage.locator('[name=displayName]').fill('Sofi M');
  await browserPage.locator('[name=email]').fill(email);
  await browserPage.keyboard.press('Enter');
  await browserPage.locator('[name=code]').fill(await server.readSignInCode(email));
  await browserPage.keyboard.press('Enter');

  await expect(browserPage.getByText(plan.place.name, {exact: true})).toBeVisible();
  await expect(page.getByRole('region', {name: 'Notification tray'})).toContainText(
    'Sofi M joined your plan',
  );
});

test('each phone keeps its own session across a reload, until a fresh install', async ({page}) => {
  const getSignUpButton = (phoneId: number) =>
    getApp(page, phoneId).getByRole('button', {name: 'Sign up'});
  const nameField = getApp(page, 2).getByRole('textbox', {name: 'Display name'});
  await page.goto('/preview/');

  await page.getByRole('button', {name: 'Add phone'}).click();
  await page.getByRole('button', {name: 'New account'}).click();
  await expect(nameField).toBeVisible();
  await page.reload();

  await expect(nameField).toBeVisible();
  await expect(getSignUpButton(1)).toBeVisible();

  await nameField.click();
  await page.getByRole('button', {name: 'Fresh install'}).click();

  await expect(getSignUpButton(2)).toBeVisible();
  expect(await page.pageErrors()).toEqual([]);
});
