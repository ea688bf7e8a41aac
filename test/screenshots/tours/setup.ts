import { addUnclaimedHouse } from '@roomtide/dev/demo/seed';

const NEWCOMER = 'nora@example.com';

/** From the first start to a home without any history: the empty states. */
export const setup = {
  legs: {
    async signIn(phone, { world }) {
      phone.expectRefusals();
      await phone.page.goto(world.url);
      await phone.see('Skip');
      for (const [page, onward] of ['Next', 'Next', 'Skip'].entries()) {
        await phone.shot(`onboarding-${page + 1}`);
        await phone.tap(onward);
      }
      await phone.shot('sign-in');
      await phone.type('E-mail address', NEWCOMER);
      await phone.tap('Send code');
      await phone.see('Check your e-mail');
      const code = await world.mailbox.codeFor(NEWCOMER);
      await phone.type('Sign-in code', code === '123456' ? '654321' : '123456');
      await phone.page.getByRole('alert').waitFor();
      await phone.shot('wrong-code');
    },

    async addHome(phone, { world }) {
      const { label } = await addUnclaimedHouse(world);
      phone.expectRefusals();
      await phone.signIn(NEWCOMER);
      await phone.see('Pairing code');
      await phone.shot('add-home');
      await phone.tap('Skip for now');
      await phone.shot('no-home');
      await phone.tap('Add base station');
      await phone.type('Home name', 'Garden flat');
      await phone.type('Serial', 'AB12CD34EF56');
      await phone.type('Pairing code', label.pairingCode);
      await phone.tap('Add home');
      await phone.see('Serial not found');
      await phone.shot('serial-not-found');
      await phone.type('Serial', label.serial);
      await phone.tap('Add home');
      for (const [index, name] of ['Living room', 'Bedroom', 'Kitchen'].entries()) {
        await phone.page
          .getByLabel(`Room ${index + 1}: icon`)
          .getByRole('radio', { name })
          .click();
      }
      await phone.shot('rooms-setup');
      await phone.tap('Save rooms');
      await phone.see('Following your schedules');
      await phone.shot('new-home');
    },

    async emptyStates(phone) {
      await phone.signIn(NEWCOMER);
      await phone.screen('Notifications', 'empty-inbox');
      await phone.tap('Kitchen');
      await phone.shot('new-room');
      await phone.screen('Windows', 'no-airings');
      await phone.tap('Back');
      await phone.openTab('Insights');
      await phone.shot('no-savings');
      await phone.tap('Statistics');
      await phone.shot('no-statistics');
      await phone.openTab('More');
      await phone.screen('Weather', 'no-forecast');
      await phone.screen('Geofencing', 'no-location');
    },
  },
};
