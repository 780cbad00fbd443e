import {z} from 'zod';

/** A compressed photo in durable app storage. */
const storedPhotoSchema = z.object({fileName: z.string(), width: z.number(), height: z.number()});
export type StoredPhoto = z.infer<typeof storedPhotoSchema>;

export const messageDraftSchema = z.object({
  text: z.string(),
  photo: storedPhotoSchema.nullable(),
  /** Only the id is stored, so that a deleted message's text stays in no draft. */
  replyToMessageId: z.string().nullable().default(null),
});
export type MessageDraft = z.infer<typeof messageDraftSchema>;

export const queuedMessageSchema = messageDraftSchema.extend({
  clientId: z.string(),
  planId: z.string(),
  queuedAtMs: z.number(),
  /** Set once `photo` is uploaded, so that a retry does not upload it again. */
  photoUrl: z.string().nullable(),
  /** The user-facing reason of a permanent rejection. The queue skips such a message. */
  rejectionReason: z.string().nullable(),
});
export type QueuedMessage = z.infer<typeof queuedMessageSchema>;
