import {endpoints, MINUTE_MS, type ErrorCode} from '@nowish/contract';
import {DateTime} from 'luxon';
import {randomUUID} from 'node:crypto';
import type {PlaceRecord} from '../../server/src/modules/places/upsertPlaces';
import {ResponseError} from '../api/HttpClient';
import type {ApiUser} from '../api/ApiUser';
import type {OffsetClock} from '../launcher/OffsetClock';
import type {DemoMessage, DemoPlan, DemoStart} from './DemoPlan';
import {renderIllustration, type IllustrationName} from './illustrations';
import {MODERATOR_KEY} from './people';
import type {DemoUsers} from './seedPeople';

export interface SeedContext {
  users: DemoUsers;
  venues: PlaceRecord[];
  /** The clock of the server that `users` are connected to. */
  clock: OffsetClock;
}

const TIME_ZONE = 'America/Montevideo';
const START_ROUNDING_MS = 5 * MINUTE_MS;
const MESSAGE_INTERVAL_MS = 4 * MINUTE_MS;
/** The error codes that a developer's own plans, blocks and operator commands can cause. */
const CONFLICT_CODES: ErrorCode[] = ['HOST_LIMIT_REACHED', 'NOT_FOUND', 'NOT_MODERATOR'];

function ignoreConflict(error: unknown): null {
  if (error instanceof ResponseError && CONFLICT_CODES.some(code => code === error.detail?.code))
    return null;
  throw error;
}

function getStartMs(start: DemoStart): number {
  if ('minutesFromNow' in start) {
    const startMs = Date.now() + start.minutesFromNow * MINUTE_MS;
    return Math.round(startMs / START_ROUNDING_MS) * START_ROUNDING_MS;
  }
  const now = DateTime.now().setZone(TIME_ZONE);
  const days = (now.hour >= start.hour ? 1 : 0) + (start.dayOffset ?? 0);
  return now.startOf('day').plus({days}).set({hour: start.hour}).toMillis();
}

async function uploadIllustration(user: ApiUser, name?: IllustrationName): Promise<string | null> {
  return name ? user.uploadPhoto(await renderIllustration(name)) : null;
}

async function seedMessage(
  sender: ApiUser,
  planId: string,
  {text, photo, arrivalStatus}: DemoMessage,
): Promise<string | undefined> {
  const params = {planId};
  const photoUrl = await uploadIllustration(sender, photo);
  const [message] = await sender.sendMessages(planId, {text, photoUrl});
  await sender.call(endpoints.updateChat, {
    params,
    body: {lastReadSequenceNumber: message?.sequenceNumber},
  });
  if (arrivalStatus) await sender.call(endpoints.setArrivalStatus, {params, body: {arrivalStatus}});
  return message?.id;
}

async function seedReport(
  users: DemoUsers,
  reporter: ApiUser,
  targetId: string,
  reason: string,
): Promise<void> {
  const queue = await users[MODERATOR_KEY]?.call(endpoints.listReports);
  if (queue?.items.length !== 0) return;
  await reporter.call(endpoints.createReport, {body: {targetType: 'message', targetId, reason}});
}

/** Posts `demoPlan` with its attendees and chat. Returns its id, or null when its host cannot post. */
export async function seedPlan(
  {users, venues, clock}: SeedContext,
  demoPlan: DemoPlan,
): Promise<string | null> {
  const {
    people: [hostKey, ...attendeeKeys],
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
    coverUrl: await uploadIllustration(host, cover),
  };
  const plan = await host.call(endpoints.createPlan, {body}).catch(ignoreConflict);
  if (!plan) return null;

  const goingUsers: DemoUsers = {[hostKey]: host};
  for (const attendeeKey of attendeeKeys) {
    const attendee = users[attendeeKey];
    const joinedPlan = await attendee
      ?.call(endpoints.joinPlan, {params: {planId: plan.id}})
      .catch(ignoreConflict);
    if (joinedPlan) goingUsers[attendeeKey] = attendee;
  }
  for (const message of messages) {
    clock.offsetMs += MESSAGE_INTERVAL_MS;
    const sender = goingUsers[message.sender];
    const messageId = sender && (await seedMessage(sender, plan.id, message));
    if (messageId && message.reportReason)
      await seedReport(users, host, messageId, message.reportReason).catch(ignoreConflict);
  }
  return plan.id;
}
