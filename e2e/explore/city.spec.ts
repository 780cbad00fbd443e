import type {Page} from '@playwright/test';
import {copyPlan} from '../benchmarks/seed';
import {createPlace, expect, getButton, getCard, openTab, test, waitForHandoff} from '../support';

const LISBON_ID = '2267057';
const PORTO = {lat: 41.1496, lng: -8.611};
const EVORA = {lat: 38.5667, lng: -7.9};
const FARO = {lat: 37.0187, lng: -7.9272};

async function chooseCity(page: Page, query: string, name = query) {
  await page.getByRole('searchbox', {name: 'Search cities'}).fill(query);
  await page
    .getByRole('radio')
    .filter({has: page.getByText(name, {exact: true})})
    .first()
    .click();
}

test('acceptance check 7: without location or a city, the City picker opens and a choice centres the map', async ({
  createUser,
  createPlan,
  createDevice,
}) => {
  await createPlan(await createUser(), {place: createPlace(FARO, 0.5)});
  const {page} = await createDevice({user: await createUser(), locationPermission: 'denied'});
  await expect(page.getByRole('heading', {name: 'Choose a city'})).toBeVisible();
  await expect(page.getByRole('radio', {name: 'Uruguay'})).toBeChecked();

  await getButton(page, 'All countries').click();
  await page.getByRole('searchbox', {name: 'Search countries'}).fill(' PORT');
  await page.getByRole('radio', {name: 'Portugal'}).click();
  await chooseCity(page, 'faro', 'Faro');

  await expect(getButton(page, 'Faro, change city')).toBeVisible();
  await getButton(page, /^Coffee plan,/).click();
  await expect(page.getByRole('article')).toContainText('0.5 km from centre');
  await expect(page.getByRole('img', {name: 'Your location'})).toHaveCount(0);
});

test('the country search reads USA and UK', async ({createUser, createDevice}) => {
  const {page} = await createDevice({user: await createUser(), locationPermission: 'denied'});
  await getButton(page, 'All countries').click();

  for (const [query, name] of Object.entries({USA: 'United States', UK: 'United Kingdom'})) {
    await page.getByRole('searchbox', {name: 'Search countries'}).fill(query);
    await expect(page.getByRole('radio').first()).toHaveAccessibleName(new RegExp(`${name}$`));
  }
});

test('acceptance check 8: a city chosen on one phone opens on another, and changes there at once', async ({
  createUser,
  createDevice,
}) => {
  const user = await createUser();
  const {page: firstPage} = await createDevice({user});
  await getButton(firstPage, /change city$/).click();
  await chooseCity(firstPage, 'paysandu', 'Paysandú');
  await expect(getButton(firstPage, 'Paysandú, change city')).toBeVisible();

  const {page: secondPage} = await createDevice({user});
  await getButton(secondPage, 'Paysandú, change city').click();
  await chooseCity(secondPage, 'Lisboa', 'Lisbon');

  await getButton(firstPage, 'Lisbon, change city').click();
  await firstPage.getByRole('radiogroup', {name: 'Recent'}).getByText('Paysandú').click();
  await expect(getButton(secondPage, 'Paysandú, change city')).toBeVisible();
});

test('the feed of a newly chosen city opens at its top', async ({
  server,
  city,
  host,
  member,
  createUser,
  createPlan,
  createDevice,
}) => {
  await copyPlan(server, await createPlan(host), city, 20);
  const firstPlan = await createPlan(await createUser(), {
    pitch: 'Pastries by the temple',
    place: createPlace(EVORA, 0.5),
  });
  await copyPlan(server, firstPlan, EVORA, 20);
  const {page} = await createDevice({user: member});
  const firstRow = getButton(page, /^Who’s nearby/);
  await openTab(page, 'Feed');
  await firstRow.hover();
  await page.mouse.wheel(0, 900);
  await expect(firstRow).not.toBeInViewport();

  await getButton(page, /change city$/).click();
  await chooseCity(page, 'evora', 'Évora');

  await expect(getCard(page, firstPlan.pitch)).toBeInViewport({ratio: 1});
  await expect(firstRow).toBeInViewport({ratio: 1});
});

test('a device far from the chosen city is offered the plans around it', async ({
  createUser,
  createDevice,
}) => {
  const {page} = await createDevice({user: await createUser({cityId: LISBON_ID}), position: PORTO});

  await getButton(page, 'You’re near Porto. Show plans here').click();

  await expect(getButton(page, 'Porto, change city')).toBeVisible();
  await expect(page.getByRole('img', {name: 'Your location'})).toBeInViewport();
});

test('a permanent denial links to system settings, after which "Use my location" clears the city', async ({
  createUser,
  createPlan,
  createDevice,
}) => {
  const plan = await createPlan(await createUser());
  const device = await createDevice({
    user: await createUser({cityId: LISBON_ID}),
    locationPermission: 'blocked',
  });
  const {page} = device;
  await getButton(page, 'Lisbon, change city').click();

  await page.getByRole('radio', {name: 'Use my location'}).click();
  await getButton(page, 'Open system settings').click();
  expect(await waitForHandoff(device)).toEqual({type: 'settings'});
  await device.setState({locationPermission: 'granted'});
  await page.getByRole('radio', {name: 'Use my location'}).click();

  await openTab(page, 'Feed');
  await expect(getCard(page, plan.pitch)).toBeVisible();
});

for (const [condition, deviceState, expectedMessage] of [
  [
    'location services are off',
    {locationPermission: 'servicesDisabled'},
    'Location services are off',
  ],
  ['a fix never arrives', {position: null}, 'We couldn’t find your location'],
] as const) {
  test(`the City picker opens and says why when ${condition}`, async ({
    createUser,
    createDevice,
  }) => {
    const {page} = await createDevice({user: await createUser(), ...deviceState});

    await expect(page.getByRole('alert')).toContainText(expectedMessage, {timeout: 40_000});
    await getButton(page, 'Close').click();
    await expect(getButton(page, 'Choose a city')).toBeVisible();
  });
}
