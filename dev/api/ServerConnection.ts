import {endpoints, type AuthResult} from '@nowish/contract';
import {Agent} from 'undici';
import type {MailQuery, ReceivedMail} from '../launcher/mailInbox';
import {OffsetClock} from '../launcher/OffsetClock';
import {PREVIEW_API_PATH} from '../preview/urls';
import {HttpClient, ResponseError, type RequestOptions} from './HttpClient';
import {openSocket, type ApiSocket} from './openSocket';

/** A connection from Node to a dev server whose certificate `ca` signed. */
export class ServerConnection extends HttpClient {
  constructor(
    readonly url: string,
    private readonly ca: string,
    /** Shows the server's time. */
    readonly clock = new OffsetClock(),
  ) {
    super({url, dispatcher: new Agent({connect: {ca}})});
  }

  listMail(query: MailQuery = {}): Promise<ReceivedMail[]> {
    return this.callPreviewApi('GET', 'mail', {query});
  }

  /** Returns the code in the newest mail to `email`, waiting for the first one if necessary. */
  async readSignInCode(email: string): Promise<string> {
    return (await this.callPreviewApi<{code: string}>('GET', 'sign-in-code', {query: {to: email}}))
      .code;
  }

  /** Requests a code, reads it from the inbox and verifies it. Creates the account if it is new. */
  async signIn(email: string): Promise<AuthResult> {
    const {challengeId} = await this.fetchBody(endpoints.startAuth, {
      body: {email, intent: 'signUp'},
    });
    const code = await this.readSignInCode(email);
    return this.fetchBody(endpoints.verifyAuth, {body: {challengeId, code}});
  }

  /** Sets the server's clock `offsetMs` ahead of the system's, and runs the jobs that become due. */
  async setClockOffset(offsetMs: number): Promise<void> {
    await this.callPreviewApi('PUT', 'clock', {json: {offsetMs}});
    this.clock.offsetMs = offsetMs;
  }

  openSocket(accessToken: string): ApiSocket {
    return openSocket(this.url, this.ca, {token: accessToken});
  }

  private async callPreviewApi<Body>(
    method: 'GET' | 'PUT',
    name: string,
    options: RequestOptions,
  ): Promise<Body> {
    const path = `${PREVIEW_API_PATH}/${name}`;
    const response = await this.sendRequest(method, path, options);
    if (response.status >= 300) throw new ResponseError(`${method} ${path}`, response);
    return response.body as Body;
  }
}
