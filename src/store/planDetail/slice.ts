import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import {declareAccountSlice} from '../persistence/sliceDeclaration';

const stateSchema = z.object({
  hasJoinedPlan: z.boolean(),
  /** The user's first joined plan, whose detail shows the safety tips until they are dismissed. */
  safetyTipsPlanId: z.string().nullable(),
});

const initialState: z.infer<typeof stateSchema> = {hasJoinedPlan: false, safetyTipsPlanId: null};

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
  },
});

export const {joinRecorded, safetyTipsDismissed} = slice.actions;
export default declareAccountSlice(slice, {version: 1, schema: stateSchema});
