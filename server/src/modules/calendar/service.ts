import {
  buildEndpointPath,
  endpoints,
  getPlanEndMs,
  getPlanShareUrl,
  MINUTE_MS,
} from '@nowish/contract';
import {ICalCalendar, ICalEventStatus} from 'ical-generator';
import {sql, type Selectable} from 'kysely';
import {hasFullAccess} from '../../access/planPolicy';
import {isUserActive} from '../../access/visibility';
import type {Config} from '../../config';
import type {PublicRequestContext, RequestContext} from '../../context';
import type {Database} from '../../db/database';
import type {PlansTable} from '../../db/tables/plans';
import {ApiError} from '../../errors';
import {getTranslator} from '../../i18n';
import {createKeyedHash, isHashEqual} from '../../keyedHash';

const LINK_VALIDITY_MS = 5 * MINUTE_MS;

interface CalendarGrant {
  planId: string;
  userId: string;
  expiresAtMs: number;
}

/** The file holds the exact place, so it needs full access. */
async function getCalendarPlan(
  database: Database,
  planId: string,
  userId: string,
): Promise<Selectable<PlansTable>> {
  const isActive = sql<boolean>`exists (select from users where id = ${userId} and ${isUserActive()})`;
  const plan = await database
    .selectFrom('plans')
    .selectAll()
    .where('id', '=', planId)
    .where(hasFullAccess(userId))
    .where(isActive)
    .executeTakeFirst();
  if (!plan) throw new ApiError('NOT_FOUND');
  return plan;
}

/** The UID is the plan id, so importing a later SEQUENCE updates the event that a calendar has. */
export async function getPlanCalendar(
  {
    config,
    database,
    language,
    userId,
  }: Pick<RequestContext, 'config' | 'database' | 'language' | 'userId'>,
  planId: string,
): Promise<string> {
  const plan = await getCalendarPlan(database, planId, userId);
  const t = getTranslator(language);
  const url = getPlanShareUrl(config.publicUrl, planId);
  const calendar = new ICalCalendar({prodId: {company: 'Nowish', product: 'Nowish'}});
  calendar.createEvent({
    id: planId,
    sequence: plan.calendarSequence,
    stamp: plan.updatedAt,
    start: plan.startAt,
    end: new Date(getPlanEndMs(plan)),
    summary: plan.pitch || t('calendar.untitledPlan'),
    description: t('calendar.description', {url}),
    // Erasure empties the place name.
    location: plan.placeName ? {title: plan.placeName, geo: {lat: plan.lat, lon: plan.lng}} : null,
    status: plan.cancelledAt ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    url,
  });
  return calendar.toString();
}

function signCalendarGrant(config: Config, {planId, userId, expiresAtMs}: CalendarGrant): string {
  return createKeyedHash(config.secretKey, 'calendar', planId, userId, String(expiresAtMs));
}

/** Returns a URL for the system browser or calendar, which cannot send an Authorization header. */
export async function getPlanCalendarLink(
  {config, database, userId, now}: RequestContext,
  planId: string,
): Promise<{url: string}> {
  await getCalendarPlan(database, planId, userId);
  const expiresAtMs = now.getTime() + LINK_VALIDITY_MS;
  const signature = signCalendarGrant(config, {planId, userId, expiresAtMs});
  const query = new URLSearchParams({userId, expiresAtMs: String(expiresAtMs), signature});
  const path = buildEndpointPath(endpoints.getSignedPlanCalendar, {planId});
  return {url: `${config.publicUrl}${path}?${query.toString()}`};
}

/** Checks the signed user's access again, so a removal ends it before the link expires. */
export async function getSignedPlanCalendar(
  context: PublicRequestContext,
  {signature, ...grant}: CalendarGrant & {signature: string},
): Promise<string> {
  const isSigned = isHashEqual(signature, signCalendarGrant(context.config, grant));
  if (!isSigned || context.now.getTime() >= grant.expiresAtMs) throw new ApiError('NOT_FOUND');
  return getPlanCalendar({...context, userId: grant.userId}, grant.planId);
}
