import {DAY_MS, HOUR_MS, MINUTE_MS} from '@nowish/contract';
import type {Locator, Page} from '@playwright/test';
import {createPlace, expect, getButton, getCard, openTab, test} from '../support';

const SEARCH_URL_PATTERN = /\/plans(\/pins)?\?/;

async function scrollToCard(page: Page, card: Locator) {
  await page.mouse.move(150, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(card).toBeInViewport({timeout: 200});
  }).toPass({intervals: [0]});
}

/** Runs in the page. */
function getListHeight(row: Element) {
  let list = row;
  while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement!;
  return list.scrollHeight;
}

for (const width of [320, 390]) {
  test(`acceptance check 9: the Sports chip lists only sports plans and every label stays visible at ${width} px`, async ({
    createUser,
    createPlan,
    createDevice,
  }) => {
    const host = await createUser();
    await createPlan(host, {category: 'coffee'});
    await createPlan(host, {category: 'nightlife', pitch: 'After-work beer outside'});
    const sportsPlan = await createPlan(host, {
      category: 'sports',
      pitch: 'Five-a-side in the park',
    });
    const {page} = await createDevice({user: await createUser(), viewport: {width, height: 844}});
    await openTab(page, 'Feed');
    await expect(page.getByRole('article')).toHaveCount(3);

    await page.getByRole('radio', {name: 'Sports'}).click();

    await expect(page.getByRole('article')).toHaveCount(1);
    await expect(getCard(page, sportsPlan.pitch)).toContainText('Corner Café · 0.4 km');
    await expect(page.getByRole('radio', {name: 'Sports'})).toBeChecked();
    for (const name of ['All', 'Coffee', 'Nightlife', 'Sports', 'Other'])
      await expect(page.getByRole('radio', {name}).getByText(name)).toBeInViewport({ratio: 1});
  });
}

test('filters show as removable chips and survive a restart', async ({
  server,
  city,
  createUser,
  createPlan,
  createDevice,
}) => {
  const host = await createUser();
  const fullPlan = await createPlan(host, {
    pitch: 'Chess for two, soon',
    startAt: server.getTimestamp(10 * MINUTE_MS),
    capacity: 2,
    attendees: [await createUser()],
  });
  const laterPlan = await createPlan(host, {
    pitch: 'Brunch in two days',
    startAt: server.getTimestamp(2 * DAY_MS),
  });
  await createPlan(host, {
    pitch: 'A run across town',
    startAt: server.getTimestamp(),
    place: createPlace(city, 8),
  });
  const device = await createDevice({user: await createUser()});
  const {page} = device;
  await openTab(page, 'Feed');
  await expect(page.getByRole('article')).toHaveCount(2);

  await getButton(page, 'Filters').click();
  await page.getByRole('radio', {name: 'Now', exact: true}).click();
  await page.getByRole('radio', {name: '5 km', exact: true}).click();
  await page.getByRole('switch', {name: 'Include full plans'}).click();
  await getButton(page, 'Show 1 plan').click();
  await device.setBackground(true);
  await device.setBackground(false);
  await device.restart();
  await openTab(page, 'Feed');

  await expect(getButton(page, /^Remove filter/)).toHaveText(['Now', '5 km', 'Full plans']);
  await expect(page.getByRole('article')).toHaveAccessibleName(fullPlan.pitch);
  await getButton(page, 'Remove filter: Now').click();
  await expect(getCard(page, laterPlan.pitch)).toBeVisible();
});

test('an empty feed offers the nearest radius that has plans, in the units of the device', async ({
  city,
  createUser,
  createPlan,
  createDevice,
}) => {
  const plan = await createPlan(await createUser(), {place: createPlace(city, 20)});
  const {page} = await createDevice({user: await createUser(), locale: 'en-US'});
  await openTab(page, 'Feed');
  await expect(page.getByRole('heading', {name: 'No plans nearby yet'})).toBeVisible();
  await expect(getButton(page, 'Post a plan')).toBeVisible();

  await getButton(page, 'See 1 plan within 15 mi').click();

  await expect(getCard(page, plan.pitch)).toContainText('12.4 mi');
  await openTab(page, 'Map');
  await expect(getButton(page, /^Coffee plan,/)).toBeInViewport();
});

test('the feed pages to its end, and holds its position when a plan is posted above', async ({
  server,
  createUser,
  createPlan,
  createDevice,
}) => {
  await Promise.all(
    Array.from({length: 19}, async (_, hostIndex) => {
      const host = await createUser();
      for (const index of [1, 2, 3].map(offset => 3 * hostIndex + offset))
        await createPlan(host, {
          pitch: `Coffee number ${index}`,
          startAt: server.getTimestamp(HOUR_MS + index * MINUTE_MS),
        });
    }),
  );
  const {page} = await createDevice({user: await createUser()});
  await expect(getButton(page, /^57 plans,/)).toBeVisible();
  await openTab(page, 'Feed');

  const lastCard = getCard(page, 'Coffee number 57');
  await scrollToCard(page, lastCard);
  await lastCard.hover();
  const {y: expectedY} = (await lastCard.boundingBox())!;
  const previousHeight = await lastCard.evaluate(getListHeight);
  await createPlan(await createUser(), {startAt: server.getTimestamp()});

  await expect.poll(() => lastCard.evaluate(getListHeight)).toBeGreaterThan(previousHeight + 50);
  await expect
    .poll(async () => Math.abs((await lastCard.boundingBox())!.y - expectedY))
    .toBeLessThan(2);
});

test('an unscrolled feed shows a new first plan, and drops a plan that ends', async ({
  server,
  createUser,
  createPlan,
  createDevice,
}) => {
  const host = await createUser();
  const laterPlans = await Promise.all(
    [2, 3, 4].map(hours =>
      createPlan(host, {
        pitch: `Coffee in ${hours} hours`,
        startAt: server.getTimestamp(hours * HOUR_MS),
      }),
    ),
  );
  const {page} = await createDevice({user: await createUser(), hasFakeClock: true});
  await openTab(page, 'Feed');
  await expect(getCard(page, laterPlans[0]!.pitch)).toBeVisible();

  const plan = await createPlan(await createUser(), {
    startAt: server.getTimestamp(),
    durationMin: 30,
  });
  await expect(getCard(page, plan.pitch)).toBeInViewport({ratio: 1});
  await expect(getCard(page, plan.pitch)).toContainText('Until ');

  await server.advanceClock(31 * MINUTE_MS);
  await page.clock.setSystemTime(server.clock.now());
  await expect(getCard(page, plan.pitch)).toBeHidden();
});

test('a failed pull to refresh retains the plans and offers Retry', async ({
  createUser,
  createPlan,
  createDevice,
}) => {
  const plan = await createPlan(await createUser());
  const device = await createDevice({user: await createUser()});
  const {page} = device;
  await openTab(page, 'Feed');
  await expect(getCard(page, plan.pitch)).toBeVisible();

  await page.route(SEARCH_URL_PATTERN, route => route.fulfill({status: 503}));
  await device.pullToRefresh(getCard(page, plan.pitch));
  await expect(getButton(page, 'Retry')).toBeVisible();
  await expect(getCard(page, plan.pitch)).toBeVisible();

  await page.unroute(SEARCH_URL_PATTERN);
  await Promise.all([
    page.waitForResponse(response => SEARCH_URL_PATTERN.test(response.url()) && response.ok()),
    getButton(page, 'Retry').click(),
  ]);
  await expect(getButton(page, 'Retry')).toBeHidden();
  await expect(getCard(page, plan.pitch)).toBeVisible();
});

test('cached plans show before any response, and with Join disabled on an offline cold start', async ({
  createUser,
  createPlan,
  createDevice,
}) => {
  const plan = await createPlan(await createUser({displayName: 'Mateo R'}));
  const device = await createDevice({user: await createUser()});
  const {page} = device;
  const card = getCard(page, plan.pitch);
  await openTab(page, 'Feed');
  const onlineColor = await card
    .getByText(plan.pitch)
    .evaluate(text => getComputedStyle(text).color);

  await device.setOffline(true);
  await expect(getButton(card, 'Join')).toBeDisabled();
  await device.setBackground(true);
  await device.setBackground(false);
  await device.restart();
  await openTab(page, 'Feed');
  await expect(page.getByText('Offline', {exact: true})).toBeVisible();
  await expect(card).toContainText('1 going');
  await expect(card.getByText(plan.pitch)).not.toHaveCSS('color', onlineColor);
  await expect(getButton(card, 'Join')).toBeDisabled();

  await page.route(SEARCH_URL_PATTERN, () => {});
  await device.setOffline(false);
  await device.restart();
  // The app may restore the Feed tab, because it was in the background just before.
  await openTab(page, 'Map');
  await expect(getButton(page, /^Coffee plan,/)).toBeVisible();
  await openTab(page, 'Feed');
  await expect(getButton(card, 'Join')).toBeEnabled();
});
