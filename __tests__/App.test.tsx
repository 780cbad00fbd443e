import {getChatDeepLink} from '@nowish/contract';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {flushUpdates, renderApp, selectSheetOption} from './support/renderApp';
import Formatter from '../src/utils/Formatter';
import {CURRENT_USER, PLAN} from './support/fixtures';

it('reports a render error, and restarts on Explore instead of the screen that failed', async () => {
  const error = new Error('formatTime failed');
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const formatTime = jest.spyOn(Formatter.prototype, 'formatTime').mockImplementation(() => {
    throw error;
  });
  const {platform} = await renderApp({name: 'NearbyAlerts'}, {plan: {...PLAN, rsvpState: null}});
  formatTime.mockRestore();
  consoleError.mockRestore();
  expect(platform.crashReporter.errors.splice(0)).toEqual([error]);

  fireEvent.press(screen.getByRole('button'));
  await flushUpdates();

  expect(screen.getByLabelText('Lisbon, change city')).toBeOnTheScreen();
});

it("applies the chosen theme to the system's views", async () => {
  const {platform} = await renderApp({name: 'Settings'});
  fireEvent.press(screen.getByText('Theme'));

  await selectSheetOption('Dark');

  expect(platform.appearanceGateway.colorScheme).toBe('dark');
});

it('hides an open sheet while a linked screen is on top, and shows it again afterwards', async () => {
  const {platform} = await renderApp({name: 'Settings'});
  const countVisibleModals = () =>
    screen.UNSAFE_getAllByType(Modal).filter(({props}) => props.visible).length;
  fireEvent.press(screen.getByText('Theme'));

  act(() => platform.linkingGateway.openDeepLink(getChatDeepLink(PLAN.id)));
  await flushUpdates();
  expect(countVisibleModals()).toBe(0);

  fireEvent.press(screen.getByLabelText('Back'));
  await flushUpdates();
  expect(countVisibleModals()).toBe(1);
});

it('previews the initials of the typed name in Profile setup', async () => {
  await renderApp({name: 'ProfileSetup'}, {user: {...CURRENT_USER, displayName: null}});

  fireEvent.changeText(screen.getByLabelText('Display name'), 'Ava T');
  await flushUpdates();

  expect(screen.getByText('AT', {includeHiddenElements: true})).toBeOnTheScreen();
});
