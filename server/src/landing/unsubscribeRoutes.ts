import {opaqueStringSchema, userParamsSchema} from '@nowish/contract';
import type {FastifyPluginCallback} from 'fastify';
import type {z} from 'zod';
import {html} from '../html';
import {
  disableNotificationMail,
  isUnsubscribeSignatureValid,
  UNSUBSCRIBE_PATH,
} from '../modules/notifications/unsubscribe';
import {renderCardPage} from './components';
import {renderButton} from './forms';
import {sendPage} from './layout';
import {createPageContext} from './pageContext';
import {applyErrorStatus} from './pageErrorHandler';

export const registerUnsubscribeRoutes: FastifyPluginCallback = (app, _options, done) => {
  const {config, database} = app.serverContext;
  const path = `${UNSUBSCRIBE_PATH}/:userId/:signature`;
  const params = userParamsSchema
    .extend({signature: opaqueStringSchema})
    .refine(({userId, signature}) => isUnsubscribeSignatureValid(config, userId, signature));

  app.setErrorHandler((error, request, reply) => {
    const context = createPageContext(request);
    const {t} = context;
    applyErrorStatus(reply, error);
    const page = renderCardPage(t('unsubscribePage.errorTitle'), t('unsubscribePage.errorBody'));
    sendPage(reply, context, page);
  });
  // RFC 8058 allows this encoding too for a one-click POST. Its body is constant, so it is not read.
  app.addContentTypeParser('multipart/form-data', (_request, _payload, onParsed) => onParsed(null));

  // GET changes nothing, because mail scanners open every link.
  app.get(path, {schema: {params}}, (request, reply) => {
    const context = createPageContext(request);
    const {t} = context;
    const form = html`<form method="post">${renderButton(t('unsubscribePage.submit'))}</form>`;
    return sendPage(
      reply,
      context,
      renderCardPage(t('unsubscribePage.title'), t('unsubscribePage.body'), form),
    );
  });

  app.post<{Params: z.infer<typeof params>}>(path, {schema: {params}}, async (request, reply) => {
    const context = createPageContext(request);
    const {t} = context;
    await disableNotificationMail(database, request.params.userId);
    return sendPage(
      reply,
      context,
      renderCardPage(t('unsubscribePage.doneTitle'), t('unsubscribePage.doneBody')),
    );
  });
  done();
};
