import type { readingRoutes } from '@roomtide/core/contract';
import { exportReadings } from '../services/statistics/csv-export';
import { readHistory } from '../services/statistics/history';
import type { Handlers } from './handler';

export const readingHandlers: Handlers<typeof readingRoutes> = {
  getReadings: (context, { homeId, params, query }) =>
    readHistory(context, { homeId, roomId: params.id }, query),
  exportReadings: (context, { homeId, query }) => exportReadings(context, homeId, query),
};
