import {
  categorySchema,
  DEEP_LINK_PREFIX,
  groupParamsSchema,
  invitationParamsSchema,
  planParamsSchema,
  trimLinkSuffix,
} from '@nowish/contract';
import {getStateFromPath, type ParamListBase} from '@react-navigation/native';
import {z} from 'zod';

const SCREEN_PATHS = {
  PlanDetail: {path: 'plans/:planId', alias: ['p/:planId']},
  Chat: {path: 'plans/:planId/chat', alias: ['p/:planId/chat']},
  Invitation: {path: 'invitations/:token', alias: ['i/:token']},
  Group: {path: 'groups/:groupId', alias: ['g/:groupId']},
  AvailabilityMatch: 'availability/match',
  Notifications: 'notifications',
  Profile: 'profile',
};

const linkedRouteSchema = z.discriminatedUnion('name', [
  z.object({
    name: z.enum(['PlanDetail', 'Chat']),
    params: planParamsSchema.extend({action: z.literal('leave').optional().catch(undefined)}),
  }),
  z.object({name: z.literal('Invitation'), params: invitationParamsSchema}),
  z.object({name: z.literal('Group'), params: groupParamsSchema}),
  z.object({name: z.literal('AvailabilityMatch'), params: z.object({category: categorySchema})}),
  z.object({name: z.enum(['Notifications', 'Profile']), params: z.object({}).default({})}),
]);
export type LinkedRoute = z.infer<typeof linkedRouteSchema>;

/** Parses a `nowish://` link or a share link on `apiUrl`. Returns undefined for any other URL. */
export function parseDeepLink(url: string, apiUrl: string): LinkedRoute | undefined {
  const prefix = [DEEP_LINK_PREFIX, `${apiUrl}/`].find(candidate =>
    url.toLowerCase().startsWith(candidate.toLowerCase()),
  );
  if (!prefix) return undefined;
  // No valid path has a percent-escape, and React Navigation throws on a malformed one.
  const path = trimLinkSuffix(url.slice(prefix.length).replace(/[#%].*/s, ''));
  return linkedRouteSchema.safeParse(
    getStateFromPath<ParamListBase>(path, {screens: SCREEN_PATHS})?.routes[0],
  ).data;
}
