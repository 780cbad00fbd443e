import {ERROR_STATUSES, type ErrorDetail} from '@nowish/contract';
import type {FastifyReply, FastifyRequest} from 'fastify';
import {toApiError, toErrorDetail} from '../errors';
import {mapFrameworkError} from '../http/errorHandler';
import {getRequestLanguage} from '../http/requestLanguage';
import {renderCardPage, renderUnsentText} from './components';
import {sendPage} from './layout';
import {createPageContext} from './pageContext';

/** Gives `reply` the status that the API has for `error`, and returns the API's message. */
export function applyErrorStatus(reply: FastifyReply, error: unknown): ErrorDetail {
  const apiError = toApiError(mapFrameworkError(error), reply.log);
  const {retryAfterSeconds} = apiError.details;
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  reply.code(ERROR_STATUSES[apiError.errorCode]);
  return toErrorDetail(apiError, getRequestLanguage(reply.request));
}

export function sendErrorPage(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const context = createPageContext(request);
  const {message} = applyErrorStatus(reply, error);
  // The text of a form from another site is not the user's, and is not shown.
  const page = renderCardPage(
    context.t('errorPage.title'),
    message,
    reply.statusCode >= 429 && renderUnsentText(context),
  );
  sendPage(reply, context, page);
}
