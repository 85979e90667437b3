import { createOnce } from '../../database/createOnce.js';
import { runPipelined } from '../../database/pipeline.js';
import { getSystemTransaction, type RequestContext } from '../../database/transactions.js';
import { assertChapterAccess } from '../../http/access.js';
import { createFieldError } from '../../http/errors.js';
import { revokeCredentials } from '../auth/sessionService.js';
import { resolveImageId } from '../images/service.js';
import { memberSchema, type Member } from '../members/schemas.js';
import { getManagedMember, getMemberForUpdate, saveMemberUpdates, type MemberUpdate } from './changeService.js';
import type { ManagedMember } from './expressions.js';
import { findCreatedMember } from './inviteRepository.js';
import { assertEmailAvailable, createOrReopenInvite, sendInvitations } from './inviteService.js';
import { assertChangeAllowed, pickChangedFields } from './permissions.js';
import * as repository from './repository.js';
import { isOffice } from './roles.js';
import type { CreateMember, UpdateMember } from './schemas.js';

export async function createMember(context: RequestContext, input: CreateMember): Promise<Member> {
  const { caller } = context;
  const { chapterId, role, photoUrl, sendInvitation = true, ...invite } = input;
  assertChapterAccess(caller, chapterId);

  return createOnce(context, {
    id: invite.id,
    // As system, because a President who invites their successor can no longer read audit events.
    findOwn: () => findCreatedMember(getSystemTransaction(context), invite.id, caller.id),
    create: async () => {
      const id = await createOrReopenInvite(context, chapterId, invite);
      if (role ?? photoUrl) await updateMember(context, id, { role, photoUrl });
      if (sendInvitation) await sendInvitations(getSystemTransaction(context), caller.id, [id]);
    },
  });
}

export async function updateMember(context: RequestContext, id: string, input: UpdateMember): Promise<Member> {
  const { transaction, caller } = context;
  if (input.role) await repository.lockRoles(transaction);
  const member = await getMemberForUpdate(transaction, id);
  const changes = pickChangedFields(member, input);
  assertChangeAllowed(caller, member, changes);
  if (changes.email) await assertEmailAvailable(context, changes.email);

  const { photoUrl } = changes;
  const photoImageId = photoUrl === undefined ? undefined : await resolveImageId(context, photoUrl, 'photoUrl');
  const update = await applyChapterMove(context, { member, changes, photoImageId });
  await saveMemberUpdates(context, [update, ...(await vacateOffice(context, update))]);
  const [savedMember] = await runPipelined([
    getManagedMember(transaction, id),
    changes.email !== undefined && resetSignIn(context, member),
    id === caller.id && repository.markProfileCompleted(transaction, id),
  ]);
  // Parsing drops the fields that only administration uses.
  return memberSchema.parse(savedMember);
}

/** A move clears an office and restarts `joinedOn`, from which attendance counts, unless the update sets them. */
async function applyChapterMove({ transaction }: RequestContext, update: MemberUpdate): Promise<MemberUpdate> {
  const { member, changes } = update;
  if (!changes.chapterId) return update;
  const chapter = await repository.findChapter(transaction, changes.chapterId);
  if (!chapter) throw createFieldError('chapterId', 'This chapter is no longer available');

  const role = isOffice(member.role) ? 'member' : member.role;
  const moveChanges = pickChangedFields(member, { role, joinedOn: chapter.today });
  return { ...update, changes: { ...moveChanges, ...changes }, chapterName: chapter.name };
}

/** Returns the update that makes a plain member of whoever holds the office that `changes` assigns. */
async function vacateOffice(
  { transaction }: RequestContext,
  { member, changes }: MemberUpdate,
): Promise<MemberUpdate[]> {
  if (!changes.role || !isOffice(changes.role)) return [];
  const holders = await repository.listOfficeHolders(transaction, changes.chapterId ?? member.chapterId);
  return holders
    .filter((holder) => holder.role === changes.role)
    .map((holder) => ({ member: holder, changes: { role: 'member' } }));
}

/** Ends the sessions of the old email address. An invitation that went there is sent again, to the new one. */
async function resetSignIn(context: RequestContext, member: ManagedMember): Promise<void> {
  const system = getSystemTransaction(context);
  await revokeCredentials(system, member.id);
  if (member.invitedAt && !member.hasSignedIn) await sendInvitations(system, context.caller.id, [member.id]);
}
