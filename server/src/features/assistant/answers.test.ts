import { describe, expect, it, onTestFinished } from 'vitest';

import { postOneToOne, postThankYouNote } from '../../../test/activityFixtures.js';
import { askAssistant } from '../../../test/assistantFixtures.js';
import { createChapterMembers, createMember, getDateFromToday, grantPoints } from '../../../test/fixtures.js';
import { addMeeting, createScheduleFixture, patchMarks, patchMeeting } from '../../../test/meetingFixtures.js';
import { createReferralFixture, postReferral, putReferralStatus } from '../../../test/referralFixtures.js';
import { database } from '../../../test/testServer.js';
import { addToDate, formatDate } from '../../utils/dates.js';

const createPair = (overrides = {}) =>
  createChapterMembers({ fullName: 'Asha Rao', ...overrides }, { fullName: 'Bala Nair' });
const getReply = async (member, ...messages) => (await askAssistant(member, ...messages)).reply;
const listCardNames = ({ cards }) => cards.filter(({ type }) => type === 'member').map(({ member }) => member.fullName);
const monthStart = `${getDateFromToday().slice(0, 8)}01`;

describe('own figures', () => {
  async function createMemberWithPoints() {
    const member = await createMember();
    await grantPoints(member, 30, monthStart);
    await grantPoints(member, 150, addToDate(monthStart, { days: -1 }));
    return member;
  }

  it('answers for lifetime, and says so, when no period is given', async () => {
    expect(await getReply(await createMemberWithPoints(), 'my score')).toMatch(/lifetime Biz Score is 180 points/);
  });

  it.each([
    ['this month', 30],
    ['last month', 150],
  ])('counts only the points of %s', async (period, points) => {
    expect(await getReply(await createMemberWithPoints(), `points ${period}`)).toContain(
      `You earned ${points} points ${period}`,
    );
  });

  it('starts the financial year on 1 April', async () => {
    const [asha, bala] = await createPair();
    const yearStart = `${addToDate(monthStart, { months: -3 }).slice(0, 4)}-04-01`;
    await postOneToOne(asha, bala, { date: yearStart }).expect(201);
    await postOneToOne(asha, bala, { date: addToDate(yearStart, { days: -1 }) }).expect(201);

    expect(await getReply(asha, 'how many 121s this financial year')).toContain('had 1 1-to-1.');
  });

  it('ignores a date that is only background to the question', async () => {
    const question = 'my mentor asked me yesterday, so how many points did I earn this month';

    expect(await getReply(await createMemberWithPoints(), question)).toMatch(/^You earned 30 points this month/);
  });

  it('names the latest 1-to-1', async () => {
    const [asha, bala] = await createPair();
    await postOneToOne(asha, bala, { date: monthStart }).expect(201);

    expect(await getReply(asha, 'when was my last 121')).toContain(`${formatDate(monthStart)}, with Bala Nair`);
  });

  it('gives the gap to the next tier and a way to close it', async () => {
    const reply = await getReply(await createMemberWithPoints(), 'How do I reach Silver?');

    expect(reply).toMatch(/20 more to reach Silver.*2 referrals.*4 1-to-1s/s);
  });

  it('gives the rank and who is just ahead', async () => {
    const [asha, bala] = await createPair();
    await grantPoints(asha, 5);
    await grantPoints(bala, 20);

    expect(await getReply(asha, 'where do I stand')).toMatch(/rank 2 of 2.*Bala Nair is 15 points ahead/);
  });

  it.each([
    ['where do I stand', 'No one in your chapter has scored yet, so there are no ranks.'],
    ['what is Bala’s rank', 'Bala Nair has 0 points and is in Bronze, 200 short of Silver. You have 0 points.'],
  ])('names no rank for "%s" when no one has scored', async (question, expected) => {
    const [asha] = await createPair();

    expect(await getReply(asha, question)).toBe(expected);
  });

  it('says "so far" for a count without a period', async () => {
    expect(await getReply(await createMember(), 'how many referrals did I give')).toMatch(/^So far, you gave 0/);
  });

  it('states referrals in both directions', async () => {
    const { receiver } = await createReferralFixture();

    expect(await getReply(receiver, 'kitne referral mile')).toContain('gave 0 referrals and received 1');
  });

  it('tells business generated from business closed', async () => {
    const [asha, bala] = await createPair();
    await postThankYouNote(bala, asha, { amountInr: '250000' }).expect(201);
    await postThankYouNote(asha, bala, { amountInr: '40000.50' }).expect(201);

    expect(await getReply(asha, 'my tyfcb')).toContain(
      'generated ₹2,50,000 of business for others and closed ₹40,000.50',
    );
  });

  it('counts the open referrals that it does not list', async () => {
    const [giver, receiver] = await createChapterMembers({}, {});
    await Promise.all(Array.from({ length: 32 }, () => postReferral(giver, receiver).expect(201)));

    expect(await getReply(receiver, 'which referrals are waiting for me')).toMatch(/^32 referrals that you received/);
  });

  it('lists only the referrals that are still open', async () => {
    const { giver, receiver, referral } = await createReferralFixture();
    const { body: lostReferral } = await postReferral(giver, receiver);
    await putReferralStatus(receiver, lostReferral, 'closedLost').expect(200);

    const { cards } = await askAssistant(receiver, 'any pending leads?');

    expect(cards.filter(({ type }) => type === 'referral')).toMatchObject([{ id: referral.id }]);
  });

  it('gives the expiry date', async () => {
    const member = await createMember({ membershipExpiry: getDateFromToday({ days: 12 }) });

    expect(await getReply(member, 'membership kab tak hai')).toContain(
      `${formatDate(member.membershipExpiry)}, so it ends in 12 days`,
    );
  });
});

describe('meetings', () => {
  it('gives 75% for a member who was present at 3 of 4 meetings', async () => {
    const [leader, member] = await createPair({ role: 'president' });
    for (const [index, mark] of ['present', 'absent', 'present', 'present'].entries()) {
      await patchMarks(leader, await addMeeting(leader, -1 - index), [[member, mark]]);
    }

    expect(await getReply(member, 'my attendence')).toContain('75%: present at 3 of 4 meetings and absent from 1');
  });

  it('skips a cancelled meeting and says why', async () => {
    const { leader, member, meeting } = await createScheduleFixture(2);
    await patchMeeting(leader, meeting, { kind: 'cancelled', reason: 'Holi' }).expect(200);

    expect(await getReply(member, 'next meeting')).toMatch(/is in 9 days.*is cancelled \(Holi\)/s);
  });
});

describe('scoring rules', () => {
  it.each([
    ['9,999', '₹9,999 earns 0 points'],
    ['2.5 lakh', '₹2,50,000 earns 25 points'],
    ['1 crore', '₹1,00,00,000 earns 50 points'],
  ])('works out a thank-you of %s', async (amount, expected) => {
    expect(await getReply(await createMember(), `how many points for a tyfcb of ${amount}`)).toContain(expected);
  });

  it('reads the live table', async () => {
    const setInductionPoints = (points) =>
      database.updateTable('scoringRules').set({ points }).where('kind', '=', 'induction').execute();
    await setInductionPoints(40);
    onTestFinished(() => setInductionPoints(25));

    expect(await getReply(await createMember(), 'points for an induction?')).toContain('An induction earns 40 points');
  });
});

describe('finding members', () => {
  it('groups the digits of a phone number', async () => {
    const [member] = await createChapterMembers({}, { role: 'president', phone: '+919822054321' });

    expect(await getReply(member, 'who is our president')).toContain('+91 98220 54321');
  });

  it('finds a trade by its synonym, in the own chapter first', async () => {
    const [asha] = await createChapterMembers(
      {},
      { fullName: 'Farhan Shaikh', speciality: 'Chartered accountant' },
      { speciality: 'Car dealer' },
    );
    await createMember({ speciality: 'Chartered accountant' });

    expect(listCardNames(await askAssistant(asha, 'need a CA in pune'))).toEqual(['Farhan Shaikh']);
  });

  it('searches other chapters when the own chapter has no match', async () => {
    await createMember({ fullName: 'Rohan Dias', speciality: 'Advocate', city: 'Mumbai' });
    await createMember({ speciality: 'Advocate', city: 'Chennai' });

    expect(listCardNames(await askAssistant(await createMember(), 'any lawyer in bombay?'))).toEqual(['Rohan Dias']);
  });

  it('finds a member by a business name alone', async () => {
    const [asha] = await createChapterMembers({}, { fullName: 'Kunal Shah', businessName: 'Tinkerbox Apps' });

    expect(listCardNames(await askAssistant(asha, 'Tinkerbox'))).toEqual(['Kunal Shah']);
  });

  it('finds a member of another chapter whose name is one letter from a known word', async () => {
    await createMember({ fullName: 'Renée Fernandes' });

    expect(listCardNames(await askAssistant(await createMember(), 'find renee'))).toEqual(['Renée Fernandes']);
  });

  it('finds a trade that the glossary lacks', async () => {
    const [asha] = await createChapterMembers({}, { fullName: 'Kunal Shah', speciality: 'Calligrapher' });

    expect(listCardNames(await askAssistant(asha, 'I need a good calligrapher urgently'))).toEqual(['Kunal Shah']);
  });

  it('suggests a member never met before one who has been met', async () => {
    const [asha, bala] = await createChapterMembers({}, { fullName: 'Bala Nair' }, { fullName: 'Chitra Das' });
    await postOneToOne(asha, bala).expect(201);

    expect(listCardNames(await askAssistant(asha, 'who should I meet next'))).toEqual(['Chitra Das', 'Bala Nair']);
  });
});

describe('questions from a leader', () => {
  async function createLedChapter() {
    const [president, giver] = await createChapterMembers(
      { fullName: 'Asha Rao', role: 'president' },
      { fullName: 'Bala Nair', membershipExpiry: getDateFromToday({ days: 30 }) },
      { fullName: 'Chitra Das', authId: null },
      { fullName: 'Dev Patel', membershipExpiry: getDateFromToday({ days: -1 }) },
    );
    await postReferral(giver, president).expect(201);
    return president;
  }

  it.each([
    ['who expires soon', ['Bala Nair']],
    ['who has expired', ['Dev Patel']],
    ['pending invites', ['Chitra Das']],
    ['who has been inactive', ['Asha Rao']],
  ])('answers "%s"', async (question, expected) => {
    expect(listCardNames(await askAssistant(await createLedChapter(), question))).toEqual(expected);
  });

  it('turns from their own figure to the chapter’s', async () => {
    expect(await getReply(await createLedChapter(), 'my referrals this month', 'and the whole chapter?')).toMatch(
      /^This month.*your chapter/,
    );
  });

  it('totals the chapter', async () => {
    expect(await getReply(await createLedChapter(), 'chapter totals this month')).toMatch(
      /your chapter.*gave 1 referral/s,
    );
  });
});
