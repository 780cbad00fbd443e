import type {Availability, City, NearbyAlert} from '@nowish/contract';
import {sql, type Insertable, type Selectable} from 'kysely';
import {buildWaitingReportCount} from '../../access/reportAccess';
import type {Database} from '../../db/database';
import {defineStatement} from '../../db/statement';
import type {UsersTable} from '../../db/tables/accounts';

type UserRow = Selectable<UsersTable>;

export interface AccountRow extends UserRow {
  email: string;
  city: City | null;
  nearbyAlert: NearbyAlert | null;
  /** It may have expired since the last sweep. */
  availability: Availability | null;
  blockedIds: string[];
  waitingReportCount: number;
}

export async function insertUserIfAbsent(
  database: Database,
  user: Insertable<UsersTable>,
): Promise<void> {
  await database
    .insertInto('users')
    .values(user)
    .onConflict(conflict => conflict.column('email').doNothing())
    .execute();
}

export function findUserByEmail(
  database: Database,
  email: string,
): Promise<Pick<UserRow, 'id' | 'suspendedAt'> | undefined> {
  return database
    .selectFrom('users')
    .select(['id', 'suspendedAt'])
    .where('email', '=', email)
    .executeTakeFirst();
}

// The columns are named, because a prepared `select *` fails once a migration adds one.
const selectAccount = defineStatement<{userId: string}, AccountRow>(
  'select_account',
  bind => sql`
    select id, email, display_name, photo_media_id, is_hidden_from_people, is_moderator,
      suspended_at, deletion_requested_at, bio, language, hour_cycle, city_id,
      last_lat, last_lng, last_location_at, notification_settings, version, created_at,
      (
        select json_build_object(
          'id', cities.id::text, 'name', name, 'regionName', region_name,
          'countryCode', country_code, 'lat', lat, 'lng', lng, 'timeZone', time_zone
        )
        from cities where cities.id = users.city_id
      ) as city,
      (
        select json_build_object('categories', categories, 'radiusKm', radius_km)
        from nearby_alerts where user_id = users.id
      ) as nearby_alert,
      (
        select json_build_object('categories', categories, 'endsAt', ends_at, 'lat', lat, 'lng', lng)
        from availabilities where user_id = users.id
      ) as availability,
      array(
        select blocked_id from user_blocks join users blocked on blocked.id = blocked_id
        where blocker_id = users.id and blocked.deletion_requested_at is null order by blocked_id
      ) as blocked_ids,
      ${buildWaitingReportCount()} as waiting_report_count
    from users where id = ${bind('userId')} and email is not null`,
);

/** Returns undefined for a deleted account. */
export async function findAccount(
  database: Database,
  userId: string,
): Promise<AccountRow | undefined> {
  const [account] = await selectAccount(database, {userId});
  return account;
}
