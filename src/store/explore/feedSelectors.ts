import {LIMITS, type PlanPin} from '@nowish/contract';
import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {selectPlansById} from '../plans/selectors';
import type {RootState} from '../rootReducer';
import {STABLE_RESULT_OPTIONS} from '../selectorOptions';
import {comparePinsByStart} from './pins';
import {selectMatchingPins, selectSearchStatus} from './resultSelectors';
import {selectVisiblePlanIds} from './selectors';
import {selectMidnights, selectNowEnd} from './timeSelectors';

export interface FeedHeading {
  /** The calendar days from today. Null for the plans that count as "Now". */
  dayOffset: number | null;
  /** The start of its first plan. */
  startAt: string;
  planCount: number;
}

/** A heading, or the id of a plan. */
export type FeedItem = FeedHeading | string;

/** Without a server to load the others from, only the plans that are held whole have a row. */
export const selectListedPins = createSelector(
  [
    selectMatchingPins,
    (state: RootState) =>
      ['offline', 'failed'].includes(selectSearchStatus(state)) ? selectPlansById(state) : null,
  ],
  (pins, plansById) => pins.filter(({id}) => !plansById || id in plansById),
  STABLE_RESULT_OPTIONS,
);

export const selectFeedItems = createSelector(
  [selectListedPins, selectNowEnd, selectMidnights],
  (pins, nowEnd, midnights) => {
    const items: FeedItem[] = [];
    let heading: FeedHeading | undefined;
    for (const {id, startAt} of pins) {
      const dayOffset =
        startAt < nowEnd ? null : midnights.findIndex(midnight => startAt < midnight);
      if (heading?.dayOffset !== dayOffset) {
        heading = {dayOffset, startAt, planCount: 0};
        items.push(heading);
      }
      heading.planCount += 1;
      items.push(id);
    }
    return items;
  },
  {memoize: lruMemoize},
);

/** A plan whose pin came from an event is not fetched: its subscription delivers it once it is visible. */
export function selectFirstMissingPlanId(state: RootState): string | undefined {
  const {isSearching, pageFailure, changedPlanIds, pinsById} = state.explore;
  if (isSearching || pageFailure || selectSearchStatus(state) !== 'loaded') return undefined;
  const plansById = selectPlansById(state);
  return selectVisiblePlanIds(state).find(
    planId => planId in pinsById && !(planId in plansById) && !(planId in changedPlanIds),
  );
}

/** The visible plans that are not held, then those that follow `firstPlanId` in the feed. */
export function selectNextPagePlanIds(state: RootState, firstPlanId: string): string[] {
  const plansById = selectPlansById(state);
  const feedIds = selectMatchingPins(state).map(({id}) => id);
  return [
    ...new Set([...selectVisiblePlanIds(state), ...feedIds.slice(feedIds.indexOf(firstPlanId))]),
  ]
    .filter(planId => !(planId in plansById))
    .slice(0, LIMITS.pageSize.default);
}

/** Whether at least half of the plans on the first page of `pins` are held whole. */
export function selectIsFirstPageHeld(state: RootState, pins: PlanPin[]): boolean {
  const plansById = selectPlansById(state);
  const page = [...pins].sort(comparePinsByStart).slice(0, LIMITS.pageSize.default);
  return page.filter(({id}) => id in plansById).length >= page.length / 2;
}
