import {endpoints} from '@nowish/contract';
import {createRequest} from '../requests/createRequest';

export const registerPushToken = createRequest(
  'notifications/registerPushToken',
  async ({platform, apiClient}) =>
    apiClient.request(endpoints.setPushToken, {token: await platform.pushGateway.registerToken()}),
);
