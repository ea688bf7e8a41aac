import { OWNER } from '@roomtide/dev/demo/people';
import { button } from '../../e2e/support/screens';
import { steerPhone } from '../../e2e/support/browser';
import { addHome } from '../../e2e/support/scratch-world';
import { Phone } from '../phone';

async function openLinking(phone) {
  const [page] = await Promise.all([phone.page.waitForEvent('popup'), phone.tap('Link')]);
  await page.getByRole('link', { name: 'Continue' }).click();
  await button(page, 'Send code').waitFor();
  return new Phone(page, phone.tour);
}

async function signInToLink({ page }, world) {
  await page.getByLabel('E-mail address').fill(OWNER.email);
  await button(page, 'Send code').click();
  await button(page, 'Sign in').waitFor();
  await page.getByLabel('Code').fill(world.mailbox.codeFor(OWNER.email));
  await button(page, 'Sign in').click();
  await button(page, 'Agree and link').waitFor();
}

async function agree({ page }) {
  await button(page, 'Agree and link').click();
  await page.getByText('Roomtide is linked').waitFor();
  await page.close();
}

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
      const browser = await openLinking(phone);
      await browser.shot('voice-sign-in');
      await signInToLink(browser, world);
      await browser.shot('voice-consent');
      await agree(browser);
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
      await steerPhone(phone.page, { locationPermission: 'granted', locationAccuracy: false });
      await phone.tap('Count me in', 'Continue');
      await phone.see('Location Accuracy is off');
      await phone.shot('accuracy-off');
    },

    async privacy(phone, { world }) {
      await phone.page.goto(`${world.url}/privacy`);
      await phone.shot('privacy');
    },

    async secondHome(phone, { world }) {
      const { owner, params } = await addHome(world);
      await owner.ok('updateHome', { params, body: { name: 'Cabin' } });
      await phone.signIn();
      await phone.tap('Elm Street', 'Cabin');
      await phone.openTab('More', 'Voice assistant');
      await phone.shot('voice-elsewhere');
      const browser = await openLinking(phone);
      await signInToLink(browser, world);
      await browser.tap('Cabin');
      await browser.shot('voice-two-homes');
      await agree(browser);
      await phone.see('Unlink');
    },
  },
};
