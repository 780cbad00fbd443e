import {ERROR_STATUSES, type ErrorCode} from '@nowish/contract';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {ApiError, toApiError, toErrorDetail} from '../errors';
import {getRequestLanguage} from './requestLanguage';

const ERROR_CODES_BY_STATUS: Record<number, ErrorCode> = {
  404: 'NOT_FOUND',
  413: 'PAYLOAD_TOO_LARGE',
  414: 'NOT_FOUND',
  415: 'UNSUPPORTED_MEDIA_TYPE',
};

/** Maps the 4xx errors of Fastify and its plugins, such as malformed JSON or an oversized body. */
export function mapFrameworkError(error: unknown): unknown {
  const {statusCode = 500} = error as FastifyError;
  if (error instanceof ApiError || statusCode >= 500) return error;
  const errorCode = ERROR_CODES_BY_STATUS[statusCode];
  return errorCode ? new ApiError(errorCode) : new ApiError('VALIDATION_FAILED', {issues: []});
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const apiError = toApiError(mapFrameworkError(error), request.log);
  const {errorCode, details} = apiError;
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  if (errorCode === 'UNAUTHENTICATED') reply.header('www-authenticate', 'Bearer');
  reply
    .code(ERROR_STATUSES[errorCode])
    .type('application/json')
    .header('cache-control', 'no-store')
    .send({
      error: toErrorDetail(apiError, getRequestLanguage(request)),
    });
}
