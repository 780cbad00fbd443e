import type {RsvpState} from '@nowish/contract';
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

/** The state of the user's RSVP to the `plans` row, or null. */
export function buildRsvpState(userId: UserIdOperand): RawBuilder<RsvpState | null> {
  // A scalar subquery is always a primary key lookup. EXISTS may hash the user's whole history.
  return sql`(
    select own_rsvp.state from rsvps own_rsvp
    where own_rsvp.plan_id = plans.id and own_rsvp.user_id = ${userId}
  )`;
}

export function isGoing(userId: UserIdOperand): RawBuilder<boolean> {
  return sql`(${buildRsvpState(userId)} is not distinct from 'going')`;
}

/** True when the `messages` row was sent before the owner of the aliased RSVP lost chat access. */
export function wasMessageReadable(rsvpAlias: string): RawBuilder<boolean> {
  const rsvp = sql.table(rsvpAlias);
  return sql`(${rsvp}.state = 'going' or ${rsvp}.has_joined and messages.sent_at <= ${rsvp}.changed_at)`;
}

/** True when no block hides the `messages` row from the viewer. */
export function isMessageVisible(viewerId: UserIdOperand): RawBuilder<boolean> {
  return sql`(not ${isBlocked(viewerId, sql.ref('messages.senderId'))})`;
}

/** True when the `users` row appears to the viewer in People search and "who's nearby". */
export function isUserDiscoverable(viewerId: string): RawBuilder<boolean> {
  return sql`(${isUserVisible(viewerId)} and not users.is_hidden_from_people and users.id <> ${viewerId})`;
}
