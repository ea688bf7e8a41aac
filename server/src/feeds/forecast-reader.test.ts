import { HOUR } from '@roomtide/core/time';
import { expect, test } from 'vitest';
import { forecastReader } from './forecast-reader';

const FIVE = Date.parse('2027-01-14T05:00:00Z');

test('without queries it reads a list of times and temperatures', async () => {
  const answer = [
    { time: '2027-01-14T06:00:00+01:00', tempC: -3.4 },
    { time: '2027-01-14T06:00:00.000Z', tempC: -3.9 },
  ];
  expect(await forecastReader({})(answer)).toEqual([
    { at: FIVE, tempC: -3.4 },
    { at: FIVE + HOUR, tempC: -3.9 },
  ]);
});

test('it reads columns, takes a time without a zone as UTC, and bridges a missing value', async () => {
  const read = forecastReader({
    times: 'hourly.time',
    temperatures: 'hourly.temperature_2m',
    sunshine: 'hourly.radiation',
  });
  const hourly = {
    time: ['2027-01-14T05:00', '2027-01-14T06:00', '2027-01-14 07:00:00'],
    temperature_2m: [1, null, 2],
    radiation: [0, null, 80],
  };
  expect(await read({ hourly })).toEqual([
    { at: FIVE, tempC: 1, sunWm2: 0 },
    { at: FIVE + HOUR, tempC: 1.5, sunWm2: 40 },
    { at: FIVE + 2 * HOUR, tempC: 2, sunWm2: 80 },
  ]);
});

test('it fills in three-hour steps in Unix seconds and kelvin, and stops at a longer gap', async () => {
  const read = forecastReader({ times: 'list.dt', temperatures: 'list.(main.temp - 273.15)' });
  const list = [0, 3, 15].map((hours) => ({
    dt: (FIVE + hours * HOUR) / 1000,
    main: { temp: 273.15 + hours },
  }));
  expect(await read({ list })).toEqual(
    [0, 1, 2, 3].map((hours) => ({ at: FIVE + hours * HOUR, tempC: hours })),
  );
});

test('a query that finds the wrong thing is named', async () => {
  const answer = [{ time: FIVE, tempC: 1 }];
  await expect(forecastReader({ times: 'when' })(answer)).rejects.toThrow(
    '[times]: The query found none',
  );
  await expect(forecastReader({ temperatures: 'degrees' })(answer)).rejects.toThrow(
    '[temperatures]: There must be one for each time',
  );
});
