import { formatDay, formatDayDistance, formatTime, getDateAtOffset, toDateString } from './dates';

const TWO_AM_IN_INDIA = new Date('2027-01-08T20:30:00Z');

it('takes today from the chapter’s offset', () => {
  expect(getDateAtOffset(TWO_AM_IN_INDIA.getTime(), 330)).toBe('2027-01-09');
});

it('takes a picked date from the phone’s clock', () => {
  expect(toDateString(TWO_AM_IN_INDIA)).toBe('2027-01-09');
});

it.each([
  ['2027-01-09', 'Today'],
  ['2027-01-08', 'Yesterday'],
  ['2026-11-12', '12 Nov'],
  ['2026-03-01', '1 Mar 2026'],
])('formats the day %s as %s', (date, expected) => {
  expect(formatDay(date, '2027-01-09')).toBe(expected);
});

it.each([
  ['2027-01-10', 'tomorrow'],
  ['2027-01-14', 'in 5 days'],
  ['2027-01-05', '4 days ago'],
])('formats the distance to %s as %s', (date, expected) => {
  expect(formatDayDistance(date, '2027-01-09')).toBe(expected);
});

it.each([
  ['07:30', '7:30 am'],
  ['12:05', '12:05 pm'],
])('formats the time %s as %s', (time, expected) => {
  expect(formatTime(time)).toBe(expected);
});
