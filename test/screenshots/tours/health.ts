import { MINUTE } from '@roomtide/core/time';

/** Faults on Home, on their rooms, on Health and in installer mode, and links that are down. */
export const health = {
  scene: { historyDays: 2 },
  legs: {
    async well(phone) {
      await phone.signIn();
      await phone.openTab('More');
      await phone.screen('Health', 'well');
      await phone.screen('Notifications', 'switches');
    },

    async faults(phone, { world, home: { house, owner, params } }) {
      await house.setFaults('Office valve', { alarm: true });
      await house.setFaults('Nursery valve', { offline: true });
      await house.setFaults('Bedroom sensor', { batteryLow: true });
      await owner.ok('enterInstallerMode', { params, body: { pin: house.label.installerPin } });
      await owner.ok('changeDevice', {
        params: { ...params, deviceId: house.installation.device('Kitchen sensor').saved.address },
        body: { place: { role: 'unused' } },
      });
      await owner.ok('startMode', { params, body: { type: 'party', durationMinutes: 240 } });
      await world.advance(70 * MINUTE);

      await phone.signIn();
      await phone.see('No sensor');
      await phone.shot('home');
      await phone.screen('Needs attention', 'faults');
      await phone.screen('Office,', 'room-alarm');
      await phone.screen('Notifications', 'inbox');
      await phone.tap('Kitchen,');
      await phone.shot('room-no-sensor');
      await phone.tap('Open installer mode');
      await phone.type('Installer PIN', house.label.installerPin);
      await phone.see('Base station');
      await phone.shot('installer');
      await phone.sheet('Needs attention', 'installer-faults');
    },

    async unplugged(phone, { home: { house } }) {
      await phone.signIn();
      await phone.tap('Living room,');
      await house.setUnplugged(true);
      await phone.tap('Air the room', 'Pause for');
      await phone.see('Saved. Waiting for the base station.');
      await phone.shot('just-unplugged');
      await house.setUnplugged(false);
    },

    async unavailable(phone) {
      phone.expectRefusals();
      await phone.signIn();
      await phone.tap('Bathroom,');
      await phone.untilLoaded();
      await phone.page.route(/\/(homes|rooms)/, (route) => route.fulfill({ status: 503 }));
      await phone.tap('Warmer');
      await phone.see('Server unavailable');
      await phone.shot('server-unavailable');
    },
  },
};
