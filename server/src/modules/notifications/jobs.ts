import type {Job} from '../../jobs/jobQueue';
import {writeChatNotifications} from './chatNotifications';
import {immediateMailJob, sendDueMail} from './mailFallback';
import {releaseDeferredNotifications} from './notificationUpsert';
import {writeReminders} from './reminders';
import {deleteExpiredNotifications} from './retention';

export const notificationJobs: Job[] = [
  immediateMailJob,
  {name: 'release-deferred-notifications', cron: '* * * * *', run: releaseDeferredNotifications},
  {name: 'write-reminders', cron: '* * * * *', run: writeReminders},
  {name: 'send-notification-mail', cron: '* * * * *', run: sendDueMail},
  // The instance that stores a message does this at once. The sweep covers a crash and a delay.
  {name: 'write-chat-notifications', cron: '* * * * *', run: writeChatNotifications},
  {name: 'delete-expired-notifications', cron: '40 * * * *', run: deleteExpiredNotifications},
];
