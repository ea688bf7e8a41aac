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

    async nights(phone) {
      await phone.signIn();
      await phone.openTab('Schedules', 'Working hours', 'Add a block');
      await phone.type('Start', '22:00');
      await phone.type('End', '06:00');
      await phone.tap('Decrease this block’s heating', 'Decrease this block’s heating');
      await phone.shot('overnight-block');
      await phone.tap('Add block', 'Copy to', 'Weekdays', 'Copy to 4 days');
      await phone.tap('Add days off', 'Monday 25 January', 'Sunday 31 January', 'Family week');
      await phone.shot('exception-times');
      await phone.tap('Use on', 'Preview', '25–31 Jan');
      await phone.shot('exception-preview');
      await phone.tap('Close', 'Rooms', 'Office');
      await phone.shot('leaving-room');
      await phone.tap('Done');
      await phone.shot('nights');
      await phone.tap('Save schedule');
      await phone.see('day and night');
      await phone.shot('without-schedule');
      await phone.openTab('Home', 'Kitchen', 'Choose', 'No schedule');
      await phone.shot('no-schedule');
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
      for (const schedule of await owner.ok('listSchedules', { params })) {
        await owner.ok('saveSchedule', { params: schedule, body: { ...schedule, exceptions: [] } });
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
