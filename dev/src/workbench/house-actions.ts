import { serialSchema } from '@roomtide/core/contract';
import { z } from 'zod';
import type { Fitting } from '../devices';
import { VALVE_MAKES } from '../house';
import type { LiveRoom } from '../world/house';
import { conditionSchema, faultsOf } from './conditions';
import { defineAction } from './define-action';

const inHouse = z.object({ serial: serialSchema });
const inRoom = inHouse.extend({ room: z.string() });
const onDevice = inHouse.extend({ address: z.string() });

const roomControlsSchema = z.object({
  window: z.enum(['closed', 'tilted', 'wide']).nullable(),
  jammed: z.enum(['shut', 'open']).nullable(),
});

const productSchema = z.enum(['sensor', 'thermostat', 'contact', ...VALVE_MAKES]);
export type Product = z.infer<typeof productSchema>;

function fittingOf(product: Product, { index, design }: LiveRoom): Fitting {
  if (product === 'sensor' || product === 'thermostat' || product === 'contact') {
    return { kind: product, room: index };
  }
  const emitter = design.parameters.emitters.findIndex(({ valve }) => valve);
  if (emitter < 0) throw new Error(`${design.name} has no radiator to put a valve on`);
  return { kind: 'valve', make: product, room: index, emitter };
}

export const houseActions = {
  unplugStation: defineAction(
    inHouse.extend({ unplugged: z.boolean() }),
    (world, { serial, unplugged }) => world.house(serial).setUnplugged(unplugged),
  ),
  setRoom: defineAction(
    inRoom.extend({ controls: roomControlsSchema.partial() }),
    (world, { serial, room, controls }) => world.house(serial).setRoom(room, controls),
  ),
  turnDial: defineAction(inRoom.extend({ by: z.number() }), (world, { serial, room, by }) => {
    const house = world.house(serial);
    return house.turnDial(room, (house.room(room).dial?.setpoint ?? 0) + by);
  }),
  addDevice: defineAction(
    inRoom.extend({ product: productSchema }),
    (world, { serial, room, product }) => {
      const house = world.house(serial);
      return house.change((installation) => installation.fit(fittingOf(product, house.room(room))));
    },
  ),
  setCondition: defineAction(
    onDevice.extend({ condition: conditionSchema }),
    (world, { serial, address, condition }) =>
      world.house(serial).setFaults(address, faultsOf(condition)),
  ),
  resetDevice: defineAction(onDevice, (world, { serial, address }) =>
    world.house(serial).change((installation) => installation.factoryReset(address)),
  ),
  pressPairingButton: defineAction(onDevice, (world, { serial, address }) =>
    world.house(serial).change((installation) => installation.pressPairingButton(address)),
  ),
};
