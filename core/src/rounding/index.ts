export function roundTo(value: number, decimals: number): number {
  // Adding zero turns −0 into 0.
  return Math.round(value * 10 ** decimals) / 10 ** decimals + 0;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}
