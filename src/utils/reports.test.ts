import { addToDate } from './dates';
import { formatDateRange, getAttendanceTrend } from './reports';

/** Weekly meetings of ten members from 7 January 2027, of which only the first had absences. */
const buildMeetings = (length) =>
  Array.from({ length }, (_, weeks) => ({
    date: addToDate('2027-01-07', { weeks }),
    presentCount: weeks === 0 ? 6 : 10,
    expectedCount: 10,
  }));

describe('getAttendanceTrend', () => {
  it('has one point for each meeting of a short range', () => {
    expect(getAttendanceTrend(buildMeetings(2))).toMatchObject([
      { label: '7 Jan', percentage: 60 },
      { label: '14 Jan', percentage: 100 },
    ]);
  });

  it('has one point for each month of a long range, keeping the years apart', () => {
    const trend = getAttendanceTrend(buildMeetings(54));

    expect(trend.filter(({ label }) => label === 'Jan')).toMatchObject([
      { year: '’27', percentage: 90 },
      { year: '’28', percentage: 100 },
    ]);
  });
});

it.each([
  ['2027-01-07', '7 Jan – 9 Jan 2027'],
  ['2026-12-31', '31 Dec 2026 – 9 Jan 2027'],
])('formats a range from %s as "%s"', (from, expected) => {
  expect(formatDateRange({ from, to: '2027-01-09' })).toBe(expected);
});
