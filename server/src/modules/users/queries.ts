import type {Availability, City, NearbyAlert} from '@nowish/contract';
import {sql, type Insertable, type NotNull, type Selectable} from 'kysely';
import {buildWaitingReportCount} from '../../access/reportAccess';
import type {Database} from '../../db/database';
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

/** Returns undefined for a deleted account. */
export function findAccount(database: Database, userId: string): Promise<AccountRow | undefined> {
  return database
    .selectFrom('users')
    .selectAll()
    .select([
      sql<City | null>`(
        select json_build_object(
          'id', cities.id::text, 'name', name, 'regionName', region_name,
          'countryCode', country_code, 'lat', lat, 'lng', lng, 'timeZone', time_zone
        )
        from cities where cities.id = users.city_id
      )`.as('city'),
      sql<NearbyAlert | null>`(
        select json_build_object('categories', categories, 'radiusKm', radius_km)
        from nearby_alerts where user_id = users.id
      )`.as('nearbyAlert'),
      sql<Availability | null>`(
        select json_build_object('categories', categories, 'endsAt', ends_at, 'lat', lat, 'lng', lng)
        from availabilities where user_id = users.id
      )`.as('availability'),
      sql<string[]>`array(
        select blocked_id from user_blocks join users blocked on blocked.id = blocked_id
        where blocker_id = users.id and blocked.deletion_requested_at is null order by blocked_id
      )`.as('blockedIds'),
      buildWaitingReportCount().as('waitingReportCount'),
    ])
    .where('id', '=', userId)
    .where('email', 'is not', null)
    .$narrowType<{email: NotNull}>()
    .executeTakeFirst();
}
