import type {Audience, PlanAccessLevel, RsvpState} from '@nowish/contract';
import {sql, type Expression, type RawBuilder} from 'kysely';
import {isGroupMember} from './groupPolicy';
import {
  buildBlockedUserIds,
  buildRsvpState,
  isGoing,
  isUserVisible,
  type UserIdOperand,
} from './visibility';

// Every fragment of this file reads a `plans` row.

export type AccessLevelOrNone = PlanAccessLevel | 'none';

/** The inputs of the policy. A query passes those that it has already read, or that it assumes. */
export interface AccessFacts {
  audience: Expression<Audience>;
  isHiddenByBlock: Expression<boolean>;
  rsvpState: Expression<RsvpState | null>;
  isInvited: Expression<boolean>;
  hasLink: Expression<boolean>;
}

/**
 * The `plan_id` and `user_id` of every row that can change a user's level or own fields. Apart from
 * these and from group members and blocks, all users see a plan alike.
 */
export const PLAN_RELATIONS = sql`(
  select plan_id, user_id from rsvps
  union all select plan_id, user_id from capacity_alerts
  union all select plan_id, user_id from join_requests where closed_at is null
  union all select plan_id, user_id from plan_invitees
  union all select plan_id, user_id from link_holders
)`;

/** OFFSET 0 keeps this a primary key lookup. The planner could hash the user's whole history. */
function hasPlanRow(
  tableName: string,
  userId: UserIdOperand,
  condition = sql`true`,
): RawBuilder<boolean> {
  return sql`exists (
    select from ${sql.table(tableName)} own_row
    where own_row.plan_id = plans.id and own_row.user_id = ${userId} and ${condition}
    offset 0
  )`;
}

export function hasCapacityAlert(userId: UserIdOperand): RawBuilder<boolean> {
  return hasPlanRow('capacity_alerts', userId);
}

export function hasJoinRequest(userId: UserIdOperand): RawBuilder<boolean> {
  return hasPlanRow('join_requests', userId, sql`own_row.closed_at is null`);
}

/** True for a member of the plan's group, and for a user whom `previous_plan_id` carried over. */
export function isInvited(userId: UserIdOperand): RawBuilder<boolean> {
  return sql`(
    plans.group_id is not null and ${isGroupMember(userId, sql`plans.group_id`)}
    or plans.previous_plan_id is not null
      and ${hasPlanRow('plan_invitees', userId, sql`not own_row.is_stopped`)}
  )`;
}

/** A block with the host hides a plan. So does one with an attendee, unless the viewer is going. */
export function isHiddenByBlock(viewerId: UserIdOperand): RawBuilder<boolean> {
  // Most viewers have no blocks, and the cardinality check then skips the RSVP lookup.
  return sql`exists (
    select from (select ${buildBlockedUserIds(viewerId)} as ids offset 0) blocked
    where cardinality(blocked.ids) > 0 and (
      plans.host_id = any(blocked.ids)
      or exists (
        select from rsvps blocked_rsvp
        where blocked_rsvp.plan_id = plans.id
          and blocked_rsvp.user_id = any(blocked.ids)
          and blocked_rsvp.state = 'going'
        offset 0
      ) and not ${isGoing(viewerId)}
    )
    offset 0
  )`;
}

/** The access policy. A null `viewerId` gets the level of a member with no relation to the plan. */
export function buildAccessLevel(
  viewerId: UserIdOperand,
  knownFacts: Partial<AccessFacts> = {},
): RawBuilder<AccessLevelOrNone> {
  const facts: AccessFacts = {
    audience: sql`plans.audience`,
    isHiddenByBlock: isHiddenByBlock(viewerId),
    rsvpState: buildRsvpState(viewerId),
    isInvited: isInvited(viewerId),
    hasLink: hasPlanRow('link_holders', viewerId),
    ...knownFacts,
  };
  return sql`(case when ${facts.isHiddenByBlock} then 'none' else
    case ${facts.rsvpState} when 'removed' then 'none' when 'going' then 'full' else
      case
        when ${facts.audience} = 'public' or ${facts.isInvited} then 'full'
        when ${facts.audience} = 'approval' or ${facts.rsvpState} = 'left' or ${facts.hasLink}
          then 'summary'
        else 'none'
      end
    end
  end)`;
}

/** True with summary or full access: the viewer may see the pitch, the host, the time and counts. */
export function isPlanVisible(viewerId: UserIdOperand): RawBuilder<boolean> {
  return sql`(${buildAccessLevel(viewerId)} <> 'none')`;
}

/** True when the viewer may also see the exact place and the attendees. */
export function hasFullAccess(viewerId: UserIdOperand): RawBuilder<boolean> {
  return sql`(${buildAccessLevel(viewerId)} = 'full')`;
}

/** The name of the place, of its area with summary access, and empty with no access. */
export function buildVisiblePlaceName(viewerId: UserIdOperand): RawBuilder<string> {
  return sql`(case ${buildAccessLevel(viewerId)}
    when 'full' then plans.place_name when 'summary' then plans.area_name else ''
  end)`;
}

/**
 * True when the `users` row, an attendee, is listed to a viewer who can see the plan. The host
 * always is. Others need full access and, if they are hidden from People, a viewer who is going.
 */
export function isAttendeeListed(
  viewerId: UserIdOperand,
  viewer = {hasFullAccess: hasFullAccess(viewerId), isGoing: isGoing(viewerId)},
): RawBuilder<boolean> {
  return sql`(${isUserVisible(viewerId)} and (
    users.id = plans.host_id
    or ${viewer.isGoing}
    or not users.is_hidden_from_people and ${viewer.hasFullAccess}
  ))`;
}
