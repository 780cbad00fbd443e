import {DAY_MS, endpoints, LIMITS, type OwnPlansQuery} from '@nowish/contract';
import {createServer} from '../../server/src/app';
import type {Config} from '../../server/src/config';
import {createOperationContext, type ServerContext} from '../../server/src/context';
import {createDependencies} from '../../server/src/dependencies';
import {writeChatNotifications} from '../../server/src/modules/notifications/chatNotifications';
import {ServerConnection} from '../api/ServerConnection';
import {OffsetClock} from '../launcher/OffsetClock';
import {LOOPBACK_ADDRESS} from '../launcher/settings';
import {importDemoPlaces} from '../map/mapData';
import type {DemoPlan} from './DemoPlan';
import {LIVE_PLANS, PAST_PLANS} from './plans';
import {seedAvailability} from './seedAttendance';
import {seedPeople} from './seedPeople';
import {seedPlan, type SeedContext} from './seedPlan';

/** Posts each plan whose host has none with its pitch in `period`, and returns the new ids. */
async function seedMissingPlans(
  context: SeedContext,
  demoPlans: DemoPlan[],
  period: OwnPlansQuery['period'],
): Promise<string[]> {
  const planIds: string[] = [];
  for (const demoPlan of demoPlans) {
    context.clock.offsetMs = 0;
    const hostedPlans = await context.users[demoPlan.people[0]]?.call(endpoints.listOwnPlans, {
      query: {role: 'hosting', period, limit: LIMITS.pageSize.max},
    });
    if (hostedPlans?.items.some(({pitch}) => pitch === demoPlan.pitch)) continue;
    const planId = await seedPlan(context, demoPlan);
    if (planId) planIds.push(planId);
  }
  return planIds;
}

/** Marks the notifications of `planIds` as delivered, so that they cause no banners and no mail. */
async function acknowledgeNotifications(context: ServerContext, planIds: string[]): Promise<void> {
  const operationContext = createOperationContext(context);
  const {database, now} = operationContext;
  await writeChatNotifications(operationContext);
  const update = database.updateTable('notifications').where('planId', 'in', planIds);
  await update.set({acknowledgedAt: now, mailDueAt: null}).execute();
  await update
    .set({readAt: now})
    .where('createdAt', '<', new Date(now.getTime() - DAY_MS))
    .execute();
}

/**
 * Adds the demo venues, people and plans that are missing, and deletes nothing. It calls the API of
 * a temporary server instance, whose clock it turns back to create history.
 */
export async function seedDemoData(config: Config, ca: string): Promise<void> {
  const clock = new OffsetClock();
  const server = await createServer({...createDependencies(config), clock});
  try {
    const {database} = server.context;
    const venues = await importDemoPlaces(database);
    const url = await server.app.listen({host: LOOPBACK_ADDRESS, port: 0});
    const users = await seedPeople(database, new ServerConnection(url, ca, clock));
    const planIds = [
      ...(await seedMissingPlans({users, venues, clock}, PAST_PLANS, 'past')),
      ...(await seedMissingPlans({users, venues, clock}, LIVE_PLANS, 'upcoming')),
    ];
    clock.offsetMs = 0;
    await seedAvailability(users);
    if (planIds.length > 0) await acknowledgeNotifications(server.context, planIds);
    for (const user of Object.values(users)) await user.call(endpoints.signOut);
  } finally {
    await server.close();
  }
}
