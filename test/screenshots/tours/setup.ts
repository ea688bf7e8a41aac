import { MINUTE } from '@roomtide/core/time';
import { SPARE_HOUSE } from '@roomtide/dev/demo/houses';
import { addUnclaimedHouse } from '@roomtide/dev/demo/seed';
import { newInstallation } from '@roomtide/dev/devices/index';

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
      const house = await addUnclaimedHouse(world);
      const { label } = house;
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
      await phone.see('to sort');
      await house.turnDial('Office', 25);
      await world.advance(MINUTE);
      await phone.see('Turned');
      await phone.shot('rooms-setup');
      await phone.tap('Danfoss valve');
      await phone.shot('sort-valve');
      await phone.tap('New room', 'Office');
      await phone.shot('sort-new-room');
      await phone.tap('Add room', 'Manifold', 'Switch on');
      await phone.see('End the test');
      await world.advance(MINUTE);
      await phone.shot('sort-relay');
      await phone.tap('Not used', 'Pair a device');
      await phone.see('Ready to pair');
      await world.advance(MINUTE);
      await phone.see('has joined');
      await phone.shot('pairing');
      await phone.tap('Stop pairing', 'Next');
      await phone.shot('nearly-done');
      await phone.tap('Finish');
      await phone.see('Following your schedules');
      await phone.shot('new-home');
    },

    async emptyNetwork(phone, { world }) {
      const saved = await world.buildHouse(
        newInstallation(SPARE_HOUSE, world.clock.now(), { fittings: [] }),
      );
      await world.advance(15 * MINUTE);
      await phone.signIn('otto@example.com');
      await phone.type('Home name', 'The barn');
      await phone.type('Serial', saved.label.serial);
      await phone.type('Pairing code', saved.label.pairingCode);
      await phone.tap('Add home');
      await phone.see('Waiting for your base station');
      await phone.shot('no-station');
      await world.switchOn(saved);
      await phone.see('No devices yet');
      await phone.shot('no-devices');
      await phone.tap('Go to Home');
      await phone.shot('no-rooms');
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
