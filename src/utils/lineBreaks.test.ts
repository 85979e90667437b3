import { getNameLineCount, insertNoBreakSpaces } from './lineBreaks';

it.each([
  ['Deleted by 8 Feb 2027.', 'Deleted by 8~Feb~2027.'],
  ['Until 16 Jan, 12:30 pm', 'Until 16~Jan, 12:30~pm'],
  ['From Zoya, 5 days ago', 'From Zoya, 5~days~ago'],
  ['You earn +1,085 points', 'You earn +1,085~points'],
  ['Read as 4 March, up to 5 MB', 'Read as 4~March, up to 5~MB'],
  ['17 to Silver', '17~to~Silver'],
  ['Call +91 98220 12345', 'Call +91~98220~12345'],
  ['36 active · 3 expired', '36~active~· 3~expired'],
  ['Office furniture · Not met yet', 'Office furniture~· Not~met~yet'],
  ['Moved · The hall is closed', 'Moved~· The hall is closed'],
])('joins "%s" as "%s"', (text, expected) => {
  expect(insertNoBreakSpaces(text)).toBe(expected.replaceAll('~', '\u00A0'));
});

it.each(['Meera Kulkarni', '₹10,00,00,000 closed', '12 Market Road'])('lets "%s" wrap at any space', (text) => {
  expect(insertNoBreakSpaces(text)).toBe(text);
});

it.each([
  ['Meera Kulkarni', 2],
  ['Meera Deshpande', 1],
])('gives "%s" a line count of %i when a line holds 8 characters', (name, expected) => {
  expect(getNameLineCount(name, 8)).toBe(expected);
});
