import {addToMultimap} from '../collections';
import {findReaderIds} from '../modules/chat/chatQueries';
import {findChatStates, serializeChatState, type ChatStateRow} from '../modules/chat/chatStates';
import {getMessageVariantKey} from '../modules/messages/messageView';
import {emitByVariant} from './chatBroadcast';
import type {DeliveryContext} from './delivery';
import {getUserSockets, isUserConnected} from './sockets';
import {spreadSends} from './spreadSends';

/** A chat's entry in the chats list changed. */
export interface ChatChange {
  planId: string;
  /** Limits the change to this attendee. */
  userId?: string;
  /** Limits the change to attendees who can see this message or a later one. */
  firstSequenceNumber?: number;
}

async function findChangedStates(
  {database, io}: DeliveryContext,
  changes: ChatChange[],
): Promise<ChatStateRow[]> {
  const userIdsByPlanId = new Map<string, Set<string>>();
  const firstNumbersByPlanId = new Map<string, number>();
  const getFirstNumber = (planId: string): number => firstNumbersByPlanId.get(planId) ?? Infinity;
  for (const {planId, userId, firstSequenceNumber = 0} of changes) {
    if (userId) addToMultimap(userIdsByPlanId, planId, userId);
    else firstNumbersByPlanId.set(planId, Math.min(firstSequenceNumber, getFirstNumber(planId)));
  }
  const readerIdsByPlanId = await findReaderIds(database, [...firstNumbersByPlanId.keys()]);
  const audiences = [...new Map([...userIdsByPlanId, ...readerIdsByPlanId])]
    .map(([planId, userIds]) => ({
      planId,
      userIds: [...userIds].filter(userId => isUserConnected(io, userId)),
    }))
    .filter(({userIds}) => userIds.length > 0);
  return (await findChatStates(database, audiences)).filter(
    ({planId, userId, lastMessage}) =>
      userIdsByPlanId.get(planId)?.has(userId) ||
      (lastMessage?.sequenceNumber ?? 0) >= getFirstNumber(planId),
  );
}

function getStateVariantKey({userId, lastMessage, ...state}: ChatStateRow): string {
  return [
    ...Object.values(state),
    lastMessage?.id,
    lastMessage && getMessageVariantKey(lastMessage, userId),
  ].join();
}

/** Emits one `chats_changed` per user, with three queries whatever the number of messages and users. */
export async function deliverChatStates(
  context: DeliveryContext,
  changes: ChatChange[],
  resyncedUserIds: ReadonlySet<string>,
): Promise<void> {
  const {config, flushSignal, io} = context;
  const statesByUserId = new Map<string, Set<ChatStateRow>>();
  for (const state of await findChangedStates(context, changes))
    addToMultimap(statesByUserId, state.userId, state);
  const getStates = (userId: string): ChatStateRow[] => [...(statesByUserId.get(userId) ?? [])];

  await spreadSends(
    [...statesByUserId.keys()],
    userIds =>
      emitByVariant(
        io,
        getUserSockets(
          io,
          userIds.filter(userId => !resyncedUserIds.has(userId)),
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
