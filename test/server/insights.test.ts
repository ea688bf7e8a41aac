import { isTooSmallToTell } from '@roomtide/core/contract';
import { DAY, HOUR } from '@roomtide/core/time';
import { importReadings } from '@roomtide/dev/world/import-readings';
import { expect, it } from 'vitest';
import { LAST_MIDNIGHT, ZONE, live, percentSaved } from '../insights/support/lived-room';
import { livedHome } from './support/lived-home';
import { startServer } from './support/test-server';

const STEADY = live();

async function homeWith(readings) {
  const home = await livedHome(readings);
  const { owner, params, insights } = home;
  const schedule = async () => (await owner.ok('listSchedules', { params }))[0];
  return {
    ...home,
    schedule,
    async edit(change) {
      const saved = await schedule();
      await owner.ok('saveSchedule', { params: { id: saved.id }, body: { ...saved, ...change } });
    },
    async applyBest() {
      const [{ key, season }] = (await insights()).suggestions;
      const { id } = await owner.ok('applySuggestion', { params, body: { key, season } });
      return { params: { ...params, appliedId: id } };
    },
  };
}

it('has no figure and no suggestions for a new home', async () => {
  const { owner, params } = await (await startServer()).addHome();
  expect(await owner.ok('getInsights', { params })).toMatchObject({
    savings: { status: 'fewDays', usableDays: 0 },
    recordedDays: 0,
    change: null,
    suggestions: [],
  });
});

it('counts a day only once its readings are all in, however late', async () => {
  const server = await startServer();
  const { owner, params, room } = await server.addHome({ roomCount: 1 });
  const readings = live({ untilDay: 1 }).map((reading) => ({ ...reading, roomId: room.id }));
  const between = (from, to) =>
    readings.filter(({ at }) => at >= LAST_MIDNIGHT + from && at < LAST_MIDNIGHT + to);
  const yesterday = async () => (await owner.ok('getInsights', { params })).bars.at(-1).hours;

  await importReadings(server.db, ZONE, between(-2 * DAY, -12 * HOUR));
  expect(await yesterday()).toBeNull();
  await importReadings(server.db, ZONE, between(-12 * HOUR, HOUR));
  const seconds = between(-DAY, 0).reduce((total, reading) => total + reading.activeSeconds, 0);
  expect(await yesterday()).toBeCloseTo(seconds / 3600, 1);
});

it('makes a long history’s days from its readings, also across a gap', async () => {
  const server = await startServer();
  const { owner, params, room } = await server.addHome({ roomCount: 1 });
  const lived = live({ fromDay: -30, untilDay: 1 }).map((one) => ({
    ...one,
    roomId: room.id,
    estimated: true,
  }));
  await importReadings(server.db, ZONE, [
    ...lived.slice(0, 3 * 288),
    ...lived.slice(18 * 288, -200),
  ]);
  expect(await owner.ok('getInsights', { params })).toMatchObject({
    recordedDays: 15,
    estimatedPercent: 100,
    savings: { status: 'ready' },
  });
});

it('puts a mild month after a cold one down to the weather', async () => {
  const { insights } = await homeWith(live({ outdoorOn: (day) => (day < -30 ? -3 : 7) }));
  const { change } = await insights();
  expect(change).toMatchObject({ settingsHours: 0, outdoorChange: 10 });
  expect(change.totalHours).toBeLessThan(-50);
  expect(Math.abs(change.weatherHours / change.totalHours - 1)).toBeLessThan(0.1);
});

it('puts a lower comfort temperature in the same weather down to settings', async () => {
  const { insights } = await homeWith(live({ comfortOn: (day) => (day < -30 ? 23 : 20) }));
  const { change } = await insights();
  expect(change.weatherHours).toBe(0);
  expect(change.totalHours).toBeLessThan(-20);
  expect(Math.abs(change.settingsHours / change.totalHours - 1)).toBeLessThan(0.3);
});

it('applies a suggestion once, and undoes it without losing a later edit', async () => {
  const { owner, insights, schedule, edit, applyBest, readRoom } = await homeWith(STEADY);
  const undo = await applyBest();
  expect((await readRoom()).targetTemp).toBe(20);
  const { suggestions, applied } = await insights();
  expect(suggestions.map(({ advice }) => advice.kind)).not.toContain('lowerComfort');
  expect(applied).toMatchObject([
    { canUndo: true, result: { status: 'waiting', readyOn: '2027-01-28' } },
  ]);

  await edit({ ecoHeat: 16 });
  await owner.ok('undoSuggestion', undo);
  expect(await schedule()).toMatchObject({ comfortHeat: 21, ecoHeat: 16 });
  expect((await insights()).applied).toEqual([]);
  expect((await owner.call('undoSuggestion', undo)).status).toBe(404);
});

it('overwrites no newer edit, by applying or by undoing', async () => {
  const { owner, params, insights, schedule, edit, applyBest } = await homeWith(STEADY);
  const [{ key, season }] = (await insights()).suggestions;
  await edit({ ecoHeat: 16 });
  const stale = await owner.call('applySuggestion', { params, body: { key, season } });
  expect([stale.status, stale.body.code]).toEqual([409, 'suggestion_changed']);

  const undo = await applyBest();
  await edit({ comfortHeat: 19.5 });
  expect((await owner.call('undoSuggestion', undo)).status).toBe(409);
  expect((await schedule()).comfortHeat).toBe(19.5);
  expect((await insights()).applied).toMatchObject([{ canUndo: false }]);
});

it('offers a suggestion again once it has been set back by hand', async () => {
  const { server, insights, edit, applyBest } = await homeWith(STEADY);
  await applyBest();
  await edit({ comfortHeat: 21 });
  const { applied, suggestions } = await insights();
  expect([applied, suggestions[0].advice.kind]).toEqual([[], 'lowerComfort']);

  await server.advance(DAY);
  await edit({ comfortHeat: 20 });
  expect((await insights()).applied).toEqual([]);
});

it.each([
  ['finds a saving despite a cold spell', 20, -4, false],
  ['credits no mild spell to the change', 21, 8, true],
])('two weeks on, %s', async (_, comfort, outdoor, tooSmall) => {
  const { server, insights, applyBest, remember } = await homeWith(STEADY);
  await applyBest();
  await remember(
    live({
      outdoorOn: (day) => (day < 0 ? 2 : outdoor),
      comfortOn: (day) => (day < 0 ? 21 : comfort),
      untilDay: 15,
    }),
  );
  await server.advance(15 * DAY);
  const [{ result }] = (await insights()).applied;
  expect(result.high).toBeGreaterThan(0);
  expect(isTooSmallToTell(result)).toBe(tooSmall);
});

it('lets the owner put a suggestion aside and price the savings, and members only look', async () => {
  const { owner, params, insights, addMember } = await homeWith(STEADY);
  const member = await addMember();
  const [{ key, season }] = (await insights()).suggestions;
  const choice = { params, body: { key, season } };
  const energyUse = { yearlyKwh: 9000, pricePerKwh: 0.12, currency: ' gbp' };
  const bill = { params, body: { season, energyUse } };
  expect((await member.call('applySuggestion', choice)).status).toBe(403);
  expect((await member.call('dismissSuggestion', choice)).status).toBe(403);
  expect((await member.call('setEnergyUse', bill)).status).toBe(403);

  await owner.ok('dismissSuggestion', choice);
  await owner.ok('setEnergyUse', bill);
  const seen = await member.ok('getInsights', { params });
  expect(seen.suggestions.filter(({ dismissed }) => dismissed)).toMatchObject([{ key }]);
  expect(seen.energyUse.currency).toBe('GBP');
  expect(seen.savedEnergy).toMatchObject({ over: 'period', money: { currency: 'GBP' } });
  expect(seen.savedEnergy.money.cost).toBeCloseTo(0.12 * seen.savedEnergy.kwh, 0);

  await owner.ok('setEnergyUse', { params, body: { season, energyUse: null } });
  expect((await insights()).savedEnergy).toBeNull();
});

it('estimates a draft without saving it', async () => {
  const { owner, params, schedule } = await homeWith(STEADY);
  const saved = await schedule();
  const body = { ...saved, comfortHeat: 19 };
  const { estimate } = await owner.ok('estimateSchedule', { params, body });
  const truth = percentSaved(live({ comfortOn: () => 19 }), STEADY);
  expect(estimate.low).toBeLessThan(truth);
  expect(estimate.high).toBeGreaterThan(truth);
  expect(await schedule()).toEqual(saved);
});

it('forgets days and answers with the readings, after two years', async () => {
  const { server, applyBest } = await homeWith(STEADY);
  await applyBest();
  await server.advance(732 * DAY);
  const { rows } = await server.db.$client.query(
    'select 1 from room_days union all select 1 from suggestion_answers',
  );
  expect(rows).toEqual([]);
});
