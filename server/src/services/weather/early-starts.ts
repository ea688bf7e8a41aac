import {
  nextColdLeadChange,
  nextReplanAt,
  outlookAt,
  planEarlyStart,
} from '@roomtide/core/thermal';
import type { HomeChange } from '../../foundation/home-change';
import { roomFacts } from '../../foundation/room-facts';
import { loadHomeFacts, type HomeFacts } from '../../foundation/snapshot';
import { loadForecast } from './cache';
import { currentState, loadRoomModels } from './room-models';

/** Runs before every plan is built. */
export async function reviseEarlyStarts(change: HomeChange, homeFacts: HomeFacts): Promise<void> {
  const { tx, home, now } = change;
  const { predictionEnabled } = home;
  const acting = predictionEnabled && home.systemMode === 'heating';
  const hadStarts =
    home.coldLeadMinutes > 0 || change.rooms.some((room) => room.plannedStarts.length > 0);
  if (!acting && !hadStarts) return;

  const forecast = acting ? await loadForecast(tx, home.id) : null;
  const outlook = outlookAt(forecast, now);
  const learners = change.rooms.filter(({ warmOnTime }) => warmOnTime && outlook);
  const models = await loadRoomModels(tx, learners, 'heating');
  // All rooms share the cold lead, and each needs the old one to know whether its start has begun.
  const before = change.rooms.map((room) => ({ room, facts: roomFacts(homeFacts, room) }));

  for (const { room, facts } of before) {
    const model = models.get(room.id);
    const learned = model ? { model, state: await currentState(change, room.id, model) } : null;
    const { warmOnTime } = room;
    const earlyStart = planEarlyStart({
      facts,
      now,
      predictionEnabled,
      warmOnTime,
      outlook,
      learned,
    });
    if (outlook) change.wake('weather', nextReplanAt(earlyStart, now));
    const { planned, ...coldLead } = earlyStart;
    change.updateHome(coldLead);
    change.updateRoom(room, { plannedStarts: planned });
  }

  if (forecast && outlook) change.wake('weather', nextColdLeadChange(forecast, now));
}

export async function keepEarlyStartsCurrent(change: HomeChange): Promise<void> {
  if (!change.home.predictionEnabled) return;
  const facts = await loadHomeFacts(change.tx, change.home);
  await reviseEarlyStarts(change, facts);
}
