import {DAY_MS, endpoints} from '@nowish/contract';
import {expect, getButton, getExactText, PITCH, postDraft, pressButtons, test} from '../support';

test('the first launch after a plan offers its wrap-up, and the next does not', async ({
  host,
  member,
  server,
  createPlan,
  createDevice,
}) => {
  await createPlan(host, {attendees: [member]});
  await server.advanceClock(DAY_MS);
  const device = await createDevice({user: member});
  const {page} = device;
  const offer = page.getByRole('group', {name: 'Your last plan'});

  await getExactText(offer, PITCH).click();
  await expect(getExactText(page, 'Thanks for coming!')).toBeVisible();
  await expect(getButton(page, 'Keep this group')).toBeVisible();
  await pressButtons(page, 'Find other plans');
  await device.setBackground(true);
  await Promise.all([
    page.waitForResponse(/\/me\/chats/),
    device.restart({state: {isForeground: true}}),
  ]);

  await expect(getExactText(page, 'No plans nearby yet')).toBeVisible();
  await expect(offer).toBeHidden();
});

test('Post again invites the same people, until the host or the invitee ends that', async ({
  host,
  member,
  server,
  createUser,
  createPlan,
  openPlan,
}) => {
  const otherMember = await createUser({displayName: 'Sofi M'});
  const pastPlan = await createPlan(host, {attendees: [member, otherMember]});
  await server.advanceClock(DAY_MS);
  const {page: hostPage} = await openPlan(host, pastPlan);
  await pressButtons(hostPage, 'Post again');
  await expect(hostPage.getByRole('switch', {name: 'Invite the same people'})).toBeChecked();
  const plan = await postDraft(hostPage, host);

  await pressButtons(hostPage, 'Manage', 'Remove Sofi M', 'Remove');
  await expect(getButton(hostPage, 'Remove Sofi M')).toBeHidden();
  await expect(getButton(hostPage, 'Remove Nico B')).toBeVisible();
  const {page} = await openPlan(member, plan);
  await expect(getExactText(page, 'You’re invited')).toBeVisible();
  await pressButtons(page, 'Stop inviting me');
  await getButton(page.getByRole('dialog'), 'Stop inviting me').click();

  await expect(getButton(page, 'Create plan')).toBeVisible();
  expect((await host.call(endpoints.listInvitees, {params: {planId: plan.id}})).items).toEqual([]);
});
