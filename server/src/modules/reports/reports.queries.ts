import type { Queryable } from '../../db/pool.ts';
import { getOnlyRow } from '../../db/results.ts';
import type { ReportInput, ReportSubject } from './reports.schemas.ts';

interface SubjectTable {
  name: string;
  ownerColumn: string;
  /** The SQL expressions whose values the operator reads. */
  textColumns: string;
}

const SUBJECT_TABLES: Record<ReportSubject['subjectType'], SubjectTable> = {
  user: { name: 'users', ownerColumn: 'id', textColumns: 'display_name, bio' },
  car: { name: 'cars', ownerColumn: 'owner_id', textColumns: 'year, make, model, trim' },
  meet: { name: 'meets', ownerColumn: 'host_id', textColumns: 'title, place_name, description' },
  post: { name: 'posts', ownerColumn: 'author_id', textColumns: 'text' },
  comment: { name: 'comments', ownerColumn: 'author_id', textColumns: 'text' },
  message: { name: 'messages', ownerColumn: 'sender_id', textColumns: 'text' },
  spot: { name: 'spots', ownerColumn: 'user_id', textColumns: 'catalog_model_id' },
  club: { name: 'clubs', ownerColumn: 'admin_id', textColumns: 'name, description' },
};

export interface SubjectContent {
  ownerId: string;
  text: string;
  mediaUrls: string[];
}

export interface ReportGroup extends ReportSubject {
  ownerHandle: string;
  reportCount: number;
  reasons: string[];
  firstReportedAt: string;
}

export async function selectSubjectContent(
  db: Queryable,
  { subjectType, subjectId }: ReportSubject,
): Promise<SubjectContent | undefined> {
  const table = SUBJECT_TABLES[subjectType];
  const { rows } = await db.query<SubjectContent>(
    `SELECT ${table.ownerColumn} AS "ownerId", concat_ws(' | ', ${table.textColumns}) AS text,
            ARRAY(SELECT url FROM media
                  WHERE uploader_id = subject.${table.ownerColumn} AND record_id = $1) AS "mediaUrls"
     FROM ${table.name} subject WHERE id = $1`,
    [subjectId],
  );
  return rows[0];
}

export async function insertReport(
  db: Queryable,
  report: ReportInput & { reporterId: string; subjectOwnerId: string; createdAt: Date },
): Promise<void> {
  await db.query(
    `INSERT INTO reports (reporter_id, subject_type, subject_id, subject_owner_id, reason, created_at)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING`,
    [
      report.reporterId,
      report.subjectType,
      report.subjectId,
      report.subjectOwnerId,
      report.reason,
      report.createdAt,
    ],
  );
}

/** Returns one group per subject, the most reported first. */
export async function selectReportGroups(db: Queryable): Promise<ReportGroup[]> {
  const { rows } = await db.query<ReportGroup>(
    `SELECT subject_type AS "subjectType", subject_id AS "subjectId", handle AS "ownerHandle",
            count(*) AS "reportCount", array_agg(DISTINCT reason) AS reasons,
            min(reports.created_at) AS "firstReportedAt"
     FROM reports JOIN users ON users.id = subject_owner_id
     GROUP BY subject_type, subject_id, handle
     ORDER BY "reportCount" DESC, "firstReportedAt"`,
  );
  return rows;
}

export async function deleteReports(db: Queryable, subject: ReportSubject): Promise<number> {
  const { rowCount } = await db.query(
    'DELETE FROM reports WHERE subject_type = $1 AND subject_id = $2',
    [subject.subjectType, subject.subjectId],
  );
  return rowCount ?? 0;
}

export async function deleteSubjectRow(db: Queryable, subject: ReportSubject): Promise<void> {
  const table = SUBJECT_TABLES[subject.subjectType];
  await db.query(`DELETE FROM ${table.name} WHERE id = $1`, [subject.subjectId]);
}

export async function selectMessageThreadId(db: Queryable, messageId: string): Promise<string> {
  const result = await db.query<{ threadId: string }>(
    'SELECT thread_id AS "threadId" FROM messages WHERE id = $1',
    [messageId],
  );
  return getOnlyRow(result).threadId;
}
