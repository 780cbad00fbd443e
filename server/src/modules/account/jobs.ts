import type {Job} from '../../jobs/jobQueue';
import {eraseDeletedAccounts} from './erasure';

export const accountJobs: Job[] = [
  {name: 'erase-deleted-accounts', cron: '20 * * * *', run: eraseDeletedAccounts},
];
