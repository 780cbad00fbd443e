import cookie from '@fastify/cookie';
import formbody from '@fastify/formbody';
import {LEGAL_DOCUMENT_IDS} from '@nowish/contract';
import type {FastifyInstance} from 'fastify';
import {createAccessHook} from '../http/registerEndpoint';
import {getLegalDocument} from '../modules/legal/documents';
import {registerAssociationRoutes} from './associationRoutes';
import {registerCoverArtRoutes} from './coverArt';
import {registerDeletionRoutes} from './deletionRoutes';
import {registerGroupPage} from './groupPage';
import {registerInvitationPage} from './invitationPage';
import {sendPage} from './layout';
import {createPageContext} from './pageContext';
import {sendErrorPage} from './pageErrorHandler';
import {renderHomePage, renderLegalPage} from './pages';
import {registerPlanPage} from './plan/planPage';
import {registerUnsubscribeRoutes} from './unsubscribeRoutes';

async function registerAnonymousPages(app: FastifyInstance): Promise<void> {
  app.addHook('onRequest', createAccessHook('public'));

  app.get('/', (request, reply) => {
    const context = createPageContext(request);
    return sendPage(reply, context, renderHomePage(context));
  });

  for (const documentId of LEGAL_DOCUMENT_IDS) {
    app.get(`/${documentId}`, (request, reply) => {
      const context = createPageContext(request);
      return sendPage(reply, context, renderLegalPage(getLegalDocument(context, documentId)));
    });
  }

  registerAssociationRoutes(app);
  registerCoverArtRoutes(app);
  registerDeletionRoutes(app);
  await app.register(registerUnsubscribeRoutes);
}

export async function registerLandingRoutes(app: FastifyInstance): Promise<void> {
  app.setErrorHandler(sendErrorPage);
  await app.register(formbody);
  await app.register(cookie);
  await app.register(registerAnonymousPages);
  registerInvitationPage(app);
  registerPlanPage(app);
  registerGroupPage(app);
}
