import {HOUR_MS} from '@nowish/contract';
import {copyPlan} from '../benchmarks/seed';
import {
  createPlace,
  expect,
  getButton,
  getCard,
  getRadio,
  openTab,
  pressButtons,
  test,
} from '../support';

test('a posted plan is pinned on its own device and, with no gesture, on another', async ({
  createUser,
  createDevice,
}) => {
  const {page: hostPage} = await createDevice({user: await createUser()});
  const {page: viewerPage} = await createDevice({user: await createUser()});
  await expect(viewerPage.getByRole('heading', {name: 'No plans nearby yet'})).toBeVisible();

  await hostPage.getByRole('radio', {name: 'Nightlife'}).click();
  await getButton(hostPage, 'Create plan').click();
  await hostPage.getByRole('textbox').fill('Five-a-side in the park');
  await hostPage.getByRole('radio', {name: 'Sports'}).click();
  await getButton(hostPage, 'Post').click();

  await expect(getButton(viewerPage, /^Sports plan,/)).toBeInViewport();
  await getButton(hostPage, 'Back').click();
  await expect(getButton(hostPage, /^Sports plan,/)).toBeInViewport();
});

test('a pin opens a preview that joins, opens Plan detail and swipes away', async ({
  createUser,
  createPlan,
  createDevice,
}) => {
  const plan = await createPlan(await createUser());
  const device = await createDevice({user: await createUser()});
  const {page} = device;
  const card = getCard(page, plan.pitch);

  for (const offset of [
    {x: 0, y: 120},
    {x: -150, y: 0},
  ]) {
    await getButton(page, /^Coffee plan,/).click();
    await device.dragElement(card, offset);
    await expect(card).toBeHidden();
  }

  await getButton(page, /^Coffee plan,/).click();
  await device.dragElement(card, {x: 0, y: -30});
  await card.getByText(plan.pitch).click();
  await expect(getButton(page, 'Directions')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(card, 'Join').click();
  await expect(page.getByText('2 going')).toBeVisible();
});

test('a pin near the bottom moves above its preview, whose whole surface opens the plan', async ({
  city,
  createUser,
  createPlan,
  createDevice,
}) => {
  const plan = await createPlan(await createUser(), {place: createPlace(city, -1.5)});
  const {page} = await createDevice({user: await createUser()});
  const card = getCard(page, plan.pitch);

  await getButton(page, /^Coffee plan,/).click();
  await card.hover();
  await getButton(page, /^Coffee plan,/).click({trial: true});
  await card.click({position: {x: 200, y: 50}});

  await expect(page.getByRole('heading', {name: plan.pitch})).toBeVisible();
});

test('a cluster zooms in until its pins separate', async ({
  city,
  createUser,
  createPlan,
  createDevice,
}) => {
  const host = await createUser();
  for (const eastKm of [0, 0.1, 0.2]) await createPlan(host, {place: createPlace(city, 1, eastKm)});
  const {page} = await createDevice({user: await createUser()});

  await getButton(page, /^3 plans,/).click();

  await expect(getButton(page, /^Coffee plan,/)).toHaveCount(3);
  await getButton(page, 'Recentre map').click();
  await expect(getButton(page, /^3 plans,/)).toBeVisible();
});

test('each of five plans at identical coordinates opens from the map', async ({
  createUser,
  createPlan,
  createDevice,
}) => {
  const pitches = [1, 2, 3, 4, 5].map(index => `Coffee at table ${index}`);
  for (const pitch of pitches) await createPlan(await createUser(), {pitch});
  const {page} = await createDevice({user: await createUser()});

  await getButton(page, /^5 plans,/).click();

  for (const pitch of pitches) {
    await page.getByRole('dialog', {name: '5 plans here'}).getByText(pitch).click();
    await expect(page.getByRole('heading', {name: pitch})).toBeVisible();
    await getButton(page, 'Back').click();
  }
});

test('panning moves the search of both tabs, and one button returns', async ({
  city,
  createUser,
  createPlan,
  createDevice,
}) => {
  const host = await createUser();
  const nearPlan = await createPlan(host);
  const distantPlan = await createPlan(host, {
    pitch: 'Padel on the east side',
    place: createPlace(city, 0, 15),
  });
  const device = await createDevice({user: await createUser()});
  const {page} = device;
  await expect(getButton(page, /^Coffee plan,/)).toBeVisible();

  // The map is 3.2 km wide, so these drags move it about 13 km east.
  for (let dragCount = 0; dragCount < 9; dragCount += 1)
    await device.dragElement(page.getByRole('group', {name: 'Map of nearby plans'}), {
      x: -180,
      y: 0,
    });
  await openTab(page, 'Feed');

  await expect(getCard(page, distantPlan.pitch)).toContainText(/· 1[45]\.\d km(?! from)/);
  await expect(getCard(page, nearPlan.pitch)).toBeHidden();
  await getButton(page, /^Remove filter: Map area/).click();
  await expect(page.getByRole('article')).toHaveAccessibleName(nearPlan.pitch);
  await openTab(page, 'Map');
  await expect(page.getByRole('img', {name: 'Your location'})).toBeInViewport();
});

test('the selected pin stays above its preview card on a small phone', async ({
  host,
  city,
  createPlan,
  createDevice,
}) => {
  const plan = await createPlan(host, {place: createPlace(city, -0.3, -0.8)});
  const {page} = await createDevice({user: host, viewport: {width: 320, height: 568}});
  const pin = getButton(page, /^Coffee plan,/);

  await pin.click();

  await expect(async () => {
    const cardBox = (await getCard(page, plan.pitch).boundingBox())!;
    const pinBox = (await pin.boundingBox())!;
    expect(pinBox.y + pinBox.height).toBeLessThanOrEqual(cardBox.y);
  }).toPass();
});

test('a preview leaves its pin and the buttons visible at 320×568 with 200% text', async ({
  city,
  createUser,
  createPlan,
  createDevice,
}) => {
  const plan = await createPlan(await createUser({displayName: 'Maximiliana Fernández'}), {
    pitch: 'Flat whites and a long conversation at the corner café, then a walk along the river',
    capacity: 7,
  });
  const user = await createUser();
  // The row of the user's next plan shortens the map further.
  await createPlan(user, {
    category: 'sports',
    pitch: 'A run across town',
    place: createPlace(city, 8),
  });
  const {page} = await createDevice({user, viewport: {width: 320, height: 568}, fontScale: 2});
  const card = getCard(page, plan.pitch);

  await getButton(page, /^Coffee plan,/).click();

  await expect(card).toContainText('Starts in');
  for (const element of [card, getButton(card, 'Join'), getButton(page, 'Create plan')])
    await expect(element).toBeInViewport({ratio: 1});
  await getButton(page, /^Coffee plan,/).click({trial: true});
});

test('a chosen distance fits the map, and stays exact after a drag', async ({
  city,
  host,
  member,
  createPlan,
  createDevice,
}) => {
  const nearPlan = await createPlan(host, {place: createPlace(city, 0, 1.8)});
  await createPlan(host, {
    category: 'sports',
    pitch: 'Padel up north',
    place: createPlace(city, 2.6),
  });
  const device = await createDevice({user: member});
  const {page} = device;
  await pressButtons(page, 'Filters');
  await getRadio(page, '2 km').click();
  await pressButtons(page, 'Show 1 plan');
  await expect(getButton(page, /^Coffee plan,/)).toBeInViewport({ratio: 0.99});

  await device.dragElement(page.getByRole('group', {name: 'Map of nearby plans'}), {x: -12, y: 0});

  await expect(getButton(page, /^Remove filter/)).toHaveText(['2 km', 'From map centre']);
  await expect(getButton(page, /^Sports plan,/)).toHaveCount(0);
  await openTab(page, 'Feed');
  await expect(page.getByRole('article')).toHaveAccessibleName(nearPlan.pitch);
  await expect(page.getByRole('article')).toContainText(/· 1\.8 km(?! from)/);
});

for (const [reducedMotion, expectedDuration] of [
  ['no-preference', '0.45s'],
  ['reduce', '0s'],
] as const) {
  test(`only a new pin fades in, for ${expectedDuration} with the motion setting ${reducedMotion}`, async ({
    city,
    host,
    member,
    createPlan,
    createDevice,
  }) => {
    await createPlan(host);
    const {page} = await createDevice({user: member, reducedMotion});
    await expect(getButton(page, /^Coffee plan,/)).toHaveCSS('animation-duration', '0s');

    await createPlan(host, {category: 'sports', place: createPlace(city, -0.8)});

    await expect(getButton(page, /^Sports plan,/)).toHaveCSS(
      'animation-duration',
      expectedDuration,
    );
  });
}

test('no two markers of a crowded map overlap', async ({
  server,
  city,
  host,
  member,
  createPlan,
  createDevice,
}) => {
  await copyPlan(
    server,
    await createPlan(host, {startAt: server.getTimestamp(HOUR_MS)}),
    city,
    600,
  );
  const {page} = await createDevice({user: member, locale: 'en-US'});
  const markers = getButton(page, / plans?, /);
  await expect(markers.nth(10)).toBeAttached();

  const boxes = await markers.evaluateAll(elements =>
    elements.map(element => element.getBoundingClientRect().toJSON()),
  );

  const overlappingBoxes = boxes.filter(box =>
    boxes.some(
      other =>
        other !== box &&
        Math.abs(other.x - box.x) < box.width - 1 &&
        Math.abs(other.y - box.y) < box.height - 1,
    ),
  );
  expect(overlappingBoxes).toEqual([]);
});
