import {endpoints} from '@nowish/contract';
import {randomUUID} from 'node:crypto';
import {
  expect,
  getButton,
  getVisibleText,
  openSettings,
  pressButtons,
  pressSheetButton,
  test,
} from '../support';

test('a block hides both people at once on both devices, and Unblock reverses it', async ({
  createUser,
  createPlan,
  createDevice,
}) => {
  const [blocker, blockedUser] = [
    await createUser({displayName: 'Ava T'}),
    await createUser({displayName: 'Nico B'}),
  ];
  await createPlan(blocker);
  await createPlan(blockedUser);
  const {page} = await createDevice({user: blocker});
  const {page: blockedPage} = await createDevice({user: blockedUser});
  await pressButtons(blockedPage, 'People', /^Ava T/);
  await expect(blockedPage.getByRole('heading', {name: 'Upcoming plans'})).toBeVisible();

  await pressButtons(page, 'People', /^Nico B/, 'Block');
  await pressSheetButton(page, 'Block');

  await expect(page.getByRole('heading', {name: 'No one nearby yet'})).toBeVisible();
  await expect(blockedPage.getByRole('heading', {name: 'Profile unavailable'})).toBeVisible();
  await expect(getVisibleText(blockedPage, /Ava T|block/i)).toHaveCount(0);

  await pressButtons(page, 'Back');
  await openSettings(page);
  await pressButtons(page, 'Blocked people 1', 'Unblock Nico B');
  await pressSheetButton(page, 'Unblock');

  await expect(page.getByRole('heading', {name: 'No one is blocked'})).toBeVisible();
  await expect(blockedPage.getByRole('heading', {name: 'Ava T'})).toBeVisible();
});

test('the Block sheet names a third person’s plan that both are going to, and offers Leave', async ({
  createUser,
  createPlan,
  createDevice,
}) => {
  const [user, otherUser] = [await createUser(), await createUser({displayName: 'Nico B'})];
  const sharedPlan = await createPlan(await createUser(), {
    pitch: 'Pub quiz tonight',
    attendees: [user, otherUser],
  });
  const ownPlan = await createPlan(user, {attendees: [otherUser]});
  const {page} = await createDevice({user});
  const sheet = page.getByRole('dialog');

  await pressButtons(page, 'People', /^Nico B/, 'Block');
  await expect(sheet).toContainText(sharedPlan.pitch);
  await expect(sheet).not.toContainText(ownPlan.pitch);
  await pressSheetButton(page, 'Leave');

  await expect(sheet).not.toContainText(sharedPlan.pitch);
  expect(await user.call(endpoints.getPlan, {params: {planId: sharedPlan.id}})).toMatchObject({
    rsvpState: 'left',
  });
});

test('someone who blocked the user first can still be reported, and then blocked', async ({
  server,
  createUser,
  createPlan,
  createDevice,
}) => {
  const [user, otherUser] = [await createUser(), await createUser({displayName: 'Nico B'})];
  await createPlan(otherUser, {attendees: [user]});
  await otherUser.call(endpoints.blockUser, {params: {userId: user.id}});
  const {page} = await createDevice({user});
  await openSettings(page);

  await pressButtons(page, /^People from recent plans/, /^Nico B Host/, 'Report', 'Submit report');
  await expect(page.getByRole('alert')).toContainText('Tell us what happened');
  await page.getByRole('radio', {name: 'Harassment'}).click();
  await pressButtons(page, 'Submit report', 'Block Nico B');
  await pressSheetButton(page, 'Block');

  await expect(getButton(page, /^Nico B .* Blocked$/)).toBeVisible();
  expect(
    await server.queryDatabase('select reasons from reports where target_id = $1', [otherUser.id]),
  ).toEqual([{reasons: ['Harassment']}]);
});

test('the Report sheet keeps its text when closed, and Submit is reachable at 320×568 with the keyboard open', async ({
  createUser,
  createPlan,
  createDevice,
}) => {
  const keyboardHeight = 253;
  const reason = 'They kept messaging after I asked them to stop. '.repeat(10);
  await createPlan(await createUser({displayName: 'Nico B'}));
  const {page} = await createDevice({
    user: await createUser(),
    viewport: {width: 320, height: 568},
  });
  const reasonField = page.getByRole('textbox', {name: 'What happened?'});
  await pressButtons(page, 'People', /^Nico B/, 'Report');

  await reasonField.fill(reason);
  await pressButtons(page, 'Close', 'Report');
  await expect(reasonField).toHaveValue(reason);

  await page.setViewportSize({width: 320, height: 568 - keyboardHeight});
  await expect(getButton(page, 'Submit report')).toBeInViewport({ratio: 1});
  await pressButtons(page, 'Submit report');
  await expect(page.getByRole('heading', {name: 'Thanks for telling us'})).toBeVisible();
});

test('a half-typed report survives a removal and a restart, and a blocked host can be reported', async ({
  server,
  host,
  member,
  createPlan,
  openPlan,
}) => {
  const plan = await createPlan(host, {attendees: [member]});
  const device = await openPlan(member, plan);
  const {page} = device;
  const reasonField = page.getByRole('textbox', {name: 'What happened?'});
  await pressButtons(page, 'More options', /^Report/);
  await reasonField.fill('The host threatened me');

  await host.call(endpoints.removeAttendee, {params: {planId: plan.id, userId: member.id}});
  await expect(getVisibleText(page, 'This plan is unavailable')).toBeVisible();
  await device.setBackground(true);
  await device.restart({state: {isForeground: true}});
  await expect(reasonField).toHaveValue('The host threatened me');
  await pressButtons(page, 'Submit report', 'Block Ava T');
  await pressSheetButton(page, 'Block');

  await pressButtons(page, 'Back');
  await openSettings(page);
  await pressButtons(page, 'Blocked people 1', 'Report Ava T');
  await page.getByRole('radio', {name: 'Harassment'}).click();
  await pressButtons(page, 'Submit report', 'Done');

  expect(
    await server.queryDatabase(
      'select reasons from reports where reporter_id = $1 order by created_at',
      [member.id],
    ),
  ).toEqual([{reasons: ['The host threatened me']}, {reasons: ['Harassment']}]);
});

test('a moderator dismisses, removes and suspends, and each action is logged', async ({
  server,
  createUser,
  createPlan,
  createDevice,
}) => {
  // The queue renders only its first cards, which would be the reports of earlier tests.
  await server.queryDatabase('update reports set resolved_at = now() where resolved_at is null');
  const displayName = `Spammer ${randomUUID().slice(0, 8)}`;
  const [reporter, reportedUser] = [await createUser(), await createUser({displayName})];
  const plan = await createPlan(reportedUser, {attendees: [reporter]});
  const [message] = await reportedUser.sendMessages(plan.id, 'Buy followers here');
  const targetIds = {plan: plan.id, message: message!.id, user: reportedUser.id};
  for (const targetType of ['plan', 'message', 'user'] as const)
    await reporter.call(endpoints.createReport, {
      body: {targetType, targetId: targetIds[targetType], reason: `Spam ${targetType}`},
    });
  const {page: reportedPage} = await createDevice({user: reportedUser});
  await openSettings(reportedPage);
  await expect(getButton(reportedPage, 'Reports')).toBeHidden();
  const {page} = await createDevice({user: await createUser({isModerator: true})});
  const cards = page.getByRole('article').filter({hasText: displayName});
  async function resolveReport(cardText: string, actionLabel: string) {
    const card = cards.filter({hasText: cardText});
    await getButton(card, actionLabel).click();
    await pressSheetButton(page, actionLabel);
    await expect(card).toBeHidden();
  }
  await openSettings(page);
  await pressButtons(page, 'Reports, 3 reports waiting');

  await expect(cards.filter({hasText: 'Spam plan'})).toContainText(plan.pitch);
  await getButton(cards.first(), new RegExp(`^${displayName}`)).click();
  await expect(page.getByRole('heading', {name: displayName})).toBeVisible();
  await pressButtons(page, 'Back');
  await resolveReport('Spam plan', 'Dismiss report');
  await resolveReport('Spam message', 'Remove content');
  const {items: messages} = await reporter.call(endpoints.listMessages, {
    params: {planId: plan.id},
  });
  expect(messages.find(({id}) => id === message!.id)).toMatchObject({
    messageType: 'removed',
    text: null,
  });
  await resolveReport('Spam user', 'Suspend account');
  await expect(getVisibleText(reportedPage, /suspended/).first()).toBeVisible();

  await pressButtons(page, 'Back', 'Moderation log');
  for (const action of ['Suspended', 'Removed content by', 'Dismissed a report about'])
    await expect(getVisibleText(page, `${action} ${displayName}`)).toBeVisible();
});
