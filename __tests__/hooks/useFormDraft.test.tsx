import {endpoints} from '@nowish/contract';
import {act, fireEvent, screen} from '@testing-library/react-native';
import ApiClient from '../../src/services/ApiClient';
import ApiError from '../../src/services/ApiError';
import {createId, CURRENT_USER, HOST} from '../support/fixtures';
import {flushUpdates, renderApp, selectSheetOption} from '../support/renderApp';

const OTHER_USER = {...CURRENT_USER, id: createId(9), email: 'sam@example.com'};
const TYPED_TEXT = 'Text that was not saved';
const NAME_LABEL = 'Display name';
const BIO_LABEL = 'Bio (optional)';
const REASON_LABEL = 'What happened?';

/** Starts on Explore. The next sign-in returns `nextUser`. */
function renderExplore(nextUser = CURRENT_USER) {
  const responses = {
    startAuth: {challengeId: createId(10)},
    verifyAuth: {accessToken: 'access', refreshToken: 'refresh', user: nextUser},
    createReport: {id: createId(11)},
  };
  return renderApp({name: 'Explore'}, {responses});
}

async function pressButtons(...names) {
  for (const name of names) {
    fireEvent.press(screen.getByRole('button', {name}));
    await flushUpdates();
  }
}

async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

async function expireSessionAndSignIn() {
  const apiClient = jest.mocked(ApiClient.prototype.request).mock.contexts.at(-1);
  act(() => apiClient.events.emit('sessionExpired'));
  await flushUpdates();
  await pressButtons('Send code');
  await fillField('Six-digit code', '123456');
}

function openEditProfile() {
  return pressButtons('Your profile', 'Edit');
}

function getLastProfileUpdate() {
  const {calls} = jest.mocked(ApiClient.prototype.request).mock;
  return calls.findLast(([endpoint]) => endpoint === endpoints.updateCurrentUser)[1];
}

function openReportForm() {
  return pressButtons('People', new RegExp(HOST.displayName), 'Report');
}

it('restores Edit profile after an expired session, until the changes are discarded', async () => {
  await renderExplore();
  await openEditProfile();
  await fillField(BIO_LABEL, TYPED_TEXT);

  await expireSessionAndSignIn();
  expect(screen.getByLabelText(BIO_LABEL)).toHaveDisplayValue(TYPED_TEXT);

  await pressButtons('Back');
  await selectSheetOption('Discard');
  await pressButtons('Edit');
  expect(screen.getByLabelText(BIO_LABEL)).toHaveDisplayValue('');
});

it('restores a draft after a restart, except for a field that was saved on another device', async () => {
  const {platform} = await renderExplore();
  await openEditProfile();
  await fillField(BIO_LABEL, TYPED_TEXT);
  await fillField(NAME_LABEL, 'Nicolás');
  await flushUpdates();
  const formDrafts = JSON.parse(platform.keyValueStore.items.get('state.formDrafts')).data;
  screen.unmount();

  await renderApp(
    {name: 'EditProfile'},
    {user: {...CURRENT_USER, bio: 'A newer bio', version: 2}, storedSlices: {formDrafts}},
  );

  expect(screen.getByLabelText(BIO_LABEL)).toHaveDisplayValue('A newer bio');
  expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue('Nicolás');
});

it('saves only the edited fields of a restored profile', async () => {
  await renderExplore();
  await openEditProfile();
  await fillField(BIO_LABEL, TYPED_TEXT);
  await expireSessionAndSignIn();

  await pressButtons('Save');

  expect(getLastProfileUpdate()).toEqual({bio: TYPED_TEXT});
});

it('saves a field that was reverted after a save whose response was lost', async () => {
  await renderExplore();
  await openEditProfile();
  await fillField(NAME_LABEL, 'Nicolás');
  jest
    .mocked(ApiClient.prototype.request)
    .mockRejectedValueOnce(new ApiError({code: 'NETWORK_ERROR', message: 'No connection'}));
  await pressButtons('Save');

  await fillField(NAME_LABEL, CURRENT_USER.displayName);
  await pressButtons('Save');

  expect(getLastProfileUpdate()).toEqual({displayName: CURRENT_USER.displayName});
});

it('restores the reason of a report after an expired session, until it is sent', async () => {
  await renderExplore();
  await openReportForm();
  await fillField(REASON_LABEL, TYPED_TEXT);

  await expireSessionAndSignIn();
  expect(screen.getByLabelText(REASON_LABEL)).toHaveDisplayValue(TYPED_TEXT);

  await pressButtons('Submit report');
  await selectSheetOption('Done');
  await expireSessionAndSignIn();
  await pressButtons('Report');
  expect(screen.getByLabelText(REASON_LABEL)).toHaveDisplayValue('');
});

it.each([
  [BIO_LABEL, openEditProfile],
  [REASON_LABEL, openReportForm],
])('shows another account no draft in "%s"', async (label, openForm) => {
  await renderExplore(OTHER_USER);
  await openForm();
  await fillField(label, TYPED_TEXT);

  await expireSessionAndSignIn();
  await openForm();

  expect(screen.getByLabelText(label)).toHaveDisplayValue('');
});
