import {createAction, createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import {v4 as generateUuid} from 'uuid';
import {z} from 'zod';
import {planFormValuesSchema} from '../../types/PlanFormValues';
import {declareAccountSlice} from '../persistence/sliceDeclaration';
import {postPlan, savePlanEdit} from './requests';

const draftSchema = z.object({
  clientId: z.string(),
  /** The fields that the host has set. The others follow their defaults. */
  changes: planFormValuesSchema.partial(),
  /** The server's time when the draft was first submitted. */
  submittedAtMs: z.number().nullable(),
  /** The number of presses of Post. A draft of release 1 may have had one. */
  attemptCount: z.int().default(1),
});
export type PlanDraft = z.infer<typeof draftSchema>;

interface DraftChange extends Pick<PlanDraft, 'changes'> {
  draftKey: string;
  /** Drops the change if the draft with this id has been discarded or posted, as during an upload. */
  clientId?: string;
}

const stateSchema = z.object({drafts: z.record(z.string(), draftSchema)});
const initialState: z.infer<typeof stateSchema> = {drafts: {}};

export const planFormOpened = createAction<string>('planForm/opened');

const slice = createSlice({
  name: 'planForm',
  initialState,
  reducers: {
    draftReset: {
      prepare: (draftKey: string) => ({payload: {draftKey, clientId: generateUuid()}}),
      reducer({drafts}, {payload}: PayloadAction<{draftKey: string; clientId: string}>) {
        drafts[payload.draftKey] = {
          clientId: payload.clientId,
          changes: {},
          submittedAtMs: null,
          attemptCount: 0,
        };
      },
    },
    draftChanged({drafts}, {payload}: PayloadAction<DraftChange>) {
      const draft = drafts[payload.draftKey];
      if (draft && (payload.clientId ?? draft.clientId) === draft.clientId)
        Object.assign(draft.changes, payload.changes);
    },
    draftDiscarded({drafts}, {payload: draftKey}: PayloadAction<string>) {
      delete drafts[draftKey];
    },
    draftSubmitted(
      {drafts},
      {payload}: PayloadAction<{draftKey: string; pitch: string; nowMs: number}>,
    ) {
      const draft = drafts[payload.draftKey];
      if (!draft) return;
      draft.changes.pitch = payload.pitch;
      draft.submittedAtMs ??= payload.nowMs;
      draft.attemptCount += 1;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(
      isAnyOf(postPlan.succeeded, savePlanEdit.succeeded),
      ({drafts}, {payload}) => {
        if (payload.args.draftKey) delete drafts[payload.args.draftKey];
      },
    ),
});

export const {draftReset, draftChanged, draftDiscarded, draftSubmitted} = slice.actions;
export default declareAccountSlice(slice, {version: 1, schema: stateSchema});
