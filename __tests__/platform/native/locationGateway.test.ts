import {NativeModules, PermissionsAndroid, Platform} from 'react-native';

const nativeModule = {
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNFusedLocation = nativeModule;
const {locationGateway} = jest.requireActual('../../../src/platform/native/locationGateway');

if (Platform.OS === 'ios') {
  it.each([
    ['granted', 'granted'],
    ['denied', 'blocked'],
    ['restricted', 'blocked'],
    ['disabled', 'servicesDisabled'],
  ])('maps authorization %s to %s', async (authorization, expected) => {
    nativeModule.requestAuthorization.mockResolvedValue(authorization);
    expect(await locationGateway.requestPermission()).toBe(expected);
    expect(nativeModule.requestAuthorization).toHaveBeenLastCalledWith('whenInUse');
  });
} else {
  it.each([
    ['granted', 'granted', 'granted'],
    ['never_ask_again', 'granted', 'granted'],
    ['denied', 'denied', 'denied'],
    ['never_ask_again', 'never_ask_again', 'blocked'],
  ])('maps fine %s and coarse %s to %s', async (fine, coarse, expected) => {
    jest
      .spyOn(PermissionsAndroid, 'requestMultiple')
      .mockImplementation(async names =>
        Object.fromEntries(names.map(name => [name, name.includes('FINE') ? fine : coarse])),
      );
    expect(await locationGateway.requestPermission()).toBe(expected);
  });
}

it('returns the position and shows no dialog', async () => {
  nativeModule.getCurrentPosition.mockImplementation((_options, onSuccess) =>
    onSuccess({coords: {latitude: -34.9, longitude: -56.16, accuracy: 25}}),
  );
  expect(await locationGateway.getCurrentPosition(10_000)).toEqual({
    status: 'located',
    position: {lat: -34.9, lng: -56.16, accuracyM: 25},
  });
  const [options] = nativeModule.getCurrentPosition.mock.lastCall;
  expect(options).toMatchObject({timeout: 10_000, showLocationDialog: false});
});

it.each([
  [1, 'Location permission denied', 'permissionDenied'],
  [3, 'Location request timed out', 'unavailable'],
  ...Platform.select({
    ios: [
      [2, 'Location service is turned off', 'servicesDisabled'],
      [2, 'Unable to retrieve location due to a network failure', 'unavailable'],
    ],
    android: [
      [2, 'No location provider available.', 'servicesDisabled'],
      [5, 'Location settings are not satisfied.', 'unavailable'],
      [-1, 'Internal error occurred', 'unavailable'],
    ],
  }),
])('maps error %d "%s" to %s', async (code, message, status) => {
  nativeModule.getCurrentPosition.mockImplementation((_options, _onSuccess, onError) =>
    onError({code, message}),
  );
  expect(await locationGateway.getCurrentPosition(10_000)).toEqual({status});
});
