import { expect, test } from 'vitest';
import { sortingSchema } from '../contract';
import { deviceName } from './device-name';
import { proposeSorting } from './propose';

let serial = 0x4f00;

function found(kind, name, more = {}) {
  const id = more.id ?? `0x00158d000123${(serial++).toString(16)}`;
  const described = { id, kind, vendor: 'Aqara', model: 'E1', name: name ?? id };
  const abilities = ['relay', 'contact'].includes(kind) ? [] : ['temperature'];
  const unplaced = { channel: null, roomId: null, role: null, membership: 'joined' };
  return { ...described, name: deviceName(described), abilities, ...unplaced, ...more };
}

/** The proposal with names in place of ids. */
function propose(devices, rooms = []) {
  const nameOf = (id) => devices.find((device) => device.id === id)?.name ?? null;
  const proposal = sortingSchema.parse(proposeSorting(devices, rooms));
  return {
    rooms: Object.fromEntries(
      proposal.rooms.map((room) => [room.name, room.deviceIds.map(nameOf)]),
    ),
    icons: proposal.rooms.map(({ icon }) => icon),
    unused: proposal.unusedIds.map(nameOf),
    boiler: nameOf(proposal.boilerId),
    outdoor: nameOf(proposal.outdoorId),
  };
}

test('a room is recognised however its devices spell it', () => {
  const names = ['Living room/radiator left', 'living_room_trv_2', 'LivingRoomTRV3', 'TRV Living'];
  expect(propose(names.map((name) => found('valve', name)))).toMatchObject({
    rooms: { 'Living room': names },
    icons: ['living'],
  });
});

test.each([
  ['bedroom 2 valve 1', 'Bedroom 2', 'bedroom'],
  ['Bedroom2_TRV', 'Bedroom 2', 'bedroom'],
  ['Anna’s room radiator', 'Anna’s room', 'other'],
  ['First floor bathroom towel rail', 'First floor bathroom', 'bathroom'],
  ['Heizkörper Küche', 'Küche', 'kitchen'],
  ['Aqara E1 in the study', 'Study', 'office'],
  ['Orangery valve', 'Orangery', 'other'],
  ['Спальня TRV', 'Спальня', 'other'],
])('the valve "%s" is in "%s"', (name, room, icon) => {
  expect(propose([found('valve', name)])).toMatchObject({
    rooms: { [room]: [name] },
    icons: [icon],
  });
});

test('what is not there for the climate stays out of its room', () => {
  const { rooms, unused } = propose([
    found('sensor', 'Kitchen sensor'),
    found('relay', 'Kitchen floor'),
    found('contact', 'Kitchen window'),
    found('relay', 'Kitchen plug'),
    found('relay', 'Kitchen'),
    found('relay', 'Kitchen floor lamp'),
    found('relay', 'First floor hall switch'),
    found('sensor', 'Kitchen fridge'),
    found('contact', 'Kitchen door'),
    found('unusable', 'Kitchen radiator'),
    found('contact', 'Attic window'),
  ]);
  expect(rooms).toEqual({ Kitchen: ['Kitchen floor', 'Kitchen sensor', 'Kitchen window'] });
  expect(unused).toEqual(['Kitchen floor lamp', 'Kitchen fridge']);
});

test('nothing is guessed from an address or the number of an output', () => {
  const devices = [
    found('valve'),
    found('sensor'),
    found('relay', 'Manifold l3', { id: '0x00124b0001a2b3c4:l3' }),
  ];
  expect(devices[0].name).toMatch(/^Aqara valve 4F[\dA-F]{2}$/);
  expect(devices[2].name).toBe('Manifold output 3');
  expect(propose(devices).rooms).toEqual({});
});

test('the boiler and the outdoor sensor are proposed only where one device can be meant', () => {
  const devices = [
    found('relay', 'Boiler'),
    found('relay', 'Boiler room light'),
    found('relay', 'Boiler hot water'),
    found('sensor', 'Boiler flow'),
    found('sensor', 'Garden'),
    found('sensor', 'Garden room'),
  ];
  expect(propose(devices)).toMatchObject({
    boiler: 'Boiler',
    outdoor: 'Garden',
    rooms: { 'Garden room': ['Garden room'] },
  });
  expect(propose([...devices, found('relay', 'Heat pump')]).boiler).toBeNull();
  expect(propose([...devices, found('relay', 'Gas', { role: 'boiler' })]).boiler).toBeNull();
});

test('a new device follows its namesakes into a room that has another name', () => {
  const id = '00000000-0000-4000-8000-000000000001';
  const devices = [
    found('valve', 'Lounge valve', { channel: 1, roomId: id }),
    found('sensor', 'lounge_climate'),
    found('sensor', 'Lounge thermometer', { role: 'unused' }),
  ];
  const { rooms } = propose(devices, [{ id, name: 'Front room', named: true, icon: 'living' }]);
  expect(rooms).toEqual({ 'Front room': ['lounge_climate'] });
});

test('a proposal stays within 12 rooms and 64 devices', () => {
  const devices = Array.from({ length: 100 }, (_, n) =>
    found('valve', `Flat ${n % 14} valve ${n}`),
  );
  const { rooms } = propose([...devices, found('relay', 'Boiler')]);
  expect(Object.keys(rooms)).toHaveLength(12);
  expect(Object.values(rooms).flat()).toHaveLength(63);
});
