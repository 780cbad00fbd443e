import {endpoints, type Coordinates, type EndpointRequest} from '@nowish/contract';
import type {TestClient, TestUser} from '../support';

type SearchQuery = EndpointRequest<typeof endpoints.listNearbyPlans>['query'];

let placeCount = 0;

/** Returns a place over 200 km from every earlier one, so that a search finds one test's plans. */
export function generatePlace() {
  return {name: 'Corner Café', lat: 10, lng: -170 + 2 * placeCount++};
}

export function getParams(plan: {id: string}) {
  return {params: {planId: plan.id}};
}

export function getUserParams(plan: {id: string}, user: {id: string}) {
  return {params: {planId: plan.id, userId: user.id}};
}

export function getPlan(client: TestClient, plan: {id: string}) {
  return client.fetchBody(endpoints.getPlan, getParams(plan));
}

export function joinPlan(client: TestClient, plan: {id: string}, body = {}) {
  return client.call(endpoints.joinPlan, {...getParams(plan), body});
}

export function requestJoin(client: TestClient, plan: {id: string}, body = {}) {
  return client.call(endpoints.createJoinRequest, {...getParams(plan), body});
}

export function updatePlan(client: TestClient, plan: {id: string}, body) {
  return client.call(endpoints.updatePlan, {...getParams(plan), body});
}

export function setBlocked(blocker: TestClient, {id}: {id: string}, isBlocked = true) {
  return blocker.fetchBody(isBlocked ? endpoints.blockUser : endpoints.unblockUser, {
    params: {userId: id},
  });
}

export async function getAccessLevel(client: TestClient, plan: {id: string}) {
  const {status, body} = await client.call(endpoints.getPlan, getParams(plan));
  return status === 404 ? 'none' : body.accessLevel;
}

export function getTokenParams({url}: {url: string}) {
  return {params: {token: url.slice(url.lastIndexOf('/') + 1)}};
}

export async function createLink(client: TestClient, plan: {id: string}) {
  return getTokenParams(await client.fetchBody(endpoints.createPlanLink, getParams(plan)));
}

export async function listSystemEventTypes(user: TestUser, plan: {id: string}) {
  const {items} = await user.fetchBody(endpoints.listMessages, getParams(plan));
  return items.flatMap(message => message.systemEvent?.type ?? []);
}

export function getErrorResponse(status: number, code: string) {
  return {status, body: {error: {code}}};
}

export function getFieldErrorResponse(fieldPath: string) {
  return {status: 400, body: {error: {fields: {[fieldPath]: expect.any(String)}}}};
}

export function getIds(items: {id: string}[]) {
  return items.map(item => item.id);
}

export async function searchPlans(
  client: TestClient,
  {lat, lng}: Coordinates,
  query: Partial<SearchQuery> = {},
) {
  const page = await client.fetchBody(endpoints.listNearbyPlans, {query: {lat, lng, ...query}});
  return page.items;
}

export async function searchPins(
  client: TestClient,
  {lat, lng}: Coordinates,
  query: Partial<SearchQuery> = {},
) {
  const {items} = await client.fetchBody(endpoints.listPlanPins, {query: {lat, lng, ...query}});
  return items;
}
