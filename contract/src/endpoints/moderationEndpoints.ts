import {z} from 'zod';
import {createPageSchema, idSchema, pageQuerySchema, userParamsSchema} from '../schemas/common';
import {
  evidenceEntrySchema,
  moderationLogEntrySchema,
  reportCreationSchema,
  reportParamsSchema,
  reportResolutionSchema,
  reportSchema,
} from '../schemas/moderation';
import {userNameSchema} from '../schemas/people';
import type {EndpointGroup} from './endpoint';

export const moderationEndpoints = {
  listBlockedUsers: {
    method: 'GET',
    path: '/me/blocks',
    summary: 'List blocked users',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(userNameSchema),
  },
  blockUser: {
    method: 'PUT',
    path: '/me/blocks/:userId',
    summary: 'Block a user',
    access: 'member',
    status: 204,
    params: userParamsSchema,
  },
  unblockUser: {
    method: 'DELETE',
    path: '/me/blocks/:userId',
    summary: 'Unblock a user',
    access: 'member',
    status: 204,
    params: userParamsSchema,
  },
  createReport: {
    method: 'POST',
    path: '/reports',
    summary: 'Report a user, a plan, a message or a group',
    access: 'member',
    status: 201,
    body: reportCreationSchema,
    response: z.object({id: idSchema}),
  },
  listReports: {
    method: 'GET',
    path: '/moderation/reports',
    summary: 'List unresolved reports, oldest first',
    access: 'moderator',
    query: pageQuerySchema,
    response: createPageSchema(reportSchema),
  },
  getReport: {
    method: 'GET',
    path: '/moderation/reports/:reportId',
    summary: 'Read a report',
    access: 'moderator',
    params: reportParamsSchema,
    response: reportSchema,
  },
  listReportEvidence: {
    method: 'GET',
    path: '/moderation/reports/:reportId/evidence',
    summary: 'List the content of a report, as it was when reported',
    access: 'moderator',
    params: reportParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(evidenceEntrySchema),
  },
  resolveReport: {
    method: 'POST',
    path: '/moderation/reports/:reportId/resolve',
    summary: 'Resolve a report',
    access: 'moderator',
    status: 204,
    params: reportParamsSchema,
    body: reportResolutionSchema,
  },
  listModerationLog: {
    method: 'GET',
    path: '/moderation/log',
    summary: 'List moderation actions, newest first',
    access: 'moderator',
    query: pageQuerySchema,
    response: createPageSchema(moderationLogEntrySchema),
  },
} as const satisfies EndpointGroup;
