import type { RequestContext } from '../../database/transactions.js';
import * as repository from './repository.js';
import type { MemberOptions } from './schemas.js';

export async function getMemberOptions(context: RequestContext): Promise<MemberOptions> {
  return {
    recent: await repository.listRecentCounterparts(context),
    chapter: await repository.listChapterMembers(context),
  };
}
