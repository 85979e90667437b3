import { runAsSystem, type RequestContext } from '../../database/transactions.js';
import { assertChapterAccess } from '../../http/access.js';
import { sendInvitations } from './inviteService.js';
import { lockNotEmailedMembers } from './unsentInvitationsRepository.js';

export async function sendUnsentInvitations(context: RequestContext, chapterId: string): Promise<void> {
  assertChapterAccess(context.caller, chapterId);
  await runAsSystem(context, async (system) => {
    const memberIds = await lockNotEmailedMembers(system, chapterId);
    await sendInvitations(system, context.caller.id, memberIds);
  });
}
