import {endpoints} from '@nowish/contract';
import {
  expect,
  getButton,
  getVisibleText,
  openSettings,
  pressButtons,
  submitEmailAndCode,
  test,
  waitForHandoff,
} from '../support';

test('acceptance check 12: typing DELETE signs out, cancels open plans and removes the account', async ({
  server,
  createUser,
  createPlan,
  createDevice,
}) => {
  const [user, attendee] = [await createUser(), await createUser()];
  const plan = await createPlan(user, {attendees: [attendee]});
  const attendeeDevice = await createDevice({
    user: attendee,
    deepLink: `nowish://plans/${plan.id}`,
  });
  const {page} = await createDevice({user});
  await openSettings(page);
  await pressButtons(page, 'Delete my account');
  const confirmButton = getButton(page.getByRole('dialog'), 'Delete my account');
  const confirmationField = page.getByRole('textbox', {name: 'Type DELETE to confirm'});

  await confirmationField.fill('DELET');
  await expect(confirmButton).toBeDisabled();
  await confirmationField.fill('DELETE');
  await confirmButton.click();

  await expect(getVisibleText(attendeeDevice.page, /^Cancelled$/).first()).toBeVisible();
  await pressButtons(page, 'Sign in');
  await submitEmailAndCode(page, server, user.email);
  await expect(page.getByRole('heading', {name: 'No account found'})).toBeVisible();
});

test('toggles are saved and reach the user’s other device', async ({createUser, createDevice}) => {
  const user = await createUser();
  const [{page}, {page: otherPage}] = [await createDevice({user}), await createDevice({user})];
  await openSettings(page);
  await openSettings(otherPage);

  for (const name of ['New chat messages', 'Email me what I miss', 'Hide me from People'])
    await page.getByRole('switch', {name}).click();

  await expect(otherPage.getByRole('switch', {name: 'Hide me from People'})).toBeChecked();
  await expect
    .poll(() => user.call(endpoints.getCurrentUser))
    .toMatchObject({
      isHiddenFromPeople: true,
      notificationSettings: {chatMessage: false, email: false, planJoined: true},
    });
});

test('a toggle reverts when its save fails, and Retry applies it', async ({
  createUser,
  createDevice,
}) => {
  const device = await createDevice({user: await createUser()});
  const {page} = device;
  const toggle = page.getByRole('switch', {name: 'New chat messages'});
  await openSettings(page);

  await device.setOffline(true);
  await toggle.click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await expect(toggle).toBeChecked();

  await device.setOffline(false);
  await pressButtons(page, 'Retry');
  await expect(toggle).not.toBeChecked();
});

test('the system notification hint leads to system settings and disappears once they allow it', async ({
  createUser,
  createDevice,
}) => {
  const device = await createDevice({user: await createUser(), notificationPermission: 'denied'});
  const {page} = device;
  await openSettings(page);

  await pressButtons(page, /Tap to allow them/, /Open system settings/);
  expect(await waitForHandoff(device)).toEqual({type: 'settings'});
  await device.setState({isForeground: false, notificationPermission: 'granted'});
  await device.setBackground(false);

  await expect(getVisibleText(page, 'Notifications are off')).toBeHidden();
});

test('nearby alerts save their categories and radius, and need one category', async ({
  createUser,
  createDevice,
}) => {
  const user = await createUser();
  const {page} = await createDevice({user});
  await openSettings(page);
  await pressButtons(page, 'Nearby alerts Off');

  for (const name of ['Tell me about new plans', 'Coffee', 'Nightlife', 'Sports', 'Other'])
    await page.getByRole('switch', {name}).click();
  await expect(getButton(page, 'Save')).toBeDisabled();
  await page.getByRole('switch', {name: 'Sports'}).click();
  await page.getByRole('radio', {name: '25 km'}).click();
  await pressButtons(page, 'Save');

  await expect(getButton(page, 'Nearby alerts On')).toBeVisible();
  expect((await user.call(endpoints.getCurrentUser)).nearbyAlert).toEqual({
    categories: ['sports'],
    radiusKm: 25,
  });
});

test('Export hands the system a JSON file with the account and its plans', async ({
  createUser,
  createPlan,
  createDevice,
}) => {
  const user = await createUser();
  const plan = await createPlan(user);
  const device = await createDevice({user});
  const findFile = async () =>
    (await device.getState()).handoffs.find(handoff => handoff.type === 'file')?.file;
  await openSettings(device.page);

  await pressButtons(device.page, 'Export my data');

  await expect.poll(findFile).toMatchObject({mimeType: 'application/json'});
  const exportedJson = JSON.stringify(JSON.parse((await findFile())!.content));
  expect(exportedJson).toContain(user.email);
  expect(exportedJson).toContain(plan.pitch);
});

test('the chosen theme overrides the system’s and survives a restart', async ({
  createUser,
  createDevice,
}) => {
  const device = await createDevice({user: await createUser(), colorScheme: 'light'});
  const {page} = device;
  const title = page.getByRole('heading', {name: 'Settings'});
  await openSettings(page);

  await pressButtons(page, 'Theme System');
  await page.getByRole('radio', {name: 'Dark'}).click();
  await expect(title).toHaveCSS('color', 'rgb(232, 232, 232)');
  await device.setBackground(true);
  await device.restart();

  await expect(title).toHaveCSS('color', 'rgb(232, 232, 232)');
});

test('About opens the support address and the server’s legal text', async ({
  server,
  createUser,
  createDevice,
}) => {
  const device = await createDevice({user: await createUser()});
  const {page} = device;
  const {supportEmail} = await server.fetchBody(endpoints.getOperator);
  const {sections} = await server.fetchBody(endpoints.getLegalDocument, {
    params: {documentId: 'privacy'},
  });
  await openSettings(page);

  await pressButtons(page, /^About and support/, /^Contact /, 'Privacy Policy');

  await expect(page.getByRole('heading', {name: sections.at(-1)!.heading})).toBeVisible();
  expect((await device.getState()).handoffs).toEqual([
    {type: 'url', url: `mailto:${supportEmail}`},
  ]);
});

test('dragging a sheet’s handle down closes the sheet', async ({createUser, createDevice}) => {
  const {page} = await createDevice({user: await createUser()});
  await openSettings(page);
  await pressButtons(page, 'Theme System');
  const title = page.getByRole('dialog').getByRole('heading');
  await page.getByRole('radio', {name: 'Dark'}).hover();
  const {x, y, width} = (await title.boundingBox())!;

  await page.mouse.move(x + width / 2, y - 12);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + 140, {steps: 10});
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the deletion field and button stay in view when the keyboard shrinks a small screen', async ({
  createUser,
  createDevice,
}) => {
  const {page} = await createDevice({
    user: await createUser(),
    viewport: {width: 320, height: 568},
  });
  const confirmationField = page.getByRole('textbox', {name: 'Type DELETE to confirm'});
  await openSettings(page);
  await pressButtons(page, 'Delete my account');

  await confirmationField.focus();
  await page.setViewportSize({width: 320, height: 315});

  await expect(getButton(page.getByRole('dialog'), 'Delete my account')).toBeInViewport({ratio: 1});
  await expect(confirmationField).toBeInViewport({ratio: 1});
});
