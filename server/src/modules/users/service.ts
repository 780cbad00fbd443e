import {
  roundLastLocation,
  type Coordinates,
  type CurrentUser,
  type CurrentUserUpdate,
} from '@nowish/contract';
import {sql, type Updateable} from 'kysely';
import type {RequestContext} from '../../context';
import type {Database} from '../../db/database';
import type {UsersTable} from '../../db/tables/accounts';
import {runTransaction} from '../../db/transaction';
import {ApiError, createFieldError} from '../../errors';
import {claimMedia} from '../media/claimMedia';
import {getPublicMediaUrl} from '../media/urls';
import {serializeCity} from '../places/cityView';
import {replaceUserSearchTerms} from './searchTerms';
import {assertLinksAllowed} from '../../access/newAccounts';
import {raiseLivePlanVersions} from '../../access/planVersions';
import {lockActiveUser} from '../../access/userLocks';
import {replaceNearbyAlert, updateNearbyAlertCenter} from './nearbyAlert';
import {findAccount, type AccountRow} from './queries';
import {saveUserChange} from './userChange';

export async function getAccount(database: Database, userId: string): Promise<AccountRow> {
  const account = await findAccount(database, userId);
  if (!account) throw new ApiError('UNAUTHENTICATED');
  return account;
}

function serializeCurrentUser(
  {config, clock}: Pick<RequestContext, 'config' | 'clock'>,
  account: AccountRow,
): CurrentUser {
  const {availability} = account;
  return {
    id: account.id,
    displayName: account.displayName,
    photoUrl: getPublicMediaUrl(config, account.photoMediaId),
    email: account.email,
    bio: account.bio,
    cityId: account.city?.id ?? null,
    city: account.city && serializeCity(account.city, clock.now()),
    blockedIds: account.blockedIds,
    notificationSettings: account.notificationSettings,
    nearbyAlert: account.nearbyAlert,
    availability:
      availability && new Date(availability.endsAt) > clock.now()
        ? {...availability, endsAt: new Date(availability.endsAt).toISOString()}
        : null,
    language: account.language,
    hourCycle: account.hourCycle,
    isHiddenFromPeople: account.isHiddenFromPeople,
    isModerator: account.isModerator,
    waitingReportCount: account.waitingReportCount,
    version: account.version,
    createdAt: account.createdAt.toISOString(),
  };
}

function getLastLocationColumns(position: Coordinates | null, now: Date): Updateable<UsersTable> {
  if (position === null) return {lastLat: null, lastLng: null, lastLocationAt: null};
  const {lat, lng} = roundLastLocation(position);
  return {lastLat: lat, lastLng: lng, lastLocationAt: now};
}

export async function getCurrentUser(
  database: Database,
  context: Pick<RequestContext, 'config' | 'clock' | 'userId'>,
): Promise<CurrentUser> {
  return serializeCurrentUser(context, await getAccount(database, context.userId));
}

export function updateCurrentUser(
  context: RequestContext,
  update: CurrentUserUpdate,
): Promise<CurrentUser> {
  const {database, userId, now} = context;
  const {displayName, bio, photoUrl, cityId, lastLocation, notificationSettings, nearbyAlert} =
    update;
  return runTransaction(database, async transaction => {
    await lockActiveUser(transaction, userId);
    await assertLinksAllowed(transaction, context, {displayName, bio});
    if ([displayName, photoUrl, update.isHiddenFromPeople].some(value => value !== undefined))
      await raiseLivePlanVersions(transaction, userId, now);
    // An undefined column is left unchanged.
    await saveUserChange(transaction, userId, {
      ...(lastLocation !== undefined && getLastLocationColumns(lastLocation, now)),
      displayName,
      bio: bio === '' ? null : bio,
      photoMediaId:
        photoUrl && (await claimMedia(transaction, context, photoUrl, 'public', 'photoUrl')),
      cityId: typeof cityId === 'string' ? Number(cityId) : cityId,
      notificationSettings:
        notificationSettings && sql`notification_settings || ${notificationSettings}::jsonb`,
      language: update.language,
      hourCycle: update.hourCycle,
      isHiddenFromPeople: update.isHiddenFromPeople,
    });
    if (displayName !== undefined) await replaceUserSearchTerms(transaction, userId, displayName);
    if (nearbyAlert !== undefined) await replaceNearbyAlert(transaction, userId, nearbyAlert);

    const account = await getAccount(transaction, userId);
    if (cityId && !account.city) throw createFieldError('cityId', 'validation.cityId');
    if (account.nearbyAlert) await updateNearbyAlertCenter(transaction, account);
    return serializeCurrentUser(context, account);
  });
}
