import type {Job} from '../../jobs/jobQueue';

export const accountJobs: Job[] = [];
