import { pauseLimit } from '@roomtide/core/words';
import { formatTempShort, SEASONS } from '../../format';
import type { RoomInHome } from './useWindowControl';

interface PauseWords {
  /** "Heating" or "Cooling". */
  system: string;
  isOff: boolean;
  /** A sentence on the setting that leaves little or nothing to pause. */
  limit: string | null;
  /** "Heating paused", or what happens instead. */
  paused: string;
}

export function pauseWords({ home, room }: RoomInHome, isPaused = true): PauseWords {
  const { systemMode } = home;
  const system = SEASONS[systemMode].label;
  const limit = pauseLimit({ ...room, systemMode }, isPaused);
  const effect = limit ? `turned down to ${formatTempShort(room.minTarget)}` : 'paused';
  return { system, isOff: room.why.reason === 'off', limit, paused: `${system} ${effect}` };
}
