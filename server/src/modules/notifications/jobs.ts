import type {Job} from '../../jobs/jobQueue';

export const notificationJobs: Job[] = [];
