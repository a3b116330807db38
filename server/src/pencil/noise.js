const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Returns a deterministic generator of numbers in [-1, 1): Mulberry32, seeded by FNV-1a. */
export function createRandom(seed) {
  let state = FNV_OFFSET_BASIS;
  for (let index = 0; index < seed.length; index += 1) {
    state = Math.imul(state ^ seed.charCodeAt(index), FNV_PRIME);
  }
  return function getRandom() {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return (bits ^ (bits >>> 14)) / 2 ** 31;
  };
}

/** Returns `valueCount` random values for `sampleNoise` or `sampleNoise2d`. */
export function createLattice(getRandom, valueCount) {
  const lattice = [];
  while (lattice.length < valueCount) lattice.push(getRandom());
  return lattice;
}

function interpolateSmoothly(start, end, fraction) {
  return start + (end - start) * fraction * fraction * (3 - 2 * fraction);
}

/** Value noise in [-1, 1]. `position` must be in [0, lattice.length - 1). */
export function sampleNoise(lattice, position) {
  const index = Math.floor(position);
  return interpolateSmoothly(lattice[index], lattice[index + 1], position - index);
}

/** Value noise over a row-major square lattice. `x` and `y` must be in [0, sideLength - 1). */
export function sampleNoise2d(lattice, sideLength, x, y) {
  const row = Math.floor(y);
  const position = row * sideLength + x;
  return interpolateSmoothly(
    sampleNoise(lattice, position),
    sampleNoise(lattice, position + sideLength),
    y - row
  );
}
