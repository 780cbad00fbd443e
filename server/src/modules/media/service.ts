import {DAY_MS, SECOND_MS, type PhotoVariant, type UploadedPhoto} from '@nowish/contract';
import type {RequestContext, ServerContext} from '../../context';
import {ApiError} from '../../errors';
import {isHashEqual} from '../../keyedHash';
import type {NormalizedPhoto} from './normalizePhoto';
import {findUploadTime, insertMedia, selectPublicMedia, selectViewerMedia} from './queries';
import {getPublicMediaUrl, signMediaViewer} from './urls';

export const MAX_DAILY_UPLOAD_COUNT = 200;

export interface PhotoRequest {
  mediaId: string;
  variant?: PhotoVariant;
  viewerId?: string;
  signature?: string;
}

/** Rejects with RATE_LIMITED while the caller has stored the daily maximum in the last 24 hours. */
export async function assertUploadQuota({database, userId, now}: RequestContext): Promise<void> {
  const oldestCountedAt = await findUploadTime(database, userId, MAX_DAILY_UPLOAD_COUNT - 1);
  const waitMs = oldestCountedAt ? oldestCountedAt.getTime() + DAY_MS - now.getTime() : 0;
  if (waitMs > 0)
    throw new ApiError('RATE_LIMITED', {retryAfterSeconds: Math.ceil(waitMs / SECOND_MS)});
}

export async function storePhoto(
  context: RequestContext,
  {width, height, renditions}: NormalizedPhoto,
): Promise<UploadedPhoto> {
  // The row precedes the files, so that the erasure job finds the files of an interrupted upload.
  const mediaId = await insertMedia(context.database, {
    ownerId: context.userId,
    width,
    height,
    createdAt: context.now,
  });
  await context.mediaStore.writePhoto(mediaId, renditions);
  return {url: getPublicMediaUrl(context.config, mediaId), width, height};
}

async function isPhotoAccessible(
  {config, database}: ServerContext,
  {mediaId, viewerId, signature = ''}: PhotoRequest,
): Promise<boolean> {
  if (!viewerId) return (await selectPublicMedia(database, {mediaId})).length > 0;
  return (
    isHashEqual(signature, signMediaViewer(config, mediaId, viewerId)) &&
    (await selectViewerMedia(database, {mediaId, viewerId})).length > 0
  );
}

export async function readPhoto(context: ServerContext, request: PhotoRequest): Promise<Buffer> {
  if (!(await isPhotoAccessible(context, request))) throw new ApiError('NOT_FOUND');
  return context.mediaStore.readPhoto(request.mediaId, request.variant ?? 'full');
}
