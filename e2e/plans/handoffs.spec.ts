import {
  expect,
  generateEmail,
  getButton,
  PITCH,
  submitEmailAndCode,
  test,
  waitForHandoff,
} from '../support';

const PLACE = {name: "Joe's & Co #2", lat: 64.1835, lng: -51.7216};

test('a share link that is opened while signed out lands on the plan after sign-up', async ({
  host,
  member,
  server,
  createPlan,
  createDevice,
  openPlan,
}) => {
  const plan = await createPlan(host);
  const shareUrl = `${server.url}/p/${plan.id}`;
  const hostDevice = await openPlan(host, plan);
  const outsiderDevice = await openPlan(member, plan);
  await getButton(outsiderDevice.page, 'Share').click();
  expect(await waitForHandoff(outsiderDevice)).toEqual({
    type: 'share',
    text: expect.stringContaining(shareUrl),
  });

  const {page} = await createDevice({deepLink: shareUrl});

  await getButton(page, 'Sign up').click();
  await submitEmailAndCode(page, server, generateEmail());
  await page.getByRole('textbox', {name: 'Display name'}).fill('Sofi M');
  await getButton(page, 'Continue').click();

  await expect(page.getByRole('heading', {name: PITCH})).toBeVisible();
  await getButton(page, 'Join').click();
  await expect(getButton(hostDevice.page, 'Sofi M')).toBeVisible();
  await expect(getButton(hostDevice.page, 'Share this plan')).toBeHidden();
});

test('"Tell a friend where I’ll be" shares the host, the time and the place as plain text', async ({
  host,
  member,
  createPlan,
  openPlan,
}) => {
  const device = await openPlan(
    member,
    await createPlan(host, {place: PLACE, attendees: [member]}),
  );

  await getButton(device.page, 'Tell a friend where I’ll be').click();

  expect(await waitForHandoff(device)).toEqual({
    type: 'share',
    text: expect.stringMatching(
      /Host: Ava T\nWhen: .*\d:\d\d.*\nWhere: Joe's & Co #2\nMap: https:.*64\.1835.*-51\.7216/,
    ),
  });
});

test('Add to calendar hands the iCalendar file of the plan to the system', async ({
  host,
  member,
  createPlan,
  openPlan,
}) => {
  const device = await openPlan(
    member,
    await createPlan(host, {pitch: 'Tea; cake, ☕ <script>', attendees: [member]}),
  );

  await getButton(device.page, 'Add to calendar').click();

  expect(await waitForHandoff(device)).toEqual({
    type: 'file',
    file: {
      fileName: 'nowish-plan.ics',
      mimeType: 'text/calendar',
      content: expect.stringContaining('SUMMARY:Tea\\; cake\\, ☕ <script>'),
    },
  });
});

test('Directions routes to the coordinates with one, several or no maps apps installed', async ({
  host,
  member,
  createPlan,
  openPlan,
}) => {
  const device = await openPlan(member, await createPlan(host, {place: PLACE}));
  const directionsButton = getButton(device.page, 'Directions');
  await expect(directionsButton).toBeVisible();

  await device.setState({urlSchemes: ['https', 'maps']});
  await directionsButton.click();
  expect(await waitForHandoff(device)).toEqual({
    type: 'url',
    url: 'maps://?daddr=64.183500,-51.721600',
  });

  await device.setState({urlSchemes: ['https', 'geo', 'waze']});
  await directionsButton.click();
  await getButton(device.page, 'Waze').click();
  expect(await waitForHandoff(device)).toEqual({
    type: 'url',
    url: 'waze://?ll=64.183500,-51.721600&navigate=yes',
  });

  await device.setState({urlSchemes: ['https']});
  await directionsButton.click();
  expect(await waitForHandoff(device)).toEqual({
    type: 'url',
    url: expect.stringContaining('mlat=64.183500&mlon=-51.721600'),
  });
});
