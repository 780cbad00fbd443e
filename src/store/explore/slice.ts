import {
  getPlanStartMs,
  LIMITS,
  type Page,
  type Plan,
  type PlanPin,
  type SearchArea,
} from '@nowish/contract';
import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import type {RequestFailure} from '../../types/RequestFailure';
import {declareAccountSlice} from '../persistence/sliceDeclaration';
import {DEFAULT_SHEET_FILTERS, filtersSchema, type Filters} from './filters';

/** The first page, and as many plans again from live updates. */
export const CACHED_PLAN_COUNT = 2 * LIMITS.pageSize.default;

const storedExploreSchema = z.object({
  filters: filtersSchema,
  /** The plans from pages and live updates. Their stored copies take precedence over `pins`. */
  loadedPlanIds: z.array(z.string()),
});

interface ExploreState extends z.infer<typeof storedExploreSchema> {
  /** The area that the user moved the map to. */
  viewport: SearchArea | null;
  viewportResetCount: number;
  /** The key of the last successful search. */
  resultKey: string | null;
  pins: PlanPin[];
  /** The pins within the maximum filter radius, fetched only for an empty result. */
  widerPins: PlanPin[];
  /** The plans that changed since the latest search started, which its response may predate. */
  changedPlanIds: string[];
  pageCount: number;
  nextPage: {cursor: string; minStartMs: number} | null;
  isPageRequested: boolean;
  isRefreshing: boolean;
  searchFailure: RequestFailure | null;
  pageFailure: RequestFailure | null;
}

interface SearchResult {
  key: string;
  pins: PlanPin[];
  page: Page<Plan>;
}

export const mapMoved = createAction<SearchArea>('explore/mapMoved');
export const searchRequested = createAction('explore/searchRequested');

const initialState: ExploreState = {
  filters: {category: null, ...DEFAULT_SHEET_FILTERS},
  resultKey: null,
  loadedPlanIds: [],
  viewport: null,
  viewportResetCount: 0,
  pins: [],
  widerPins: [],
  changedPlanIds: [],
  pageCount: 0,
  nextPage: null,
  isPageRequested: false,
  isRefreshing: false,
  searchFailure: null,
  pageFailure: null,
};

function mergeIds(firstIds: string[], secondIds: string[]): string[] {
  return [...new Set([...firstIds, ...secondIds])];
}

function appendPage(state: ExploreState, {items, nextCursor}: Page<Plan>): void {
  const lastPlan = items.at(-1);
  const planIds = items.map(({id}) => id);
  state.loadedPlanIds = mergeIds(state.loadedPlanIds, planIds);
  state.pageCount += Math.ceil(items.length / LIMITS.pageSize.default);
  state.nextPage =
    nextCursor && lastPlan ? {cursor: nextCursor, minStartMs: getPlanStartMs(lastPlan)} : null;
}

const slice = createSlice({
  name: 'explore',
  initialState,
  reducers: {
    filtersChanged(state, {payload}: PayloadAction<Partial<Filters>>) {
      // A chosen radius replaces the one that zooming out produced.
      if (state.viewport && payload.radiusKm) state.viewport.radius = payload.radiusKm;
      Object.assign(state.filters, payload);
    },
    viewportChanged(state, {payload}: PayloadAction<SearchArea>) {
      state.viewport = payload;
    },
    viewportReset(state) {
      state.viewport = null;
      state.viewportResetCount += 1;
    },
    refreshRequested(state) {
      state.isRefreshing = true;
    },
    searchStarted(state) {
      state.changedPlanIds = [];
      state.searchFailure = null;
      state.pageFailure = null;
    },
    searchSucceeded(state, {payload: {key, pins, page}}: PayloadAction<SearchResult>) {
      if (key !== state.resultKey) {
        state.widerPins = [];
        state.isPageRequested = false;
      }
      state.resultKey = key;
      state.pins = pins;
      state.loadedPlanIds = state.changedPlanIds;
      state.pageCount = 0;
      state.isRefreshing = false;
      appendPage(state, page);
    },
    searchFailed(state, {payload}: PayloadAction<RequestFailure>) {
      state.searchFailure = payload;
      state.isRefreshing = false;
    },
    widerPinsReceived(state, {payload}: PayloadAction<PlanPin[]>) {
      state.widerPins = payload;
    },
    pageRequested(state) {
      state.isPageRequested = state.nextPage !== null;
      state.pageFailure = null;
    },
    pageReceived(state, {payload}: PayloadAction<Page<Plan>>) {
      state.isPageRequested = false;
      appendPage(state, payload);
    },
    pageFailed(state, {payload}: PayloadAction<RequestFailure>) {
      state.isPageRequested = false;
      state.pageFailure = payload;
    },
    plansChanged(state, {payload: planIds}: PayloadAction<string[]>) {
      state.changedPlanIds = mergeIds(planIds, state.changedPlanIds);
      state.loadedPlanIds = mergeIds(planIds, state.loadedPlanIds);
    },
  },
});

export const {
  filtersChanged,
  viewportChanged,
  viewportReset,
  refreshRequested,
  searchStarted,
  searchSucceeded,
  searchFailed,
  widerPinsReceived,
  pageRequested,
  pageReceived,
  pageFailed,
  plansChanged,
} = slice.actions;

export default declareAccountSlice(slice, {
  version: 1,
  schema: storedExploreSchema,
  trim: ({loadedPlanIds}) => ({loadedPlanIds: loadedPlanIds.slice(0, CACHED_PLAN_COUNT)}),
});
