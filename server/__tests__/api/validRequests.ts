import {randomUUID} from 'node:crypto';
import {endpoints, HOUR_MS, type ClientEventName} from '@nowish/contract';
import {getViewerMediaUrl} from '../../src/modules/media/urls';
import {getUnsubscribeUrl} from '../../src/modules/notifications/unsubscribe';
import {generateEmail} from '../auth/authFlow';
import {
  createGroupWithMembers,
  createReport,
  fetchLinkToken,
  postMessage,
} from '../moderation/moderationRequests';
import {
  buildPlanInput,
  createTestPlan,
  createTestUsers,
  MONTEVIDEO,
  type TestClient,
  type TestUser,
} from '../support';
import {uploadTestPhoto} from '../support/testPhoto';

export const MESSAGE_TEXT = 'The table by the window';
export const GROUP_NAME = 'The Thursday regulars';
const PLACE = {name: 'The back room', lat: -34.90123, lng: -56.18765};

export interface RouteRequest {
  params: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

export type Resources = Awaited<ReturnType<typeof createResources>>;

/** Creates what a request can name: a group, a plan, its link, an attendee, a photo message and a report. */
export async function createResources(
  host: TestUser,
  attendees: TestUser[] = [],
  planOptions = {},
) {
  const [otherAttendee, otherMember, outsider] = await createTestUsers(host.server, 3);
  const {id: groupId} = await createGroupWithMembers(host, [otherMember], GROUP_NAME);
  const plan = await createTestPlan(host, {groupId, place: PLACE, ...planOptions});
  const token = await fetchLinkToken(host, {planId: plan.id});
  for (const user of [otherAttendee, ...attendees])
    await user.fetchBody(endpoints.acceptInvitation, {params: {token}});
  const photoUrl = await uploadTestPhoto(host);
  return {
    host,
    otherAttendee,
    otherMember,
    requester: outsider,
    invitee: outsider,
    plan,
    groupId,
    token,
    messageId: (await postMessage(host, plan.id, MESSAGE_TEXT, photoUrl)).id,
    mediaId: /([^/]+)\.jpg$/.exec(photoUrl)![1],
    reportId: await createReport(outsider, 'user', otherAttendee.id),
  };
}

/** These routes accept the session cookie, and every other one a bearer token. */
export function isSessionPage(route: string) {
  return /^\w+ \/[gip]\//.test(route);
}

/** Returns a request that passes validation. A route that is not listed here needs no input. */
export function buildValidRequest(
  route: string,
  {
    host,
    otherAttendee,
    otherMember,
    requester,
    invitee,
    plan,
    groupId,
    token,
    messageId,
    mediaId,
    reportId,
  }: Resources,
  callerId: string = randomUUID(),
): RouteRequest {
  const {config, clock} = host.server.context;
  const inputs: Record<string, Partial<RouteRequest>> = {
    'POST /auth/start': {body: {email: generateEmail(), intent: 'signUp'}},
    'POST /auth/verify': {body: {challengeId: randomUUID(), code: '123456'}},
    'POST /auth/refresh': {body: {refreshToken: 'unknown'}},
    'PATCH /me': {
      body: {lastLocation: MONTEVIDEO, nearbyAlert: {categories: ['coffee'], radiusKm: 5}},
    },
    'PUT /me/push-token': {body: {token: 'installation'}},
    'GET /plans': {query: MONTEVIDEO},
    'GET /plans/pins': {query: MONTEVIDEO},
    'GET /plans/batch': {query: {ids: plan.id}},
    'POST /plans': {body: buildPlanInput(host.server)},
    'PATCH /plans/:planId': {body: {place: {name: 'The park', ...MONTEVIDEO}}},
    'DELETE /plans/:planId/attendees/:userId': {params: {userId: otherAttendee.id}},
    'PUT /plans/:planId/arrival-status': {body: {arrivalStatus: 'on_my_way'}},
    'GET /media/:mediaId.jpg': {
      query: Object.fromEntries(new URL(getViewerMediaUrl(config, mediaId, callerId)).searchParams),
    },
    'POST /plans/:planId/join-requests/:userId/approve': {params: {userId: requester.id}},
    'POST /plans/:planId/join-requests/:userId/decline': {params: {userId: requester.id}},
    'DELETE /plans/:planId/invitees/:userId': {params: {userId: invitee.id}},
    'GET /plans/:planId/signed-calendar.ics': {
      query: {userId: callerId, expiresAtMs: 0, signature: 'unknown'},
    },
    'PUT /plans/:planId/messages/:messageId/reaction': {body: {emoji: '👍'}},
    'PUT /plans/:planId/pinned-message': {body: {messageId}},
    'POST /groups': {body: {clientId: randomUUID(), name: 'Quiz team'}},
    'PATCH /groups/:groupId': {body: {name: 'Quiz team'}},
    'PATCH /me/groups/:groupId': {body: {isMuted: true}},
    'DELETE /groups/:groupId/members/:userId': {params: {userId: otherMember.id}},
    'PUT /me/availability': {
      body: {...MONTEVIDEO, categories: ['sports'], endsAt: clock.getTimestamp(HOUR_MS)},
    },
    'GET /availability': {query: MONTEVIDEO},
    'POST /p/:id': {body: {intent: 'join'}},
    'POST /i/:id': {body: {intent: 'join'}},
    'POST /g/:id': {body: {intent: 'mute', isMuted: 'true'}},
    'GET /people': {query: {q: plan.host!.displayName}},
    'GET /people/nearby': {query: MONTEVIDEO},
    'GET /places': {query: MONTEVIDEO},
    'GET /reverse-geocode': {query: MONTEVIDEO},
    'POST /reports': {body: {targetType: 'user', targetId: host.id, reason: 'Harassment'}},
    'POST /moderation/reports/:reportId/resolve': {body: {action: 'dismiss'}},
    'POST /delete-account': {body: {email: generateEmail()}},
    'POST /delete-account/confirm': {body: {challengeId: randomUUID(), code: '123456'}},
  };
  const params = {
    planId: plan.id,
    userId: host.id,
    mediaId,
    reportId,
    groupId,
    token,
    messageId,
    id: {p: plan.id, g: groupId, i: token}[route.split('/')[1]],
    documentId: 'terms',
    signature: getUnsubscribeUrl(config, host.id).split('/').at(-1),
  };
  return {...inputs[route], params: {...params, ...inputs[route]?.params}};
}

export function buildValidPayload(eventName: ClientEventName, {plan: {id: planId}}: Resources) {
  return {
    join_room: {planId},
    leave_room: {planId},
    message: {planId, clientId: randomUUID(), text: 'On my way'},
    notification_ack: {notificationIds: [randomUUID()]},
    resume: {resumeToken: 'unsigned'},
    subscribe_area: MONTEVIDEO,
    subscribe_availability: MONTEVIDEO,
    subscribe_plans: {planIds: [planId]},
  }[eventName];
}

/** An array in `query` becomes a repeated parameter. `rawBody` replaces the JSON body. */
export function sendRouteRequest(
  client: TestClient,
  route: string,
  {params, query = {}, body}: RouteRequest,
  rawBody?: {contentType: string; content: string | Buffer},
) {
  const [method, pattern] = route.split(' ');
  const path = pattern
    .replace('*', '')
    .replace(/:(\w+)/g, (_segment, name) =>
      encodeURIComponent(String(params[name]).toWellFormed()),
    );
  const searchParams = new URLSearchParams(
    Object.entries(query).flatMap(([name, value = []]) =>
      [value].flat().map(item => [name, String(item)]),
    ),
  );
  const headers = {origin: client.server.url};
  return client.sendRequest(
    method,
    `${path}?${searchParams}`,
    rawBody
      ? {headers: {...headers, 'content-type': rawBody.contentType}, body: rawBody.content}
      : {headers, json: body},
  );
}
