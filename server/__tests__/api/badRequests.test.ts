import {clientEventSchemas, errorResponseSchema} from '@nowish/contract';
import {connectRecorder} from '../realtime/SocketRecorder';
import {createTestUser, type TestResponse} from '../support';
import {OPERATIONS} from './authorizationMatrix';
import {setUpServerWithRoutes} from './registeredRoutes';
import {createFieldMutations, createPayloadMutations} from './schemaMutations';
import {
  buildValidPayload,
  buildValidRequest,
  createResources,
  sendRouteRequest,
  type Resources,
} from './validRequests';

const MALFORMED_BODIES = [
  {contentType: 'application/json', content: '{"pitch":'},
  {contentType: 'application/json', content: `${'['.repeat(50_000)}${']'.repeat(50_000)}`},
  {contentType: 'application/json', content: Buffer.from([0x22, 0xff, 0x22])},
  {contentType: 'application/x-www-form-urlencoded', content: 'email=%E0%A4%A&email[]=&code=%00'},
  {contentType: 'multipart/form-data', content: '--'},
  {
    contentType: 'multipart/form-data; boundary=b',
    content: '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nTruncated',
  },
  {contentType: ';;', content: '{}'},
];

// authorization.test.ts checks that the matrix lists every route.
const ROUTES = OPERATIONS.filter(name => !name.startsWith('EMIT'));

const {server, routes} = setUpServerWithRoutes();
let resources: Resources;

beforeAll(() => {
  // A 429 would keep a request from reaching the code under test.
  jest.spyOn(server.context.rateLimiter, 'consume').mockResolvedValue();
});

beforeEach(async () => {
  resources = await createResources(await createTestUser(server, {isModerator: true}));
});

/** Each case is the valid request with one part replaced. */
function createCases(route: string) {
  const {params, querystring, body} = routes.get(route)!.schema ?? {};
  const request = buildValidRequest(route, resources, resources.host.id);
  const cases = [{request: {...request, query: {...request.query, unknown: ['%', '\u0000']}}}];
  for (const [part, schema] of Object.entries({params, query: querystring})) {
    for (const value of schema ? createFieldMutations(schema, request[part]) : []) {
      cases.push({request: {...request, [part]: value}});
    }
  }
  for (const value of body ? createPayloadMutations(body, request.body) : []) {
    cases.push({
      request: {...request, body: value},
      isInvalid: !body.safeParse(value ?? {}).success,
    });
  }
  if (!route.startsWith('GET'))
    cases.push(...MALFORMED_BODIES.map(rawBody => ({request, rawBody})));
  return cases;
}

function isExpectedResponse({status, body}: TestResponse, isInvalid = false) {
  if (status >= 500 || status === 429 || (isInvalid && status !== 400)) return false;
  const isPage = typeof body === 'string' && body.startsWith('<!doctype html>');
  return status < 400 || isPage || errorResponseSchema.safeParse(body).success;
}

function describeInput(input: unknown) {
  return JSON.stringify(input)?.replace(/(.{1,40}?)\1{20,}/gu, '$1…');
}

it.each(ROUTES)('%s gives no 5xx, and 400 for every body that its schema rejects', async route => {
  const failures = [];

  for (const {request, rawBody, isInvalid} of createCases(route)) {
    const response = await sendRouteRequest(resources.host, route, request, rawBody);
    if (!isExpectedResponse(response, isInvalid)) {
      failures.push(`${response.status} for ${describeInput(rawBody ?? request)}`);
    }
    // Otherwise the repeated clientId would keep later cases from reaching the insert.
    if (route === 'POST /plans' && response.status === 201) {
      await server.database.deleteFrom('plans').where('id', '=', response.body.id).execute();
    }
  }

  expect(failures).toEqual([]);
});

it.each(Object.entries(clientEventSchemas))(
  '%s gives no server error, and VALIDATION_FAILED for every payload that its schema rejects',
  async (eventName, schema) => {
    const recorder = await connectRecorder(resources.host);
    const failures = [];

    for (const payload of createPayloadMutations(schema, buildValidPayload(eventName, resources))) {
      const {error} = await recorder.emitEvent(eventName, payload);
      const expectedCodes = schema.safeParse(payload).success
        ? [undefined, 'NOT_FOUND', 'VALIDATION_FAILED']
        : ['VALIDATION_FAILED'];
      if (!expectedCodes.includes(error?.code)) {
        failures.push(`${error?.code} for ${describeInput(payload)}`);
      }
      if (!error) await server.database.deleteFrom('messages').execute();
    }

    expect(failures).toEqual([]);
    expect(recorder.socket.connected).toBe(true);
  },
);
