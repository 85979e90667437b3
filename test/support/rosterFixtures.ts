import { getDateFromToday } from './fixtures';

/** An address that no other test uses, which starts with `name`. */
export function createEmail(name) {
  return `${name}.${crypto.randomUUID().slice(0, 8)}@example.com`;
}

export function logInduction(author, overrides = {}) {
  return author.api.post('/inductions', {
    id: crypto.randomUUID(),
    fullName: 'Manasi Apte',
    email: createEmail('manasi'),
    inductedByMemberId: author.id,
    date: getDateFromToday(),
    ...overrides,
  });
}

/** A roster with an unchanged leader, a changed member, a new member and a row with an impossible date. */
export function buildRosterCsv(leader, member, newEmail = createEmail('aditi')) {
  return [
    'Member Name,Email Address,Company,Mobile,Renewal Date,Sponsor',
    `Aditi Ranade,${newEmail},Ranade & Associates,90000 00711,03/04/2061,Meera`,
    `${member.fullName},${member.email},Rao Cloud Systems,,15 Aug 2061,`,
    `Bhavesh Mehta,${createEmail('bhavesh')},Mehta Steel,,31/02/2061,`,
    `${leader.fullName},${leader.email},,,,`,
  ].join('\n');
}
