import type { RoomSample } from '@roomtide/core/contract';
import { roundTo } from '@roomtide/core/rounding';
import type { HomeChange } from '../../foundation/home-change';
import type { RoomLive, RoomRow } from '../../models/rooms';

/** Takes a fresh sample as the room's state. */
export function updateLiveState(change: HomeChange, room: RoomRow, sample: RoomSample): void {
  const before = sample.noSensor ? null : room.live;
  const live: RoomLive = {
    temp: sample.temp === null ? (before?.temp ?? null) : roundTo(sample.temp, 1),
    humidity: sample.humidity === null ? (before?.humidity ?? null) : Math.round(sample.humidity),
    measuredAt: sample.temp === null ? (before?.measuredAt ?? null) : sample.measuredAt,
    sensorLost: sample.sensorLost,
    batteryLow: sample.batteryLow,
    noSensor: sample.noSensor,
    noValve: sample.noValve,
    state: sample.state,
    estimated: sample.estimated,
    restraint: sample.restraint,
    target: sample.target,
    reason: sample.reason,
  };
  change.updateRoom(room, { live });
}
