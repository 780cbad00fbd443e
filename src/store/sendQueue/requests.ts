import {v4 as generateUuid} from 'uuid';
import type {LocalPhoto} from '../../platform/PhotoGateway';
import ApiError from '../../services/ApiError';
import type {StoredPhoto} from '../../types/QueuedMessage';
import {uploadPhoto} from '../photos/requests';
import {createRequest} from '../requests/createRequest';

/** Moves a photo out of the cache, which the system may clear before the message is sent. */
export const storePhoto = createRequest(
  'sendQueue/storePhoto',
  async ({platform}, {uri, width, height}: LocalPhoto): Promise<StoredPhoto> => {
    const fileName = `${generateUuid()}.jpg`;
    await platform.fileGateway.storeFile(uri, fileName);
    return {fileName, width, height};
  },
);

export const fetchStoredPhotoUri = createRequest(
  'sendQueue/fetchStoredPhotoUri',
  ({platform}, fileName: string) => platform.fileGateway.getStoredFileUri(fileName),
);

export const uploadStoredPhoto = createRequest(
  'sendQueue/uploadStoredPhoto',
  async (
    services,
    {fileName, onProgress}: {fileName: string; onProgress: (fraction: number) => void},
  ) => {
    const {platform, i18n} = services;
    const uri = await platform.fileGateway.getStoredFileUri(fileName);
    if (!uri)
      throw new ApiError({code: 'PHOTO_UNDECODABLE', message: i18n.t('validation.photoUrl')});
    return uploadPhoto.execute(services, {uri, onProgress});
  },
);
