import AxeBuilder from '@axe-core/playwright';
import {endpoints, getPlanDeepLink} from '@nowish/contract';
import type {Page} from '@playwright/test';
import {ApiUser} from '../dev/api/ApiUser';
import {expect, test} from './support';

// Playwright's colour scheme emulation would override the one that the panel gives each phone.
test.use({viewport: {width: 1440, height: 900}, colorScheme: null, reducedMotion: 'reduce'});

function getApp(page: Page, phoneId: number) {
  return page.getByTitle(`App on phone ${phoneId}`).contentFrame();
}

test('the panel signs in, opens a link, cuts the network and delivers a notification', async ({
  page,
  server,
  createUser,
  createPlan,
}) => {
  const ava = new ApiUser(server, await server.signIn('ava@nowish.test'));
  await ava.call(endpoints.updateCurrentUser, {body: {displayName: 'Ava T'}});
  const host = await createUser();
  const plan = await createPlan(host, {pitch: 'Testing the preview panel', attendees: [ava]});
  const app = getApp(page, 1);
  const socketOpened = page.waitForEvent('websocket', {timeout: 0});

  await page.goto('/preview/');
  await page.getByRole('button', {name: 'Ava T'}).click();
  await expect(app.getByRole('img', {name: 'Your location'})).toBeVisible();
  await expect(page.getByRole('region', {name: 'Mail inbox'})).toContainText(
    /\d{6}.*ava@nowish\.test/,
  );

  await page.getByLabel('Deep link').fill(getPlanDeepLink(plan.id));
  await page.getByRole('button', {name: 'Open link'}).click();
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
