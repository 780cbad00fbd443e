import {LIMITS, type PlanAccessLevel, type PlanDetail, type RsvpState} from '@nowish/contract';
import {sql, type RawBuilder} from 'kysely';
import {isExcludedFromGroup, isGroupMember} from '../../access/groupPolicy';
import {
  buildAccessLevel,
  hasCapacityAlert,
  hasJoinRequest,
  isAttendeeListed,
  isInvited,
  type AccessFacts,
} from '../../access/planPolicy';
import {isBlocked, isUserVisible, type UserIdOperand} from '../../access/visibility';
import {defineBatchedStatement} from '../../db/batchedStatement';
import {PLAN_COLUMNS, type PlanRow} from '../../db/planRow';
import {defineStatement, type ParameterBinder, type Statement} from '../../db/statement';
import {buildPinnedMessage, type PinnedMessageRow} from '../messages/pinnedMessage';
import type {UserSummaryRow} from '../users/userSummary';
import {IS_REQUEST_PENDING} from './waitingQueries';

/** One viewer's relation to a plan. */
interface ViewerRow {
  accessLevel: PlanAccessLevel;
  isHost: boolean;
  rsvpState: RsvpState | null;
  guestCount: number;
  isInvited: boolean;
  hasCapacityAlert: boolean;
  hasJoinRequest: boolean;
  /** Null unless the viewer is a member of the plan's group. */
  groupName: string | null;
  /** The group that was created from the plan. Null unless the viewer is going. */
  keptGroup: {id: string; name: string; isMember: boolean; isExcluded: boolean} | null;
}

export interface AttendeeRow extends UserSummaryRow {
  guestCount: number;
}

/** A plan as read for one viewer. It holds the exact place at any level, so it is never sent as it is. */
export interface PlanViewRow extends PlanRow, ViewerRow {
  areaName: string;
  version: number;
  createdAt: Date;
  updatedAt: Date;
  attendees: AttendeeRow[] | null;
  arrivalStatuses: PlanDetail['arrivalStatuses'] | null;
  joinRequestCount: number | null;
  pinnedMessage: PinnedMessageRow;
}

export const VIEWER_COLUMNS = sql`
  viewer.access_level, viewer.is_host, viewer.rsvp_state, viewer.guest_count, viewer.is_invited,
  viewer.has_capacity_alert, viewer.has_join_request, viewer.group_name, viewer.kept_group`;

/** Selects the `ViewerRow` of the `plans` row. */
export function buildViewerRow(
  viewerId: UserIdOperand,
  knownFacts: Partial<AccessFacts> = {},
): RawBuilder<unknown> {
  const accessLevel = buildAccessLevel(viewerId, {
    rsvpState: sql`own.state`,
    isInvited: sql`invitation.is_invited`,
    ...knownFacts,
  });
  return sql`
    select ${accessLevel} as access_level, (plans.host_id = ${viewerId}) is true as is_host,
      own.state as rsvp_state, coalesce(own.guest_count, 0) as guest_count, invitation.is_invited,
      own.state is distinct from 'going' and ${hasCapacityAlert(viewerId)} as has_capacity_alert,
      own.state is null and ${hasJoinRequest(viewerId)} as has_join_request,
      case when invitation.is_invited then (
        select name from groups where id = plans.group_id and ${isGroupMember(viewerId)}
      ) end as group_name,
      case when own.state = 'going' and plans.is_group_invitation_sent then (
        select to_jsonb(kept_group) from (
          select id, name, ${isGroupMember(viewerId)} as "isMember",
            ${isExcludedFromGroup(viewerId)} as "isExcluded"
          from groups where source_plan_id = plans.id
        ) kept_group
      ) end as kept_group
    from (select ${isInvited(viewerId)} as is_invited offset 0) invitation
    left join rsvps own on own.plan_id = plans.id and own.user_id = ${viewerId}
    offset 0`;
}

/** The select list of a `PlanViewRow`, for a query over `plans` and its `viewer` row. */
export function buildViewColumns(
  viewerId: UserIdOperand,
  size: 'list' | 'detail',
): RawBuilder<unknown> {
  const isGoing = sql<boolean>`viewer.rsvp_state = 'going'`;
  const hasFullAccess = sql<boolean>`viewer.access_level = 'full'`;
  return sql`
    ${PLAN_COLUMNS}, plans.area_name, plans.version, plans.created_at, plans.updated_at,
    ${VIEWER_COLUMNS}, ${buildPinnedMessage(viewerId)} as pinned_message,
    (
      select json_agg(attendee) from (
        select users.id, users.display_name as "displayName", users.photo_media_id as "photoMediaId",
          rsvps.guest_count as "guestCount"
        from rsvps join users on users.id = rsvps.user_id
        where rsvps.plan_id = plans.id and rsvps.state = 'going'
          and ${isAttendeeListed(viewerId, {isGoing, hasFullAccess})}
        order by rsvps.plan_version, rsvps.user_id
        limit ${sql.lit(LIMITS.attendeeCount[size])}
      ) attendee
    ) as attendees,
    case when ${sql.lit(size === 'detail')} and ${isGoing} then (
      select json_object_agg(users.id, rsvps.arrival_status)
      from rsvps join users on users.id = rsvps.user_id
      where rsvps.plan_id = plans.id and rsvps.arrival_status is not null and ${isUserVisible(viewerId)}
    ) end as arrival_statuses,
    case when viewer.is_host then (
      select count(*)::integer from join_requests where ${IS_REQUEST_PENDING}
    ) end as join_request_count`;
}

/** A null `userId` is a viewer with no relation to any plan. */
interface ViewerParameters {
  userId: string | null;
}

function buildViewQuery(
  bind: ParameterBinder<ViewerParameters>,
  size: 'list' | 'detail',
  knownFacts?: Partial<AccessFacts>,
): RawBuilder<unknown> {
  const viewerId = sql<string | null>`${bind('userId')}::uuid`;
  return sql`
    select ${buildViewColumns(viewerId, size)}
    from plans, lateral (${buildViewerRow(viewerId, knownFacts)}) viewer
    where viewer.access_level <> 'none'`;
}

/** Selects the visible plans in the order of `planIds`. */
export const selectPlansByIds = defineStatement<
  ViewerParameters & {planIds: readonly string[]},
  PlanViewRow
>(
  'select_plans_by_ids',
  bind => sql`
    ${buildViewQuery(bind, 'list')} and plans.id = any((select ${bind('planIds')}::uuid[])::uuid[])
    order by array_position(${bind('planIds')}, plans.id)`,
);

type PlanDetailParameters = ViewerParameters & {planId: string};

/** It is batched, so it cannot run in a transaction. */
export type PlanDetailStatement = Statement<PlanDetailParameters, PlanViewRow>;

function definePlanDetailStatement(
  statementName: string,
  buildKnownFacts?: (bind: ParameterBinder<ViewerParameters>) => Partial<AccessFacts>,
): PlanDetailStatement {
  return defineBatchedStatement<PlanDetailParameters, PlanViewRow>(
    statementName,
    {parameterTypes: {planId: 'uuid', userId: 'uuid'}, maxBatchSize: 32},
    bind =>
      sql`${buildViewQuery(bind, 'detail', buildKnownFacts?.(bind))} and plans.id = ${bind('planId')}`,
  );
}

export const selectVisiblePlan = definePlanDetailStatement('select_visible_plan');

/** No plan is public to someone who is not a member. */
export const selectLinkedPlan = definePlanDetailStatement('select_linked_plan', bind => ({
  hasLink: sql`true`,
  audience: sql`(case when ${bind('userId')}::uuid is null then 'invite' else plans.audience end)`,
}));

/** Ignores blocks with attendees: the user may just have left a plan that such a user is going to. */
export const selectChangedPlan = definePlanDetailStatement('select_changed_plan', bind => ({
  isHiddenByBlock: isBlocked(bind('userId'), sql.ref('plans.hostId')),
}));
