import {resolveLanguage, type Language} from '@nowish/contract';
import type {FastifyRequest} from 'fastify';

/** `request` is an HTTP request or a socket's handshake. */
export function getRequestLanguage(request: Pick<FastifyRequest, 'headers'>): Language {
  return resolveLanguage(request.headers['accept-language']?.split(',') ?? []);
}
