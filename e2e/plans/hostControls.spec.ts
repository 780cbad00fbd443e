import {DAY_MS, MINUTE_MS} from '@nowish/contract';
import {
  createPhotoFile,
  expect,
  expectHostDetail,
  getButton,
  getExactText,
  getPitchField,
  getRadio,
  PITCH,
  postDraft,
  pressButtons,
  test,
} from '../support';

test('editing the pitch of a started plan sends only the pitch, and an attendee sees it', async ({
  host,
  member,
  server,
  createPlan,
  openPlan,
}) => {
  const plan = await createPlan(host, {startAt: server.getTimestamp(), attendees: [member]});
  await server.advanceClock(20 * MINUTE_MS);
  const {page: memberPage} = await openPlan(member, plan);
  const {page} = await openPlan(host, plan);

  await getButton(page, 'Edit').click();
  await getPitchField(page).fill('We moved to the terrace');
  const [request] = await Promise.all([
    page.waitForRequest(request => request.method() === 'PATCH' && request.url().endsWith(plan.id)),
    getButton(page, 'Save').click(),
  ]);

  expect(request.postDataJSON()).toEqual({pitch: 'We moved to the terrace'});
  await expectHostDetail(page);
  await expect(getExactText(memberPage, 'We moved to the terrace')).toBeVisible();
});

test('closing Edit asks, and a later edit saves none of the discarded changes', async ({
  host,
  createPlan,
  openPlan,
}) => {
  const plan = await createPlan(host);
  const {page} = await openPlan(host, plan);
  await pressButtons(page, 'Edit', 'Close', 'Edit');
  await getRadio(page, 'Now').click();
  await pressButtons(page, 'Close', 'Keep editing');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getRadio(page, 'Now')).toBeChecked();

  await pressButtons(page, 'Close', 'Discard', 'Edit');
  await getPitchField(page).fill('Flat whites, anyone?');
  const [request] = await Promise.all([
    page.waitForRequest(request => request.method() === 'PATCH' && request.url().endsWith(plan.id)),
    getButton(page, 'Save').click(),
  ]);

  expect(request.postDataJSON()).toEqual({pitch: 'Flat whites, anyone?'});
  await expectHostDetail(page);
});

test('capacity cannot be set below goingCount', async ({
  host,
  member,
  createUser,
  createPlan,
  openPlan,
}) => {
  const plan = await createPlan(host, {capacity: 4, attendees: [member, await createUser()]});
  const {page} = await openPlan(host, plan);
  await getButton(page, 'Edit').click();
  await getButton(page, /^Capacity/i).click();

  await getButton(page, 'Decrease').click();

  await expect(getButton(page, 'Decrease')).toBeDisabled();
  await expect(getRadio(page, '2')).toBeHidden();
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();
  await expect(getExactText(page, 'Full')).toBeVisible();
});

test('a removed attendee loses the open plan, and can report it', async ({
  host,
  member,
  server,
  createPlan,
  openPlan,
}) => {
  const plan = await createPlan(host, {attendees: [member]});
  const {page: memberPage} = await openPlan(member, plan);
  const {page} = await openPlan(host, plan);
  await expect(getExactText(memberPage, 'You’re going')).toBeVisible();

  await getButton(page, 'Manage').click();
  await getButton(page, 'Remove Nico B').click();
  await getButton(page.getByRole('dialog'), 'Remove').click();

  await expect(getExactText(page, '1 going')).toBeVisible();
  await expect(getExactText(page, 'Nico B')).toBeHidden();
  await expect(getExactText(memberPage, 'This plan is unavailable')).toBeVisible();

  await getButton(memberPage, 'Report this plan').click();
  await getRadio(memberPage, 'Spam or scam').click();
  await getButton(memberPage, 'Submit report').click();
  await expect
    .poll(() =>
      server.queryDatabase('select reporter_id from reports where target_id = $1', [plan.id]),
    )
    .toEqual([{reporter_id: member.id}]);
});

test('Cancel plan asks for confirmation, then closes the plan on another device', async ({
  host,
  member,
  createPlan,
  openPlan,
}) => {
  const plan = await createPlan(host);
  const {page: memberPage} = await openPlan(member, plan);
  const {page} = await openPlan(host, plan);
  await getButton(page, 'Cancel plan').click();
  await getButton(page, 'Keep plan').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getButton(memberPage, 'Join')).toBeVisible();

  await getButton(page, 'Cancel plan').click();
  await getButton(page.getByRole('dialog'), 'Cancel plan').click();

  await expect(getButton(page, 'Post again')).toBeVisible();
  await expect(getExactText(memberPage, 'This plan was cancelled')).toBeVisible();
  await expect(getButton(memberPage, 'Join')).toBeHidden();
});

test('Post again prefills a past plan at the next occurrence of its weekday and time', async ({
  host,
  server,
  createPlan,
  openPlan,
}) => {
  const fields = {
    category: 'sports',
    // Iceland has no daylight-saving time, so a week is always 7 × 24 hours.
    place: {name: 'Sundlaug Akureyrar', lat: 65.6791, lng: -18.0985},
    durationMin: 90,
    capacity: 8,
  } as const;
  const startMs = Math.ceil(Date.parse(server.getTimestamp()) / MINUTE_MS) * MINUTE_MS;
  const coverUrl = await host.uploadPhoto((await createPhotoFile(200, 100)).buffer);
  const pastPlan = await createPlan(host, {
    ...fields,
    coverUrl,
    startAt: new Date(startMs).toISOString(),
  });
  await server.advanceClock(2 * DAY_MS);
  const {page} = await openPlan(host, pastPlan);
  await expect(getExactText(page, 'This plan has ended')).toBeVisible();

  await getButton(page, 'Post again').click();

  expect(await postDraft(page, host)).toMatchObject({
    ...fields,
    coverUrl,
    pitch: PITCH,
    previousPlanId: pastPlan.id,
    startAt: new Date(startMs + 7 * DAY_MS).toISOString(),
  });
});
