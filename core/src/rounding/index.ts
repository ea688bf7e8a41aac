export function roundTo(value: number, decimals: number): number {
  // Adding zero turns −0 into 0.
  return Math.round(value * 10 ** decimals) / 10 ** decimals + 0;
}
