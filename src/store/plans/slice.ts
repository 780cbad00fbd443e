import type {Plan} from '@nowish/contract';
import {createSlice, current, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import {storedPlanSchema, type StoredPlan} from '../../types/StoredPlan';
import {declareAccountSlice} from '../persistence/sliceDeclaration';
import {mergePlan} from './mergePlan';
import {fetchPlan, fetchPlansByIds, setCapacityAlert} from './requests';

interface PlansState {
  byId: Record<string, StoredPlan>;
  /** One element for each mounted screen that shows a plan in detail. */
  watchedIds: string[];
}

const initialState: PlansState = {byId: {}, watchedIds: []};

const slice = createSlice({
  name: 'plans',
  initialState,
  reducers: {
    plansReceived(state, {payload: plans}: PayloadAction<Plan[]>) {
      const storedPlans = current(state).byId;
      for (const plan of plans) state.byId[plan.id] = mergePlan(storedPlans[plan.id], plan);
    },
    planWatched(state, {payload: planId}: PayloadAction<string>) {
      state.watchedIds.push(planId);
    },
    planUnwatched(state, {payload: planId}: PayloadAction<string>) {
      const index = state.watchedIds.indexOf(planId);
      if (index >= 0) state.watchedIds.splice(index, 1);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(fetchPlan.failed, (state, {payload}) => {
        if (payload.failure.code === 'NOT_FOUND') delete state.byId[payload.args];
      })
      .addCase(fetchPlansByIds.succeeded, (state, {payload}) => {
        const visibleIds = new Set(payload.result.items.map(({id}) => id));
        for (const planId of payload.args) if (!visibleIds.has(planId)) delete state.byId[planId];
      })
      .addCase(setCapacityAlert.succeeded, (state, {payload: {args}}) => {
        const plan = state.byId[args.planId];
        if (plan) plan.hasCapacityAlert = args.isEnabled;
      }),
});

export const {plansReceived, planWatched, planUnwatched} = slice.actions;
export default declareAccountSlice(slice, {
  version: 1,
  schema: z.object({byId: z.record(z.string(), storedPlanSchema)}),
});
