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
}

export const EMPTY_DRAFT: MessageDraft = {text: '', photo: null};

const initialState: SendQueueState = {
  draftsByPlanId: {},
  messages: [],
  uploadFractionsByClientId: {},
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
      if (draft.text || draft.photo) state.draftsByPlanId[planId] = draft;
      else delete state.draftsByPlanId[planId];
    },
    messageDraftSubmitted: {
      prepare: (planId: string, queuedAtMs: number) => ({
        payload: {planId, queuedAtMs, clientId: generateUuid()},
      }),
      reducer(
        state,
        {payload}: PayloadAction<Pick<QueuedMessage, 'planId' | 'queuedAtMs' | 'clientId'>>,
      ) {
        const draft = state.draftsByPlanId[payload.planId] ?? EMPTY_DRAFT;
        const text = normalizeText(draft.text, {isMultiline: true});
        if (!text && !draft.photo) return;
        state.messages.push({
          ...payload,
          text,
          photo: draft.photo,
          photoUrl: null,
          rejectionReason: null,
        });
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
  uploadProgressed,
} = slice.actions;
export default declareAccountSlice(slice, {version: 1, schema: storedSchema});
