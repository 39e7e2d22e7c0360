import type { AppContext } from '../../context.ts';
import { NotFoundError } from '../../http/errors.ts';
import { getMeetRoom } from '../../realtime/rooms.ts';
import { deleteAccount } from '../account/account.service.ts';
import { removeClub } from '../clubs/clubs.service.ts';
import { upsertTombstone } from '../garage/tombstones.queries.ts';
import { purgeDeletedMedia } from '../media/media.service.ts';
import { deleteMessage } from '../messages/messages.service.ts';
import {
  deleteReports,
  deleteSubjectRow,
  selectMessageThreadId,
  selectReportGroups,
  selectSubjectContent,
  type ReportGroup,
  type SubjectContent,
} from './reports.queries.ts';
import type { ReportSubject } from './reports.schemas.ts';
import { getSubjectContent } from './reports.service.ts';

/** Later than any edit, so that the owner's phone cannot restore a removed car by syncing. */
const PERMANENT_DELETION_TIME = '2999-01-01T00:00:00.000Z';

export type OpenReport = ReportGroup & SubjectContent;

/** Omits the subjects that their owners have deleted. */
export async function listOpenReports({ db }: AppContext): Promise<OpenReport[]> {
  const openReports: OpenReport[] = [];
  for (const group of await selectReportGroups(db)) {
    const content = await selectSubjectContent(db, group);
    if (content) {
      openReports.push({ ...group, ...content });
    }
  }
  return openReports;
}

export async function dismissReports({ db }: AppContext, subject: ReportSubject): Promise<void> {
  if ((await deleteReports(db, subject)) === 0) {
    throw new NotFoundError('report', `about ${subject.subjectType} ${subject.subjectId}`);
  }
}

async function deleteSubject(
  context: AppContext,
  subject: ReportSubject,
  ownerId: string,
): Promise<void> {
  const { db, io } = context;
  const id = subject.subjectId;
  switch (subject.subjectType) {
    case 'user':
      await deleteAccount(context, id);
      break;
    case 'club':
      await removeClub(context, ownerId, id);
      break;
    case 'message':
      await deleteMessage(context, ownerId, {
        threadId: await selectMessageThreadId(db, id),
        messageId: id,
      });
      break;
    case 'car':
      await upsertTombstone(db, ownerId, { id, deletedAt: PERMANENT_DELETION_TIME });
      await deleteSubjectRow(db, subject);
      break;
    case 'meet':
      await deleteSubjectRow(db, subject);
      io.to(getMeetRoom(id)).emit('meet:updated', { meetId: id });
      break;
    default:
      await deleteSubjectRow(db, subject);
  }
}

export async function removeSubject(context: AppContext, subject: ReportSubject): Promise<void> {
  const { ownerId } = await getSubjectContent(context.db, subject);
  await deleteSubject(context, subject, ownerId);
  await deleteReports(context.db, subject);
  await purgeDeletedMedia(context);
}
