import {act, fireEvent, screen} from '@testing-library/react-native';
import ApiClient from '../../../src/services/ApiClient';
import ApiError from '../../../src/services/ApiError';
import HttpTransport from '../../../src/services/HttpTransport';
import {VIEWER} from '../../support/fixtures';
import {flushUpdates, renderApp} from '../../support/renderApp';

it('shows one connection failure when it is opened offline', async () => {
  const {platform} = await renderApp({name: 'Explore'});
  const failure = {code: 'NETWORK_ERROR', message: 'No connection'};
  jest.mocked(ApiClient.prototype.request).mockRejectedValue(new ApiError(failure));
  jest.mocked(HttpTransport.prototype.send).mockRejectedValue(new ApiError(failure));
  act(() => platform.device.setState({isConnected: false}));
  await flushUpdates();

  fireEvent.press(screen.getByRole('button', {name: 'Your profile'}));
  await flushUpdates();

  expect(screen.getByRole('heading', {name: VIEWER.displayName})).toBeOnTheScreen();
  expect(screen.getAllByText(failure.message).length).toBe(1);
});
