import {endpoints, HOUR_MS} from '@nowish/contract';
import type {Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {
  expect,
  getButton,
  getPitchField,
  getVisibleText,
  pressButtons,
  pressSheetButton,
  test,
  type ApiUser,
} from '../support';

const getNameField = (page: Page) => page.getByRole('textbox', {name: 'Group name'});
const getHeading = (page: Page, name: string) => page.getByRole('heading', {name, exact: true});

async function addMember(inviter: ApiUser, groupId: string, user: ApiUser) {
  const {url} = await inviter.call(endpoints.createGroupLink, {params: {groupId}});
  await user.call(endpoints.acceptInvitation, {params: {token: url.split('/').at(-1)!}, body: {}});
}

test('an owner creates a group, posts to it, renames it and removes a member, who sees each change', async ({
  host,
  member,
  createDevice,
}) => {
  const {page} = await createDevice({user: host});
  await pressButtons(page, 'Your profile', /^New group/);
  await getNameField(page).fill('Thursday football');
  await pressSheetButton(page, 'Create group');
  await expect(getHeading(page, 'Thursday football')).toBeVisible();

  const {items} = await host.call(endpoints.listOwnGroups, {query: {}});
  await addMember(host, items[0]!.id, member);
  await expect(getVisibleText(page, /^2 members · /)).toBeVisible();
  const {page: memberPage} = await createDevice({user: member});
  await pressButtons(memberPage, 'Your profile', /^Thursday football/);

  await pressButtons(page, 'Post to this group');
  await getPitchField(page).fill('Five-a-side in the park');
  await pressButtons(page, 'Post');
  await expect(getVisibleText(memberPage, 'Five-a-side in the park')).toBeVisible();

  await expect(page).toHaveTitle('PlanDetail');
  await pressButtons(page, 'Back', 'More options', 'Rename group');
  await getNameField(page).fill('Friday football');
  await pressSheetButton(page, 'Save');
  await expect(getHeading(memberPage, 'Friday football')).toBeVisible();

  await pressButtons(page, 'See all', 'Remove Nico B');
  await pressSheetButton(page, 'Remove');
  await expect(getButton(page, 'Remove Nico B')).toBeHidden();
  await expect(getHeading(memberPage, 'Group unavailable')).toBeVisible();
});

test('a retry after a lost response creates one group, with the name last typed', async ({
  host,
  createDevice,
}) => {
  const {page} = await createDevice({user: host});
  await page.route(
    '**/groups',
    async route => {
      await host.call(endpoints.createGroup, {body: route.request().postDataJSON()});
      await route.abort('connectionreset');
    },
    {times: 1},
  );
  await pressButtons(page, 'Your profile', /^New group/);
  await getNameField(page).fill('Thursday fotball');
  await pressSheetButton(page, 'Create group');
  await expect(getButton(page, 'Retry')).toBeVisible();

  await getNameField(page).fill('Thursday football');
  await pressSheetButton(page, 'Create group');

  await expect(getHeading(page, 'Thursday football')).toBeVisible();
  expect((await host.call(endpoints.listOwnGroups, {query: {}})).items).toHaveLength(1);
});

test('the first attendee to keep a group names it, and the next joins, mutes and leaves', async ({
  server,
  host,
  member,
  createPlan,
  openPlan,
}) => {
  const plan = await createPlan(host, {attendees: [member]});
  await server.advanceClock(4 * HOUR_MS);
  const {page: hostPage} = await openPlan(host, plan);
  await pressButtons(hostPage, 'Keep this group');
  await getNameField(hostPage).fill('Coffee people');
  await pressSheetButton(hostPage, 'Create group');
  await expect(getHeading(hostPage, 'Coffee people')).toBeVisible();

  const {page} = await openPlan(member, plan);
  const listGroups = async () => (await member.call(endpoints.listOwnGroups, {query: {}})).items;
  await pressButtons(page, 'Keep this group');
  await page.getByRole('switch', {name: 'Mute'}).click();
  await expect.poll(listGroups).toMatchObject([{name: 'Coffee people', isMuted: true}]);

  await pressButtons(page, 'Leave group');
  await pressSheetButton(page, 'Leave group');
  await expect(page).toHaveTitle('PlanDetail');
  expect(await listGroups()).toEqual([]);
});

test('the Block sheet names a third person’s group that both are in, and offers Leave', async ({
  host,
  member,
  createUser,
  createDevice,
}) => {
  const user = await createUser();
  const {id} = await host.call(endpoints.createGroup, {
    body: {clientId: randomUUID(), name: 'Quiz team'},
  });
  for (const joiner of [member, user]) await addMember(host, id, joiner);
  const {page} = await createDevice({user});
  const sheet = page.getByRole('dialog');

  await pressButtons(page, 'Your profile', /^Quiz team/, 'Nico', 'Block');
  await expect(sheet).toContainText(/Quiz team.*which of its plans you join/);
  await pressSheetButton(page, 'Leave group');

  await expect(sheet).not.toContainText('Quiz team');
});
