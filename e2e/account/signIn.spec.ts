import {endpoints, LIMITS, SECOND_MS} from '@nowish/contract';
import {
  createPhotoFile,
  expect,
  generateEmail,
  getButton,
  getCodeField,
  getMessage,
  getVisibleText,
  PITCH,
  pressButtons,
  requestCode,
  sendMessage,
  signOut,
  submitEmailAndCode,
  test,
} from '../support';

test('acceptance check 1: signing up as "Ava T" with location opens an empty Explore', async ({
  server,
  createDevice,
}) => {
  const device = await createDevice({locationPermission: 'undetermined'});
  const {page} = device;

  await pressButtons(page, 'Sign up');
  await submitEmailAndCode(page, server, generateEmail());
  await page.getByRole('textbox', {name: 'Display name'}).fill('Ava T');
  await pressButtons(page, 'Allow location');
  await device.answerPermissionPrompt(true);
  await expect(getVisibleText(page, 'Location is on')).toBeVisible();
  await pressButtons(page, 'Continue');

  await expect(getVisibleText(page, 'No plans nearby yet')).toBeVisible();
  await expect(getButton(page, 'Post a plan')).toBeVisible();
  // A screen that Back could return to would still be in the DOM.
  await expect(page.getByLabel('Six-digit code')).toHaveCount(0);
  await expect(page.getByLabel('Sign in')).toHaveCount(0);
});

test('an address in another case and with a trailing space is the same account', async ({
  server,
  createDevice,
}) => {
  const email = generateEmail();
  const {page} = await createDevice();
  await pressButtons(page, 'Sign up');
  await submitEmailAndCode(page, server, `${email.toUpperCase()} `);
  await page.getByRole('textbox', {name: 'Display name'}).fill('Ava T');
  await pressButtons(page, 'Continue');
  await signOut(page);

  await pressButtons(page, 'Sign in');
  await submitEmailAndCode(page, server, email);
  await pressButtons(page, 'Your profile');

  await expect(page.getByRole('heading', {name: 'Ava T'})).toBeVisible();
});

test('a pasted code with a space, then autofill and Enter, sends one verify request', async ({
  server,
  createDevice,
}) => {
  const email = generateEmail();
  const {page} = await createDevice();
  await pressButtons(page, 'Sign up');
  await requestCode(page, email);
  const code = await server.readSignInCode(email);
  const pendingRequests: (() => Promise<void>)[] = [];
  await page.route('**/auth/verify', route => void pendingRequests.push(() => route.continue()));

  await getCodeField(page).fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await getCodeField(page).clear();
  await getCodeField(page).fill(code);
  await getCodeField(page).press('Enter');
  await expect.poll(() => pendingRequests.length).toBe(1);
  await pendingRequests[0]!();

  await expect(page.getByRole('heading', {name: 'Set up your profile'})).toBeVisible();
  expect(pendingRequests).toHaveLength(1);
});

test('a wrong code is rejected and cleared, and Resend sends a code that works', async ({
  server,
  createDevice,
}) => {
  const email = generateEmail();
  const {page} = await createDevice({hasFakeClock: true});
  await pressButtons(page, 'Sign up');
  await requestCode(page, email);
  await expect(getButton(page, /^Resend code/)).toBeDisabled();

  const code = await server.readSignInCode(email);
  await getCodeField(page).fill(code === '000000' ? '000001' : '000000');
  await expect(page.getByRole('alert')).toContainText('That code isn’t right');
  await expect(getCodeField(page)).toHaveValue('');

  await page.clock.fastForward(LIMITS.signInCode.resendDelaySeconds * SECOND_MS);
  await pressButtons(page, 'Resend code');
  await expect(page.getByRole('alert')).toContainText('We sent you a new code');
  await getCodeField(page).fill(code);
  await expect(getVisibleText(page, 'That code is from an earlier email')).toBeVisible();
  await getCodeField(page).fill(await server.readSignInCode(email));
  await expect(page.getByRole('heading', {name: 'Set up your profile'})).toBeVisible();
});

test('Sign in with no account offers to create one without a second code', async ({
  server,
  createDevice,
}) => {
  const email = generateEmail();
  const {page} = await createDevice();

  await pressButtons(page, 'Sign in');
  await submitEmailAndCode(page, server, email);
  await expect(getVisibleText(page, `There’s no Nowish account for ${email}.`)).toBeVisible();
  await pressButtons(page, 'Create an account');

  await expect(page.getByRole('heading', {name: 'Set up your profile'})).toBeVisible();
  expect(await server.listMail({to: email})).toHaveLength(1);
});

test('an invalid address shows an inline error, and a failed request keeps the address for Retry', async ({
  createDevice,
}) => {
  const email = generateEmail();
  const {page} = await createDevice();
  const emailField = page.getByRole('textbox', {name: 'Email'});
  await pressButtons(page, 'Sign up');

  await emailField.fill('ava@example');
  await pressButtons(page, 'Send code');
  await expect(page.getByRole('alert')).toHaveText('Enter a valid email address');

  await page.route('**/auth/start', route => route.abort(), {times: 1});
  await emailField.fill(email);
  await pressButtons(page, 'Send code', 'Retry');
  await expect(getVisibleText(page, `we sent to ${email}`)).toBeVisible();
});

test('after Sign out, another account sees no plan, draft or reminder of the first', async ({
  server,
  createUser,
  createPlan,
  createDevice,
}) => {
  const [firstUser, secondUser] = [await createUser(), await createUser()];
  await createPlan(firstUser);
  const device = await createDevice({user: firstUser});
  const {page} = device;
  const countReminders = async () => (await device.getState()).scheduledNotifications.length;
  await expect.poll(countReminders).toBe(1);
  await pressButtons(page, 'Create plan');
  await page.getByRole('textbox', {name: 'Pitch'}).fill('A private draft of the first user');
  await pressButtons(page, 'Close');

  await signOut(page);
  await pressButtons(page, 'Sign in');
  await submitEmailAndCode(page, server, secondUser.email);
  await pressButtons(page, 'Your profile');

  await expect(page.getByRole('heading', {name: 'No plans yet'})).toBeVisible();
  await pressButtons(page, 'Post a plan');
  await expect(page.getByRole('textbox', {name: 'Pitch'})).toHaveValue('');
  expect(await countReminders()).toBe(0);
});

test('Profile setup validates the name, saves the photo and bio, and asks for location on Continue', async ({
  createUser,
  createDevice,
}) => {
  const user = await createUser({displayName: null});
  const device = await createDevice({user, locationPermission: 'undetermined'});
  const {page} = device;
  const nameField = page.getByRole('textbox', {name: 'Display name'});

  await nameField.fill(' A ');
  await pressButtons(page, 'Continue');
  await expect(page.getByRole('alert')).toHaveText('Your name needs 2–30 characters');

  await nameField.fill(' Ava T ');
  await page.getByRole('textbox', {name: 'Bio'}).fill('New in town.');
  await device.pickPhoto(await createPhotoFile(), () =>
    pressButtons(page, 'Add a photo', 'Choose from gallery'),
  );
  await expect(getButton(page, 'Change photo')).toBeVisible();
  await pressButtons(page, 'Continue');
  await device.answerPermissionPrompt(false);

  await expect(page.getByRole('heading', {name: 'Choose a city'})).toBeVisible();
  expect(await user.call(endpoints.getCurrentUser)).toMatchObject({
    displayName: 'Ava T',
    bio: 'New in town.',
    photoUrl: expect.any(String),
  });
});

test('the Profile setup menu signs out', async ({createUser, createDevice}) => {
  const {page} = await createDevice({user: await createUser({displayName: null})});

  await pressButtons(page, 'More options', 'Sign out');
  await getButton(page.getByRole('dialog', {name: 'Sign out?'}), 'Sign out').click();

  await expect(getButton(page, 'Sign up')).toBeVisible();
});

test('a full-width @, an accented domain and Arabic-Indic digits sign up', async ({
  server,
  createDevice,
}) => {
  const [localPart] = generateEmail().split('@');
  const {page} = await createDevice();
  await pressButtons(page, 'Sign up');

  await requestCode(page, `${localPart}.o’hara＠españa.example`);
  // The inbox decodes the Punycode of a recipient's domain.
  const code = await server.readSignInCode(`${localPart}.o'hara@españa.example`);
  await getCodeField(page).fill(code.replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[Number(digit)]!));

  await expect(page.getByRole('heading', {name: 'Set up your profile'})).toBeVisible();
});

test('a phone left on Profile setup moves on when another one finishes it', async ({
  createUser,
  createDevice,
}) => {
  const user = await createUser({displayName: null});
  const {page} = await createDevice({user});
  await expect(page.getByRole('heading', {name: 'Set up your profile'})).toBeVisible();

  await user.call(endpoints.updateCurrentUser, {body: {displayName: 'Ava T'}});

  await expect(getButton(page, 'Create plan')).toBeVisible();
});

test('an invitation link takes a person with no account through sign-up and a restart to the chat', async ({
  server,
  host,
  createPlan,
  createDevice,
}) => {
  const params = {planId: (await createPlan(host, {audience: 'invite'})).id};
  await host.sendMessages(params.planId, 'Table by the window');
  const {url} = await host.call(endpoints.createPlanLink, {params});
  const device = await createDevice({deepLink: `${url}.`});
  const {page} = device;

  await expect(page.getByRole('heading', {name: PITCH})).toBeVisible();
  await pressButtons(page, 'Sign up');
  await submitEmailAndCode(page, server, generateEmail());
  await expect(page.getByRole('heading', {name: 'Set up your profile'})).toBeVisible();
  await device.restart();
  await page.getByRole('textbox', {name: 'Display name'}).fill('Emma L');
  await pressButtons(page, 'Continue', 'Join', 'Got it', /^Open chat/);

  await expect(getMessage(page, 'Table by the window')).toBeVisible();
  await sendMessage(page, 'On my way');
  await expect
    .poll(async () => (await host.call(endpoints.listMessages, {params})).items.at(-1))
    .toMatchObject({text: 'On my way', sender: {displayName: 'Emma L'}});
});
