import {endpoints, MINUTE_MS} from '@nowish/contract';
import ICAL from 'ical.js';
import {createTestPlan, createTestUser, setUpTestServer, type TestUser} from '../support';
import {getParams, getUserParams} from './planRequests';

const server = setUpTestServer();
let host: TestUser;

beforeEach(async () => {
  host = await createTestUser(server);
});

async function fetchEvent(plan: {id: string}) {
  const {body, headers} = await host.call(endpoints.getPlanCalendar, getParams(plan));
  expect(headers['content-type']).toBe('text/calendar; charset=utf-8');
  return new ICAL.Event(new ICAL.Component(ICAL.parse(body)).getFirstSubcomponent('vevent')!);
}

it('keeps markup, separators, backslashes and emoji in the pitch and the place as text', async () => {
  const pitch = `<script>alert(1)</script> mate; tortas, C:\\new END:VEVENT ${'👨‍👩‍👧‍👦'.repeat(20)}`;
  const place = {name: 'Joe\'s; "Co", #2 \\ 東京', lat: 38.7, lng: -9.1};

  const event = await fetchEvent(await createTestPlan(host, {pitch, place}));

  expect(event.summary).toBe(pitch);
  expect(event.location).toBe(place.name);
  expect(event.component.getFirstPropertyValue('geo')).toEqual([place.lat, place.lng]);
});

it('ends 120 real minutes after the start across a daylight-saving change', async () => {
  server.clock.setTime('2030-10-26T12:00:00Z');
  const plan = await createTestPlan(host, {
    place: {name: 'Lisbon', lat: 38.7, lng: -9.1},
    startAt: '2030-10-27T01:30:00+01:00',
  });

  const {startDate, endDate} = await fetchEvent(plan);

  expect([startDate, endDate].map(String)).toEqual([
    '2030-10-27T00:30:00Z',
    '2030-10-27T02:30:00Z',
  ]);
});

it('keeps the UID and increments the sequence on an edit and a cancellation, not on a join', async () => {
  const plan = await createTestPlan(host, {attendees: [await createTestUser(server)]});
  const events = [await fetchEvent(plan)];
  await host.fetchBody(endpoints.updatePlan, {...getParams(plan), body: {durationMin: 60}});
  events.push(await fetchEvent(plan));
  await host.fetchBody(endpoints.cancelPlan, getParams(plan));
  events.push(await fetchEvent(plan));

  expect(
    events.map(({uid, sequence, component}) => [
      uid,
      sequence,
      component.getFirstPropertyValue('status'),
    ]),
  ).toEqual([
    [plan.id, 0, 'CONFIRMED'],
    [plan.id, 1, 'CONFIRMED'],
    [plan.id, 2, 'CANCELLED'],
  ]);
});

it('serves a calendar link without a session, until it expires or its user loses access', async () => {
  const attendee = await createTestUser(server);
  const plan = await createTestPlan(host, {attendees: [attendee]});
  const [hostQuery, attendeeQuery] = await Promise.all(
    [host, attendee].map(async user => {
      const {url} = await user.fetchBody(endpoints.getPlanCalendarLink, getParams(plan));
      return Object.fromEntries(new URL(url).searchParams);
    }),
  );
  const openLink = query =>
    server.guest.call(endpoints.getSignedPlanCalendar, {...getParams(plan), query});

  expect((await openLink(attendeeQuery)).body).toContain('BEGIN:VEVENT');
  expect((await openLink({...attendeeQuery, userId: host.id})).status).toBe(404);
  await host.fetchBody(endpoints.removeAttendee, getUserParams(plan, attendee));
  expect((await openLink(attendeeQuery)).status).toBe(404);
  expect((await openLink(hostQuery)).status).toBe(200);
  server.clock.advance(5 * MINUTE_MS);
  expect((await openLink(hostQuery)).status).toBe(404);
});
