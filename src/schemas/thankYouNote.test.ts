import { thankYouNoteSchema } from './thankYouNote';

const validateAmount = (amountInr) => thankYouNoteSchema.validateSyncAt('amountInr', { amountInr });

it.each([
  ['0.01', '0.01'],
  ['00500.', '500'],
  ['100000000.00', '100000000.00'],
])('sends the amount %s as %s', (amountInr, expected) => {
  expect(validateAmount(amountInr)).toBe(expected);
});

it.each([
  ['', 'Enter the value of the business'],
  ['0.00', 'Enter an amount above ₹0'],
  ['100.999', 'Use at most two decimals'],
  ['2.5lakh', 'Enter the amount in figures'],
  ['100000000.01', 'Enter at most ₹10,00,00,000'],
])('refuses the amount "%s"', (amountInr, expectedMessage) => {
  expect(() => validateAmount(amountInr)).toThrow(expectedMessage);
});
