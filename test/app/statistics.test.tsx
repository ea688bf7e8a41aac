import { timeTicks } from '@roomtide/app/src/components/charts/time-ticks';
import {
  activeBands,
  activeBars,
  dailyPointsOf,
  pointsOf,
} from '@roomtide/app/src/screens/statistics/chart-data';
import { periodAround } from '@roomtide/core/statistics';
import { DAY, HOUR, MINUTE } from '@roomtide/core/time';
import { screen, waitFor } from '@testing-library/react-native';
import { aRoom, id } from './support/fixtures';
import { renderApp } from './support/render-app';
import { aHistory, aReading, MONDAY } from './support/statistics-fixtures';
import { press } from './support/user';

const BERLIN = 'Europe/Berlin';

async function openStatistics(history = {}, { answers = {}, ...options } = {}) {
  const getReadings = ({ params }) => aHistory({ roomId: params.id, ...history });
  const app = await renderApp({ answers: { getReadings, ...answers }, ...options });
  await app.navigate('Statistics');
  return app;
}

describe('Statistics', () => {
  it('overlays rooms, speaks each metric, and sets totals against the week before', async () => {
    await openStatistics();
    await screen.findByLabelText(
      /^Temperature\. Living room: lowest 18\.4°, highest 20\.0°\. Bedroom/,
    );
    expect(screen.getAllByText('−8%')).toHaveLength(2);
    screen.getByText('46 h in all, against 50 h by this time last week.');

    await press('Outside temperature', 'switch');
    screen.getByLabelText(/Outside: lowest −4\.0°/);
    for (const [metric, spoken] of [
      ['Target', /^Target\. Living room: lowest 21\.0°/],
      ['Humidity', /Bedroom: lowest 45%, highest 58%\.$/],
      ['Active hours', 'Active hours. Highest: Mon 4 Jan, 20 min.'],
    ]) {
      await press(/change what the chart shows/);
      await press(metric, 'radio');
      await screen.findByLabelText(spoken);
    }
  });

  it('steps back but not into the future, and asks for a year by the day', async () => {
    const { api } = await openStatistics();
    const lastQuery = () => api.calls('getReadings').at(-1).query;
    expect(await screen.findByLabelText('Next week')).toBeDisabled();
    await press('Previous week');
    await screen.findByText('28 Dec – 3 Jan');
    expect(lastQuery()).toEqual({ range: 'week', date: '2027-01-03' });
    await press('Year', 'radio');
    expect(lastQuery()).toEqual({ range: 'year', date: '2027-01-31', thin: 'day' });
    screen.getByText('Feb ’26 – Jan ’27');
  });

  it('compares at most four rooms', async () => {
    const listRooms = [...'ABCDE'].map((name, place) => aRoom({ id: id(100 + place), name }));
    await openStatistics({}, { answers: { listRooms } });
    await press('Choose rooms');
    await press('D', 'checkbox');
    expect(screen.getByRole('checkbox', { name: 'E' })).toBeDisabled();
    await press('A', 'checkbox');
    await press('E', 'checkbox');
    await press('Done');
    await screen.findByLabelText(/^Temperature\. B:.* C:.* D:.* E:/);
  });

  it('names cooling as such, and gives coverage instead of a comparison', async () => {
    const total = { heatingMinutes: 0, coolingMinutes: 90, coverage: 0.167 };
    await openStatistics({ total, previous: null });
    await screen.findByText('Cooling hours');
    screen.getByText(
      '3 h in all. These hours cover 16% of this week so far, too little to compare.',
    );
  });

  it('offers a retry after a failure, and says when there is no data or no network', async () => {
    const prepare = (api) => api.refuse('getReadings', 429, { code: 'busy', message: 'Too busy' });
    const { api, setOnline } = await openStatistics({ readings: [] }, { prepare });
    await screen.findByText('Too busy');
    api.restore('getReadings');
    await press('Try again');
    await screen.findByText('Not enough data yet');
    await setOnline(false);
    await press('Month', 'radio');
    await screen.findByText(/as soon as your phone is connected/);
  });

  it('promises no humidity or target chart where readings came without one', async () => {
    const without = { humidity: null, target: null };
    const readings = [aReading(MONDAY, without), aReading(MONDAY + HOUR, without)];
    await openStatistics({ readings });
    await press(/change what the chart shows/);
    await press('Humidity', 'radio');
    await screen.findByText('No humidity readings');
    await press(/change what the chart shows/);
    await press('Target', 'radio');
    await screen.findByText('No target to show');
  });

  it('hands the export to the share sheet', async () => {
    const file = { name: 'roomtide-week-2027-01-04.csv', contents: '"Room"' };
    const { api, services } = await openStatistics({}, { answers: { exportReadings: file } });
    await press(/Export this week/);
    await waitFor(() =>
      expect(services.sharing.shareFile).toHaveBeenCalledWith({ ...file, mimeType: 'text/csv' }),
    );
    expect(api.calls('exportReadings')[0].query.rooms).toEqual([id(100), id(101)]);
  });

  it("opens from a room's last 24 hours, on that room", async () => {
    const { navigate } = await renderApp({ answers: { getReadings: aHistory() } });
    await navigate('RoomDetail', { roomId: id(101) });
    await screen.findByLabelText(/^The last 24 hours\. Room: lowest 18\.4°/);
    await press('Statistics');
    await screen.findByLabelText(/^Temperature\. Bedroom: .* Target: /);
  });
});

describe('charts', () => {
  it('break a line at a gap, but not over a day of 25 hours', () => {
    const values = (step, offsets) =>
      pointsOf(
        aHistory({ step, readings: offsets.map((at) => aReading(MONDAY + at)) }),
        'temp',
      ).map(({ value }) => value);
    expect(values('hour', [0, HOUR, 3 * HOUR])).toEqual([20, 20, null, 20]);
    expect(values('day', [0, DAY + HOUR, 3 * DAY])).toEqual([20, 20, null, 20]);
  });

  it("sum up a month's hours by the home's days", () => {
    const readings = [
      [0, 18],
      [23, 22],
      [48, 19],
    ].map(([hour, temp]) => aReading(MONDAY + hour * HOUR, { temp }));
    expect(dailyPointsOf(aHistory({ readings }), 'temp', BERLIN)).toEqual([
      { at: MONDAY, value: 20, spread: [18, 22] },
      { at: MONDAY + DAY, value: null },
      { at: MONDAY + 2 * DAY, value: 19, spread: [19, 19] },
    ]);
  });

  it('join touching stretches of heating, and no others', () => {
    const readings = [5, 3, 0, 5].map((activeMinutes, place) =>
      aReading(place * 5 * MINUTE, { activeMinutes }),
    );
    expect(activeBands(aHistory({ step: '5min', readings }))).toMatchObject([
      { from: 0, to: 10 * MINUTE, label: 'Heating' },
      { from: 15 * MINUTE, to: 20 * MINUTE },
    ]);
  });

  it('give the repeated hour a bar of its own, and tell no data from zero', () => {
    const readings = [
      aReading(Date.parse('2027-10-31T02:30+02:00'), { activeMinutes: 0 }),
      aReading(Date.parse('2027-10-31T02:30+01:00')),
    ];
    const bars = activeBars([aHistory({ readings })], periodAround('day', '2027-10-31'), BERLIN);
    expect(bars).toHaveLength(25);
    expect(bars.slice(1, 5).flatMap(({ values }) => values)).toEqual([null, 0, 5, null]);
  });

  it.each([
    ['2027-03-28T00:00+01:00', 4 * HOUR, '00:00 01:00 03:00 04:00'],
    ['2027-01-06T17:45+01:00', DAY, '18:00 00:00 06:00 12:00'],
    ['2027-01-04T00:00+01:00', 7 * DAY, 'Mon Tue Wed Thu Fri Sat Sun'],
    ['2027-01-01T00:00+01:00', 31 * DAY, '1 Jan 8 Jan 15 Jan 22 Jan 29 Jan'],
    ['2027-01-01T00:00+01:00', 365 * DAY, 'Jan Apr Jul Oct'],
  ])("label an axis from %s on the home's clock", (start, length, labels) => {
    const ticks = timeTicks(Date.parse(start), Date.parse(start) + length, BERLIN, 284);
    expect(ticks.map(({ label }) => label).join(' ')).toBe(labels);
  });
});
