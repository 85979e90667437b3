import { getDateFromToday } from './fixtures';

export function writeThankYouNote(author, recipient, overrides = {}) {
  return author.api.post('/thanks', {
    id: crypto.randomUUID(),
    toMemberId: recipient.id,
    amountInr: '250000',
    note: 'Signed the fit-out today. Thank you for the introduction!',
    ...overrides,
  });
}

export function logOneToOne(author, partner, overrides = {}) {
  return author.api.post('/one-to-ones', {
    id: crypto.randomUUID(),
    withMemberId: partner.id,
    date: getDateFromToday(),
    mode: 'inPerson',
    topics: 'Our ideal clients, and three introductions each',
    ...overrides,
  });
}
