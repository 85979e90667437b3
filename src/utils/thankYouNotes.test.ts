import { describeNotePoints } from './thankYouNotes';

const RULE = { kind: 'thankYouReceived', points: 2, unitInr: '5000.00', maxPoints: 40 } as const;

it.each([
  [undefined, 'Arjun earns 2 points for every ₹5,000, up to 40.'],
  ['4999.99', 'Arjun gets a notification. Points start at ₹5,000.'],
  ['14999', 'Arjun earns 4 points and gets a notification.'],
  ['100000000', 'Arjun earns 40 points and gets a notification.'],
])('describes the amount %s by the server’s rule', (amountInr, expected) => {
  expect(describeNotePoints('Arjun', RULE, amountInr)).toBe(expected);
});

it('promises no points before the rule has loaded', () => {
  expect(describeNotePoints('Arjun', undefined, '250000')).toBe('Arjun gets a notification.');
});
