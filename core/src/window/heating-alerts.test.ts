import { expect, it } from 'vitest';
import { MINUTE } from '../time';
import { INITIAL_HEATING_STATE, observeHeating } from '.';

const RADIATOR = { systemMode: 'heating', good: true, emitterHours: 0.25 };
const FLOOR = { ...RADIATOR, emitterHours: 2 };

function heat(minutes, tempAt, model, rest = {}) {
  let state = INITIAL_HEATING_STATE;
  const alerts = [];
  for (let minute = 0; minute <= minutes; minute++) {
    const sample = {
      at: minute * MINUTE,
      temp: tempAt(minute),
      target: 21,
      state: 'heating',
      ...rest,
    };
    const step = observeHeating(state, sample, model);
    state = step.state;
    alerts.push(...step.alerts.map((alert) => [minute, alert]));
  }
  return { state, alerts };
}

it('says once that a room is not warming up, and takes it back when it does', () => {
  const stuck = heat(600, () => 17, RADIATOR);
  expect(stuck).toMatchObject({ state: { notWarming: true }, alerts: [[90, 'notWarming']] });
  expect(heat(130, (minute) => (minute < 120 ? 17 : 17.3), RADIATOR).state.notWarming).toBe(false);
});

it.each([FLOOR, null])('waits for a slow floor, learned or not', (model) => {
  const slowly = (minute) => 17 + Math.max(0, minute - 120) / 300;
  expect(heat(900, slowly, model).alerts).toEqual([]);
});

it('expects no rise of a room that is near its target, idle or cooling', () => {
  expect(heat(600, () => 20.2, RADIATOR).alerts).toEqual([]);
  expect(heat(600, () => 17, RADIATOR, { state: 'idle' }).alerts).toEqual([]);
  expect(heat(600, () => 17, RADIATOR, { state: 'cooling' }).alerts).toEqual([]);
});

it('raises one frost alert below 5 °C, however the room hovers', () => {
  const temps = [5, 4.99, 5.3, 4.7, 5.9, 4.9, 6, 4.9];
  const { alerts } = heat(7, (minute) => temps[minute], null, { state: 'idle', target: null });
  expect(alerts).toEqual([
    [1, 'frost'],
    [7, 'frost'],
  ]);
});

it('does not count an outage as time spent heating', () => {
  const { state } = heat(10, () => 17, RADIATOR);
  const afterOutage = { at: 300 * MINUTE, temp: 15, target: 21, state: 'heating' };
  expect(observeHeating(state, afterOutage, RADIATOR).alerts).toEqual([]);
});
