import type { HomeRules } from '../../foundation/context';
import { geofenceDuty } from '../geofence/pause';
import { insightsDuty } from '../insights/duty';
import { modesDuty } from '../modes/duty';
import { recutDuty } from '../readings/recut';
import { commandsDuty } from '../rooms/commands';
import { holdsDuty } from '../rooms/holds';
import { deliveryDuty } from '../stations/delivery';
import { heartbeatDuty } from '../stations/heartbeat';
import { issuePlan } from '../stations/plans';
import { supportDuty } from '../support/end-grants';
import { weatherDuty } from '../weather/duty';
import { windowsDuty } from '../windows/duty';
import { upkeepDuty } from './upkeep';

export const HOME_RULES: HomeRules = {
  issuePlan,
  duties: {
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
    recut: recutDuty,
  },
};
