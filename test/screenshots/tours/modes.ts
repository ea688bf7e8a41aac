import { moveMember } from '@roomtide/dev/demo/member-phone';
import { OWNER } from '@roomtide/dev/demo/people';
import { apiAs } from '../../e2e/support/scratch-world';

export const modes = {
  legs: {
    async holiday(phone, { home }) {
      const { owner, params } = home;
      const { id } = await home.room('Nursery');
      await owner.ok('assignSchedule', {
        params: { id },
        body: { scheduleId: null, manualTarget: 10 },
      });
      await owner.ok('nameRooms', {
        params,
        body: { rooms: [{ id, name: 'Conservatory', icon: 'other' }] },
      });
      await owner.ok('setTarget', {
        params: await home.room('Office'),
        body: { targetTemp: 25, holdHours: 24 },
      });
      await phone.signIn();
      await phone.see('Living room');
      await phone.shot('home');
      await phone.sheet('Reorder rooms', 'reorder');
      await phone.tap('Holiday', 'Thursday 14 January', 'Saturday 16 January');
      await phone.shot('turns-up');
      await phone.tap('Book holiday');
      await phone.see('Holiday booked');
      await phone.tap('Away');
      await phone.shot('cut-short');
      await phone.tap('4');
      await phone.shot('timed-away');
      await phone.tap('Change: Holiday', 'Tuesday 19 January');
      await phone.shot('change-holiday');
      await phone.tap('Save holiday');
      await phone.see('14–19 Jan');
    },

    async counting(phone, { world, home: { params } }) {
      const earlierSession = await apiAs(world, OWNER.email);
      await earlierSession.ok('joinGeofence', { params });
      await earlierSession.ok('signOut');
      await moveMember(world, false);
      await phone.signIn();
      await phone.see('Should geofencing count you?');
      await phone.shot('count-me');
      await phone.tap('Count me', 'Continue');
      await phone.see('Following your schedules');
      await phone.openTab('More', 'Sign out');
      await phone.see('will switch to Away');
      await phone.shot('sign-out-warning');
    },

    async longWords(phone, { home: { owner, params } }) {
      const names = [
        'Kinderschlafzimmer',
        'Hauswirtschaftsraum',
        'Dachgeschossarbeitszimmer',
        'Wintergarten',
      ];
      const rooms = (await owner.ok('listRooms', { params })).map((room, place) => ({
        ...room,
        name: names[place] ?? room.name,
      }));
      await owner.ok('nameRooms', { params, body: { rooms } });
      const [schedule] = await owner.ok('listSchedules', { params });
      await owner.ok('createSchedule', {
        params,
        body: { ...schedule, name: 'Wochenendheizungsprogramm', roomIds: [] },
      });
      await phone.signIn();
      await phone.see('Wintergarten');
      await phone.shot('long-words');
      await phone.screen('Dachgeschoss', 'long-title');
      await phone.openTab('Schedules', 'Wochenend', 'Delete schedule');
      await phone.shot('long-dialog');
    },
  },
};
