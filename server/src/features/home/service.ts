import type { RequestContext } from '../../database/transactions.js';
import { getStanding } from '../leaderboard/service.js';
import { findNextMeeting } from '../meetings/service.js';
import { getHomeFeed } from './repository.js';
import type { Home } from './schemas.js';

export async function getHome(context: RequestContext): Promise<Home> {
  const feed = await getHomeFeed(context);
  const standing = await getStanding(context);
  const nextMeeting = await findNextMeeting(context.transaction, context.caller.chapterId);
  return { ...feed, standing, nextMeeting: nextMeeting ?? null };
}
