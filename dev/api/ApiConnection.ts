import {
  buildEndpointPath,
  endpoints,
  type AuthResult,
  type Endpoint,
  type EndpointRequest,
  type EndpointResponse,
  type ErrorDetail,
  type ErrorResponse,
} from '@nowish/contract';
import axios, {type AxiosInstance, type AxiosRequestConfig, type CreateAxiosDefaults} from 'axios';
import type {MailQuery, ReceivedMail} from '../launcher/mailInbox';
import {PREVIEW_API_PATH} from '../preview/urls';

export type CallInput<E extends Endpoint> = Partial<EndpointRequest<E>> & {form?: FormData};

export class ResponseError extends Error {
  constructor(
    readonly status: number,
    readonly detail: ErrorDetail | undefined,
    requestLine: string,
  ) {
    super(`${requestLine} returned ${status}: ${JSON.stringify(detail)}`);
  }
}

/** A typed client of the dev server, for Node and the browser. A 4xx or 5xx throws `ResponseError`. */
export class ApiConnection {
  private readonly httpClient: AxiosInstance;

  constructor(options: CreateAxiosDefaults = {}) {
    this.httpClient = axios.create({...options, proxy: false, validateStatus: null});
  }

  call<E extends Endpoint>(
    endpoint: E,
    input: CallInput<E> = {},
    accessToken?: string,
  ): Promise<EndpointResponse<E>> {
    const {params, query, body} = input as {
      params?: Record<string, string>;
      query?: object;
      body?: object;
    };
    return this.sendRequest({
      method: endpoint.method,
      url: buildEndpointPath(endpoint, params),
      params: query,
      data: input.form ?? body,
      headers: accessToken ? {authorization: `Bearer ${accessToken}`} : {},
    });
  }

  listMail(query: MailQuery = {}): Promise<ReceivedMail[]> {
    return this.sendRequest({method: 'GET', url: `${PREVIEW_API_PATH}/mail`, params: query});
  }

  /** Returns the code in the newest mail to `email`, waiting for the first one if necessary. */
  async readSignInCode(email: string): Promise<string> {
    const url = `${PREVIEW_API_PATH}/sign-in-code`;
    const {code} = await this.sendRequest<{code: string}>({
      method: 'GET',
      url,
      params: {to: email},
    });
    return code;
  }

  /** Requests a code, reads it from the inbox and verifies it. Creates the account if it is new. */
  async signIn(email: string): Promise<AuthResult> {
    const {challengeId} = await this.call(endpoints.startAuth, {body: {email, intent: 'signUp'}});
    const code = await this.readSignInCode(email);
    return this.call(endpoints.verifyAuth, {body: {challengeId, code}});
  }

  protected async sendRequest<Body>(request: AxiosRequestConfig): Promise<Body> {
    const {status, data} = await this.httpClient.request<Body>(request);
    if (status < 400) return data;
    const {error} = data as Partial<ErrorResponse>;
    throw new ResponseError(status, error, `${request.method} ${request.url}`);
  }
}
