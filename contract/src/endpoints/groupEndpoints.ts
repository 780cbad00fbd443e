import {z} from 'zod';
import {createPageSchema, pageQuerySchema, userParamsSchema} from '../schemas/common';
import {
  groupCreationSchema,
  groupNameSchema,
  groupParamsSchema,
  groupSchema,
} from '../schemas/groups';
import {planSchema} from '../schemas/plans';
import {userSummarySchema} from '../schemas/users';
import type {EndpointGroup} from './endpoint';

export const groupEndpoints = {
  createGroup: {
    method: 'POST',
    path: '/groups',
    summary:
      'Create a group; a repeated clientId, or a plan that has its group, returns 200 and that group',
    access: 'member',
    status: 201,
    body: groupCreationSchema,
    response: groupSchema,
  },
  listOwnGroups: {
    method: 'GET',
    path: '/me/groups',
    summary: 'List the groups of the caller, in join order',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(groupSchema),
  },
  getGroup: {
    method: 'GET',
    path: '/groups/:groupId',
    summary: 'Read a group',
    access: 'member',
    params: groupParamsSchema,
    response: groupSchema,
  },
  listGroupMembers: {
    method: 'GET',
    path: '/groups/:groupId/members',
    summary: 'List members in join order',
    access: 'member',
    params: groupParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(userSummarySchema),
  },
  listGroupPlans: {
    method: 'GET',
    path: '/groups/:groupId/plans',
    summary: 'List the live plans of a group, soonest first',
    access: 'member',
    params: groupParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(planSchema),
  },
  joinGroup: {
    method: 'POST',
    path: '/groups/:groupId/join',
    summary: 'Join the group that was kept from a plan of the caller',
    access: 'member',
    params: groupParamsSchema,
    response: groupSchema,
  },
  leaveGroup: {
    method: 'POST',
    path: '/groups/:groupId/leave',
    summary: 'Leave a group',
    access: 'member',
    status: 204,
    params: groupParamsSchema,
  },
  renameGroup: {
    method: 'PATCH',
    path: '/groups/:groupId',
    summary: 'Rename a group',
    access: 'member',
    params: groupParamsSchema,
    body: z.object({name: groupNameSchema}),
    response: groupSchema,
  },
  updateOwnGroup: {
    method: 'PATCH',
    path: '/me/groups/:groupId',
    summary: 'Mute or unmute the plan invitations of a group',
    access: 'member',
    params: groupParamsSchema,
    body: z.object({isMuted: z.boolean()}),
    response: groupSchema,
  },
  removeGroupMember: {
    method: 'DELETE',
    path: '/groups/:groupId/members/:userId',
    summary: 'Remove a member, who cannot return',
    access: 'member',
    status: 204,
    params: groupParamsSchema.extend(userParamsSchema.shape),
  },
} as const satisfies EndpointGroup;
