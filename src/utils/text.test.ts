import { formatCount, getFirstName, getInitials, groupDigits } from './text';

it.each([
  ['999', '999'],
  ['1000', '1,000'],
  ['250000', '2,50,000'],
  ['100000000', '10,00,00,000'],
])('groups %s as %s', (digits, expected) => {
  expect(groupDigits(digits)).toBe(expected);
});

it.each([
  [0, '0 points'],
  [1, '1 point'],
  [1085, '1,085 points'],
])('formats a count of %i', (count, expected) => {
  expect(formatCount(count, 'point')).toBe(expected);
});

it.each([
  ['Meera Kulkarni', 'Meera'],
  ['Dr. Neha Agarwal', 'Neha'],
  ['K. S. Raman', 'Raman'],
  ['सुनीता देशपांडे', 'सुनीता'],
])('addresses %s as %s', (fullName, expected) => {
  expect(getFirstName(fullName)).toBe(expected);
});

it.each([
  ['meera r kulkarni', 'MK'],
  ['Meera', 'M'],
  ['CA Farhan Shaikh', 'FS'],
])('abbreviates %s to %s', (fullName, expected) => {
  expect(getInitials(fullName)).toBe(expected);
});
