import { z } from 'zod';

import { amountSchema, chapterQuerySchema, dateOrderCheck, dateSchema } from '../../http/schemas.js';
import { percentageSchema, reportMemberShape } from '../attendance/schemas.js';

export const chapterReportQuerySchema = chapterQuerySchema
  .extend({
    from: dateSchema.optional().describe('Defaults to the day of the last meeting before today, or a week ago.'),
    to: dateSchema.optional().describe('Defaults to today.'),
  })
  .check(dateOrderCheck);

const activityFiguresSchema = z.object({
  referralsGivenCount: z.int(),
  referralsWonCount: z.int().describe('Of the referrals given.'),
  referralsReceivedCount: z.int(),
  oneToOneCount: z.int().describe('In totals, a 1-to-1 between two of the chapter’s members counts once.'),
  businessGeneratedInr: amountSchema,
  businessClosedInr: amountSchema,
  inductionCount: z.int(),
});

const reportFiguresShape = { ...activityFiguresSchema.shape, attendancePercentage: percentageSchema, points: z.int() };

export const chapterReportSchema = z
  .object({
    from: dateSchema,
    to: dateSchema,
    totals: z.object({ ...reportFiguresShape, referralsWonPercentage: percentageSchema }),
    rows: z.array(z.object({ ...reportMemberShape, ...reportFiguresShape }).meta({ id: 'ChapterReportRow' })),
  })
  .meta({ id: 'ChapterReport' });

export type ChapterReportQuery = z.output<typeof chapterReportQuerySchema>;
export type ActivityFigures = z.output<typeof activityFiguresSchema>;
export type ChapterReport = z.output<typeof chapterReportSchema>;
