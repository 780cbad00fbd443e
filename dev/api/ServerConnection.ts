import {Agent} from 'node:https';
import {OffsetClock} from '../launcher/OffsetClock';
import {PREVIEW_API_PATH} from '../preview/urls';
import {ApiConnection} from './ApiConnection';
import {openSocket, type ApiSocket} from './openSocket';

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

  openSocket(accessToken: string): ApiSocket {
    return openSocket(this.url, this.ca, {token: accessToken});
  }
}
