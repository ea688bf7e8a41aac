import { HOUR, MINUTE } from '@roomtide/core/time';

export const home = {
  scene: { historyDays: 2 },
  legs: {
    async modes(phone, { home }) {
      await home.house.turnDial('Office', 23);
      await phone.signIn();
      await phone.see('Living room');
      await phone.shot('home');
      await phone.sheet('Away', 'away-sheet');
      await phone.tap('Party');
      await phone.shot('party-sheet');
      await phone.tap('Custom');
      await phone.type('Hours', '3');
      await phone.shot('custom-duration');
      await phone.tap('Start party');
      await phone.see('Party is on');
      await phone.tap('Holiday', 'Monday 18 January', 'Sunday 24 January');
      await phone.shot('holiday-sheet');
      await phone.tap('Book holiday');
      await phone.see('Holiday booked');
      await phone.shot('party');
      await phone.tap('Party mode');
      await phone.shot('quick-actions');
      await phone.tap('Cancel: Holiday');
      await phone.shot('cancel-holiday');
    },

    async alerts(phone, { world, home: { house } }) {
      await house.setFaults('Nursery sensor', { batteryLow: true });
      await house.setFaults('Kitchen sensor', { powerless: true });
      await world.advance(3 * HOUR);
      await house.setRoom('Bedroom', { window: 'wide' });
      await world.advance(5 * MINUTE);
      await phone.signIn();
      await phone.see('Window open');
      await phone.shot('badges');
      await phone.screen('Kitchen', 'sensor-offline');
      await phone.screen('Notifications', 'inbox');
      await house.setUnplugged(true);
      await world.advance(12 * MINUTE);
      await phone.see('Base station offline');
      await phone.shot('station-offline');
    },
  },
};
