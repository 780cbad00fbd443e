import type {ArrivalStatus, OwnPlansQuery, PageRequest, Plan} from '@nowish/contract';
import {createRequest} from '../requests/createRequest';

export const PLAN_LIST_OPTIONS = {getPlans: ({items}: {items: Plan[]}): Plan[] => items};
const PLAN_OPTIONS = {getPlans: (plan: Plan): Plan[] => [plan]};

export const fetchPlan = createRequest(
  'plans/fetch',
  ({planService}, planId: string) => planService.getPlan(planId),
  PLAN_OPTIONS,
);

export const fetchPlansByIds = createRequest(
  'plans/fetchByIds',
  ({planService}, planIds: string[]) => planService.listPlansByIds(planIds),
  PLAN_LIST_OPTIONS,
);

export const fetchOwnPlans = createRequest(
  'plans/fetchOwn',
  ({planService}, query: PageRequest<OwnPlansQuery>) => planService.listOwnPlans(query),
  PLAN_LIST_OPTIONS,
);

export const fetchAttendees = createRequest(
  'plans/fetchAttendees',
  ({planService}, {planId, ...query}: {planId: string} & PageRequest) =>
    planService.listAttendees(planId, query),
  {getUsers: ({items}) => items},
);

export const PLAN_CHANGE_OPTIONS = {...PLAN_OPTIONS, invalidates: [fetchOwnPlans, fetchAttendees]};

export const cancelPlan = createRequest(
  'plans/cancel',
  ({planService}, planId: string) => planService.cancelPlan(planId),
  PLAN_CHANGE_OPTIONS,
);

export const joinPlan = createRequest(
  'plans/join',
  ({planService}, planId: string) => planService.joinPlan(planId),
  PLAN_CHANGE_OPTIONS,
);

export const leavePlan = createRequest(
  'plans/leave',
  ({planService}, planId: string) => planService.leavePlan(planId),
  PLAN_CHANGE_OPTIONS,
);

export const removeAttendee = createRequest(
  'plans/removeAttendee',
  ({planService}, {planId, userId}: {planId: string; userId: string}) =>
    planService.removeAttendee(planId, userId),
  PLAN_CHANGE_OPTIONS,
);

export const setArrivalStatus = createRequest(
  'plans/setArrivalStatus',
  ({planService}, {planId, arrivalStatus}: {planId: string; arrivalStatus: ArrivalStatus | null}) =>
    planService.setArrivalStatus(planId, arrivalStatus),
  PLAN_OPTIONS,
);

export const setCapacityAlert = createRequest(
  'plans/setCapacityAlert',
  ({planService}, {planId, isEnabled}: {planId: string; isEnabled: boolean}) =>
    isEnabled ? planService.createCapacityAlert(planId) : planService.deleteCapacityAlert(planId),
);
