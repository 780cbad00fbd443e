import {sql, type Expression, type RawBuilder, type UpdateObject} from 'kysely';
import {isUserActive} from '../../access/visibility';
import type {Transaction} from '../../db/database';
import type {Tables} from '../../db/tables';
import {buildPublication} from '../../events/publishEvent';
import type {ServerEvent} from '../../events/serverEvent';

const USER_CHANGED_EVENT = sql<ServerEvent>`json_build_object('type', 'user_changed', 'userId', id)`;

/**
 * Every change to the result of `GET /me` goes through here, so that it reaches open devices.
 * `target` is a user id, or a subquery that selects several.
 */
export async function saveUserChange(
  transaction: Transaction,
  target: string | Expression<{id: string}>,
  columns: UpdateObject<Tables, 'users'> = {},
): Promise<void> {
  await transaction
    .updateTable('users')
    .set(eb => ({...columns, version: eb('version', '+', 1)}))
    .where(sql<boolean>`id in (${target})`)
    .returning(buildPublication(USER_CHANGED_EVENT).as('publication'))
    .execute();
}

/** `saveUserChange` as part of another statement. It returns no row for a deleted or suspended user. */
export function buildActiveUserChange(userId: Expression<string>): RawBuilder<unknown> {
  return sql`
    update users set version = version + 1 where id = ${userId} and ${isUserActive()}
    returning ${buildPublication(USER_CHANGED_EVENT)}`;
}
