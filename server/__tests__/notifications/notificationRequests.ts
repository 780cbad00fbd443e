import {endpoints, type NotificationType} from '@nowish/contract';
import {sql} from 'kysely';
import {runJob, waitUntil, type TestServer, type TestUser} from '../support';

export async function listNotifications(user: TestUser, type?: NotificationType) {
  const {items} = await user.fetchBody(endpoints.listNotifications);
  return items.filter(notification => !type || notification.type === type);
}

export async function listActiveNotifications(user: TestUser, type?: NotificationType) {
  const query = {includeActive: true};
  const {activeItems} = await user.fetchBody(endpoints.listNotifications, {query});
  return activeItems!.filter(notification => !type || notification.type === type);
}

/** Leaves the user as one who has only ever used a browser. Their requests still authenticate. */
export async function convertToBrowserSessions(user: TestUser) {
  await sql`update sessions set cookie_hash = id where user_id = ${user.id}`.execute(
    user.server.database,
  );
}

/** The test clock is constant, so the order of creation is not the order of the list. */
export async function listSortedTypes(user: TestUser, query = {unacknowledged: false}) {
  const {items} = await user.fetchBody(endpoints.listNotifications, {query});
  return items.map(notification => notification.type).sort();
}

/** Resolves when the notifications of every stored message are committed. */
export async function flushChatNotifications(server: TestServer) {
  await runJob(server, 'write-chat-notifications');
  const outboxQuery = server.database.selectFrom('chatNotificationOutbox').select('planId');
  await waitUntil(async () => !(await outboxQuery.executeTakeFirst()));
}
