import { formatDate } from '../../utils/dates.js';
import type { NewNotification } from '../notifications/service.js';
import type { ManagedMember } from './expressions.js';
import { isOffice, ROLE_LABELS } from './roles.js';
import type { UpdateMember } from './schemas.js';

export interface Message {
  subject: string;
  text: string;
}

/** Mail that the server sends cannot be replied to, so its signature carries the sender's `email`. */
type Sender = Pick<ManagedMember, 'fullName' | 'role'> & { email?: string | null };

export function createInvitationMessage(member: ManagedMember, sender: Sender): Message {
  return {
    subject: `You’re invited to join ${member.chapterName} on Mandali`,
    text: [
      `Dear ${member.fullName},`,
      `Welcome to ${member.chapterName}. Our chapter uses the Mandali app to pass referrals, log 1-to-1s, say thank you for closed business and keep up with meetings. Your account is ready.`,
      [
        'To get started:',
        '1. Install Mandali on your phone and open it.',
        `2. Enter this email address: ${member.email}`,
        '3. Type in the code that the app emails you. There is no password.',
        '4. Complete your profile, so that members know what business to send your way.',
      ].join('\n'),
      `See you at the next meeting,\n${createSignature(member, sender)}`,
      'If you weren’t expecting this invitation, you can ignore it.',
    ].join('\n\n'),
  };
}

export function createReminderMessage(member: ManagedMember, sender: Sender): Message {
  const date = formatDate(member.membershipExpiry);
  const membership = `Your ${member.chapterName} membership`;
  const isExpired = member.status === 'expired';
  const subject = `${membership} ${isExpired ? 'expired' : 'expires'} on ${date}`;
  const request = isExpired
    ? 'We’d love to have you back, and your points and history are all still there. Please get in touch with me to renew.'
    : 'Please get in touch with me to renew by then, so that you can keep giving and receiving referrals without a break.';
  return {
    subject,
    text: [`Dear ${member.fullName},`, `${subject}. ${request}`, `Thank you,\n${createSignature(member, sender)}`].join(
      '\n\n',
    ),
  };
}

/** Tells a member of a new role, and of an expiry date that extends their membership. */
export function createChangeNotifications(
  member: ManagedMember,
  { role, membershipExpiry }: UpdateMember,
  actorId: string,
): NewNotification[] {
  const recipient = { memberId: member.id, targetId: member.id, actorId };
  const notifications: NewNotification[] = [];
  if (role) {
    notifications.push({
      ...recipient,
      kind: 'roleChanged',
      title: `{actor} changed your role to ${ROLE_LABELS[role]}`,
    });
  }
  if (membershipExpiry && membershipExpiry > member.membershipExpiry && membershipExpiry >= member.today) {
    const title = `Your membership is renewed until ${formatDate(membershipExpiry)}`;
    notifications.push({ ...recipient, kind: 'membershipRenewed', title });
  }
  return notifications;
}

function createSignature({ chapterName }: ManagedMember, { fullName, role, email }: Sender): string {
  const title = isOffice(role) ? `${ROLE_LABELS[role]}, ${chapterName}` : `For ${chapterName}`;
  return [fullName, title, email].filter(Boolean).join('\n');
}
