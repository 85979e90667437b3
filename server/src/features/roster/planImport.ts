import { randomUUID } from 'node:crypto';

import type { z } from 'zod';

import type { Caller } from '../../database/transactions.js';
import { toAuditChanges } from '../audit/service.js';
import type { ManagedMember, MemberUpdate } from '../memberAdmin/changeService.js';
import type { Invite, InviteDefaults } from '../memberAdmin/inviteService.js';
import { findChangeRefusal, pickChangedFields } from '../memberAdmin/permissions.js';
import { cleanText, quoteText } from './file/cells.js';
import { FIELD_HEADINGS, type RosterField } from './file/columns.js';
import type { RosterRow } from './file/readRoster.js';
import { rosterMemberSchema, rosterValuesSchema, type RosterImportRow, type RosterValues } from './schemas.js';

const CATEGORY_MESSAGE = 'Use Retail, Services, Tech, Manufacturing or Other';

/** All that planning a row needs, so that it makes no query of its own. */
interface ImportContext {
  caller: Caller;
  chapterId: string;
  defaults: InviteDefaults;
  membersByEmail: Map<string | null, ManagedMember>;
  firstRowNumberByEmail: Map<string, number>;
}

/** What the preview shows for a row, and the write that confirming it makes. */
export interface RowPlan {
  result: RosterImportRow;
  invite?: Invite;
  update?: MemberUpdate;
}

export function planRow(row: RosterRow, context: ImportContext): RowPlan {
  const filledValues = Object.entries(row.values).filter(([, text]) => text !== '');
  const { data: values, error } = rosterValuesSchema.safeParse(Object.fromEntries(filledValues));
  const messages = [...row.errors, ...(error?.issues.map((issue) => describeIssue(row, issue)) ?? [])];
  if (!values || messages.length > 0) return planError(row, [...new Set(messages)].join('\n'));

  const { email, fullName } = values;
  if (!email) return planError(row, 'The email is missing. Every member needs one to sign in.');
  const firstRowNumber = context.firstRowNumberByEmail.get(email);
  if (firstRowNumber !== row.rowNumber) {
    return planError(row, `Row ${firstRowNumber} has the same email. Each member needs their own.`);
  }

  const member = context.membersByEmail.get(email);
  if (member) return planUpdate(row, values, member, context);
  if (!fullName) return planError(row, 'The name is missing. A new member needs one.');
  const newMember = { ...context.defaults, ...values, email, fullName };
  return {
    result: { rowNumber: row.rowNumber, action: 'create', member: newMember },
    invite: { ...newMember, id: randomUUID() },
  };
}

function planUpdate(row: RosterRow, values: RosterValues, member: ManagedMember, context: ImportContext): RowPlan {
  if (member.chapterId !== context.chapterId) {
    return planError(row, 'This email belongs to a member of another chapter. A Super Admin can move them.');
  }

  // Reading a cell tidies its spaces, which must not make our own export look like a change.
  const tidiedMember = {
    ...member,
    fullName: cleanText(member.fullName),
    businessName: cleanText(member.businessName),
    speciality: cleanText(member.speciality),
    city: cleanText(member.city),
  };
  const changes = pickChangedFields(tidiedMember, values);
  const isChanged = Object.keys(changes).length > 0;
  const refusal = (isChanged || member.accessRevokedAt) && findChangeRefusal(context.caller, member, changes);
  if (refusal) return planError(row, refusal.message);

  const result = { rowNumber: row.rowNumber, member: rosterMemberSchema.parse({ ...member, ...changes }) };
  if (!isChanged) return { result: { ...result, action: 'unchanged' } };
  return {
    result: { ...result, action: 'update', changes: toAuditChanges(member, changes) },
    update: { member, changes },
  };
}

function planError({ rowNumber, values: { fullName, email } }: RosterRow, message: string): RowPlan {
  return { result: { rowNumber, action: 'error', member: { fullName, email }, message } };
}

function describeIssue({ values }: RosterRow, issue: z.core.$ZodIssue): string {
  const field = issue.path[0] as RosterField;
  const fix = field === 'category' ? CATEGORY_MESSAGE : issue.message;
  return `${FIELD_HEADINGS[field]}: ${quoteText(values[field])} isn’t valid. ${fix}.`;
}
