/** Returns a number from 0 up to 1. */
export type RandomGenerator = () => number;

const MULTIPLIER = 48_271;
const MODULUS = 2_147_483_647;

/** The MINSTD generator with a fixed seed, so that every server process trains the same model. */
export function createSeededGenerator(): RandomGenerator {
  let state = 1;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

export function shuffleItems<Item>(items: Item[], getRandom: RandomGenerator): Item[] {
  return items
    .map((item) => ({ item, sortKey: getRandom() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}
