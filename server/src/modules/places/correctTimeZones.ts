import type {NotNull} from 'kysely';
import type {Database} from '../../db/database';
import {getTimeZone} from './timeZone';

/** Brings the zones of live plans and nearby alerts in line with the bundled borders. */
export async function correctTimeZones(database: Database): Promise<void> {
  const plans = await database
    .selectFrom('plans')
    .select(['id', 'lat', 'lng', 'timeZone'])
    .where('isLive', '=', true)
    .execute();
  for (const plan of plans) {
    const timeZone = getTimeZone(plan);
    if (timeZone === plan.timeZone) continue;
    await database
      .updateTable('plans')
      .set(eb => ({timeZone, version: eb('version', '+', 1)}))
      .where(eb => eb.and(plan))
      .execute();
  }

  const alerts = await database
    .selectFrom('nearbyAlerts')
    .select(['userId', 'lat', 'lng', 'timeZone'])
    .where('timeZone', 'is not', null)
    .$narrowType<{lat: NotNull; lng: NotNull; timeZone: NotNull}>()
    .execute();
  for (const alert of alerts) {
    const timeZone = getTimeZone(alert);
    if (timeZone === alert.timeZone) continue;
    await database
      .updateTable('nearbyAlerts')
      .set({timeZone})
      .where(eb => eb.and(alert))
      .execute();
  }
}
