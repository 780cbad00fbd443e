import {DEEP_LINK_PREFIX, idSchema} from '@nowish/contract';
import {getStateFromPath} from '@react-navigation/native';
import {z} from 'zod';
import type {RootStackParamList} from './routes';

const SCREEN_PATHS = {
  PlanDetail: {path: 'plans/:planId', alias: ['p/:planId']},
  Chat: 'plans/:planId/chat',
};

const linkedRouteSchema = z.object({
  name: z.enum(['PlanDetail', 'Chat']),
  params: z.object({planId: idSchema, action: z.literal('leave').optional().catch(undefined)}),
});
export type LinkedRoute = z.infer<typeof linkedRouteSchema>;

/** Parses a `nowish://` link or a share link on `apiUrl`. Returns undefined for any other URL. */
export function parseDeepLink(url: string, apiUrl: string): LinkedRoute | undefined {
  const prefix = [DEEP_LINK_PREFIX, `${apiUrl}/`].find(candidate =>
    url.toLowerCase().startsWith(candidate.toLowerCase()),
  );
  if (!prefix) return undefined;
  // No valid path has a percent-escape, and React Navigation throws on a malformed one.
  const path = url.slice(prefix.length).replace(/[#%].*/, '');
  return linkedRouteSchema.safeParse(
    getStateFromPath<RootStackParamList>(path, {screens: SCREEN_PATHS})?.routes[0],
  ).data;
}
