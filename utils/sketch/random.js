const MODULUS = 2147483647;
const MULTIPLIER = 48271;

/** Returns a 32-bit hash in which consecutive dates have unrelated values. */
export function hashText(text) {
  let hash = 0;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x9e3779b1);
    hash ^= hash >>> 15;
  }
  return hash >>> 0;
}

/** Returns a Lehmer generator for the integer `seed`: `getRandom(min, max)`. */
export function createRandom(seed) {
  let state = (seed % (MODULUS - 1)) + 1;
  return (min, max) => {
    state = (state * MULTIPLIER) % MODULUS;
    return min + ((max - min) * state) / MODULUS;
  };
}
