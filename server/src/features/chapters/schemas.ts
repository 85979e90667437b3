import { z } from 'zod';

import { createCursorSchema } from '../../http/pagination.js';
import { createTextSchema, idSchema, timeSchema, timestampSchema } from '../../http/schemas.js';

export const UNKNOWN_TIME_ZONE_MESSAGE = 'Choose a time zone such as Asia/Kolkata';

/** Refuses abbreviations and offsets: PostgreSQL reads "IST" as Israel, and "+05:30" as west of Greenwich. */
function isTimeZoneName(timeZone: string): boolean {
  if (timeZone !== 'UTC' && !timeZone.includes('/')) return false;
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const chapterDetailsShape = {
  name: createTextSchema(100, 'Enter the chapter’s name'),
  city: createTextSchema(100, 'Enter the city'),
  timeZone: z.string().refine(isTimeZoneName, UNKNOWN_TIME_ZONE_MESSAGE).optional().meta({ example: 'Asia/Kolkata' }),
};

export const createChapterSchema = z
  .object({
    id: idSchema,
    ...chapterDetailsShape,
    defaultWeekday: z.int('Choose a weekday').min(0).max(6).describe('0 is Sunday.'),
    defaultTime: timeSchema,
  })
  .meta({ id: 'CreateChapter' });

export const updateChapterSchema = z
  .strictObject(chapterDetailsShape, 'Only the name, the city and the time zone can be changed here')
  .partial()
  .meta({ id: 'UpdateChapter' });

export const chapterListQuerySchema = z.object({
  search: createTextSchema(100).optional().describe('Each word must occur in the name or the city.'),
  cursor: createCursorSchema(z.object({ name: createTextSchema(100), id: idSchema })),
});

export const chapterSchema = z
  .object({ ...createChapterSchema.shape, timeZone: z.string(), memberCount: z.int(), createdAt: timestampSchema })
  .meta({ id: 'Chapter' });

export type Chapter = z.output<typeof chapterSchema>;
export type CreateChapter = z.output<typeof createChapterSchema>;
export type UpdateChapter = z.output<typeof updateChapterSchema>;
export type ChapterListQuery = z.output<typeof chapterListQuerySchema>;
