import {sql, type UpdateObject} from 'kysely';
import type {Transaction} from '../../db/database';
import type {Tables} from '../../db/tables';
import {buildPublication} from '../../events/publishEvent';
import type {ServerEvent} from '../../events/serverEvent';

/** Every change to the result of `GET /me` goes through here, so that it reaches open devices. */
export async function saveUserChange(
  transaction: Transaction,
  userId: string,
  columns: UpdateObject<Tables, 'users'> = {},
): Promise<void> {
  const event: ServerEvent = {type: 'user_changed', userId};
  await transaction
    .updateTable('users')
    .set(eb => ({...columns, version: eb('version', '+', 1)}))
    .where('id', '=', userId)
    .returning(buildPublication(sql.val(event)).as('publication'))
    .execute();
}
