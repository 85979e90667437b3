import type { MemberRole } from '../../database/schema.generated.js';

export const ROLE_LABELS: Record<MemberRole, string> = {
  member: 'Member',
  president: 'President',
  vp: 'VP',
  treasury: 'Treasury',
  superAdmin: 'Super Admin',
};

/** An office has one holder in each chapter. */
export function isOffice(role: MemberRole): boolean {
  return role !== 'member' && role !== 'superAdmin';
}
