import { z } from 'zod';
import type { Episode } from '../contract';
import { MINUTE } from '../time';
import { TURNED_BACK } from './episode';

/** A fall that someone has said is no reason to pause. It raises nothing for as long as it goes on. */
export const overruledSchema = z.object({
  lowest: z.number(),
  /** Where the room stood when the fall was last seen to go on. */
  temp: z.number(),
  at: z.number(),
});
type Overruled = z.infer<typeof overruledSchema>;

const STOPPED_AFTER = 15 * MINUTE;

/** Null where the room has not fallen, as when an airing is called off before the window is opened. */
export function overrule(
  { startTemp }: Episode,
  temp: number | null,
  at: number,
): Overruled | null {
  if (temp === null || (startTemp ?? temp) - temp < TURNED_BACK) return null;
  return { lowest: temp, temp, at };
}

/** Null once the fall has stopped, or the room has turned. */
export function followOverruled(fall: Overruled, temp: number, at: number): Overruled | null {
  if (at - fall.at > STOPPED_AFTER || temp - fall.lowest >= TURNED_BACK) return null;
  const lowest = Math.min(fall.lowest, temp);
  return fall.temp - temp >= TURNED_BACK ? { lowest, temp, at } : { ...fall, lowest };
}
