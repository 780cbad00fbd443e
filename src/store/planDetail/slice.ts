import {LIMITS} from '@nowish/contract';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import {declareAccountSlice} from '../persistence/sliceDeclaration';
import type {CelebrationType} from './celebrations';

const storedStateSchema = z.object({
  hasJoinedPlan: z.boolean(),
  /** The user's first joined plan, whose detail shows the safety tips until they are dismissed. */
  safetyTipsPlanId: z.string().nullable(),
  /** The latest weekly plans whose host chose to go ahead below the minimum. */
  waivedMinimumPlanIds: z.array(z.string()).default([]),
  /** No wrap-up is offered for a plan that ended by this time. */
  lastWrapUpEndMs: z.number().default(0),
});

interface PlanDetailState extends z.infer<typeof storedStateSchema> {
  wrapUpPlanId: string | null;
  celebration: CelebrationType | null;
}

const initialState: PlanDetailState = {
  hasJoinedPlan: false,
  safetyTipsPlanId: null,
  waivedMinimumPlanIds: [],
  lastWrapUpEndMs: 0,
  wrapUpPlanId: null,
  celebration: null,
};

const slice = createSlice({
  name: 'planDetail',
  initialState,
  reducers: {
    joinRecorded(state, {payload}: PayloadAction<{planId: string; isFirstJoin: boolean}>) {
      state.hasJoinedPlan = true;
      if (payload.isFirstJoin) state.safetyTipsPlanId = payload.planId;
    },
    safetyTipsDismissed(state) {
      state.safetyTipsPlanId = null;
    },
    minimumPromptDismissed(state, {payload: planId}: PayloadAction<string>) {
      state.waivedMinimumPlanIds = [planId, ...state.waivedMinimumPlanIds].slice(
        0,
        LIMITS.hostedPlanCount,
      );
    },
    wrapUpPlanChanged(state, {payload: planId}: PayloadAction<string | null>) {
      state.wrapUpPlanId = planId;
    },
    wrapUpOffered(state, {payload: planEndMs}: PayloadAction<number>) {
      state.lastWrapUpEndMs = planEndMs;
    },
    celebrationStarted(state, {payload}: PayloadAction<CelebrationType>) {
      state.celebration = payload;
    },
    celebrationEnded(state) {
      state.celebration = null;
    },
  },
});

export const {
  joinRecorded,
  safetyTipsDismissed,
  minimumPromptDismissed,
  wrapUpPlanChanged,
  wrapUpOffered,
  celebrationStarted,
  celebrationEnded,
} = slice.actions;
export default declareAccountSlice(slice, {version: 1, schema: storedStateSchema});
