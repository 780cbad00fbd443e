import {endpoints} from '@nowish/contract';
import type {FastifyInstance} from 'fastify';
import {registerEndpoint} from '../../http/registerEndpoint';
import {deleteOwnAccount} from './deletion';
import {exportAccount} from './exportAccount';

export function registerAccountRoutes(app: FastifyInstance): void {
  registerEndpoint(app, endpoints.deleteAccount, ({context}) => deleteOwnAccount(context));
  registerEndpoint(app, endpoints.exportAccount, ({context}) => exportAccount(context), {
    rateLimit: 'export',
  });
}
