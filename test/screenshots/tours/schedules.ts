import { MEMBER } from '@roomtide/dev/demo/people';

export const schedules = {
  legs: {
    async editor(phone) {
      await phone.signIn();
      await phone.openTab('Schedules');
      await phone.shot('schedules');
      await phone.sheet('New schedule', 'templates');
      await phone.tap('Family');
      await phone.shot('editor');
      await phone.sheet('Copy to', 'copy-day');
      await phone.sheet('Heating', 'temperatures');
      await phone.sheet('Rooms', 'rooms');
      await phone.sheet('Preview', 'preview');
      await phone.sheet('Add days off', 'exception');
      await phone.tap('Add a block');
      await phone.type('Start', '05:00');
      await phone.type('End', '10:00');
      await phone.shot('block');
      await phone.tap('Add block');
      await phone.shot('overlap');
      await phone.tap('Back');
      await phone.shot('discard');
    },

    async member(phone) {
      await phone.signIn(MEMBER.email);
      await phone.openTab('Schedules', 'Family');
      await phone.shot('read-only');
    },

    async none(phone, { home: { owner, params } }) {
      for (const { id } of await owner.ok('listRooms', { params })) {
        await owner.ok('assignSchedule', { params: { id }, body: { scheduleId: null } });
      }
      for (const { id } of await owner.ok('listSchedules', { params })) {
        await owner.ok('deleteSchedule', { params: { id } });
      }
      await phone.signIn();
      await phone.openTab('Schedules');
      await phone.shot('no-schedules');
    },
  },
};
