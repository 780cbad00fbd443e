import {createSlice, current, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import {storedPlanSchema, type StoredPlan} from '../../types/StoredPlan';
import {declareAccountSlice} from '../persistence/sliceDeclaration';
import {api} from '../requests/api';
import {entitiesReceived} from '../requests/entities';
import {mergePlan} from './mergePlan';
import {migratePlans} from './migratePlans';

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
    /** The user has lost access to these plans. */
    plansUnavailable(state, {payload: planIds}: PayloadAction<string[]>) {
      for (const planId of planIds) delete state.byId[planId];
    },
    /** A past plan has no subscription, through which it would learn of this. */
    pinnedMessageDeleted(state, {payload: planId}: PayloadAction<string>) {
      const plan = state.byId[planId];
      if (plan) plan.pinnedMessage = null;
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
      .addCase(entitiesReceived, (state, {payload: {plans}}) => {
        const storedPlans = current(state).byId;
        for (const plan of plans) state.byId[plan.id] = mergePlan(storedPlans[plan.id], plan);
      })
      .addCase(api.listPlansByIds.succeeded, (state, {payload}) => {
        const visibleIds = new Set(payload.result.items.map(({id}) => id));
        for (const planId of payload.args.ids.split(','))
          if (!visibleIds.has(planId)) delete state.byId[planId];
      })
      .addMatcher(
        isAnyOf(api.createCapacityAlert.succeeded, api.deleteCapacityAlert.succeeded),
        (state, action) => {
          const plan = state.byId[action.payload.args.planId];
          if (plan) plan.hasCapacityAlert = api.createCapacityAlert.succeeded.match(action);
        },
      ),
});

export const {pinnedMessageDeleted, plansUnavailable, planWatched, planUnwatched} = slice.actions;
export default declareAccountSlice(slice, {
  version: 2,
  migrate: migratePlans,
  schema: z.object({byId: z.record(z.string(), storedPlanSchema)}),
});
