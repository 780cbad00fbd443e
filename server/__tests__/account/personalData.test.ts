import {readdir} from 'node:fs/promises';
import path from 'node:path';
import {DAY_MS, endpoints, LIMITS, MINUTE_MS} from '@nowish/contract';
import {encodeGeohash} from '../../src/db/geography';
import {
  blockUser,
  createGroupWithMembers,
  createReport,
  fetchLinkToken,
  postMessage,
  resolveReport,
} from '../moderation/moderationRequests';
import {
  createTestPlan,
  createTestUser,
  createTestUsers,
  expireEventLog,
  runJob,
  setUpTestServer,
  type TestServer,
  type TestUser,
} from '../support';
import {uploadTestPhoto} from '../support/testPhoto';

const TEXTS = {
  email: 'zenobia@example.com',
  displayName: 'Zenobia Quill',
  bio: 'Collects fountain pens',
  pitch: 'Calligraphy in the park',
  placeName: 'Inkwell Terrace',
  message: 'I will wear a yellow scarf',
  reportReason: 'Posted a referral link',
  details: 'Bring your own nib',
  joinNote: 'I write left-handed',
  deletedMessage: 'Sent to the wrong chat',
  groupName: 'Society of Quills',
  reaction: '🙏',
  pushToken: 'installation-zq',
};
const PLACE_POSITION = {lat: -34.912345, lng: -56.167891};
const LAST_LOCATION = {lat: -34.87, lng: -56.23};

async function addPrivatePlanData(server: TestServer, user: TestUser) {
  const [host, attendee] = await createTestUsers(server, 2);
  const {id: previousPlanId} = await createTestPlan(host, {attendees: [user]});
  await host.fetchBody(endpoints.cancelPlan, {params: {planId: previousPlanId}});
  await createTestPlan(host, {previousPlanId});

  const params = {planId: (await createTestPlan(host, {audience: 'approval'})).id};
  await user.fetchBody(endpoints.createJoinRequest, {params, body: {note: TEXTS.joinNote}});

  const fullPlan = await createTestPlan(host, {audience: 'invite', capacity: 2});
  const token = await fetchLinkToken(host, {planId: fullPlan.id});
  for (const linkHolder of [attendee, user])
    await linkHolder.call(endpoints.acceptInvitation, {params: {token}});

  await createGroupWithMembers(user, [], TEXTS.groupName);
  const {id: groupId} = await createGroupWithMembers(host, [user]);
  await host.fetchBody(endpoints.removeGroupMember, {params: {groupId, userId: user.id}});
  await user.fetchBody(endpoints.setAvailability, {
    body: {
      ...LAST_LOCATION,
      categories: ['sports'],
      endsAt: server.clock.getTimestamp(10 * MINUTE_MS),
    },
  });
}

/** Creates a user with a row in every table that can hold personal data. */
async function createPopulatedAccount(server: TestServer) {
  const {email, displayName, bio, pitch, placeName, message, reportReason, pushToken} = TEXTS;
  const [attendee, host, blocker, blocked] = await createTestUsers(server, 4);
  const user = await createTestUser(server, {
    email,
    displayName,
    bio,
    isModerator: true,
    lastLocation: LAST_LOCATION,
    nearbyAlert: {categories: ['coffee'], radiusKm: 20},
  });
  const photoUrls = await Promise.all([1, 2, 3, 4].map(() => uploadTestPhoto(user)));
  const [photoUrl, coverUrl, chatPhotoUrl] = photoUrls;
  await user.fetchBody(endpoints.updateCurrentUser, {body: {photoUrl}});
  await user.fetchBody(endpoints.setPushToken, {body: {token: pushToken}});
  await server.guest.fetchBody(endpoints.startAuth, {body: {email, intent: 'signIn'}});

  const {id: planId} = await createTestPlan(user, {
    pitch,
    details: TEXTS.details,
    coverUrl,
    attendees: [attendee],
  });
  const params = {planId};
  await user.fetchBody(endpoints.updatePlan, {
    params,
    body: {place: {name: placeName, ...PLACE_POSITION}},
  });
  await user.fetchBody(endpoints.setArrivalStatus, {params, body: {arrivalStatus: 'running_late'}});
  await user.fetchBody(endpoints.updateChat, {params, body: {isMuted: true}});
  const {id: messageId} = await postMessage(user, planId, message, chatPhotoUrl);
  const reply = await postMessage(
    attendee,
    planId,
    'See you there',
    await uploadTestPhoto(attendee),
  );
  await user.fetchBody(endpoints.setReaction, {
    params: {planId, messageId: reply.id},
    body: {emoji: TEXTS.reaction},
  });
  const deletedMessage = await postMessage(user, planId, TEXTS.deletedMessage);
  await user.fetchBody(endpoints.deleteMessage, {params: {planId, messageId: deletedMessage.id}});

  const joinedPlan = await createTestPlan(host, {attendees: [user]});
  await postMessage(user, joinedPlan.id, message);
  const fullPlan = await createTestPlan(host, {capacity: 2, attendees: [attendee]});
  await user.fetchBody(endpoints.createCapacityAlert, {params: {planId: fullPlan.id}});

  await addPrivatePlanData(server, user);
  await resolveReport(user, await createReport(user, 'user', blocked.id, reportReason), 'dismiss');
  await blockUser(user, blocked);
  await blockUser(blocker, user);
  await createReport(attendee, 'user', user.id);
  await createReport(attendee, 'plan', planId);
  await createReport(attendee, 'message', messageId);
  await runJob(server, 'write-nearby-alerts');
  await runJob(server, 'write-chat-notifications');

  const mediaIds = photoUrls.map(url => path.basename(url, '.jpg'));
  return {user, attendee, blocker, planId, mediaIds};
}

/** Returns those of `values` that occur in any table of any schema, or in a media path. */
async function findStoredValues(server: TestServer, values: string[]) {
  const {context} = server;
  await expireEventLog(server);
  const {rows: tables} = await context.pool.query(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  const contents = await readdir(context.config.mediaDirectory, {recursive: true});
  for (const {name} of tables) {
    const {rows} = await context.pool.query(`select * from ${name}`);
    contents.push(JSON.stringify(rows));
  }
  const content = contents.join('\n').toLowerCase();
  return values.filter(value => content.includes(value.toLowerCase()));
}

describe('erasure', () => {
  const server = setUpTestServer();

  it('erases the identity at once and all content after 14 days, and keeps the chats of others', async () => {
    const {user, attendee, planId, mediaIds} = await createPopulatedAccount(server);
    const {email, pushToken, groupName, ...contentTexts} = TEXTS;
    const identityValues = [
      email,
      pushToken,
      groupName,
      ...Object.values(LAST_LOCATION).map(String),
    ];
    // Report snapshots retain the name and the bio until the erasure.
    const contentValues = [
      user.id,
      ...Object.values(contentTexts),
      ...Object.values(PLACE_POSITION).map(String),
      encodeGeohash(PLACE_POSITION),
      ...mediaIds,
    ];
    const values = [...identityValues, ...contentValues];
    expect(await findStoredValues(server, values)).toEqual(values);

    await user.fetchBody(endpoints.deleteAccount);
    server.clock.advance(LIMITS.erasure.delayDays * DAY_MS - MINUTE_MS);
    await runJob(server, 'erase-deleted-accounts');
    expect(await findStoredValues(server, values)).toEqual(contentValues);

    server.clock.advance(MINUTE_MS);
    await Promise.all([
      runJob(server, 'erase-deleted-accounts'),
      runJob(server, 'erase-deleted-accounts'),
    ]);

    expect(await findStoredValues(server, values)).toEqual([]);
    expect(server.logLines.join()).not.toContain('Account erasure failed');
    expect(await attendee.fetchBody(endpoints.getPlan, {params: {planId}})).toMatchObject({
      pitch: '',
      host: null,
    });
    const {items} = await attendee.fetchBody(endpoints.listMessages, {params: {planId}});
    const userMessages = items.filter(({messageType}) => messageType === 'user');
    expect(userMessages).toMatchObject([{text: 'See you there', senderId: attendee.id}]);
    expect((await server.guest.sendRequest('GET', userMessages[0].photoUrl)).status).toBe(200);
  });
});

describe('GET /me/export', () => {
  const server = setUpTestServer();
  let account: Awaited<ReturnType<typeof createPopulatedAccount>>;
  let exportedData: Record<string, unknown>;

  beforeAll(async () => {
    account = await createPopulatedAccount(server);
    exportedData = await account.user.fetchBody(endpoints.exportAccount);
  });

  it('has a list for every column that refers to a user', async () => {
    // Null marks a credential, a row that belongs to another user, or one that derives from the display name.
    const listNamesByColumn = {
      'availabilities.user_id': 'availabilities',
      'availability_periods.user_id': 'availabilityPeriods',
      'capacity_alerts.user_id': 'capacityAlerts',
      'chat_states.user_id': 'chatStates',
      'group_departures.user_id': 'groupDepartures',
      'group_members.user_id': 'groups',
      'group_removals.blocker_id': 'blocks',
      'group_removals.user_id': 'groupRemovals',
      'groups.owner_id': 'groups',
      'join_requests.user_id': 'joinRequests',
      'link_holders.user_id': 'heldLinks',
      'media.owner_id': 'photos',
      'message_reactions.user_id': 'reactions',
      'messages.sender_id': 'messages',
      'moderation_log.moderator_id': 'moderatorActions',
      'moderation_log.target_user_id': null,
      'nearby_alerts.user_id': 'nearbyAlerts',
      'notifications.actor_id': null,
      'notifications.user_id': 'notifications',
      'plan_invitees.user_id': 'planInvitations',
      'plans.host_id': 'hostedPlans',
      'reports.reporter_id': 'reports',
      'reports.target_user_id': null,
      'revoked_tokens.user_id': null,
      'rsvps.user_id': 'rsvps',
      'sessions.user_id': 'sessions',
      'user_blocks.blocked_id': null,
      'user_blocks.blocker_id': 'blocks',
      'user_search_terms.user_id': null,
    };
    const {rows} = await server.context.pool.query(`
      select conrelid::regclass || '.' || attname as name
      from pg_constraint join pg_attribute on attrelid = conrelid and attnum = any(conkey)
      where confrelid = 'users'::regclass`);

    expect(rows.map(({name}) => name).sort()).toEqual(Object.keys(listNamesByColumn));
    for (const listName of Object.values(listNamesByColumn).filter(Boolean)) {
      expect(exportedData).toHaveProperty([listName, 0]);
    }
  });

  it('contains every value that the user entered, with a working URL for each photo', async () => {
    const expectedValues = [
      ...Object.values({...TEXTS, ...PLACE_POSITION}),
      ...Object.values(LAST_LOCATION),
      'running_late',
      ...account.mediaIds,
    ];

    for (const value of expectedValues)
      expect(JSON.stringify(exportedData)).toContain(String(value));
    for (const {url} of exportedData.photos)
      expect((await server.guest.sendRequest('GET', url)).status).toBe(200);
  });

  it('names a joined plan while the user has access, and gives no URL for a replaced photo', async () => {
    const [host, user] = await createTestUsers(server, 2);
    const {id: joinedPlanId, pitch} = await createTestPlan(host, {attendees: [user]});
    const {id: planId} = await createTestPlan(host, {attendees: [user]});
    await host.fetchBody(endpoints.removeAttendee, {params: {planId, userId: user.id}});
    for (const photoUrl of [await uploadTestPhoto(user), null])
      await user.fetchBody(endpoints.updateCurrentUser, {body: {photoUrl}});

    const {rsvps, photos} = await user.fetchBody(endpoints.exportAccount);

    expect(Object.fromEntries(rsvps.map(rsvp => [rsvp.planId, rsvp.plan]))).toMatchObject({
      [joinedPlanId]: {pitch},
      [planId]: null,
    });
    expect(photos).toMatchObject([{url: null}]);
  });

  it('streams a list of several batches, with each row once and in order', async () => {
    const user = await createTestUser(server);
    const plan = await createTestPlan(user);
    await server.context.pool.query(
      `insert into messages (plan_id, sender_id, sequence_number, text, message_type, sent_at)
      select $1, $2, index, index, 'user', now() from generate_series(1, 2500) index`,
      [plan.id, user.id],
    );

    const {headers, body} = await user.call(endpoints.exportAccount);

    expect(headers['content-length']).toBeUndefined();
    expect(body.messages.map(({text}) => Number(text))).toEqual(
      Array.from({length: 2500}, (_, index) => index + 1),
    );
  });

  it("omits credentials and other people's blocks, reports, messages and addresses", () => {
    for (const value of [
      'tokenHash',
      account.blocker.id,
      'Harassment',
      'See you there',
      account.attendee.email,
    ]) {
      expect(JSON.stringify(exportedData)).not.toContain(value);
    }
  });
});
