import type { costRoutes } from '@roomtide/core/contract';
import { changeHome } from '../foundation/run-change';
import { changeCostSettings, setEnergyUse, setRoomSizes } from '../services/insights/cost-settings';
import { costsView } from '../services/insights/costs-view';
import {
  addMeterReading,
  correctMeterReading,
  deleteMeterReading,
} from '../services/insights/meter-readings';
import { done, type Handlers } from './handler';

export const costHandlers: Handlers<typeof costRoutes> = {
  getCosts: (context, { homeId, query }) => costsView(context, homeId, query.season),
  changeCostSettings: (context, { homeId, body }) =>
    done(changeHome(context, homeId, (change) => changeCostSettings(change, body))),
  setEnergyUse: (context, { homeId, body }) =>
    done(changeHome(context, homeId, (change) => setEnergyUse(change, body))),
  setRoomSizes: (context, { homeId, body }) =>
    done(changeHome(context, homeId, (change) => setRoomSizes(change, body.rooms))),
  addMeterReading: (context, { homeId, body }) => addMeterReading(context, homeId, body),
  correctMeterReading: (context, { homeId, params, body }) =>
    done(correctMeterReading(context, { homeId, id: params.readingId }, body)),
  deleteMeterReading: (context, { homeId, params }) =>
    done(changeHome(context, homeId, (change) => deleteMeterReading(change, params.readingId))),
};
