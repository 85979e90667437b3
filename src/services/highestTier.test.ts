import { recordTier } from './highestTier';

const BRONZE = { tier: 'Bronze', tierIndex: 0 };
const SILVER = { tier: 'Silver', tierIndex: 1 };

describe('recordTier', () => {
  it.each([
    ['a higher tier', true, [BRONZE], SILVER],
    ['the first tier seen', false, [], SILVER],
    ['a tier regained', false, [BRONZE, SILVER, BRONZE], SILVER],
    ['a renamed tier', false, [SILVER], { ...SILVER, tier: 'Chandi' }],
    ['a tier shifted by a new one below it', false, [SILVER], { ...SILVER, tierIndex: 2 }],
  ])('for %s returns %s', async (_description, expected, earlierTiers, current) => {
    for (const tier of earlierTiers) await recordTier('asha', tier);

    expect(await recordTier('asha', current)).toBe(expected);
  });

  it('keeps the members of one phone apart', async () => {
    await recordTier('asha', BRONZE);

    expect(await recordTier('bala', SILVER)).toBe(false);
  });
});
