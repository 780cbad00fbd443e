import {endpoints, type Group, type GroupCreation} from '@nowish/contract';
import ApiError from '../../services/ApiError';
import {api} from '../requests/api';
import {createRequest} from '../requests/createRequest';

/** A retry after a lost response returns the earlier group, so a name edited in between is saved too. */
export const createGroup = createRequest(
  'groups/createGroup',
  async ({apiClient}, {userId, ...creation}: GroupCreation & {userId: string}): Promise<Group> => {
    const group = await apiClient.request(endpoints.createGroup, creation);
    if (group.ownerId !== userId || group.name === creation.name) return group;
    return apiClient.request(endpoints.renameGroup, {groupId: group.id, name: creation.name});
  },
  // A plan's `groupOffer` follows the membership.
  {invalidates: [api.getPlan]},
);

export const joinGroup = {...api.joinGroup, invalidates: [api.getPlan]};

/** NOT_FOUND counts as success: the user has left in a request whose response was lost, or was removed. */
export const leaveGroup = createRequest(
  'groups/leaveGroup',
  async ({apiClient}, args: {groupId: string}): Promise<void> => {
    try {
      await apiClient.request(endpoints.leaveGroup, args);
    } catch (error) {
      if (!(error instanceof ApiError && error.failure.code === 'NOT_FOUND')) throw error;
    }
  },
  {invalidates: [api.getPlan, api.listSharedGroups]},
);

export const removeGroupMember = {
  ...api.removeGroupMember,
  invalidates: [api.getGroup, api.listGroupMembers],
};
