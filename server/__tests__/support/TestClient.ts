import {
  buildEndpointPath,
  type Endpoint,
  type EndpointRequest,
  type EndpointResponse,
  type ErrorDetail,
} from '@nowish/contract';
import {request, type Dispatcher} from 'undici';
import type {TestServer} from './testServer';

export interface TestResponse<Body = unknown> {
  status: number;
  headers: Dispatcher.ResponseData['headers'];
  /** Parsed JSON, or text for any other content type. */
  body: Body;
  bytes: Buffer;
  error: ErrorDetail | undefined;
}

interface RequestOptions {
  headers?: Record<string, string>;
  query?: Record<string, unknown>;
  json?: unknown;
  body?: Dispatcher.RequestOptions['body'];
}

type CallInput<E extends Endpoint> = Partial<EndpointRequest<E>> & Pick<RequestOptions, 'headers'>;

/** An HTTPS client of one server instance. */
export class TestClient {
  constructor(
    readonly server: TestServer,
    protected accessToken?: string,
  ) {}

  async getAccessToken() {
    return this.accessToken;
  }

  /** `url` is a path, or an absolute URL of which only the path and the query are used. */
  async sendRequest(
    method: Dispatcher.HttpMethod,
    url: string,
    {headers, query = {}, json, body}: RequestOptions = {},
  ): Promise<TestResponse> {
    const target = new URL(url, this.server.url);
    for (const [name, value] of Object.entries(query)) {
      if (value !== undefined) target.searchParams.set(name, String(value));
    }
    const accessToken = await this.getAccessToken();
    const response = await request(`${this.server.url}${target.pathname}${target.search}`, {
      dispatcher: this.server.dispatcher,
      method,
      headers: {
        ...(accessToken && {authorization: `Bearer ${accessToken}`}),
        ...(json !== undefined && {'content-type': 'application/json'}),
        ...headers,
      },
      body: json === undefined ? body : JSON.stringify(json),
    });
    const bytes = Buffer.from(await response.body.arrayBuffer());
    const isJson = String(response.headers['content-type']).startsWith('application/json');
    const responseBody = isJson ? JSON.parse(bytes.toString()) : bytes.toString();
    return {
      status: response.statusCode,
      headers: response.headers,
      body: responseBody,
      bytes,
      error: responseBody.error,
    };
  }

  /** Resolves with the response, whatever its status. */
  call<E extends Endpoint>(endpoint: E, input: CallInput<E> = {}) {
    const {params, query, body, headers} = input as RequestOptions & {
      params?: Record<string, string>;
    };
    const path = buildEndpointPath(endpoint, params);
    const response = this.sendRequest(endpoint.method, path, {query, headers, json: body});
    return response as Promise<TestResponse<EndpointResponse<E>>>;
  }

  /** Resolves with the body of a successful response, and rejects for any other. */
  async fetchBody<E extends Endpoint>(endpoint: E, input: CallInput<E> = {}) {
    const {status, body} = await this.call(endpoint, input);
    if (status >= 300) {
      throw new Error(
        `${endpoint.method} ${endpoint.path} returned ${status}: ${JSON.stringify(body)}`,
      );
    }
    return body;
  }
}
