import { subDays } from 'date-fns';
import type { Job } from '../../jobs/jobRunner.ts';
import { deleteUnattachedMediaBefore } from './media.queries.ts';
import { purgeDeletedMedia } from './media.service.ts';
import { deleteUploadsBefore } from './mediaFiles.ts';

/** An upload's record may wait this long in a phone's outbox. */
const UNATTACHED_RETENTION_DAYS = 30;

export const mediaJobs: Job[] = [
  { name: 'purge_deleted_media', schedule: '* * * * *', run: purgeDeletedMedia },
  {
    name: 'delete_unattached_media',
    schedule: '30 3 * * *',
    async run({ db, clock, config }) {
      await deleteUnattachedMediaBefore(db, subDays(clock.now(), UNATTACHED_RETENTION_DAYS));
      await deleteUploadsBefore(config.MEDIA_DIRECTORY, subDays(clock.now(), 1));
    },
  },
];
