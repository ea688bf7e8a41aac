import type { Plan } from '@roomtide/core/contract';
import type { RoomModel } from '@roomtide/core/room-model';
import { needsModel, nextReplanAt, planEarlyStart, type Forecast } from '@roomtide/core/thermal';
import type { HomeChange } from '../../foundation/home-change';
import { roomFacts } from '../../foundation/room-facts';
import { loadHomeFacts, type HomeFacts } from '../../foundation/snapshot';
import type { RoomRow } from '../../models/rooms';
import { loadForecast } from './cache';
import { catchUpOnRooms } from './room-models';

/** The plan that such a change issues has no reason to ask for another look. */
const consulted = new WeakSet<HomeChange>();

function learners({ rooms, now }: HomeChange, homeFacts: HomeFacts): RoomRow[] {
  return rooms.filter((room) =>
    needsModel({ facts: roomFacts(homeFacts, room), now, warmOnTime: room.warmOnTime }),
  );
}

function revise(
  change: HomeChange,
  homeFacts: HomeFacts,
  forecast: Forecast | null,
  models?: Map<string, RoomModel>,
): void {
  const { home, now } = change;
  const { predictionEnabled } = home;
  // All rooms share the cold lead, and each needs the old one to know whether its start has begun.
  const before = change.rooms.map((room) => ({ room, facts: roomFacts(homeFacts, room) }));
  for (const { room, facts } of before) {
    const model = models?.get(room.id) ?? null;
    const inputs = { facts, now, predictionEnabled, warmOnTime: room.warmOnTime, forecast, model };
    const earlyStart = planEarlyStart(inputs);
    const { planned, coldLeadMinutes, coldLeadUntil } = earlyStart;
    change.updateHome({ coldLeadMinutes, coldLeadUntil: coldLeadUntil || null });
    change.updateRoom(room, { plannedStarts: planned });
    const againAt = nextReplanAt(inputs, earlyStart);
    if (againAt < Infinity) change.wake('weather', againAt);
  }
}

/**
 * Runs before every plan is built, and returns the forecast for it. Learned starts stay as they are
 * until the next tick, so that nobody who sets a target waits for rooms to be simulated.
 */
export async function reviseEarlyStarts(
  change: HomeChange,
  homeFacts: HomeFacts,
): Promise<Plan['outlook']> {
  const forecast = change.home.lat === null ? null : await loadForecast(change.tx, change.home.id);
  if (!consulted.has(change)) {
    revise(change, homeFacts, forecast);
    if (learners(change, homeFacts).length > 0) change.wake('weather', change.now);
  }
  return forecast?.hourly;
}

/** Plans every early start afresh, from the rooms as they now are. */
export async function keepEarlyStartsCurrent(change: HomeChange): Promise<void> {
  const { tx, home } = change;
  const facts = await loadHomeFacts(tx, home);
  const models = await catchUpOnRooms(change, learners(change, facts));
  revise(change, facts, await loadForecast(tx, home.id), models);
  consulted.add(change);
}
