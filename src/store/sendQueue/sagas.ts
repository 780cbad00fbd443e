import mitt from 'mitt';
import {all, call, delay, fork, put, race, select, take, takeEvery} from 'typed-redux-saga';
import type {QueuedMessage} from '../../types/QueuedMessage';
import type {RequestFailure} from '../../types/RequestFailure';
import {getFailureMessage} from '../../utils/failureMessage';
import {getBackoffDelayMs, isRetryableFailure} from '../../utils/retry';
import {selectOpenChat} from '../chat/selectors';
import {noticeShown} from '../notices/slice';
import {persistState} from '../persistence/sagas';
import type {RequestOutcome} from '../requests/createRequest';
import {runRequest} from '../requests/sagas';
import type {RootState} from '../rootReducer';
import {
  delayWhileForeground,
  forwardEvents,
  getServices,
  waitUntil,
  type Saga,
} from '../sagaEffects';
import {emitSocketEvent} from '../socket/sagas';
import {selectIsSocketConnected} from '../socket/selectors';
import {socketConnected} from '../socket/slice';
import {uploadStoredPhoto} from './requests';
import {selectPendingMessages, selectStoredPhotoNames} from './selectors';
import {
  messageDraftSubmitted,
  queuedMessageRemoved,
  queuedMessageUpdated,
  uploadProgressed,
} from './slice';

function* uploadQueuedPhoto(
  clientId: string,
  fileName: string,
): Saga<RequestOutcome<{url: string}>> {
  const events = mitt<{progress: number}>();
  const {outcome} = yield* race({
    progress: forwardEvents(events, 'progress', fraction => uploadProgressed({clientId, fraction})),
    outcome: runRequest(uploadStoredPhoto, {
      fileName,
      onProgress: fraction => events.emit('progress', fraction),
    }),
  });
  return outcome ?? {status: 'superseded'};
}

/** The server drops a repeated `clientId`, so an attempt whose acknowledgement was lost is repeated safely. */
function* sendMessage({
  planId,
  clientId,
  text,
  photo,
  photoUrl,
}: QueuedMessage): Saga<RequestOutcome<unknown>> {
  if (!photo || photoUrl) {
    const outcome = yield* emitSocketEvent('message', {planId, clientId, text, photoUrl});
    // The server erases an upload that stays unused, and the photo is then uploaded again.
    if (!photo || outcome.status !== 'failed' || !outcome.failure.fields?.photoUrl) return outcome;
  }
  const upload = yield* uploadQueuedPhoto(clientId, photo.fileName);
  if (upload.status !== 'succeeded') return upload;
  yield* put(queuedMessageUpdated({clientId, photoUrl: upload.result.url}));
  return yield* emitSocketEvent('message', {planId, clientId, text, photoUrl: upload.result.url});
}

function* rejectMessage({planId, clientId}: QueuedMessage, failure: RequestFailure): Saga {
  const {i18n} = yield* getServices();
  const reason = getFailureMessage(failure);
  yield* put(queuedMessageUpdated({clientId, rejectionReason: reason}));
  if ((yield* select(selectOpenChat))?.planId !== planId)
    yield* put(noticeShown({message: i18n.t('chat.notSentReason', {reason})}));
}

function* drainPlanQueue(planId: string): Saga {
  let retryCount = 0;
  while (true) {
    const message = (yield* select(selectPendingMessages)).find(
      pendingMessage => pendingMessage.planId === planId,
    );
    if (!message) return;
    yield* waitUntil(selectIsSocketConnected);
    const outcome = yield* sendMessage(message);
    if (outcome.status === 'failed' && isRetryableFailure(outcome.failure)) {
      yield* race([
        delay(outcome.failure.retryAfterMs ?? getBackoffDelayMs(retryCount++)),
        take(socketConnected.match),
      ]);
      continue;
    }
    retryCount = 0;
    if (outcome.status === 'failed') yield* rejectMessage(message, outcome.failure);
    if (outcome.status === 'succeeded') yield* put(queuedMessageRemoved(message.clientId));
  }
}

/** Runs one worker for each plan, so that a slow upload delays no other chat. */
function* drainQueues(): Saga {
  const drainingPlanIds = new Set<string>();
  const selectIdlePlanId = (state: RootState): string | undefined =>
    selectPendingMessages(state).find(({planId}) => !drainingPlanIds.has(planId))?.planId;
  while (true) {
    const planId = yield* waitUntil(selectIdlePlanId);
    drainingPlanIds.add(planId);
    yield* fork(function* runWorker(): Saga {
      // Keeps the request out of the task of the Send press, which must paint first.
      yield* delayWhileForeground(0);
      yield* drainPlanQueue(planId);
      drainingPlanIds.delete(planId);
    });
  }
}

function* deleteUnreferencedPhotos(): Saga {
  const {fileGateway} = (yield* getServices()).platform;
  let previousNames = yield* call(() => fileGateway.listStoredFiles());
  while (true) {
    const names = yield* select(selectStoredPhotoNames);
    for (const name of previousNames)
      if (!names.includes(name)) yield* call(() => fileGateway.deleteStoredFile(name));
    previousNames = names;
    yield* waitUntil(state => selectStoredPhotoNames(state) !== names);
  }
}

/** A device with full storage still sends: `persistenceSaga` repeats the write and reports its failure. */
function* persistQueue(): Saga {
  try {
    yield* persistState();
  } catch {
    return;
  }
}

export function* sendQueueSaga(): Saga {
  yield* all([
    takeEvery(messageDraftSubmitted.match, persistQueue),
    drainQueues(),
    deleteUnreferencedPhotos(),
  ]);
}
