import type {LegalDocumentId} from '@nowish/contract';
import {createRequest} from '../requests/createRequest';

export const fetchLegalDocument = createRequest(
  'settings/fetchLegalDocument',
  ({legalService}, documentId: LegalDocumentId) => legalService.getLegalDocument(documentId),
);

export const fetchOperator = createRequest('settings/fetchOperator', ({legalService}) =>
  legalService.getOperator(),
);

export const exportAccount = createRequest(
  'settings/exportAccount',
  async ({userService, platform}) => {
    const content = JSON.stringify(await userService.exportAccount(), null, 2);
    await platform.fileGateway.openTextFile({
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
