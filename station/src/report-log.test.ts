import { DAY, MINUTE } from '@roomtide/core/time';
import { pino } from 'pino';
import { expect, test } from 'vitest';
import { Disk } from './disk';
import { ReportLog } from './report-log';

function open(files) {
  const storage = {
    names: async () => [...files.keys()],
    read: async (name) => files.get(name),
    append: async (name, text) => void files.set(name, (files.get(name) ?? '') + text),
    remove: async (name) => void files.delete(name),
  };
  return ReportLog.open(new Disk(storage, pino({ enabled: false })));
}

async function write(log, count, from = 0) {
  for (let index = 0; index < count; index++) {
    await log.append({ at: from + index * MINUTE, systemMode: 'heating', rooms: [], channels: [] });
  }
}

async function drain(log) {
  const sent = [];
  while (!log.drained) {
    sent.push(...(await log.nextBatch()).map(({ seq }) => seq));
    log.acknowledge(sent.at(-1));
  }
  return sent;
}

const range = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => from + index);

test('a restart keeps the id, the numbering and what the server lacks', async () => {
  const files = new Map();
  const before = await open(files);
  await write(before, 500);

  const after = await open(files);
  after.resume(55);
  await write(after, 20);
  expect(after.id).toBe(before.id);
  expect(await drain(after)).toEqual(range(56, 520));
  expect((await open(files)).lastSeq).toBe(520);
});

test.each([3, 41])('a power cut at any byte of report %i loses only that one', async (count) => {
  const whole = new Map();
  await write(await open(whole), count);
  const [name, text] = [...whole].at(-1);

  for (let end = text.lastIndexOf('\n'); end < text.length; end++) {
    const files = new Map(whole).set(name, text.slice(0, end));
    await write(await open(files), 2);
    expect(await drain(await open(files))).toEqual(range(1, count + 1));
  }
});

test('keeps seven days of a longer outage', async () => {
  const log = await open(new Map());
  await write(log, 9 * 1440);
  const sent = await drain(log);
  expect(sent.at(-1)).toBe(9 * 1440);
  expect(sent.length / 1440).toBeGreaterThanOrEqual(7);
  expect(sent.length / 1440).toBeLessThan(7.1);
});

test('a clock that leaps a year ahead removes nothing', async () => {
  const log = await open(new Map());
  await write(log, 100);
  await write(log, 100, 365 * DAY);
  expect(await drain(log)).toEqual(range(1, 200));
});
