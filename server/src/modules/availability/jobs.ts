import type {Job} from '../../jobs/jobQueue';
import {nearbyAlertsJob} from './nearbyAlerts';
import {deleteExpiredAvailabilities} from './service';

export const availabilityJobs: Job[] = [
  nearbyAlertsJob,
  {name: 'delete-expired-availabilities', cron: '* * * * *', run: deleteExpiredAvailabilities},
];
