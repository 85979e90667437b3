import shuffle from 'lodash/shuffle';

import type { Highlight, HighlightState } from '@/types/api';

import { formatDayDistance } from './dates';

type HighlightSchedule = Pick<Highlight, 'active' | 'startsOn' | 'endsOn'>;

/** The server decides the same way. The app needs it for cached highlights and unsaved forms. */
export function getHighlightState({ active, startsOn, endsOn }: HighlightSchedule, today: string): HighlightState {
  if (!active) return 'off';
  if (today < startsOn) return 'scheduled';
  return today > endsOn ? 'ended' : 'live';
}

/** "Ends in 5 days", "Starts tomorrow", "Ended 3 days ago" or "Turned off". */
export function formatHighlightStatus(highlight: HighlightSchedule, today: string): string {
  return {
    live: `Ends ${formatDayDistance(highlight.endsOn, today)}`,
    scheduled: `Starts ${formatDayDistance(highlight.startsOn, today)}`,
    ended: `Ended ${formatDayDistance(highlight.endsOn, today)}`,
    off: 'Turned off',
  }[getHighlightState(highlight, today)];
}

/** A random order of the distinct `ids`. With two or more, it differs from their order in `previousOrder`. */
export function shuffleIds(ids: string[], previousOrder: string[]): string[] {
  const excludedOrder = previousOrder.filter((id) => ids.includes(id)).join();
  let order = shuffle(ids);
  while (ids.length > 1 && order.join() === excludedOrder) order = shuffle(ids);
  return order;
}
