import type {PhotoVariant, UploadedPhoto} from '@nowish/contract';
import type {RequestContext, ServerContext} from '../../context';
import {ApiError} from '../../errors';
import {isHashEqual} from '../../keyedHash';
import type {NormalizedPhoto} from './normalizePhoto';
import {insertMedia, selectPublicMedia, selectViewerMedia} from './queries';
import {getPublicMediaUrl, signMediaViewer} from './urls';

export interface PhotoRequest {
  mediaId: string;
  variant?: PhotoVariant;
  viewerId?: string;
  signature?: string;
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
