import {endpoints, getApproximatePin, getDistanceKm} from '@nowish/contract';
import type {Page} from '@playwright/test';
import {
  expect,
  getButton,
  getExactText,
  getRadio,
  MONTEVIDEO_POSITION,
  postDraft,
  pressButtons,
  startDraft,
  test,
} from '../support';

const LISBON_CITY_ID = '2267057';
const NEW_YORK = {position: {lat: 40.7143, lng: -74.006}, timeZone: 'America/New_York'};

function getMap(page: Page) {
  return page.getByLabel('Map with the plan’s pin at its centre');
}

function getNameField(page: Page) {
  return page.getByRole('textbox', {name: 'Place name'});
}

test('the default pin leaves the device as the centre of its cell, named after the closest place', async ({
  host,
  createDevice,
}) => {
  const {page} = await createDevice({user: host, position: MONTEVIDEO_POSITION});
  await startDraft(page);
  await expect(getExactText(page, 'Approximate pin, for your privacy')).toBeVisible();

  const [request] = await Promise.all([page.waitForRequest('**/plans'), postDraft(page, host)]);

  expect(request.postDataJSON().place).toEqual({
    ...getApproximatePin(MONTEVIDEO_POSITION),
    name: expect.stringMatching(/^Near /),
    isApproximate: true,
  });
  await expect(getExactText(page, 'Approximate pin')).toBeVisible();
});

test('one tap on a nearby venue publishes its exact point', async ({host, createDevice}) => {
  const {page} = await createDevice({user: host, position: MONTEVIDEO_POSITION});
  await startDraft(page);
  const venueChip = page
    .getByRole('radiogroup', {name: 'Nearby venues'})
    .getByRole('radio')
    .first();

  await venueChip.click();
  const name = await venueChip.innerText();

  expect((await postDraft(page, host)).place).toMatchObject({name, isApproximate: false});
});

test('a search result sets the pin, and its name is editable but required', async ({
  host,
  createDevice,
}) => {
  const {page} = await createDevice({user: host, position: MONTEVIDEO_POSITION});
  await startDraft(page);
  await getButton(page, /Change$/).click();

  await page.getByRole('searchbox').fill(' ESCARAMÚZA');
  await getButton(page, /^Escaramuza Café/).click();
  await expect(getNameField(page)).toHaveValue('Escaramuza');
  await getNameField(page).fill(' ');
  await getButton(page, 'Use this place').click();
  await expect(page.getByRole('alert')).toContainText('The place needs a name');
  await getNameField(page).fill('Escaramuza, back patio');
  await getButton(page, 'Use this place').click();

  expect((await postDraft(page, host)).place).toMatchObject({
    name: 'Escaramuza, back patio',
    isApproximate: false,
  });
});

test('with an inaccurate position in a town without venues, the host names and drops a pin', async ({
  host,
  city,
  createDevice,
}) => {
  const device = await createDevice({user: host, position: {...city, accuracyM: 2000}});
  const {page} = device;
  await startDraft(page);
  await getButton(page, 'Post').click();
  await expect(page.getByRole('alert')).toHaveText('Choose where to meet');

  await getButton(page, /^Choose a place/).click();
  await page.getByRole('searchbox').fill("Joe's & Co #2");
  await expect(getExactText(page, /^We don’t know a place/)).toBeVisible();
  await getButton(page, /^Use this name and drop a pin/).click();
  await page.getByRole('switch').click();
  await expect(getButton(page, 'Use this place')).toBeDisabled();
  await device.dragElement(getMap(page), {x: -120, y: 0});
  await expect(page.getByRole('switch')).not.toBeChecked();
  await getButton(page, 'Use this place').click();

  const {place} = await postDraft(page, host);
  expect(place).toMatchObject({name: "Joe's & Co #2", isApproximate: false});
  expect(place.lng).toBeGreaterThan(getApproximatePin(city).lng);
  expect(getDistanceKm(place, city)).toBeLessThan(5);
});

test('a venue survives the approximate switch, and its name survives a drag and a reopening', async ({
  host,
  createDevice,
}) => {
  const device = await createDevice({user: host, position: MONTEVIDEO_POSITION});
  const {page} = device;
  const query = {...MONTEVIDEO_POSITION, q: 'Escaramuza'};
  const [venue] = (await host.call(endpoints.searchPlaces, {query})).items;
  await startDraft(page);
  await getButton(page, /Change$/).click();
  await page.getByRole('searchbox').fill(query.q);
  await getButton(page, /^Escaramuza Café/).click();

  await page.getByRole('switch').check();
  await page.getByRole('switch').uncheck();
  await expect(getRadio(page, 'Escaramuza')).toBeChecked();
  await pressButtons(page, 'Use this place', /Change$/);
  await device.dragElement(getMap(page), {x: -150, y: 0});
  await expect(
    getRadio(page, 'Escaramuza').and(page.getByRole('radio', {checked: true})),
  ).toBeHidden();
  await getButton(page, 'Use this place').click();

  const {place} = await postDraft(page, host);
  expect(place).toMatchObject({name: 'Escaramuza', isApproximate: false});
  expect(getDistanceKm(place, venue)).toBeGreaterThan(0.1);
});

test('a pasted link sets its marked point and name, and a short link says what to do', async ({
  host,
  createDevice,
}) => {
  const {page} = await createDevice({user: host});
  await startDraft(page);
  await getButton(page, /Change$/).click();

  await page.getByRole('searchbox').fill('https://maps.app.goo.gl/abc123');
  await expect(page.getByRole('alert')).toContainText('paste its coordinates here');
  await expect(getButton(page, /^Use this name/)).toBeHidden();
  await page
    .getByRole('searchbox')
    .fill(
      'Here! https://www.google.com/maps/place/A+Brasileira/@38.72,-9.15,17z/data=!3m1!4b1!4m6!3m5!1s0x1:0x2!8m2!3d38.7107!4d-9.1421',
    );
  await pressButtons(page, /^A Brasileira/, 'Use this place');

  expect((await postDraft(page, host)).place).toMatchObject({
    name: 'A Brasileira',
    lat: 38.7107,
    lng: -9.1421,
    isApproximate: false,
  });
});

test('with no import, a nearby town moves the map there', async ({host, createDevice}) => {
  const {page} = await createDevice({user: host, position: {lat: 38.71, lng: -9.14}});
  await startDraft(page);
  await getButton(page, /Change$/).click();

  await page.getByRole('searchbox').fill('sintra');
  await pressButtons(page, /^Sintra Town/, 'Use this place');

  const {place} = await postDraft(page, host);
  expect(place).toMatchObject({name: 'Near Sintra', isApproximate: true});
});

test('a device in New York picks 19:00 Lisbon time, and changing the place retains that time', async ({
  createUser,
  createDevice,
}) => {
  const host = await createUser({cityId: LISBON_CITY_ID});
  const {page} = await createDevice({user: host, ...NEW_YORK, locale: 'en-GB'});
  await startDraft(page);
  await expect(getExactText(page, 'Near you, or in Lisbon?')).toBeVisible();

  await getRadio(page, 'Custom').click();
  await page.getByRole('radiogroup', {name: 'Day'}).getByRole('radio').nth(3).click();
  await page.getByLabel('Time', {exact: true}).fill('19:00');
  await getButton(page, 'Done').click();
  await getButton(page, 'In Lisbon').click();
  await getButton(page, 'Use this place').click();
  await expect(getExactText(page, /, 19:00 Lisbon time$/)).toBeVisible();
  const {startAt} = await postDraft(page, host);

  expect(new Date(startAt).toLocaleTimeString('en-GB', {timeZone: 'Europe/Lisbon'})).toBe(
    '19:00:00',
  );
  await expect(getExactText(page, '19:00–21:00 Lisbon time')).toBeVisible();
});

test('"Near you" posts at the device instead of the browsed city', async ({
  city,
  createUser,
  createDevice,
}) => {
  const host = await createUser({cityId: LISBON_CITY_ID});
  const {page} = await createDevice({user: host});
  await startDraft(page);

  await getButton(page, 'Near you').click();

  expect((await postDraft(page, host)).place).toMatchObject(getApproximatePin(city));
});

test('the first join asks the host of an approximate pin for a meeting point, which the attendee sees', async ({
  host,
  member,
  city,
  createPlan,
  openPlan,
}) => {
  const plan = await createPlan(host, {
    place: {name: 'Near the station', lat: city.lat, lng: city.lng, isApproximate: true},
  });
  const hostDevice = await openPlan(host, plan);
  const {page} = hostDevice;
  const {page: memberPage} = await openPlan(member, plan);
  await expect(getButton(page, 'Share this plan')).toBeVisible();

  await getButton(memberPage, 'Join').click();
  await getButton(page, 'Set a meeting point').click();
  await expect(getButton(page, 'Meet here')).toBeDisabled();
  await hostDevice.dragElement(getMap(page), {x: 40, y: 0});
  await getNameField(page).fill('Under the clock');
  await getButton(page, 'Meet here').click();

  await expect(getExactText(memberPage, 'Under the clock')).toBeVisible();
  await expect(getExactText(page, '2 going')).toBeVisible();
  await expect(getButton(page, 'Set a meeting point')).toBeHidden();
});

test('a drag moves the pin although the offline banner resizes the map before it ends', async ({
  host,
  createDevice,
}) => {
  const device = await createDevice({user: host});
  const {page} = device;
  await startDraft(page);
  await getButton(page, /Change$/).click();
  await expect(page.getByRole('switch')).toBeChecked();
  await getMap(page).hover();
  const {x, y, height} = (await getMap(page).boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + 100, y + height / 2, {steps: 8});

  await device.setOffline(true);
  await expect(getExactText(page, 'Offline')).toBeVisible();
  await device.waitForPaint();
  await page.mouse.up();

  await expect(page.getByRole('switch')).not.toBeChecked();
});

test('Back asks before discarding a typed place name', async ({host, createDevice}) => {
  const {page} = await createDevice({user: host});
  await startDraft(page);
  await getButton(page, /Change$/).click();
  await getNameField(page).fill('The big fountain');

  await pressButtons(page, 'Back', 'Keep editing');
  await expect(getNameField(page)).toHaveValue('The big fountain');
  await pressButtons(page, 'Back', 'Discard');

  await expect(getButton(page, 'Post')).toBeVisible();
  await expect(getExactText(page, 'The big fountain')).toBeHidden();
});
