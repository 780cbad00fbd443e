import {getPlanStartMs, isPlanLive} from '@nowish/contract';
import {createSelector} from '@reduxjs/toolkit';
import type {StoredPlan} from '../../types/StoredPlan';
import {selectCurrentMinuteMs} from '../device/selectors';
import {selectPlansById} from '../plans/selectors';
import type {RootState} from '../rootReducer';
import {STABLE_RESULT_OPTIONS} from '../selectorOptions';
import {EMPTY_HISTORY, type ChatHistory} from './history';
import type {OpenChat, StoredChat, StoredChatSummary} from './slice';

export interface ChatListItem {
  id: string;
  plan: StoredPlan;
  summary: StoredChatSummary;
  /** Set on the first item of each section. */
  section?: 'live' | 'earlier';
}

function selectChatsByPlanId(state: RootState): Record<string, StoredChat> {
  return state.chat.byPlanId;
}

export function selectOpenChat(state: RootState): OpenChat | null {
  return state.chat.openChat;
}

export function selectChatHistory(state: RootState, planId: string): ChatHistory {
  return state.chat.byPlanId[planId]?.history ?? EMPTY_HISTORY;
}

export function selectChatSummary(state: RootState, planId: string): StoredChatSummary | null {
  return state.chat.byPlanId[planId]?.summary ?? null;
}

export function selectReadSequenceNumber(state: RootState, planId: string): number {
  return state.chat.byPlanId[planId]?.readSequenceNumber ?? 0;
}

/** The unread messages of all chats that are not muted. */
export const selectUnreadMessageCount = createSelector([selectChatsByPlanId], chatsByPlanId =>
  Object.values(chatsByPlanId).reduce(
    (count, {summary}) => count + (summary && !summary.isMuted ? summary.unreadCount : 0),
    0,
  ),
);

function getLastMessageMs({summary}: ChatListItem): number {
  return new Date(summary.lastMessage?.sentAt ?? 0).getTime();
}

function markSection(
  [firstItem, ...otherItems]: ChatListItem[],
  section: ChatListItem['section'],
): ChatListItem[] {
  return firstItem ? [{...firstItem, section}, ...otherItems] : [];
}

/** Chats of live plans by latest message, then the other chats by latest start. */
export const selectChatListItems = createSelector(
  [selectChatsByPlanId, selectPlansById, selectCurrentMinuteMs],
  (chatsByPlanId, plansById, nowMs): ChatListItem[] => {
    const items = Object.entries(chatsByPlanId)
      .flatMap(([id, {summary}]) => {
        const plan = plansById[id];
        return plan && summary ? {id, plan, summary} : [];
      })
      .sort((first, second) => getPlanStartMs(first.plan) - getPlanStartMs(second.plan));
    const liveItems = items
      .filter(({plan}) => isPlanLive(plan, nowMs))
      .sort((first, second) => getLastMessageMs(second) - getLastMessageMs(first));
    const earlierItems = items.filter(({plan}) => !isPlanLive(plan, nowMs)).reverse();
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
