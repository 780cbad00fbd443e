import {ERROR_STATUSES} from '@nowish/contract';
import type {FastifyReply, FastifyRequest} from 'fastify';
import {toApiError, toErrorDetail} from '../errors';
import {mapFrameworkError} from '../http/errorHandler';
import {getRequestLanguage} from '../http/requestLanguage';
import {getTranslator, type Translator} from '../i18n';
import {renderCardPage, type PublicPage} from './components';
import {sendPage} from './layout';

type ErrorPageRenderer = (t: Translator, message: string, request: FastifyRequest) => PublicPage;

function renderErrorPage(t: Translator, message: string): PublicPage {
  return renderCardPage(t('errorPage.title'), message);
}

/** Creates an error handler that responds with the API's status and message, as a page. */
export function createPageErrorHandler(
  renderPage: ErrorPageRenderer = renderErrorPage,
): (error: unknown, request: FastifyRequest, reply: FastifyReply) => void {
  return (error, request, reply) => {
    const language = getRequestLanguage(request);
    const apiError = toApiError(mapFrameworkError(error), request.log);
    const {code, message, fields = {}} = toErrorDetail(apiError, language);
    const [fieldMessage] = Object.values(fields);
    const {retryAfterSeconds} = apiError.details;
    if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
    reply.code(ERROR_STATUSES[code]);
    sendPage(reply, renderPage(getTranslator(language), fieldMessage ?? message, request));
  };
}
