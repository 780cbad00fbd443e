import {
  endpoints,
  type ArrivalStatus,
  type NearbyPlansQuery,
  type OwnPlansQuery,
  type Page,
  type PageRequest,
  type Plan,
  type PlanCreation,
  type PlanDetail,
  type PlanFilterQuery,
  type PlanPin,
  type PlanUpdate,
  type UserSummary,
} from '@nowish/contract';
import type ApiClient from './ApiClient';

export default class PlanService {
  constructor(private readonly apiClient: ApiClient) {}

  listNearbyPlans(query: PageRequest<NearbyPlansQuery>): Promise<Page<Plan>> {
    return this.apiClient.request(endpoints.listNearbyPlans, {query});
  }

  listPlanPins(query: PlanFilterQuery): Promise<{items: PlanPin[]}> {
    return this.apiClient.request(endpoints.listPlanPins, {query});
  }

  listPlansByIds(planIds: string[]): Promise<{items: Plan[]}> {
    return this.apiClient.request(endpoints.listPlansByIds, {query: {ids: planIds.join(',')}});
  }

  listOwnPlans(query: PageRequest<OwnPlansQuery>): Promise<Page<Plan>> {
    return this.apiClient.request(endpoints.listOwnPlans, {query});
  }

  createPlan(body: PlanCreation): Promise<PlanDetail> {
    return this.apiClient.request(endpoints.createPlan, {body});
  }

  getPlan(planId: string): Promise<PlanDetail> {
    return this.apiClient.request(endpoints.getPlan, {params: {planId}});
  }

  updatePlan(planId: string, body: PlanUpdate): Promise<PlanDetail> {
    return this.apiClient.request(endpoints.updatePlan, {params: {planId}, body});
  }

  cancelPlan(planId: string): Promise<PlanDetail> {
    return this.apiClient.request(endpoints.cancelPlan, {params: {planId}});
  }

  getPlanCalendar(planId: string): Promise<string> {
    return this.apiClient.request(endpoints.getPlanCalendar, {params: {planId}});
  }

  joinPlan(planId: string): Promise<PlanDetail> {
    return this.apiClient.request(endpoints.joinPlan, {params: {planId}});
  }

  leavePlan(planId: string): Promise<PlanDetail> {
    return this.apiClient.request(endpoints.leavePlan, {params: {planId}});
  }

  listAttendees(planId: string, query: PageRequest): Promise<Page<UserSummary>> {
    return this.apiClient.request(endpoints.listAttendees, {params: {planId}, query});
  }

  removeAttendee(planId: string, userId: string): Promise<PlanDetail> {
    return this.apiClient.request(endpoints.removeAttendee, {params: {planId, userId}});
  }

  setArrivalStatus(planId: string, arrivalStatus: ArrivalStatus | null): Promise<PlanDetail> {
    return this.apiClient.request(endpoints.setArrivalStatus, {
      params: {planId},
      body: {arrivalStatus},
    });
  }

  createCapacityAlert(planId: string): Promise<void> {
    return this.apiClient.request(endpoints.createCapacityAlert, {params: {planId}});
  }

  deleteCapacityAlert(planId: string): Promise<void> {
    return this.apiClient.request(endpoints.deleteCapacityAlert, {params: {planId}});
  }
}
