import type {Config} from '../../config';

/** Returns the URL of an avatar or a cover. */
export function getPublicMediaUrl(config: Config, mediaId: string | null): string | null {
  return mediaId && `${config.publicUrl}/media/${mediaId}.jpg`;
}
