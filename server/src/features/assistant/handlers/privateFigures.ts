import { isLeader, isSuperAdmin } from '../../../http/access.js';
import type { Member } from '../../members/schemas.js';
import { FIRST_PERSON_WORDS } from '../entities/names.js';
import { hasAnyWord } from '../entities/parseMessage.js';
import { createWordSet } from '../entities/words.js';
import { ClarificationError, type Answer, type HandlerInput } from './answer.js';
import { resolveOtherMember } from './resolveMembers.js';

const GROUP_WORDS = createWordSet('we our us everyone everybody others other they their chapter sab sabka hamare');

/** Whose figures the message asks for. Undefined means the caller's own, which is never assumed for "we" or "they". */
export async function resolveSubject(input: HandlerInput): Promise<Member | undefined> {
  const { message, intent, context } = input;
  const member = await resolveOtherMember(input);
  if (member || hasAnyWord(message, FIRST_PERSON_WORDS) || !hasAnyWord(message, GROUP_WORDS)) return member;
  const ownQuestion = intent.question ?? 'My summary';
  throw isLeader(context.caller)
    ? new ClarificationError('Do you mean your own figures or the chapter’s?', [ownQuestion, 'Chapter totals'])
    : new ClarificationError('Only leaders can see other members’ figures. Would you like your own?', [ownQuestion]);
}

/** The report services and the database enforce this too. Checking first gives a plain reply instead of a 403. */
export function canReadFiguresOf({ context: { caller } }: HandlerInput, member: Member): boolean {
  return isSuperAdmin(caller) || (isLeader(caller) && caller.chapterId === member.chapterId);
}

export function createRefusal(member: Member): Answer {
  return {
    outcome: 'declined',
    reply: `I can’t share that. Only ${member.fullName} and their chapter’s leaders can see those figures. Their profile and points are open to every member.`,
    suggestions: [`Points of ${member.fullName}`, 'Who can see my data?'],
  };
}
