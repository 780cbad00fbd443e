import {endpoints, type Coordinates} from '@nowish/contract';
import {getMapsAppLinks, getWebMapUrl, type DirectionsLink} from '../../utils/directions';
import {createRequest} from '../requests/createRequest';

/** Returns a link for each installed maps app, or one for the browser if there is none. */
export const findDirectionsLinks = createRequest(
  'planDetail/findDirectionsLinks',
  async ({platform: {linkingGateway}}, destination: Coordinates): Promise<DirectionsLink[]> => {
    const links = getMapsAppLinks(destination);
    const isInstalled = await Promise.all(links.map(({url}) => linkingGateway.canOpenUrl(url)));
    const installedLinks = links.filter((_, index) => isInstalled[index]);
    return installedLinks.length > 0
      ? installedLinks
      : [{appId: 'browser', url: getWebMapUrl(destination)}];
  },
);

export const shareText = createRequest('planDetail/shareText', ({platform}, text: string) =>
  platform.shareGateway.shareText(text),
);

export const addPlanToCalendar = createRequest(
  'planDetail/addToCalendar',
  async ({apiClient, platform}, planId: string) =>
    platform.fileGateway.openTextFile({
      fileName: 'nowish-plan.ics',
      mimeType: 'text/calendar',
      content: await apiClient.request(endpoints.getPlanCalendar, {planId}),
    }),
);
