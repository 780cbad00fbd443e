import {authVerificationSchema, emailSchema, idSchema} from '@nowish/contract';
import type {FastifyInstance} from 'fastify';
import {z} from 'zod';
import {ApiError} from '../errors';
import {getClientNetwork} from '../http/clientNetwork';
import {deleteAccountByCode} from '../modules/account/deletion';
import {isCodeUsedError, startChallenge} from '../modules/auth/challenges';
import {DELETION_PATH} from '../modules/legal/documents';
import {getDeviceTokens} from './cookies';
import {
  DELETION_CONFIRMATION_PATH,
  renderDeletedPage,
  renderDeletionCodePage,
  renderDeletionPage,
  renderNoAccountPage,
} from './deletionPages';
import {sendPage} from './layout';
import {createPageContext, parseForm} from './pageContext';
import {applyErrorStatus} from './pageErrorHandler';

const emailFormSchema = z.object({email: emailSchema, clientId: idSchema.optional()});
const codeFormSchema = authVerificationSchema.omit({intent: true});

export function registerDeletionRoutes(app: FastifyInstance): void {
  app.get(DELETION_PATH, (request, reply) => {
    const context = createPageContext(request, DELETION_PATH);
    return sendPage(reply, context, renderDeletionPage(context));
  });

  app.post(DELETION_PATH, async (request, reply) => {
    const context = createPageContext(request, DELETION_PATH);
    try {
      const form = parseForm(context, emailFormSchema);
      const challengeId = await startChallenge(context, {
        ...form,
        network: getClientNetwork(request),
        deviceTokens: getDeviceTokens(request),
        purpose: 'deleteAccount',
      });
      context.values = {email: form.email, challengeId};
    } catch (error) {
      context.error = applyErrorStatus(reply, error);
      return sendPage(reply, context, renderDeletionPage(context));
    }
    return sendPage(reply, context, renderDeletionCodePage(context));
  });

  app.post(DELETION_CONFIRMATION_PATH, async (request, reply) => {
    const context = createPageContext(request, DELETION_PATH);
    try {
      await deleteAccountByCode(context, parseForm(context, codeFormSchema));
    } catch (error) {
      if (error instanceof ApiError && error.errorCode === 'ACCOUNT_NOT_FOUND')
        return sendPage(reply, context, renderNoAccountPage(context));
      // A used code means that an earlier submission of this form deleted the account.
      if (!isCodeUsedError(error)) {
        context.error = applyErrorStatus(reply, error);
        return sendPage(reply, context, renderDeletionCodePage(context));
      }
    }
    return sendPage(reply, context, renderDeletedPage(context));
  });

  // A restored tab requests the confirmation's URL with GET.
  app.get(DELETION_CONFIRMATION_PATH, (_request, reply) => reply.redirect(DELETION_PATH));
}
