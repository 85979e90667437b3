import { formatAmountInput, parseAmountInput, toAmountInput } from './amountInput';

/** The field's text after each key press. */
function typeKeys(keys) {
  let amount = '';
  return [...keys].map((key) => {
    amount = parseAmountInput(formatAmountInput(amount) + key, amount);
    return formatAmountInput(amount);
  });
}

it('groups the digits after each key press', () => {
  expect(typeKeys('250000')).toEqual(['₹2', '₹25', '₹250', '₹2,500', '₹25,000', '₹2,50,000']);
});

it.each([
  ['100000000', '₹10,00,00,000'],
  ['250,000', '₹2,50,000'],
  ['1500.', '₹1,500.'],
  ['1500.05', '₹1,500.05'],
  ['.5', '₹0.5'],
  ['२५०००', '₹25,000'],
])('shows the keys %s as %s', (keys, expected) => {
  expect(typeKeys(keys).at(-1)).toBe(expected);
});

it.each([
  ['Rs. 2,50,000.50', '250000.50'],
  ['Rs.500/-', '500'],
  ['INR 250,000', '250000'],
  [' ₹ 2,50,000\n', '250000'],
])('reads a pasted %j as %s', (pastedText, expected) => {
  expect(parseAmountInput(`₹${pastedText}`)).toBe(expected);
});

it.each(['100.999', '2.5lakh', '-500', '1.2.3'])('keeps %s unchanged instead of reading another number', (text) => {
  expect(parseAmountInput(`₹${text}`)).toBe(text);
});

it.each(['₹1,23456', '1,23456'])('deletes the digit before the deleted comma of %s', (text) => {
  expect(parseAmountInput(text, '123456')).toBe('12456');
});

it('keeps the zeros when the first digit is deleted', () => {
  expect(parseAmountInput('₹,00,000', '500000')).toBe('00000');
});

it.each([
  ['250000.00', '250000'],
  ['250000.50', '250000.50'],
])('starts an edit of %s from %s', (amountInr, expected) => {
  expect(toAmountInput(amountInr)).toBe(expected);
});
