import {z} from 'zod';
import {
  authResultSchema,
  authStartSchema,
  authVerificationSchema,
  sessionTokensSchema,
} from '../schemas/auth';
import {idSchema, opaqueStringSchema} from '../schemas/common';
import type {EndpointGroup} from './endpoint';

export const authEndpoints = {
  startAuth: {
    method: 'POST',
    path: '/auth/start',
    summary: 'Mail a six-digit code',
    access: 'public',
    status: 202,
    body: authStartSchema,
    response: z.object({challengeId: idSchema}),
  },
  verifyAuth: {
    method: 'POST',
    path: '/auth/verify',
    summary: 'Exchange a code for a session',
    access: 'public',
    body: authVerificationSchema,
    response: authResultSchema,
  },
  refreshSession: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Rotate the session tokens',
    access: 'public',
    body: z.object({refreshToken: opaqueStringSchema}),
    response: sessionTokensSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'Revoke this session and its push token',
    access: 'account',
    status: 204,
  },
} as const satisfies EndpointGroup;
