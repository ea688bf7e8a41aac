/**
 * A number in [0, 1) that depends only on its arguments. Nothing here draws from a shared stream,
 * so a run with one setting changed still meets the same weather, habits and sensor noise.
 */
export function randomAt(seed: number, index: number): number {
  let bits = Math.imul(seed ^ 0x9e3779b9, 0x85ebca6b);
  bits = (bits ^ (bits >>> 15)) + Math.imul(index, 0x9e3779b1);
  bits = Math.imul(bits ^ (bits >>> 16), 0x21f0aaad);
  bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
  return ((bits ^ (bits >>> 15)) >>> 0) / 2 ** 32;
}

export function deriveSeed(seed: number, index: number): number {
  return (randomAt(seed, ~index) * 2 ** 30) | 0;
}

/** Bell-shaped, with mean 0 and standard deviation 1. */
export function noiseAt(seed: number, index: number): number {
  const first = index * 3;
  return (randomAt(seed, first) + randomAt(seed, first + 1) + randomAt(seed, first + 2) - 1.5) * 2;
}

/** Noise that drifts smoothly, changing its course at every whole `position`. */
export function driftAt(seed: number, position: number): number {
  const index = Math.floor(position);
  const share = position - index;
  const eased = share * share * (3 - 2 * share);
  return noiseAt(seed, index) * (1 - eased) + noiseAt(seed, index + 1) * eased;
}

/** Each call gives the seed's next number between two bounds. */
export function createDraw(seed: number): (min: number, max: number) => number {
  let index = 0;
  return (min, max) => min + (max - min) * randomAt(seed, index++);
}
