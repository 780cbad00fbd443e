import {sql} from 'kysely';
import type {OperationContext} from '../../context';
import {isLiveAt} from '../../db/planRow';
import {runTransaction} from '../../db/transaction';
import type {Job} from '../../jobs/jobQueue';
import {processInBatches} from '../../jobs/processInBatches';
import {createNotifications} from '../notifications/createNotifications';
import {planInvitationsJob} from './invitees';
import {postWeeklyPlans} from './series';

const WARNING_BATCH_SIZE = 100;

/** Keeps the partial indexes small. Every query also checks `end_at`, so none depends on this. */
function clearLiveFlags({database, now}: OperationContext): Promise<void> {
  return processInBatches(
    database,
    batchSize => sql`
      update plans set is_live = false where id = any(array(
        select id from plans where is_live and start_at < ${now} and end_at <= ${now}
        limit ${batchSize} for no key update skip locked
      ))`,
  );
}

/** Tells each host once that their plan is still short of its minimum. */
async function sendMinimumWarnings({database, now}: OperationContext): Promise<void> {
  let planCount: number;
  do {
    planCount = await runTransaction(database, async transaction => {
      const {rows} = await sql<{planId: string; hostId: string; isShort: boolean}>`
        update plans set minimum_warning_at = null where id = any(array(
          select id from plans where minimum_warning_at <= ${now}
          limit ${WARNING_BATCH_SIZE} for no key update skip locked
        ))
        returning id as plan_id, host_id, going_count < minimum_count and ${isLiveAt(now)} as is_short`.execute(
        transaction,
      );
      for (const {planId, hostId} of rows.filter(row => row.isShort)) {
        await createNotifications(transaction, {
          type: 'minimum_not_reached',
          planId,
          recipientIds: [hostId],
          now,
        });
      }
      return rows.length;
    });
  } while (planCount === WARNING_BATCH_SIZE);
}

export const planJobs: Job[] = [
  {name: 'clear-live-flags', cron: '* * * * *', run: clearLiveFlags},
  {name: 'send-minimum-warnings', cron: '* * * * *', run: sendMinimumWarnings},
  {name: 'post-weekly-plans', cron: '* * * * *', run: postWeeklyPlans},
  planInvitationsJob,
];
