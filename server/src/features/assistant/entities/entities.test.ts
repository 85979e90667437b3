import { describe, expect, it } from 'vitest';

import { createSpellChecker } from '../classifier/spelling.js';
import { extractNeed, extractTopics } from './draftDetails.js';
import { loadGlossary } from './glossary.js';
import { createNameIndex } from './names.js';
import { maskValues, parseMessage } from './parseMessage.js';
import { resolvePeriod } from './periods.js';

describe('amounts', () => {
  it.each([
    ['2.5 lakh', '250000.00'],
    ['1.15 lakhs', '115000.00'],
    ['1.2cr', '12000000.00'],
    ['75k', '75000.00'],
    ['5L', '500000.00'],
    ['Rs. 2,50,000.50', '250000.50'],
    ['₹250,000/-', '250000.00'],
    ['1 lakh 20 thousand', '120000.00'],
    ['twenty five thousand', '25000.00'],
    ['one and a half lakh', '150000.00'],
    ['dedh lakh', '150000.00'],
    ['2000', '2000.00'],
    ['Rs 2025', '2025.00'],
    ['1,21,000', '121000.00'],
    ['500 boxes worth 2 lakh', '200000.00'],
  ])('reads %s', (text, expected) => {
    expect(maskValues(`thank her for ${text}`).amountInr).toBe(expected);
  });

  it.each(['a 121', '500 points', '98220 12345', '100.555', '2,50', '-5000'])('finds no amount in %s', (text) => {
    expect(maskValues(`thank her for ${text}`).amountInr).toBeUndefined();
  });
});

describe('periods, on Wednesday 10 February 2027', () => {
  const readPeriod = (text, direction = 'past') =>
    resolvePeriod(maskValues(text).periods[0], { today: '2027-02-10', direction });

  it.each([
    ['last month', '2027-01-01', '2027-01-31'],
    ['pichle mahine', '2027-01-01', '2027-01-31'],
    ['last to last month', '2026-12-01', '2026-12-31'],
    ['so far this month', '2027-02-01', '2027-02-28'],
    ['for the year', '2027-01-01', '2027-12-31'],
    ['prevous month', '2027-01-01', '2027-01-31'],
    ['last 3 monhts', '2026-11-10', '2027-02-10'],
    ['in decmber', '2026-12-01', '2026-12-31'],
    ['last week', '2027-02-01', '2027-02-07'],
    ['last quarter', '2026-10-01', '2026-12-31'],
    ['this financial year', '2026-04-01', '2027-03-31'],
    ['last FY', '2025-04-01', '2026-03-31'],
    ['FY 2025-26', '2025-04-01', '2026-03-31'],
    ['FY26', '2025-04-01', '2026-03-31'],
    ['in 2026', '2026-01-01', '2026-12-31'],
    ['last six months', '2026-08-10', '2027-02-10'],
    ['in March', '2026-03-01', '2026-03-31'],
    ['Nov 2025', '2025-11-01', '2025-11-30'],
    ['since October', '2026-10-01', '2027-02-10'],
    ['from November to January', '2026-11-01', '2027-01-31'],
    ['between 1 Dec and 15 Dec', '2026-12-01', '2026-12-15'],
    ['yesterday', '2027-02-09', '2027-02-09'],
    ['day before yesterday', '2027-02-08', '2027-02-08'],
    ['on Friday', '2027-02-05', '2027-02-05'],
    ['03/01/2027', '2027-01-03', '2027-01-03'],
    ['3 days back', '2027-02-07', '2027-02-07'],
  ])('dates %s', (text, from, to) => {
    expect(readPeriod(text).range).toEqual({ from, to });
  });

  it.each([
    ['in March', '2027-03-01'],
    ['kal', '2027-02-11'],
    ['on Monday', '2027-02-15'],
  ])('dates %s ahead for a question about the future', (text, from) => {
    expect(readPeriod(text, 'future').range.from).toBe(from);
  });

  it.each(['since Diwali', 'since we moved office', 'in Q3', 'in the last few months', 'on 31/02/2026'])(
    'cannot date %s',
    (text) => {
      expect(readPeriod(text)).toBeUndefined();
    },
  );

  it.each(['a 1 to 1', 'my 1-2-1s', 'may I see my points'])('finds no period in %s', (text) => {
    expect(maskValues(text).periods).toEqual([]);
  });
});

describe('contacts', () => {
  it.each([
    ['98220 12345', '+919822012345'],
    ['+91-9822012345', '+919822012345'],
    ['Sanjay.B@Example.com', 'sanjay.b@example.com'],
  ])('reads %s', (text, expected) => {
    expect(maskValues(`call on ${text}.`).contactInfo).toBe(expected);
  });
});

const glossary = await loadGlossary();
const spelling = createSpellChecker(
  [...glossary.words, ...'thank for mark attendance mera score need'.split(' ')],
  new Set(),
);
const roster = ['Priya Nair', 'Rahul Joshi', 'Rahul Mehta', 'Meera Rao', 'Mark D’Souza', 'Renée Dias', 'सुनीता देशपांडे'];
const parseText = (text) =>
  parseMessage(text, { glossary, spelling }, createNameIndex(roster.map((fullName) => ({ fullName }))));

describe('names', () => {
  it.each([
    ['thank priya', ['Priya Nair']],
    ['Priya’s score', ['Priya Nair']],
    ['thank pirya', ['Priya Nair']],
    ['thank rahul', ['Rahul Joshi', 'Rahul Mehta']],
    ['thank rahul mehta', ['Rahul Mehta']],
    ['thank renee', ['Renée Dias']],
    ["thank d'souza", ['Mark D’Souza']],
    ['thank सुनीता', ['सुनीता देशपांडे']],
    ['thank mark', ['Mark D’Souza']],
    ['mark attendance', []],
    ['mera score', []],
    ['thank Priya Sharma', []],
  ])('matches "%s" with %j', (text, expected) => {
    expect(parseText(text).names.flatMap(({ candidates }) => candidates.map(({ fullName }) => fullName))).toEqual(
      expected,
    );
  });
});

describe('trades and cities', () => {
  it.each(['CA', 'auditors', 'chartered accountent', 'GST'])('takes %s to mean an accountant', (text) => {
    expect(parseText(`need ${text}`).trade.trade.searchTerms).toContain('accountant');
  });

  it('knows a city by its former name', () => {
    expect(parseText('CA in bombay').city[0]).toBe('Mumbai');
  });
});

describe('the free text of a draft', () => {
  it('keeps the topics as typed, without the closing instruction', () => {
    expect(extractTopics('met Asha about GST and exports, please log it')).toBe('GST and exports');
  });

  it('leaves the phone number out of the need', () => {
    expect(extractNeed('he needs 500 boxes, his number is 98220 12345', [])).toBe('500 boxes');
  });

  it('does not take the receiver for the need', () => {
    expect(extractNeed('I want to give a referral for Asha', ['asha'])).toBeUndefined();
  });
});
