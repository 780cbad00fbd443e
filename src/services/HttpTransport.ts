import {errorResponseSchema, SECOND_MS} from '@nowish/contract';
import axios, {type AxiosInstance, type AxiosRequestConfig, type AxiosResponse} from 'axios';
import type {i18n as I18n} from 'i18next';
import mitt from 'mitt';
import {REQUEST_TIMEOUT_MS} from '../config/timeouts';
import type {RequestFailure} from '../types/RequestFailure';
import {getOverloadDelayMs, MAX_OVERLOAD_RETRY_COUNT} from '../utils/retry';
import ApiError, {createTransportError} from './ApiError';
import type ServerClock from './ServerClock';

export interface HttpRequest extends Pick<AxiosRequestConfig<unknown>, 'method' | 'url' | 'data'> {
  query?: unknown;
  accessToken?: string;
  onUploadProgress?: (fraction: number) => void;
}

/** Sends HTTP requests, and maps every unsuccessful outcome to an `ApiError`. */
export default class HttpTransport {
  readonly events = mitt<{requestSettled: {hasResponse: boolean}}>();
  private readonly axios: AxiosInstance;
  private overloadPause: Promise<void> | null = null;

  constructor(
    baseURL: string,
    private readonly i18n: I18n,
    private readonly clock: ServerClock,
  ) {
    this.axios = axios.create({baseURL, validateStatus: null, withXSRFToken: false});
  }

  /** After a 503 with `Retry-After`, every request waits for that time, and a rejected GET is repeated. */
  async send(request: HttpRequest, retryCount = 0): Promise<unknown> {
    if (this.overloadPause) await this.overloadPause;
    const response = await this.getResponse(request);
    this.clock.synchronize(String(response.headers.date));
    this.events.emit('requestSettled', {hasResponse: true});
    if (response.status < 300) return response.data;
    const failure = this.getFailure(response);
    if (failure.code === 'SERVICE_UNAVAILABLE' && failure.retryAfterMs) {
      this.overloadPause ??= this.pauseRequests(failure.retryAfterMs);
      if (request.method === 'GET' && retryCount < MAX_OVERLOAD_RETRY_COUNT)
        return this.send(request, retryCount + 1);
    }
    throw new ApiError(failure);
  }

  private async pauseRequests(retryAfterMs: number): Promise<void> {
    await new Promise<void>(resolve => setTimeout(resolve, getOverloadDelayMs(retryAfterMs)));
    this.overloadPause = null;
  }

  private async getResponse({
    query,
    accessToken,
    onUploadProgress,
    ...config
  }: HttpRequest): Promise<AxiosResponse<unknown>> {
    const abortController = new AbortController();
    const startTimer = (): ReturnType<typeof setTimeout> =>
      setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
    let timer = startTimer();
    try {
      return await this.axios.request<unknown>({
        ...config,
        params: query,
        signal: abortController.signal,
        headers: {
          'Accept-Language': this.i18n.language,
          ...(accessToken && {Authorization: `Bearer ${accessToken}`}),
        },
        onUploadProgress:
          onUploadProgress &&
          (({progress = 0}) => {
            // Progress restarts the timeout, so that a photo can upload over a slow connection.
            clearTimeout(timer);
            timer = startTimer();
            onUploadProgress(progress);
          }),
      });
    } catch (error) {
      if (!axios.isAxiosError(error)) throw error;
      this.events.emit('requestSettled', {hasResponse: false});
      throw createTransportError(this.i18n, {isTimeout: abortController.signal.aborted});
    } finally {
      clearTimeout(timer);
    }
  }

  private getFailure({data, headers}: AxiosResponse<unknown>): RequestFailure {
    const body = errorResponseSchema.safeParse(data);
    // A body in another format comes from a proxy in front of the API.
    if (!body.success)
      return {code: 'SERVICE_UNAVAILABLE', message: this.i18n.t('errors.SERVICE_UNAVAILABLE')};
    return {
      ...body.data.error,
      retryAfterMs: Number(headers['retry-after']) * SECOND_MS || undefined,
    };
  }
}
