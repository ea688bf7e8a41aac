import type { RoomFacts, SystemMode } from '../contract';
import { FROST_FLOOR, mayRun } from '../schedule';
import { formatTemp, formatTempShort } from './numbers';

export type PausedRoom = Pick<
  RoomFacts,
  'systemMode' | 'minTarget' | 'allowHeating' | 'allowCooling'
>;

/** What an open window means for a room whose settings leave little or nothing to pause. Otherwise null. */
export function pauseLimit(room: PausedRoom, paused: boolean): string | null {
  const { systemMode, minTarget } = room;
  const isOff = !mayRun(room, systemMode);
  if ((paused || isOff) && systemMode === 'heating' && minTarget > FROST_FLOOR) {
    return `Heating only keeps this room’s minimum of ${formatTempShort(minTarget)}.`;
  }
  return isOff ? `This room’s ${systemMode} is switched off anyway.` : null;
}

/** Why the window may still be open. */
export function leftOpenWords(change: number, systemMode: SystemMode): string {
  const moved = `${formatTemp(Math.abs(change))} ${change < 0 ? 'colder' : 'warmer'}`;
  return `The room is still ${moved} than before, and the ${systemMode} is on.`;
}
