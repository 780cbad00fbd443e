import {LIMITS, type ChatState, type ChatSummary, type Message, type Page} from '@nowish/contract';
import {all, delay, put, select, spawn, takeEvery, takeLatest} from 'typed-redux-saga';
import type {RequestFailure} from '../../types/RequestFailure';
import {toStoredMessage} from '../../types/StoredMessage';
import {getBackoffDelayMs, isRetryableFailure} from '../../utils/retry';
import {saveReadPosition} from '../chat/sagas';
import {
  selectChatHistory,
  selectChatPlans,
  selectChatsByPlanId,
  selectOpenChat,
} from '../chat/selectors';
import {
  chatAccessLost,
  chatsRequested,
  chatStatesReceived,
  chatSyncSettled,
  messageReceived,
  messageUpdated,
} from '../chat/slice';
import {selectPlan} from '../plans/selectors';
import {pinnedMessageDeleted} from '../plans/slice';
import {api} from '../requests/api';
import {runRequest, runRequestWithRetry} from '../requests/sagas';
import {waitUntil, watchResync, watchSelector, type Saga} from '../sagaEffects';
import {selectDraftsByPlanId} from '../sendQueue/selectors';
import {emitSocketEvent} from '../socket/sagas';
import {takeEveryServerEvent} from './serverEvents';

/** Fetches the messages and the changes after the history's two cursors. */
function* fetchMissedMessages(planId: string): Saga<RequestFailure | undefined> {
  while (true) {
    const {cursor, changeNumber} = yield* select(selectChatHistory, planId);
    const query =
      cursor === null
        ? {}
        : {
            afterSequenceNumber: cursor,
            afterChangeNumber: changeNumber,
            limit: LIMITS.pageSize.max,
          };
    const outcome = yield* runRequest(api.listMessages, {planId, ...query});
    if (outcome.status !== 'succeeded')
      return outcome.status === 'failed' ? outcome.failure : undefined;
    const isRejected = (yield* select(selectChatHistory, planId)).cursor === null;
    if (cursor === null || !(isRejected || outcome.result.hasMore)) return undefined;
  }
}

/** Joins the room before fetching, so that every message is in a fetched page or in a room event. */
function* synchronizeChat(planId: string): Saga {
  let announcedVersion: string | undefined;
  function* receiveMessages(messages: Message[]): Saga {
    for (const message of messages)
      if (message.planId === planId) yield* put(messageReceived(message));
  }
  yield* takeEveryServerEvent('message', message => receiveMessages([message]));
  yield* takeEveryServerEvent('messages', receiveMessages);
  yield* takeEveryServerEvent('chats_changed', ({chats}) => {
    announcedVersion =
      chats.find(chat => chat.planId === planId)?.historyVersion ?? announcedVersion;
  });
  for (let retryCount = 0; ; retryCount += 1) {
    announcedVersion = undefined;
    const join = yield* emitSocketEvent('join_room', {planId});
    const failure = yield* fetchMissedMessages(planId);
    if (failure && !isRetryableFailure(failure)) {
      yield* put(chatAccessLost(planId));
      return;
    }
    yield* put(chatSyncSettled(failure));
    if (join.status === 'succeeded' && !failure)
      yield* waitUntil(
        state =>
          announcedVersion && announcedVersion !== selectChatHistory(state, planId).historyVersion,
      );
    else yield* delay(failure?.retryAfterMs ?? getBackoffDelayMs(retryCount));
  }
}

function* followOpenChat(planId: string | undefined): Saga {
  if (!planId) return;
  try {
    yield* watchResync(() => synchronizeChat(planId), {scope: 'chats', isImmediate: true});
  } finally {
    yield* spawn(() => emitSocketEvent('leave_room', {planId}));
  }
}

/** Drops the chats that the user left, or lost access to, while this device was disconnected. */
function* dropUnlistedChats({items, nextCursor}: Page<ChatSummary>): Saga {
  const listedIds = new Set(items.map(chat => chat.planId));
  const earliestStartAt = (nextCursor && items.at(-1)?.plan.startAt) ?? '';
  const unlistedIds = (yield* select(selectChatPlans))
    .filter(plan => plan.startAt > earliestStartAt && !listedIds.has(plan.id))
    .map(plan => plan.id);
  // The user may have joined one of these plans after the list was read.
  while (unlistedIds.length > 0)
    yield* runRequestWithRetry(api.listPlansByIds, {
      ids: unlistedIds.splice(0, LIMITS.planIdBatchSize).join(','),
    });
  const openPlanId = (yield* select(selectOpenChat))?.planId;
  for (const planId of Object.keys({
    ...(yield* select(selectChatsByPlanId)),
    ...(yield* select(selectDraftsByPlanId)),
  })) {
    if (planId !== openPlanId && (yield* select(selectPlan, planId))?.rsvpState !== 'going')
      yield* put(chatAccessLost(planId));
  }
}

/** Saves a position that was read offline, and clears missed deletions from a closed chat's cache. */
function* reconcileChat({planId, lastRemovalChangeNumber}: ChatState): Saga {
  const {messages, changeNumber} = yield* select(selectChatHistory, planId);
  const isClosed = (yield* select(selectOpenChat))?.planId !== planId;
  if (isClosed && messages.length > 0 && changeNumber < lastRemovalChangeNumber)
    yield* fetchMissedMessages(planId);
  yield* saveReadPosition(planId);
}

function* fetchChats(query: {cursor?: string}): Saga {
  const outcome = yield* runRequestWithRetry(api.listChats, query);
  if (outcome.status !== 'succeeded') return;
  if (!query.cursor) yield* dropUnlistedChats(outcome.result);
  for (const chat of outcome.result.items) yield* reconcileChat(chat);
}

function* clearDeletedPin({payload: message}: ReturnType<typeof messageUpdated>): Saga {
  const pinnedId = (yield* select(selectPlan, message.planId))?.pinnedMessage?.id;
  if (message.messageType === 'removed' && message.id === pinnedId)
    yield* put(pinnedMessageDeleted(message.planId));
}

export function* chatSyncSaga(): Saga {
  yield* all([
    watchSelector(state => selectOpenChat(state)?.planId, followOpenChat),
    watchResync(
      () =>
        all([fetchChats({}), takeLatest(chatsRequested.match, ({payload}) => fetchChats(payload))]),
      {scope: 'chats'},
    ),
    takeEveryServerEvent('chats_changed', ({chats}) => put(chatStatesReceived(chats))),
    takeEveryServerEvent('message_updated', message =>
      put(messageUpdated(toStoredMessage(message))),
    ),
    takeEveryServerEvent('message_ack', function* receiveAcknowledgement(ack): Saga {
      if ('message' in ack) yield* put(messageReceived(ack.message));
    }),
    takeEvery(messageUpdated.match, clearDeletedPin),
    takeEveryServerEvent('room_revoked', ({planId}) => put(chatAccessLost(planId))),
  ]);
}
