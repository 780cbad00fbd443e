import {planParamsSchema} from '../schemas/common';
import {groupParamsSchema} from '../schemas/groups';
import {
  acceptedInvitationSchema,
  invitationLinkSchema,
  invitationParamsSchema,
  invitationSchema,
} from '../schemas/invitations';
import {joinRequestInputSchema} from '../schemas/planInput';
import type {EndpointGroup} from './endpoint';

export const invitationEndpoints = {
  createPlanLink: {
    method: 'PUT',
    path: '/plans/:planId/invitation',
    summary: 'Return the invitation link of a plan, creating it if there is none',
    access: 'member',
    params: planParamsSchema,
    response: invitationLinkSchema,
  },
  resetPlanLink: {
    method: 'DELETE',
    path: '/plans/:planId/invitation',
    summary: 'Revoke the invitation link of a plan',
    access: 'member',
    status: 204,
    params: planParamsSchema,
  },
  createGroupLink: {
    method: 'PUT',
    path: '/groups/:groupId/invitation',
    summary: 'Return the invitation link of a group, creating it if there is none',
    access: 'member',
    params: groupParamsSchema,
    response: invitationLinkSchema,
  },
  resetGroupLink: {
    method: 'DELETE',
    path: '/groups/:groupId/invitation',
    summary: 'Revoke the invitation link of a group',
    access: 'member',
    status: 204,
    params: groupParamsSchema,
  },
  getInvitation: {
    method: 'GET',
    path: '/invitations/:token',
    summary: 'Read the plan or the group of an invitation link, with or without a session',
    access: 'public',
    isSessionOptional: true,
    params: invitationParamsSchema,
    response: invitationSchema,
  },
  acceptInvitation: {
    method: 'POST',
    path: '/invitations/:token/accept',
    summary: 'Join the plan or the group of an invitation link, or ask to join',
    access: 'member',
    params: invitationParamsSchema,
    body: joinRequestInputSchema,
    response: acceptedInvitationSchema,
  },
  createInvitationCapacityAlert: {
    method: 'PUT',
    path: '/invitations/:token/capacity-alert',
    summary: 'Set a capacity alert on the plan of an invitation link, without taking a seat',
    access: 'member',
    status: 204,
    params: invitationParamsSchema,
  },
} as const satisfies EndpointGroup;
