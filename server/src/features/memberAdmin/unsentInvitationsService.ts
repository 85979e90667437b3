import { getSystemTransaction, type RequestContext } from '../../database/transactions.js';
import { assertChapterAccess } from '../../http/access.js';
import { sendInvitations } from './inviteService.js';
import { lockNotEmailedMembers } from './unsentInvitationsRepository.js';

export async function sendUnsentInvitations(context: RequestContext, chapterId: string): Promise<void> {
  assertChapterAccess(context.caller, chapterId);
  const system = getSystemTransaction(context);
  await sendInvitations(system, context.caller.id, await lockNotEmailedMembers(system, chapterId));
}
