import { z } from 'zod';

import { createCursorSchema } from '../../http/pagination.js';
import { createTextSchema, dateSchema, idSchema } from '../../http/schemas.js';
import { imageUrlSchema } from '../images/schemas.js';

const highlightStateSchema = z
  .enum(['live', 'scheduled', 'ended', 'off'])
  .meta({ id: 'HighlightState', description: 'Lists default to `live`. Any other state is for leaders.' });

const editableShape = {
  title: createTextSchema(80, 'Give the highlight a title'),
  caption: createTextSchema(500),
  imageUrl: imageUrlSchema.nullish(),
  startsOn: dateSchema,
  endsOn: dateSchema,
  active: z.boolean(),
};

export const createHighlightSchema = z
  .object({ id: idSchema, chapterId: idSchema, ...editableShape })
  .meta({ id: 'CreateHighlight' });

export const updateHighlightSchema = z
  .object(editableShape)
  .partial()
  .refine((changes) => Object.keys(changes).length > 0, 'There is nothing to change')
  .meta({ id: 'UpdateHighlight' });

export const highlightListQuerySchema = z.object({
  chapterId: idSchema.optional().describe('Defaults to the caller’s chapter.'),
  state: highlightStateSchema.optional(),
  cursor: createCursorSchema(z.object({ date: dateSchema, id: idSchema })),
});

export const highlightSchema = z
  .object({
    id: idSchema,
    chapterId: idSchema,
    title: z.string(),
    caption: z.string(),
    imageUrl: z.string().nullable().describe('A path on this API.'),
    startsOn: dateSchema,
    endsOn: dateSchema.describe('Inclusive, like `startsOn`.'),
    active: z.boolean(),
    createdBy: idSchema,
  })
  .meta({ id: 'Highlight' });

export const highlightCountsSchema = z.object({ live: z.int(), scheduled: z.int() }).meta({ id: 'HighlightCounts' });

export type HighlightState = z.output<typeof highlightStateSchema>;
export type Highlight = z.output<typeof highlightSchema>;
export type HighlightCounts = z.output<typeof highlightCountsSchema>;
export type CreateHighlight = z.output<typeof createHighlightSchema>;
export type UpdateHighlight = z.output<typeof updateHighlightSchema>;
export type HighlightListQuery = z.output<typeof highlightListQuerySchema>;
