import {randomUUID} from 'node:crypto';
import {endpoints, HOUR_MS, type CurrentUserUpdate} from '@nowish/contract';
import {openSocket} from '../../../dev/api/openSocket';
import {runTransaction} from '../../src/db/transaction';
import {createSession} from '../../src/modules/auth/sessions';
import {TestClient} from './TestClient';
import type {TestServer} from './testServer';

/** Connects over WSS. Rejects with the `connect_error`. */
export async function connectSocket({url, certificate}: TestServer, token?: string) {
  const socket = openSocket(url, certificate.ca, {token});
  await new Promise<void>((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
    // A transport that closes during authentication raises no `connect_error`.
    socket.once('disconnect', reason => reject(new Error(reason)));
  });
  return socket;
}

/** One device of a user. It opens a new session when the test clock passes its token's expiry. */
export class TestUser extends TestClient {
  private session?: {accessToken: Promise<string>; expiryMs: number};

  constructor(
    server: TestServer,
    readonly id: string,
    readonly email: string,
  ) {
    super(server);
  }

  override getAccessToken() {
    const now = this.server.clock.now();
    if (!this.session || now.getTime() >= this.session.expiryMs) {
      const tokens = runTransaction(this.server.database, transaction =>
        createSession(transaction, this.id, now),
      );
      this.session = {
        accessToken: tokens.then(({accessToken}) => accessToken),
        expiryMs: now.getTime() + HOUR_MS,
      };
    }
    return this.session.accessToken;
  }

  /** Returns the same user with a separate session, optionally on another instance. */
  createDevice(server = this.server) {
    return new TestUser(server, this.id, this.email);
  }

  async connectSocket() {
    return connectSocket(this.server, await this.getAccessToken());
  }
}

export interface TestUserOptions extends Omit<CurrentUserUpdate, 'displayName'> {
  /** Null leaves Profile setup incomplete. */
  displayName?: string | null;
  email?: string;
  isModerator?: boolean;
}

let userCount = 0;

/** Inserts an account, skipping the mailed code, and sets up its profile through `PATCH /me`. */
export async function createTestUser(server: TestServer, options: TestUserOptions = {}) {
  const {
    displayName = `User ${++userCount}`,
    email = `${randomUUID()}@example.com`,
    isModerator,
    ...update
  } = options;
  const {id} = await server.database
    .insertInto('users')
    .values({email, isModerator, createdAt: server.clock.now()})
    .returning('id')
    .executeTakeFirstOrThrow();
  const user = new TestUser(server, id, email);
  await user.fetchBody(endpoints.updateCurrentUser, {
    body: {...update, displayName: displayName ?? undefined},
  });
  return user;
}

export async function createTestUsers(server: TestServer, count: number) {
  const users: TestUser[] = [];
  while (users.length < count) users.push(await createTestUser(server));
  return users;
}
