import type {NearbyPlansQuery, PageRequest, PlanFilterQuery} from '@nowish/contract';
import {PLAN_LIST_OPTIONS} from '../plans/requests';
import {createRequest} from '../requests/createRequest';

export const fetchNearbyPlans = createRequest(
  'explore/fetchNearbyPlans',
  ({planService}, query: PageRequest<NearbyPlansQuery>) => planService.listNearbyPlans(query),
  PLAN_LIST_OPTIONS,
);

export const fetchPlanPins = createRequest(
  'explore/fetchPins',
  ({planService}, query: PlanFilterQuery) => planService.listPlanPins(query),
);
