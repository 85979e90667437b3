/** Both dates are inclusive. */
export interface DateRange {
  from: string;
  to: string;
}

export type FixedRangePreset = '30d' | '3m' | '6m' | '12m';
export type RangePreset = FixedRangePreset | 'sinceLastMeeting';

export interface SortOrder<Row> {
  label: string;
  /** Rows arrive by name, and keep that order where this returns 0. */
  compare(first: Row, second: Row): number;
}
