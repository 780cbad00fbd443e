import {errorResponseSchema, SECOND_MS} from '@nowish/contract';
import axios, {type AxiosInstance, type AxiosRequestConfig, type AxiosResponse} from 'axios';
import type {i18n as I18n} from 'i18next';
import mitt from 'mitt';
import {REQUEST_TIMEOUT_MS} from '../config/timeouts';
import type {RequestFailure} from '../types/RequestFailure';
import ApiError, {createTransportError} from './ApiError';
import type ServerClock from './ServerClock';

export interface HttpRequest extends Pick<AxiosRequestConfig<unknown>, 'method' | 'url' | 'data'> {
  query?: unknown;
  accessToken?: string;
  onUploadProgress?: (fraction: number) => void;
}

/** Sends one HTTP request, and maps every unsuccessful outcome to an `ApiError`. */
export default class HttpTransport {
  readonly events = mitt<{requestSettled: {hasResponse: boolean}}>();
  private readonly axios: AxiosInstance;

  constructor(
    baseURL: string,
    private readonly i18n: I18n,
    private readonly clock: ServerClock,
  ) {
    this.axios = axios.create({baseURL, validateStatus: null, withXSRFToken: false});
  }

  async send(request: HttpRequest): Promise<unknown> {
    const response = await this.getResponse(request);
    this.clock.synchronize(String(response.headers.date));
    this.events.emit('requestSettled', {hasResponse: true});
    if (response.status >= 300) throw new ApiError(this.getFailure(response));
    return response.data;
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
