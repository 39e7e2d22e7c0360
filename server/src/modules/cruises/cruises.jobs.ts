import { subHours } from 'date-fns';
import type { Job } from '../../jobs/jobRunner.ts';
import { endExpiredCruises } from './cruises.service.ts';
import { deletePositionsEndedBy } from './positions.queries.ts';

const POSITION_RETENTION_HOURS = 24;

export const cruiseJobs: Job[] = [
  { name: 'end_expired_cruises', schedule: '* * * * *', run: endExpiredCruises },
  {
    name: 'delete_cruise_positions',
    schedule: '*/5 * * * *',
    run: ({ db, clock }) =>
      deletePositionsEndedBy(db, subHours(clock.now(), POSITION_RETENTION_HOURS)),
  },
];
