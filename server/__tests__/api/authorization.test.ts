import {clientEventSchemas, endpoints, ERROR_STATUSES} from '@nowish/contract';
import {z} from 'zod';
import {removeAttendee} from '../chat/chatFixture';
import {blockUser, createReport, resolveReport} from '../moderation/moderationRequests';
import {connectRecorder} from '../realtime/SocketRecorder';
import {createTestUser, createTestUsers, runJob, TestUser} from '../support';
import {createTestImage, sendPhoto} from '../support/testPhoto';
import {MATRIX_ROWS, ROLES} from './authorizationMatrix';
import {setUpServerWithRoutes} from './registeredRoutes';
import {
  buildValidPayload,
  buildValidRequest,
  createResources,
  MESSAGE_TEXT,
  sendRouteRequest,
  type Resources,
} from './validRequests';

// Name-only lists, from which a person can be unblocked or reported after a block.
const NAME_ONLY_ROUTES = ['GET /me/blocks', 'GET /me/recent-people'];
// These hold the id and no other data of a hidden plan: from the path, an own RSVP or a removal.
const ID_ONLY_ROUTES = ['GET /p/:planId', 'GET /me/export', 'GET /me/notifications'];

const {server, routes} = setUpServerWithRoutes();
let unchangedFixture: ReturnType<typeof createFixture> | undefined;

class Guest extends TestUser {
  override async getAccessToken() {
    return '';
  }
}

async function createFixture() {
  // Searches and the report queue then hold the rows of this fixture only.
  for (const table of ['plans', 'users'] as const)
    await server.database.deleteFrom(table).execute();
  const host = await createTestUser(server, {displayName: 'Hana Quintero'});
  const moderator = await createTestUser(server, {isModerator: true});
  const noProfile = await createTestUser(server, {displayName: null});
  const [nonMember, ...attendees] = await createTestUsers(server, 7);
  const [attendee, left, removed, blocker, blocked, suspended] = attendees;
  const resources = await createResources(host, attendees);
  await runJob(server, 'write-chat-notifications');

  await left.fetchBody(endpoints.leavePlan, {params: {planId: resources.plan.id}});
  await removeAttendee(host, resources.plan, removed);
  await blockUser(blocker, host);
  await blockUser(host, blocked);
  await resolveReport(moderator, await createReport(attendee, 'user', suspended.id), 'suspend');

  const guest = new Guest(server);
  return {
    resources,
    users: {
      guest,
      noProfile,
      nonMember,
      attendee,
      left,
      removed,
      blocker,
      blocked,
      suspended,
      moderator,
      host,
    },
  };
}

async function emitEvent(user: TestUser, eventName: string, resources: Resources) {
  const recorder = await connectRecorder(user).catch(error => error);
  if (!recorder.socket) return {status: ERROR_STATUSES[recorder.data.code], body: recorder.data};
  const {error} = await recorder.emitEvent(eventName, buildValidPayload(eventName, resources));
  recorder.socket.disconnect();
  return {status: error ? ERROR_STATUSES[error.code] : 200, body: recorder.events};
}

async function runOperation(user: TestUser, operation: string, resources: Resources) {
  const [method, target] = operation.split(' ');
  if (method === 'EMIT') return emitEvent(user, target, resources);
  if (operation === 'POST /media') return sendPhoto(user, await createTestImage().png().toBuffer());
  return sendRouteRequest(user, operation, buildValidRequest(operation, resources, user.id));
}

function getHiddenValues(role: string, operation: string, {plan}: Resources) {
  if (['attendee', 'host'].includes(role)) return [];
  if (['nonMember', 'left', 'removed', 'moderator'].includes(role)) return [MESSAGE_TEXT];
  return [
    MESSAGE_TEXT,
    ID_ONLY_ROUTES.includes(operation) ? plan.pitch : plan.id,
    ...(NAME_ONLY_ROUTES.includes(operation) ? [] : [plan.host!.displayName]),
  ];
}

it('has exactly one row for every registered route and socket event', () => {
  const eventOperations = Object.keys(clientEventSchemas).map(name => `EMIT ${name}`);

  expect(MATRIX_ROWS.map(row => row.operation).sort()).toEqual(
    [...routes.keys(), ...eventOperations].sort(),
  );
});

it.each(MATRIX_ROWS)(
  '$operation gives each role its status, no hidden value and no undeclared field',
  async ({operation, expectedStatuses}) => {
    const {users, resources} = await (unchangedFixture ??= createFixture());
    if (!operation.startsWith('GET')) unchangedFixture = undefined;
    const statuses = {};
    const leaks = [];

    // The host is last, so that a cancellation or a deletion affects no other role.
    for (const role of ROLES) {
      const {status, body} = await runOperation(users[role], operation, resources);
      statuses[role] = status;
      for (const value of getHiddenValues(role, operation, resources)) {
        if (JSON.stringify(body).includes(value)) leaks.push({role, value});
      }
      // Parsing removes the fields that the schema does not declare.
      const schema = routes.get(operation)?.schema?.response?.[status];
      expect(body).toEqual(schema instanceof z.ZodObject ? schema.parse(body) : body);
    }

    expect(statuses).toEqual(expectedStatuses);
    expect(leaks).toEqual([]);
  },
);
