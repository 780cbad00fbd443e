import {SECOND_MS} from '@nowish/contract';
import {addToMultimap} from '../collections';
import {findReaderIds} from '../modules/chat/chatQueries';
import {findChatStates, serializeChatState, type ChatStateRow} from '../modules/chat/chatStates';
import {getMessageVariantKey} from '../modules/messages/messageView';
import {emitByVariant} from './chatBroadcast';
import type {DeliveryContext, DeliveryQueue} from './delivery';
import {getUserSockets, isUserConnected} from './sockets';
import {spreadSends} from './spreadSends';

/** Each message changes every attendee's chats list. More connected attendees than this get it in a paced fan-out. */
export const MAX_IMMEDIATE_READER_COUNT = 200;
/** For 5,000 attendees, so 250 a second. */
const PACING_DURATION_MS = 20 * SECOND_MS;

/** A chat's entry in the chats list changed. */
export interface ChatChange {
  planId: string;
  /** Limits the change to this attendee. */
  userId?: string;
  /** Limits the change to attendees who can see this message or a later one. */
  firstSequenceNumber?: number;
}

interface ChatStateDelivery extends DeliveryQueue<ChatChange> {
  /** Discards the users' states that have been read and not yet sent, which a block may outdate. */
  discardUnsentStates(userIds: string[]): void;
}

function getChangeKey({planId, userId}: ChatChange): string {
  return `${planId}:${userId}`;
}

/** Keeps the least limited change of each chat and user. */
function mergeChanges(changes: ChatChange[]): Map<string, ChatChange> {
  const changesByKey = new Map<string, ChatChange>();
  for (const change of changes) {
    const key = getChangeKey(change);
    const keptChange = changesByKey.get(key);
    if (!keptChange || (change.firstSequenceNumber ?? 0) < (keptChange.firstSequenceNumber ?? 0))
      changesByKey.set(key, change);
  }
  return changesByKey;
}

/** Returns the states that `userChanges`, each of which has a `userId`, have changed. */
async function findChangedStates(
  {database}: DeliveryContext,
  userChanges: ChatChange[],
): Promise<ChatStateRow[]> {
  const changesByKey = mergeChanges(userChanges);
  const userIdsByPlanId = new Map<string, Set<string>>();
  for (const {planId, userId} of userChanges)
    if (userId) addToMultimap(userIdsByPlanId, planId, userId);
  const audiences = [...userIdsByPlanId].map(([planId, [...userIds]]) => ({planId, userIds}));
  return (await findChatStates(database, audiences)).filter(
    state =>
      (state.lastMessage?.sequenceNumber ?? 0) >=
      (changesByKey.get(getChangeKey(state))?.firstSequenceNumber ?? 0),
  );
}

function getStateVariantKey({userId, lastMessage, ...state}: ChatStateRow): string {
  return [
    ...Object.values(state),
    lastMessage?.id,
    lastMessage && getMessageVariantKey(lastMessage, userId),
  ].join();
}

/** Emits one `chats_changed` per user and batch, with three queries whatever its size. */
export function createChatStateDelivery(context: DeliveryContext): ChatStateDelivery {
  const {config, database, flushSignal, io, createQueue} = context;
  let discardedUserIds: Set<string> | null = null;

  /** Returns a change for each connected user, apart from those that it leaves to a paced fan-out. */
  async function expandChanges(changes: ChatChange[]): Promise<ChatChange[]> {
    const chatChanges = [...mergeChanges(changes.filter(({userId}) => !userId)).values()];
    const readerIdsByPlanId = await findReaderIds(
      database,
      chatChanges.map(({planId}) => planId),
    );
    const userChanges = changes.filter(({userId}) => userId && isUserConnected(io, userId));
    for (const {planId, firstSequenceNumber} of chatChanges) {
      const readerChanges = [...(readerIdsByPlanId.get(planId) ?? [])]
        .filter(userId => isUserConnected(io, userId))
        .map(userId => ({planId, userId, firstSequenceNumber}));
      if (readerChanges.length > MAX_IMMEDIATE_READER_COUNT)
        readerChanges.forEach(pacedFanOuts.push);
      else userChanges.push(...readerChanges);
    }
    return userChanges;
  }

  async function deliverStates(changes: ChatChange[]): Promise<void> {
    const statesByUserId = new Map<string, Set<ChatStateRow>>();
    for (const state of await findChangedStates(context, await expandChanges(changes)))
      addToMultimap(statesByUserId, state.userId, state);
    const getStates = (userId: string): ChatStateRow[] => [...(statesByUserId.get(userId) ?? [])];

    await spreadSends(
      [...statesByUserId.keys()],
      userIds =>
        emitByVariant(
          io,
          getUserSockets(
            io,
            userIds.filter(userId => !discardedUserIds?.has(userId)),
          ),
          ({data}) => getStates(data.userId).map(getStateVariantKey).join(),
          (broadcast, {data}) => {
            const chats = getStates(data.userId).map(state => serializeChatState(config, state));
            broadcast.emit('chats_changed', {planIds: chats.map(chat => chat.planId), chats});
          },
        ),
      {flushSignal},
    );
  }

  const {push} = createQueue<ChatChange>({
    scope: 'chats',
    intervalMs: SECOND_MS,
    processBatch(changes) {
      discardedUserIds = new Set();
      return deliverStates(changes).finally(() => (discardedUserIds = null));
    },
  });
  // It paces only the changes, so each state is read just before it is sent.
  const pacedFanOuts = createQueue<ChatChange>({
    scope: 'chats',
    processBatch: changes =>
      spreadSends([...mergeChanges(changes).values()], chunk => chunk.forEach(push), {
        flushSignal,
        maxDurationMs: PACING_DURATION_MS,
      }),
  });

  return {push, discardUnsentStates: userIds => userIds.forEach(id => discardedUserIds?.add(id))};
}
