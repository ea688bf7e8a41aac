import type { Duty, DutyName } from '../../foundation/duty';
import type { HomeChange } from '../../foundation/home-change';
import { geofenceDuty } from '../geofence/pause';
import { insightsDuty } from '../insights/duty';
import { modesDuty } from '../modes/duty';
import { commandsDuty } from '../rooms/commands';
import { holdsDuty } from '../rooms/holds';
import { deliveryDuty } from '../stations/delivery';
import { heartbeatDuty } from '../stations/heartbeat';
import { supportDuty } from '../support/end-grants';
import { weatherDuty } from '../weather/duty';
import { windowsDuty } from '../windows/duty';
import { upkeepDuty } from './upkeep';

/** In the order they run. A function, since some of these modules import `changeHome` in turn. */
function duties(): Record<DutyName, Duty> {
  return {
    modes: modesDuty,
    holds: holdsDuty,
    commands: commandsDuty,
    delivery: deliveryDuty,
    heartbeat: heartbeatDuty,
    windows: windowsDuty,
    geofence: geofenceDuty,
    support: supportDuty,
    weather: weatherDuty,
    insights: insightsDuty,
    upkeep: upkeepDuty,
  };
}

export function dueDuties(
  { home, now }: HomeChange,
  kind: 'foreground' | 'background',
): DutyName[] {
  const all = duties();
  return (Object.keys(all) as DutyName[])
    .filter((name) => (home.deadlines[name] ?? Infinity) <= now)
    .filter((name) => Boolean(all[name].background) === (kind === 'background'));
}

export async function settleDuty(change: HomeChange, name: DutyName): Promise<void> {
  const { planIsAwaited } = change;
  change.setDeadline(name, null);
  const next = await duties()[name].settle(change);
  // A deadline that is already due again would spin the ticker.
  if (next !== null) change.wake(name, Math.max(next, change.now + 1));
  // What falls due is nobody's change: the station's plan foresaw it.
  change.planIsAwaited = planIsAwaited;
}
