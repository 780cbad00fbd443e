import {availabilityCountsSchema, availabilitySchema} from '../schemas/availability';
import {coordinatesQuerySchema} from '../schemas/common';
import {currentUserSchema} from '../schemas/users';
import type {EndpointGroup} from './endpoint';

export const availabilityEndpoints = {
  setAvailability: {
    method: 'PUT',
    path: '/me/availability',
    summary: 'Turn on or edit "I’m free"',
    access: 'member',
    body: availabilitySchema,
    response: currentUserSchema,
  },
  deleteAvailability: {
    method: 'DELETE',
    path: '/me/availability',
    summary: 'Turn off "I’m free"',
    access: 'member',
    status: 204,
  },
  getAvailabilityCounts: {
    method: 'GET',
    path: '/availability',
    summary: 'Count the other people who are free near a point',
    access: 'member',
    query: coordinatesQuerySchema,
    response: availabilityCountsSchema,
  },
} as const satisfies EndpointGroup;
