import {z} from 'zod';
import {groupSchema} from './groups';
import {planDetailSchema} from './plans';

export const invitationTokenSchema = z.string().regex(/^[A-Za-z\d]{1,64}$/);
export const invitationParamsSchema = z.object({token: invitationTokenSchema});

export const invitationLinkSchema = z.object({url: z.string()});
export type InvitationLink = z.infer<typeof invitationLinkSchema>;

/** Exactly one of `plan` and `group` is null. */
export const invitationSchema = z.object({
  plan: planDetailSchema.nullable().describe('Without a session, its place is the nearest town'),
  group: groupSchema
    .pick({name: true, memberCount: true})
    .extend({id: groupSchema.shape.id.optional().describe('Only for a member')})
    .nullable(),
});
export type Invitation = z.infer<typeof invitationSchema>;

export const acceptedInvitationSchema = z.object({
  plan: planDetailSchema.nullable(),
  group: groupSchema.nullable(),
});
export type AcceptedInvitation = z.infer<typeof acceptedInvitationSchema>;
