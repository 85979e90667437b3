import { getHighlightState, shuffleIds } from './highlights';

const SAMPLE_COUNT = 300;

const sampleOrders = (ids, previousOrder) =>
  new Set(Array.from({ length: SAMPLE_COUNT }, () => shuffleIds(ids, previousOrder).join('')));

describe('shuffleIds', () => {
  it('produces every order except the previous one', () => {
    expect(sampleOrders(['a', 'b', 'c'], ['b', 'c', 'a'])).toEqual(new Set(['abc', 'acb', 'bac', 'cab', 'cba']));
  });

  it('avoids the previous order of the ids that remain', () => {
    expect(sampleOrders(['a', 'b'], ['a', 'c', 'b'])).toEqual(new Set(['ba']));
  });

  it.each([[[]], [['a']]])('returns %j as it is', (ids) => {
    expect(shuffleIds(ids, ids)).toEqual(ids);
  });
});

it.each([
  ['2027-01-09', true, 'scheduled'],
  ['2027-01-10', true, 'live'],
  ['2027-01-20', true, 'live'],
  ['2027-01-21', true, 'ended'],
  ['2027-01-15', false, 'off'],
])('on %s a highlight for 10 to 20 January with active %s is %s', (today, active, expectedState) => {
  expect(getHighlightState({ startsOn: '2027-01-10', endsOn: '2027-01-20', active }, today)).toBe(expectedState);
});
