import ImageResizer from '@bam.tech/react-native-image-resizer';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import type {PhotoGateway} from '../PhotoGateway';

// The iOS picker reports `image/jpg`, and Android can label a HEIC file `image/heif`.
const MIME_TYPE_ALIASES: Record<string, string> = {
  'image/jpg': 'image/jpeg',
  'image/heif': 'image/heic',
};
const ROTATION_DEGREES = 0;
const KEEPS_METADATA = false;

export const photoGateway: PhotoGateway = {
  async pickPhoto(source) {
    const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
    const {didCancel, errorCode, errorMessage, assets} = await launchPicker({mediaType: 'photo'});
    if (didCancel) return {status: 'cancelled'};
    if (errorCode === 'permission') return {status: 'permissionDenied'};
    if (errorCode === 'camera_unavailable') return {status: 'cameraUnavailable'};

    const {uri, type = 'application/octet-stream'} = assets?.[0] ?? {};
    if (!uri) throw new Error(`The ${source} picker returned no uri: ${errorMessage}`);
    return {status: 'picked', uri, mimeType: MIME_TYPE_ALIASES[type] ?? type};
  },

  async resizePhoto(sourceUri, {maxEdgePx, quality}) {
    const {uri, width, height, size} = await ImageResizer.createResizedImage(
      sourceUri,
      maxEdgePx,
      maxEdgePx,
      'JPEG',
      quality,
      ROTATION_DEGREES,
      null,
      KEEPS_METADATA,
      {mode: 'contain', onlyScaleDown: true},
    );
    return {uri, width, height, byteCount: size};
  },
};
