import {DAY_MS, endpoints, HOUR_MS} from '@nowish/contract';
import type {Page} from '@playwright/test';
import {
  expect,
  generateEmail,
  getButton,
  getCard,
  getExactText,
  getPitchField,
  getRadio,
  getVisibleText,
  listOwnPlans,
  openTab,
  postDraft,
  pressButtons,
  pressSheetButton,
  test,
  waitForHandoff,
  type Device,
} from '../support';
import type {TestServer} from '../support/TestServer';

const GROUP_NAME = 'Thursday football';
const GAME_PITCH = 'Three-a-side in the park';
const DETAILS = '$150 each. All levels.';

/** Returns the group's invitation URL. */
async function createGroup(device: Device) {
  const {page} = device;
  await pressButtons(page, 'Your profile', /^New group/);
  await page.getByRole('textbox', {name: 'Group name'}).fill(GROUP_NAME);
  await pressSheetButton(page, 'Create group');
  await pressButtons(page, /^Invite people/, 'Copy');
  const {text} = (await waitForHandoff(device)) as {text: string};
  await pressSheetButton(page, 'Close');
  return text;
}

/** Weekly and Ask to join, with capacity 6, minimum 5, one held seat and one guest per attendee. */
async function fillGameForm(page: Page) {
  const getIncreaseButton = (name: string) =>
    getButton(page.getByRole('group', {name}), 'Increase');
  await getPitchField(page).fill(GAME_PITCH);
  await expect(getButton(page, /^Who can join/)).toContainText('Invite only');
  await pressButtons(page, /^Who can join/);
  await page.getByRole('radio', {name: /^Ask to join/}).click();
  await pressButtons(page, 'Done', /^Capacity/i);
  await getRadio(page, '6').click();
  await pressButtons(page, /^More options Details/);
  await page.getByRole('textbox', {name: 'Details'}).fill(DETAILS);
  for (let minimumCount = 2; minimumCount <= 5; minimumCount++)
    await getIncreaseButton('Minimum').click();
  await getRadio(page, '1').click();
  await getIncreaseButton('Hold spots').click();
  await page.getByRole('switch', {name: 'Repeat weekly'}).click();
  await pressButtons(page, 'Done');
}

async function openInvitationMail(page: Page, server: TestServer, email: string, planId: string) {
  const urlPattern = new RegExp(`https://\\S+/p/${planId}`);
  const findPlanUrl = async () =>
    (await server.listMail({to: email}))
      .filter(({subject}) => subject.includes('invited you'))
      .flatMap(({text}) => urlPattern.exec(text) ?? [])[0];
  await expect.poll(findPlanUrl).toBeDefined();
  await page.goto((await findPlanUrl())!);
}

test('a group plays for two weeks, with a guest, a member in a browser and a stranger in the last seat', async ({
  page: browserPage,
  server,
  host,
  member,
  createUser,
  createDevice,
}) => {
  test.slow();
  const email = generateEmail();
  const stranger = await createUser({displayName: 'Rita M'});
  const hostDevice = await createDevice({user: host});
  const hostPage = hostDevice.page;
  const groupUrl = await createGroup(hostDevice);
  const memberDevice = await createDevice({user: member, deepLink: groupUrl});
  const memberPage = memberDevice.page;

  await test.step('the link adds one member in the app and one in a browser', async () => {
    await pressButtons(memberPage, /^Join/);
    await browserPage.goto(groupUrl);
    await browserPage.getByLabel('Your name').fill('Emma L');
    await browserPage.getByLabel('Email').fill(email);
    await pressButtons(browserPage, 'Join this group');
    await browserPage.getByLabel('Six-digit code').fill(await server.readSignInCode(email));
    await pressButtons(browserPage, 'Continue');

    for (const page of [browserPage, memberPage, hostPage])
      await expect(getVisibleText(page, '3 members · Only members see it')).toBeVisible();
  });

  await pressButtons(hostPage, 'Post to this group');
  await fillGameForm(hostPage);
  const firstPlan = await postDraft(hostPage, host);
  const placeName = firstPlan.place.name;

  await test.step('week 1: the members join without asking, and reach the minimum', async () => {
    await expect(getCard(memberPage, GAME_PITCH)).toContainText('3 more needed');
    await openInvitationMail(browserPage, server, email, firstPlan.id);
    await expect(browserPage.getByText(DETAILS)).toBeVisible();
    await browserPage.getByLabel('Bringing anyone?').selectOption({label: '+1 guest'});
    await pressButtons(browserPage, /^Join/);
    await expect(browserPage.getByText(/You’re in, .?Emma/)).toBeVisible();

    await expect(getCard(memberPage, GAME_PITCH)).toContainText('1 more needed');
    await getButton(getCard(memberPage, GAME_PITCH), 'Join').click();
    await expect(getCard(memberPage, GAME_PITCH)).toContainText('It’s on');
    await expect(getButton(hostPage, 'Emma L +1 guest')).toBeVisible();
  });

  const strangerDevice = await createDevice({user: stranger});
  const strangerPage = strangerDevice.page;

  await test.step('week 1: a stranger asks for the last seat', async () => {
    await openTab(strangerPage, 'Feed');
    await getButton(getCard(strangerPage, GAME_PITCH), 'Ask').click();
    await strangerPage.getByRole('textbox', {name: 'Note to the host'}).fill('I play in goal');
    await pressButtons(strangerPage, 'Send request');
    await expect(getExactText(strangerPage, 'Waiting for the host')).toBeVisible();
    await expect(strangerPage.getByText(new RegExp(`Emma|Nico|${GROUP_NAME}`))).toHaveCount(0);

    await expect(getExactText(hostPage, '“I play in goal”')).toBeVisible();
    await pressButtons(hostPage, 'Approve Rita M');
    await expect(getButton(strangerPage, 'Emma L +1 guest')).toBeVisible();
    expect(await stranger.call(endpoints.getPlan, {params: {planId: firstPlan.id}})).toMatchObject({
      status: 'full',
      goingCount: 6,
      groupId: null,
      place: firstPlan.place,
    });
  });

  await server.advanceClock(6 * DAY_MS);
  const [secondPlan] = await listOwnPlans(host);
  const params = {planId: secondPlan!.id};

  await test.step('week 2: the plan is posted again, and all of week 1 join without asking', async () => {
    const {format} = new Intl.DateTimeFormat('en', {
      weekday: 'long',
      hour: 'numeric',
      minute: 'numeric',
      timeZone: firstPlan.timeZone,
    });
    expect(format(new Date(secondPlan!.startAt))).toBe(format(new Date(firstPlan.startAt)));
    expect(secondPlan).toMatchObject({
      previousPlanId: firstPlan.id,
      groupId: firstPlan.groupId,
      audience: 'approval',
      details: DETAILS,
      capacity: 6,
      minimumCount: 5,
      goingCount: 2,
    });

    await openInvitationMail(browserPage, server, email, params.planId);
    await pressButtons(browserPage, /^Join/);
    await expect(browserPage.getByText(/You’re in, .?Emma/)).toBeVisible();
    await expect(browserPage.getByText(placeName)).toBeVisible();

    await memberDevice.restart();
    await pressButtons(memberPage, 'Your profile', new RegExp(`^${GROUP_NAME}`));
    // The device's own clock is still in week 1, whose plan it lists until its first response.
    const secondCard = getCard(memberPage, GAME_PITCH).filter({has: getButton(memberPage, 'Join')});
    await getVisibleText(secondCard, GAME_PITCH).click();
    await pressButtons(memberPage, 'Increase', 'Join');
    await expect(getButton(memberPage, 'You +1 guest')).toBeVisible();

    await strangerDevice.restart();
    await openTab(strangerPage, 'Feed');
    await getButton(getCard(strangerPage, GAME_PITCH), 'Join').click();
    await expect
      .poll(() => host.call(endpoints.getPlan, {params}))
      .toMatchObject({status: 'full', goingCount: 6});
  });

  await test.step('the end of week 2 posts week 3 to the group', async () => {
    await server.advanceClock(DAY_MS + 6 * HOUR_MS);
    const [thirdPlan] = await listOwnPlans(host);
    expect(thirdPlan).toMatchObject({previousPlanId: params.planId});

    await browserPage.goto(groupUrl);
    await expect(browserPage.getByRole('link', {name: GAME_PITCH})).toHaveAttribute(
      'href',
      `/p/${thirdPlan!.id}`,
    );
  });
});
