import {sql, type Expression, type RawBuilder} from 'kysely';

/** A user id as a value, a column (`sql.ref('messages.senderId')`) or a statement parameter. */
export type UserIdOperand = string | Expression<string | null>;

/** The ids of users who blocked the viewer or whom the viewer blocked, evaluated once per viewer. */
export function buildBlockedUserIds(viewerId: UserIdOperand): RawBuilder<string[]> {
  return sql`array(
    select block.blocked_id from user_blocks block where block.blocker_id = ${viewerId}
    union all
    select block.blocker_id from user_blocks block where block.blocked_id = ${viewerId}
  )`;
}

/** True when either user has blocked the other. False when `userId` is null. */
export function isBlocked(viewerId: UserIdOperand, userId: UserIdOperand): RawBuilder<boolean> {
  return sql`((${userId} = any(${buildBlockedUserIds(viewerId)})) is true)`;
}

/** True when the `users` row is neither deleted nor suspended. */
export function isUserActive(userAlias = 'users'): RawBuilder<boolean> {
  const user = sql.table(userAlias);
  return sql`(${user}.deletion_requested_at is null and ${user}.suspended_at is null)`;
}

/** True when the viewer may see the name, photo and profile of the `users` row. */
export function isUserVisible(viewerId: UserIdOperand, userAlias = 'users'): RawBuilder<boolean> {
  const user = sql.table(userAlias);
  return sql`(
    ${isUserActive(userAlias)}
    and ${user}.display_name is not null
    and not ${isBlocked(viewerId, sql<string>`${user}.id`)}
  )`;
}

/** True when the user's RSVP to the `plans` row is `going`. */
export function isGoing(userId: UserIdOperand, planAlias = 'plans'): RawBuilder<boolean> {
  // A scalar subquery is always a primary key lookup. EXISTS may hash the user's whole history.
  return sql`((
    select own_rsvp.state = 'going' from rsvps own_rsvp
    where own_rsvp.plan_id = ${sql.table(planAlias)}.id and own_rsvp.user_id = ${userId}
  ) is true)`;
}

/**
 * True when the viewer may see the `plans` row. A block with its host hides it. So does a block
 * with any attendee, unless the viewer is already going.
 */
export function isPlanVisible(viewerId: UserIdOperand, planAlias = 'plans'): RawBuilder<boolean> {
  const plan = sql.table(planAlias);
  // Most viewers have no blocks, and the cardinality check then skips the RSVP lookup.
  return sql`(not exists (
    select from (select ${buildBlockedUserIds(viewerId)} as ids offset 0) blocked
    where cardinality(blocked.ids) > 0 and (
      ${plan}.host_id = any(blocked.ids)
      or exists (
        select from rsvps blocked_rsvp
        where blocked_rsvp.plan_id = ${plan}.id
          and blocked_rsvp.user_id = any(blocked.ids)
          and blocked_rsvp.state = 'going'
      ) and not ${isGoing(viewerId, planAlias)}
    )
    offset 0
  ))`;
}

/**
 * True when the `users` row, an attendee of the `plans` row, is listed to the viewer. An attendee
 * who is hidden from People is listed only to other attendees. The host is always public.
 */
export function isAttendeeListed(viewerId: UserIdOperand): RawBuilder<boolean> {
  return sql`(
    ${isUserVisible(viewerId)}
    and (not users.is_hidden_from_people or users.id = plans.host_id or ${isGoing(viewerId)})
  )`;
}

/** True when the `messages` row was sent before the owner of the aliased RSVP lost chat access. */
export function wasMessageReadable(rsvpAlias: string): RawBuilder<boolean> {
  const rsvp = sql.table(rsvpAlias);
  return sql`(${rsvp}.state = 'going' or messages.sent_at <= ${rsvp}.changed_at)`;
}

/** True when no block hides the `messages` row from the viewer. */
export function isMessageVisible(viewerId: UserIdOperand): RawBuilder<boolean> {
  return sql`(not ${isBlocked(viewerId, sql.ref('messages.senderId'))})`;
}

/** True when the `users` row appears to the viewer in People search and "who's nearby". */
export function isUserDiscoverable(viewerId: string): RawBuilder<boolean> {
  return sql`(${isUserVisible(viewerId)} and not users.is_hidden_from_people and users.id <> ${viewerId})`;
}
