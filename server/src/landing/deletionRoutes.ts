import formbody from '@fastify/formbody';
import {authStartSchema, authVerificationSchema} from '@nowish/contract';
import type {FastifyInstance} from 'fastify';
import {z} from 'zod';
import {getClientNetwork} from '../http/clientNetwork';
import {createRequestContext} from '../http/registerEndpoint';
import {getRequestTranslator} from '../http/requestLanguage';
import {deleteAccountByCode} from '../modules/account/deletion';
import {startChallenge} from '../modules/auth/challenges';
import {
  renderCodePage,
  renderDeletedPage,
  renderEmailPage,
  renderNoAccountPage,
} from './deletionPages';
import {sendPage} from './layout';
import {createPageErrorHandler} from './pageErrorHandler';
import {DELETION_CONFIRMATION_PATH, DELETION_PATH} from './paths';

const emailFormSchema = authStartSchema.omit({intent: true});
const codeFormSchema = authVerificationSchema.omit({intent: true});
/** The values of a rejected form, which the page shows again. */
const submittedValuesSchema = z.record(z.string(), z.string()).catch({});

export async function registerDeletionRoutes(app: FastifyInstance): Promise<void> {
  await app.register(formbody);

  app.get(DELETION_PATH, (request, reply) =>
    sendPage(reply, renderEmailPage(getRequestTranslator(request))),
  );

  app.post<{Body: z.infer<typeof emailFormSchema>}>(
    DELETION_PATH,
    {
      schema: {body: emailFormSchema},
      errorHandler: createPageErrorHandler((t, message, {body}) =>
        renderEmailPage(t, submittedValuesSchema.parse(body).email, message),
      ),
    },
    async (request, reply) => {
      const context = createRequestContext(request);
      const challengeId = await startChallenge(context, {
        ...request.body,
        purpose: 'deleteAccount',
        network: getClientNetwork(request),
      });
      return sendPage(reply, renderCodePage(getRequestTranslator(request), challengeId));
    },
  );

  app.post<{Body: z.infer<typeof codeFormSchema>}>(
    DELETION_CONFIRMATION_PATH,
    {
      schema: {body: codeFormSchema},
      errorHandler: createPageErrorHandler((t, message, {body}) => {
        const {challengeId = '', code} = submittedValuesSchema.parse(body);
        return renderCodePage(t, challengeId, code, message);
      }),
    },
    async (request, reply) => {
      const t = getRequestTranslator(request);
      const hadAccount = await deleteAccountByCode(createRequestContext(request), request.body);
      return sendPage(reply, hadAccount ? renderDeletedPage(t) : renderNoAccountPage(t));
    },
  );
}
