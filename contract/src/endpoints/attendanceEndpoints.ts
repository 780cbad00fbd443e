import {z} from 'zod';
import {
  createPageSchema,
  pageQuerySchema,
  planParamsSchema,
  userParamsSchema,
} from '../schemas/common';
import {arrivalStatusSchema, planDetailSchema} from '../schemas/plans';
import {userSummarySchema} from '../schemas/users';
import type {EndpointGroup} from './endpoint';

export const attendanceEndpoints = {
  joinPlan: {
    method: 'POST',
    path: '/plans/:planId/join',
    summary: 'Join a plan',
    access: 'member',
    params: planParamsSchema,
    response: planDetailSchema,
  },
  leavePlan: {
    method: 'POST',
    path: '/plans/:planId/leave',
    summary: 'Leave a plan',
    access: 'member',
    params: planParamsSchema,
    response: planDetailSchema,
  },
  listAttendees: {
    method: 'GET',
    path: '/plans/:planId/attendees',
    summary: 'List attendees in join order',
    access: 'member',
    params: planParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(userSummarySchema),
  },
  removeAttendee: {
    method: 'DELETE',
    path: '/plans/:planId/attendees/:userId',
    summary: 'Remove an attendee',
    access: 'member',
    params: planParamsSchema.extend(userParamsSchema.shape),
    response: planDetailSchema,
  },
  setArrivalStatus: {
    method: 'PUT',
    path: '/plans/:planId/arrival-status',
    summary: 'Set or clear the arrival status of the caller',
    access: 'member',
    params: planParamsSchema,
    body: z.object({arrivalStatus: arrivalStatusSchema.nullable()}),
    response: planDetailSchema,
  },
  createCapacityAlert: {
    method: 'PUT',
    path: '/plans/:planId/capacity-alert',
    summary: 'Subscribe to freed seats until the caller joins',
    access: 'member',
    status: 204,
    params: planParamsSchema,
  },
  deleteCapacityAlert: {
    method: 'DELETE',
    path: '/plans/:planId/capacity-alert',
    summary: 'Unsubscribe from freed seats',
    access: 'member',
    status: 204,
    params: planParamsSchema,
  },
} as const satisfies EndpointGroup;
