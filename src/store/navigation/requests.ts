import {createRequest} from '../requests/createRequest';

export const openExternalUrl = createRequest(
  'navigation/openExternalUrl',
  ({platform}, url: string) => platform.linkingGateway.openUrl(url),
);
