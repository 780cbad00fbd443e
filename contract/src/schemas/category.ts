import {z} from 'zod';

export const CATEGORIES = ['coffee', 'nightlife', 'sports', 'other'] as const;
export const categorySchema = z.enum(CATEGORIES);
export type Category = z.infer<typeof categorySchema>;
