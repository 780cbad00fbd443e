import {endpoints} from '@nowish/contract';
import type {FastifyInstance} from 'fastify';
import {registerEndpoint} from '../../http/registerEndpoint';
import {searchCities} from './citySearch';
import {listCountries} from './countries';
import {searchPlaces} from './placeSearch';
import {reverseGeocode} from './reverseGeocode';

export function registerPlaceRoutes(app: FastifyInstance): void {
  const {database} = app.serverContext;
  registerEndpoint(app, endpoints.listCountries, async ({context}) => ({
    items: await listCountries(database, context.language),
  }));
  registerEndpoint(app, endpoints.searchCities, ({context, query}) => searchCities(context, query));
  registerEndpoint(app, endpoints.searchPlaces, ({query}) => searchPlaces(database, query));
  registerEndpoint(app, endpoints.reverseGeocode, ({context, query}) =>
    reverseGeocode(context, query),
  );
}
