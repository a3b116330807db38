import { createLattice, sampleNoise, sampleNoise2d } from "./noise.js";

// Lengths are fractions of the unit square.
const WARP_AMPLITUDE = 0.012;
const WARP_LATTICE_SIDE = 6;
const JITTER_AMPLITUDE = 0.007;
const JITTER_INTERVAL = 0.09;
const FULL_JITTER_LENGTH = 0.6;
const MAX_ROTATION_RADIANS = (3.5 * Math.PI) / 180;
const MAX_SHEAR = 0.025;

/** The random mapping that all strokes share: a low-frequency warp, a shear and a rotation. */
export function createWarp(getRandom) {
  const latticeX = createLattice(getRandom, WARP_LATTICE_SIDE ** 2);
  const latticeY = createLattice(getRandom, WARP_LATTICE_SIDE ** 2);
  const angle = MAX_ROTATION_RADIANS * getRandom();
  const shear = MAX_SHEAR * getRandom();
  return { latticeX, latticeY, cosine: Math.cos(angle), sine: Math.sin(angle), shear };
}

/** The random displacement of one stroke, which varies with the distance along it. */
export function createJitter(getRandom, strokeLength) {
  const valueCount = Math.floor(strokeLength / JITTER_INTERVAL) + 2;
  return {
    amplitude: JITTER_AMPLITUDE * Math.min(1, strokeLength / FULL_JITTER_LENGTH),
    latticeX: createLattice(getRandom, valueCount),
    latticeY: createLattice(getRandom, valueCount)
  };
}

/** Displaces a point that lies at `distance` along its stroke. */
export function applyJitter({ x, y }, jitter, distance) {
  const position = distance / JITTER_INTERVAL;
  return {
    x: x + jitter.amplitude * sampleNoise(jitter.latticeX, position),
    y: y + jitter.amplitude * sampleNoise(jitter.latticeY, position)
  };
}

/** Warps a point, then shears and rotates it about the center of the unit square. */
export function applyWarp({ x, y }, warp) {
  const column = x * (WARP_LATTICE_SIDE - 1);
  const row = y * (WARP_LATTICE_SIDE - 1);
  const warpedX = x + WARP_AMPLITUDE * sampleNoise2d(warp.latticeX, WARP_LATTICE_SIDE, column, row);
  const warpedY = y + WARP_AMPLITUDE * sampleNoise2d(warp.latticeY, WARP_LATTICE_SIDE, column, row);

  const centeredY = warpedY - 0.5;
  const centeredX = warpedX - 0.5 + warp.shear * centeredY;
  return {
    x: 0.5 + centeredX * warp.cosine - centeredY * warp.sine,
    y: 0.5 + centeredX * warp.sine + centeredY * warp.cosine
  };
}
