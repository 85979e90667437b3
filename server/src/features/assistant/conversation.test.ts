import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { askAssistant } from '../../../test/assistantFixtures.js';
import { createChapterMembers, createMember, getDateFromToday } from '../../../test/fixtures.js';
import { queryAsMember } from '../../../test/testServer.js';
import { HANDLERS } from './handlers/index.js';
import { loadIntents } from './intents.js';

const [asha, priya, , rahulMehta, superAdmin] = await createChapterMembers(
  { fullName: 'Asha Rao' },
  { fullName: 'Priya Nair', speciality: 'Dentist' },
  { fullName: 'Rahul Joshi' },
  { fullName: 'Rahul Mehta', speciality: 'Jeweller' },
  { fullName: 'Lakshmi Iyer', role: 'superAdmin' },
);
const intents = await loadIntents();
const getFirstCard = async (...messages) => (await askAssistant(asha, ...messages)).cards[0];

describe('drafts', () => {
  it('drafts a thank-you', async () => {
    expect(await getFirstCard('thank priya for 2.5 lakh')).toMatchObject({
      type: 'thankYouNoteDraft',
      member: { id: priya.id },
      draft: { amountInr: '250000.00' },
      detail: 'Priya earns 25 points',
    });
  });

  it('drafts a 1-to-1', async () => {
    expect(await getFirstCard('met priya yesterday on zoom about exports')).toMatchObject({
      member: { id: priya.id },
      draft: { date: getDateFromToday({ days: -1 }), mode: 'virtual', topics: 'Exports' },
    });
  });

  it('drafts a referral whose contact shares a first name with a member', async () => {
    expect(await getFirstCard('refer Rahul Bhosale 98220 12345 to Priya for braces, hot lead')).toMatchObject({
      member: { id: priya.id },
      draft: { contactName: 'Rahul Bhosale', contactInfo: '+919822012345', need: 'Braces', heat: 'hot' },
    });
  });

  it('drafts for a member of another chapter', async () => {
    const hitesh = await createMember({ fullName: 'Hitesh Doshi' });

    expect((await getFirstCard('tyfcb to hitesh 50k')).member.id).toBe(hitesh.id);
  });

  it('saves nothing, even when told to', async () => {
    await askAssistant(asha, 'thank priya for 5000', 'met priya today', 'refer my friend to priya', 'yes, save it');

    expect((await queryAsMember(asha, 'select from activity_entries')).rows).toEqual([]);
  });

  it.each(['thank priya for 11 crore', 'met priya tomorrow', 'thank Priya Sharma for 5000'])(
    'asks about "%s" instead of drafting',
    async (message) => {
      expect(await askAssistant(asha, message)).toMatchObject({ outcome: 'ambiguous', cards: [] });
    },
  );

  it('gives an expired member the expiry message instead of a draft', async () => {
    const member = await createMember({ membershipExpiry: getDateFromToday({ days: -1 }) });

    expect(await askAssistant(member, 'log a 121')).toMatchObject({
      reply: expect.stringContaining('Membership expired – contact your chapter'),
      cards: [],
    });
  });
});

describe('ambiguity', () => {
  it('asks which one when a name matches two members', async () => {
    expect(await askAssistant(asha, 'thank rahul for 40k')).toMatchObject({
      outcome: 'ambiguous',
      suggestions: ['Rahul Joshi', 'Rahul Mehta'],
    });
  });

  it.each(['Rahul Mehta', 'mehta', 'the second one', 'the jeweller'])(
    'completes the draft after "%s"',
    async (choice) => {
      expect(await getFirstCard('thank rahul for 40k', choice)).toMatchObject({
        member: { id: rahulMehta.id },
        draft: { amountInr: '40000.00' },
      });
    },
  );

  it('tells namesakes apart by their business', async () => {
    const [caller, , tileDealer] = await createChapterMembers(
      {},
      { fullName: 'Amit Shah', businessName: 'Shah Motors' },
      { fullName: 'Amit Shah', businessName: 'Shah Tiles' },
    );
    const { suggestions } = await askAssistant(caller, 'met amit today');

    const { cards } = await askAssistant(
      caller,
      'met amit today',
      suggestions.find((choice) => choice.includes('Tiles')),
    );

    expect(cards[0].member.id).toBe(tileDealer.id);
  });

  it.each([
    'referrals',
    'points',
    'attendance',
    'chapter totals',
    'who has been inactive',
    'who expires',
    'Priya’s 121s',
  ])('offers periods that it can answer for "%s since Diwali"', async (topic) => {
    const question = `${topic} since Diwali`;
    const { outcome, intent, suggestions } = await askAssistant(superAdmin, question);

    expect(outcome).toBe('ambiguous');
    for (const choice of suggestions) {
      expect(await askAssistant(superAdmin, question, choice)).toMatchObject({
        intent,
        outcome: 'answered',
        period: {},
      });
    }
  });

  it.each([
    ['referrals since Diwali', '“since Diwali”'],
    ['my points in Q3', 'Q3”'],
    ['need a CA in Shillong', '“CA”'],
  ])('keeps the member’s capitals when it quotes "%s"', async (message, expected) => {
    expect((await askAssistant(asha, message)).reply).toContain(expected);
  });
});

describe('follow-ups', () => {
  it.each([
    [['my referrals this month', 'and last month?'], 'my referrals last month'],
    [['my referrals last month', 'what about 121s'], 'my 121s last month'],
    [['my referrals', 'this year', 'thanks', 'aur pichle saal?'], 'my referrals last year'],
    [['my referrals this month', 'and the month before?'], 'my referrals last month'],
    [['how do I give a referral', 'and a thank you?'], 'how do I write a thank-you'],
    [['my points', 'and Priya?'], 'Priya’s points'],
    [['points for a referral', 'and for an induction?'], 'points for an induction'],
    [['thank priya for 2 lakh', 'make it 3 lakh'], 'thank priya for 3 lakh'],
    [['thank priya for 2 lakh', 'not 2 lakh, 3 lakh'], 'thank priya for 3 lakh'],
    [['thank priya for 2 lakh', 'not Priya, Lakshmi'], 'thank lakshmi for 2 lakh'],
    [['who leads this month', 'and me?'], 'my rank this month'],
    [['Priya’s referrals', 'and points?'], 'Priya’s points'],
    [['need a dentist', 'refer her'], 'refer Priya'],
    [['my referrals last month', 'my 121s'], 'my 121s'],
  ])('reads %j as "%s"', async (messages, fullQuestion) => {
    expect((await askAssistant(asha, ...messages)).reply).toBe((await askAssistant(asha, fullQuestion)).reply);
  });
});

describe('scope', () => {
  it.each(['what is the weather in Pune', 'how do I file my GST return', 'I want to pay my fees'])(
    'declines "%s" and suggests what it can do',
    async (message) => {
      const { outcome, suggestions } = await askAssistant(asha, message);

      expect([outcome, suggestions.length]).toEqual(['declined', 3]);
    },
  );

  it('finds the question at the end of a 2,000-character message', async () => {
    const message = `${'It rained all day and the traffic was terrible. '.repeat(50)}When is our next meeting?`.slice(
      -2000,
    );

    expect((await askAssistant(asha, message)).intent).toBe('nextMeeting');
  });

  it.each(['', '   ', 'a'.repeat(2001)])('refuses a blank or overlong message (%#)', async (message) => {
    await asha.api.post('/assistant/chat').send({ message }).expect(400);
  });

  it('replies to any mix of fragments without an error', async () => {
    const fragments = [
      'thank',
      'met',
      'refer',
      'need',
      'points',
      'rahul',
      'since',
      '999 years',
      '0',
      '1/1/0001',
      '0000-00-00',
      '9'.repeat(40),
      'lakh',
      '{member}',
      '<0>',
      "'; --",
      '%_\\',
      '😀',
      'constructor',
      'सुनीता',
      'and',
      'fy 99',
      '\n',
    ];
    const messageArbitrary = fc
      .array(fc.constantFrom(...fragments), { maxLength: 6 })
      .map((parts) => `${parts.join(' ')}?`);

    await fc.assert(
      fc.asyncProperty(messageArbitrary, messageArbitrary, async (...messages) => {
        expect((await askAssistant(superAdmin, ...messages)).reply).not.toMatch(/undefined|NaN/);
      }),
      { seed: 5, numRuns: 60 },
    );
  });
});

describe('the intent files', () => {
  it('give each intent either a fixed answer or a handler', () => {
    const namesWithoutAnswer = intents.filter(({ answer }) => !answer).map(({ name }) => name);

    expect(namesWithoutAnswer.sort()).toEqual(Object.keys(HANDLERS).sort());
  });

  it('relate only to intents that have a question', () => {
    const askableNames = intents.filter(({ question }) => question).map(({ name }) => name);

    expect(intents.flatMap(({ related }) => related).filter((name) => !askableNames.includes(name))).toEqual([]);
  });

  it('have questions, used as suggestions and choices, that their own intent answers', async () => {
    for (const { name, question } of intents.filter((intent) => intent.question)) {
      const { intent, outcome } = await askAssistant(superAdmin, question);

      expect.soft({ intent, outcome }, question).toEqual({ intent: name, outcome: 'answered' });
    }
  });

  it.each([
    ['how do I search for members', 'directory'],
    ['show my profile', 'ownProfile'],
    ['change my photo', 'editProfile'],
    ['how do I ask for a testimonial', 'testimonialRequests'],
    ['turn on dark mode', 'settings'],
    ['why does my entry say pending', 'outbox'],
    ['is my data safe', 'privacy'],
    ['delete my account', 'dataDeletion'],
  ])('answer "%s" with a button to %s', async (message, screen) => {
    expect(await getFirstCard(message)).toEqual({ type: 'link', screen });
  });
});
