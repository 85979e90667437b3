import { z } from 'zod';

import { dateSchema, emailSchema, idSchema } from '../../http/schemas.js';
import { activityRecordShape } from '../activity/schemas.js';
import { memberFieldSchemas, memberSummarySchema } from '../members/schemas.js';

const editableShape = { fullName: memberFieldSchemas.fullName, date: dateSchema };

export const createInductionSchema = z
  .object({ id: idSchema, ...editableShape, email: emailSchema, inductedByMemberId: idSchema })
  .meta({ id: 'CreateInduction' });

export const updateInductionSchema = z
  .strictObject(editableShape, 'The email and the inducting member can’t be changed')
  .partial()
  .meta({ id: 'UpdateInduction' });

const inductionStatusSchema = z
  .enum(['pendingApproval', 'invited', 'joined', 'rejected'])
  .meta({ id: 'InductionStatus', description: '`rejected` also covers an invite that was revoked after approval.' });

export const inductionSchema = z
  .object({
    ...activityRecordShape,
    chapterId: idSchema,
    inductedByMemberId: idSchema,
    newMemberId: idSchema,
    createdBy: idSchema,
    inductedBy: memberSummarySchema,
    newMember: memberSummarySchema,
    email: z.string().nullable().describe('The new member’s. Null after their data has been deleted.'),
    date: dateSchema,
    status: inductionStatusSchema,
  })
  .meta({ id: 'Induction' });

export type Induction = z.output<typeof inductionSchema>;
export type CreateInduction = z.output<typeof createInductionSchema>;
export type UpdateInduction = z.output<typeof updateInductionSchema>;
