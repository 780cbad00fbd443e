import {setGenericPassword} from 'react-native-keychain';
import {tokenStore} from '../../../src/platform/native/tokenStore';

jest.mock('react-native-keychain', () => {
  const items = new Map();
  return {
    ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly'},
    STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
    getGenericPassword: async ({service}) => items.get(service) ?? false,
    resetGenericPassword: async ({service}) => items.delete(service),
    setGenericPassword: jest.fn(async (username, password, {service, storage}) => {
      items.set(service, {username, password});
      return {service, storage};
    }),
  };
});

const TOKENS = {accessToken: 'access', refreshToken: 'refresh'};

it('returns the written tokens until they are cleared', async () => {
  await tokenStore.writeTokens(TOKENS);
  expect(await tokenStore.readTokens()).toEqual(TOKENS);
  await tokenStore.clearTokens();
  expect(await tokenStore.readTokens()).toBeNull();
});

it('binds the tokens to this device, with no biometric prompt', async () => {
  await tokenStore.writeTokens(TOKENS);
  expect(setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('rejects when the keychain returns false for a write', async () => {
  setGenericPassword.mockResolvedValueOnce(false);
  await expect(tokenStore.writeTokens(TOKENS)).rejects.toThrow('returned false');
});
