import {chatStateSchema, type ChatState, type Message, type MessageParams} from '@nowish/contract';
import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import type {RequestFailure} from '../../types/RequestFailure';
import {storedMessageSchema, toStoredMessage, type StoredMessage} from '../../types/StoredMessage';
import {resyncRequested} from '../lifecycleActions';
import {declareAccountSlice} from '../persistence/sliceDeclaration';
import {api} from '../requests/api';
import {
  applyMessage,
  applyPage,
  applyUpdates,
  chatHistorySchema,
  EMPTY_HISTORY,
  mapMessages,
  trimHistory,
  type ChatHistory,
} from './history';
import {applyChange, clearRemovedContent, type MessageChange} from './messageChanges';

const MAX_STORED_CHAT_COUNT = 25;

const storedSummarySchema = chatStateSchema
  .pick({unreadCount: true, isMuted: true})
  .extend({lastMessage: storedMessageSchema.nullable()});
export type StoredChatSummary = z.infer<typeof storedSummarySchema>;

const storedChatSchema = z.object({
  history: chatHistorySchema,
  summary: storedSummarySchema.nullable(),
  /** The latest position that the user has read, on any device. */
  readSequenceNumber: z.number(),
});

export interface StoredChat extends z.infer<typeof storedChatSchema> {
  history: ChatHistory;
  /** The read position that the server is known to have. */
  savedSequenceNumber?: number;
}

export interface OpenChat {
  planId: string;
  isAccessLost?: boolean;
  /** True once a fetch of missed messages has succeeded or failed. */
  isSettled?: boolean;
  /** The chat's last message at its opening. Undefined until a page or a room event arrives. */
  openingSequenceNumber?: number;
  /** Why the latest fetch of missed messages failed. */
  failure?: RequestFailure;
}

export interface ChatListStatus {
  /** Undefined until the first page has loaded. */
  nextCursor?: string | null;
  isFetching: boolean;
  failure?: RequestFailure;
}

interface ChatSliceState {
  byPlanId: Record<string, StoredChat>;
  summaryVersionsByPlanId: Record<string, number>;
  /** By message id. They are shown over the stored messages until the server has answered. */
  pendingChanges: Record<string, MessageChange>;
  openChat: OpenChat | null;
  list: ChatListStatus;
}

type ChangePayload = MessageParams & {change: MessageChange};

const initialState: ChatSliceState = {
  byPlanId: {},
  summaryVersionsByPlanId: {},
  pendingChanges: {},
  openChat: null,
  list: {isFetching: true},
};

function getChat(state: ChatSliceState, planId: string): StoredChat {
  return (state.byPlanId[planId] ??= {
    history: EMPTY_HISTORY,
    summary: null,
    readSequenceNumber: 0,
  });
}

/** `update` receives the history from before this action, which is a plain object and not a draft. */
function updateHistory(
  state: ChatSliceState,
  planId: string,
  update: (history: ChatHistory) => ChatHistory,
): void {
  getChat(state, planId).history = update(
    original(state)?.byPlanId[planId]?.history ?? EMPTY_HISTORY,
  );
}

function mergeSavedPosition(chat: StoredChat, sequenceNumber: number): void {
  chat.savedSequenceNumber = Math.max(chat.savedSequenceNumber ?? 0, sequenceNumber);
  chat.readSequenceNumber = Math.max(chat.readSequenceNumber, sequenceNumber);
}

function limitOpeningSequenceNumber(
  {openChat}: ChatSliceState,
  planId: string,
  sequenceNumber: number,
): void {
  if (openChat?.planId === planId && sequenceNumber < (openChat.openingSequenceNumber ?? Infinity))
    openChat.openingSequenceNumber = sequenceNumber;
}

function mergeChatState(state: ChatSliceState, chatState: ChatState): void {
  const {planId, version, lastMessage, unreadCount, isMuted, historyVersion} = chatState;
  if (version < (state.summaryVersionsByPlanId[planId] ?? 0)) return;
  state.summaryVersionsByPlanId[planId] = version;
  const chat = getChat(state, planId);
  chat.summary = {lastMessage: lastMessage && toStoredMessage(lastMessage), unreadCount, isMuted};
  mergeSavedPosition(chat, chatState.lastReadSequenceNumber);
  // The open chat replaces its own history, without showing an empty list in between.
  if (chat.history.historyVersion !== historyVersion && state.openChat?.planId !== planId)
    chat.history = EMPTY_HISTORY;
}

/** Retains the recent messages of the chats that were active last. */
function trimChats(chatsByPlanId: ChatSliceState['byPlanId']): ChatSliceState['byPlanId'] {
  const getActivityMs = ({summary, history}: StoredChat): number =>
    new Date((summary?.lastMessage ?? history.messages.at(-1))?.sentAt ?? 0).getTime();
  return Object.fromEntries(
    Object.entries(chatsByPlanId)
      .sort(([, first], [, second]) => getActivityMs(second) - getActivityMs(first))
      .slice(0, MAX_STORED_CHAT_COUNT)
      .map(([planId, {history, summary, readSequenceNumber}]) => [
        planId,
        {history: trimHistory(history), summary, readSequenceNumber},
      ]),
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
      if (state.openChat) Object.assign(state.openChat, {isSettled: true, failure});
    },
    chatAccessLost(state, {payload: planId}: PayloadAction<string>) {
      delete state.byPlanId[planId];
      if (state.openChat?.planId === planId) state.openChat.isAccessLost = true;
    },
    chatRead(state, {payload}: PayloadAction<{planId: string; sequenceNumber: number}>) {
      getChat(state, payload.planId).readSequenceNumber = payload.sequenceNumber;
    },
    chatsRequested: {
      prepare: (payload: {cursor?: string}) => ({payload}),
      reducer(state) {
        state.list.isFetching = true;
      },
    },
    chatStatesReceived(state, {payload: chatStates}: PayloadAction<ChatState[]>) {
      for (const chatState of chatStates) mergeChatState(state, chatState);
    },
    excerptClosed(state, {payload: planId}: PayloadAction<string>) {
      delete state.byPlanId[planId]?.history.excerpt;
    },
    messageReceived(state, {payload: message}: PayloadAction<Message>) {
      updateHistory(state, message.planId, history => applyMessage(history, message));
    },
    messageReceivedWhileOpening(state, {payload: message}: PayloadAction<Message>) {
      limitOpeningSequenceNumber(state, message.planId, message.sequenceNumber - 1);
    },
    messageUpdated(state, {payload: message}: PayloadAction<StoredMessage>) {
      updateHistory(state, message.planId, history => applyUpdates(history, [message]));
      const {summary} = getChat(state, message.planId);
      if (summary?.lastMessage && message.messageType === 'removed')
        summary.lastMessage = clearRemovedContent(summary.lastMessage, id => id === message.id);
    },
    messageChangeRequested(state, {payload}: PayloadAction<ChangePayload>) {
      state.pendingChanges[payload.messageId] = payload.change;
    },
    /** `acceptedMessage` is the message as it was held before a change that the server accepted. */
    messageChangeSettled(
      state,
      {
        payload: {planId, messageId, change, acceptedMessage},
      }: PayloadAction<ChangePayload & {acceptedMessage?: StoredMessage}>,
    ) {
      if (state.pendingChanges[messageId] === change) delete state.pendingChanges[messageId];
      if (!acceptedMessage) return;
      // A message that was updated meanwhile may already have a later change from another device.
      updateHistory(state, planId, history =>
        mapMessages(history, message =>
          message === acceptedMessage ? applyChange(message, change) : message,
        ),
      );
    },
  },
  extraReducers: builder =>
    builder
      // Versions start lower again when the server is restored from a backup.
      .addCase(resyncRequested, (state, {payload: scopes}) => {
        if (scopes.includes('chats')) state.summaryVersionsByPlanId = {};
      })
      .addCase(api.listMessages.succeeded, (state, {payload: {args, result}}) => {
        updateHistory(state, args.planId, history => applyPage(history, args, result));
        const chat = getChat(state, args.planId);
        if (result.latestSequenceNumber < (args.afterSequenceNumber ?? 0))
          chat.readSequenceNumber = chat.savedSequenceNumber = 0;
        mergeSavedPosition(chat, result.lastReadSequenceNumber);
        limitOpeningSequenceNumber(state, args.planId, result.latestSequenceNumber);
      })
      .addCase(api.listChats.succeeded, (state, {payload: {result}}) => {
        state.list = {nextCursor: result.nextCursor, isFetching: false};
        for (const summary of result.items) mergeChatState(state, summary);
      })
      .addCase(api.listChats.failed, (state, {payload: {failure}}) => {
        state.list = {...state.list, isFetching: false, failure};
      })
      .addCase(api.updateChat.succeeded, (state, {payload: {args}}) => {
        const chat = state.byPlanId[args.planId];
        if (chat?.summary) chat.summary.isMuted = args.isMuted ?? chat.summary.isMuted;
        if (chat && args.lastReadSequenceNumber)
          mergeSavedPosition(chat, args.lastReadSequenceNumber);
      }),
});

export const {
  chatFocused,
  chatBlurred,
  chatUnmounted,
  chatSyncSettled,
  chatAccessLost,
  chatRead,
  chatsRequested,
  chatStatesReceived,
  excerptClosed,
  messageReceived,
  messageReceivedWhileOpening,
  messageUpdated,
  messageChangeRequested,
  messageChangeSettled,
} = slice.actions;

export default declareAccountSlice(slice, {
  version: 1,
  schema: z.object({byPlanId: z.record(z.string(), storedChatSchema)}),
  trim: ({byPlanId}) => ({byPlanId: trimChats(byPlanId)}),
});
