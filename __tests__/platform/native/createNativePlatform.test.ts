import notifee from '@notifee/react-native';
import Config from 'react-native-config';
import {createNativePlatform} from '../../../src/platform/native/createNativePlatform';

jest.mock('react-native-config', () => ({APP_VERSION: '1.2.3', BUGSNAG_API_KEY: ''}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@bugsnag/react-native', () => ({}));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({configure: jest.fn()}));
jest.mock('react-native-background-fetch', () => ({}));
jest.mock('react-native-blob-util', () => ({fs: {dirs: {}}}));
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-share', () => ({}));

beforeEach(() => {
  Config.API_URL = 'https://nowish.example';
});

it('reads the configuration from the build settings', () => {
  const expectedConfig = {apiUrl: 'https://nowish.example', appVersion: '1.2.3'};
  expect(createNativePlatform().config).toEqual(expectedConfig);
});

it.each([undefined, 'http://nowish.example', 'https://nowish.example/'])(
  'throws for API_URL %s',
  apiUrl => {
    Config.API_URL = apiUrl;
    expect(createNativePlatform).toThrow('API_URL');
  },
);

it('registers the background notification handler before any component mounts', () => {
  notifee.onBackgroundEvent.mockClear();
  createNativePlatform();
  expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
});

it('stores values, and returns null for a missing key', async () => {
  const {keyValueStore} = createNativePlatform();
  await keyValueStore.setItem('theme', 'dark');
  expect(await keyValueStore.getItem('theme')).toBe('dark');
  expect(await keyValueStore.getItem('language')).toBeNull();
});
