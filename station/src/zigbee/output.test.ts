import { MINUTE, SECOND } from '@roomtide/core/time';
import { expect, test } from 'vitest';
import { Output } from './output';

/** Plays `>n` (we set n), `n` (the valve says n) and `+s` (seconds pass), on a valve settled at 21. */
function turnsIn(script) {
  const output = new Output();
  let now = 0;
  return `>21 21 +600 ${script}`.split(' ').flatMap((step) => {
    if (step[0] === '+') now += Number(step) * SECOND;
    else if (step[0] === '>') output.set(Number(step.slice(1)), now);
    else if (output.hear(Number(step), now)) return Number(step);
    return [];
  });
}

test.each([
  ['an echo', '>17 17', []],
  ['the cached value while the valve sleeps', '>17 21 +900 21 +900 17', []],
  ['late echoes of two commands', '>17 +60 >19 +600 17 +60 19', []],
  ['reports that trail behind the announcements', '>17 17 >19 19 +2 21 17 19', []],
  ['a command withdrawn while the valve sleeps', '>25 +15 >21 21 +300 25 21', []],
  ['an echo after many hours', '>17 +36000 17', []],
  ['an echo rounded to whole degrees', '>17.5 18 +600 18', []],
  ['a turn', '23', [23]],
  ['a turn click by click, and back', '21.5 >21.5 22 >22 21.5', [21.5, 22, 21.5]],
  ['a turn while a command waits', '>17 +60 23', [23]],
  ['a turn back to the earlier target', '>17 17 +60 21', [21]],
  ['a half step just after a command', '>17.5 17.5 +5 18 17.5', [18, 17.5]],
])('%s', (_name, script, turns) => {
  expect(turnsIn(script)).toEqual(turns);
});

test('the first value heard is where the dial stood, not a turn', () => {
  expect(new Output().hear(23, 0)).toBe(false);
});

test('repeats a command ever more slowly until the device shows it', () => {
  const output = new Output();
  const minutes = Array.from({ length: 100 }, (_, minute) => minute);
  expect(minutes.filter((at) => output.set('ON', at * MINUTE))).toEqual([
    0, 1, 3, 7, 15, 31, 61, 91,
  ]);
  output.hear('ON', 100 * MINUTE);
  expect(output.set('ON', 200 * MINUTE)).toBe(false);
});
