import type {Job} from '../../jobs/jobQueue';

export const mediaJobs: Job[] = [];
