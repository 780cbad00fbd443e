import {randomUUID} from 'node:crypto';
import type {ClientEventName} from '@nowish/contract';
import {getViewerMediaUrl} from '../../src/modules/media/urls';
import {getUnsubscribeUrl} from '../../src/modules/notifications/unsubscribe';
import {generateEmail} from '../auth/authFlow';
import {createReport} from '../moderation/moderationRequests';
import {connectRecorder} from '../realtime/SocketRecorder';
import {
  buildPlanInput,
  createTestPlan,
  createTestUser,
  MONTEVIDEO,
  type TestClient,
  type TestUser,
} from '../support';
import {uploadTestPhoto} from '../support/testPhoto';

export const MESSAGE_TEXT = 'The table by the window';

export interface RouteRequest {
  params: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

export type Resources = Awaited<ReturnType<typeof createResources>>;

/** Creates what a request can name: a plan of `host`, an attendee, a chat photo and a report. */
export async function createResources(host: TestUser, attendees: TestUser[] = []) {
  const otherAttendee = await createTestUser(host.server);
  const plan = await createTestPlan(host, {attendees: [otherAttendee, ...attendees]});
  const recorder = await connectRecorder(host);
  const photoUrl = await uploadTestPhoto(host);
  await recorder.sendMessage({planId: plan.id, text: MESSAGE_TEXT, photoUrl});
  recorder.socket.disconnect();
  return {
    host,
    otherAttendee,
    plan,
    mediaId: /([^/]+)\.jpg$/.exec(photoUrl)![1],
    reportId: await createReport(await createTestUser(host.server), 'user', otherAttendee.id),
  };
}

/** Returns a request that passes validation. A route that is not listed here needs no input. */
export function buildValidRequest(
  route: string,
  {host, otherAttendee, plan, mediaId, reportId}: Resources,
  callerId: string = randomUUID(),
): RouteRequest {
  const {config} = host.server.context;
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
    subscribe_area: MONTEVIDEO,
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
  const path = pattern.replace(/:(\w+)/g, (_segment, name) =>
    encodeURIComponent(String(params[name]).toWellFormed()),
  );
  const searchParams = new URLSearchParams(
    Object.entries(query).flatMap(([name, value = []]) =>
      [value].flat().map(item => [name, String(item)]),
    ),
  );
  return client.sendRequest(
    method,
    `${path}?${searchParams}`,
    rawBody
      ? {headers: {'content-type': rawBody.contentType}, body: rawBody.content}
      : {json: body},
  );
}
