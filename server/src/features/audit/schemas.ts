import { z } from 'zod';

import { timestampSchema } from '../../http/schemas.js';
import { memberSummarySchema } from '../members/schemas.js';

/** The fields whose recorded values outlive a deletion of the member's data. */
export const MEMBERSHIP_FIELDS = ['chapterName', 'role', 'membershipExpiry', 'joinedOn'] as const;
const PERSONAL_FIELDS = [
  'fullName',
  'email',
  'phone',
  'photoUrl',
  'businessName',
  'speciality',
  'category',
  'city',
  'website',
] as const;
export const AUDITED_FIELDS = [...MEMBERSHIP_FIELDS, ...PERSONAL_FIELDS] as const;

const auditChangeSchema = z
  .object({ field: z.enum(AUDITED_FIELDS), from: z.string().nullable(), to: z.string().nullable() })
  .meta({ id: 'AuditChange' });

export const auditEventSchema = z
  .object({
    id: z.int(),
    action: z.enum([
      'created',
      'createdByImport',
      'createdByInduction',
      'updated',
      'updatedByImport',
      'invitationSent',
      'reminderSent',
      'inductionApproved',
      'inductionRejected',
      'accessRevoked',
      'accessRestored',
    ]),
    actor: memberSummarySchema,
    changes: z.array(auditChangeSchema),
    createdAt: timestampSchema,
  })
  .meta({ id: 'AuditEvent' });

export type AuditChange = z.output<typeof auditChangeSchema>;
export type AuditEvent = z.output<typeof auditEventSchema>;
