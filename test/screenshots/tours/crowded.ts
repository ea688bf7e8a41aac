import { LIMITS } from '@roomtide/core/contract';
import { ELM_STREET_HOUSE } from '@roomtide/dev/demo/houses';
import { houseOf } from '@roomtide/dev/house/index';
import { addHome } from '../../e2e/support/scratch-world';

const longest = (name) =>
  `${name} at the far end of the Donaudampfschifffahrt wing, upstairs`.slice(0, LIMITS.nameLength);

const { rooms: downstairs } = ELM_STREET_HOUSE;
const upstairs = downstairs.map((room) => ({
  ...room,
  name: `Guest ${room.name.toLowerCase()}`,
  seed: room.seed + 20,
}));

/** Twelve rooms, and everything with the longest name that it can have. */
async function furnish(world, scene) {
  const home = await addHome(world, { ...scene, design: houseOf(3, [...downstairs, ...upstairs]) });
  const { owner, member, params } = home;
  const rooms = (await owner.ok('listRooms', { params })).map(({ id, icon, name }) => ({
    id,
    icon,
    name: longest(name),
  }));
  await owner.ok('nameRooms', { params, body: { rooms } });
  await owner.ok('updateHome', { params, body: { name: longest('Our flat') } });
  for (const schedule of await owner.ok('listSchedules', { params })) {
    const body = { ...schedule, name: longest(schedule.name) };
    await owner.ok('saveSchedule', { params: { id: schedule.id }, body });
  }
  for (const person of [owner, member]) {
    await person.ok('updateProfile', { body: { displayName: longest(person.user.displayName) } });
  }
  return home;
}

export const crowded = {
  scene: { historyDays: 20 },
  furnish,
  legs: {
    async rooms(phone) {
      await phone.signIn();
      await phone.see('Living room');
      await phone.shot('home');
      await phone.sheet('Our flat', 'homes');
      await phone.screen('Living room', 'room');
      await phone.openTab('Schedules');
      await phone.shot('schedules');
      await phone.tap('Family');
      await phone.sheet('Rooms', 'schedule-rooms');
      await phone.tap('Back');
      await phone.openTab('Insights');
      await phone.shot('savings');
      await phone.tap('Statistics');
      await phone.shot('statistics');
    },

    async people(phone, { home }) {
      await phone.signIn();
      await phone.openTab('More');
      await phone.shot('more');
      await phone.screen('Household', 'household');
      await phone.tap('Installer mode');
      await phone.type('Installer PIN', home.house.label.installerPin);
      await phone.sheet('Channel 1,', 'channel');
    },
  },
};
