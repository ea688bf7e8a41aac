import { CLOSE_CODES, LIMITS, routes, stationMessageSchema } from '@roomtide/core/contract';
import { expect, test } from 'vitest';
import { linkedAssistant } from './support/assistant';
import { nearMisses } from './support/near-misses';
import { storedRows } from './support/tables';
import { startServer } from './support/test-server';

const RUNS = 20;
const OVERSIZED = JSON.stringify({ name: 'x'.repeat(LIMITS.messageBytes) });
const withInput = Object.entries(routes).filter(([, route]) => route.body ?? route.query);

async function furnished() {
  const server = await startServer();
  const house = await server.addHome();
  const { owner, home, room, params, station } = house;
  const { channels } = await owner.ok('enterInstallerMode', {
    params,
    body: { pin: station.credentials.installerPin },
  });
  const assistant = await linkedAssistant(server, home, owner);
  await server.advance(0);
  const idsByPath = { homes: home.id, rooms: room.id, schedules: room.scheduleId };
  const ids = Object.values(idsByPath);

  function call(name, input) {
    const { path, body, access } = routes[name];
    const params = new Proxy(
      { id: idsByPath[path.split('/')[1]] },
      { get: (known, key) => known[key] ?? channels[0].id },
    );
    const caller = access === 'assistant' ? assistant : owner;
    return caller.call(name, { params, [body ? 'body' : 'query']: input });
  }

  /** A query or a form carries only text, so the server judges that and not the original. */
  function* inputs() {
    for (const [name, { body, query, encoding }] of withInput) {
      const schema = body ?? query;
      for (const value of nearMisses(schema, ids, RUNS)) {
        const pairs =
          (query || encoding) && new URLSearchParams(Object.entries(Object(value)).slice(0, 20));
        const valid = schema.safeParse(pairs ? Object.fromEntries(pairs) : value).success;
        yield { name, valid, text: pairs ? String(pairs) : JSON.stringify(value) };
      }
    }
  }

  return {
    server,
    ...house,
    ids,
    call,
    inputs,
    stored: () => storedRows(server.db, ['rate_limits']),
  };
}

test('malformed and oversized requests are refused on every route, and store nothing', async () => {
  const { call, inputs, stored } = await furnished();
  const before = await stored();

  for (const { name, valid, text } of inputs()) {
    if (valid) continue;
    const { status, body } = await call(name, text);
    expect([status, typeof body.message], `${name} ${text.slice(0, 300)}`).toEqual([400, 'string']);
  }
  for (const [name] of withInput.filter(([, { body }]) => body)) {
    expect(
      [(await call(name, '{"cut off')).status, (await call(name, OVERSIZED)).status],
      name,
    ).toEqual([400, 413]);
  }

  expect(await stored()).toEqual(before);
});

test('odd requests that pass validation never make the server fail', async () => {
  const { server, call, inputs } = await furnished();
  for (const { name, valid, text } of inputs()) {
    if (valid)
      expect(
        (await call(name, text)).status,
        `${name} ${text.slice(0, 300)} ${server.takeErrors()}`,
      ).not.toBe(500);
  }
});

test('a malformed id in any path is not found', async () => {
  const { owner } = await furnished();
  for (const [name, { path }] of Object.entries(routes)) {
    const params = new Proxy({}, { get: () => "1' or '\u0000" });
    if (path.includes(':')) expect((await owner.call(name, { params })).status, name).toBe(404);
  }
});

test('a malformed station message closes the socket and stores nothing; an odd one does no harm', async () => {
  const { server, station, ids, stored } = await furnished();
  const report = (change) => ({
    type: 'reports',
    reports: [{ ...station.makeReport({ [ids[1]]: change }) }],
  });
  const messages = nearMisses(stationMessageSchema, ids, 4 * RUNS);
  const malformed = messages.filter((message) => !stationMessageSchema.safeParse(message).success);
  const before = await stored();

  for (const text of [
    ...malformed.map((message) => JSON.stringify(message)),
    '{"cut off',
    Buffer.from([255, 0]),
    OVERSIZED,
  ]) {
    station.link.socket.send(text);
    expect(await station.link.closed).toBe(text === OVERSIZED ? 1009 : CLOSE_CODES.badMessage);
    await station.connect();
  }
  expect(await stored()).toEqual(before);

  for (const change of [
    { temp: 1e308 },
    { humidity: -1e308 },
    { dial: 1e308 },
    { dial: -1e308 },
    { measuredAt: 0 },
    { measuredAt: null },
    { activeSeconds: 3600 },
  ]) {
    station.link.send(report(change));
    await station.link.next('reports.ack');
  }
  expect(server.logLines.filter((line) => line.includes('failed'))).toEqual([]);
});

test('a hello that names one channel twice is refused', async () => {
  const { station } = await furnished();
  station.channels.push(station.channels[0]);
  await expect(station.connect()).rejects.toThrow(`Closed with ${CLOSE_CODES.badMessage}`);
});

test("anything sent on a phone's socket closes it", async () => {
  const { owner } = await furnished();
  for (const [text, code] of [
    ['{"type":"room.update"}', CLOSE_CODES.badMessage],
    [OVERSIZED, 1009],
  ]) {
    const phone = await owner.listen();
    phone.socket.send(text);
    expect(await phone.closed).toBe(code);
  }
});
