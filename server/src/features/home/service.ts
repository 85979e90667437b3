import { runPipelined } from '../../database/pipeline.js';
import type { RequestContext } from '../../database/transactions.js';
import { getStanding } from '../leaderboard/service.js';
import { findNextMeeting } from '../meetings/service.js';
import { getHomeFeed } from './repository.js';
import type { Home } from './schemas.js';

export async function getHome(context: RequestContext): Promise<Home> {
  const [feed, standing, nextMeeting] = await runPipelined([
    getHomeFeed(context),
    getStanding(context),
    findNextMeeting(context.transaction, context.caller.chapterId),
  ]);
  return { ...feed, standing, nextMeeting: nextMeeting ?? null };
}
