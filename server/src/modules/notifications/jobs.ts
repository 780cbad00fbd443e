import type {Job} from '../../jobs/jobQueue';
import {writeChatNotifications} from './chatNotifications';
import {sendDueMail} from './mailFallback';
import {nearbyAlertsJob} from './nearbyAlerts';
import {writeReminders} from './reminders';
import {deleteExpiredNotifications} from './retention';

export const notificationJobs: Job[] = [
  nearbyAlertsJob,
  {name: 'write-reminders', cron: '* * * * *', run: writeReminders},
  {name: 'send-notification-mail', cron: '* * * * *', run: sendDueMail},
  // The instance that stores a message does this at once. The sweep covers its crash.
  {name: 'write-chat-notifications', cron: '* * * * *', run: writeChatNotifications},
  {name: 'delete-expired-notifications', cron: '40 * * * *', run: deleteExpiredNotifications},
];
