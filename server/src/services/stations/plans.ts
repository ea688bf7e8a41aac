import type { RoomPlan, RoomProgram } from '@roomtide/core/contract';
import { roomProgram } from '@roomtide/core/schedule';
import { SECOND } from '@roomtide/core/time';
import type { HomeChange } from '../../foundation/home-change';
import { roomFacts } from '../../foundation/room-facts';
import { loadHomeFacts } from '../../foundation/snapshot';
import type { RoomRow } from '../../models/rooms';
import { loadChannels } from '../devices/channels';
import { planLayout } from '../devices/plan-layout';
import { roomsWithCommands } from '../rooms/commands';
import { reviseEarlyStarts } from '../weather/early-starts';
import { awaitDelivery } from './delivery';
import { storePlan } from './plan-store';

/** For the plan that commits a command to arrive, where that was confirmed at its last moment. */
const COMMIT_TIME = 10 * SECOND;

export async function issuePlan(change: HomeChange): Promise<void> {
  const { tx, home, station, now, planIsAwaited } = change;
  const facts = await loadHomeFacts(tx, home);
  const outlook = await reviseEarlyStarts(change, facts);
  const assigned = await loadChannels(tx, home.id);
  const commanded = await roomsWithCommands(change);
  const programOf = (room: RoomRow): RoomProgram => roomProgram(roomFacts(facts, room), now);
  const rooms = change.rooms.map((room): RoomPlan => {
    const pending = commanded.get(room.id);
    return {
      roomId: room.id,
      channels: assigned.filter(({ roomId }) => roomId === room.id).map(({ number }) => number),
      ...room.limits[home.systemMode],
      emitter: room.emitter,
      childLock: room.childLock ?? undefined,
      humidityLimit: room.humidityLimit,
      window: { sensitivity: room.windowSensitivity, tap: room.watch?.window.tap ?? null },
      ...programOf(pending?.room ?? room),
      unlessCommitted: pending && { ...programOf(room), at: pending.deadline + COMMIT_TIME },
    };
  });
  const { version, protocol } = await storePlan(tx, station, {
    systemMode: home.systemMode,
    rooms,
    outlook,
    ...(await planLayout(change)),
  });
  change.updateStation({ planVersion: version });
  change.updateHome({ stationOutdated: station.protocol < protocol });
  change.signal({ kind: 'plan', serial: station.serial });
  if (planIsAwaited) awaitDelivery(change);
}
