import {endpoints, type Coordinates} from '@nowish/contract';
import {Platform} from 'react-native';
import {getMapsAppLinks, getWebMapUrl, type DirectionsLink} from '../../utils/directions';
import {api} from '../requests/api';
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
  async ({apiClient, platform}, planId: string): Promise<void> => {
    // The iOS document preview cannot add an event, but the system's handler of a calendar URL can.
    if (Platform.OS === 'ios') {
      const {url} = await apiClient.request(endpoints.getPlanCalendarLink, {planId});
      return platform.linkingGateway.openUrl(url);
    }
    return platform.fileGateway.openTextFile({
      fileName: 'nowish-plan.ics',
      mimeType: 'text/calendar',
      content: await apiClient.request(endpoints.getPlanCalendar, {planId}),
    });
  },
);

const REMOVAL_ENDPOINTS = {
  attendee: endpoints.removeAttendee,
  requester: endpoints.declineJoinRequest,
  invitee: endpoints.removeInvitee,
};
export type ParticipantRelation = keyof typeof REMOVAL_ENDPOINTS;

export const removeParticipant = createRequest(
  'planDetail/removeParticipant',
  (
    {apiClient},
    {relation, ...args}: {relation: ParticipantRelation; planId: string; userId: string},
  ) => apiClient.request(REMOVAL_ENDPOINTS[relation], args),
  {invalidates: [api.listAttendees, api.listJoinRequests, api.listInvitees]},
);
