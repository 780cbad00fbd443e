import {endpoints} from '@nowish/contract';
import type {FastifyInstance} from 'fastify';
import {registerEndpoint} from '../../http/registerEndpoint';
import {findSharedGroups} from './queries';
import {
  getProfile,
  listNearbyPeople,
  listRecentPeople,
  listSharedPlans,
  searchPeople,
} from './service';

export function registerPeopleRoutes(app: FastifyInstance): void {
  registerEndpoint(app, endpoints.searchPeople, ({context, query}) => searchPeople(context, query));
  registerEndpoint(app, endpoints.listNearbyPeople, ({context, query}) =>
    listNearbyPeople(context, query),
  );
  registerEndpoint(app, endpoints.listRecentPeople, ({context, query}) =>
    listRecentPeople(context, query),
  );
  registerEndpoint(app, endpoints.getProfile, ({context, params}) =>
    getProfile(context, params.userId),
  );
  registerEndpoint(app, endpoints.listSharedPlans, async ({context, params}) => ({
    items: await listSharedPlans(context, params.userId),
  }));
  registerEndpoint(app, endpoints.listSharedGroups, async ({context, params}) => ({
    items: await findSharedGroups(context, params.userId),
  }));
}
