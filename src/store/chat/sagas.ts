import {LIMITS, SECOND_MS, type Message, type MessageAck} from '@nowish/contract';
import {isAnyOf} from '@reduxjs/toolkit';
import {all, delay, put, select, spawn, takeEvery, takeLatest} from 'typed-redux-saga';
import type {RequestFailure} from '../../types/RequestFailure';
import {getBackoffDelayMs, isRetryableFailure} from '../../utils/retry';
import {selectIsOffline} from '../connectivity/selectors';
import {runRequest} from '../requests/sagas';
import {waitUntil, watchResync, watchSelector, type Saga} from '../sagaEffects';
import {emitSocketEvent} from '../socket/sagas';
import {getServerEventAction} from '../socket/slice';
import {usersReceived} from '../users/slice';
import {fetchChats, fetchMessages, updateChat} from './requests';
import {selectChatHistory, selectOpenChat, selectReadSequenceNumber} from './selectors';
import {chatAccessLost, chatRead, chatSyncSettled, messageReceived} from './slice';

const READ_POSITION_DEBOUNCE_MS = SECOND_MS;

function* receiveMessage(message: Message, isContiguous: boolean): Saga {
  if (message.sender) yield* put(usersReceived([message.sender]));
  yield* put(messageReceived({message, isContiguous}));
}

function* receiveAcknowledgement(ack: MessageAck): Saga {
  if ('message' in ack) yield* receiveMessage(ack.message, false);
}

function* fetchMissedMessages(planId: string): Saga<RequestFailure | undefined> {
  while (true) {
    const {cursor} = yield* select(selectChatHistory, planId);
    const query = cursor === null ? {} : {afterSequenceNumber: cursor, limit: LIMITS.pageSize.max};
    const outcome = yield* runRequest(fetchMessages, {planId, ...query});
    if (outcome.status !== 'succeeded')
      return outcome.status === 'failed' ? outcome.failure : undefined;
    if ((yield* select(selectChatHistory, planId)).cursor === outcome.result.latestSequenceNumber)
      return undefined;
  }
}

/** Joins the room before fetching, so that every message is in a fetched page or in a room event. */
function* synchronizeChat(planId: string): Saga {
  let isCaughtUp = false;
  yield* takeEvery(
    getServerEventAction('message').match,
    function* receiveRoomMessage({payload: message}): Saga {
      if (message.planId === planId) yield* receiveMessage(message, isCaughtUp);
    },
  );
  for (let retryCount = 0; ; retryCount += 1) {
    const join = yield* emitSocketEvent('join_room', {planId});
    const failure = yield* fetchMissedMessages(planId);
    if (failure && !isRetryableFailure(failure)) {
      yield* put(chatAccessLost(planId));
      return;
    }
    isCaughtUp = join.status === 'succeeded' && !failure;
    yield* put(chatSyncSettled(failure));
    if (isCaughtUp) return;
    yield* delay(getBackoffDelayMs(retryCount));
  }
}

function* followOpenChat(planId: string | undefined): Saga {
  if (!planId) return;
  try {
    yield* watchResync(() => synchronizeChat(planId));
  } finally {
    yield* spawn(() => emitSocketEvent('leave_room', {planId}));
  }
}

function* saveReadPosition({payload: {planId, sequenceNumber}}: ReturnType<typeof chatRead>): Saga {
  yield* delay(READ_POSITION_DEBOUNCE_MS);
  yield* waitUntil(state => !selectIsOffline(state));
  if ((yield* select(selectReadSequenceNumber, planId)) !== sequenceNumber) return;
  yield* runRequest(updateChat, {planId, lastReadSequenceNumber: sequenceNumber});
}

function* refreshChats(): Saga {
  yield* runRequest(fetchChats, {});
}

export function* chatSaga(): Saga {
  yield* all([
    watchSelector(state => selectOpenChat(state)?.planId, followOpenChat),
    watchResync(refreshChats),
    takeLatest(
      isAnyOf(getServerEventAction('chats_changed'), getServerEventAction('rsvp_changed')),
      refreshChats,
    ),
    takeEvery(getServerEventAction('message_ack').match, ({payload}) =>
      receiveAcknowledgement(payload),
    ),
    takeEvery(getServerEventAction('room_revoked').match, ({payload}) =>
      put(chatAccessLost(payload.planId)),
    ),
    takeEvery(chatRead.match, saveReadPosition),
  ]);
}
