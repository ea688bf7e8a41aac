import { z } from 'zod';
import { dateTimeSchema, idSchema, instantSchema, systemModeSchema } from './fields';
import { defineRoutes } from './route';

const thermalStateSchema = z.object({
  at: instantSchema,
  temp: z.number(),
  /** Share of its rated power that the radiator or floor is giving off. */
  output: z.number(),
  /** The air temperature as the radiator or floor has followed it. */
  emitterTemp: z.number(),
  /** Walls and furniture. */
  massTemp: z.number(),
});
export type ThermalState = z.infer<typeof thermalStateSchema>;

/**
 * How one room warms and cools. In °C per hour:
 * `power·output + loss·(outdoor − temp) + massCoupling·(massTemp − temp)
 *  + emitterCoupling·(emitterTemp − temp) + gains`.
 */
export const thermalModelSchema = z.object({
  systemMode: systemModeSchema,
  /** Negative in cooling. */
  power: z.number(),
  loss: z.number(),
  massCoupling: z.number(),
  massHours: z.number(),
  emitterCoupling: z.number(),
  /** Minutes for a radiator, hours for a floor. */
  emitterHours: z.number(),
  /** Sun, people and appliances, for equal parts of the UTC day. */
  gains: z.array(z.number()),
  /** Where the room stood at the end of the readings that were fitted. */
  state: thermalStateSchema,
  usableHours: z.number(),
  /** Three in four of its 3-hour forecasts came closer than this, in °C. */
  error: z.number(),
  /** Whether plans and estimates may rest on it. */
  good: z.boolean(),
});
export type ThermalModel = z.infer<typeof thermalModelSchema>;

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
    summary: 'The forecast and how early each room starts heating',
    response: predictionSchema,
  },
  setPrediction: {
    method: 'put',
    path: '/homes/:id/prediction',
    access: 'owner',
    summary: 'Turn early starts on or off',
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
