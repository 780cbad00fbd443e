import {sql} from 'kysely';
import type {OperationContext} from '../../context';
import type {Transaction} from '../../db/database';
import {defineStatement} from '../../db/statement';
import type {NotificationScope} from '../../events/notificationEvent';
import {publishEvent} from '../../events/publishEvent';
import {buildChangedRowPublication} from './notificationUpsert';
import {buildStatus, NOTIFICATION_TABLES} from './rules';

/** One condition per index that can serve a scope. A null scope field matches no row. */
const SCOPE_CONDITIONS = [
  sql`plan_id = "planId" and user_id = "userId"`,
  sql`plan_id = "planId" and "userId" is null and "actorId" is null
    and type = coalesce(scope.type, type)`,
  sql`user_id = "userId" and "planId" is null`,
  sql`actor_id = "actorId" and ("planId" is null or plan_id = "planId")`,
  sql`group_id = "groupId"`,
];

const updatePublishedStatuses = defineStatement<{scopes: string; now: Date}>(
  'update_published_notification_statuses',
  bind => sql`
    with scoped as (
      select id from (
        select distinct * from json_to_recordset(${bind('scopes')})
          as ("planId" uuid, "userId" uuid, "actorId" uuid, "groupId" uuid, type text)
      ) scope, lateral (${sql.join(
        SCOPE_CONDITIONS.map(
          condition => sql`(select id from notifications where ${condition} offset 0)`,
        ),
        sql` union all `,
      )}) matched
    ), outdated as (
      select notifications.id, current.status from notifications ${NOTIFICATION_TABLES},
        lateral (select ${buildStatus(bind('now'))} as status offset 0) current
      where notifications.id = any(array(select id from scoped))
        and current.status <> notifications.published_status
      order by notifications.plan_id, notifications.user_id
      for no key update of notifications
    ), changed as (
      update notifications set published_status = outdated.status
      from outdated where notifications.id = outdated.id
      returning notifications.id, user_id
    )
    ${buildChangedRowPublication('notification_statuses_changed')}`,
);

/** Publishes each notification in `scopes` whose status differs from what its devices were sent. */
export async function publishStatusChanges(
  {database, now}: Pick<OperationContext, 'database' | 'now'>,
  scopes: NotificationScope[],
): Promise<void> {
  await updatePublishedStatuses(database, {scopes: JSON.stringify(scopes), now});
}

/** Requests `publishStatusChanges` after the commit, for a change that no other event implies. */
export function recheckNotifications(
  transaction: Transaction,
  scope: NotificationScope,
): Promise<void> {
  return publishEvent(transaction, {type: 'notification_recheck_requested', scope});
}
