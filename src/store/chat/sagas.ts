import {LIMITS, SECOND_MS, type Message, type MessageAck} from '@nowish/contract';
import {isAnyOf} from '@reduxjs/toolkit';
import {all, delay, put, select, spawn, take, takeEvery} from 'typed-redux-saga';
import type {RequestFailure} from '../../types/RequestFailure';
import {getBackoffDelayMs, isRetryableFailure} from '../../utils/retry';
import {runRequest, runRequestWithRetry} from '../requests/sagas';
import {
  delayWhileForeground,
  repeatOnAction,
  watchResync,
  watchSelector,
  type Saga,
} from '../sagaEffects';
import {emitSocketEvent} from '../socket/sagas';
import {getServerEventAction} from '../socket/slice';
import {entitiesReceived} from '../requests/entities';
import {api} from '../requests/api';
import {selectChatHistory, selectOpenChat, selectReadSequenceNumber} from './selectors';
import {chatAccessLost, chatRead, chatSyncSettled, messageReceived} from './slice';

const READ_POSITION_DEBOUNCE_MS = SECOND_MS;

function* receiveMessage(message: Message, isContiguous: boolean): Saga {
  yield* put(entitiesReceived(message));
  yield* put(messageReceived({message, isContiguous}));
}

function* receiveAcknowledgement(ack: MessageAck): Saga {
  if ('message' in ack) yield* receiveMessage(ack.message, false);
}

function* fetchMissedMessages(planId: string): Saga<RequestFailure | undefined> {
  while (true) {
    const {cursor} = yield* select(selectChatHistory, planId);
    const query = cursor === null ? {} : {afterSequenceNumber: cursor, limit: LIMITS.pageSize.max};
    const outcome = yield* runRequest(api.listMessages, {planId, ...query});
    if (outcome.status !== 'succeeded')
      return outcome.status === 'failed' ? outcome.failure : undefined;
    if ((yield* select(selectChatHistory, planId)).cursor === outcome.result.latestSequenceNumber)
      return undefined;
  }
}

/** Joins the room before fetching, so that every message is in a fetched page or in a room event. */
function* synchronizeChat(planId: string): Saga {
  let isSynchronized = false;
  yield* takeEvery(
    getServerEventAction('message').match,
    function* receiveRoomMessage({payload: message}): Saga {
      if (message.planId === planId) yield* receiveMessage(message, isSynchronized);
    },
  );
  for (let retryCount = 0; ; retryCount += 1) {
    const join = yield* emitSocketEvent('join_room', {planId});
    const failure = yield* fetchMissedMessages(planId);
    if (failure && !isRetryableFailure(failure)) {
      yield* put(chatAccessLost(planId));
      return;
    }
    isSynchronized = join.status === 'succeeded' && !failure;
    yield* put(chatSyncSettled(failure));
    if (isSynchronized) return;
    yield* delay(getBackoffDelayMs(retryCount));
  }
}

function* followOpenChat(planId: string | undefined): Saga {
  if (!planId) return;
  try {
    yield* watchResync(() => synchronizeChat(planId), {isImmediate: true});
  } finally {
    yield* spawn(() => emitSocketEvent('leave_room', {planId}));
  }
}

function* saveReadPosition({payload: {planId, sequenceNumber}}: ReturnType<typeof chatRead>): Saga {
  // In the background, an unsaved position would cause a mail about read messages.
  yield* delayWhileForeground(READ_POSITION_DEBOUNCE_MS);
  if ((yield* select(selectReadSequenceNumber, planId)) !== sequenceNumber) return;
  yield* runRequestWithRetry(api.updateChat, {planId, lastReadSequenceNumber: sequenceNumber});
}

/** Saves the read positions that an earlier process recorded but could not send. */
function* saveRestoredReadPositions(): Saga {
  const {payload} = yield* take(api.listChats.succeeded.match);
  for (const {plan, lastMessage, unreadCount} of payload.result.items) {
    const lastReadSequenceNumber = yield* select(selectReadSequenceNumber, plan.id);
    if (
      unreadCount > 0 &&
      lastMessage &&
      lastReadSequenceNumber > lastMessage.sequenceNumber - unreadCount
    )
      yield* runRequestWithRetry(api.updateChat, {planId: plan.id, lastReadSequenceNumber});
  }
}

function refreshChats(): Saga {
  return repeatOnAction(
    isAnyOf(getServerEventAction('chats_changed'), getServerEventAction('rsvp_changed')),
    () => runRequestWithRetry(api.listChats, {}),
  );
}

export function* chatSaga(): Saga {
  yield* all([
    watchSelector(state => selectOpenChat(state)?.planId, followOpenChat),
    watchResync(refreshChats),
    saveRestoredReadPositions(),
    takeEvery(getServerEventAction('message_ack').match, ({payload}) =>
      receiveAcknowledgement(payload),
    ),
    takeEvery(getServerEventAction('room_revoked').match, ({payload}) =>
      put(chatAccessLost(payload.planId)),
    ),
    takeEvery(chatRead.match, saveReadPosition),
  ]);
}
