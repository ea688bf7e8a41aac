import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { migrateDatabase } from '@roomtide/server';
import { homes } from '@roomtide/server/models/homes';
import { mailOutbox } from '@roomtide/server/models/notifications';
import { rooms } from '@roomtide/server/models/rooms';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../server/support/database';

const IN_TROUBLE = `
  set search_path = public;
  update homes set station_online = false;
  delete from mail_outbox;
  update rooms set
    live = live::jsonb || '{"target": 20.5, "sensorLost": true, "batteryLow": true}',
    watch = jsonb_set(watch::jsonb, '{heating}', '{"frost": true, "notWarming": true,
      "toldNotWarmingAt": 5, "stall": {"since": 1, "seenAt": 9, "lowest": 400}}')
    where name = 'Office';
  insert into mail_outbox (home_id, mail, next_attempt_at)
    select id, json_build_object('to', 'a@example.com', 'subject', '', 'html', '', 'text', text), now()
    from homes, unnest(array['Base station offline', 'Risk of frost in Office']) as text`;

test('the faults that release 1.0 had told of stay, and count as told', async () => {
  const { db, url, drop } = await createTestDatabase({ migrated: false });
  onTestFinished(drop);
  const old = new pg.Client(url);
  await old.connect();
  await old.query(
    String(gunzipSync(readFileSync(`${import.meta.dirname}/server/database.sql.gz`))),
  );
  await old.query(IN_TROUBLE);
  await old.end();
  await migrateDatabase(db);

  const [{ faults }] = await db.select().from(homes);
  const office = (await db.select().from(rooms)).find(({ name }) => name === 'Office');
  expect(faults.map(({ kind, roomId, tellAt }) => [kind, roomId, tellAt]).sort()).toEqual([
    ...['frost', 'lowBattery', 'notWarming', 'sensorLost'].map((kind) => [kind, office.id, null]),
    ['stationOffline', null, null],
  ]);
  expect(office.vitals).toMatchObject({ frost: true, response: { failure: { missed: 2050 } } });
  expect(await db.select().from(mailOutbox).orderBy(mailOutbox.urgent)).toMatchObject([
    { faultKey: 'stationOffline/house/' },
    { urgent: true },
  ]);
});
