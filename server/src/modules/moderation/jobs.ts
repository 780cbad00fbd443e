import type {Job} from '../../jobs/jobQueue';
import {mailModerators} from './moderatorAlerts';

export const moderationJobs: Job[] = [
  {name: 'mail-moderators', cron: '* * * * *', run: mailModerators},
];
