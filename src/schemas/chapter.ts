import { object, string, type InferType } from 'yup';

import { createTextSchema } from './fields';

export const MAX_CHAPTER_TEXT_LENGTH = 100;

export const chapterSchema = object({
  name: createTextSchema(MAX_CHAPTER_TEXT_LENGTH, 'Enter the chapter’s name'),
  city: createTextSchema(MAX_CHAPTER_TEXT_LENGTH, 'Enter the city'),
  timeZone: string().required(),
  defaultWeekday: string().required(),
  defaultTime: string().required(),
});

export type ChapterValues = InferType<typeof chapterSchema>;
