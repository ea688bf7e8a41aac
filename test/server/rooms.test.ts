import { MIGRATIONS_FOLDER } from '@roomtide/server/paths';
import { addRoom } from '@roomtide/server/services/devices/add-room';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from './support/database';
import { serviceableHome } from './support/installer';

test('unnamed rooms keep their numbers through ordering and removal, and share no name', async () => {
  const { server, owner, params, rooms } = await serviceableHome();
  const names = async () => (await owner.ok('listRooms', { params })).map(({ name }) => name);
  const add = () => server.change(params.id, (change) => addRoom(change, {}));
  const rename = ({ id }, name) =>
    owner.call('nameRooms', { params, body: { rooms: [{ id, name, icon: 'other' }] } });
  const [third, fourth] = [await add(), await add()];
  const phone = await owner.listen();

  await owner.ok('orderRooms', { params, body: { roomIds: [fourth.id, rooms[1].id] } });
  await phone.next('home.changed', ({ topic }) => topic === 'rooms');
  await owner.ok('removeRoom', { params: third });
  expect(await names()).toEqual(['Room 4', 'Room 2', 'Room 1']);

  await rename(rooms[0], 'room 2').expect(400);
  await rename(rooms[0], 'Room 5').expect(200);
  await add();
  expect(await names()).toEqual(['Room 4', 'Room 2', 'Room 5', 'Room 6']);
});

test('limits and a holiday’s setback are each season’s own, and come back with it', async () => {
  const { owner, params, room, enterPin, readRoom } = await serviceableHome();
  const changeOver = (systemMode) => owner.ok('changeOver', { params, body: { systemMode } });
  await enterPin();
  await owner.ok('setRoomSettings', { params: room, body: { maxTarget: 21 } });
  const dates = { startAt: '2027-01-13T00:00:00Z', endAt: '2027-02-01T00:00:00Z' };
  await owner.ok('startMode', { params, body: { type: 'holiday', ...dates, setbackTemp: 10 } });

  await changeOver('cooling');
  await owner.ok('setRoomSettings', { params: room, body: { minTarget: 22 } });
  expect(await readRoom()).toMatchObject({ targetTemp: 28, minTarget: 22, maxTarget: 30 });
  await changeOver('heating');
  expect(await readRoom()).toMatchObject({ targetTemp: 10, minTarget: 5, maxTarget: 21 });
});

test('limits stored by 1.0 go to the season that the home is in', async () => {
  const { db, drop } = await createTestDatabase({ migrated: false });
  onTestFinished(drop);
  const query = (text) => db.$client.query(text);
  const [initial, ...later] = readMigrationFiles({ migrationsFolder: MIGRATIONS_FOLDER });
  await query(initial.sql.join(';'));
  await query(`
    insert into stations (serial, secret_hash, pairing_code_hash, installer_pin_hash) values ('S', '', '', '');
    insert into homes (name, station_serial, timezone, system_mode, station_online, created_at)
      values ('Elm Street', 'S', 'UTC', 'cooling', true, now());
    insert into rooms (home_id, position, name, min_target)
      select id, 1, 'room 2', 22 from homes union select id, 2, null, 5 from homes`);

  for (const { sql } of later) await query(sql.join(';'));

  const widest = { minTarget: 5, maxTarget: 30 };
  expect((await query('select number, limits from rooms order by position')).rows).toEqual([
    { number: 1, limits: { heating: widest, cooling: { minTarget: 22, maxTarget: 30 } } },
    { number: 14, limits: { heating: widest, cooling: widest } },
  ]);
});
