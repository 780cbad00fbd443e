import {LIMITS, type PlanChanges, type PlanPin, type SearchArea} from '@nowish/contract';
import {createAction, createSlice, current, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import type {RequestFailure} from '../../types/RequestFailure';
import {clockTicked} from '../device/slice';
import {declareAccountSlice} from '../persistence/sliceDeclaration';
import {plansUnavailable} from '../plans/slice';
import {DEFAULT_SHEET_FILTERS, filtersSchema, type Filters} from './filters';

const CACHED_PLAN_COUNT = 2 * LIMITS.pageSize.default;

const storedExploreSchema = z.object({
  filters: filtersSchema,
  /** The plans that are stored whole. At a cold start they stand in for the area. */
  loadedPlanIds: z.array(z.string()),
});

interface ExploreState extends z.infer<typeof storedExploreSchema> {
  /** The area that the user moved the map to. */
  viewport: SearchArea | null;
  viewportResetCount: number;
  /** The area of the last successful search. */
  loadedArea: SearchArea | null;
  /** Every live plan of `loadedArea`, whatever the filters. */
  pinsById: Record<string, PlanPin>;
  /** The pins within the maximum filter radius, fetched only for an empty area. */
  widerPins: PlanPin[];
  /** The plans of the events since the latest search started, which its response may predate. */
  changedPlanIds: Record<string, true>;
  /** The plans whose pins an event added within the last second. */
  addedPlanIds: string[];
  /** The plans on screen, by the key of their list. */
  visiblePlanIds: Record<string, string[]>;
  isSearching: boolean;
  isRefreshing: boolean;
  searchFailure: RequestFailure | null;
  pageFailure: RequestFailure | null;
}

interface SearchResult {
  area: SearchArea;
  pins: PlanPin[];
  /** The plans of the first page. */
  planIds: string[];
}

export const mapMoved = createAction<SearchArea>('explore/mapMoved');
export const searchRequested = createAction('explore/searchRequested');

const initialState: ExploreState = {
  filters: {category: null, ...DEFAULT_SHEET_FILTERS},
  loadedPlanIds: [],
  viewport: null,
  viewportResetCount: 0,
  loadedArea: null,
  pinsById: {},
  widerPins: [],
  changedPlanIds: {},
  addedPlanIds: [],
  visiblePlanIds: {},
  isSearching: false,
  isRefreshing: false,
  searchFailure: null,
  pageFailure: null,
};

function setLoadedPlanIds(state: ExploreState, planIds: string[]): void {
  state.loadedPlanIds = [...new Set(planIds)]
    .filter(planId => planId in state.pinsById)
    .slice(0, CACHED_PLAN_COUNT);
}

function removePin(state: ExploreState, planId: string): void {
  state.changedPlanIds[planId] = true;
  delete state.pinsById[planId];
}

const slice = createSlice({
  name: 'explore',
  initialState,
  reducers: {
    filtersChanged(state, {payload}: PayloadAction<Partial<Filters>>) {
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
    pinsRestored(state, {payload: pins}: PayloadAction<PlanPin[]>) {
      if (!state.loadedArea) for (const pin of pins) state.pinsById[pin.id] = pin;
    },
    searchStarted(state) {
      state.changedPlanIds = {};
      state.isSearching = true;
      state.searchFailure = null;
      state.pageFailure = null;
    },
    searchSucceeded(state, {payload: {area, pins, planIds}}: PayloadAction<SearchResult>) {
      const {changedPlanIds, pinsById: eventPinsById} = current(state);
      const pinsById = Object.fromEntries(pins.map(pin => [pin.id, pin]));
      for (const planId of Object.keys(changedPlanIds)) {
        const eventPin = eventPinsById[planId];
        if (!eventPin) delete pinsById[planId];
        else if (eventPin.version > (pinsById[planId]?.version ?? 0)) pinsById[planId] = eventPin;
      }
      state.loadedArea = area;
      state.pinsById = pinsById;
      state.widerPins = [];
      state.isSearching = false;
      state.isRefreshing = false;
      setLoadedPlanIds(state, [...planIds, ...state.loadedPlanIds]);
    },
    searchFailed(state, {payload}: PayloadAction<RequestFailure>) {
      state.searchFailure = payload;
      state.isSearching = false;
      state.isRefreshing = false;
    },
    widerPinsReceived(state, {payload}: PayloadAction<PlanPin[]>) {
      state.widerPins = payload;
    },
    pinsChanged(
      state,
      {payload: {planIds, pins}}: PayloadAction<Pick<PlanChanges, 'planIds' | 'pins'>>,
    ) {
      const pinnedIds = new Set(pins.map(({id}) => id));
      const addedIds = [...pinnedIds].filter(planId => !(planId in state.pinsById));
      for (const planId of planIds) if (!pinnedIds.has(planId)) removePin(state, planId);
      for (const pin of pins) {
        state.changedPlanIds[pin.id] = true;
        if (pin.version > (state.pinsById[pin.id]?.version ?? 0)) state.pinsById[pin.id] = pin;
      }
      if (addedIds.length === 0) return;
      state.addedPlanIds = addedIds;
      setLoadedPlanIds(state, [...state.loadedPlanIds, ...addedIds]);
    },
    visiblePlansChanged(state, {payload}: PayloadAction<{listKey: string; planIds: string[]}>) {
      if (payload.planIds.length > 0) state.visiblePlanIds[payload.listKey] = payload.planIds;
      else delete state.visiblePlanIds[payload.listKey];
    },
    pageRequested(state) {
      state.pageFailure = null;
    },
    pageReceived(state, {payload: planIds}: PayloadAction<string[]>) {
      setLoadedPlanIds(state, [...state.loadedPlanIds, ...planIds]);
    },
    pageFailed(state, {payload}: PayloadAction<RequestFailure>) {
      state.pageFailure = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(plansUnavailable, (state, {payload: planIds}) => {
        for (const planId of planIds) removePin(state, planId);
      })
      .addCase(clockTicked, state => {
        if (state.addedPlanIds.length > 0) state.addedPlanIds = [];
      }),
});

export const {
  filtersChanged,
  viewportChanged,
  viewportReset,
  refreshRequested,
  pinsRestored,
  searchStarted,
  searchSucceeded,
  searchFailed,
  widerPinsReceived,
  pinsChanged,
  visiblePlansChanged,
  pageRequested,
  pageReceived,
  pageFailed,
} = slice.actions;

export default declareAccountSlice(slice, {
  version: 2,
  schema: storedExploreSchema,
  /** Version 1 stored the default radius where the user had chosen none. */
  migrate(data) {
    const stored = storedExploreSchema.parse(data);
    if (stored.filters.radiusKm === LIMITS.radiusKm.default) stored.filters.radiusKm = null;
    return stored;
  },
});
