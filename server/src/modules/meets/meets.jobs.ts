import type { Job } from '../../jobs/jobRunner.ts';
import { advanceMeets } from './series.service.ts';

export const meetJobs: Job[] = [
  { name: 'update_meet_statuses', schedule: '*/5 * * * *', run: advanceMeets },
];
