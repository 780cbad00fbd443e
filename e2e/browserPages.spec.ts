import {endpoints, getChatShareUrl, getPlanShareUrl} from '@nowish/contract';
import type {Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {
  expect,
  expectAccessibleScreen,
  generateEmail,
  getButton,
  getComposer,
  PITCH,
  pressButtons,
  pressSheetButton,
  sendMessage,
  test,
  type ApiUser,
} from './support';
import type {TestServer} from './support/TestServer';

test.use({viewport: {width: 320, height: 568}});

function followLink(page: Page, name: string) {
  return page.getByRole('link', {name}).click();
}

function getChatMessage(page: Page, text: string) {
  return page.locator('.message').filter({has: page.locator('.lines', {hasText: text})});
}

function selectMessage(page: Page, text: string) {
  return getChatMessage(page, text).getByRole('link', {name: 'Message options'}).click();
}

async function openPlanLink(page: Page, host: ApiUser, plan: {id: string}) {
  await page.goto((await host.call(endpoints.createPlanLink, {params: {planId: plan.id}})).url);
}

async function submitCode(page: Page, server: TestServer, email: string) {
  await expect(page.getByRole('heading', {name: 'Check your email'})).toBeVisible();
  await page.getByLabel('Six-digit code').fill(await server.readSignInCode(email));
  await pressButtons(page, 'Continue');
}

async function signUp(page: Page, server: TestServer, buttonName: string | RegExp) {
  const email = generateEmail();
  await page.getByLabel('Your name').fill('Emma L');
  await page.getByLabel('Email').fill(email);
  await pressButtons(page, buttonName);
  await submitCode(page, server, email);
  return email;
}

async function signIn(page: Page, server: TestServer, url: string, {email}: ApiUser) {
  await page.goto(url);
  await page.getByLabel('Email').fill(email);
  await pressButtons(page, 'Continue with email');
  await submitCode(page, server, email);
  await expect(getButton(page, 'Sign out')).toBeVisible();
}

test.describe('with scripts off', () => {
  test.use({javaScriptEnabled: false});

  test('a person with no account gets from the link to the chat, with a guest and the calendar file', async ({
    page,
    server,
    host,
    createPlan,
  }) => {
    const plan = await createPlan(host, {audience: 'invite', maxGuestCount: 2});
    const params = {planId: plan.id};
    await host.sendMessages(plan.id, 'Table by the window');
    await openPlanLink(page, host, plan);
    await expect(page.getByRole('heading', {name: PITCH})).toBeVisible();
    await expect(page.getByText('Corner Café', {exact: true})).toHaveCount(0);

    await page.getByLabel('Bringing anyone?').selectOption('1');
    const email = await signUp(page, server, /^Join/);

    await expect(page.getByText('You’re in, Emma!')).toBeVisible();
    await expect(page.getByText('Corner Café', {exact: true})).toBeVisible();
    await expect(page.getByRole('heading', {name: '3 going'})).toBeVisible();
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      followLink(page, 'Add to calendar'),
    ]);
    expect(download.suggestedFilename()).toBe('calendar.ics');
    await expect.poll(async () => (await server.listMail({to: email})).length).toBe(2);

    await expect(getChatMessage(page, 'Table by the window')).toBeVisible();
    await sendMessage(page, 'See you there');
    await expect(getChatMessage(page, 'See you there')).toBeInViewport();
    await page.reload();
    const {items} = await host.call(endpoints.listMessages, {params});
    expect(items.filter(({text}) => text === 'See you there')).toMatchObject([
      {sender: {displayName: 'Emma L'}},
    ]);

    await host.sendMessages(plan.id, 'Great');
    await followLink(page, 'Check for new messages');
    await expect(getChatMessage(page, 'Great')).toBeInViewport();
  });

  test('the link of a chat mail opens the first unread message, also through sign-in', async ({
    page,
    server,
    host,
    member,
    createPlan,
  }) => {
    const plan = await createPlan(host, {attendees: [member]});
    await host.sendMessages(
      plan.id,
      ...Array.from({length: 30}, (_, index) => `Message ${index}.`),
    );
    const url = getChatShareUrl(server.url, plan.id);

    await signIn(page, server, url, member);
    await expect(page.getByText('30 new messages')).toBeInViewport();

    await page.goto('/');
    await page.goto(url);
    await expect(getChatMessage(page, 'Message 0.')).toBeInViewport();
  });

  test('an attendee reports, leaves and signs out', async ({
    page,
    server,
    host,
    member,
    createPlan,
  }) => {
    const plan = await createPlan(host, {attendees: [member]});
    await signIn(page, server, getPlanShareUrl(server.url, plan.id), member);

    await followLink(page, 'Report');
    await page.getByLabel('What happened?').fill('This is an advert');
    await pressSheetButton(page, 'Submit report');
    await expect(page.getByText('Our moderators will look at your report')).toBeInViewport();

    await followLink(page, 'Leave');
    await pressSheetButton(page, 'Leave');
    await expect(page.getByText('You’ve left this plan')).toBeInViewport();

    await pressButtons(page, 'Sign out');
    await expect(getButton(page, 'Continue with email')).toBeVisible();
    await expect(page.getByText(PITCH)).toHaveCount(0);
  });

  test('a group’s link leads to its page, and to its plan with one more tap', async ({
    page,
    server,
    host,
    createPlan,
  }) => {
    const {id: groupId} = await host.call(endpoints.createGroup, {
      body: {clientId: randomUUID(), name: 'Thursday football'},
    });
    await createPlan(host, {groupId, audience: 'invite'});
    await page.goto((await host.call(endpoints.createGroupLink, {params: {groupId}})).url);

    await signUp(page, server, 'Join this group');
    await pressButtons(page, 'Mute');
    await expect(getButton(page, 'Unmute')).toBeVisible();
    await followLink(page, PITCH);
    await pressButtons(page, 'Join Ava');

    await expect(page.getByText('You’re in, Emma!')).toBeVisible();
  });
});

for (const javaScriptEnabled of [false, true]) {
  test.describe(`with scripts ${javaScriptEnabled ? 'on' : 'off'}, the chat`, () => {
    test.use({javaScriptEnabled});

    test('reacts, replies, deletes and sets an arrival status', async ({
      page,
      server,
      host,
      member,
      createPlan,
    }) => {
      const plan = await createPlan(host, {attendees: [member]});
      await host.sendMessages(plan.id, 'Who brings cups?');
      await signIn(page, server, getPlanShareUrl(server.url, plan.id), member);

      await selectMessage(page, 'Who brings cups?');
      await pressButtons(page, '👍');
      await expect(page.getByRole('button', {name: '👍 1', pressed: true})).toBeInViewport();

      await selectMessage(page, 'Who brings cups?');
      await followLink(page, 'Reply');
      await expect(page.getByRole('link', {name: 'Cancel the reply'})).toBeVisible();
      await sendMessage(page, 'I do');
      await expect(
        getChatMessage(page, 'I do').getByRole('link', {name: 'Who brings cups?'}),
      ).toBeVisible();
      await expect(getComposer(page)).toHaveValue('');

      await selectMessage(page, 'I do');
      await page.getByText('Delete', {exact: true}).click();
      await pressButtons(page, 'Delete for everyone');
      await expect(page.getByText('This message was deleted')).toBeInViewport();

      await pressButtons(page, 'Running late');
      await expect(page.locator('.people').getByText('Running late')).toBeVisible();
    });
  });
}

test('with scripts on, the page follows an approval, messages and a removal, and keeps typed text', async ({
  page,
  server,
  host,
  createPlan,
}) => {
  const plan = await createPlan(host, {audience: 'approval'});
  await openPlanLink(page, host, plan);
  await page.getByLabel('A note for the host').fill('New in town');
  await signUp(page, server, 'Ask to join');
  await expect(page.getByRole('heading', {name: 'Waiting for the host'})).toBeVisible();

  const [request] = (await host.call(endpoints.listJoinRequests, {params: {planId: plan.id}}))
    .items;
  expect(request!.note).toBe('New in town');
  const params = {planId: plan.id, userId: request!.user.id};
  await host.call(endpoints.approveJoinRequest, {params});
  await getComposer(page).fill('Half a thought');
  await host.sendMessages(plan.id, 'Welcome');

  await expect(getChatMessage(page, 'Welcome')).toBeVisible();
  await expect(getComposer(page)).toHaveValue('Half a thought');

  await page.context().setOffline(true);
  await pressButtons(page, 'Send');
  await expect(page.getByText('That didn’t go through')).toBeVisible();
  await page.context().setOffline(false);
  await getButton(page, 'Send').dblclick();
  await expect(getComposer(page)).toHaveValue('');
  await host.sendMessages(plan.id, 'Go on');
  await expect(getChatMessage(page, 'Go on')).toBeVisible();
  await expect(getChatMessage(page, 'Half a thought')).toHaveCount(1);

  await host.call(endpoints.removeAttendee, {params});
  await expect(page.getByRole('heading', {name: 'This plan is unavailable'})).toBeVisible();
});

test('each page of the flow is accessible and fits 320 px in both themes', async ({
  page,
  server,
  host,
  member,
  createPlan,
}) => {
  async function expectFinishedPage(pageName: string) {
    await expect(page.locator('html')).toHaveJSProperty('scrollWidth', 320);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({colorScheme});
      await expectAccessibleScreen(page, `${pageName} (${colorScheme})`);
    }
  }
  const {id: groupId} = await host.call(endpoints.createGroup, {
    body: {clientId: randomUUID(), name: 'Thursday football'},
  });
  const plan = await createPlan(host, {
    groupId,
    attendees: [member],
    details: '$150 each',
    minimumCount: 6,
    maxGuestCount: 1,
    isWeekly: true,
  });
  const [message] = await host.sendMessages(plan.id, 'See https://example.org/menu');
  const params = {planId: plan.id, messageId: message!.id};
  await host.call(endpoints.pinMessage, {params, body: {messageId: message!.id}});
  await member.call(endpoints.setReaction, {params, body: {emoji: '👍'}});

  await openPlanLink(page, host, plan);
  await expectFinishedPage('Invitation');
  await signUp(page, server, /^Join/);
  await sendMessage(page, 'See you there');
  await expect(getChatMessage(page, 'See you there')).toBeVisible();
  await expectFinishedPage('Plan');
  await page.goto((await host.call(endpoints.createGroupLink, {params: {groupId}})).url);
  await pressButtons(page, 'Join this group');
  await expect(getButton(page, 'Mute')).toBeVisible();
  await expectFinishedPage('Group');
});
