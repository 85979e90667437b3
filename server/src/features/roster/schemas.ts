import { z } from 'zod';

import { idSchema } from '../../http/schemas.js';
import { auditEventSchema } from '../audit/schemas.js';
import { memberFieldSchemas, memberSchema } from '../members/schemas.js';

/** The filled cells of one row, under the same rules as a single edit. */
export const rosterValuesSchema = z.object(memberFieldSchemas).partial();

export const rosterImportQuerySchema = z.object({
  chapterId: idSchema,
  dryRun: z.stringbool().optional().describe('Only `false` saves. Without it the request is a preview.'),
  sendInvitations: z.stringbool().optional().describe('Emails an invitation to each member that the import creates.'),
});

export const rosterMemberSchema = memberSchema
  .pick({
    phone: true,
    businessName: true,
    speciality: true,
    category: true,
    city: true,
    website: true,
    joinedOn: true,
    membershipExpiry: true,
  })
  .partial()
  .extend({ fullName: z.string(), email: z.string() })
  .meta({ id: 'RosterMember', description: 'The member after the import. An error row has only its name and email.' });

const rosterImportRowSchema = z
  .object({
    rowNumber: z.int().describe('As a spreadsheet program numbers the row, counting title rows and the header.'),
    action: z.enum(['create', 'update', 'unchanged', 'error']).meta({ id: 'RosterImportAction' }),
    member: rosterMemberSchema.optional(),
    changes: auditEventSchema.shape.changes.optional().describe('The changed fields of an update.'),
    message: z.string().optional().describe('The causes of an error, one a line.'),
  })
  .meta({ id: 'RosterImportRow' });

export const rosterImportSchema = z
  .object({
    isSaved: z.boolean(),
    rows: z.array(rosterImportRowSchema),
    ignoredColumns: z.array(z.string()),
    warnings: z.array(z.string()).describe('Choices made in reading the file, such as its sheet or its date order.'),
    invitationCount: z.int().describe('The invitation emails that were queued.'),
  })
  .meta({ id: 'RosterImport' });

export type RosterValues = z.output<typeof rosterValuesSchema>;
export type RosterImportQuery = z.output<typeof rosterImportQuerySchema>;
export type RosterImportRow = z.output<typeof rosterImportRowSchema>;
export type RosterImport = z.output<typeof rosterImportSchema>;
