import { MINUTE } from '@roomtide/core/time';

/** The boiler's states, a humid floor, and a station that is too old. */
export const station = {
  scene: { historyDays: 2 },
  legs: {
    async boiler(phone, { world }) {
      await phone.signIn();
      await phone.tap('Away', 'Switch to Away');
      await phone.see('Away is on');
      await world.advance(20 * MINUTE);
      await phone.see('Boiler off');
      await phone.shot('boiler-off');

      await phone.tap('Kitchen', 'Boost');
      await phone.see('End hold');
      await world.advance(MINUTE);
      await phone.shot('room-waiting');
      await phone.tap('Back');
      await phone.see('Boiler starts');
      await phone.shot('boiler-waiting');
      await world.advance(4 * MINUTE);
      await phone.see('Boiler running for 1 room');
      await phone.shot('boiler-running');
    },

    async humid(phone, { world, home }) {
      await home.change((change) => change.updateHome({ systemMode: 'cooling' }));
      await home.house.change(({ building }) => {
        for (const { state } of building.rooms)
          Object.assign(state, { air: 26, mass: 26, moisture: 25 });
      });
      await world.advance(15 * MINUTE);
      await home.owner.ok('setTarget', {
        params: await home.room('Kitchen'),
        body: { targetTemp: 22 },
      });
      await phone.signIn();
      await phone.see(/humid/i);
      await phone.shot('humid');
      await phone.screen('Kitchen', 'humid-room');
    },

    async outdated(phone, { home }) {
      await home.change((change) => {
        change.updateStation({ protocol: 1 });
        change.renewPlan();
      });
      await phone.signIn();
      await phone.see('Update the base station');
      await phone.shot('outdated');
      await phone.screen('Office', 'outdated-room');
    },
  },
};
