import type { Room, SystemMode } from '@roomtide/core/contract';
import { isWarmUp } from '@roomtide/core/schedule';
import { DAY } from '@roomtide/core/time';
import { formatDate, formatTarget, formatTime, SEASONS } from '../../format';
import { ON_TIME, isResting } from '../../format/reasons';

/** A card's line about the target: "21.0° until 22:00". */
export function targetSummary(room: Room, season: SystemMode, zone: string, now: number): string {
  if (isResting(room, season)) return 'Not cooled';
  const { why, next } = room;
  const target = formatTarget(room.targetTemp);
  if (why.reason === 'off') return why.limitedFrom === null ? 'Off' : `Off, minimum ${target}`;
  if (why.reason === 'window') return `${target} while airing`;
  // Its end changes no temperature, so "until" would mislead.
  if (isWarmUp(why.reason)) return `Early start to ${target}`;
  if (!next) return `Target ${target}`;
  const soon = Date.parse(next.at) - now < DAY;
  return `${target} until ${soon ? formatTime(next.at, zone) : formatDate(next.at, zone, 'd MMM')}`;
}

function withOrigin(what: string, { source, author }: Room['why']): string {
  if (source === 'wallDial') return `${what}, set on the wall dial`;
  if (source === 'voice') return `${what}, set by voice`;
  if (source === 'geofence') return `${what}, because everyone left`;
  return author ? `${what}, set by ${author}` : what;
}

/** Why the target is what it is. */
export function targetReason(room: Room, season: SystemMode): string {
  if (isResting(room, season)) return 'Nothing in this room can cool';
  const { why, hold } = room;
  const reasons = {
    off: `${SEASONS[season].label} is switched off for this room`,
    window: `${why.limitedFrom === null ? 'Paused' : 'Turned down'} while the window is open`,
    hold: withOrigin(hold?.kind === 'boost' ? 'Boost' : 'Hold', why),
    holiday: withOrigin('Holiday', why),
    away: withOrigin('Away', why),
    party: withOrigin('Party', why),
    earlyStart: 'Starting early for the cold weather',
    warmOnTime: `Starting early to be ${ON_TIME[season].ready} on time`,
    comfort: 'Comfort, from your schedule',
    eco: 'Eco, from your schedule',
    manual: 'Set by hand, with no schedule',
  };
  return reasons[why.reason] ?? 'Set by Roomtide';
}
