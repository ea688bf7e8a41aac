import { MINUTE } from '@roomtide/core/time';

export const windows = {
  scene: { historyDays: 4 },
  legs: {
    async open(phone, { world, home }) {
      await home.house.setRoom('Kitchen', { window: 'wide' });
      await world.advance(10 * MINUTE);
      await phone.signIn();
      await phone.tap('Kitchen');
      await phone.shot('window-open');
      await phone.sheet('Keep paused', 'keep-paused');
      await world.advance(30 * MINUTE);
      await phone.see('It’s closed');
      await phone.shot('may-still-be-open');
      await phone.tap('Windows');
      await phone.shot('history');
      await phone.sheet('Today', 'airing');
    },

    async limited(phone, { world, home }) {
      const limits = { minTarget: 19, maxTarget: 30 };
      await home.configureRoom('Living room', { limits: { heating: limits, cooling: limits } });
      await phone.signIn();
      await phone.tap('Living room', 'Air the room');
      await phone.shot('air-with-contact');
      await phone.tap('Pause for 15 min');
      await phone.see('Airing the room');
      await phone.shot('airing-at-minimum');
      await home.configureRoom('Living room', { allowHeating: false });
      await home.house.setRoom('Living room', { window: 'wide' });
      await world.advance(2 * MINUTE);
      await phone.see('Open since');
      await phone.shot('open-while-off');
    },
  },
};
