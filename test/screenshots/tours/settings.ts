import { steerPhone } from '../../e2e/support/browser';

export const settings = {
  scene: { historyDays: 16 },
  legs: {
    async more(phone) {
      await phone.signIn();
      await phone.openTab('More');
      await phone.shot('more');
      await phone.screen('Notifications', 'notifications');
      await phone.screen('Appearance', 'appearance');
      await phone.screen('Voice assistant', 'voice');
      await phone.tap('Weather');
      await phone.shot('weather');
      await phone.screen('Home location', 'home-location');
    },

    async geofencing(phone) {
      await phone.signIn();
      await phone.openTab('More', 'Geofencing');
      await phone.shot('geofencing');
      await phone.sheet('Someone’s home', 'pause-geofencing');
      await phone.screen('Within', 'home-area');
      await steerPhone(phone.page, { locationPermission: 'denied' });
      await phone.tap('Count me in');
      await phone.shot('permission');
      await phone.tap('Continue');
      await phone.see('Background location is off');
      await phone.shot('permission-denied');
    },
  },
};
