import {z} from 'zod';
import {currentUserSchema, currentUserUpdateSchema} from '../schemas/users';
import type {EndpointGroup} from './endpoint';

export const accountEndpoints = {
  getCurrentUser: {
    method: 'GET',
    path: '/me',
    summary: 'Read the account',
    access: 'account',
    response: currentUserSchema,
  },
  updateCurrentUser: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change the profile or settings',
    access: 'account',
    body: currentUserUpdateSchema,
    response: currentUserSchema,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the account',
    access: 'account',
    status: 202,
  },
  exportAccount: {
    method: 'GET',
    path: '/me/export',
    summary: 'Export all stored data about the caller',
    access: 'member',
    response: z.record(z.string(), z.unknown()),
  },
} as const satisfies EndpointGroup;
