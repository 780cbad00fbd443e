import {currentUserSchema, endpoints, HOUR_MS, LIMITS} from '@nowish/contract';
import {createReport, resolveReport} from '../moderation/moderationRequests';
import {
  createTestPlan,
  createTestUser,
  createTestUsers,
  MONTEVIDEO,
  setUpTestServer,
  type TestUser,
} from '../support';
import {uploadTestPhoto} from '../support/testPhoto';

const LISBON = {
  id: '2267057',
  name: 'Lisbon',
  regionName: 'Lisbon',
  countryCode: 'PT',
  lat: 38.71667,
  lng: -9.13333,
  timeZone: 'Europe/Lisbon',
};
const server = setUpTestServer();
let user: TestUser;

beforeAll(() =>
  server.database
    .insertInto('cities')
    .values({...LISBON, id: Number(LISBON.id), population: 517_802})
    .execute(),
);

beforeEach(async () => {
  user = await createTestUser(server, {displayName: null});
});

function updateUser(body: object) {
  return user.call(endpoints.updateCurrentUser, {body});
}

it('returns 403 PROFILE_INCOMPLETE from member routes until a display name is set', async () => {
  expect((await user.call(endpoints.listOwnPlans)).error?.code).toBe('PROFILE_INCOMPLETE');

  const {body} = await updateUser({displayName: ' Ava\nT '});

  expect(currentUserSchema.strict().parse(body).displayName).toBe('Ava T');
  expect((await user.call(endpoints.listOwnPlans)).status).toBe(200);
});

it('changes only the given fields, ignores read-only ones and increments the version', async () => {
  const {body: previous} = await updateUser({
    displayName: 'Ava T',
    bio: 'Runner',
    cityId: LISBON.id,
  });

  const {body} = await updateUser({language: 'es', isModerator: true, email: 'other@example.com'});

  expect(body).toEqual({...previous, language: 'es', version: previous.version + 1});
});

it.each([null, ' \u200b '])('clears the bio for %j', async bio => {
  await updateUser({bio: 'Runner'});

  expect((await updateUser({bio})).body.bio).toBeNull();
});

it('returns the chosen city on another device, until it is cleared', async () => {
  await updateUser({cityId: LISBON.id});

  expect(await user.createDevice().fetchBody(endpoints.getCurrentUser)).toMatchObject({
    cityId: LISBON.id,
    city: LISBON,
  });
  expect((await updateUser({cityId: null})).body).toMatchObject({cityId: null, city: null});
});

it('merges concurrent changes of different notification settings', async () => {
  await Promise.all([
    updateUser({notificationSettings: {email: false}}),
    updateUser({notificationSettings: {chatMessage: false}}),
  ]);

  expect((await user.fetchBody(endpoints.getCurrentUser)).notificationSettings).toEqual({
    planJoined: true,
    chatMessage: false,
    planChanged: true,
    planReminder: true,
    email: false,
  });
});

it('stores lastLocation rounded to 2 decimal places', async () => {
  await updateUser({lastLocation: MONTEVIDEO});

  const rows = await server.database
    .selectFrom('users')
    .select(['lastLat', 'lastLng', 'lastLocationAt'])
    .where('id', '=', user.id)
    .execute();
  expect(rows).toEqual([{lastLat: -34.91, lastLng: -56.19, lastLocationAt: server.clock.now()}]);
});

it('centres a nearby alert on the chosen city, else on the rounded last location', async () => {
  const nearbyAlert = {categories: ['sports'], radiusKm: 5};
  const findAlert = () =>
    server.database
      .selectFrom('nearbyAlerts')
      .select(['lat', 'timeZone'])
      .where('userId', '=', user.id)
      .executeTakeFirst();

  expect((await updateUser({nearbyAlert})).body.nearbyAlert).toEqual(nearbyAlert);
  expect(await findAlert()).toEqual({lat: null, timeZone: null});

  await updateUser({cityId: LISBON.id, lastLocation: MONTEVIDEO});
  expect(await findAlert()).toEqual({lat: LISBON.lat, timeZone: 'Europe/Lisbon'});

  await updateUser({cityId: null});
  expect(await findAlert()).toEqual({lat: -34.91, timeZone: 'America/Montevideo'});

  await updateUser({nearbyAlert: null});
  expect(await findAlert()).toBeUndefined();
});

it.each([
  ['displayName', 'A'],
  ['displayName', 'a'.repeat(31)],
  ['displayName', null],
  ['displayName', 'Ava\u0000'],
  ['bio', 'a'.repeat(161)],
  ['bio', '\udc00'],
  ['cityId', '1'],
  ['cityId', '99999999999'],
  ['photoUrl', 'https://nowish.test/photo.jpg'],
])('returns 400 for an invalid %s and saves nothing, case %#', async (fieldPath, value) => {
  const {error} = await updateUser({language: 'pt', [fieldPath]: value});

  expect(Object.keys(error?.fields ?? {})).toEqual([fieldPath]);
  expect((await user.fetchBody(endpoints.getCurrentUser)).language).toBe('en');
});

it('rejects a link in the profile of an account under 24 hours old', async () => {
  const user = await createTestUser(server);
  const body = {bio: 'Offers at https://example.org'};

  expect((await user.call(endpoints.updateCurrentUser, {body})).error?.fields).toHaveProperty(
    'bio',
  );
  server.clock.advance(LIMITS.newAccountHours * HOUR_MS);
  expect(await user.fetchBody(endpoints.updateCurrentUser, {body})).toMatchObject(body);
});

it('shows each change of an attendee in a search whose result was cached', async () => {
  const [host, viewer, renamed, hidden, suspended, deleted] = await createTestUsers(server, 6);
  const moderator = await createTestUser(server, {isModerator: true});
  const {id} = await createTestPlan(host, {attendees: [renamed, hidden, suspended, deleted]});
  const photoUrl = await uploadTestPhoto(renamed);
  const changes = [
    () => renamed.fetchBody(endpoints.updateCurrentUser, {body: {displayName: 'Renamed'}}),
    () => renamed.fetchBody(endpoints.updateCurrentUser, {body: {photoUrl}}),
    async () =>
      resolveReport(moderator, await createReport(host, 'user', renamed.id), 'remove_content'),
    () => hidden.fetchBody(endpoints.updateCurrentUser, {body: {isHiddenFromPeople: true}}),
    async () => resolveReport(moderator, await createReport(host, 'user', suspended.id), 'suspend'),
    () => deleted.fetchBody(endpoints.deleteAccount),
  ];
  const searchAttendees = async () =>
    (await viewer.fetchBody(endpoints.listNearbyPlans, {query: MONTEVIDEO})).items.find(
      plan => plan.id === id,
    )!.attendees;

  for (const applyChange of changes) {
    const previousAttendees = await searchAttendees();
    await applyChange();
    expect(await searchAttendees()).not.toEqual(previousAttendees);
  }
});
