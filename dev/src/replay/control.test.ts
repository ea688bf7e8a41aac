import { DEFAULT_SCHEDULE } from '@roomtide/core/schedule';
import { expect, it } from 'vitest';
import { replayControl } from './control';

const at = Date.parse('2019-01-07T12:00Z');

async function answers(...messages) {
  const lines = [{ rooms: 2, schedule: DEFAULT_SCHEDULE }, ...messages].map((it) =>
    JSON.stringify(it),
  );
  const all = [];
  for await (const answer of replayControl(lines)) all.push(answer);
  return all;
}

it('opens the valve of the room that is cold, and reports no savings from a minute', async () => {
  expect(await answers({ at, temps: [18, 24], outdoor: 3 }, { at, report: true })).toEqual([
    { open: [true, false] },
    { savings: null },
  ]);
});

it('names the line that is wrong', async () => {
  await expect(answers({ at, temps: [18], outdoor: 3 })).rejects.toThrow(/^line 2: temps/);
});
