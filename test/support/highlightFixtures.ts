import { getDateFromToday } from './fixtures';

/** Adds a highlight that is live from yesterday until tomorrow to the chapter of `leader`. */
export function addHighlight(leader, overrides = {}) {
  return leader.api.post('/highlights', {
    id: crypto.randomUUID(),
    chapterId: leader.chapterId,
    title: 'Visitors’ Day',
    caption: 'Bring a guest who runs a business',
    startsOn: getDateFromToday(-1),
    endsOn: getDateFromToday(1),
    active: true,
    ...overrides,
  });
}
