import { formatAmountInWords, formatRupees } from './money';

it.each([
  ['250000.00', '₹2,50,000'],
  ['250000.5', '₹2,50,000.50'],
  ['100000000', '₹10,00,00,000'],
])('formats %s as %s', (amountInr, expected) => {
  expect(formatRupees(amountInr)).toBe(expected);
});

it.each([
  ['999.99', undefined],
  ['48500', '48.5 thousand'],
  ['250000', '2.5 lakh'],
  ['250000.50', 'About 2.5 lakh'],
  ['9999999', 'About 99.99 lakh'],
  ['100000000', '10 crore'],
])('reads %s back as %s', (amountInr, expected) => {
  expect(formatAmountInWords(amountInr)).toBe(expected);
});
