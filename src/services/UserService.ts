import {
  endpoints,
  type CurrentUser,
  type CurrentUserUpdate,
  type NearbyPeopleQuery,
  type NearbyPerson,
  type Page,
  type PageRequest,
  type PeopleSearchQuery,
  type Plan,
  type Profile,
  type UserName,
  type UserSummary,
} from '@nowish/contract';
import type ApiClient from './ApiClient';

export default class UserService {
  constructor(private readonly apiClient: ApiClient) {}

  getCurrentUser(): Promise<CurrentUser> {
    return this.apiClient.request(endpoints.getCurrentUser, {});
  }

  updateCurrentUser(body: CurrentUserUpdate): Promise<CurrentUser> {
    return this.apiClient.request(endpoints.updateCurrentUser, {body});
  }

  deleteAccount(): Promise<void> {
    return this.apiClient.request(endpoints.deleteAccount, {});
  }

  exportAccount(): Promise<Record<string, unknown>> {
    return this.apiClient.request(endpoints.exportAccount, {});
  }

  searchPeople(query: PageRequest<PeopleSearchQuery>): Promise<Page<UserSummary>> {
    return this.apiClient.request(endpoints.searchPeople, {query});
  }

  listNearbyPeople(query: PageRequest<NearbyPeopleQuery>): Promise<Page<NearbyPerson>> {
    return this.apiClient.request(endpoints.listNearbyPeople, {query});
  }

  getProfile(userId: string): Promise<Profile> {
    return this.apiClient.request(endpoints.getProfile, {params: {userId}});
  }

  listSharedPlans(userId: string): Promise<{items: Plan[]}> {
    return this.apiClient.request(endpoints.listSharedPlans, {params: {userId}});
  }

  listRecentPeople(query: PageRequest): Promise<Page<UserName>> {
    return this.apiClient.request(endpoints.listRecentPeople, {query});
  }

  listBlockedUsers(query: PageRequest): Promise<Page<UserName>> {
    return this.apiClient.request(endpoints.listBlockedUsers, {query});
  }

  blockUser(userId: string): Promise<void> {
    return this.apiClient.request(endpoints.blockUser, {params: {userId}});
  }

  unblockUser(userId: string): Promise<void> {
    return this.apiClient.request(endpoints.unblockUser, {params: {userId}});
  }
}
