import {endpoints} from '@nowish/contract';
import type {FastifyInstance} from 'fastify';
import {registerEndpoint} from '../../http/registerEndpoint';
import {getLegalDocument} from './documents';

export function registerLegalRoutes(app: FastifyInstance): void {
  const {operatorName, supportEmail} = app.serverContext.config;
  registerEndpoint(app, endpoints.getLegalDocument, ({context, params}) =>
    getLegalDocument(context, params.documentId),
  );
  registerEndpoint(app, endpoints.getOperator, () => ({name: operatorName, supportEmail}));
}
