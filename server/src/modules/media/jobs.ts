import type {Job} from '../../jobs/jobQueue';
import {eraseUnreferencedMedia} from './erasure';

export const mediaJobs: Job[] = [
  {name: 'erase-unreferenced-media', cron: '20 4 * * *', run: eraseUnreferencedMedia},
];
