import {opaqueStringSchema, userParamsSchema} from '@nowish/contract';
import type {FastifyInstance} from 'fastify';
import html from 'html-template-tag';
import type {z} from 'zod';
import {createAccessHook} from '../../http/registerEndpoint';
import {getRequestTranslator} from '../../http/requestLanguage';
import type {Translator} from '../../i18n';
import {renderCardPage, renderSubmitButton, type PublicPage} from '../../landing/components';
import {sendPage} from '../../landing/layout';
import {createPageErrorHandler} from '../../landing/pageErrorHandler';
import {
  disableNotificationMail,
  isUnsubscribeSignatureValid,
  UNSUBSCRIBE_PATH,
} from './unsubscribe';

function renderFormPage(t: Translator): PublicPage {
  const form = html`<form method="post">$${renderSubmitButton(t('unsubscribePage.submit'))}</form>`;
  return renderCardPage(t('unsubscribePage.title'), t('unsubscribePage.body'), form);
}

export function registerUnsubscribeRoutes(app: FastifyInstance): void {
  const {config, database} = app.serverContext;
  const path = `${UNSUBSCRIBE_PATH}/:userId/:signature`;
  const params = userParamsSchema
    .extend({signature: opaqueStringSchema})
    .refine(({userId, signature}) => isUnsubscribeSignatureValid(config, userId, signature));

  app.addHook('onRequest', createAccessHook('public'));
  app.setErrorHandler(
    createPageErrorHandler(t =>
      renderCardPage(t('unsubscribePage.errorTitle'), t('unsubscribePage.errorBody')),
    ),
  );
  // RFC 8058 allows either encoding for a one-click POST. Its body is constant, so it is not read.
  app.addContentTypeParser(
    ['application/x-www-form-urlencoded', 'multipart/form-data'],
    (_request, _payload, done) => done(null),
  );

  // GET changes nothing, because mail scanners open every link.
  app.get(path, {schema: {params}}, (request, reply) =>
    sendPage(reply, renderFormPage(getRequestTranslator(request))),
  );

  app.post<{Params: z.infer<typeof params>}>(path, {schema: {params}}, async (request, reply) => {
    await disableNotificationMail(database, request.params.userId);
    const t = getRequestTranslator(request);
    return sendPage(
      reply,
      renderCardPage(t('unsubscribePage.doneTitle'), t('unsubscribePage.doneBody')),
    );
  });
}
