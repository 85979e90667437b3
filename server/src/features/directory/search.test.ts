import { beforeAll, describe, expect, it } from 'vitest';

import { createChapterMembers, createMember, getDateFromToday } from '../../../test/fixtures.js';

let caller;

const getPage = (query) => caller.api.get('/members').query(query);

async function searchNames(query) {
  const { body } = await getPage(query).expect(200);
  return body.items.map(({ fullName }) => fullName);
}

beforeAll(async () => {
  [caller] = await createChapterMembers(
    { fullName: 'Priya Nair', businessName: 'Nair Packaging', city: 'Bhosari', category: 'manufacturing' },
    { fullName: 'Farhan Shaikh', businessName: 'Shaikh & Co.', speciality: 'Chartered accountant' },
    { fullName: 'Maria D’Souza', businessName: '100% Rye' },
    { fullName: "Mario O'Brien", businessName: 'snake_case labs' },
    { fullName: 'Élodie Renée Sørensen' },
    { fullName: 'सुनीता देशपांडे', businessName: 'लक्ष्मी ज़री' },
    { fullName: 'செல்வி முருகன்' },
    { fullName: 'Invited Zaveri', authId: null },
    { fullName: 'expired Zaveri', membershipExpiry: getDateFromToday({ days: -1 }) },
    { fullName: 'Lastday Zaveri', membershipExpiry: getDateFromToday() },
    { fullName: 'Revoked Zaveri', accessRevokedAt: new Date().toISOString() },
    { fullName: 'Pending Zaveri', authId: null, isPendingApproval: true },
  );
  await createMember({ fullName: 'Distant Zaveri' });
});

describe.each(['chapter', 'worldwide'])('%s search', (scope) => {
  it.each([
    ['a prefix', 'pri', 'Priya Nair'],
    ['any letter case', 'PRIYA', 'Priya Nair'],
    ['words in any order', 'nair  p', 'Priya Nair'],
    ['a business', 'packaging', 'Priya Nair'],
    ['a city', 'bhosari', 'Priya Nair'],
    ['words from several fields', 'accountant pune farhan', 'Farhan Shaikh'],
    ['punctuation', 'Shaikh & Co.', 'Farhan Shaikh'],
    ['a straight apostrophe for a curly one', "d'souza", 'Maria D’Souza'],
    ['a curly apostrophe for a straight one', 'o’brien', "Mario O'Brien"],
    ['an omitted apostrophe', 'dsouza', 'Maria D’Souza'],
    ['the part after an apostrophe', 'souza', 'Maria D’Souza'],
    ['omitted accents', 'elodie renee sorensen', 'Élodie Renée Sørensen'],
    ['decomposed accents', 'RENÉE'.normalize('NFD'), 'Élodie Renée Sørensen'],
    ['a Devanagari prefix', 'देश', 'सुनीता देशपांडे'],
    ['a Devanagari conjunct with a joiner', 'लक्\u200dष्मी', 'सुनीता देशपांडे'],
    ['an omitted nukta', 'जरी', 'सुनीता देशपांडे'],
    ['a Tamil prefix', 'செல்', 'செல்வி முருகன்'],
    ['a literal percent sign', '%', 'Maria D’Souza'],
    ['a literal underscore', '_', "Mario O'Brien"],
    ['an exact word, without its near matches', 'maria', 'Maria D’Souza'],
  ])('matches %s', async (_description, search, fullName) => {
    const { body } = await getPage({ scope, search });

    expect(body).toMatchObject({ items: [{ fullName }], isApproximate: false });
  });

  it.each([
    ['a transposition', 'pirya', 'Priya Nair'],
    ['a transposition of the first letters', 'rpiya', 'Priya Nair'],
    ['a substitution', 'farhen', 'Farhan Shaikh'],
    ['an extra letter', 'pakckaging', 'Priya Nair'],
    ['a missing letter in a prefix', 'acount', 'Farhan Shaikh'],
    ['a typo in the second word', 'priya niar', 'Priya Nair'],
    ['a Devanagari vowel sign', 'सुनिता', 'सुनीता देशपांडे'],
    ['a Tamil consonant', 'முறுகன்', 'செல்வி முருகன்'],
  ])('corrects %s', async (_description, search, fullName) => {
    const { body } = await getPage({ scope, search });

    expect(body).toMatchObject({ items: [{ fullName }], isApproximate: true });
  });

  it.each(['pxxya', 'ष्मी', 'வி', 'pr_ya', 'p%a', 'priya | farhan', '!priya & farhan', ':*', "'", '"', '\\', '(<->'])(
    'finds no one for %s',
    async (search) => {
      expect(await searchNames({ scope, search })).toEqual([]);
    },
  );

  it('filters by category', async () => {
    expect(await searchNames({ scope, category: 'manufacturing' })).toEqual(['Priya Nair']);
  });

  it('combines a category with a search', async () => {
    expect(await searchNames({ scope, category: 'manufacturing', search: 'farhan' })).toEqual([]);
  });
});

describe('who is listed', () => {
  it('lists the chapter’s active, invited and expired members in name order', async () => {
    const names = await searchNames({ scope: 'chapter', search: 'zaveri' });

    expect(names).toEqual(['expired Zaveri', 'Invited Zaveri', 'Lastday Zaveri']);
  });

  it('lists only active members worldwide', async () => {
    expect(await searchNames({ scope: 'worldwide', search: 'zaveri' })).toEqual(['Distant Zaveri', 'Lastday Zaveri']);
  });
});

it.each([
  { scope: 'galaxy' },
  { category: 'mining' },
  { cursor: 'abc' },
  { search: 'a\0' },
  { search: 'a'.repeat(101) },
])('answers 400 to %j', async (query) => {
  expect((await getPage(query)).status).toBe(400);
});
