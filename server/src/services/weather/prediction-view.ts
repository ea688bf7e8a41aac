import {
  WEATHER_UNAVAILABLE_MESSAGE,
  type ForecastHour,
  type Prediction,
} from '@roomtide/core/contract';
import { describeWarmUp, isLearned, outlookAt, type OutdoorPoint } from '@roomtide/core/thermal';
import { toIso } from '@roomtide/core/time';
import type { Context } from '../../foundation/context';
import { roomFacts } from '../../foundation/room-facts';
import { requireSnapshot } from '../../foundation/snapshot';
import { Refusal } from '../../refusal';
import { loadForecast, loadWeather } from './cache';
import { loadRoomModels } from './room-models';

function hourView({ at, tempC }: OutdoorPoint): ForecastHour {
  return { time: toIso(at), tempC };
}

export async function loadForecastView(
  { db, clock }: Context,
  homeId: string,
): Promise<ForecastHour[]> {
  const outlook = outlookAt(await loadForecast(db, homeId), clock.now());
  if (!outlook) throw new Refusal(503, 'weather_unavailable', WEATHER_UNAVAILABLE_MESSAGE);
  return outlook.hours.map(hourView);
}

export async function loadPrediction(context: Context, homeId: string): Promise<Prediction> {
  const { db, clock } = context;
  const now = clock.now();
  const [snapshot, cached] = await Promise.all([
    requireSnapshot(db, homeId),
    loadWeather(db, homeId),
  ]);
  const models = await loadRoomModels(db, snapshot.rooms, snapshot.home.systemMode);
  const forecast = cached?.forecast ?? null;
  const outlook = outlookAt(forecast, now);

  function status(): Prediction['status'] {
    if (outlook) return 'ready';
    if (!context.weather) return 'noFeed';
    if (!cached) return 'noLocation';
    return cached.failed ? 'feedDown' : 'fetching';
  }

  return {
    enabled: snapshot.home.predictionEnabled,
    status: status(),
    forecast: forecast &&
      outlook && {
        fetchedAt: toIso(forecast.fetchedAt),
        hours: outlook.hours.map(hourView),
        low: hourView(outlook.low),
        high: hourView(outlook.high),
      },
    leadMinutes: snapshot.home.coldLeadMinutes,
    rooms: snapshot.rooms.map((room) => ({
      roomId: room.id,
      warmOnTime: room.warmOnTime,
      learned: isLearned(models.get(room.id)),
      next: describeWarmUp(roomFacts(snapshot, room), now),
    })),
  };
}
