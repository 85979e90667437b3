import { lockMembersForEdit } from '../../database/locks.js';
import { getSystemTransaction, type RequestContext } from '../../database/transactions.js';
import { assertChapterAccess } from '../../http/access.js';
import type { FileResponse, UploadedFile } from '../../http/defineRoute.js';
import { toCsv } from '../../utils/csv.js';
import { findManagedMembersByEmail, saveMemberUpdates } from '../memberAdmin/changeService.js';
import { createInvites, getInviteDefaults, sendInvitations } from '../memberAdmin/inviteService.js';
import { ROLE_LABELS } from '../memberAdmin/roles.js';
import { FIELD_HEADINGS } from './file/columns.js';
import { readRoster, type RosterRow } from './file/readRoster.js';
import { readWorkbook } from './file/readWorkbook.js';
import { mapInBatches } from './mapInBatches.js';
import { planRow, type RowPlan } from './planImport.js';
import * as repository from './repository.js';
import type { RosterImport, RosterImportQuery } from './schemas.js';

/** An import ignores the last three. */
const EXPORT_HEADINGS = { ...FIELD_HEADINGS, role: 'Role', status: 'Status', points: 'Points' };

export async function importRoster(
  context: RequestContext,
  { chapterId, dryRun = true, sendInvitations: shouldInvite = false }: RosterImportQuery,
  file: UploadedFile,
): Promise<RosterImport> {
  const { transaction, caller } = context;
  assertChapterAccess(caller, chapterId);
  const { rows, ...fileNotes } = await readRoster(await readWorkbook(file.content), caller.timeZone);

  if (!dryRun) await repository.lockRoster(transaction, chapterId);
  const plans = await planRows(context, chapterId, rows);
  const preview = { ...fileNotes, rows: plans.map(({ result }) => result), isSaved: false, invitationCount: 0 };
  if (dryRun) return preview;

  const invites = plans.flatMap(({ invite }) => invite ?? []);
  const updates = plans.flatMap(({ update }) => update ?? []);
  const updatedIds = updates.map(({ member }) => member.id);
  const invitedIds = shouldInvite ? invites.map(({ id }) => id) : [];
  await lockMembersForEdit(getSystemTransaction(context), updatedIds);
  await saveMemberUpdates(context, updates, 'updatedByImport');
  await createInvites(context, chapterId, invites, 'createdByImport');
  await sendInvitations(getSystemTransaction(context), caller.id, invitedIds);
  return { ...preview, isSaved: true, invitationCount: invitedIds.length };
}

async function planRows(
  { transaction, caller }: RequestContext,
  chapterId: string,
  rows: RosterRow[],
): Promise<RowPlan[]> {
  const firstRowNumberByEmail = new Map(rows.toReversed().map(({ values, rowNumber }) => [values.email, rowNumber]));
  const defaults = await getInviteDefaults(transaction, chapterId);
  const members = await findManagedMembersByEmail(transaction, [...firstRowNumberByEmail.keys()]);
  const membersByEmail = new Map(members.map((member) => [member.email, member]));
  return mapInBatches(rows, (row) =>
    planRow(row, { caller, chapterId, defaults, membersByEmail, firstRowNumberByEmail }),
  );
}

export async function exportRoster({ transaction, caller }: RequestContext, chapterId: string): Promise<FileResponse> {
  assertChapterAccess(caller, chapterId);
  const fields = Object.keys(EXPORT_HEADINGS) as (keyof typeof EXPORT_HEADINGS)[];
  const members = await repository.listRoster(transaction, chapterId);
  const rows = members.map((member) =>
    fields.map((field) => (field === 'role' ? ROLE_LABELS[member.role] : member[field])),
  );
  return { content: toCsv([Object.values(EXPORT_HEADINGS), ...rows]), fileName: `roster-${caller.today}.csv` };
}
