import {endpoints} from '@nowish/contract';
import {MAX_IMMEDIATE_SOCKET_COUNT} from '../../src/realtime/planFanOut';
import {spreadSends} from '../../src/realtime/spreadSends';
import {removeAttendee} from '../chat/chatFixture';
import {generatePlace, getParams} from '../plans/planRequests';
import {createTestPlan, createTestUsers, setUpTestServer, waitUntil} from '../support';
import {connectRecorder, type SocketRecorder} from './SocketRecorder';

jest.mock('../../src/realtime/spreadSends');

const server = setUpTestServer();
const place = generatePlace();
const area = {lat: place.lat, lng: place.lng, radius: 10};
let fanOutStart: Promise<void> | undefined;
let startFanOut = () => {};

beforeAll(async () => {
  jest.mocked(spreadSends).mockImplementation(async (recipients, sendChunk, {maxDurationMs}) => {
    if (maxDurationMs) await fanOutStart;
    sendChunk([...recipients]);
  });
  for (const user of await createTestUsers(server, 4)) {
    for (let socketCount = 0; socketCount <= MAX_IMMEDIATE_SOCKET_COUNT / 4; socketCount++)
      await (await connectRecorder(user)).emitEvent('subscribe_area', area);
  }
}, 120_000);

afterEach(() => startFanOut());

function getGoingCounts(recorder: SocketRecorder, plan: {id: string}) {
  return recorder
    .getPayloads('plans_changed')
    .filter(({planIds}) => planIds.includes(plan.id))
    .map(({pins}) => pins.find(({id}) => id === plan.id)?.goingCount ?? null);
}

/** Posts a plan and joins it, while no paced fan-out can send. */
async function deferJoin() {
  const [host, attendee, viewer] = await createTestUsers(server, 3);
  const [mapRecorder, attendeeRecorder, hostRecorder] = await Promise.all(
    [viewer, attendee, host].map(user => connectRecorder(user)),
  );
  for (const recorder of [mapRecorder, attendeeRecorder])
    await recorder.emitEvent('subscribe_area', area);
  const plan = await createTestPlan(host, {place, capacity: 3});
  await waitUntil(() => getGoingCounts(mapRecorder, plan).length > 0);
  await hostRecorder.emitEvent('subscribe_plans', {planIds: [plan.id]});
  fanOutStart = new Promise(resolve => (startFanOut = resolve));
  await attendee.fetchBody(endpoints.joinPlan, getParams(plan));
  await waitUntil(() => getGoingCounts(hostRecorder, plan).includes(2));
  await mapRecorder.flushEvents();
  return {host, attendee, plan, mapRecorder, attendeeRecorder, hostRecorder};
}

it('sends a join to the subscribers of its plan at once, and to a large area in a paced fan-out', async () => {
  const {plan, mapRecorder} = await deferJoin();
  expect(getGoingCounts(mapRecorder, plan)).toEqual([1]);

  startFanOut();

  await waitUntil(() => getGoingCounts(mapRecorder, plan).length > 1);
  expect(getGoingCounts(mapRecorder, plan)).toEqual([1, 2]);
});

it('sends the join that fills a plan without a paced fan-out', async () => {
  const {plan, mapRecorder} = await deferJoin();
  const [user] = await createTestUsers(server, 1);

  await user.fetchBody(endpoints.joinPlan, getParams(plan));

  await waitUntil(() => getGoingCounts(mapRecorder, plan).length > 1);
  expect(getGoingCounts(mapRecorder, plan)).toEqual([1, 3]);
});

it('does not restore the pin of a plan that was cancelled during the paced fan-out', async () => {
  const {host, plan, mapRecorder} = await deferJoin();
  await host.fetchBody(endpoints.cancelPlan, getParams(plan));
  await waitUntil(() => getGoingCounts(mapRecorder, plan).length > 1);

  startFanOut();

  await waitUntil(() => getGoingCounts(mapRecorder, plan).length > 2);
  expect(getGoingCounts(mapRecorder, plan)).toEqual([1, null, null]);
});

it('sends to the new area of a plan that was moved while it waited for a paced fan-out', async () => {
  const {host, attendee, plan, hostRecorder} = await deferJoin();
  const waitForHostCount = (count: number) =>
    waitUntil(() => getGoingCounts(hostRecorder, plan).at(-1) === count);
  const [viewer] = await createTestUsers(server, 1);
  const newPlace = {...place, lat: place.lat + 0.5};
  const recorder = await connectRecorder(viewer);
  await recorder.emitEvent('subscribe_area', {...area, lat: newPlace.lat});
  await attendee.fetchBody(endpoints.leavePlan, getParams(plan));
  await waitForHostCount(1);
  await host.fetchBody(endpoints.updatePlan, {...getParams(plan), body: {place: newPlace}});
  await recorder.waitForEvents('plans_changed');
  await attendee.fetchBody(endpoints.joinPlan, getParams(plan));
  await waitForHostCount(2);

  startFanOut();

  await recorder.waitForEvents('plans_changed', 2);
  expect(getGoingCounts(recorder, plan)).toEqual([1, 2]);
});

it('sends no pin to an attendee who was removed during the paced fan-out', async () => {
  const {host, attendee, plan, mapRecorder, attendeeRecorder} = await deferJoin();
  await removeAttendee(host, plan, attendee);
  await waitUntil(() => attendeeRecorder.getPayloads('rsvp_changed').at(-1)?.plan === null);

  startFanOut();

  await waitUntil(() => getGoingCounts(mapRecorder, plan).length > 1);
  await attendeeRecorder.flushEvents();
  expect(getGoingCounts(attendeeRecorder, plan)).toEqual([1]);
});
