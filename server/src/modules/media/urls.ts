import type {Config} from '../../config';
import {createKeyedHash} from '../../keyedHash';

/** Returns the URL of an upload, an avatar or a cover. */
export function getPublicMediaUrl(config: Config, mediaId: string): string;
export function getPublicMediaUrl(config: Config, mediaId: string | null): string | null;
export function getPublicMediaUrl(config: Config, mediaId: string | null): string | null {
  return mediaId && `${config.publicUrl}/media/${mediaId}.jpg`;
}

export function signMediaViewer(config: Config, mediaId: string, viewerId: string): string {
  return createKeyedHash(config.secretKey, 'media-viewer', mediaId, viewerId);
}

/** Returns a URL that identifies its viewer, whose access is checked again on every request. */
export function getViewerMediaUrl(config: Config, mediaId: string, viewerId: string): string {
  const signature = signMediaViewer(config, mediaId, viewerId);
  return `${getPublicMediaUrl(config, mediaId)}?viewerId=${viewerId}&signature=${signature}`;
}
