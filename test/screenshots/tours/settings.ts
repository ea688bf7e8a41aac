import { OWNER } from '@roomtide/dev/demo/people';
import { button } from '../../e2e/support/screens';
import { steerPhone } from '../../e2e/support/browser';
import { Phone } from '../phone';

export const settings = {
  scene: { historyDays: 16 },
  legs: {
    async more(phone) {
      await phone.signIn();
      await phone.openTab('More');
      await phone.shot('more');
      await phone.screen('Notifications', 'notifications');
      await phone.screen('Appearance', 'appearance');
      await phone.tap('Weather');
      await phone.shot('weather');
      await phone.screen('Home location', 'home-location');
    },

    async voice(phone, { world }) {
      await phone.signIn();
      await phone.openTab('More', 'Voice assistant');
      await phone.shot('voice');
      const [linking] = await Promise.all([phone.page.waitForEvent('popup'), phone.tap('Link')]);
      await linking.getByRole('link', { name: 'Continue' }).click();
      const browser = new Phone(linking, phone.tour);
      await browser.see('E-mail address');
      await browser.shot('voice-sign-in');
      await linking.getByLabel('E-mail address').fill(OWNER.email);
      await button(linking, 'Send code').click();
      await button(linking, 'Sign in').waitFor();
      await linking.getByLabel('Code').fill(world.mailbox.codeFor(OWNER.email));
      await button(linking, 'Sign in').click();
      await browser.see('Agree and link');
      await browser.shot('voice-consent');
      await button(linking, 'Agree and link').click();
      await linking.getByText('Roomtide is linked').waitFor();
      await linking.goto(`${world.url}/privacy`);
      await browser.shot('privacy');
      await linking.close();
      await phone.see('Unlink');
      await phone.shot('voice-linked');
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
