import {endpoints} from '@nowish/contract';
import {
  expect,
  generateEmail,
  getButton,
  getCard,
  getExactText,
  getMessage,
  getRadio,
  openTab,
  PITCH,
  postDraft,
  pressButtons,
  pressSheetButton,
  sendMessage,
  startDraft,
  submitEmailAndCode,
  test,
  waitForHandoff,
} from '../support';

test('an outsider asks with a note, and sees the place and the names once the host approves', async ({
  host,
  member,
  createUser,
  createPlan,
  createDevice,
  openPlan,
}) => {
  const attendee = await createUser({displayName: 'Sofi M'});
  const plan = await createPlan(host, {audience: 'approval'});
  await attendee.call(endpoints.createJoinRequest, {params: {planId: plan.id}, body: {}});
  const {page: hostPage} = await openPlan(host, plan);
  await pressButtons(hostPage, 'Approve Sofi M');
  const device = await createDevice({user: member});
  const {page} = device;
  await openTab(page, 'Feed');

  await getButton(getCard(page, PITCH), 'Ask').click();
  await page.getByRole('textbox', {name: 'Note to the host'}).fill('New in town!');
  await pressButtons(page, 'Send request');
  await expect(getExactText(page, 'Waiting for the host')).toBeVisible();
  await expect(getExactText(page, 'In this area')).toBeVisible();
  await expect(page.getByText(/Corner Café|Sofi/)).toHaveCount(0);
  await expect(getExactText(hostPage, '“New in town!”')).toBeVisible();
  await expect(getExactText(hostPage, 'New here')).toBeVisible();
  await pressButtons(hostPage, 'Approve Nico B');

  await expect(getExactText(page, 'Corner Café')).toBeVisible();
  await expect(getButton(page, 'Sofi M')).toBeVisible();
  await expect(getExactText(hostPage, '1 request')).toBeHidden();
  expect((await device.getState()).hapticEffects).toContain('success');
});

test('a withdrawn request leaves the list of the host, and a declined requester loses the plan', async ({
  host,
  member,
  createPlan,
  openPlan,
}) => {
  const plan = await createPlan(host, {audience: 'approval'});
  const {page: hostPage} = await openPlan(host, plan);
  const {page} = await openPlan(member, plan);

  await pressButtons(page, 'Ask to join', 'Send request');
  await expect(getExactText(hostPage, '1 request')).toBeVisible();
  await pressButtons(page, 'Withdraw request');
  await expect(getExactText(hostPage, '1 request')).toBeHidden();
  await pressButtons(page, 'Ask to join', 'Send request');
  await pressButtons(hostPage, 'Decline Nico B', 'Decline');

  await expect(getExactText(page, 'This plan is unavailable')).toBeVisible();
  await expect(getExactText(hostPage, '1 request')).toBeHidden();
});

test('a person with no account goes from the link of an invite-only plan to its chat', async ({
  host,
  server,
  createDevice,
}) => {
  const hostDevice = await createDevice({user: host});
  const {page: hostPage} = hostDevice;
  await startDraft(hostPage);
  await pressButtons(hostPage, /^Who can join/);
  await hostPage.getByRole('radio', {name: 'Invite only'}).click();
  await pressButtons(hostPage, 'Done');
  const plan = await postDraft(hostPage, host);
  expect(plan.audience).toBe('invite');
  await pressButtons(hostPage, 'Share this plan');
  await expect(hostPage.getByRole('img', {name: 'QR code'})).toBeVisible();
  await pressSheetButton(hostPage, 'Share');
  const {text} = (await waitForHandoff(hostDevice)) as {text: string};
  expect(text).not.toContain(plan.place.name);

  const {page} = await createDevice({deepLink: /https:\S+/.exec(text)![0]});
  await pressButtons(page, 'Sign up');
  await submitEmailAndCode(page, server, generateEmail());
  await page.getByRole('textbox', {name: 'Display name'}).fill('Emma L');
  await pressButtons(page, 'Continue');
  await expect(getExactText(page, 'Join for the exact place')).toBeVisible();
  await pressButtons(page, 'Join', 'Open chat');
  await sendMessage(page, 'See you there');

  await pressButtons(hostPage, 'Close');
  await expect(getButton(hostPage, 'Open chat')).toHaveText('Open chat1');
  await pressButtons(hostPage, 'Open chat');
  await expect(getMessage(hostPage, 'See you there')).toBeVisible();
});

test('only the host resets a link, which an open invitation then cannot accept', async ({
  host,
  member,
  createUser,
  createPlan,
  createDevice,
  openPlan,
}) => {
  const plan = await createPlan(host, {attendees: [member]});
  const memberDevice = await openPlan(member, plan);
  await pressButtons(memberDevice.page, 'Share', 'Copy');
  const {text: oldUrl} = (await waitForHandoff(memberDevice)) as {text: string};
  await expect(getButton(memberDevice.page, 'Reset link')).toBeHidden();
  const {page} = await createDevice({user: await createUser(), deepLink: oldUrl});
  await expect(getExactText(page, 'You’re invited')).toBeVisible();

  const hostDevice = await openPlan(host, plan);
  await pressButtons(hostDevice.page, 'Share', 'Reset link', 'Reset link');
  await expect(getExactText(hostDevice.page, 'The old link no longer works.')).toBeVisible();
  await pressButtons(hostDevice.page, 'Copy');
  const {url} = await host.call(endpoints.createPlanLink, {params: {planId: plan.id}});
  expect(await waitForHandoff(hostDevice)).toMatchObject({text: url});
  await pressButtons(page, 'Join');

  await expect(getExactText(page, 'This link no longer works')).toBeVisible();
});

test('the holder of the link of a full plan can report it, and set a capacity alert', async ({
  host,
  member,
  server,
  createPlan,
  createDevice,
}) => {
  const {id: planId} = await createPlan(host, {audience: 'invite', capacity: 2, guestCount: 1});
  const {url} = await host.call(endpoints.createPlanLink, {params: {planId}});
  const device = await createDevice({user: member, deepLink: url});
  const {page} = device;

  await pressButtons(page, 'Report this invitation');
  await getRadio(page, 'Spam or scam').click();
  await pressButtons(page, 'Submit report');
  await expect
    .poll(() => server.queryDatabase('select id from reports where target_id = $1', [planId]))
    .toHaveLength(1);
  await pressButtons(page, 'Close', 'Tell me if a spot opens');
  await expect(getButton(page, 'Turn off the alert')).toBeVisible();
  await host.call(endpoints.joinPlan, {params: {planId}, body: {guestCount: 0}});

  await device.waitForNotification(/spot/i);
  await pressButtons(page, 'Join');
  await expect(getExactText(page, 'Corner Café')).toBeVisible();
});

test('a first join through a link asks for notification permission', async ({
  host,
  member,
  createPlan,
  createDevice,
}) => {
  const {id: planId} = await createPlan(host, {audience: 'invite'});
  const {url} = await host.call(endpoints.createPlanLink, {params: {planId}});
  const device = await createDevice({
    user: member,
    deepLink: url,
    notificationPermission: 'undetermined',
  });

  await pressButtons(device.page, 'Join');
  await device.answerPermissionPrompt(true);

  await expect(getExactText(device.page, 'You’re going')).toBeVisible();
  expect(await device.getState()).toMatchObject({
    notificationPermission: 'granted',
    hapticEffects: ['success'],
  });
});

test('My plans lists joined plans, and requests and capacity alerts under Waiting', async ({
  host,
  member,
  createPlan,
  createDevice,
}) => {
  await createPlan(host, {pitch: 'A plan that was joined', attendees: [member]});
  const requestedPlan = await createPlan(host, {
    pitch: 'A plan with approval',
    audience: 'approval',
  });
  const fullPlan = await createPlan(host, {
    pitch: 'A plan that is full',
    capacity: 2,
    guestCount: 1,
  });
  await member.call(endpoints.createJoinRequest, {params: {planId: requestedPlan.id}, body: {}});
  await member.call(endpoints.createCapacityAlert, {params: {planId: fullPlan.id}});
  const {page} = await createDevice({user: member});

  await pressButtons(page, /^Your profile/);
  await expect(getButton(page, /A plan that was joined.*2 going$/)).toBeVisible();
  await expect(getButton(page, /A plan with approval.*You asked to join/)).toBeVisible();
  await expect(getButton(page, /A plan that is full.*Waiting for a spot/)).toBeVisible();
  await host.call(endpoints.approveJoinRequest, {
    params: {planId: requestedPlan.id, userId: member.id},
  });
  await host.call(endpoints.cancelPlan, {params: {planId: fullPlan.id}, body: {}});

  await expect(getButton(page, /A plan with approval.*2 going$/)).toBeVisible();
  await expect(getExactText(page, 'Waiting')).toBeHidden();
});
