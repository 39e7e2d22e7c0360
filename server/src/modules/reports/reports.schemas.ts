import { z } from 'zod';
import { idSchema } from '../../http/fields.ts';

export const reportSubjectSchema = z.object({
  subjectType: z
    .enum(['user', 'car', 'meet', 'post', 'comment', 'message', 'spot', 'club'])
    .meta({ id: 'ReportSubjectType' }),
  subjectId: idSchema,
});

export const reportInputSchema = reportSubjectSchema.extend({
  reason: z
    .enum(['spam', 'harassment', 'dangerous', 'inappropriate', 'other'])
    .meta({ id: 'ReportReason' }),
});

export type ReportSubject = z.output<typeof reportSubjectSchema>;
export type ReportInput = z.output<typeof reportInputSchema>;
