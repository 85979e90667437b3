import type { Insertable } from 'kysely';

import type { AuditAction, AuditEvents } from '../../src/database/schema.generated.js';
import type { AuditChange } from '../../src/features/audit/schemas.js';
import { addToDate } from '../../src/utils/dates.js';
import { getDemoMember, type DemoContext, type DemoMember } from './context.js';
import { DEMO_LOGINS } from './logins.js';

/** The services record events at the current time, so past events are inserted directly. */
export async function seedMemberHistory(demo: DemoContext): Promise<void> {
  const events = demo.members.flatMap((member) => buildHistory(demo, member));
  await demo.transaction.insertInto('auditEvents').values(events).execute();
}

/** The events that led to the member's present role and expiry date, oldest first. */
function buildHistory(demo: DemoContext, member: DemoMember): Insertable<AuditEvents>[] {
  const { id: memberId, chapterId, role, joinedOn, finalExpiry } = member;
  const president = demo.members.find((leader) => leader.chapterId === chapterId && leader.role === 'president');
  const actor = role === 'member' && president ? president : getDemoMember(demo, DEMO_LOGINS.superAdmin);
  const buildEvent = (date: string, action: AuditAction, changes: AuditChange[] = []) => ({
    memberId,
    actorId: actor.id,
    action,
    changes: JSON.stringify(changes),
    createdAt: `${date}T10:15+05:30`,
  });

  const events = [buildEvent(joinedOn, 'created'), buildEvent(joinedOn, 'invitationSent')];
  if (role !== 'member') events.push(buildEvent(joinedOn, 'updated', [{ field: 'role', from: 'member', to: role }]));
  const previousExpiry = addToDate(finalExpiry, { years: -1 });
  if (previousExpiry > addToDate(joinedOn, { months: 6 })) {
    events.push(
      buildEvent(previousExpiry, 'updated', [{ field: 'membershipExpiry', from: previousExpiry, to: finalExpiry }]),
    );
  }
  const reminderDate = addToDate(finalExpiry, { days: -15 });
  if (reminderDate < demo.today) events.push(buildEvent(reminderDate, 'reminderSent'));
  return events;
}
