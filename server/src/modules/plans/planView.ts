import {getPlanStatus, LIMITS, type Plan, type RsvpState} from '@nowish/contract';
import {sql, type RawBuilder} from 'kysely';
import type {RequestContext} from '../../context';
import type {Database} from '../../db/database';
import {defineStatement} from '../../db/statement';
import {isAttendeeListed, isPlanVisible, type UserIdOperand} from '../../db/visibility';
import {getPublicMediaUrl} from '../media/urls';
import {serializeUserSummary} from '../users/userSummary';
import {PLAN_JSON_COLUMNS, type PlanJsonRow} from './planRow';

export type ViewerContext = Pick<RequestContext, 'config' | 'userId' | 'now'>;

/** A plan as one viewer sees it. */
export interface PlanViewRow extends PlanJsonRow {
  attendees: [id: string, displayName: string, photoMediaId: string | null][];
  rsvpState: RsvpState | null;
}

/** The select list of a `PlanViewRow`, for a query over `plans`. */
export function selectPlanView(
  viewerId: UserIdOperand,
  attendeeLimit: number = LIMITS.attendeeCount.list,
): RawBuilder<unknown> {
  return sql`
    ${PLAN_JSON_COLUMNS},
    (select state from rsvps where plan_id = plans.id and user_id = ${viewerId}) as "rsvpState",
    to_json(array(
      select array[users.id::text, users.display_name, users.photo_media_id::text]
      from rsvps join users on users.id = rsvps.user_id
      where rsvps.plan_id = plans.id and rsvps.state = 'going' and ${isAttendeeListed(viewerId)}
      order by rsvps.plan_version, rsvps.user_id
      limit ${sql.lit(attendeeLimit)}
    )) as attendees`;
}

export function serializePlan(
  {config, now}: ViewerContext,
  row: PlanViewRow,
  distanceKm: number | null = null,
): Plan {
  const attendees = row.attendees.map(([id, displayName, photoMediaId]) =>
    serializeUserSummary(config, {id, displayName, photoMediaId}),
  );
  // The host joins first and cannot leave, so is absent only once deleted or suspended.
  const host = attendees.find(attendee => attendee.id === row.hostId) ?? null;
  return {
    id: row.id,
    hostId: host?.id ?? null,
    host,
    pitch: row.pitch,
    category: row.category,
    place: {
      name: row.placeName,
      lat: row.lat,
      lng: row.lng,
      geohash: row.geohash,
      isApproximate: row.isApproximate,
    },
    startAt: row.startAt,
    timeZone: row.timeZone,
    durationMin: row.durationMin,
    capacity: row.capacity,
    coverUrl: getPublicMediaUrl(config, row.coverMediaId),
    status: getPlanStatus(row, now.getTime()),
    goingCount: row.goingCount,
    attendees,
    rsvpState: row.rsvpState,
    distanceKm,
    version: row.version,
    cancelledAt: row.cancelledAt,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
  };
}

const selectPlansByIds = defineStatement<{planIds: readonly string[]; userId: string}, PlanViewRow>(
  'select_plans_by_ids',
  bind => sql`
    select ${selectPlanView(bind('userId'))} from plans
    where plans.id = any(${bind('planIds')}) and ${isPlanVisible(bind('userId'))}
    order by array_position(${bind('planIds')}, plans.id)`,
);

/** Returns the plans in the order of `planIds`, without those that are missing or hidden. */
export async function findPlansByIds(
  database: Database,
  context: ViewerContext,
  planIds: readonly string[],
): Promise<Plan[]> {
  const rows = await selectPlansByIds(database, {planIds, userId: context.userId});
  return rows.map(row => serializePlan(context, row));
}
