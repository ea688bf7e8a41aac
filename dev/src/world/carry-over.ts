import type { ChannelSettings } from '@roomtide/station/settings';
import { MANIFOLD_OUTPUTS, newInstallation, type Fitted } from '../devices';
import {
  CEILING_HEIGHT,
  houseOf,
  type Emitter,
  type RoomParameters,
  type SimulatedRoom,
} from '../house';
import type { SavedHouse } from './house';

/** A house as Roomtide 1.0 saved it: separate rooms, each with a wall unit and a relay. */
export interface EarlierHouse extends Pick<SavedHouse, 'label' | 'files' | 'unplugged'> {
  rooms: {
    at: number;
    fitted: Omit<SimulatedRoom, 'area' | 'sensorStep' | 'parameters'> & {
      parameters: Omit<RoomParameters, 'emitters'> &
        Pick<Emitter, 'heatingPower' | 'coolingPower'> & {
          emitter: Emitter['kind'];
          emitterLag: number;
        };
    };
  }[];
}

function roomOf({ fitted }: EarlierHouse['rooms'][number]): SimulatedRoom {
  const { emitter, emitterLag, heatingPower, coolingPower, ...parameters } = fitted.parameters;
  const emitters = [{ kind: emitter, lag: emitterLag, heatingPower, coolingPower, valve: null }];
  const area = parameters.volume / CEILING_HEIGHT;
  return { ...fitted, area, sensorStep: 0.1, parameters: { ...parameters, emitters } };
}

/** Each room has two channels: its wall unit, then its relay. */
function channelsOf({ name: device, fitting }: Fitted): ChannelSettings[] {
  if (fitting.kind === 'manifold') {
    return fitting.outlets.map(({ room }, output) => ({
      device,
      number: 2 * room + 2,
      room: room + 1,
      kind: 'relay',
      property: `state_${MANIFOLD_OUTPUTS[output]}`,
      normallyOpen: false,
    }));
  }
  if (fitting.kind !== 'sensor' && fitting.kind !== 'thermostat') return [];
  const wiring = { device, number: 2 * fitting.room + 1, room: fitting.room + 1 };
  return fitting.kind === 'sensor'
    ? [{ ...wiring, kind: 'sensor' }]
    : [{ ...wiring, kind: 'thermostat', property: 'occupied_heating_setpoint', step: 0.5 }];
}

/** Gives it Zigbee devices and the settings file that names them, so it upgrades as a real one does. */
export function carryOver({ rooms, ...station }: EarlierHouse, index: number): SavedHouse {
  const house = houseOf(index + 1, rooms.map(roomOf));
  house.plant.hasRelay = false;
  const installation = newInstallation(house, Math.min(...rooms.map(({ at }) => at)));
  return { ...station, installation, channels: installation.devices.flatMap(channelsOf) };
}
