import type {ClientToServerEvents, ServerToClientEvents} from '@nowish/contract';
import {Agent} from 'node:https';
import {io, type Socket} from 'socket.io-client';
import {OffsetClock} from '../launcher/OffsetClock';
import {PREVIEW_API_PATH} from '../preview/urls';
import {ApiConnection} from './ApiConnection';

/** A connection from Node to a dev server whose certificate `ca` signed. */
export class ServerConnection extends ApiConnection {
  constructor(
    readonly url: string,
    private readonly ca: string,
    /** Shows the server's time. */
    readonly clock = new OffsetClock(),
  ) {
    super({baseURL: url, httpsAgent: new Agent({ca, keepAlive: true})});
  }

  /** Sets the server's clock `offsetMs` ahead of the system's, and runs the jobs that become due. */
  async setClockOffset(offsetMs: number): Promise<void> {
    await this.sendRequest({method: 'PUT', url: `${PREVIEW_API_PATH}/clock`, data: {offsetMs}});
    this.clock.offsetMs = offsetMs;
  }

  openSocket(accessToken: string): Socket<ServerToClientEvents, ClientToServerEvents> {
    return io(this.url, {
      transports: ['websocket'],
      auth: {token: accessToken},
      ca: this.ca,
      forceNew: true,
      reconnection: false,
    });
  }
}
