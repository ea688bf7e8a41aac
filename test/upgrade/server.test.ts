import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { createLog, createServer, migrateDatabase } from '@roomtide/server';
import { effectsOfTable } from '@roomtide/server/models/effects';
import { MIGRATIONS_FOLDER } from '@roomtide/server/paths';
import { openSession } from '@roomtide/server/services/auth/sessions';
import { getTableColumns, getTableName, isTable } from 'drizzle-orm';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { apiClient } from '../server/support/api';
import { createTestDatabase } from '../server/support/database';

const fixture = (name) =>
  String(gunzipSync(readFileSync(join(import.meta.dirname, 'server', name))));
const models = Object.assign(
  {},
  ...Object.values(import.meta.glob('../../server/src/models/*.ts', { eager: true })),
);
const tables = Object.values(models).filter(isTable);

describe('the models', () => {
  test('are what the migrations build', async () => {
    const { generateDrizzleJson, generateMigration } = createRequire(import.meta.url)(
      'drizzle-kit/api',
    );
    const meta = join(MIGRATIONS_FOLDER, 'meta');
    const newest = readdirSync(meta).findLast((name) => name.endsWith('_snapshot.json'));
    const migrated = JSON.parse(readFileSync(join(meta, newest), 'utf8'));
    const modelled = generateDrizzleJson(models, migrated.id, undefined, 'snake_case');
    expect(await generateMigration(migrated, modelled)).toEqual([]);
  });

  test('parse their JSON, and say what they affect', () => {
    const columns = tables.flatMap((table) => Object.values(getTableColumns(table)));
    expect(columns.filter(({ dataType }) => dataType === 'json').map(({ name }) => name)).toEqual(
      [],
    );
    expect(() => tables.map(getTableName).map(effectsOfTable)).not.toThrow();
  });
});

// The dump is of release 1.0's demo home, and the answers are what that release gave from it.
describe('a database of release 1.0', () => {
  const { now, token, answers } = JSON.parse(fixture('answers.json.gz'));
  const clock = { now: () => now };
  let database, server, url, anna, countsBefore;

  async function rowCounts() {
    const { rows } = await database.db.$client.query(
      "select tablename from pg_tables where schemaname = 'public'",
    );
    const counts = {};
    for (const { tablename } of rows) {
      counts[tablename] = (await database.db.$client.query(`select from ${tablename}`)).rowCount;
    }
    return counts;
  }

  beforeAll(async () => {
    database = await createTestDatabase({ migrated: false });
    const restore = new pg.Client(database.url);
    await restore.connect();
    await restore.query(fixture('database.sql.gz'));
    await restore.end();
    countsBefore = await rowCounts();
    const { db } = database;
    await migrateDatabase(db);
    const mailer = { send: () => Promise.reject(new Error('No mail leaves this test')) };
    server = await createServer({ db, clock, mailer, weather: null, log: createLog('error') });
    const port = await server.listen(0, '127.0.0.1');
    url = () => `http://127.0.0.1:${port}`;
    anna = apiClient(url, token);
  });
  afterAll(() => server.close().then(database.drop));

  test('keeps every row, and each can be read', async () => {
    // Days and room models are worked out again from the readings.
    const { energy_uses, room_days, thermal_models, ...kept } = countsBefore;
    expect(await rowCounts()).toMatchObject({ ...kept, cost_settings: energy_uses });
    for (const table of tables) await database.db.select().from(table);
  });

  test.each(answers.filter(({ name }) => name !== 'getInsights'))(
    'answers $name as it did, to the same token',
    async ({ name, input, answer }) => {
      if (answer.previous) answer.previous.coverage = expect.closeTo(answer.previous.coverage, 3);
      expect(await anna.ok(name, input)).toMatchObject(answer);
    },
  );

  test('keeps the id by which an assistant knows its link', async () => {
    const [link] = await database.db.select().from(models.voiceLinks);
    expect(link.agentUserId).toBe(link.userId);
  });

  test('gives savings from the same days, valued by the same bill', async () => {
    const { input, answer } = answers.find(({ name }) => name === 'getInsights');
    const { recordedDays, energyUse } = answer;
    expect(await anna.ok('getInsights', input)).toMatchObject({
      recordedDays,
      energyUse,
      savings: { percent: expect.closeTo(answer.savings.percent, -0.7) },
      rooms: expect.arrayContaining(
        answer.rooms.map(({ roomId, hours }) => expect.objectContaining({ roomId, hours })),
      ),
      savedEnergy: { money: { currency: energyUse.currency } },
    });
  });

  test('remembers the suggestion that was applied, and can undo it', async () => {
    const { input, answer } = answers.find(({ name }) => name === 'getInsights');
    const applied = answer.applied.map(({ id, advice, appliedAt }) => ({ id, advice, appliedAt }));
    expect((await anna.ok('getInsights', input)).applied).toMatchObject(applied);
    await anna.ok('undoSuggestion', { params: { ...input.params, appliedId: applied[0].id } });
  });

  test('lets a former member and an installer take their names out of its inboxes', async () => {
    const inbox = async () => JSON.stringify(await anna.ok('listNotifications'));
    for (const name of ['clara', 'ivo']) {
      expect(await inbox()).toContain(`${name}@example.com`);
      const session = await openSession({ db: database.db, clock }, `${name}@example.com`);
      await apiClient(url, session.token).ok('deleteAccount');
    }
    expect(await inbox()).not.toMatch(/clara|ivo/i);
  });
});
