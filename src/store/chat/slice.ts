import {chatSummarySchema, type ChatSummary, type Message, type Page} from '@nowish/contract';
import {createSlice, current, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import type {RequestFailure} from '../../types/RequestFailure';
import {storedMessageSchema} from '../../types/StoredMessage';
import {declareAccountSlice} from '../persistence/sliceDeclaration';
import {
  applyMessage,
  applyPage,
  chatHistorySchema,
  EMPTY_HISTORY,
  toStoredMessage,
  trimHistory,
  type ChatHistory,
} from './history';
import {api} from '../requests/api';

const MAX_STORED_CHAT_COUNT = 25;

const storedSummarySchema = chatSummarySchema
  .pick({unreadCount: true, isMuted: true})
  .extend({lastMessage: storedMessageSchema.nullable(), planStartAt: z.string()});
export type StoredChatSummary = z.infer<typeof storedSummarySchema>;

const storedChatSchema = z.object({
  history: chatHistorySchema,
  summary: storedSummarySchema.nullable(),
  /** The latest position read on this device, which the server may not have yet. */
  readSequenceNumber: z.number(),
});
export type StoredChat = z.infer<typeof storedChatSchema>;

export interface OpenChat {
  planId: string;
  isAccessLost?: boolean;
  /** Why the latest fetch of missed messages failed. */
  failure?: RequestFailure;
}

interface ChatState {
  byPlanId: Record<string, StoredChat>;
  openChat: OpenChat | null;
}

const initialState: ChatState = {byPlanId: {}, openChat: null};

function getChat(state: ChatState, planId: string): StoredChat {
  return (state.byPlanId[planId] ??= {
    history: EMPTY_HISTORY,
    summary: null,
    readSequenceNumber: 0,
  });
}

function updateHistory(
  state: ChatState,
  planId: string,
  update: (history: ChatHistory) => ChatHistory,
): void {
  const history = update(current(state).byPlanId[planId]?.history ?? EMPTY_HISTORY);
  getChat(state, planId).history = history;
}

function mergeSummary(
  state: ChatState,
  {plan, lastMessage, unreadCount, isMuted, historyVersion}: ChatSummary,
): void {
  const chat = getChat(state, plan.id);
  const isRead = chat.readSequenceNumber >= (lastMessage?.sequenceNumber ?? 0);
  chat.summary = {
    lastMessage: lastMessage && toStoredMessage(lastMessage),
    unreadCount: isRead ? 0 : unreadCount,
    isMuted,
    planStartAt: plan.startAt,
  };
  // The open chat replaces its own history, without showing an empty list in between.
  const isAltered =
    chat.history.historyVersion !== null && chat.history.historyVersion !== historyVersion;
  if (isAltered && state.openChat?.planId !== plan.id) chat.history = EMPTY_HISTORY;
}

/** Removes the chats that belong on the first page of the list but are absent from it. */
function removeUnlistedChats(state: ChatState, {items, nextCursor}: Page<ChatSummary>): void {
  const retainedIds = new Set([state.openChat?.planId, ...items.map(({plan}) => plan.id)]);
  const earliestStartAt = (nextCursor && items.at(-1)?.plan.startAt) ?? '';
  for (const [planId, {summary}] of Object.entries(state.byPlanId)) {
    if (summary && summary.planStartAt > earliestStartAt && !retainedIds.has(planId))
      delete state.byPlanId[planId];
  }
}

/** Retains the recent messages of the chats whose plans start latest. */
function trimChats(chatsByPlanId: ChatState['byPlanId']): ChatState['byPlanId'] {
  const getStartMs = ({summary}: StoredChat): number =>
    summary ? Date.parse(summary.planStartAt) : Number.MAX_SAFE_INTEGER;
  return Object.fromEntries(
    Object.entries(chatsByPlanId)
      .sort(([, first], [, second]) => getStartMs(second) - getStartMs(first))
      .slice(0, MAX_STORED_CHAT_COUNT)
      .map(([planId, chat]) => [planId, {...chat, history: trimHistory(chat.history)}]),
  );
}

const slice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    chatFocused(state, {payload: planId}: PayloadAction<string>) {
      state.openChat = {planId};
    },
    chatBlurred(state, {payload: planId}: PayloadAction<string>) {
      if (state.openChat?.planId === planId) state.openChat = null;
    },
    chatUnmounted(state, {payload: planId}: PayloadAction<string>) {
      if (planId in state.byPlanId) updateHistory(state, planId, trimHistory);
    },
    chatSyncSettled(state, {payload: failure}: PayloadAction<RequestFailure | undefined>) {
      if (state.openChat) state.openChat.failure = failure;
    },
    chatAccessLost(state, {payload: planId}: PayloadAction<string>) {
      delete state.byPlanId[planId];
      if (state.openChat?.planId === planId) state.openChat.isAccessLost = true;
    },
    chatRead(state, {payload}: PayloadAction<{planId: string; sequenceNumber: number}>) {
      const chat = getChat(state, payload.planId);
      chat.readSequenceNumber = payload.sequenceNumber;
      if (chat.summary) chat.summary.unreadCount = 0;
    },
    messageReceived(
      state,
      {payload: {message, isContiguous}}: PayloadAction<{message: Message; isContiguous: boolean}>,
    ) {
      updateHistory(state, message.planId, history => applyMessage(history, message, isContiguous));
    },
  },
  extraReducers: builder =>
    builder
      .addCase(api.listMessages.succeeded, (state, {payload: {args, result}}) => {
        updateHistory(state, args.planId, history => applyPage(history, args, result));
      })
      .addCase(api.listChats.succeeded, (state, {payload: {args, result}}) => {
        if (!args.cursor) removeUnlistedChats(state, result);
        for (const summary of result.items) mergeSummary(state, summary);
      })
      .addCase(api.updateChat.succeeded, (state, {payload: {args}}) => {
        const summary = state.byPlanId[args.planId]?.summary;
        if (summary) summary.isMuted = args.isMuted ?? summary.isMuted;
      }),
});

export const {
  chatFocused,
  chatBlurred,
  chatUnmounted,
  chatSyncSettled,
  chatAccessLost,
  chatRead,
  messageReceived,
} = slice.actions;

export default declareAccountSlice(slice, {
  version: 1,
  schema: z.object({byPlanId: z.record(z.string(), storedChatSchema)}),
  trim: ({byPlanId}) => ({byPlanId: trimChats(byPlanId)}),
});
