import { z } from 'zod';

import { createCursorSchema, createPageSchema } from '../../http/pagination.js';
import { createTextSchema, dateSchema, idSchema, timestampSchema } from '../../http/schemas.js';
import { auditEventSchema } from '../audit/schemas.js';
import { imageUrlSchema } from '../images/schemas.js';
import { memberFieldSchemas, memberRoleSchema, memberSchema, memberStatusSchema } from '../members/schemas.js';

const MAX_SELECTION_SIZE = 1000;

const editableShape = z
  .object({ ...memberFieldSchemas, photoUrl: imageUrlSchema.nullable(), role: memberRoleSchema })
  .partial().shape;

function createSelectionSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z
    .array(itemSchema)
    .min(1, 'Select at least one member')
    .max(MAX_SELECTION_SIZE, `Select at most ${MAX_SELECTION_SIZE.toLocaleString('en-IN')} members`);
}

export const createMemberSchema = z
  .object({
    ...editableShape,
    id: idSchema,
    chapterId: idSchema,
    fullName: memberFieldSchemas.fullName,
    email: memberFieldSchemas.email,
    sendInvitation: z.boolean().optional().describe('False creates the member without an invitation email.'),
  })
  .meta({ id: 'CreateMember' });

export const updateMemberSchema = z
  .object({
    ...editableShape,
    chapterId: idSchema.optional(),
    status: memberStatusSchema.optional().describe('Refused unless it is the current value.'),
    points: z.int().optional().describe('Refused unless it is the current value.'),
  })
  .meta({ id: 'UpdateMember' });

export const renewMembershipsSchema = z
  .object({
    renewals: createSelectionSchema(z.object({ memberId: idSchema, membershipExpiry: dateSchema })).refine(
      (renewals) => new Set(renewals.map(({ memberId }) => memberId)).size === renewals.length,
      'Select each member only once',
    ),
  })
  .meta({ id: 'RenewMemberships' });

export const sendRemindersSchema = z.object({ memberIds: createSelectionSchema(idSchema) });
export const reminderResultSchema = z
  .object({ sentCount: z.int().describe('Leaves out members who were already reminded today.') })
  .meta({ id: 'ReminderResult' });

export const sendUnsentInvitationsSchema = z.object({ chapterId: idSchema });

export const memberFilterSchema = z
  .enum(['all', 'active', 'expiring', 'expired', 'invited', 'pendingApproval', 'notEmailed', 'revoked'])
  .meta({ id: 'MemberFilter' });

export const adminMemberListQuerySchema = z.object({
  chapterId: idSchema,
  filter: memberFilterSchema.default('all'),
  search: createTextSchema(100).optional(),
  cursor: createCursorSchema(z.object({ membershipExpiry: dateSchema, fullName: createTextSchema(100), id: idSchema })),
});

export const historyQuerySchema = z.object({ cursor: createCursorSchema(z.object({ eventId: z.int() })) });

export const memberActionSchema = z
  .enum([
    'edit',
    'changeEmail',
    'changeDates',
    'renew',
    'remind',
    'sendInvitation',
    'assignOffice',
    'move',
    'revoke',
    'restore',
  ])
  .meta({ id: 'MemberAction' });

const adminMemberSchema = z
  .object({
    ...memberSchema.shape,
    hasSignedIn: z.boolean(),
    isPendingApproval: z.boolean(),
    isExpiring: z.boolean(),
    daysUntilExpiry: z.int().describe('0 on the last valid day, and negative after it.'),
    proposedExpiry: dateSchema.describe('The expiry date after a renewal of 12 months.'),
    invitedAt: timestampSchema.nullable(),
    accessRevokedAt: timestampSchema.nullable(),
    allowedActions: z.array(memberActionSchema).describe('What the caller may do to this member.'),
  })
  .meta({ id: 'AdminMember' });

export const adminMemberPageSchema = createPageSchema(adminMemberSchema)
  .extend({ counts: z.record(memberFilterSchema, z.int()).describe('Matches of `search` under each filter.') })
  .meta({ id: 'AdminMemberPage' });

const assignableRoleSchema = z
  .object({
    role: memberRoleSchema,
    holder: z.object({ id: idSchema, fullName: z.string() }).nullable().describe('Who would lose this office.'),
  })
  .meta({ id: 'AssignableRole' });

export const adminMemberDetailSchema = z
  .object({
    ...adminMemberSchema.shape,
    assignableRoles: z.array(assignableRoleSchema),
    restriction: z.string().nullable().describe('Why the caller cannot change this membership.'),
    emailRestriction: z.string().nullable().describe('Why the caller cannot change this email.'),
    reminder: z.object({ subject: z.string(), text: z.string() }).describe('For the caller to send in person.'),
    history: createPageSchema(auditEventSchema),
  })
  .meta({ id: 'AdminMemberDetail' });

export type CreateMember = z.output<typeof createMemberSchema>;
export type UpdateMember = z.output<typeof updateMemberSchema>;
export type RenewMemberships = z.output<typeof renewMembershipsSchema>;
export type ReminderResult = z.output<typeof reminderResultSchema>;
export type MemberFilter = z.output<typeof memberFilterSchema>;
export type MemberAction = z.output<typeof memberActionSchema>;
export type AdminMemberListQuery = z.output<typeof adminMemberListQuerySchema>;
export type AdminMember = z.output<typeof adminMemberSchema>;
export type AdminMemberPage = z.output<typeof adminMemberPageSchema>;
export type AssignableRole = z.output<typeof assignableRoleSchema>;
export type AdminMemberDetail = z.output<typeof adminMemberDetailSchema>;
