import {isPlanLive} from '@nowish/contract';
import {createSelector} from '@reduxjs/toolkit';
import {isCountedAsUnread, type StoredMessage} from '../../types/StoredMessage';
import type {StoredPlan} from '../../types/StoredPlan';
import {selectCurrentMinuteMs} from '../device/selectors';
import {comparePlansByStart, selectPlansById} from '../plans/selectors';
import type {RootState} from '../rootReducer';
import {STABLE_RESULT_OPTIONS} from '../selectorOptions';
import {selectCurrentUserId} from '../session/selectors';
import {EMPTY_HISTORY, mapMessages, type ChatHistory} from './history';
import {applyChange, clearRemovedContent, type MessageChange} from './messageChanges';
import type {ChatListStatus, OpenChat, StoredChat, StoredChatSummary} from './slice';

export interface ChatListItem {
  id: string;
  plan: StoredPlan;
  /** Null from a join until the server's `chats_changed`. */
  summary: StoredChatSummary | null;
  unreadCount: number;
  /** Set on the first item of each section. */
  section?: 'live' | 'earlier';
}

export function selectChatsByPlanId(state: RootState): Record<string, StoredChat> {
  return state.chat.byPlanId;
}

export function selectOpenChat(state: RootState): OpenChat | null {
  return state.chat.openChat;
}

export function selectChatListStatus(state: RootState): ChatListStatus {
  return state.chat.list;
}

export function selectPendingChanges(state: RootState): Record<string, MessageChange> {
  return state.chat.pendingChanges;
}

export function selectChatHistory(state: RootState, planId: string): ChatHistory {
  return state.chat.byPlanId[planId]?.history ?? EMPTY_HISTORY;
}

/** The history with the user's pending reactions and deletions applied. */
export const selectShownHistory = createSelector(
  [selectChatHistory, selectPendingChanges],
  (history, changes) =>
    Object.keys(changes).length === 0
      ? history
      : mapMessages(history, message => {
          const change = changes[message.id];
          return change === undefined
            ? clearRemovedContent(message, messageId => changes[messageId] === 'deleted')
            : applyChange(message, change);
        }),
);

export function findMessage(
  {messages, excerpt}: ChatHistory,
  messageId: string,
): StoredMessage | undefined {
  const hasId = ({id}: StoredMessage): boolean => id === messageId;
  return messages.find(hasId) ?? excerpt?.messages.find(hasId);
}

export function selectChatSummary(state: RootState, planId: string): StoredChatSummary | null {
  return state.chat.byPlanId[planId]?.summary ?? null;
}

export function selectReadSequenceNumber(state: RootState, planId: string): number {
  return state.chat.byPlanId[planId]?.readSequenceNumber ?? 0;
}

/** Counts the held messages exactly. The server's count, which can predate a read, covers the others. */
function getUnreadCount(
  chat: StoredChat | undefined,
  userId: string | null | undefined,
  plan: StoredPlan | undefined,
  maxSequenceNumber = Infinity,
): number {
  if (!chat) return 0;
  const {history, summary, readSequenceNumber} = chat;
  const heldMessages = history.messages.filter(
    message =>
      message.sequenceNumber > readSequenceNumber && message.sequenceNumber <= maxSequenceNumber,
  );
  // A system message reports the host's own action.
  const heldCount = heldMessages.filter(
    message =>
      isCountedAsUnread(message, userId) && !(message.systemEvent && plan?.hostId === userId),
  ).length;
  const lastSequenceNumber = Math.max(
    summary?.lastMessage?.sequenceNumber ?? 0,
    heldMessages.at(-1)?.sequenceNumber ?? 0,
  );
  const maxMissingCount = Math.max(
    0,
    Math.min(lastSequenceNumber, maxSequenceNumber) - readSequenceNumber - heldMessages.length,
  );
  return Math.max(heldCount, Math.min(summary?.unreadCount ?? 0, heldCount + maxMissingCount));
}

export const selectUnreadCount = createSelector(
  [
    (state: RootState, planId: string) => state.chat.byPlanId[planId],
    selectCurrentUserId,
    (state: RootState, planId: string) => selectPlansById(state)[planId],
    (_state: RootState, _planId: string, maxSequenceNumber?: number) => maxSequenceNumber,
  ],
  getUnreadCount,
);

/** Omits muted chats, and one that the user has left: its last event can arrive after `room_revoked`. */
export const selectUnreadMessageCount = createSelector(
  [selectChatsByPlanId, selectCurrentUserId, selectPlansById],
  (chatsByPlanId, userId, plansById) =>
    Object.entries(chatsByPlanId)
      .filter(
        ([planId, {summary}]) => plansById[planId]?.rsvpState === 'going' && !summary?.isMuted,
      )
      .reduce(
        (count, [planId, chat]) => count + getUnreadCount(chat, userId, plansById[planId]),
        0,
      ),
);

export const selectChatPlans = createSelector(
  [selectPlansById],
  plansById =>
    Object.values(plansById)
      .filter(plan => plan.rsvpState === 'going')
      .sort(comparePlansByStart),
  STABLE_RESULT_OPTIONS,
);

function getLastMessageMs({summary}: ChatListItem): number {
  return new Date(summary?.lastMessage?.sentAt ?? 0).getTime();
}

function markSection(
  [firstItem, ...otherItems]: ChatListItem[],
  section: ChatListItem['section'],
): ChatListItem[] {
  return firstItem ? [{...firstItem, section}, ...otherItems] : [];
}

/** Chats of live plans by latest message, then the other loaded chats by latest start. */
export const selectChatListItems = createSelector(
  [selectChatsByPlanId, selectChatPlans, selectCurrentUserId, selectCurrentMinuteMs],
  (chatsByPlanId, plans, userId, nowMs): ChatListItem[] => {
    const items = plans.map(plan => {
      const chat = chatsByPlanId[plan.id];
      return {
        id: plan.id,
        plan,
        summary: chat?.summary ?? null,
        unreadCount: getUnreadCount(chat, userId, plan),
      };
    });
    const liveItems = items
      .filter(({plan}) => isPlanLive(plan, nowMs))
      .sort((first, second) => getLastMessageMs(second) - getLastMessageMs(first));
    const earlierItems = items
      .filter(({plan, summary}) => summary && !isPlanLive(plan, nowMs))
      .reverse();
    return [...markSection(liveItems, 'live'), ...markSection(earlierItems, 'earlier')];
  },
);

export const selectCachedSenderIds = createSelector(
  [selectChatsByPlanId],
  chatsByPlanId => {
    const messages = Object.values(chatsByPlanId).flatMap(({history, summary}) => [
      ...history.messages,
      summary?.lastMessage,
    ]);
    return [...new Set(messages.flatMap(message => message?.senderId ?? []))];
  },
  STABLE_RESULT_OPTIONS,
);
