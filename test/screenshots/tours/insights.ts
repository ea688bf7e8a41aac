export const insights = {
  scene: { historyDays: 65 },
  legs: {
    async savings(phone) {
      await phone.signIn();
      await phone.openTab('Insights');
      await phone.shot('savings');
      await phone.sheet('Last 30', 'period');
      await phone.sheet('How this is worked out', 'method');
      await phone.screen('Energy use', 'energy-use');
      await phone.tap('See all');
      await phone.shot('suggestions');
      await phone.sheet('Preview', 'preview');
    },

    async statistics(phone) {
      await phone.signIn();
      await phone.openTab('Insights', 'Statistics', 'Previous week');
      await phone.shot('week');
      await phone.sheet('Choose rooms', 'choose-rooms');
      await phone.tap('Temperature, change');
      await phone.shot('metrics');
      await phone.tap('Active hours', 'Year');
      await phone.shot('year');
      await phone.openTab('Home', 'Bedroom', 'Statistics', 'Month');
      await phone.shot('month');
    },
  },
};
