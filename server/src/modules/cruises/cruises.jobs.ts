import type { Job } from '../../jobs/jobRunner.ts';

export const cruiseJobs: Job[] = [];
