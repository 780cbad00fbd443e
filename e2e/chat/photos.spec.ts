import {endpoints, getChatDeepLink} from '@nowish/contract';
import {
  attachPhoto,
  createPhotoFile,
  expect,
  getButton,
  getMessage,
  measurePhoto,
  pressButtons,
  sendMessage,
  test,
  waitForHandoff,
} from '../support';

test('acceptance check 5: text with a 4000-px photo reaches another attendee and is stored at 1600 px', async ({
  createUser,
  createPlan,
  createDevice,
}) => {
  const [host, user] = [await createUser(), await createUser()];
  const plan = await createPlan(host, {attendees: [user]});
  const {page: hostPage} = await createDevice({user: host, deepLink: getChatDeepLink(plan.id)});
  const device = await createDevice({user, deepLink: getChatDeepLink(plan.id)});

  await attachPhoto(device, await createPhotoFile(4000, 3000));
  await expect(getButton(device.page, 'Remove photo')).toBeVisible();
  await sendMessage(device.page, 'Got a table');

  await expect(getMessage(hostPage, 'Got a table')).toBeVisible();
  await expect(getButton(hostPage, 'Open photo').locator('img')).toHaveAttribute(
    'src',
    /variant=medium/,
  );
  const {items} = await host.call(endpoints.listMessages, {params: {planId: plan.id}});
  expect(await measurePhoto(hostPage, items.at(-1).photoUrl)).toEqual({width: 1600, height: 1200});

  await pressButtons(hostPage, 'Open photo');
  const fullScreenPhoto = hostPage.getByRole('img', {name: 'Photo, full screen'});
  const {width} = await fullScreenPhoto.boundingBox();
  await expect(async () => {
    await hostPage.mouse.dblclick(200, 400);
    expect((await fullScreenPhoto.boundingBox()).width).toBeGreaterThan(width);
  }).toPass();
  await pressButtons(hostPage, 'Close');
  await expect(getMessage(hostPage, 'Got a table')).toBeVisible();
});

test('a cancelled picker, a denied camera and an unsupported or broken file attach nothing', async ({
  createUser,
  createPlan,
  createDevice,
}) => {
  const host = await createUser();
  const device = await createDevice({
    user: host,
    deepLink: getChatDeepLink((await createPlan(host)).id),
  });
  const {page} = device;

  await device.queuePhotoPickResult({status: 'cancelled'});
  await pressButtons(page, 'Add a photo', 'Choose from gallery');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('alert')).toBeHidden();

  await device.queuePhotoPickResult({status: 'permissionDenied'});
  await pressButtons(page, 'Add a photo', 'Take a photo');
  await expect(page.getByRole('alert')).toContainText('needs access to your camera');
  await pressButtons(page, 'Settings');
  expect(await waitForHandoff(device)).toEqual({type: 'settings'});

  await attachPhoto(device, {
    name: 'clip.gif',
    mimeType: 'image/gif',
    buffer: Buffer.from('GIF89a'),
  });
  await expect(page.getByRole('alert')).toContainText('Photos need to be JPEG, PNG or HEIC');
  await attachPhoto(device, {
    name: 'broken.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('text'),
  });
  await expect(page.getByRole('alert')).toContainText('We couldn’t read that photo');
  await expect(getButton(page, 'Send')).toBeDisabled();
});

test('a profile photo whose upload is retried after Continue is set', async ({
  createUser,
  createDevice,
}) => {
  const user = await createUser({displayName: null});
  const device = await createDevice({user});
  const {page} = device;
  const error = {code: 'INTERNAL_ERROR', message: 'Something went wrong'};
  await page.route('**/media', route => route.fulfill({status: 500, json: {error}}), {times: 1});
  await page.getByRole('textbox', {name: 'Display name'}).fill('Ava T');
  await attachPhoto(device, await createPhotoFile());
  await expect(getButton(page, 'Retry')).toBeVisible();

  await pressButtons(page, 'Continue');
  await expect(getButton(page, 'Chats')).toBeVisible();
  await pressButtons(page, 'Retry');

  await expect
    .poll(async () => (await user.call(endpoints.getCurrentUser)).photoUrl)
    .not.toBeNull();
});
