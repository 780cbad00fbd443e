import {endpoints} from '@nowish/contract';
import type {Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {
  expect,
  getButton,
  getExactText,
  getRadio,
  listOwnPlans,
  postDraft,
  pressButtons,
  startDraft,
  test,
} from '../support';

async function pressStepper(
  page: Page,
  name: string,
  buttonName: 'Increase' | 'Decrease',
  count = 1,
) {
  const stepper = page.getByRole('group', {name, exact: true});
  for (let index = 0; index < count; index++) await getButton(stepper, buttonName).click();
}

test('a game for a group takes More options, and Edit says that it changes later weeks', async ({
  host,
  createDevice,
}) => {
  const group = await host.call(endpoints.createGroup, {
    body: {clientId: randomUUID(), name: 'Thursday football'},
  });
  const {page} = await createDevice({user: host});
  await startDraft(page);

  await pressButtons(page, /^Who can join/);
  await page.getByRole('radio', {name: group.name}).click();
  await expect(page.getByRole('radio', {name: 'Invite only'})).toBeChecked();
  await pressButtons(page, 'Done', /^More options/);
  await page.getByRole('textbox', {name: 'Details'}).fill('$150 each.\nAll levels.');
  await pressStepper(page, 'Minimum', 'Increase', 3);
  await pressStepper(page, 'Hold spots', 'Increase');
  await getRadio(page, '2').click();
  await page.getByRole('switch', {name: 'Repeat weekly'}).click();
  await pressButtons(page, 'Done');

  const options = {
    groupId: group.id,
    audience: 'invite',
    details: '$150 each.\nAll levels.',
    maxGuestCount: 2,
    guestCount: 1,
    isWeekly: true,
  };
  expect(await postDraft(page, host)).toMatchObject({...options, minimumCount: 4});
  await expect(getExactText(page, 'Invite only · Thursday football · Weekly')).toBeVisible();
  await expect(getExactText(page, '2 more needed')).toBeVisible();

  await pressButtons(page, 'Edit');
  await expect(getExactText(page, 'Changes also apply to later weeks.')).toBeVisible();
  await pressButtons(page, /^More options/);
  await pressStepper(page, 'Minimum', 'Decrease', 2);
  await pressButtons(page, 'Done', 'Save');

  await expect(getExactText(page, 'It’s on')).toBeVisible();
  expect(await listOwnPlans(host)).toMatchObject([{...options, minimumCount: 2}]);
});

test('a party joins with its guests, changes their number, and frees every seat by leaving', async ({
  host,
  member,
  createPlan,
  openPlan,
}) => {
  const plan = await createPlan(host, {capacity: 4, maxGuestCount: 3});
  const {page} = await openPlan(member, plan);

  await pressStepper(page, 'Guests', 'Increase', 2);
  await expect(getButton(page, 'Increase')).toBeDisabled();
  await pressButtons(page, 'Join');
  await expect(getButton(page, 'You +2 guests')).toBeVisible();
  await pressButtons(page, 'Guests');
  await pressStepper(page, 'Guests', 'Decrease');
  await pressButtons(page, 'Save');
  await expect(getButton(page, 'You +1 guest')).toBeVisible();
  expect(await listOwnPlans(host)).toMatchObject([{goingCount: 3}]);
  await pressButtons(page, 'Leave', 'Leave plan');

  await expect(getButton(page, 'Join')).toBeVisible();
  expect(await listOwnPlans(host)).toMatchObject([{goingCount: 1}]);
});
