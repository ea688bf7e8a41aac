import type { Coordinates } from '../contract';
import { clamp } from '../rounding';

/** Metres on a flat map, which is exact enough across a town. */
export interface Offset {
  east: number;
  north: number;
}

const METRES_PER_DEGREE = 111_195;

const metresPerDegreeEast = (lat: number): number =>
  METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);

const wrapLongitude = (degrees: number): number => degrees - 360 * Math.round(degrees / 360);

export function offsetBetween(from: Coordinates, to: Coordinates): Offset {
  return {
    east: wrapLongitude(to.lon - from.lon) * metresPerDegreeEast(from.lat),
    north: (to.lat - from.lat) * METRES_PER_DEGREE,
  };
}

export function movedBy(from: Coordinates, { east, north }: Offset): Coordinates {
  return {
    lat: clamp(from.lat + north / METRES_PER_DEGREE, -90, 90),
    lon: wrapLongitude(from.lon + east / metresPerDegreeEast(from.lat)),
  };
}

export function metresBetween(from: Coordinates, to: Coordinates): number {
  const { east, north } = offsetBetween(from, to);
  return Math.hypot(east, north);
}
