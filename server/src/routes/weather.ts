import type { weatherRoutes } from '@roomtide/core/contract';
import { changeHome } from '../foundation/run-change';
import { keepEarlyStartsCurrent } from '../services/weather/early-starts';
import { loadForecastView, loadPrediction } from '../services/weather/prediction-view';
import type { Handlers } from './handler';

export const weatherHandlers: Handlers<typeof weatherRoutes> = {
  getWeather: (context, { homeId }) => loadForecastView(context, homeId),
  getPrediction: (context, { homeId }) => loadPrediction(context, homeId),
  async setPrediction(context, { homeId, body }) {
    await changeHome(context, homeId, (change) => {
      change.updateHome({ predictionEnabled: body.enabled });
    });
    return loadPrediction(context, homeId);
  },
  async setWarmOnTime(context, { homeId, params, body }) {
    await changeHome(context, homeId, (change) => {
      change.updateRoom(change.room(params.id), { warmOnTime: body.enabled });
      return keepEarlyStartsCurrent(change);
    });
    return loadPrediction(context, homeId);
  },
};
