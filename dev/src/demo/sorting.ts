import { sortingSchema, type Sorting } from '@roomtide/core/contract';
import { MANIFOLD_OUTPUTS, placesOf, type SavedInstallation } from '../devices';
import { mainEmitter } from '../house';
import { ICONS } from './houses';

/** What an owner who knows where everything is would choose in set-up. */
export function sortingOf({ house, devices }: SavedInstallation): Sorting {
  const places = [...placesOf(devices)];
  const idsAt = (wanted: number | string): string[] =>
    places.filter(([, place]) => place === wanted).map(([id]) => id);
  return sortingSchema.parse({
    rooms: house.rooms.map((room, index) => ({
      name: room.name,
      icon: ICONS[room.kind],
      deviceIds: idsAt(index),
      emitter: mainEmitter(room),
    })),
    boilerId: idsAt('boiler')[0],
    outdoorId: idsAt('outdoor')[0],
    unusedIds: devices.flatMap(({ address, fitting }) =>
      fitting.kind === 'manifold'
        ? MANIFOLD_OUTPUTS.slice(fitting.outlets.length).map((output) => `${address}:${output}`)
        : [],
    ),
  });
}
