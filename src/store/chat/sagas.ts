import type {MessageParams} from '@nowish/contract';
import {all, put, race, select, takeEvery} from 'typed-redux-saga';
import {getFailureMessage} from '../../utils/failureMessage';
import {getFirstSaveDelayMs, SAVE_INTERVAL_MS} from '../../utils/readPositionDelay';
import {noticeShown} from '../notices/slice';
import {selectPlan} from '../plans/selectors';
import {api} from '../requests/api';
import type {RequestOutcome} from '../requests/createRequest';
import {runRequest, runRequestWithRetry} from '../requests/sagas';
import {delayWhileForeground, getServices, waitUntil, type Saga} from '../sagaEffects';
import {selectCurrentUserId} from '../session/selectors';
import {applyChange, isChangeApplied, type MessageChange} from './messageChanges';
import {
  findMessage,
  selectChatHistory,
  selectChatsByPlanId,
  selectOpenChat,
  selectPendingChanges,
} from './selectors';
import {
  chatRead,
  messageReceived,
  messageReceivedWhileOpening,
  messageChangeRequested,
  messageChangeSettled,
  messageUpdated,
} from './slice';

/** Returns a function that runs a saga unless it is already running one for the same key. */
function createExclusiveRunner(): (key: string, saga: () => Saga) => Saga {
  const runningKeys = new Set<string>();
  return function* runExclusively(key, saga): Saga {
    if (runningKeys.has(key)) return;
    runningKeys.add(key);
    yield* saga();
    runningKeys.delete(key);
  };
}

/** Returns whether there was an unsaved position and the server has accepted it. */
export function* saveReadPosition(planId: string): Saga<boolean> {
  const {readSequenceNumber = 0, savedSequenceNumber = 0} =
    (yield* select(selectChatsByPlanId))[planId] ?? {};
  if (readSequenceNumber <= savedSequenceNumber) return false;
  const outcome = yield* runRequestWithRetry(api.updateChat, {
    planId,
    lastReadSequenceNumber: readSequenceNumber,
  });
  return outcome.status === 'succeeded';
}

/** Leaving the chat or the app saves at once: an unsaved position would cause mail about read messages. */
function* throttleReadPosition(planId: string): Saga {
  let delayMs = getFirstSaveDelayMs((yield* select(selectPlan, planId))?.goingCount ?? 0);
  do {
    yield* race([
      delayWhileForeground(delayMs),
      waitUntil(state => selectOpenChat(state)?.planId !== planId),
    ]);
    delayMs = SAVE_INTERVAL_MS;
  } while (yield* saveReadPosition(planId));
}

function sendChange(params: MessageParams, change: MessageChange): Saga<RequestOutcome<void>> {
  if (change === 'deleted') return runRequest(api.deleteMessage, params);
  return change
    ? runRequest(api.setReaction, {...params, emoji: change})
    : runRequest(api.removeReaction, params);
}

/** Sends a message's pending changes one at a time, so that the last one that the user made wins. */
function* sendPendingChanges({planId, messageId}: MessageParams): Saga {
  const {i18n} = yield* getServices();
  while (true) {
    const change = (yield* select(selectPendingChanges))[messageId];
    if (change === undefined) return;
    const message = findMessage(yield* select(selectChatHistory, planId), messageId);
    const outcome = yield* sendChange({planId, messageId}, change);
    const acceptedMessage = outcome.status === 'succeeded' ? message : undefined;
    if (acceptedMessage && change === 'deleted')
      yield* put(messageUpdated(applyChange(acceptedMessage, change)));
    yield* put(messageChangeSettled({planId, messageId, change, acceptedMessage}));
    if (outcome.status !== 'failed') continue;
    // The response can be lost after the change's event has arrived.
    const currentMessage = findMessage(yield* select(selectChatHistory, planId), messageId);
    if (currentMessage && isChangeApplied(currentMessage, change)) continue;
    const reason = getFailureMessage(outcome.failure);
    yield* put(
      noticeShown({
        message: i18n.t(change === 'deleted' ? 'chat.deletionFailed' : 'chat.reactionFailed', {
          reason,
        }),
      }),
    );
  }
}

/** Skips an own message, because a repeated acknowledgement can name one from before the opening. */
function* detectMessageWhileOpening({payload: message}: ReturnType<typeof messageReceived>): Saga {
  const openingSequenceNumber = (yield* select(selectOpenChat))?.openingSequenceNumber ?? Infinity;
  if (
    message.sequenceNumber <= openingSequenceNumber &&
    message.senderId !== (yield* select(selectCurrentUserId))
  )
    yield* put(messageReceivedWhileOpening(message));
}

export function* chatSaga(): Saga {
  const runExclusively = createExclusiveRunner();
  yield* all([
    takeEvery(chatRead.match, ({payload: {planId}}) =>
      runExclusively(planId, () => throttleReadPosition(planId)),
    ),
    takeEvery(messageReceived.match, detectMessageWhileOpening),
    takeEvery(messageChangeRequested.match, ({payload}) =>
      runExclusively(payload.messageId, () => sendPendingChanges(payload)),
    ),
  ]);
}
