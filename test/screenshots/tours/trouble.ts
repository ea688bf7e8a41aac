/** Loading, failed and offline states. */
export const trouble = {
  scene: { historyDays: 2, serverOptions: { commandTimeoutMs: 1000 } },
  legs: {
    async slow(phone) {
      await phone.page.route(/\/homes\/.+/, () => {});
      await phone.signIn();
      await phone.see('Elm Street');
      await phone.shot('loading-home', { loading: true });
    },

    async failing(phone) {
      await phone.breakRequests(/\/homes\/.+|\/notifications/);
      await phone.signIn();
      await phone.see('Try again');
      await phone.shot('failed-home');
      await phone.screen('Notifications', 'failed-inbox');
      await phone.openTab('Schedules');
      await phone.shot('failed-schedules');
      await phone.openTab('Insights');
      await phone.shot('failed-insights');
    },

    async offline(phone) {
      await phone.signIn();
      await phone.tap('Living room');
      await phone.goOffline();
      await phone.shot('offline-room');
      await phone.tap('Back');
      await phone.shot('offline-home');
      await phone.openTab('Schedules');
      await phone.screen('Family', 'offline-editor');
      await phone.openTab('Insights');
      await phone.shot('offline-insights');
    },

    async unconfirmed(phone, { home: { house } }) {
      phone.expectRefusals();
      await phone.signIn();
      await phone.tap('Living room');
      await house.setUnplugged(true);
      await phone.tap('Warmer');
      await phone.see('Not confirmed by the system');
      await phone.shot('not-confirmed');
      await house.setUnplugged(false);
    },

    async noWeather(phone, { world }) {
      await world.setWeather({ feedDown: true });
      await phone.signIn();
      await phone.openTab('More', 'Weather');
      await phone.shot('weather-unavailable');
    },
  },
};
