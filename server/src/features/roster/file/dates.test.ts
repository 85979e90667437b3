import { format } from 'date-fns';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { inspectDateColumn, readDate } from './dates.js';

const SETTINGS = { isDate1904: false, timeZone: 'Asia/Kolkata' };

/** Reads the first cell of a column. */
const readFirstDate = (...cells) => readDate(cells[0], inspectDateColumn(cells, SETTINGS));

describe('readDate', () => {
  it.each([
    '03/04/2027',
    '3-4-27',
    '3.4.2027',
    '03/04/2027 7:30 AM',
    '3 Apr 2027',
    '03-APR-27',
    '3rd April, 2027',
    'Saturday, April 3, 2027',
    '2027-04-03',
    '2027/4/3',
    '20270403',
    '2027-04-03 23:30:00',
    '2027-04-03T00:00:00.000Z',
    '2027-04-02T18:30:00Z',
    '2027-04-03T00:00:00+05:30',
    46480,
    '46480.75',
  ])('reads %s as 3 April 2027', (cell) => {
    expect(readFirstDate(cell)).toBe('2027-04-03');
  });

  it.each(['dd/MM/yyyy', 'd-M-yy', 'd MMM yyyy', 'MMMM d, yyyy'])('reads back any date written as %s', (pattern) => {
    const dates = fc.date({ min: new Date(1970, 0, 1), max: new Date(2069, 11, 31), noInvalidDate: true });

    fc.assert(
      fc.property(dates, (date) => readFirstDate(format(date, pattern)) === format(date, 'yyyy-MM-dd')),
      { seed: 1 },
    );
  });

  it.each(['31/02/2027', '2027-02-31T00:00:00Z', '13/13/2027', '03/04/202', 'Aug 2027', '15/08', 2027, 'soon'])(
    'refuses %s',
    (cell) => {
      expect(() => readFirstDate(cell)).toThrow(`“${cell}” isn’t a valid date`);
    },
  );

  it('reads an ambiguous date month first in a month-first column', () => {
    expect(readFirstDate('03/04/2027', '08/15/2027')).toBe('2027-03-04');
  });

  it('refuses a month-first date in a day-first column', () => {
    expect(() => readFirstDate('08/15/2027', '16/08/2027')).toThrow('Write the day first');
  });

  it('refuses a day-first date in a month-first column', () => {
    expect(() => readFirstDate('16/08/2027', '08/15/2027', '09/15/2027')).toThrow('Write the month first');
  });

  it('refuses the serials of a column that Excel converted only in part', () => {
    expect(() => readFirstDate(46480, '08/15/2027')).toThrow('swapped the day and the month');
  });

  it('trusts serials beside text dates when one of them has a day past 12', () => {
    expect(readFirstDate(46480, 46500, '15/08/2027', '16/08/2027', '17/08/2027')).toBe('2027-04-03');
  });
});
