import {z} from 'zod';

/** The longest edge of each downscaled rendition: `small` for avatars, `medium` for cards and bubbles. */
export const PHOTO_VARIANT_EDGES_PX = {small: 192, medium: 800} as const;
export const photoVariantSchema = z.enum(['small', 'medium']);
export type PhotoVariant = z.infer<typeof photoVariantSchema>;

export const ACCEPTED_PHOTO_MIME_TYPES: readonly string[] = [
  'image/jpeg',
  'image/png',
  'image/heic',
  'image/heif',
];

export const uploadedPhotoSchema = z.object({url: z.string(), width: z.int(), height: z.int()});
export type UploadedPhoto = z.infer<typeof uploadedPhotoSchema>;
