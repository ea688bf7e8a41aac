import type { ActiveState, SystemMode } from '@roomtide/core/contract';
import type { StationCredentials } from '@roomtide/server';
import type { SavedDevice, SimulatedDevice } from '../devices';
import { Accepted } from '../devices/accepted';
import { gasUsed, itemAt, type BuiltRoom, type EmitterKind, type WindowPosition } from '../house';
import { findClaimedHome } from '../world/claimed-home';
import type { House, RoomControls } from '../world/house';
import type { World } from '../world/world';
import { conditionOf, conditionsFor, type Condition } from './conditions';

export interface DeviceView extends Pick<SavedDevice, 'address' | 'name' | 'network'> {
  /** The vendor and the model. */
  product: string;
  condition: Condition;
  /** Those that it can be put in, with their labels. */
  conditions: [Condition, string][];
  hasSettings: boolean;
}

export interface RoomView extends Pick<RoomControls, 'jammed'> {
  name: string;
  airTemp: number;
  emitters: { kind: EmitterKind; output: number; hasHead: boolean }[];
  /** `open` is an open valve with no water running. */
  flow: ActiveState | 'open';
  dial: { onWall: boolean; setpoint: number; step: number; locked: boolean } | null;
  window: WindowPosition;
  devices: DeviceView[];
}

export interface PlantView {
  season: SystemMode;
  running: boolean;
  starts: number;
  gasKwh: number;
  /** Those that are in no room. */
  devices: DeviceView[];
}

export interface HouseView extends Omit<StationCredentials, 'secret'> {
  /** Null while the station is unclaimed. */
  homeName: string | null;
  unplugged: boolean;
  rooms: RoomView[];
  plant: PlantView;
}

function describeDevice(device: SimulatedDevice): DeviceView {
  const { address, name, network } = device.saved;
  const { vendor, model } = Accepted.by(device.model.model).listing.definition;
  return {
    address,
    name,
    network,
    product: `${vendor} ${model}`,
    condition: conditionOf(device),
    conditions: conditionsFor(device),
    hasSettings: !device.model.sleeps,
  };
}

function describeRoom(house: House, room: BuiltRoom): RoomView {
  const { design, state, devices, dial, valve } = house.room(room.design.name);
  const { at, plant } = house.installation.building.state;
  return {
    name: design.name,
    airTemp: state.air,
    emitters: design.parameters.emitters.map(({ kind, valve: head }, index) => ({
      kind,
      output: itemAt(state.outputs, index),
      hasHead: head !== null,
    })),
    flow: valve === 'idle' || plant.running ? valve : 'open',
    dial: dial
      ? {
          onWall: dial.saved.fitting.kind === 'thermostat',
          setpoint: dial.setpoint,
          step: dial.range.step,
          locked: dial.isLocked,
        }
      : null,
    window: room.activityAt(at).window,
    jammed: state.jammed,
    devices: devices.map(describeDevice),
  };
}

export async function describeHouse({ db }: World, house: House): Promise<HouseView> {
  const home = await findClaimedHome(db, house.saved);
  const { secret, ...label } = house.label;
  const { building, devices } = house.installation;
  const { season, running, starts, used } = building.state.plant;
  const inNoRoom = devices.filter(({ saved }) => !('room' in saved.fitting));
  return {
    ...label,
    homeName: home?.name ?? null,
    unplugged: house.saved.unplugged,
    rooms: building.rooms.map((room) => describeRoom(house, room)),
    plant: {
      season,
      running,
      starts,
      gasKwh: gasUsed(used),
      devices: inNoRoom.map(describeDevice),
    },
  };
}
