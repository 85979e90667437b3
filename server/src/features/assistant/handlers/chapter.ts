import { formatDate } from '../../../utils/dates.js';
import { formatPhone } from '../../../utils/phone.js';
import { ROLE_LABELS } from '../../memberAdmin/roles.js';
import { createLinkCard, createMemberCard, createMemberListAnswer, type Answer, type HandlerInput } from './answer.js';
import { listNamedOfficeHolders } from './resolveMembers.js';
import { formatCount, formatList, joinDetails } from './wording.js';

const OFFICES = ['president', 'vp', 'treasury'] as const;
const NEWEST_MEMBER_COUNT = 3;

export function answerChapterLeaders(input: HandlerInput): Answer {
  const { roster } = input;
  const officeHolders = OFFICES.flatMap((office) => roster.filter(({ role }) => role === office));
  const leaders = officeHolders.length > 0 ? officeHolders : roster.filter(({ role }) => role === 'superAdmin');
  if (leaders.length === 0)
    return { reply: 'Your chapter has no President, VP or Treasury yet. A Super Admin assigns them.' };
  const cards = leaders.map((member) =>
    createMemberCard(member, joinDetails(ROLE_LABELS[member.role], member.businessName)),
  );
  const [holder] = listNamedOfficeHolders(input);
  const opening = holder
    ? `Your ${holder.role === 'treasury' ? 'treasurer' : ROLE_LABELS[holder.role]} is ${holder.fullName}${holder.phone ? `, on ${formatPhone(holder.phone)}` : ''}. `
    : '';
  return createMemberListAnswer(`${opening}Your chapter is led by`, cards);
}

export function answerChapterInfo({ context: { caller }, roster }: HandlerInput): Answer {
  const activeMembers = roster.filter(({ status }) => status === 'active');
  const newestMembers = activeMembers
    .toSorted((first, second) => second.joinedOn.localeCompare(first.joinedOn))
    .slice(0, NEWEST_MEMBER_COUNT)
    .map(({ fullName, joinedOn }) => `${fullName} (${formatDate(joinedOn)})`);
  const office = caller.role === 'member' ? '' : `, as ${ROLE_LABELS[caller.role]}`;
  const newest = newestMembers.length > 0 ? ` The latest to join: ${formatList(newestMembers)}.` : '';
  return {
    reply: `You are in ${roster[0]?.chapterName}${office}. It has ${formatCount(activeMembers.length, 'active member')}.${newest}`,
    cards: [createLinkCard('directory')],
  };
}
