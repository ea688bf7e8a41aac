import type { RoomIcon } from '../contract';

/** Emitters are sized to their room, so its area says what an hour of heat there takes. */
export const USUAL_AREA_M2: Record<RoomIcon, number> = {
  living: 25,
  bedroom: 14,
  kitchen: 12,
  bathroom: 7,
  office: 11,
  dining: 14,
  nursery: 12,
  hall: 8,
  laundry: 6,
  gym: 14,
  garage: 18,
  other: 14,
};
