import { isDeepStrictEqual } from 'node:util';
import { timeline } from '@roomtide/core/schedule';
import {
  nextColdLeadChange,
  nextReplanAt,
  outlookAt,
  planEarlyStart,
} from '@roomtide/core/thermal';
import { DAY } from '@roomtide/core/time';
import type { HomeChange } from '../../foundation/home-change';
import { roomFacts } from '../../foundation/room-facts';
import { loadHomeFacts, type HomeFacts } from '../../foundation/snapshot';
import { loadForecast } from './cache';
import { currentState, loadRoomModels } from './room-models';

/** Runs before every plan is built. Returns whether any room's coming targets changed. */
export async function reviseEarlyStarts(
  change: HomeChange,
  homeFacts: HomeFacts,
): Promise<boolean> {
  const { tx, home, now } = change;
  const { predictionEnabled } = home;
  const acting = predictionEnabled && home.systemMode === 'heating';
  const hadStarts =
    home.coldLeadMinutes > 0 || change.rooms.some((room) => room.plannedStarts.length > 0);
  if (!acting && !hadStarts) return false;

  const forecast = acting ? await loadForecast(tx, home.id) : null;
  const outlook = outlookAt(forecast, now);
  const learners = change.rooms.filter(({ warmOnTime }) => warmOnTime && outlook);
  const models = await loadRoomModels(tx, learners, 'heating');
  // All rooms share the cold lead, and each needs the old one to know whether its start has begun.
  const before = change.rooms.map((room) => ({ room, facts: roomFacts(homeFacts, room) }));

  let changed = false;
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
    if (isDeepStrictEqual(earlyStart, facts.earlyStart)) continue;

    const { planned, ...coldLead } = earlyStart;
    change.updateHome(coldLead);
    change.updateRoom(room, { plannedStarts: planned });
    const revised = timeline({ ...facts, earlyStart }, now, now + DAY);
    if (isDeepStrictEqual(revised, timeline(facts, now, now + DAY))) continue;
    change.announceRoom(room);
    changed = true;
  }

  if (forecast && outlook) change.wake('weather', nextColdLeadChange(forecast, now));
  if (changed) change.announce('weather');
  return changed;
}

/** Revises the early starts, and troubles the station only if a target moves. */
export async function keepEarlyStartsCurrent(change: HomeChange): Promise<void> {
  if (!change.home.predictionEnabled) return;
  const facts = await loadHomeFacts(change.tx, change.home);
  if (await reviseEarlyStarts(change, facts)) change.renewPlan();
}
