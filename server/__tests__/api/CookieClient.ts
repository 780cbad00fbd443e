import {randomUUID} from 'node:crypto';
import {DAY_MS} from '@nowish/contract';
import {hashToken} from '../../src/access/tokens';
import {TestUser} from '../support';

/** A user who sends a browser's session cookie and Origin, and no bearer token. */
export class CookieClient extends TestUser {
  private cookie?: Promise<string>;

  override async getAccessToken() {
    return '';
  }

  private async createCookie() {
    const {database, clock} = this.server;
    const token = randomUUID();
    await database
      .insertInto('sessions')
      .values({
        userId: this.id,
        cookieHash: hashToken(token),
        createdAt: clock.now(),
        expiresAt: clock.getTimestamp(DAY_MS),
      })
      .execute();
    return `__Host-session=${token}`;
  }

  override async sendRequest(...[method, url, options]: Parameters<TestUser['sendRequest']>) {
    const cookie = await (this.cookie ??= this.createCookie());
    return super.sendRequest(method, url, {
      ...options,
      headers: {...options?.headers, cookie, origin: this.server.url},
    });
  }
}
