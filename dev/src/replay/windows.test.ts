import { expect, it } from 'vitest';
import { replayWindows } from './windows';

const HEADER = 'at,temp,humidity,outdoor,target\n';

it.each([
  `${HEADER}2026-01-05T10:00:00Z,16.4,,,\n2026-01-05T10:04:00Z,14.9,,,\n`,
  'Temp;At;humidity;outdoor;target\r\n14,9;2026-01-05 11:04:00+0100;;;\r\n\r\n1.64E+01;2026-01-05T10:00:00Z;;;',
])('replays a recording however it was saved', (text) => {
  expect(replayWindows(text)).toEqual([
    [{ start: '2026-01-05T10:04:00.000Z', end: null, cause: 'drop', change: -1.5 }],
  ]);
});

it.each([
  [`${HEADER}2026-01-05T10:00:00Z,warm,,,`, 'line 2: temp "warm" must be a number'],
  [`${HEADER}01/05/2026 10:00,20,,,`, 'line 2: "01/05/2026 10:00" is not a time with a zone'],
  ['at,temp,humidty,outdoor,target\n', 'must name "humidity"'],
])('names what it cannot read', (text, message) => {
  expect(() => replayWindows(text)).toThrow(message);
});
