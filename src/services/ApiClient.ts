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

function isUnauthenticated(error: unknown): boolean {
  return error instanceof ApiError && error.failure.code === 'UNAUTHENTICATED';
}

/** Calls the contract's endpoints. It is the only holder of the session's tokens. */
export default class ApiClient {
  readonly events = mitt<{sessionExpired: undefined}>();
  private session: Session | null = null;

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

  endSession(): Promise<void> {
    this.session = null;
    return this.tokenStore.clearTokens();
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
    const response = await (endpoint.access === 'public' || !this.session
      ? this.transport.send(request)
      : this.sendAuthenticated(request, this.session));
    return response as EndpointResponse<E>;
  }

  private async sendAuthenticated(request: HttpRequest, session: Session): Promise<unknown> {
    const {accessToken} = session.tokens;
    try {
      return await this.transport.send({...request, accessToken});
    } catch (error) {
      if (!isUnauthenticated(error) || session !== this.session) throw error;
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
        this.events.emit('sessionExpired');
        await this.endSession();
      }
      throw error;
    } finally {
      session.pendingRefresh = undefined;
    }
  }
}
