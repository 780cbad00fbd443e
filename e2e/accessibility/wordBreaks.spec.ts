import {endpoints} from '@nowish/contract';
import type {Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {expect, generateEmail, getButton, getVisibleText, pressButtons, test} from '../support';
import {findBrokenWords} from '../support/findBrokenWords';

const VIEWPORT = {width: 320, height: 844};
const SURNAME = 'Featherstonehaugh';
const NAME = `Bartholomew ${SURNAME}`;

test.use({viewport: VIEWPORT});

async function expectUnbrokenName(page: Page, screenName: string) {
  const names = getVisibleText(page, SURNAME);
  await names.last().scrollIntoViewIfNeeded();
  expect.soft(await findBrokenWords(names), screenName).toEqual([]);
}

async function expectUnbrokenHeadings(page: Page, pageName: string) {
  await page.evaluate(() => (document.documentElement.style.fontSize = '200%'));
  expect
    .soft(await findBrokenWords(page.locator('h1, h2, h3, .banner-title')), pageName)
    .toEqual([]);
}

test('a host’s long name is not broken at 200% text', async ({
  member,
  createUser,
  createPlan,
  openPlan,
}) => {
  const plan = await createPlan(await createUser({displayName: NAME}));
  const {page} = await openPlan(member, plan, {viewport: VIEWPORT, fontScale: 2});
  await expectUnbrokenName(page, 'PlanDetail');

  await pressButtons(page, /Hosted by/);
  await expect(getButton(page, 'Block')).toBeVisible();
  await expectUnbrokenName(page, 'Profile');

  await pressButtons(page, 'Block');
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectUnbrokenName(page, 'BlockSheet');
});

test('a requester’s and an attendee’s long name is not broken at 200% text', async ({
  host,
  createUser,
  createPlan,
  openPlan,
}) => {
  const plan = await createPlan(host, {audience: 'approval'});
  const requester = await createUser({displayName: NAME});
  await requester.call(endpoints.createJoinRequest, {params: {planId: plan.id}, body: {}});
  const {page} = await openPlan(host, plan, {viewport: VIEWPORT, fontScale: 2});
  await expectUnbrokenName(page, 'JoinRequest');

  await pressButtons(page, /^Approve/, 'Manage');
  await expect(getButton(page, /^Remove/)).toBeVisible();
  await expectUnbrokenName(page, 'Attendees');
});

test('the headings of the browser pages are not broken at 200% text', async ({
  page,
  server,
  host,
  createPlan,
}) => {
  for (const path of ['/', '/terms', '/privacy', `/i/${randomUUID()}`]) {
    await page.goto(path);
    await expectUnbrokenHeadings(page, path);
  }
  const {id: groupId} = await host.call(endpoints.createGroup, {
    body: {clientId: randomUUID(), name: 'Wednesday international football'},
  });
  const {id: planId} = await createPlan(host, {groupId, pitch: 'Goalkeeper desperately needed'});
  await page.goto((await host.call(endpoints.createPlanLink, {params: {planId}})).url);
  await expectUnbrokenHeadings(page, 'Invitation');

  const email = generateEmail();
  await page.getByLabel('Your name').fill('Maximiliano F');
  await page.getByLabel('Email').fill(email);
  await pressButtons(page, /^Join/);
  await page.getByLabel('Six-digit code').fill(await server.readSignInCode(email));
  await pressButtons(page, 'Continue');
  await expect(page.getByText('You’re in, Maximiliano!')).toBeVisible();
  await expectUnbrokenHeadings(page, 'Plan');

  await page.goto((await host.call(endpoints.createGroupLink, {params: {groupId}})).url);
  await pressButtons(page, 'Join this group');
  await expect(getButton(page, 'Mute')).toBeVisible();
  await expectUnbrokenHeadings(page, 'Group');
});
