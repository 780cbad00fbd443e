import {z} from 'zod';
import {createPageSchema, pageQuerySchema, userParamsSchema} from '../schemas/common';
import {groupSchema} from '../schemas/groups';
import {
  nearbyPeopleQuerySchema,
  nearbyPersonSchema,
  peopleSearchQuerySchema,
  profileSchema,
  recentPersonSchema,
} from '../schemas/people';
import {planSchema} from '../schemas/plans';
import {userSummarySchema} from '../schemas/users';
import type {EndpointGroup} from './endpoint';

export const peopleEndpoints = {
  searchPeople: {
    method: 'GET',
    path: '/people',
    summary: 'Search display names',
    access: 'member',
    query: peopleSearchQuerySchema,
    response: createPageSchema(userSummarySchema),
  },
  listNearbyPeople: {
    method: 'GET',
    path: '/people/nearby',
    summary: 'List the attendees of nearby plans',
    access: 'member',
    query: nearbyPeopleQuerySchema,
    response: createPageSchema(nearbyPersonSchema),
  },
  getProfile: {
    method: 'GET',
    path: '/people/:userId',
    summary: 'Read a profile',
    access: 'member',
    params: userParamsSchema,
    response: profileSchema,
  },
  listSharedPlans: {
    method: 'GET',
    path: '/people/:userId/shared-plans',
    summary: 'List the live plans that both this user and the caller are going to',
    access: 'member',
    params: userParamsSchema,
    response: z.object({items: z.array(planSchema)}),
  },
  listSharedGroups: {
    method: 'GET',
    path: '/people/:userId/shared-groups',
    summary: 'List the groups of both this user and the caller',
    access: 'member',
    params: userParamsSchema,
    response: z.object({items: z.array(groupSchema)}),
  },
  listRecentPeople: {
    method: 'GET',
    path: '/me/recent-people',
    summary: 'List people from the recent plans of the caller',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(recentPersonSchema),
  },
} as const satisfies EndpointGroup;
