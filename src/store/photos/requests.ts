import {
  ACCEPTED_PHOTO_MIME_TYPES,
  encodeWithinByteLimit,
  endpoints,
  LIMITS,
} from '@nowish/contract';
import type {LocalPhoto, PhotoSource} from '../../platform/PhotoGateway';
import {createRequest} from '../requests/createRequest';

export type PhotoSelection =
  | {status: 'compressed'; photo: LocalPhoto}
  | {
      status:
        'cancelled' | 'permissionDenied' | 'cameraUnavailable' | 'unsupportedType' | 'undecodable';
    };

export const pickCompressedPhoto = createRequest(
  'photos/pick',
  async ({platform: {photoGateway}}, source: PhotoSource): Promise<PhotoSelection> => {
    const pick = await photoGateway.pickPhoto(source);
    if (pick.status !== 'picked') return pick;
    if (!ACCEPTED_PHOTO_MIME_TYPES.includes(pick.mimeType)) return {status: 'unsupportedType'};
    try {
      const photo = await encodeWithinByteLimit(quality =>
        photoGateway.resizePhoto(pick.uri, {maxEdgePx: LIMITS.photo.maxEdgePx, quality}),
      );
      return {status: 'compressed', photo};
    } catch {
      return {status: 'undecodable'};
    }
  },
);

export const uploadPhoto = createRequest(
  'photos/upload',
  async (
    {apiClient, platform},
    {uri, onProgress}: {uri: string; onProgress: (fraction: number) => void},
  ) => {
    const data = await platform.fileGateway.createUploadForm('file', uri);
    return apiClient.request(endpoints.uploadPhoto, undefined, {
      data,
      onUploadProgress: onProgress,
    });
  },
);
