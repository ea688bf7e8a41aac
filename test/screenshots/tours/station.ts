import { MINUTE } from '@roomtide/core/time';

/** The boiler's states, and a station that is too old. */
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
      await phone.see('Resume schedule');
      await world.advance(MINUTE);
      await phone.shot('room-waiting');
      await phone.tap('Back');
      await phone.see('Boiler starts');
      await phone.shot('boiler-waiting');
      await world.advance(4 * MINUTE);
      await phone.see('Boiler running for 1 room');
      await phone.shot('boiler-running');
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
