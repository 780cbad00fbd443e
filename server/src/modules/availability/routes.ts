import {endpoints} from '@nowish/contract';
import type {FastifyInstance} from 'fastify';
import {runTransaction} from '../../db/transaction';
import {registerEndpoint} from '../../http/registerEndpoint';
import {getAvailabilityCounts} from './counts';
import {endAvailability, setAvailability} from './service';

export function registerAvailabilityRoutes(app: FastifyInstance): void {
  registerEndpoint(app, endpoints.setAvailability, ({context, body}) =>
    setAvailability(context, body),
  );

  registerEndpoint(app, endpoints.deleteAvailability, ({context}) =>
    runTransaction(context.database, transaction => endAvailability(transaction, context.userId)),
  );

  registerEndpoint(app, endpoints.getAvailabilityCounts, ({context, query}) =>
    getAvailabilityCounts(context, query),
  );
}
