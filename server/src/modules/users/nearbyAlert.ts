import type {Coordinates, NearbyAlert} from '@nowish/contract';
import type {Transaction} from '../../db/database';
import {encodeGeohash} from '../../db/geography';
import {getTimeZone} from '../places/timeZone';
import type {AccountRow} from './queries';

function getAlertCenter({city, lastLat, lastLng}: AccountRow): Coordinates | null {
  return city ?? (lastLat === null || lastLng === null ? null : {lat: lastLat, lng: lastLng});
}

export async function replaceNearbyAlert(
  transaction: Transaction,
  userId: string,
  alert: NearbyAlert | null,
): Promise<void> {
  if (alert === null) {
    await transaction.deleteFrom('nearbyAlerts').where('userId', '=', userId).execute();
    return;
  }
  const columns = {categories: [...new Set(alert.categories)], radiusKm: alert.radiusKm};
  await transaction
    .insertInto('nearbyAlerts')
    .values({userId, ...columns})
    .onConflict(conflict => conflict.column('userId').doUpdateSet(columns))
    .execute();
}

/** Stores the centre with the alert, so that the fan-out for a new plan is one index scan. */
export async function updateNearbyAlertCenter(
  transaction: Transaction,
  account: AccountRow,
): Promise<void> {
  const center = getAlertCenter(account);
  await transaction
    .updateTable('nearbyAlerts')
    .set({
      lat: center?.lat ?? null,
      lng: center?.lng ?? null,
      geohash: center && encodeGeohash(center),
      timeZone: center && (account.city?.timeZone ?? getTimeZone(center)),
    })
    .where('userId', '=', account.id)
    .execute();
}
