import type { AppContext } from '../../context.ts';
import type { Queryable } from '../../db/pool.ts';
import { NotFoundError } from '../../http/errors.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rateLimit.ts';
import { insertReport, selectSubjectContent, type SubjectContent } from './reports.queries.ts';
import type { ReportInput, ReportSubject } from './reports.schemas.ts';

const REPORT_LIMIT: RateLimit = {
  code: 'too_many_reports',
  maxCount: 50,
  windowSeconds: 24 * 60 * 60,
};

export async function getSubjectContent(
  db: Queryable,
  subject: ReportSubject,
): Promise<SubjectContent> {
  const content = await selectSubjectContent(db, subject);
  if (!content) {
    throw new NotFoundError(subject.subjectType, subject.subjectId);
  }
  return content;
}

/** Does not check visibility, so that a user can report somebody who has since blocked them. */
export async function createReport(
  { db, clock }: AppContext,
  reporterId: string,
  input: ReportInput,
): Promise<void> {
  await consumeRateLimit(db, REPORT_LIMIT, reporterId);
  const { ownerId } = await getSubjectContent(db, input);
  await insertReport(db, { ...input, reporterId, subjectOwnerId: ownerId, createdAt: clock.now() });
}
