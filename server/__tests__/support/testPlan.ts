import {randomUUID} from 'node:crypto';
import {endpoints, MINUTE_MS, type EndpointRequest} from '@nowish/contract';
import type {TestClient} from './TestClient';
import type {TestServer} from './testServer';

type PlanInput = EndpointRequest<typeof endpoints.createPlan>['body'];

export const MONTEVIDEO = {lat: -34.9058, lng: -56.1913};

export function buildPlanInput(server: TestServer, overrides: Partial<PlanInput> = {}): PlanInput {
  return {
    clientId: randomUUID(),
    pitch: 'Flat whites at the corner café, anyone?',
    category: 'coffee',
    place: {name: 'Corner Café', ...MONTEVIDEO},
    startAt: server.clock.getTimestamp(30 * MINUTE_MS),
    ...overrides,
  };
}

/** Posts a plan, joins `attendees` in order, and returns the plan as the host then sees it. */
export async function createTestPlan(
  host: TestClient,
  {attendees = [], ...overrides}: Partial<PlanInput> & {attendees?: TestClient[]} = {},
) {
  const body = buildPlanInput(host.server, overrides);
  const params = {planId: (await host.fetchBody(endpoints.createPlan, {body})).id};
  for (const attendee of attendees) await attendee.fetchBody(endpoints.joinPlan, {params});
  return host.fetchBody(endpoints.getPlan, {params});
}
