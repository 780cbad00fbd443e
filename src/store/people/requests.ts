import type {NearbyPeopleQuery, PageRequest, PeopleSearchQuery} from '@nowish/contract';
import {createRequest} from '../requests/createRequest';

export const searchPeople = createRequest(
  'people/search',
  ({userService}, query: PageRequest<PeopleSearchQuery>) => userService.searchPeople(query),
  {getUsers: ({items}) => items},
);

export const fetchNearbyPeople = createRequest(
  'people/fetchNearby',
  ({userService}, query: PageRequest<NearbyPeopleQuery>) => userService.listNearbyPeople(query),
  {getUsers: ({items}) => items},
);

export const fetchProfile = createRequest(
  'people/fetchProfile',
  ({userService}, userId: string) => userService.getProfile(userId),
  {getPlans: profile => profile.upcomingPlans, getUsers: profile => [profile]},
);

export const fetchRecentPeople = createRequest(
  'people/fetchRecent',
  ({userService}, query: PageRequest) => userService.listRecentPeople(query),
);
