import {call, put, takeEvery} from 'typed-redux-saga';
import type {PhotoSource} from '../../platform/PhotoGateway';
import {showActionNotice} from '../notices/sagas';
import {noticeShown} from '../notices/slice';
import {getServices, type Saga} from '../sagaEffects';
import {pickCompressedPhoto, type PhotoSelection} from './requests';

const FAILURE_MESSAGE_KEYS = {
  cameraUnavailable: 'photo.cameraUnavailable',
  unsupportedType: 'errors.PHOTO_TYPE_UNSUPPORTED',
  undecodable: 'errors.PHOTO_UNDECODABLE',
} as const;

function* showSelectionFailure(source: PhotoSource, {status}: PhotoSelection): Saga {
  if (status === 'compressed' || status === 'cancelled') return;
  const {i18n, platform} = yield* getServices();
  if (status !== 'permissionDenied') {
    yield* put(noticeShown({message: i18n.t(FAILURE_MESSAGE_KEYS[status])}));
    return;
  }
  const isSettingsRequested = yield* showActionNotice({
    message: i18n.t(source === 'camera' ? 'photo.cameraDenied' : 'photo.galleryDenied'),
    actionLabel: i18n.t('photo.openSettings'),
  });
  if (isSettingsRequested) yield* call(() => platform.linkingGateway.openSystemSettings());
}

export function* photosSaga(): Saga {
  yield* takeEvery(pickCompressedPhoto.succeeded.match, ({payload}) =>
    showSelectionFailure(payload.args, payload.result),
  );
}
