import {messageSchema} from '@nowish/contract';
import type {z} from 'zod';

/** A normalised message: its sender is in the users slice. */
export const storedMessageSchema = messageSchema.omit({sender: true});
export type StoredMessage = z.infer<typeof storedMessageSchema>;
