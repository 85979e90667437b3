import { z } from 'zod';

import { createTextSchema, dateSchema, idSchema } from '../../http/schemas.js';
import { activityRecordShape } from '../activity/schemas.js';
import { memberSummarySchema } from '../members/schemas.js';

const oneToOneModeSchema = z.enum(['inPerson', 'virtual']).meta({ id: 'OneToOneMode' });

const editableShape = {
  date: dateSchema,
  mode: oneToOneModeSchema,
  topics: createTextSchema(1000, 'Say what you talked about'),
};

export const createOneToOneSchema = z
  .object({ id: idSchema, withMemberId: idSchema, ...editableShape })
  .meta({ id: 'CreateOneToOne' });

export const updateOneToOneSchema = z
  .strictObject(editableShape, 'The members of a 1-to-1 can’t be changed')
  .partial()
  .meta({ id: 'UpdateOneToOne' });

export const oneToOneSchema = z
  .object({
    ...activityRecordShape,
    fromMemberId: idSchema.describe('The member who logged it.'),
    withMemberId: idSchema,
    fromMember: memberSummarySchema,
    withMember: memberSummarySchema,
    date: dateSchema,
    mode: oneToOneModeSchema,
    topics: z.string(),
  })
  .meta({ id: 'OneToOne' });

export type OneToOne = z.output<typeof oneToOneSchema>;
export type CreateOneToOne = z.output<typeof createOneToOneSchema>;
export type UpdateOneToOne = z.output<typeof updateOneToOneSchema>;
