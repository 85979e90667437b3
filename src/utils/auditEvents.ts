import { CATEGORY_LABELS, ROLE_LABELS } from '@/constants/members';
import type { AuditChange, AuditEvent, MemberCategory, MemberRole } from '@/types/api';
import type { IconName, Tone } from '@/types/ui';

import { formatPhone } from './contactLinks';
import { formatDate } from './dates';

interface AuditHeading {
  title: string;
  icon: IconName;
  tone: Tone;
}

const HEADINGS: Record<AuditEvent['action'], AuditHeading> = {
  created: { title: 'Added to the chapter', icon: 'person-add', tone: 'primary' },
  createdByImport: { title: 'Added from a roster file', icon: 'document-text', tone: 'primary' },
  createdByInduction: { title: 'Added by an induction', icon: 'person-add', tone: 'primary' },
  updated: { title: 'Details changed', icon: 'create', tone: 'neutral' },
  updatedByImport: { title: 'Updated from a roster file', icon: 'document-text', tone: 'neutral' },
  invitationSent: { title: 'Invitation emailed', icon: 'mail', tone: 'info' },
  reminderSent: { title: 'Reminded to renew', icon: 'notifications', tone: 'warning' },
  inductionApproved: { title: 'Induction approved', icon: 'checkmark-circle', tone: 'success' },
  inductionRejected: { title: 'Induction rejected', icon: 'close-circle', tone: 'danger' },
  accessRevoked: { title: 'Access revoked', icon: 'ban', tone: 'danger' },
  accessRestored: { title: 'Access restored', icon: 'arrow-undo', tone: 'success' },
};

const FIELDS: Record<AuditChange['field'], { label: string; formatValue?(value: string): string }> = {
  chapterName: { label: 'Chapter' },
  role: { label: 'Role', formatValue: (role) => ROLE_LABELS[role as MemberRole] },
  membershipExpiry: { label: 'Expiry', formatValue: formatDate },
  joinedOn: { label: 'Joined', formatValue: formatDate },
  fullName: { label: 'Name' },
  email: { label: 'Email' },
  phone: { label: 'Phone', formatValue: formatPhone },
  photoUrl: { label: 'Photo' },
  businessName: { label: 'Business' },
  speciality: { label: 'Speciality' },
  category: { label: 'Category', formatValue: (category) => CATEGORY_LABELS[category as MemberCategory] },
  city: { label: 'City' },
  website: { label: 'Website' },
};

/** An edit is headed by its most significant change. */
export function getAuditHeading({ action, changes }: Pick<AuditEvent, 'action' | 'changes'>): AuditHeading {
  if (action !== 'updated') return HEADINGS[action];
  const findChange = (field: AuditChange['field']) => changes.find((change) => change.field === field);
  if (findChange('chapterName')) return { title: 'Moved to another chapter', icon: 'business', tone: 'info' };
  if (findChange('role')) return { title: 'Role changed', icon: 'shield-checkmark', tone: 'violet' };

  const { from, to } = findChange('membershipExpiry') ?? {};
  return from && to && to > from ? { title: 'Membership renewed', icon: 'refresh', tone: 'success' } : HEADINGS.updated;
}

/** "Role: from Member to VP". */
export function formatAuditChange({ field, from, to }: AuditChange): string {
  const { label, formatValue = String } = FIELDS[field];
  if (field === 'photoUrl') return `${label} ${to ? 'changed' : 'removed'}`;
  if (!from) return `${label} added: ${formatValue(to ?? '')}`;
  if (!to) return `${label} removed: ${formatValue(from)}`;
  return `${label}: from ${formatValue(from)} to ${formatValue(to)}`;
}
