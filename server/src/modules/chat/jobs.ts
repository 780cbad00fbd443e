import type {Job} from '../../jobs/jobQueue';
import {eraseDeletedMessages} from './messageRemoval';

export const chatJobs: Job[] = [
  {name: 'erase-deleted-messages', cron: '40 * * * *', run: eraseDeletedMessages},
];
