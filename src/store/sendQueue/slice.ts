import {normalizeText} from '@nowish/contract';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {v4 as generateUuid} from 'uuid';
import {z} from 'zod';
import {
  messageDraftSchema,
  queuedMessageSchema,
  type MessageDraft,
  type QueuedMessage,
} from '../../types/QueuedMessage';
import {declareAccountSlice} from '../persistence/sliceDeclaration';

// Drafts and queued messages share a storage key, so that submitting a draft is one atomic write.
const storedSchema = z.object({
  draftsByPlanId: z.record(z.string(), messageDraftSchema),
  messages: z.array(queuedMessageSchema),
});

interface SendQueueState extends z.infer<typeof storedSchema> {
  uploadFractionsByClientId: Record<string, number>;
  /** The user-facing reason why the last attempt at a message failed, while it is retried. */
  stallReasonsByClientId: Record<string, string>;
}

export const EMPTY_DRAFT: MessageDraft = {text: '', photo: null, replyToMessageId: null};

const initialState: SendQueueState = {
  draftsByPlanId: {},
  messages: [],
  uploadFractionsByClientId: {},
  stallReasonsByClientId: {},
};

const slice = createSlice({
  name: 'sendQueue',
  initialState,
  reducers: {
    messageDraftChanged(
      state,
      {payload: {planId, ...changes}}: PayloadAction<{planId: string} & Partial<MessageDraft>>,
    ) {
      const draft = {...EMPTY_DRAFT, ...state.draftsByPlanId[planId], ...changes};
      if (draft.text || draft.photo || draft.replyToMessageId) state.draftsByPlanId[planId] = draft;
      else delete state.draftsByPlanId[planId];
    },
    /** With a `rejectionReason`, the draft of a chat that accepts no messages becomes an unsent message. */
    messageDraftSubmitted: {
      prepare: (planId: string, queuedAtMs: number, rejectionReason: string | null = null) => ({
        payload: {planId, queuedAtMs, rejectionReason, clientId: generateUuid()},
      }),
      reducer(
        state,
        {
          payload,
        }: PayloadAction<
          Pick<QueuedMessage, 'planId' | 'queuedAtMs' | 'rejectionReason' | 'clientId'>
        >,
      ) {
        const draft = state.draftsByPlanId[payload.planId] ?? EMPTY_DRAFT;
        const text = normalizeText(draft.text, {isMultiline: true});
        if (!text && !draft.photo) return;
        state.messages.push({...draft, ...payload, text, photoUrl: null});
        delete state.draftsByPlanId[payload.planId];
      },
    },
    queuedMessageUpdated(
      state,
      {payload}: PayloadAction<{clientId: string} & Partial<QueuedMessage>>,
    ) {
      const message = state.messages.find(({clientId}) => clientId === payload.clientId);
      if (message) Object.assign(message, payload);
    },
    queuedMessageRemoved(state, {payload: clientId}: PayloadAction<string>) {
      state.messages = state.messages.filter(message => message.clientId !== clientId);
      delete state.uploadFractionsByClientId[clientId];
      delete state.stallReasonsByClientId[clientId];
    },
    queuedMessageStalled(state, {payload}: PayloadAction<{clientId: string; reason: string}>) {
      state.stallReasonsByClientId[payload.clientId] = payload.reason;
    },
    uploadProgressed(state, {payload}: PayloadAction<{clientId: string; fraction: number}>) {
      state.uploadFractionsByClientId[payload.clientId] = payload.fraction;
    },
  },
});

export const {
  messageDraftChanged,
  messageDraftSubmitted,
  queuedMessageUpdated,
  queuedMessageRemoved,
  queuedMessageStalled,
  uploadProgressed,
} = slice.actions;
export default declareAccountSlice(slice, {version: 1, schema: storedSchema});
