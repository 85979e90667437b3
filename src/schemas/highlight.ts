import { boolean, object, string, type InferType } from 'yup';

import { createTextSchema } from './fields';

export const MAX_TITLE_LENGTH = 80;
export const MAX_CAPTION_LENGTH = 500;

export const highlightSchema = object({
  title: createTextSchema(MAX_TITLE_LENGTH, 'Give the highlight a title'),
  caption: createTextSchema(MAX_CAPTION_LENGTH),
  imageUrl: string().nullable().defined(),
  startsOn: string().required(),
  endsOn: string().required(),
  active: boolean().required(),
});

export type HighlightValues = InferType<typeof highlightSchema>;
