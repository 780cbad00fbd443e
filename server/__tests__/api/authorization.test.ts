import {clientEventSchemas, ERROR_STATUSES} from '@nowish/contract';
import {z} from 'zod';
import {connectRecorder} from '../realtime/SocketRecorder';
import type {TestUser} from '../support';
import {createTestImage, sendPhoto} from '../support/testPhoto';
import {MATRIX_ROWS, OPERATIONS} from './authorizationMatrix';
import {CookieClient} from './CookieClient';
import {createMatrixFixture} from './matrixFixtures';
import {setUpServerWithRoutes} from './registeredRoutes';
import {
  buildValidPayload,
  buildValidRequest,
  GROUP_NAME,
  isSessionPage,
  MESSAGE_TEXT,
  sendRouteRequest,
  type Resources,
} from './validRequests';

// Name-only lists, from which a person can be unblocked or reported after a block.
const NAME_ONLY_ROUTES = ['GET /me/blocks', 'GET /me/recent-people'];
// These hold the id and no other data of a hidden plan: from the path, an own RSVP or a removal.
const ID_ONLY_PATTERN = /^\w+ \/(p\/|me\/export|me\/notifications)/;
// A success of one of these gives the caller full access.
const JOIN_ROUTES = ['POST /plans/:planId/join', 'POST /invitations/:token/accept'];

const NO_ACCESS_ROLES = [
  'guest',
  'noProfile',
  'removed',
  'declined',
  'blocker',
  'blocked',
  'suspended',
];
const INVITED_ROLES = ['invited', 'groupMember'];
const FORMER_ATTENDEE_ROLES = ['left', 'removed', 'blocker', 'blocked'];
const GOING_ROLES = ['attendee', 'host'];

const {server, routes} = setUpServerWithRoutes();
let unchangedFixture: Awaited<ReturnType<typeof createMatrixFixture>> | undefined;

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

function getAccessLevel(role: string, audience: string, hasLink: boolean) {
  if (hasLink && ['guest', 'noProfile', 'suspended'].includes(role)) return 'summary';
  if (NO_ACCESS_ROLES.includes(role)) return 'none';
  if (audience === 'public' || [...GOING_ROLES, ...INVITED_ROLES].includes(role)) return 'full';
  return audience === 'approval' || hasLink || ['left', 'linkHolder'].includes(role)
    ? 'summary'
    : 'none';
}

function getHiddenValues(
  role: string,
  {operation, audience},
  {plan, otherAttendee}: Resources,
  body,
) {
  const hasJoined = JOIN_ROUTES.includes(operation) && (body.plan ?? body).rsvpState === 'going';
  const level = hasJoined
    ? 'full'
    : getAccessLevel(role, audience, / \/(i|invitations)\//.test(operation));
  const isHostHidden =
    level === 'none' && ['guest', 'noProfile', 'blocker', 'blocked', 'suspended'].includes(role);
  // A former attendee can still report the people who were going with them.
  const isAttendeeKnown =
    operation === 'GET /me/recent-people' && FORMER_ATTENDEE_ROLES.includes(role);
  return [
    !GOING_ROLES.includes(role) && MESSAGE_TEXT,
    !['groupMember', 'host'].includes(role) && GROUP_NAME,
    level !== 'full' && [plan.place.name, plan.place.geohash],
    level !== 'full' && !isAttendeeKnown && otherAttendee.id,
    level === 'none' &&
      (ID_ONLY_PATTERN.test(operation)
        ? operation !== 'GET /me/notifications' && plan.pitch
        : plan.id),
    isHostHidden && !NAME_ONLY_ROUTES.includes(operation) && plan.host!.displayName,
  ]
    .flat()
    .filter(Boolean);
}

it('has exactly one row for every registered route and socket event', () => {
  const eventOperations = Object.keys(clientEventSchemas).map(name => `EMIT ${name}`);

  expect(OPERATIONS.toSorted()).toEqual([...routes.keys(), ...eventOperations].sort());
});

it.each(MATRIX_ROWS)(
  '$operation ($audience) gives each role its status, no hidden value and no undeclared field',
  async row => {
    const {operation, audience, expectedStatuses} = row;
    const fixture =
      unchangedFixture?.audience === audience
        ? unchangedFixture
        : await createMatrixFixture(server, audience);
    const {users, resources, calendarUrls} = fixture;
    unchangedFixture = operation.startsWith('GET') ? fixture : undefined;
    const getClient = (user: TestUser, hasCookie: boolean) =>
      hasCookie && user.id ? new CookieClient(server, user.id, user.email) : user;
    const statuses = {};
    const leaks = [];

    // The API ignores a browser's cookie, and a page ignores the app's token.
    const otherClient = getClient(users.host, !isSessionPage(operation));
    const otherStatus = operation.startsWith('GET /media/')
      ? expectedStatuses.guest
      : (await runOperation(otherClient, operation, resources)).status;
    expect(otherStatus).toBe(expectedStatuses.guest);

    // The host is last, so that a cancellation or a deletion affects no other role.
    for (const role of Object.keys(expectedStatuses)) {
      const signedUrl = operation.endsWith('signed-calendar.ics') && calendarUrls.get(users[role]);
      const {status, body} = signedUrl
        ? await server.guest.sendRequest('GET', signedUrl)
        : await runOperation(
            getClient(users[role], isSessionPage(operation)),
            operation,
            resources,
          );
      statuses[role] = status;
      for (const value of getHiddenValues(role, row, resources, body)) {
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
