import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { expect, it } from 'vitest';

import { postOneToOne, postThankYouNote } from '../../../test/activityFixtures.js';
import { createChapterMembers, getDateFromToday, getPoints } from '../../../test/fixtures.js';
import { postReferral, putReferralStatus } from '../../../test/referralFixtures.js';
import { database } from '../../../test/testServer.js';

const STATUSES = ['given', 'contacted', 'inProgress', 'closedWon', 'closedLost'];

// The model is `{ members, records, rule }`. It predicts whether each request is accepted and what every member has
// earned, without the server's scoring code or its responses.

const pickByIndex = (items, index) => items[index % items.length];
const listLiveRecords = (model, path) => model.records.filter((record) => record.path === path && !record.isDeleted);
const hasNote = (model, referral) => listLiveRecords(model, '/thanks').some((note) => note.referral === referral);

function calculateRecordPoints({ path, author, counterpart, rule, amountInr, isDeleted }, member) {
  if (isDeleted) return 0;
  if (path === '/referrals') return member === author ? rule.points : 0;
  if (path === '/one-to-ones') return member === author || member === counterpart ? rule.points : 0;
  if (member !== counterpart || member === author) return 0;
  return Math.min(rule.maxPoints, Math.floor(amountInr / rule.unitInr) * rule.points);
}

/** Sends `request` and checks that it succeeds if `isAllowed`, and gets a 4xx otherwise. */
async function expectOutcome(request, isAllowed) {
  expect((await request).statusType).toBe(isAllowed ? 2 : 4);
}

async function createRecord(model, record, isAllowed, post) {
  const id = randomUUID();
  await expectOutcome(post(id), isAllowed);
  if (isAllowed) model.records.push({ ...record, id, post, rule: model.rule });
}

const commands = {
  async giveReferral(model, { author, counterpart }) {
    const type = author === counterpart ? 'self' : 'inside';
    const record = { path: '/referrals', author, counterpart, status: 'given' };
    await createRecord(model, record, true, (id) => postReferral(author, counterpart, { id, type }));
  },

  async logOneToOne(model, { author, counterpart, daysAgo }) {
    const date = getDateFromToday({ days: -daysAgo });
    const key = [author.id, counterpart.id, date].toSorted().join();
    const isDuplicate = listLiveRecords(model, '/one-to-ones').some((record) => record.key === key);
    const record = { path: '/one-to-ones', author, counterpart, key };
    const isAllowed = author !== counterpart && !isDuplicate;
    await createRecord(model, record, isAllowed, (id) => postOneToOne(author, counterpart, { id, date }));
  },

  async writeUnlinkedNote(model, { author, counterpart, amountInr }) {
    await createRecord(model, { path: '/thanks', author, counterpart, amountInr }, author !== counterpart, (id) =>
      postThankYouNote(author, counterpart, { id, amountInr }),
    );
  },

  async writeLinkedNote(model, { referral, amountInr }) {
    if (!referral) return;
    const { author: giver, counterpart: receiver, status: previousStatus } = referral;
    const record = { path: '/thanks', author: receiver, counterpart: giver, amountInr, referral, previousStatus };
    const isAllowed = previousStatus !== 'closedLost' && !hasNote(model, referral);
    await createRecord(model, record, isAllowed, (id) =>
      postThankYouNote(receiver, giver, { id, amountInr, referralId: referral.id }),
    );
    if (isAllowed) referral.status = 'closedWon';
  },

  async moveStatus(_model, { referral, status }) {
    if (!referral) return;
    const isForward = STATUSES.indexOf(status) > STATUSES.indexOf(referral.status);
    const isAllowed = status === referral.status || (isForward && !referral.status.startsWith('closed'));
    await expectOutcome(putReferralStatus(referral.counterpart, referral, status), isAllowed);
    if (isAllowed) referral.status = status;
  },

  async editRecord(_model, { record, amountInr }) {
    if (!record) return;
    const changes = { '/referrals': { heat: 'hot' }, '/one-to-ones': { mode: 'virtual' }, '/thanks': { amountInr } };
    const request = record.author.api.patch(`${record.path}/${record.id}`).send(changes[record.path]);
    await expectOutcome(request, !record.isDeleted);
    Object.assign(record, changes[record.path]);
  },

  async deleteRecord(model, { record }) {
    if (!record) return;
    const isAllowed = !hasNote(model, record);
    await expectOutcome(record.author.api.delete(`${record.path}/${record.id}`), isAllowed);
    if (!isAllowed || record.isDeleted) return;
    record.isDeleted = true;
    if (record.referral) record.referral.status = record.previousStatus;
  },

  async replayRecord(_model, { record }) {
    if (record) await expectOutcome(record.post(record.id), true);
  },

  async changeRules(model, { rule }) {
    await database.updateTable('scoringRules').set({ points: rule.points }).execute();
    await database.updateTable('scoringRules').set(rule).where('kind', '=', 'thankYouReceived').execute();
    model.rule = rule;
  },
};

const ruleArbitrary = fc.record({
  points: fc.integer({ min: 0, max: 20 }),
  unitInr: fc.constantFrom('2500', '10000', '50000'),
  maxPoints: fc.constantFrom(50, 500, 5000),
});

const stepArbitrary = fc.record({
  commandName: fc.constantFrom(...Object.keys(commands)),
  authorIndex: fc.nat(),
  counterpartIndex: fc.nat(),
  recordIndex: fc.nat(),
  daysAgo: fc.nat(1),
  status: fc.constantFrom(...STATUSES),
  amountInr: fc.integer({ min: 1, max: 60_000_000 }).map((paise) => (paise / 100).toFixed(2)),
  rule: ruleArbitrary,
});

async function runSteps(initialRule, steps) {
  const model = { members: await createChapterMembers({}, {}, {}), records: [] };
  await commands.changeRules(model, { rule: initialRule });

  for (const step of steps) {
    await commands[step.commandName](model, {
      ...step,
      author: pickByIndex(model.members, step.authorIndex),
      counterpart: pickByIndex(model.members, step.counterpartIndex),
      record: pickByIndex(model.records, step.recordIndex),
      referral: pickByIndex(listLiveRecords(model, '/referrals'), step.recordIndex),
    });

    const expectedPoints = model.members.map((member) =>
      model.records.reduce((sum, record) => sum + calculateRecordPoints(record, member), 0),
    );
    expect(await Promise.all(model.members.map(getPoints))).toEqual(expectedPoints);
  }
}

it('keeps every member’s points equal to an independent calculation after each random step', async () => {
  const steps = fc.array(stepArbitrary, { minLength: 20, maxLength: 80, size: 'max' });

  await fc.assert(fc.asyncProperty(ruleArbitrary, steps, runSteps), { seed: 730, numRuns: 8, unbiased: true });
});
