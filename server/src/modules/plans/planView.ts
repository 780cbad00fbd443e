import {
  getPlanStatus,
  LIMITS,
  type Plan,
  type PlanFacts,
  type RsvpState,
  type UserSummary,
} from '@nowish/contract';
import {sql, type Expression, type RawBuilder} from 'kysely';
import type {RequestContext} from '../../context';
import type {Database} from '../../db/database';
import {
  encodeMembers,
  encodeNumber,
  encodeObject,
  encodeToken,
  encodeValue,
  buildIsoTimestamp,
  buildJsonText,
  type JsonFragments,
} from '../../db/jsonText';
import {defineStatement, type ParameterBinder} from '../../db/statement';
import {isAttendeeListed, isPlanVisible} from '../../access/visibility';
import {getPublicMediaUrl} from '../media/urls';

const MEDIA_ID_PLACEHOLDER = ':mediaId';

export type ViewerContext = Pick<RequestContext, 'config' | 'userId' | 'now'>;

export interface Viewer<Operand = string> {
  userId: Operand;
  mediaUrlTemplate: Operand;
}

/**
 * A plan as one viewer sees it: two JSON objects that hold every member of `Plan` but `status`.
 * PostgreSQL writes the text, so that a page reaches the response without being parsed.
 */
export interface PlanViewRow {
  factsJson: string;
  contentJson: string;
}

type FactMembers = Pick<Plan, 'id' | keyof PlanFacts>;
type AttendeeMembers = Pick<Plan, 'hostId' | 'coverUrl' | 'host' | 'attendees'>;

interface PlanViewOptions {
  attendeeLimit?: number;
  distanceKm?: Expression<number>;
  /** Replaces the lookup of the viewer's RSVP for each plan. */
  rsvpState?: Expression<RsvpState | null>;
}

const FACTS_JSON = encodeObject<FactMembers>({
  id: encodeToken(sql`plans.id`),
  startAt: encodeToken(buildIsoTimestamp(sql`plans.start_at`)),
  durationMin: encodeNumber(sql`plans.duration_min`),
  capacity: encodeValue(sql`plans.capacity`),
  goingCount: encodeNumber(sql`plans.going_count`),
  cancelledAt: encodeValue(buildIsoTimestamp(sql`plans.cancelled_at`)),
});

const PLACE_JSON = encodeObject<Plan['place']>({
  lat: encodeNumber(sql`plans.lat`),
  lng: encodeNumber(sql`plans.lng`),
  geohash: encodeToken(sql`plans.geohash`),
  isApproximate: [sql`plans.is_approximate::text`],
  name: encodeValue(sql`plans.place_name`),
});

export function getViewer({config, userId}: ViewerContext): Viewer {
  return {userId, mediaUrlTemplate: getPublicMediaUrl(config, MEDIA_ID_PLACEHOLDER)};
}

export function bindViewer(bind: ParameterBinder<Viewer>): Viewer<Expression<string>> {
  return {userId: bind('userId'), mediaUrlTemplate: bind('mediaUrlTemplate')};
}

/** Selects the JSON members that depend on which attendees are listed to the viewer. */
function buildAttendeeMembers(
  {userId, mediaUrlTemplate}: Viewer<string | Expression<string>>,
  attendeeLimit: number,
): RawBuilder<string> {
  const encodeMediaUrl = (mediaId: Expression<unknown>): JsonFragments =>
    encodeValue(
      sql`replace(${mediaUrlTemplate}, ${sql.lit(MEDIA_ID_PLACEHOLDER)}, ${mediaId}::text)`,
    );
  const attendeeJson = encodeObject<UserSummary>({
    id: encodeToken(sql`users.id`),
    displayName: encodeValue(sql`users.display_name`),
    photoUrl: encodeMediaUrl(sql`users.photo_media_id`),
  });
  // The host joins first and cannot leave, so is absent only once deleted or suspended.
  const hostJson = sql`min(attendee.json) filter (where attendee.is_host)`;
  const members = encodeMembers<AttendeeMembers>({
    hostId: [
      sql`case when ${hostJson} is null then 'null' else ${buildJsonText(encodeToken(sql`plans.host_id`))} end`,
    ],
    // The photos of a deleted or suspended account are not served.
    coverUrl: encodeMediaUrl(
      sql`(case when ${hostJson} is not null then plans.cover_media_id end)`,
    ),
    host: [sql`coalesce(${hostJson}, 'null')`],
    attendees: ['[', sql`string_agg(attendee.json, ',')`, ']'],
  });
  return sql`(
    select ${buildJsonText(members)} from (
      select ${buildJsonText(attendeeJson)} as json, users.id = plans.host_id as is_host
      from rsvps join users on users.id = rsvps.user_id
      where rsvps.plan_id = plans.id and rsvps.state = 'going' and ${isAttendeeListed(userId)}
      order by rsvps.plan_version, rsvps.user_id
      limit ${sql.lit(attendeeLimit)}
    ) attendee
  )`;
}

/** The select list of a `PlanViewRow`, for a query over `plans`. */
export function buildPlanView(
  viewer: Viewer<string | Expression<string>>,
  {attendeeLimit = LIMITS.attendeeCount.list, distanceKm, rsvpState}: PlanViewOptions = {},
): RawBuilder<unknown> {
  const {userId} = viewer;
  // Users' text comes last, because V8 decodes UTF-8 fastest up to the first non-ASCII byte.
  const members = encodeMembers<Omit<Plan, keyof FactMembers | keyof AttendeeMembers | 'status'>>({
    category: encodeToken(sql`plans.category`),
    timeZone: encodeToken(sql`plans.time_zone`),
    rsvpState: encodeValue(
      rsvpState ?? sql`(select state from rsvps where plan_id = plans.id and user_id = ${userId})`,
    ),
    // The subquery is uncorrelated, so it runs once per page.
    hasCapacityAlert: [
      sql`(plans.id = any(array(select plan_id from capacity_alerts where user_id = ${userId})))::text`,
    ],
    distanceKm: distanceKm ? encodeNumber(distanceKm) : ['null'],
    version: encodeNumber(sql`plans.version`),
    createdAt: encodeToken(buildIsoTimestamp(sql`plans.created_at`)),
    updatedAt: encodeToken(buildIsoTimestamp(sql`plans.updated_at`)),
    place: PLACE_JSON,
    pitch: encodeValue(sql`plans.pitch`),
  });
  const contentJson = ['{', ...members, ',', buildAttendeeMembers(viewer, attendeeLimit), '}'];
  return sql`
    ${buildJsonText(FACTS_JSON)} as facts_json, ${buildJsonText(contentJson)} as content_json`;
}

export function parsePlanFacts({factsJson}: PlanViewRow): FactMembers {
  return JSON.parse(factsJson) as FactMembers;
}

/** Returns the JSON text of a `Plan`. */
export function formatPlanJson(row: PlanViewRow, now: Date): string {
  const status = getPlanStatus(parsePlanFacts(row), now.getTime());
  return `${row.contentJson.slice(0, -1)},"status":"${status}",${row.factsJson.slice(1)}`;
}

export function serializePlan({now}: ViewerContext, row: PlanViewRow): Plan {
  return JSON.parse(formatPlanJson(row, now)) as Plan;
}

const selectPlansByIds = defineStatement<Viewer & {planIds: readonly string[]}, PlanViewRow>(
  'select_plans_by_ids',
  bind => sql`
    select ${buildPlanView(bindViewer(bind))} from plans
    where plans.id = any((select ${bind('planIds')}::uuid[])::uuid[])
      and ${isPlanVisible(bind('userId'))}
    order by array_position(${bind('planIds')}, plans.id)`,
);

/** Returns the plans in the order of `planIds`, without those that are missing or hidden. */
export async function findPlansByIds(
  database: Database,
  context: ViewerContext,
  planIds: readonly string[],
): Promise<Plan[]> {
  const rows = await selectPlansByIds(database, {...getViewer(context), planIds});
  return rows.map(row => serializePlan(context, row));
}
