import {randomUUID} from 'node:crypto';
import {SECOND_MS} from '@nowish/contract';
import Fastify, {LogController, type FastifyBaseLogger, type FastifyInstance} from 'fastify';
import type {z} from 'zod';
import type {ServerContext} from '../context';
import {ApiError} from '../errors';
import {createProxyPredicate} from './clientNetwork';
import {sendError} from './errorHandler';

// Fits the longest valid text field even when every code unit is written as a JSON escape.
export const BODY_LIMIT_BYTES = 256 * 1024;
const HANDSHAKE_TIMEOUT_MS = 15 * SECOND_MS;
const REQUEST_TIMEOUT_MS = 120 * SECOND_MS;
const INACTIVITY_TIMEOUT_MS = 75 * SECOND_MS;
const DRAIN_TIMEOUT_MS = 10 * SECOND_MS;
const DRAIN_INTERVAL_MS = 50;

/** HTTP clients send a default content type with an empty body, which Fastify would reject. */
function configureBodyParsers(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, body, done) => (body === '' ? done(null) : parseJson(request, body, done)),
  );
  app.addContentTypeParser('*', ({headers, is404}, _payload, done) => {
    const hasBody = Number(headers['content-length']) > 0 || 'transfer-encoding' in headers;
    done(hasBody && !is404 ? new ApiError('UNSUPPORTED_MEDIA_TYPE') : null);
  });
}

/** Many HTTP clients write an absent query value as `name=`. */
function omitEmptyValues(query: object): object {
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));
}

function configureSchemas(app: FastifyInstance): void {
  app.setValidatorCompiler<z.ZodType>(({schema, httpPart}) => (input: unknown) => {
    const result = schema.safeParse(
      httpPart === 'querystring' ? omitEmptyValues(input as object) : (input ?? {}),
    );
    if (result.success) return {value: result.data};
    // A path with a malformed id identifies no resource.
    if (httpPart === 'params') return {error: new ApiError('NOT_FOUND')};
    return {error: new ApiError('VALIDATION_FAILED', {issues: result.error.issues})};
  });
  // Response schemas type the handlers and document the API. They are not evaluated per response.
  app.setSerializerCompiler(() => response => JSON.stringify(response));
}

/** Creates the HTTPS server with its parsing, validation and error format, and no routes. */
export function createHttpServer(context: ServerContext): FastifyInstance {
  const {tls, trustedProxies} = context.config;
  const loggerInstance: FastifyBaseLogger = context.logger;
  const app: FastifyInstance = Fastify({
    https: {...tls, handshakeTimeout: HANDSHAKE_TIMEOUT_MS},
    loggerInstance,
    logController: new LogController({disableRequestLogging: true}),
    genReqId: () => randomUUID(),
    trustProxy: trustedProxies.length > 0 && createProxyPredicate(trustedProxies),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // Releases the response of a client that stops reading. WebSockets have their own heartbeat.
    connectionTimeout: INACTIVITY_TIMEOUT_MS,
    return503OnClosing: false,
    frameworkErrors: sendError,
  });
  app.decorate('serverContext', context);
  app.decorateRequest('session', null);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(new ApiError('NOT_FOUND'), request, reply));
  configureBodyParsers(app);
  configureSchemas(app);
  return app;
}

/** Stops accepting connections and lets requests in progress finish, for up to 10 seconds. */
export async function closeHttpServer(app: FastifyInstance): Promise<void> {
  // close() ends only the keep-alive connections that are idle at the time of the call.
  const interval = setInterval(() => app.server.closeIdleConnections(), DRAIN_INTERVAL_MS);
  const timeout = setTimeout(() => app.server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  try {
    await app.close();
  } finally {
    clearInterval(interval);
    clearTimeout(timeout);
  }
}
