import {endpoints, type Coordinates, type EndpointRequest} from '@nowish/contract';
import type {TestClient} from '../support';

type SearchQuery = EndpointRequest<typeof endpoints.listNearbyPlans>['query'];

let placeCount = 0;

/** Returns a place over 200 km from every earlier one, so that a search finds one test's plans. */
export function generatePlace() {
  return {name: 'Corner Café', lat: 10, lng: -170 + 2 * placeCount++};
}

export function getParams(plan: {id: string}) {
  return {params: {planId: plan.id}};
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
