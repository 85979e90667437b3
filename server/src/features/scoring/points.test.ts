import { describe, expect, it } from 'vitest';

import { calculatePoints, getTierProgress } from './points.js';

const NOTE_RULE = { points: 1, unitInr: '10000.00', maxPoints: 50 };
const TIERS = [
  { name: 'Bronze', minPoints: 0 },
  { name: 'Silver', minPoints: 200 },
  { name: 'Gold', minPoints: 500 },
];

describe('calculatePoints', () => {
  it.each([
    ['9999.99', 0],
    ['10000', 1],
    ['19999', 1],
    ['250000.00', 25],
    ['499999.99', 49],
    ['100000000.00', 50],
  ])('scores a note for %s rupees as %i', (amountInr, expected) => {
    expect(calculatePoints(NOTE_RULE, amountInr)).toBe(expected);
  });

  it('multiplies full units by the rule’s points before applying the cap', () => {
    expect(calculatePoints({ ...NOTE_RULE, points: 3 }, '170000')).toBe(50);
  });

  it('divides exactly where floating-point division would round down', () => {
    expect(calculatePoints({ ...NOTE_RULE, unitInr: '1.10' }, '3.30')).toBe(3);
  });

  it('ignores the amount under a rule without a unit', () => {
    expect(calculatePoints({ points: 10, unitInr: null, maxPoints: null }, '250000')).toBe(10);
  });
});

describe('getTierProgress', () => {
  it.each([
    [0, { tier: 'Bronze', tierIndex: 0, nextTier: 'Silver', pointsToNextTier: 200 }],
    [199, { tier: 'Bronze', tierIndex: 0, nextTier: 'Silver', pointsToNextTier: 1 }],
    [200, { tier: 'Silver', tierIndex: 1, nextTier: 'Gold', pointsToNextTier: 300 }],
    [900, { tier: 'Gold', tierIndex: 2, nextTier: null, pointsToNextTier: null }],
  ])('finds the tier of %i points', (points, expected) => {
    expect(getTierProgress(TIERS, points)).toEqual(expected);
  });
});
