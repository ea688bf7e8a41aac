import type { RoomSample } from '@roomtide/core/contract';
import { roundTo } from '@roomtide/core/rounding';
import { eq } from 'drizzle-orm';
import type { HomeChange } from '../../foundation/home-change';
import { roomName } from '../../foundation/room-name';
import { channels, type RoomLive, type RoomRow } from '../../models/rooms';
import { notify } from '../notifications/notify';

async function raiseDeviceAlerts(change: HomeChange, room: RoomRow, live: RoomLive): Promise<void> {
  const name = roomName(room);
  const justLost = live.sensorLost && !room.live?.sensorLost;
  if (justLost && (await change.tx.$count(channels, eq(channels.roomId, room.id))) > 0) {
    const meanwhile =
      change.home.systemMode === 'heating' ? 'The room is heated gently' : 'Cooling is paused';
    await notify(change, {
      type: 'roomOffline',
      roomId: room.id,
      title: `${name} is offline`,
      body: `Its sensor has stopped answering. ${meanwhile} until it is back. Check its battery.`,
    });
  }
  if (live.batteryLow && !room.live?.batteryLow) {
    await notify(change, {
      type: 'lowBattery',
      roomId: room.id,
      title: `Low battery in ${name}`,
      body: 'A device in this room needs a new battery soon.',
    });
  }
}

/** Takes a fresh sample as the room's state. */
export async function updateLiveState(
  change: HomeChange,
  room: RoomRow,
  sample: RoomSample,
): Promise<void> {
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
  await raiseDeviceAlerts(change, room, live);
  change.updateRoom(room, { live });
}
