import {MINUTE_MS} from '@nowish/contract';
import type {Action} from '@reduxjs/toolkit';
import mitt from 'mitt';
import {all, call, delay, fork, put, race, select, take, takeEvery} from 'typed-redux-saga';
import type {QueuedMessage} from '../../types/QueuedMessage';
import type {RequestFailure} from '../../types/RequestFailure';
import {getFailureMessage} from '../../utils/failureMessage';
import {getBackoffDelayMs, isRetryableFailure} from '../../utils/retry';
import {selectOpenChat} from '../chat/selectors';
import {chatAccessLost} from '../chat/slice';
import {selectNowMs} from '../device/selectors';
import {noticeShown} from '../notices/slice';
import {persistState} from '../persistence/sagas';
import type {RequestOutcome} from '../requests/createRequest';
import {runRequest} from '../requests/sagas';
import type {RootState} from '../rootReducer';
import {forwardEvents, getServices, waitUntil, type Saga} from '../sagaEffects';
import {emitSocketEvent} from '../socket/sagas';
import {selectIsSocketConnected} from '../socket/selectors';
import {socketConnected} from '../socket/slice';
import {uploadStoredPhoto} from './requests';
import {selectPendingMessages, selectStoredPhotoNames} from './selectors';
import {
  messageDraftSubmitted,
  queuedMessageRemoved,
  queuedMessageStalled,
  queuedMessageUpdated,
  uploadProgressed,
} from './slice';

const UPLOAD_ATTEMPTS_PER_TURN = 3;
/** A longer wait, such as that of the daily upload quota, is left to the user. */
const MAX_RETRY_DELAY_MS = 2 * MINUTE_MS;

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
  replyToMessageId,
}: QueuedMessage): Saga<RequestOutcome<unknown>> {
  const content = {planId, clientId, text, replyToMessageId};
  if (!photo || photoUrl) {
    const outcome = yield* emitSocketEvent('message', {...content, photoUrl});
    // The server erases an upload that stays unused, and the photo is then uploaded again.
    if (!photo || outcome.status !== 'failed' || !outcome.failure.fields?.photoUrl) return outcome;
  }
  const upload = yield* uploadQueuedPhoto(clientId, photo.fileName);
  if (upload.status !== 'succeeded') return upload;
  yield* put(queuedMessageUpdated({clientId, photoUrl: upload.result.url}));
  return yield* emitSocketEvent('message', {...content, photoUrl: upload.result.url});
}

function* rejectMessage({planId, clientId}: QueuedMessage, failure: RequestFailure): Saga {
  const {i18n} = yield* getServices();
  const reason =
    failure.code === 'NOT_FOUND' ? i18n.t('chat.noLongerAvailable') : getFailureMessage(failure);
  yield* put(queuedMessageUpdated({clientId, rejectionReason: reason}));
  if ((yield* select(selectOpenChat))?.planId !== planId)
    yield* put(noticeShown({message: i18n.t('chat.notSentReason', {reason})}));
}

/** Returns undefined if the user deletes the message first. */
function* attemptDelivery(message: QueuedMessage): Saga<RequestOutcome<unknown> | undefined> {
  const {outcome} = yield* race({
    outcome: sendMessage(message),
    deletion: take(
      (action: Action) => queuedMessageRemoved.match(action) && action.payload === message.clientId,
    ),
  });
  return outcome;
}

/** Sends a plan's messages in order, except that later ones overtake a photo whose upload keeps failing. */
function* drainPlanQueue(planId: string): Saga {
  const failureCounts = new Map<string, number>();
  const getPriority = ({clientId, photo, photoUrl}: QueuedMessage): number =>
    photo && !photoUrl
      ? Math.floor((failureCounts.get(clientId) ?? 0) / UPLOAD_ATTEMPTS_PER_TURN)
      : 0;
  const selectNextMessage = (state: RootState): QueuedMessage | undefined =>
    selectPendingMessages(state)
      .filter(message => message.planId === planId)
      .sort((first, second) => getPriority(first) - getPriority(second))[0];

  while (true) {
    yield* waitUntil(selectIsSocketConnected);
    const message = yield* select(selectNextMessage);
    if (!message) return;
    const {clientId} = message;
    const outcome = yield* attemptDelivery(message);
    if (outcome?.status === 'succeeded') yield* put(queuedMessageRemoved(clientId));
    if (outcome?.status !== 'failed') continue;
    const {failure} = outcome;
    const retryCount = failureCounts.get(clientId) ?? 0;
    const delayMs = failure.retryAfterMs ?? getBackoffDelayMs(retryCount);
    if (!isRetryableFailure(failure) || delayMs > MAX_RETRY_DELAY_MS) {
      yield* rejectMessage(message, failure);
      continue;
    }
    failureCounts.set(clientId, retryCount + 1);
    yield* put(queuedMessageStalled({clientId, reason: getFailureMessage(failure)}));
    yield* race([
      delay(delayMs),
      take(socketConnected.match),
      waitUntil(state => selectNextMessage(state)?.clientId !== clientId),
    ]);
  }
}

/** Chats lists the unsent messages of a chat that can no longer be opened, so its draft becomes one. */
function* retainLostDraft({payload: planId}: ReturnType<typeof chatAccessLost>): Saga {
  const {i18n} = yield* getServices();
  yield* put(
    messageDraftSubmitted(planId, yield* select(selectNowMs), i18n.t('chat.noLongerAvailable')),
  );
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
    takeEvery(chatAccessLost.match, retainLostDraft),
    drainQueues(),
    deleteUnreferencedPhotos(),
  ]);
}
