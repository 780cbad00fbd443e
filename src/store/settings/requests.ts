import {endpoints} from '@nowish/contract';
import {createRequest} from '../requests/createRequest';

export const exportAccount = createRequest(
  'settings/exportAccount',
  async ({apiClient, platform}) => {
    const content = JSON.stringify(
      await apiClient.request(endpoints.exportAccount, undefined),
      null,
      2,
    );
    await platform.fileGateway.shareTextFile({
      fileName: 'nowish-export.json',
      mimeType: 'application/json',
      content,
    });
  },
);

export const fetchNotificationPermission = createRequest(
  'settings/fetchNotificationPermission',
  ({platform}) => platform.pushGateway.hasPermission(),
);

export const requestNotificationPermission = createRequest(
  'settings/requestNotificationPermission',
  ({platform}) => platform.pushGateway.requestPermission(),
  {invalidates: [fetchNotificationPermission]},
);
