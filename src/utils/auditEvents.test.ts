import { formatAuditChange, getAuditHeading } from './auditEvents';

it.each([
  ['role', 'member', 'vp', 'Role: from Member to VP'],
  ['membershipExpiry', '2027-01-21', '2028-01-21', 'Expiry: from 21 Jan 2027 to 21 Jan 2028'],
  ['phone', null, '+919822012345', 'Phone added: +91 98220 12345'],
  ['businessName', 'Patel Packaging', '', 'Business removed: Patel Packaging'],
  ['photoUrl', null, '/images/1', 'Photo changed'],
])('formats a change of %s', (field, from, to, expected) => {
  expect(formatAuditChange({ field, from, to })).toBe(expected);
});

it.each([
  ['2028-01-21', 'Membership renewed'],
  ['2026-01-21', 'Details changed'],
])('heads a change of expiry from 2027-01-21 to %s as "%s"', (to, expectedTitle) => {
  const changes = [{ field: 'membershipExpiry', from: '2027-01-21', to }];

  expect(getAuditHeading({ action: 'updated', changes }).title).toBe(expectedTitle);
});
