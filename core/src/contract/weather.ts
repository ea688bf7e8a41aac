import { z } from 'zod';
import { dateTimeSchema, idSchema } from './fields';
import { defineRoutes } from './route';

export const WEATHER_UNAVAILABLE_MESSAGE = 'Weather unavailable';

export const forecastHourSchema = z.object({
  time: dateTimeSchema,
  tempC: z.number().min(-90).max(60),
});
export type ForecastHour = z.infer<typeof forecastHourSchema>;

const roomPredictionSchema = z.object({
  roomId: idSchema,
  warmOnTime: z.boolean(),
  /** False is "Still learning": Warm on time then starts with time to spare. */
  learned: z.boolean(),
  /** The next step up to comfort or homecoming within 24 hours, and when the room starts for it. */
  next: z
    .object({
      comfortAt: dateTimeSchema,
      startAt: dateTimeSchema,
      reason: z.enum(['earlyStart', 'warmOnTime']).nullable(),
      /** It can start no sooner, and the room is not expected to make it. */
      late: z.boolean().optional(),
    })
    .nullable(),
});
export type RoomPrediction = z.infer<typeof roomPredictionSchema>;

const predictionSchema = z.object({
  enabled: z.boolean(),
  /** Whether there is a forecast, or why not. */
  status: z.enum(['ready', 'noLocation', 'noFeed', 'fetching', 'feedDown']),
  forecast: z
    .object({
      fetchedAt: dateTimeSchema,
      hours: z.array(forecastHourSchema),
      /** The lowest of the next 12 hours. */
      low: forecastHourSchema,
      high: forecastHourSchema,
    })
    .nullable(),
  /** The cold-weather lead in force: 0, 30 or 60. */
  leadMinutes: z.int(),
  rooms: z.array(roomPredictionSchema),
});
export type Prediction = z.infer<typeof predictionSchema>;

const switchSchema = z.object({ enabled: z.boolean('Choose on or off') });

export const weatherRoutes = defineRoutes({
  getWeather: {
    method: 'get',
    path: '/homes/:id/weather',
    access: 'household',
    summary: 'The hourly forecast for 24 hours, or 503 "Weather unavailable"',
    response: z.array(forecastHourSchema),
  },
  getPrediction: {
    method: 'get',
    path: '/homes/:id/prediction',
    access: 'household',
    summary: 'The forecast and how early each room starts',
    response: predictionSchema,
  },
  setPrediction: {
    method: 'put',
    path: '/homes/:id/prediction',
    access: 'owner',
    summary: 'Turn the early start for frost on or off',
    body: switchSchema,
    response: predictionSchema,
  },
  setWarmOnTime: {
    method: 'put',
    path: '/rooms/:id/warm-on-time',
    access: 'owner',
    summary: "Turn the room's learned early start on or off",
    body: switchSchema,
    response: predictionSchema,
  },
});
