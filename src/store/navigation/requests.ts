import {endpoints, type Invitation, type Plan} from '@nowish/contract';
import {createRequest} from '../requests/createRequest';

export const openExternalUrl = createRequest(
  'navigation/openExternalUrl',
  ({platform}, url: string) => platform.linkingGateway.openUrl(url),
);

type PreviewField = 'pitch' | 'category' | 'status' | 'startAt' | 'timeZone' | 'utcOffsetMin';

export interface InvitationPreview extends Pick<Invitation, 'group'> {
  plan: (Pick<Plan, PreviewField> & {hostName: string}) | null;
}

/** Returns no whole `Plan`, so that the guest's copy, which names only the town, is not stored. */
export const getInvitationPreview = createRequest(
  'navigation/getInvitationPreview',
  async ({apiClient}, args: {token: string}): Promise<InvitationPreview> => {
    const {plan, group} = await apiClient.request(endpoints.getInvitation, args);
    if (!plan) return {plan, group};
    const {pitch, category, status, startAt, timeZone, utcOffsetMin, host} = plan;
    const hostName = host?.displayName ?? '';
    return {plan: {pitch, category, status, startAt, timeZone, utcOffsetMin, hostName}, group};
  },
);
