export const cooling = {
  scene: { at: '2027-07-16T16:00:00Z', historyDays: 35 },
  legs: {
    async summer(phone, { home }) {
      await home.house.setRoom('Living room', { window: 'wide' });
      await phone.signIn();
      await phone.see('Living room');
      await phone.shot('home');
      await phone.screen('Kitchen', 'room');
      await phone.screen('Office', 'heats-only');
      await phone.screen('Living room', 'window-open');
      await phone.openTab('Insights');
      await phone.shot('savings');
      await phone.tap('Statistics', 'Day');
      await phone.shot('statistics');
      await phone.openTab('More', 'Weather');
      await phone.shot('weather');
    },
  },
};
