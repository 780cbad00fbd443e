import {
  buildEndpointPath,
  endpoints,
  type Endpoint,
  type EndpointArgs,
  type EndpointResponse,
  type SessionTokens,
} from '@nowish/contract';
import mitt from 'mitt';
import type {TokenStore} from '../platform/TokenStore';
import ApiError from './ApiError';
import type HttpTransport from './HttpTransport';
import type {HttpRequest} from './HttpTransport';

interface Session {
  tokens: SessionTokens;
  pendingRefresh?: Promise<void>;
}

/** The members of `args` that are not path parameters form the query or the body. */
function buildHttpRequest(endpoint: Endpoint, args: Record<string, string> = {}): HttpRequest {
  const pathSegments = endpoint.path.split('/');
  const fields = Object.fromEntries(
    Object.entries(args).filter(([name]) => !pathSegments.includes(`:${name}`)),
  );
  return {
    method: endpoint.method,
    url: buildEndpointPath(endpoint, args),
    query: endpoint.query && fields,
    data: endpoint.body && fields,
  };
}

function isUnauthenticated(error: unknown): error is ApiError {
  return error instanceof ApiError && error.failure.code === 'UNAUTHENTICATED';
}

/** Calls the contract's endpoints. It is the only holder of the session's tokens. */
export default class ApiClient {
  /** `accountClosed` carries the server's explanation of a deletion or a suspension. */
  readonly events = mitt<{sessionExpired: undefined; accountClosed: string}>();
  private session: Session | null = null;
  private readonly detachedSessions = new Set<Session>();

  constructor(
    private readonly transport: HttpTransport,
    private readonly tokenStore: TokenStore,
  ) {}

  /** Returns whether the token store held a session. */
  async restoreSession(): Promise<boolean> {
    const tokens = await this.tokenStore.readTokens();
    this.session = tokens && {tokens};
    return tokens !== null;
  }

  startSession(tokens: SessionTokens): Promise<void> {
    this.session = {tokens};
    return this.tokenStore.writeTokens(tokens);
  }

  /** Stops using the session. Its tokens stay stored until it is revoked, which may be after a restart. */
  detachSession(): void {
    if (this.session) this.detachedSessions.add(this.session);
    this.session = null;
  }

  async revokeDetachedSessions(): Promise<void> {
    for (const session of this.detachedSessions) {
      await this.sendAuthenticated(buildHttpRequest(endpoints.signOut), session).catch(
        (error: unknown) => {
          if (!isUnauthenticated(error)) throw error;
        },
      );
      if (!this.session) await this.tokenStore.clearTokens();
      this.detachedSessions.delete(session);
    }
  }

  getSocketCredentials(): {token?: string} {
    return {token: this.session?.tokens.accessToken};
  }

  async request<E extends Endpoint>(
    endpoint: E,
    args: EndpointArgs<E>,
    overrides?: Pick<HttpRequest, 'data' | 'onUploadProgress'>,
  ): Promise<EndpointResponse<E>> {
    const request = {...buildHttpRequest(endpoint, args as Record<string, string>), ...overrides};
    const isAnonymous = endpoint.access === 'public' && !endpoint.isSessionOptional;
    const response = await (isAnonymous || !this.session
      ? this.transport.send(request)
      : this.sendAuthenticated(request, this.session));
    return response as EndpointResponse<E>;
  }

  private async sendAuthenticated(request: HttpRequest, session: Session): Promise<unknown> {
    const {accessToken} = session.tokens;
    try {
      return await this.transport.send({...request, accessToken});
    } catch (error) {
      if (!isUnauthenticated(error)) throw error;
      // A different access token means that a concurrent request has already refreshed the session.
      if (session.tokens.accessToken === accessToken) {
        session.pendingRefresh ??= this.refreshSession(session);
        await session.pendingRefresh;
      }
      return this.transport.send({...request, accessToken: session.tokens.accessToken});
    }
  }

  private async refreshSession(session: Session): Promise<void> {
    try {
      const {refreshToken} = session.tokens;
      session.tokens = await this.request(endpoints.refreshSession, {refreshToken});
      if (session === this.session) await this.tokenStore.writeTokens(session.tokens);
    } catch (error) {
      if (isUnauthenticated(error) && session === this.session) {
        this.session = null;
        if (error.failure.reason) this.events.emit('accountClosed', error.failure.message);
        else this.events.emit('sessionExpired');
        await this.tokenStore.clearTokens();
      }
      throw error;
    } finally {
      session.pendingRefresh = undefined;
    }
  }
}
