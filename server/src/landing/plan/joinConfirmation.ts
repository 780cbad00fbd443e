import {getPlanShareUrl, type Plan} from '@nowish/contract';
import type {RequestContext} from '../../context';
import {runTransaction} from '../../db/transaction';
import type {Job} from '../../jobs/jobQueue';
import {sendJoinConfirmationMail} from '../../modules/notifications/joinConfirmationMail';
import {getPlanCalendar} from '../../modules/calendar/service';
import {findAccount} from '../../modules/users/queries';
import {ignoreNotFound} from '../pageContext';

export const joinConfirmationJob: Job<{userId: string; planId: string}> = {
  name: 'send-join-confirmation',
  async run(context, {userId, planId}) {
    const account = await findAccount(context.database, userId);
    if (!account) return;
    const userContext = {...context, userId, language: account.language};
    const calendarFile = await getPlanCalendar(userContext, planId).catch(ignoreNotFound);
    if (calendarFile) await sendJoinConfirmationMail(context, {userId, planId, calendarFile});
  },
};

/** Queues the confirmation mail if the user is now going. Returns the URL of the plan's page. */
export async function confirmJoin(
  {database, jobQueue, userId}: RequestContext,
  plan: Plan,
): Promise<string> {
  const path = getPlanShareUrl('', plan.id);
  const account = await findAccount(database, userId);
  if (plan.rsvpState !== 'going' || !account?.notificationSettings.email) return path;
  await runTransaction(database, transaction =>
    jobQueue.enqueue(transaction, joinConfirmationJob, {userId, planId: plan.id}),
  );
  return `${path}?notice=mailed`;
}
