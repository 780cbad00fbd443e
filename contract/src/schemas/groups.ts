import {z} from 'zod';
import {LIMITS} from '../limits';
import {idSchema} from './common';
import {createTextSchema} from './text';

export const groupNameSchema = createTextSchema(LIMITS.groupName, 'validation.groupNameLength');

export const groupSchema = z.object({
  id: idSchema,
  name: z.string().describe('Empty once removed by a moderator'),
  ownerId: idSchema,
  memberCount: z.int(),
  isMuted: z.boolean(),
  version: z
    .int()
    .describe('Increases with every change, so that a client can discard a stale copy'),
});
export type Group = z.infer<typeof groupSchema>;

export const groupCreationSchema = z.object({
  clientId: idSchema,
  name: groupNameSchema,
  sourcePlanId: idSchema.nullish().describe('The ended plan whose attendees are invited'),
});
export type GroupCreation = z.infer<typeof groupCreationSchema>;

export const groupParamsSchema = z.object({groupId: idSchema});
