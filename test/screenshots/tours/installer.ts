import { addUnclaimedHouse } from '@roomtide/dev/demo/seed';

export const installer = {
  legs: {
    async onSite(phone, { home }) {
      await phone.signIn();
      await phone.openTab('More', 'Installer mode');
      await phone.shot('pin');
      await phone.type('Installer PIN', home.house.label.installerPin);
      await phone.see('Channels');
      await phone.shot('channels');
      await phone.tap('Channel 1,');
      await phone.shot('channel');
      await phone.sheet('New room', 'new-room');
      await phone.tap('Kitchen sensor');
      await phone.shot('sensor');
      await phone.tap('Move');
      await phone.sheet('Outdoors', 'move-device');
      await phone.tap('Bedroom valve');
      await phone.sheet('Replace', 'replace-device');
      await phone.sheet('Living room thermostat', 'thermostat');
      await phone.tap('Boiler,', 'Remove device');
      await phone.shot('remove-device');
      await phone.tap('Remove it');
      await phone.sheet('Choose its relay', 'choose-boiler');
      await phone.tap('Rooms');
      await phone.shot('rooms');
      await phone.sheet('Bathroom', 'room-settings');
      await phone.tap('System');
      await phone.shot('system');
      await phone.sheet('Cooling', 'changeover');
      await phone.sheet('Change the PIN', 'change-pin');
    },

    async support(phone) {
      await phone.signIn();
      await phone.openTab('More', 'Remote');
      await phone.shot('no-support-codes');
      await phone.tap('New support code');
      await phone.shot('new-support-code');
      await phone.tap('Create code');
      await phone.see('Not used yet');
      await phone.shot('support-code');
    },

    async remote(phone, { home: { owner, params, house } }) {
      const { id, code } = await owner.ok('createGrant', { params, body: { hours: 2 } });
      phone.expectRefusals();
      await phone.signIn('ivo@example.com');
      await phone.tap('I’m an installer');
      await phone.type('Base station serial', house.label.serial);
      await phone.type('Support code', code);
      await phone.shot('connect');
      await phone.tap('Connect');
      await phone.see('Channels');
      await owner.ok('revokeGrant', { params: { ...params, grantId: id } });
      await phone.see('Access ended');
      await phone.shot('access-ended');
    },

    async newStation(phone, { world }) {
      const { label } = await addUnclaimedHouse(world);
      await phone.signIn();
      await phone.openTab('More');
      await phone.screen('Rooms and devices', 'rooms-and-devices');
      await phone.tap('Account', 'Base station');
      await phone.type('Serial', label.serial);
      await phone.type('Pairing code', label.pairingCode);
      await phone.shot('new-station');
      await phone.tap('Move this home', 'Move now');
      await phone.see('Moved to the new base station');
      await phone.tap('Back');
      await phone.screen('Rooms and devices', 'not-paired');
    },
  },
};
