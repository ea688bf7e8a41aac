import type { Plan } from '@roomtide/core/contract';
import { suitsRole } from '@roomtide/core/layout';
import type { HomeChange } from '../../foundation/home-change';
import { addRoom } from './add-room';
import { placeDevices } from './place';
import { type KnownDevice, loadAllDevices, updateDevices } from './store';

/**
 * A station whose home was deleted goes on heating its rooms. Its next home starts with those,
 * unnamed, so that whoever moves in has a warm house and no manifold to puzzle out.
 */
export async function inheritLayout(
  change: HomeChange,
  { rooms, layout = [] }: Plan,
): Promise<void> {
  const usable = (await loadAllDevices(change)).filter(({ kind }) => kind !== 'unusable');
  const at = (places: unknown[]): KnownDevice[] =>
    usable.filter((device) =>
      layout.some(({ id, place }) => id === device.id && places.includes(place)),
    );

  for (const { channels, emitter, humidityLimit } of rooms) {
    if (at(channels).length === 0) continue;
    const room = await addRoom(change, {});
    change.updateRoom(room, { emitter, humidityLimit });
    await placeDevices(change, at(channels), { roomId: room.id, role: null });
  }
  for (const role of ['boiler', 'outdoor'] as const) {
    const holders = at([role]).filter((device) => suitsRole(device, role));
    await placeDevices(change, holders, { roomId: null, role });
  }
  for (const { id, offset = 0, normallyOpen = false, dialOnly = null } of layout) {
    const device = usable.find((one) => one.id === id);
    if (device) await updateDevices(change, [device], { offset, normallyOpen, dialOnly });
  }
}
