import {DAY_MS, endpoints, HOUR_MS} from '@nowish/contract';
import {createPlace, expect, getButton, getCard, openTab, test} from '../support';

test('a 390×844 feed shows four cards, and three with the next-plan row', async ({
  server,
  city,
  member,
  createUser,
  createPlan,
  createDevice,
}) => {
  const plans = await Promise.all(
    Object.entries({
      'Chess and cortados?': 0,
      'Five-a-side in the park, goalkeeper needed!': DAY_MS,
      'Live jazz trio, I’m holding the corner table': DAY_MS + 1,
      'Mate and sunset': 3 * DAY_MS,
    }).map(async ([pitch, offsetMs]) =>
      createPlan(await createUser(), {pitch, capacity: 6, startAt: server.getTimestamp(offsetMs)}),
    ),
  );
  const {page} = await createDevice({user: member});
  const cards = plans.map(({pitch}) => getCard(page, pitch));
  await openTab(page, 'Feed');
  for (const card of cards) await expect(card).toBeInViewport({ratio: 1});

  await createPlan(member, {place: createPlace(city, 15), startAt: server.getTimestamp(HOUR_MS)});

  await expect(page.getByRole('group', {name: 'Your next plan'})).toBeVisible();
  for (const card of cards.slice(0, 3)) await expect(card).toBeInViewport({ratio: 1});
});

test('the card of a game counts down to "It’s on"', async ({
  host,
  member,
  createUser,
  createPlan,
  createDevice,
}) => {
  const {id: planId, pitch} = await createPlan(host, {
    category: 'sports',
    minimumCount: 3,
    maxGuestCount: 1,
  });
  const {page} = await createDevice({user: member});
  await openTab(page, 'Feed');
  await expect(getCard(page, pitch)).toContainText('1 going · 2 more needed');

  const player = await createUser();
  await player.call(endpoints.joinPlan, {params: {planId}, body: {guestCount: 1}});

  await expect(getCard(page, pitch)).toContainText('3 going · It’s on');
});

test('the pin and card of an Ask to join plan hide its place until the approval', async ({
  host,
  member,
  createPlan,
  createDevice,
}) => {
  const {id: planId, pitch} = await createPlan(host, {audience: 'approval'});
  const {page} = await createDevice({user: member});
  const card = getCard(page, pitch);
  await expect(getButton(page, /^Coffee plan, .*1 going, Ask to join$/)).toBeVisible();
  await openTab(page, 'Feed');
  await expect(getButton(card, 'Ask')).toBeVisible();
  await expect(card).toContainText('Around ');
  await expect(card).not.toContainText('Corner Café');

  await member.call(endpoints.createJoinRequest, {params: {planId}, body: {}});
  await host.call(endpoints.approveJoinRequest, {params: {planId, userId: member.id}});

  await expect(card).toContainText('Corner Café');
  await openTab(page, 'Map');
  await expect(getButton(page, /^Coffee plan, .*2 going$/)).toBeVisible();
});
