import { MINUTE } from '@roomtide/core/time';

export const room = {
  scene: { historyDays: 16 },
  legs: {
    async detail(phone) {
      await phone.signIn();
      await phone.tap('Living room');
      await phone.shot('room');
      await phone.sheet('Rename room', 'rename');
      await phone.sheet('Air the room', 'air-the-room');
      await phone.sheet('Choose', 'choose-schedule');
      await phone.screen('Coming up', 'coming-up');
      await phone.tap('For 2', 'Warmer');
      await phone.see('Hold, set by Anna');
      await phone.shot('hold');
    },

    async window(phone, { world, home }) {
      await home.house.setRoom('Kitchen', { window: 'wide' });
      await world.advance(10 * MINUTE);
      await phone.signIn();
      await phone.tap('Kitchen');
      await phone.shot('window-open');
      await phone.sheet('Keep paused', 'keep-paused');
      await phone.tap('History');
      await phone.shot('window-history');
      await phone.sheet('Today', 'airing');
    },
  },
};
