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
import type { Duty, DutyName } from './duty';
import { upkeepDuty } from './upkeep';

/** In the order they run. A function, since some of these modules import `changeHome` in turn. */
export function allDuties(): [DutyName, Duty][] {
  return [
    ['modes', modesDuty],
    ['holds', holdsDuty],
    ['commands', commandsDuty],
    ['delivery', deliveryDuty],
    ['heartbeat', heartbeatDuty],
    ['windows', windowsDuty],
    ['geofence', geofenceDuty],
    ['support', supportDuty],
    ['weather', weatherDuty],
    ['insights', insightsDuty],
    ['upkeep', upkeepDuty],
  ];
}
