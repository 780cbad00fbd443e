import {fireEvent, screen} from '@testing-library/react-native';
import ApiError from '../../../src/services/ApiError';
import {createId, CURRENT_USER} from '../../support/fixtures';
import {flushUpdates, renderApp} from '../../support/renderApp';

it('names the domains of a restricted sign-up, and offers another address instead of Retry', async () => {
  const message = 'New accounts here need an email address at uni.example.';
  const params = {
    intent: 'signUp',
    email: 'ava@other.example',
    challengeId: '0b0e7a52-5c1d-4a0f-9f43-6f1c1f6a7a11',
  };
  function verifyAuth() {
    throw new ApiError({code: 'SIGN_UP_RESTRICTED', message});
  }
  await renderApp({name: 'CodeEntry', params}, {user: null, responses: {verifyAuth}});

  fireEvent.changeText(screen.getByLabelText('Six-digit code'), '454020');
  await flushUpdates();

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByText('Use a different email')).toBeOnTheScreen();
  expect(screen.queryByText('Retry')).toBeNull();
});

it('clears the expired session of a deleted account whose domain was typed in Unicode', async () => {
  const user = {...CURRENT_USER, email: 'ava@xn--bcher-kva.example'};
  const params = {intent: 'signIn', email: 'ava@bücher.example', challengeId: createId(10)};
  function verifyAuth() {
    throw new ApiError({code: 'ACCOUNT_NOT_FOUND', message: 'No account', email: user.email});
  }
  const {platform} = await renderApp(
    {name: 'CodeEntry', params},
    {user: null, responses: {verifyAuth}, storedSlices: {session: {user}}},
  );
  const getStoredSession = () => platform.keyValueStore.items.get('state.session') ?? '';
  expect(getStoredSession()).toContain(user.email);

  fireEvent.changeText(screen.getByLabelText('Six-digit code'), '454020');
  await flushUpdates();

  expect(getStoredSession()).not.toContain(user.email);
});
