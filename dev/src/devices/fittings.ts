import { deriveSeed, type SimulatedHouse, type ValveMake } from '../house';

/** Indexes into a house's rooms, and into that room's emitters. */
export interface Outlet {
  room: number;
  emitter: number;
}

/** What a device is, and where it has been put. */
export type Fitting =
  /** A head that has been taken off its radiator has no emitter. */
  | { kind: 'valve'; make: ValveMake; room: number; emitter: number | null }
  | { kind: 'thermostat' | 'sensor' | 'contact'; room: number }
  | { kind: 'manifold'; outlets: Outlet[] }
  | { kind: 'boiler' | 'outdoor' | 'plug' | 'lamp' };

export const MANIFOLD_OUTPUTS = ['l1', 'l2', 'l3', 'l4'];

export interface Fitted {
  address: string;
  /** As Zigbee2MQTT has it. */
  name: string;
  fitting: Fitting;
}

export function addressOf(houseSeed: number, index: number): string {
  return `0x00124b00${deriveSeed(houseSeed, 1000 + index)
    .toString(16)
    .padStart(8, '0')}`;
}

/** The devices that a house's description calls for. */
export function fittingsOf({ seed, rooms, plant }: SimulatedHouse): Fitted[] {
  const named: [name: string, fitting: Fitting][] = [];
  const outlets: Outlet[] = [];
  for (const [room, { name, wallUnit, hasContact, parameters }] of rooms.entries()) {
    if (wallUnit) named.push([`${name} ${wallUnit}`, { kind: wallUnit, room }]);
    if (hasContact) named.push([`${name} window`, { kind: 'contact', room }]);
    for (const [emitter, { valve }] of parameters.emitters.entries()) {
      if (valve) named.push([`${name} valve`, { kind: 'valve', make: valve.make, room, emitter }]);
      else outlets.push({ room, emitter });
    }
  }
  while (outlets.length > 0) {
    named.push([
      'Manifold',
      { kind: 'manifold', outlets: outlets.splice(0, MANIFOLD_OUTPUTS.length) },
    ]);
  }
  if (plant.hasRelay) named.push(['Boiler', { kind: 'boiler' }]);
  named.push(['Outdoor sensor', { kind: 'outdoor' }]);

  return named.map(([name, fitting], index) => {
    const namesakes = named.slice(0, index).filter(([other]) => other === name).length;
    return {
      address: addressOf(seed, index),
      name: namesakes > 0 ? `${name} ${namesakes + 1}` : name,
      fitting,
    };
  });
}

/** Where each device really is, by the id that the station gives it: a room's index, or its role. */
export function placesOf(devices: Fitted[]): Map<string, number | 'boiler' | 'outdoor'> {
  const places = new Map<string, number | 'boiler' | 'outdoor'>();
  for (const { address, fitting } of devices) {
    if ('room' in fitting) places.set(address, fitting.room);
    else if (fitting.kind === 'boiler' || fitting.kind === 'outdoor')
      places.set(address, fitting.kind);
    else if (fitting.kind === 'manifold') {
      fitting.outlets.forEach(({ room }, index) =>
        places.set(`${address}:${MANIFOLD_OUTPUTS[index]}`, room),
      );
    }
  }
  return places;
}
