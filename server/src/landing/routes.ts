import {getPlanShareUrl, LEGAL_DOCUMENT_IDS, planParamsSchema} from '@nowish/contract';
import type {FastifyInstance} from 'fastify';
import {createAccessHook, createRequestContext} from '../http/registerEndpoint';
import {getRequestTranslator} from '../http/requestLanguage';
import {getLegalDocument} from '../modules/legal/documents';
import {registerAssociationRoutes} from './associationRoutes';
import {registerDeletionRoutes} from './deletionRoutes';
import {sendPage} from './layout';
import {createPageErrorHandler} from './pageErrorHandler';
import {renderHomePage, renderLegalPage, renderSharedPlanPage} from './pages';

export async function registerLandingRoutes(app: FastifyInstance): Promise<void> {
  const {config} = app.serverContext;
  app.addHook('onRequest', createAccessHook('public'));
  app.setErrorHandler(createPageErrorHandler());

  app.get('/', (request, reply) =>
    sendPage(reply, renderHomePage(config, getRequestTranslator(request))),
  );

  for (const documentId of LEGAL_DOCUMENT_IDS) {
    app.get(`/${documentId}`, (request, reply) =>
      sendPage(reply, renderLegalPage(getLegalDocument(createRequestContext(request), documentId))),
    );
  }

  app.get<{Params: {planId: string}}>(
    getPlanShareUrl('', ':planId'),
    {schema: {params: planParamsSchema}},
    (request, reply) => {
      const t = getRequestTranslator(request);
      return sendPage(reply, renderSharedPlanPage(config, t, request.params.planId));
    },
  );

  registerAssociationRoutes(app);
  await registerDeletionRoutes(app);
}
