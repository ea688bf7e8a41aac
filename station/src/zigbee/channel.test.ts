import { HOUR, MINUTE } from '@roomtide/core/time';
import { expect, test } from 'vitest';
import { climateOf } from '../sensing';
import { ZigbeeChannel } from './channel';

const device = (kind, property = 'occupied_heating_setpoint') =>
  new ZigbeeChannel({ number: 1, room: 1, device: kind, kind, property, step: 0.5 }, 0);

function isLost(kinds, now) {
  const typeOf = (kind) => (kind === 'valve' || kind === 'relay' ? 'actuator' : 'sensor');
  return climateOf(
    kinds.map((kind, number) => ({ ...device(kind).read(now), number, type: typeOf(kind) })),
    false,
  ).sensorLost;
}

test.each([[['valve']], [['valve', 'contact']], [['sensor', 'relay']]])(
  'after a start, a room of %j is lost only once its thermometer is overdue',
  (kinds) => {
    expect([isLost(kinds, MINUTE), isLost(kinds, 3 * HOUR)]).toEqual([false, true]);
  },
);

test('a contact does not pass for a thermometer', () => {
  expect(isLost(['contact', 'relay'], MINUTE)).toBe(true);
});

test.each([
  ['occupied_heating_setpoint', 5],
  ['occupied_cooling_setpoint', 30],
])('"off" sets the %s of a thermostat to %i', (property, value) => {
  const off = { state: 'idle', target: null, systemMode: 'cooling' };
  expect(device('thermostat', property).drive(off, 0)).toEqual({ [property]: value });
});

test('a battery that hovers around 15% stays low until it is replaced', () => {
  const sensor = device('sensor');
  const lowAt = (battery) => {
    sensor.hearState({ battery }, false, 0);
    return sensor.read(0).batteryLow;
  };
  expect([17, 15, 19, 14, 100].map(lowAt)).toEqual([false, true, true, true, false]);
});
