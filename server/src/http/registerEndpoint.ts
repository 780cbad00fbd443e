import {Readable} from 'node:stream';
import {
  errorResponseSchema,
  type AccessLevel,
  type Endpoint,
  type EndpointResponse,
  type ParsedEndpointRequest,
} from '@nowish/contract';
import type {} from '@fastify/swagger';
import type {FastifyInstance, FastifyReply, FastifyRequest, FastifySchema} from 'fastify';
import {z} from 'zod';
import type {PublicRequestContext, RequestContext, ServerContext} from '../context';
import {ApiError} from '../errors';
import {authenticateAccessToken, type AuthenticatedSession} from '../access/authentication';
import {getClientNetwork} from './clientNetwork';
import type {RateLimitName} from './rateLimiter';
import {getRequestLanguage} from './requestLanguage';

declare module 'fastify' {
  interface FastifyInstance {
    serverContext: ServerContext;
  }
  interface FastifyRequest {
    /** Null on a public route. */
    session: AuthenticatedSession | null;
  }
}

export type EndpointInput<E extends Endpoint> = ParsedEndpointRequest<E> & {
  context: E['access'] extends 'public' ? PublicRequestContext : RequestContext;
  request: FastifyRequest;
  reply: FastifyReply;
};

/** A `Buffer` or a stream is the response already encoded as JSON. */
type HandlerResult<E extends Endpoint> = EndpointResponse<E> | Buffer | Readable;

interface EndpointOptions {
  /** Replaces the default limit, which follows from the method and the access level. */
  rateLimit?: RateLimitName;
  /** For a public route with a credential in its body: past the network's limit, its owner's applies. */
  findUserId?: (request: FastifyRequest) => Promise<string | undefined>;
}

const BEARER_TOKEN_PATTERN = /^Bearer +(\S+)$/i;

/** On an authenticated route, the result is a `RequestContext`. */
export function createRequestContext(request: FastifyRequest): PublicRequestContext {
  const {serverContext} = request.server;
  const context = {
    now: serverContext.clock.now(),
    language: getRequestLanguage(request),
    userId: request.session?.userId,
    sessionId: request.session?.sessionId,
    ...serverContext,
  };
  return context;
}

/** Creates an `onRequest` hook, so that a request is rejected before its body is read. */
export function createAccessHook(
  access: AccessLevel,
  {
    rateLimit,
    findUserId,
    isSessionOptional,
  }: EndpointOptions & Pick<Endpoint, 'isSessionOptional'> = {},
): (request: FastifyRequest) => Promise<void> {
  return async request => {
    const {serverContext} = request.server;
    const {rateLimiter} = serverContext;
    const isRead = request.method === 'GET' || request.method === 'HEAD';
    const accessToken = BEARER_TOKEN_PATTERN.exec(request.headers.authorization ?? '')?.[1];
    if (access === 'public' && !(isSessionOptional && accessToken)) {
      return rateLimiter
        .consume(rateLimit ?? (isRead ? 'publicRead' : 'publicWrite'), getClientNetwork(request))
        .catch(async (error: unknown) => {
          const isRateLimited = error instanceof ApiError;
          const userId = isRateLimited && (await findUserId?.(request));
          if (!userId) throw error;
          await rateLimiter.consume('write', userId);
        });
    }
    if (!accessToken) throw new ApiError('UNAUTHENTICATED');
    request.session = await authenticateAccessToken(
      serverContext,
      accessToken,
      access === 'public' ? 'account' : access,
    );
    return rateLimiter.consume(rateLimit ?? (isRead ? 'read' : 'write'), request.session.userId);
  };
}

function buildRouteSchema(endpoint: Endpoint, status: number): FastifySchema {
  return {
    summary: endpoint.summary,
    security: endpoint.access === 'public' ? [] : [{bearerAuth: []}],
    ...(endpoint.params && {params: endpoint.params}),
    ...(endpoint.query && {querystring: endpoint.query}),
    ...(endpoint.body && {body: endpoint.body}),
    response: {[status]: endpoint.response ?? z.undefined(), default: errorResponseSchema},
  };
}

/** Registers a route with the access level, rate limit, validation and status of `endpoint`. */
export function registerEndpoint<E extends Endpoint>(
  app: FastifyInstance,
  endpoint: E,
  handler: (input: EndpointInput<E>) => HandlerResult<E> | Promise<HandlerResult<E>>,
  options?: EndpointOptions,
): void {
  const status = endpoint.status ?? 200;
  const accessHook = createAccessHook(endpoint.access, {...endpoint, ...options});
  app.route({
    method: endpoint.method,
    url: endpoint.path,
    schema: buildRouteSchema(endpoint, status),
    exposeHeadRoute: false,
    ...(options?.findUserId ? {preValidation: accessHook} : {onRequest: accessHook}),
    async handler(request, reply) {
      const {params, query, body} = request;
      const input = {context: createRequestContext(request), params, query, body, request, reply};
      reply.code(status).header('cache-control', 'no-store');
      const result = await handler(input as unknown as EndpointInput<E>);
      if (Buffer.isBuffer(result) || result instanceof Readable)
        reply.type('application/json; charset=utf-8');
      return result ?? reply.send(result);
    },
  });
}
