import type { RequestContext } from '../../database/transactions.js';
import { createFieldError } from '../../http/errors.js';
import * as repository from './repository.js';
import type { CurrentMember } from './schemas.js';

export { hasMemberWithContact, listLeaderIds } from './repository.js';

export function getCurrentMember({ transaction, caller }: RequestContext): Promise<CurrentMember> {
  return repository.getCurrentMember(transaction, caller.id);
}

/**
 * Returns the member that the caller names as the other party of a record, or throws a 400 on `field`.
 * An invited member can be named only from their own chapter.
 */
export async function getSelectableMember(
  { transaction, caller }: RequestContext,
  id: string,
  field: string,
): Promise<repository.SelectableMember> {
  const member = await repository.findListedMember(transaction, id);
  if (!member || (member.status === 'invited' && member.chapterId !== caller.chapterId)) {
    throw createFieldError(field, 'This member isn’t available. Choose someone else.');
  }
  return member;
}
