import {
  buildEndpointPath,
  type Endpoint,
  type EndpointRequest,
  type EndpointResponse,
  type ErrorDetail,
  type ErrorResponse,
} from '@nowish/contract';
import {gunzipSync} from 'node:zlib';
import {FormData, util, type Dispatcher} from 'undici';

export interface RequestOptions {
  accessToken?: string;
  headers?: Record<string, string>;
  query?: object;
  json?: unknown;
  body?: Dispatcher.DispatchOptions['body'];
  /** Sent as the multipart field `file`. */
  file?: Uint8Array;
}

export type CallInput<E extends Endpoint> = Partial<EndpointRequest<E>> &
  Pick<RequestOptions, 'accessToken' | 'headers' | 'file'>;

export interface HttpResponse<Body = unknown> {
  status: number;
  headers: Dispatcher.ResponseData['headers'];
  /** Parsed JSON, or text for any other content type. */
  body: Body;
  /** As transferred, so possibly compressed. */
  bytes: Buffer;
  error: ErrorDetail | undefined;
}

export class ResponseError extends Error {
  readonly detail: ErrorDetail | undefined;

  constructor(
    requestLine: string,
    readonly response: HttpResponse,
  ) {
    super(`${requestLine} returned ${response.status}: ${JSON.stringify(response.body)}`);
    this.detail = response.error;
  }
}

/** Decodes on first use, which leaves more of a benchmark's shared CPUs to the server. */
function createResponse(status: number, rawHeaders: Buffer[], chunks: Buffer[]): HttpResponse {
  let body: unknown;
  function decodeBody({headers, bytes}: HttpResponse): unknown {
    const text = (headers['content-encoding'] === 'gzip' ? gunzipSync(bytes) : bytes).toString();
    return text && String(headers['content-type']).startsWith('application/json')
      ? JSON.parse(text)
      : text;
  }
  return {
    status,
    get headers() {
      return util.parseHeaders(rawHeaders);
    },
    get bytes() {
      return Buffer.concat(chunks);
    },
    get body() {
      return (body ??= decodeBody(this));
    },
    get error() {
      return (this.body as Partial<ErrorResponse> | null)?.error;
    },
  };
}

function buildPath(url: string, query: object = {}): string {
  const target = new URL(url, 'https://localhost');
  for (const [name, value] of Object.entries(query))
    if (value !== undefined) target.searchParams.set(name, String(value));
  return target.pathname + target.search;
}

function buildBody({json, body, file}: RequestOptions): RequestOptions['body'] {
  if (!file) return json === undefined ? body : JSON.stringify(json);
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(file)]), 'photo.jpg');
  return form;
}

/** The typed client of the tests, the benchmarks and the demo data. */
export class HttpClient {
  constructor(
    private readonly target: {url: string; dispatcher: Dispatcher},
    protected accessToken?: string,
  ) {}

  getAccessToken(): Promise<string | undefined> {
    return Promise.resolve(this.accessToken);
  }

  /** `url` is a path, or an absolute URL of which only the path and the query are used. */
  async sendRequest(
    method: Dispatcher.HttpMethod,
    url: string,
    options: RequestOptions = {},
  ): Promise<HttpResponse> {
    const accessToken = options.accessToken ?? (await this.getAccessToken());
    const headers = {
      ...(accessToken && {authorization: `Bearer ${accessToken}`}),
      ...(options.json !== undefined && {'content-type': 'application/json'}),
      ...options.headers,
    };
    const path = buildPath(url, options.query);
    const request = {origin: this.target.url, method, path, headers, body: buildBody(options)};
    return new Promise((resolve, reject) => {
      const chunks: Buffer[] = [];
      let response: HttpResponse;
      this.target.dispatcher.dispatch(request, {
        onConnect() {},
        onError: reject,
        onHeaders(status, rawHeaders) {
          response = createResponse(status, rawHeaders, chunks);
          return true;
        },
        onData: chunk => chunks.push(chunk) > 0,
        onComplete: () => resolve(response),
      });
    });
  }

  /** Resolves with the response, whatever its status. */
  call<E extends Endpoint>(
    endpoint: E,
    input: CallInput<E> = {},
  ): Promise<HttpResponse<EndpointResponse<E>>> {
    const {params, body, ...options} = input as RequestOptions & {params?: Record<string, string>};
    const response = this.sendRequest(endpoint.method, buildEndpointPath(endpoint, params), {
      ...options,
      json: body,
    });
    return response as Promise<HttpResponse<EndpointResponse<E>>>;
  }

  /** Resolves with the body of a successful response, and rejects with `ResponseError` for any other. */
  async fetchBody<E extends Endpoint>(
    endpoint: E,
    input: CallInput<E> = {},
  ): Promise<EndpointResponse<E>> {
    const response = await this.call(endpoint, input);
    if (response.status >= 300)
      throw new ResponseError(`${endpoint.method} ${endpoint.path}`, response);
    return response.body;
  }
}
