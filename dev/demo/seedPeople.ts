import {DAY_MS, endpoints} from '@nowish/contract';
import {randomUUID} from 'node:crypto';
import type {Database} from '../../server/src/db/database';
import {runTransaction} from '../../server/src/db/transaction';
import {createSession} from '../../server/src/modules/auth/sessions';
import {findUserByEmail, insertUserIfAbsent} from '../../server/src/modules/users/queries';
import {AVATAR_COLORS, getAvatarColor} from '../../src/theme/colors';
import {ApiUser} from '../api/ApiUser';
import type {ServerConnection} from '../api/ServerConnection';
import {DEMO_PEOPLE, MODERATOR_KEY, type PersonKey} from './people';
import {getDemoEmail, TEST_LOGINS} from './testLogins';

/** A suspended person is absent. */
export type DemoUsers = Partial<Record<PersonKey, ApiUser>>;

const MIN_ACCOUNT_AGE_MS = 45 * DAY_MS;
const ACCOUNT_AGE_STEP_MS = 23 * DAY_MS;

/** Avatar colours derive from the id, so this cycles through them in the order of `DEMO_PEOPLE`. */
function generateUserId(personIndex: number): string {
  const expectedColor = AVATAR_COLORS[personIndex % AVATAR_COLORS.length];
  let userId = randomUUID();
  while (getAvatarColor(userId) !== expectedColor) userId = randomUUID();
  return userId;
}

/**
 * Creates the missing demo accounts and opens a session for each. It requests no codes, so that
 * restarts do not use up the hourly limit of the test logins.
 */
export async function seedPeople(
  database: Database,
  connection: ServerConnection,
): Promise<DemoUsers> {
  const users: DemoUsers = {};
  for (const [index, personKey] of (Object.keys(DEMO_PEOPLE) as PersonKey[]).entries()) {
    const email = getDemoEmail(personKey);
    await insertUserIfAbsent(database, {
      id: generateUserId(index),
      email,
      isModerator: personKey === MODERATOR_KEY,
      createdAt: new Date(Date.now() - MIN_ACCOUNT_AGE_MS - index * ACCOUNT_AGE_STEP_MS),
    });
    const account = await findUserByEmail(database, email);
    if (!account || account.suspendedAt) continue;

    const tokens = await runTransaction(database, transaction =>
      createSession(transaction, account.id, new Date()),
    );
    const user = new ApiUser(connection, {...tokens, user: {id: account.id, email}});
    users[personKey] = user;
    if ((await user.call(endpoints.getCurrentUser)).displayName !== null) continue;

    const [displayName, bio] = DEMO_PEOPLE[personKey];
    const notificationSettings = {email: TEST_LOGINS.some(login => login.email === email)};
    await user.call(endpoints.updateCurrentUser, {body: {displayName, bio, notificationSettings}});
  }
  return users;
}
