import {z} from 'zod';

/** The build settings that JavaScript reads. `.env.example` describes each one. */
export const buildSettingsSchema = z.object({
  API_URL: z.string().regex(/^https:\/\/[^\s/]+$/, 'must be an https:// origin with no path'),
  APP_VERSION: z.string().regex(/^\d+\.\d+\.\d+$/, 'must have the form 1.2.3'),
  BUGSNAG_API_KEY: z.string().regex(/^([\da-f]{32})?$/i, 'must be empty or 32 hexadecimal digits'),
});
