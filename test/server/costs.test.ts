import { DAY, toIso } from '@roomtide/core/time';
import { expect, it } from 'vitest';
import { LAST_MIDNIGHT, kwhOf, live } from '../insights/support/lived-room';
import { livedHome } from './support/lived-home';

const LIVED = live({ untilDay: 19 });
const gasOn = (day) => Math.round(1000 + (kwhOf(LIVED, -60, day) + 7 * (day + 60)) / 10.5);

async function meteredHome() {
  const home = await livedHome(LIVED.slice(0, 60 * 288));
  const { owner, params } = home;
  const member = await home.addMember();
  const read = (day, entry = {}) =>
    member.call('addMeterReading', {
      params,
      body: {
        season: 'heating',
        meter: 'gas',
        at: toIso(LAST_MIDNIGHT + day * DAY),
        value: gasOn(day),
        ...entry,
      },
    });
  for (const day of [-43, -12]) await read(day);
  const tariff = { currency: '€', prices: [{ from: '2026-01-01', pricePerKwh: 0.1 }] };
  await owner.ok('changeCostSettings', { params, body: { season: 'heating', tariff } });
  return { ...home, member, read, costs: () => member.ok('getCosts', { params }) };
}

it('turns a member’s two readings into this month’s cost and the value of the savings', async () => {
  const { costs, insights } = await meteredHome();
  const { month, rate, settings } = await costs();
  expect([settings.meter, rate.source]).toEqual(['gas', 'meter']);
  expect(month.soFar.cost / (0.1 * kwhOf(LIVED, -12, 0))).toBeCloseTo(1, 1.5);
  expect(Math.abs(month.likely.kwh / kwhOf(LIVED, -12) - 1)).toBeLessThan(0.1);
  const truth = kwhOf(live({ eco: 21 }), -30) - kwhOf(LIVED, -30, 0);
  expect((await insights()).savedEnergy.kwh / truth).toBeCloseTo(1, 0.7);
});

it('names what is wrong with a reading, and stores none of them', async () => {
  const { read, costs } = await meteredHome();
  const refusal = async (...given) => (await read(...given)).body;
  expect((await refusal(0, { value: 12 })).fields.value).toMatch(
    /^That is less than 1,2\d\d m³ on 1 January/,
  );
  expect((await refusal(2)).fields).toEqual({ at: 'Choose today or an earlier day' });
  expect((await refusal(-12)).fields.at).toMatch(/^There is a reading already/);
  expect(await refusal(0, { value: 10 * gasOn(0) + 4 })).toMatchObject({
    code: 'reading_unlikely',
    message: expect.stringContaining(`Did you mean 1,${gasOn(0) - 1000}.4 m³?`),
  });
  expect((await costs()).readings).toHaveLength(2);
});

it('takes a confirmed reading, its correction and a new meter, from this household only', async () => {
  const { server, member, params, read, costs } = await meteredHome();
  const at = ({ body }) => ({ params: { ...params, readingId: body.id } });
  const slipped = await read(-5, { value: gasOn(-5) + 900, confirmed: true });
  await member.ok('correctMeterReading', { ...at(slipped), body: { value: gasOn(-5) } });
  const first = await read(-4, { value: 0, newMeter: true });
  await read(0, { value: gasOn(0) - gasOn(-4) });

  const neighbour = await server.addHome();
  const theirs = { params: { ...at(first).params, ...neighbour.params } };
  expect((await neighbour.owner.call('deleteMeterReading', theirs)).status).toBe(404);
  await member.ok('deleteMeterReading', at(first));
  expect((await costs()).readings.slice(0, 2)).toMatchObject([
    { newMeter: true, kwhPerDay: null },
    { value: gasOn(-5), at: toIso(LAST_MIDNIGHT - 5 * DAY) },
  ]);
});

it('keeps earlier prices when the yearly figure is set, and refuses two from one day', async () => {
  const { owner, params, costs, room } = await meteredHome();
  const prices = [
    { from: '2027-01-01', pricePerKwh: 0.2 },
    { from: '2026-01-01', pricePerKwh: 0.1 },
  ];
  const set = (given) =>
    owner.call('changeCostSettings', {
      params,
      body: { season: 'heating', tariff: { currency: 'EUR', prices: given } },
    });
  expect((await set([...prices, prices[0]])).body.message).toBe('Another price starts on that day');
  await set(prices);
  const energyUse = { yearlyKwh: 9000, pricePerKwh: 0.25, currency: 'EUR' };
  await owner.ok('setEnergyUse', { params, body: { season: 'heating', energyUse } });
  await owner.ok('setRoomSizes', { params, body: { rooms: [{ roomId: room.id, areaM2: 12.3 }] } });

  const { settings, roomSizes } = await costs();
  expect(settings).toMatchObject({ meter: 'gas', yearlyKwh: 9000 });
  expect(settings.tariff.prices.map(({ pricePerKwh }) => pricePerKwh)).toEqual([0.1, 0.25]);
  expect(roomSizes).toMatchObject([{ areaM2: 12.3 }]);
});

it('sums a month up in every inbox, once, when its last day is in', async () => {
  const { server, member, remember } = await meteredHome();
  const summaries = async () =>
    (await member.ok('listNotifications')).items.filter(
      ({ title }) => title === 'Your heating in January',
    );
  await remember(LIVED.slice(0, -288));
  await server.advanceTo('2027-02-01T12:00+01:00');
  expect(await summaries()).toEqual([]);

  await remember(LIVED);
  await server.advance(DAY);
  await server.advance(DAY);
  const [{ type, body }, ...again] = await summaries();
  expect([type, again]).toEqual(['monthlySummary', []]);
  const [, cost] =
    /^You used about [\d,]+ kWh \(€(\d+)\)\. Against comfort all day, that is about \d% less energy, or €[\d.]+\. Worth trying: Lower comfort to 20° in “.+”, for about \d% less energy\. Today is a good day to read the meter\.$/.exec(
      body,
    );
  expect(cost / (0.1 * kwhOf(LIVED, -12))).toBeCloseTo(1, 1);
});
