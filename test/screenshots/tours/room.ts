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
  },
};
