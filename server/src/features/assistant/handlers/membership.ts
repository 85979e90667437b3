import { formatDate } from '../../../utils/dates.js';
import { getCurrentMember } from '../../members/service.js';
import type { Answer, HandlerInput } from './answer.js';
import { resolveOtherMember } from './resolveMembers.js';
import { formatDaysUntil } from './wording.js';

/** A membership's status and dates are part of the profile, which every member can see. */
export async function answerMembershipExpiry(input: HandlerInput): Promise<Answer> {
  const { today } = input.context.caller;
  const otherMember = await resolveOtherMember(input);
  const { membershipExpiry, joinedOn } = otherMember ?? (await getCurrentMember(input.context));
  const owner = otherMember ? `${otherMember.fullName}’s` : 'Your';
  const validity =
    membershipExpiry < today
      ? `expired on ${formatDate(membershipExpiry)}. A chapter leader can renew it`
      : `is valid through ${formatDate(membershipExpiry)}, so it ends ${formatDaysUntil(membershipExpiry, today)}`;
  return {
    reply: `${owner} membership ${validity}. ${otherMember ? 'They' : 'You'} joined on ${formatDate(joinedOn)}.`,
  };
}
