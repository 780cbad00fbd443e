import {endpoints} from '@nowish/contract';
import type {FastifyInstance} from 'fastify';
import {registerEndpoint} from '../../http/registerEndpoint';
import {listCountries, reverseGeocode, searchCities, searchPlaces} from './service';

export function registerPlaceRoutes(app: FastifyInstance): void {
  const {database} = app.serverContext;
  registerEndpoint(app, endpoints.listCountries, async ({context}) => ({
    items: await listCountries(database, context.language),
  }));
  registerEndpoint(app, endpoints.searchCities, ({query}) => searchCities(database, query));
  registerEndpoint(app, endpoints.searchPlaces, ({query}) => searchPlaces(database, query));
  registerEndpoint(app, endpoints.reverseGeocode, ({query}) => reverseGeocode(database, query));
}
