import type { Job } from '../../jobs/jobRunner.ts';
import { updateMeetStatuses } from './meets.queries.ts';

export const meetJobs: Job[] = [
  {
    name: 'update_meet_statuses',
    schedule: '*/5 * * * *',
    run: ({ db, clock }) => updateMeetStatuses(db, clock.now()),
  },
];
