import {sessionTokensSchema} from '@nowish/contract';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {TokenStore} from '../TokenStore';

const KEYCHAIN_ITEM = {service: 'app.nowish.session'};

export const tokenStore: TokenStore = {
  async readTokens() {
    const credentials = await getGenericPassword(KEYCHAIN_ITEM);
    return credentials ? sessionTokensSchema.parse(JSON.parse(credentials.password)) : null;
  },

  async writeTokens(tokens) {
    const result = await setGenericPassword('session', JSON.stringify(tokens), {
      ...KEYCHAIN_ITEM,
      // Writable when a refresh completes behind the lock screen; never restored to another device.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`setGenericPassword returned false for ${KEYCHAIN_ITEM.service}`);
  },

  async clearTokens() {
    await resetGenericPassword(KEYCHAIN_ITEM);
  },
};
