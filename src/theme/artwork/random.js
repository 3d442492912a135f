// Constants of the Park-Miller linear congruential generator.
const MODULUS = 2147483647;
const MULTIPLIER = 48271;

/**
 * Returns getRandom(min, max), which yields the same sequence of numbers for
 * the same seed string.
 */
export function createRandom(seed) {
  let state = 1;
  for (const character of seed) {
    state = ((state + character.codePointAt(0)) * MULTIPLIER) % MODULUS || 1;
  }
  return function getRandom(min, max) {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  };
}
