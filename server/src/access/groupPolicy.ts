import {sql, type Expression, type RawBuilder} from 'kysely';
import {isBlocked, type UserIdOperand} from './visibility';

/** Only a member sees a group. `groupId` defaults to the id of the `groups` row. */
export function isGroupMember(
  userId: UserIdOperand,
  groupId: string | Expression<string | null> = sql`groups.id`,
): RawBuilder<boolean> {
  return sql`exists (
    select from group_members own_membership
    where own_membership.group_id = ${groupId} and own_membership.user_id = ${userId}
    offset 0
  )`;
}

/** True for a non-member who was removed from the `groups` row, or has a block with its owner. */
export function isExcludedFromGroup(userId: UserIdOperand): RawBuilder<boolean> {
  return sql`(not ${isGroupMember(userId)} and (
    ${isBlocked(userId, sql.ref('groups.ownerId'))}
    or exists (
      select from group_removals own_removal
      where own_removal.group_id = groups.id and own_removal.user_id = ${userId}
      offset 0
    )
  ))`;
}
