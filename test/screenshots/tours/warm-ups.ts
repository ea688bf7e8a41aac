import { HOUR, MINUTE } from '@roomtide/core/time';

export const warmUps = {
  scene: { at: '2027-01-13T16:00:00Z', historyDays: 7 },
  legs: {
    async frost(phone, { world }) {
      await world.setWeather({ fixedTemp: -4 });
      await phone.signIn();
      await phone.openTab('More', 'Weather');
      await phone.see('Heating starts 30 min early');
      await phone.shot('before-a-frost');
    },

    async nightHold(phone, { world, home: { owner, room } }) {
      await world.advance(6 * HOUR);
      const { id } = await room('Living room');
      await owner.ok('setTarget', { params: { id }, body: { targetTemp: 18.5 } });
      await world.advance(MINUTE);
      await phone.signIn();
      await phone.tap('Living room');
      await phone.shot('night-hold');
      await phone.screen('Coming up', 'night-hold-coming-up');
    },

    async homecoming(phone, { world, home: { owner, params } }) {
      const startAt = { date: '2027-01-14', time: '00:00' };
      const endAt = { date: '2027-01-14', time: '18:00' };
      await owner.ok('startMode', {
        params,
        body: { type: 'holiday', startAt, endAt, setbackTemp: 16, endHolds: true },
      });
      await world.advance(Date.parse('2027-01-14T14:00:00Z') - world.clock.now());
      await phone.signIn();
      await phone.see('started for your return');
      await phone.shot('homecoming');
      await phone.tap('Kitchen');
      await phone.shot('homecoming-room');
      await phone.screen('Coming up', 'homecoming-coming-up');
    },
  },
};
