import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { createLog, createServer, registerStation } from '@roomtide/server';
import { openSession } from '@roomtide/server/services/auth/sessions';
import { changeHome } from '@roomtide/server/foundation/run-change';
import { addMember } from '@roomtide/server/foundation/members';
import { afterAll, beforeAll, expect, onTestFinished } from 'vitest';
import { apiClient } from './api';
import { createTestDatabase } from './database';
import { ScriptedStation } from './scripted-station';

/** A Wednesday, 12:00 in Berlin. */
const DEFAULT_START = '2027-01-13T11:00:00Z';
const ERROR_LEVEL = 50;

let database;
beforeAll(async () => {
  database = await createTestDatabase();
});
afterAll(() => database.drop());

export const testDatabaseUrl = () => database.url;

/** For `setRoom`. */
export function limitedTo(maxTarget) {
  const limits = { minTarget: 5, maxTarget };
  return { limits: { heating: limits, cooling: limits } };
}

/**
 * A real server for one test, on an empty database and a clock that stands still until moved.
 * `parts` replaces what `createServer` is handed. A logged error fails the test unless it is
 * taken out with `takeErrors`.
 */
export async function startServer({ at = DEFAULT_START, ...parts } = {}) {
  const { db } = database;
  await db.$client.query(
    'delete from homes; delete from users; delete from stations; delete from sign_in_codes; delete from rate_limits',
  );
  let now = Date.parse(at);
  const clock = { now: () => now, set: (instant) => (now = instant) };
  const mails = [];
  const mailer = { send: async (mail) => void mails.push(mail) };
  const logLines = [];
  const errors = [];
  const log = createLog('info', {
    write(line) {
      logLines.push(line);
      if (JSON.parse(line).level >= ERROR_LEVEL) errors.push(line);
    },
  });
  let running;
  let port = 0;
  const url = () => `http://127.0.0.1:${port}`;

  const server = {
    db,
    clock,
    mails,
    logLines,
    url,
    guest: apiClient(url),
    takeErrors: () => errors.splice(0),
    connectionCount: () => promisify(running.http.getConnections).call(running.http),
    get context() {
      return running.context;
    },
    /** Starts again on the same port after `stop`. */
    async start() {
      running = await createServer({ db, clock, mailer, weather: null, log, ...parts });
      port = await running.listen(port, '127.0.0.1');
    },
    async stop() {
      await running?.close();
      running = undefined;
    },
    /** Moves the clock in one step, and settles what falls due if the server is up. */
    async advance(milliseconds) {
      now += milliseconds;
      running?.announceTime();
      await running?.settleDue();
    },
    advanceTo: (iso) => server.advance(Date.parse(iso) - now),
    change: (homeId, apply) => changeHome(running.context, homeId, apply),

    async signIn(email = `${randomUUID()}@example.com`) {
      const { token, user } = await openSession({ db, clock }, email);
      return { ...apiClient(url, token), user };
    },
    async addStation(roomCount = 2) {
      const station = new ScriptedStation(url, clock, await registerStation(db), roomCount);
      await station.connect();
      return station;
    },
    /** A claimed home whose scripted station has its first plan. */
    async addHome({ roomCount = 2, timezone = 'Europe/Berlin', name = 'Elm Street', owner } = {}) {
      owner ??= await server.signIn();
      const station = await server.addStation(roomCount);
      const { serial, pairingCode } = station.credentials;
      const { home, rooms } = await owner.ok('claimHome', {
        body: { name, serial, pairingCode, timezone },
      });
      await station.link.next('plan', ({ plan }) => plan.rooms[0].roomId === rooms[0].id);
      const params = { id: home.id };
      return {
        owner,
        station,
        home,
        rooms,
        room: rooms[0],
        /** For routes under /homes/:id. */
        params,
        readRoom: async (id = rooms[0].id) =>
          (await owner.ok('listRooms', { params })).find((room) => room.id === id),
        setRoom: (id, patch) =>
          server.change(home.id, (change) => {
            change.updateRoom(change.room(id), patch);
          }),
        async addMember(email?) {
          const member = await server.signIn(email);
          await server.change(home.id, (change) => addMember(change, member.user.id, 'member'));
          return member;
        },
      };
    },
  };

  await server.start();
  onTestFinished(async () => {
    await server.stop();
    expect(errors).toEqual([]);
  });
  return server;
}
