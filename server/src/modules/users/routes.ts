import {endpoints} from '@nowish/contract';
import type {FastifyInstance} from 'fastify';
import {registerEndpoint} from '../../http/registerEndpoint';
import {getCurrentUser, updateCurrentUser} from './service';

export function registerUserRoutes(app: FastifyInstance): void {
  registerEndpoint(app, endpoints.getCurrentUser, ({context}) =>
    getCurrentUser(context.database, context),
  );

  registerEndpoint(app, endpoints.updateCurrentUser, ({context, body}) =>
    updateCurrentUser(context, body),
  );
}
