import {ACCEPTED_PHOTO_MIME_TYPES} from '@nowish/contract';
import type {LocalPhoto, PhotoSource} from '../../platform/PhotoGateway';
import {createRequest} from '../requests/createRequest';
import {compressPhoto} from './compressPhoto';

export type PhotoSelection =
  | {status: 'compressed'; photo: LocalPhoto}
  | {
      status:
        'cancelled' | 'permissionDenied' | 'cameraUnavailable' | 'unsupportedType' | 'undecodable';
    };

export const selectPhoto = createRequest(
  'photos/select',
  async ({platform: {photoGateway}}, source: PhotoSource): Promise<PhotoSelection> => {
    const pick = await photoGateway.pickPhoto(source);
    if (pick.status !== 'picked') return pick;
    if (!ACCEPTED_PHOTO_MIME_TYPES.includes(pick.mimeType)) return {status: 'unsupportedType'};
    try {
      return {status: 'compressed', photo: await compressPhoto(photoGateway, pick.uri)};
    } catch {
      return {status: 'undecodable'};
    }
  },
);

export const uploadPhoto = createRequest(
  'photos/upload',
  ({mediaService}, {uri, onProgress}: {uri: string; onProgress: (fraction: number) => void}) =>
    mediaService.uploadPhoto(uri, onProgress),
);
