import {ERROR_STATUSES} from '@nowish/contract';
import type {FastifyReply, FastifyRequest} from 'fastify';
import {toApiError, toErrorDetail} from '../errors';
import {mapFrameworkError} from '../http/errorHandler';
import {getTranslator, parseAcceptLanguage, type Translator} from '../i18n';
import {renderCard} from './components';
import {sendPage, type PublicPage} from './layout';

type ErrorPageRenderer = (t: Translator, message: string, request: FastifyRequest) => PublicPage;

export function getRequestTranslator(request: FastifyRequest): Translator {
  return getTranslator(parseAcceptLanguage(request.headers['accept-language']));
}

function renderErrorPage(t: Translator, message: string): PublicPage {
  const title = t('errorPage.title');
  return {title, content: renderCard(title, message)};
}

/** Creates an error handler that responds with the API's status and message, as a page. */
export function createPageErrorHandler(
  renderPage: ErrorPageRenderer = renderErrorPage,
): (error: unknown, request: FastifyRequest, reply: FastifyReply) => void {
  return (error, request, reply) => {
    const language = parseAcceptLanguage(request.headers['accept-language']);
    const apiError = toApiError(mapFrameworkError(error), request.log);
    const {code, message, fields = {}} = toErrorDetail(apiError, language);
    const [fieldMessage] = Object.values(fields);
    const {retryAfterSeconds} = apiError.details;
    if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
    reply.code(ERROR_STATUSES[code]);
    sendPage(reply, renderPage(getTranslator(language), fieldMessage ?? message, request));
  };
}
