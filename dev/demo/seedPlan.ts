import {endpoints, MINUTE_MS} from '@nowish/contract';
import {DateTime} from 'luxon';
import {randomUUID} from 'node:crypto';
import type {PlaceRecord} from '../../server/src/modules/places/upsertPlaces';
import type {OffsetClock} from '../launcher/OffsetClock';
import {ignoreConflict} from './conflicts';
import type {DemoPlan, DemoStart} from './DemoPlan';
import {MODERATOR_KEY} from './people';
import {seedAttendees, seedGroup} from './seedAttendance';
import {MESSAGE_INTERVAL_MS, seedChat, uploadIllustration} from './seedChat';
import type {DemoUsers} from './seedPeople';

export interface SeedContext {
  users: DemoUsers;
  venues: PlaceRecord[];
  /** The clock of the server that `users` are connected to. */
  clock: OffsetClock;
}

const TIME_ZONE = 'America/Montevideo';
const START_ROUNDING_MS = 5 * MINUTE_MS;

function getStartMs(start: DemoStart): number {
  if ('minutesFromNow' in start) {
    const startMs = Date.now() + start.minutesFromNow * MINUTE_MS;
    return Math.round(startMs / START_ROUNDING_MS) * START_ROUNDING_MS;
  }
  const now = DateTime.now().setZone(TIME_ZONE);
  const days = (now.hour >= start.hour ? 1 : 0) + (start.dayOffset ?? 0);
  return now.startOf('day').plus({days}).set({hour: start.hour}).toMillis();
}

/** Posts `demoPlan` with its attendees and chat. Returns its id, or null when its host cannot post. */
export async function seedPlan(
  {users, venues, clock}: SeedContext,
  demoPlan: DemoPlan,
): Promise<string | null> {
  const {
    people: [hostKey],
    group,
    guestCounts,
    joinNotes,
    venue,
    start,
    cover,
    messages = [],
    ...fields
  } = demoPlan;
  const place = venues.find(({name}) => name === venue);
  if (!place) throw new Error(`The map data has no venue named "${venue}"`);
  const host = users[hostKey];
  if (!host) return null;

  const startMs = getStartMs(start);
  clock.offsetMs = Math.min(0, startMs - Date.now()) - (messages.length + 1) * MESSAGE_INTERVAL_MS;
  const body = {
    ...fields,
    place,
    clientId: randomUUID(),
    startAt: new Date(startMs).toISOString(),
    groupId: group && (await seedGroup(users, host, group)),
    coverUrl: await uploadIllustration(host, cover),
  };
  const plan = await host.call(endpoints.createPlan, {body}).catch(ignoreConflict);
  if (!plan) return null;

  const attendees = await seedAttendees(users, host, plan, demoPlan);
  await seedChat(
    {planId: plan.id, host, moderator: users[MODERATOR_KEY], attendees},
    messages,
    clock,
  );
  return plan.id;
}
