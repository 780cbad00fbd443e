import {sql} from 'kysely';
import type {OperationContext} from '../../context';
import type {Job} from '../../jobs/jobQueue';
import {processInBatches} from '../../jobs/processInBatches';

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

export const planJobs: Job[] = [{name: 'clear-live-flags', cron: '* * * * *', run: clearLiveFlags}];
