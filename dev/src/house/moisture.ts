/** Grams of water that a cubic metre of air can hold, by the Magnus formula. */
export function saturationMoisture(temp: number): number {
  return (1324.7 * Math.exp((17.62 * temp) / (243.12 + temp))) / (273.15 + temp);
}
