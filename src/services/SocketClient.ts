import type {
  ClientEventName,
  ClientEventPayload,
  ClientEventResult,
  ErrorResponse,
  ServerEventName,
} from '@nowish/contract';
import type {i18n as I18n} from 'i18next';
import mitt from 'mitt';
import {io, type Socket} from 'socket.io-client';
import {RECONNECTION_OPTIONS, REQUEST_TIMEOUT_MS} from '../config/timeouts';
import type ApiClient from './ApiClient';
import ApiError, {createTransportError} from './ApiError';

type SocketClientEvents = {
  connected: undefined;
  /** `isRejected`: the server rejected or closed the connection, so the client does not reconnect by itself. */
  disconnected: {isRejected: boolean};
  received: {name: ServerEventName; payload: unknown};
};

export default class SocketClient {
  readonly events = mitt<SocketClientEvents>();
  private readonly socket: Socket;

  constructor(
    url: string,
    apiClient: ApiClient,
    private readonly i18n: I18n,
  ) {
    this.socket = io(url, {
      transports: ['websocket'],
      autoConnect: false,
      forceNew: true,
      ...RECONNECTION_OPTIONS,
      auth: setCredentials =>
        setCredentials({...apiClient.getSocketCredentials(), acceptsMessageBatches: true}),
    });
    this.socket
      .on('connect', () => this.events.emit('connected'))
      .on('connect_error', () =>
        this.events.emit('disconnected', {isRejected: !this.socket.active}),
      )
      .on('disconnect', reason =>
        this.events.emit('disconnected', {isRejected: reason === 'io server disconnect'}),
      )
      .onAny((name: ServerEventName, payload: unknown) =>
        this.events.emit('received', {name, payload}),
      );
  }

  /** Opens a new connection at once, replacing a dead one and cancelling any reconnection backoff. */
  reconnect(): void {
    this.socket.disconnect().connect();
  }

  disconnect(): void {
    this.socket.disconnect();
    // Socket.IO would deliver buffered events on the next connection, which can be another account's.
    this.socket.sendBuffer = [];
  }

  /** Emits an event and returns its acknowledgement. Rejects with an `ApiError`, at once when disconnected. */
  async emit<Name extends ClientEventName>(
    name: Name,
    payload: ClientEventPayload<Name>,
  ): Promise<ClientEventResult<Name>> {
    if (!this.socket.connected) throw this.createEmitError();
    const result = (await this.socket
      .timeout(REQUEST_TIMEOUT_MS)
      .emitWithAck<string>(name, payload)
      .catch(() => {
        throw this.createEmitError();
      })) as ClientEventResult<Name> & Partial<ErrorResponse>;
    if (result.error) throw new ApiError(result.error);
    return result;
  }

  private createEmitError(): ApiError {
    return createTransportError(this.i18n, {isTimeout: this.socket.connected});
  }
}
