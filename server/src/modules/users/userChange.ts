import type {UpdateObject} from 'kysely';
import type {Transaction} from '../../db/database';
import type {Tables} from '../../db/tables';
import {publishEvent} from '../../events/publishEvent';

/** Every change to the result of `GET /me` goes through here, so that it reaches open devices. */
export async function saveUserChange(
  transaction: Transaction,
  userId: string,
  columns: UpdateObject<Tables, 'users'> = {},
): Promise<void> {
  await transaction
    .updateTable('users')
    .set(eb => ({...columns, version: eb('version', '+', 1)}))
    .where('id', '=', userId)
    .execute();
  await publishEvent(transaction, {type: 'user_changed', userId});
}
