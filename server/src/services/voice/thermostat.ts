import { LIMITS, type RoomFacts } from '@roomtide/core/contract';
import { clampTarget, roundTarget, unpausedTarget } from '@roomtide/core/schedule';
import { z } from 'zod';
import type { Context } from '../../foundation/context';
import { roomFacts } from '../../foundation/room-facts';
import { type HomeSnapshot, requireSnapshot, roomIn } from '../../foundation/snapshot';
import type { TargetChange } from '../../models/rooms';
import { sendCommand } from '../rooms/command-room';
import { targetChange } from '../rooms/holds';
import { roomView } from '../rooms/room-view';
import { type VoiceDevice, DeviceError, failure } from './device';
import type { Speaker } from './links';

const MODE_NAMES = { heating: 'heat', cooling: 'cool', idle: 'none' } as const;

const commandSchema = z.discriminatedUnion('command', [
  z.object({
    command: z.literal('action.devices.commands.ThermostatTemperatureSetpoint'),
    params: z.object({ thermostatTemperatureSetpoint: z.number() }),
  }),
  z.object({
    command: z.literal('action.devices.commands.TemperatureRelative'),
    params: z.union([
      z.object({ thermostatTemperatureRelativeDegree: z.number() }),
      /** From "a little" at 1 to "a lot" at 5. */
      z.object({ thermostatTemperatureRelativeWeight: z.int().min(-5).max(5) }),
    ]),
  }),
  z.object({
    command: z.literal('action.devices.commands.ThermostatSetMode'),
    params: z.object({ thermostatMode: z.string() }),
  }),
]);

function nudgedTarget(facts: RoomFacts, now: number, degrees: number): number {
  const target = unpausedTarget(facts, now);
  if (target === null) throw new DeviceError('inOffMode');
  if (degrees === 0) throw new DeviceError('valueOutOfRange');
  const step = Math.sign(degrees) * Math.max(roundTarget(Math.abs(degrees)), LIMITS.targetStep);
  const nudged = clampTarget(target + step, facts);
  if (nudged === target) throw new DeviceError(degrees > 0 ? 'alreadyAtMax' : 'alreadyAtMin');
  return nudged;
}

/** Nothing without a current temperature, which the published states require. */
function statesOf(snapshot: HomeSnapshot, roomId: string, now: number): object | undefined {
  const row = roomIn(snapshot, roomId);
  const room = roomView(snapshot, row, now);
  if (!room.online || room.currentTemp === null) return undefined;
  // Not an open window's frost floor, from which an assistant would count "warmer".
  const target = unpausedTarget(roomFacts(snapshot, row), now);
  const off = target === null || room.why.reason === 'off';
  return {
    thermostatMode: off ? 'off' : MODE_NAMES[snapshot.home.systemMode],
    activeThermostatMode: MODE_NAMES[room.activeState],
    thermostatTemperatureSetpoint: target ?? room.maxTarget,
    thermostatTemperatureAmbient: room.currentTemp,
    thermostatHumidityAmbient: room.humidity ?? undefined,
    exceptionCode: room.why.reason === 'window' ? 'deviceOpen' : undefined,
  };
}

/** `answerBy` is on the clock of `performance.now()`. What is unconfirmed by then is withdrawn. */
export function thermostat(
  context: Context,
  { homeId, userId }: Speaker,
  snapshot: HomeSnapshot,
  roomId: string,
  answerBy: number,
): VoiceDevice {
  const { db, clock } = context;
  const { home } = snapshot;
  const room = roomView(snapshot, roomIn(snapshot, roomId), clock.now());

  function send(decide: (facts: RoomFacts, now: number) => TargetChange): Promise<void> {
    const timeoutMs = Math.floor(answerBy - performance.now());
    return sendCommand(context, { homeId, roomId, timeoutMs, decide });
  }

  function setTarget(choose: (facts: RoomFacts, now: number) => number): Promise<void> {
    return send((facts, now) => {
      const target = { targetTemp: choose(facts, now), holdHours: null };
      return targetChange(facts, now, target, { source: 'voice', authorId: userId });
    });
  }

  async function setMode(mode: string): Promise<void> {
    if (mode === 'auto') return send(() => ({ hold: null }));
    // The season and "off" are the installer's. "Heat the kitchen to 22" names the mode it is in.
    const present = room.why.reason === 'off' ? ['off'] : ['on', MODE_NAMES[home.systemMode]];
    if (!present.includes(mode)) throw new DeviceError('actionNotAvailable');
  }

  async function obey({ command, params }: z.infer<typeof commandSchema>): Promise<void> {
    switch (command) {
      case 'action.devices.commands.ThermostatTemperatureSetpoint': {
        const temp = params.thermostatTemperatureSetpoint;
        if (temp < LIMITS.minTarget || temp > LIMITS.maxTarget)
          throw new DeviceError('valueOutOfRange');
        // Someone who says "72 Fahrenheit" is heard here as 22.2.
        return setTarget(() => roundTarget(temp));
      }
      case 'action.devices.commands.TemperatureRelative': {
        const degrees =
          'thermostatTemperatureRelativeDegree' in params
            ? params.thermostatTemperatureRelativeDegree
            : params.thermostatTemperatureRelativeWeight * LIMITS.targetStep;
        return setTarget((facts, now) => nudgedTarget(facts, now, degrees));
      }
      case 'action.devices.commands.ThermostatSetMode':
        return setMode(params.thermostatMode);
    }
  }

  return {
    id: room.id,
    // An assistant keeps this for months, so it holds neither the season nor the room's own limits.
    description: {
      type: 'action.devices.types.THERMOSTAT',
      traits: ['action.devices.traits.TemperatureSetting'],
      name: { name: room.name },
      roomHint: room.name,
      attributes: {
        availableThermostatModes: ['off', 'heat', 'cool', 'auto'],
        thermostatTemperatureUnit: 'C',
        thermostatTemperatureRange: {
          minThresholdCelsius: LIMITS.minTarget,
          maxThresholdCelsius: LIMITS.maxTarget,
        },
      },
    },
    query() {
      if (!home.stationOnline || !room.online) return { online: false, ...failure('offline') };
      const states = statesOf(snapshot, roomId, clock.now());
      if (!states) return { online: true, ...failure('deviceNotReady') };
      return { online: true, status: 'SUCCESS', ...states };
    },
    async execute(execution) {
      const command = commandSchema.safeParse(execution).data;
      if (!command) throw new DeviceError('functionNotSupported');
      if (!home.stationOnline) throw new DeviceError('offline');
      await obey(command);
      const states = statesOf(await requireSnapshot(db, homeId), roomId, clock.now());
      return { status: 'SUCCESS', states: states && { online: true, ...states } };
    },
  };
}
