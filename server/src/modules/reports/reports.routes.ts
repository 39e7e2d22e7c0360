import { z } from 'zod';
import { idSchema } from '../../http/fields.ts';
import { defineRoute } from '../../http/route.ts';

const reportInputSchema = z.object({
  subjectType: z
    .enum(['user', 'car', 'meet', 'post', 'comment', 'message', 'spot', 'club'])
    .meta({ id: 'ReportSubjectType' }),
  subjectId: idSchema,
  reason: z
    .enum(['spam', 'harassment', 'dangerous', 'inappropriate', 'other'])
    .meta({ id: 'ReportReason' }),
});

export const reportRoutes = [
  defineRoute({
    operationId: 'createReport',
    summary: 'Report a user or a record to the operator',
    tags: ['Reports'],
    method: 'post',
    path: '/reports',
    body: reportInputSchema,
    async handle({ userId, body }, { db, clock }) {
      await db.query(
        `INSERT INTO reports (reporter_id, subject_type, subject_id, reason, created_at)
         VALUES ($1, $2, $3, $4, $5) ON CONFLICT DO NOTHING`,
        [userId, body.subjectType, body.subjectId, body.reason, clock.now()],
      );
    },
  }),
];
