/** The same weeks a year before, a little dearer, and one cooled day: far quicker than living them. */
const ADD_LAST_YEAR = `
  insert into room_days select copy.* from room_days as day,
    json_populate_record(day, json_build_object('date', day.date - 371)) as copy;
  insert into room_days select distinct on (day.room_id) copy.* from room_days as day,
    json_populate_record(day, '{"date": "2026-07-01", "season": "cooling", "cooling_minutes": 60}') as copy;
  insert into meter_readings (home_id, meter, at, value, new_meter)
    select home_id, meter, at - interval '365 days', 1.1 * value, false from meter_readings;
  update meter_readings set value = value + 2000 where at > '2026-06-01'`;

export const insights = {
  scene: { historyDays: 65 },
  legs: {
    async savings(phone) {
      await phone.signIn();
      await phone.openTab('Insights');
      await phone.shot('savings');
      await phone.sheet('Heating, last 30', 'period');
      await phone.sheet('How this is worked out', 'method');
      await phone.tap('See all');
      await phone.shot('suggestions');
      await phone.sheet('Preview', 'preview');
    },

    async costs(phone) {
      phone.expectRefusals();
      await phone.signIn();
      await phone.openTab('Insights', 'Costs');
      await phone.shot('costs');
      await phone.screen('Room sizes', 'room-sizes');
      await phone.tap('Prices');
      await phone.shot('prices');
      await phone.sheet('Add a price', 'price');
      await phone.tap('Back', 'Gas meter');
      await phone.shot('meter');
      await phone.sheet('Gas meter', 'meter-kind');
      await phone.tap('Read the meter');
      await phone.type('The number on the meter', '12.345,6');
      await phone.tap('Save reading');
      await phone.see('Is that right?');
      await phone.shot('slipped-digit');
      await phone.tap('Today');
      await phone.shot('reading-day');
    },

    async 'a second winter'(phone, { world }) {
      await world.db.$client.query(ADD_LAST_YEAR);
      await phone.signIn();
      await phone.screen('Notifications', 'summary');
      await phone.openTab('Insights', 'Heating, last 30', 'Cooling, last 30');
      await phone.shot('no-cooling');
      await phone.tap('Costs');
      await phone.see('Against last year');
      await phone.shot('last-year');
    },

    async 'no meter'(phone, { home }) {
      const body = { season: 'heating', meter: null, tariff: null };
      await home.owner.ok('changeCostSettings', { params: home.params, body });
      await phone.signIn();
      await phone.openTab('Insights', 'See kWh and money');
      await phone.shot('no-costs');
      await phone.sheet('Read the meter', 'first-reading');
      await phone.screen('Yearly figure', 'yearly-figure');
    },

    async statistics(phone) {
      await phone.signIn();
      await phone.openTab('Insights', 'Statistics', 'Previous week');
      await phone.shot('week');
      await phone.sheet('Choose rooms', 'choose-rooms');
      await phone.tap('Temperature, change');
      await phone.shot('metrics');
      await phone.tap('Active hours', 'Year');
      await phone.shot('year');
      await phone.openTab('Home', 'Bedroom', 'Statistics', 'Month');
      await phone.shot('month');
    },
  },
};
