import { DAY, HOUR, MINUTE } from '@roomtide/core/time';
import { supportGrants } from '@roomtide/server/models/installer';
import { codeMatches } from '@roomtide/server/services/auth/secrets';
import { revokeGrant } from '@roomtide/server/services/support/end-grants';
import { expect, test, vi } from 'vitest';
import { otherThan, serviceableHome } from './support/installer';

vi.mock('@roomtide/server/services/auth/secrets', { spy: true });

const ACCESS_ENDED = { code: 'access_ended', message: 'Access ended' };

test("a revoked grant ends at once, and fails the installer's next action", async () => {
  const { owner, params, room, admitInstaller, enterCode, inbox, readRoom } =
    await serviceableHome();
  const { installer, grant } = await admitInstaller();
  const phone = await installer.listen();
  expect(await owner.ok('listGrants', { params })).toMatchObject([
    { state: 'accepted', installer: { displayName: 'Ivo' }, expiresAt: '2027-01-13T13:00:00.000Z' },
  ]);

  await owner.ok('revokeGrant', { params: { ...params, grantId: grant.id } });
  expect(await phone.next('grant.revoked')).toMatchObject({ grantId: grant.id });
  await installer
    .call('setRoomSettings', { params: { id: room.id }, body: { maxTarget: 20 } })
    .expect(403, ACCESS_ENDED);
  await enterCode(installer, grant.code).expect(400);
  expect((await readRoom()).maxTarget).toBe(30);
  expect(await inbox('supportRequest')).toEqual([
    'Ivo (ivo@example.com) used your support code and can now change the installer settings of Elm Street.',
    'Access to Elm Street for Ivo (ivo@example.com) was revoked.',
  ]);
});

test('a change that was admitted just before the revocation is not applied', async () => {
  const { server, home, params, admitInstaller } = await serviceableHome();
  const { installer, grant } = await admitInstaller();
  const waiting = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  let late;
  await server.change(home.id, async (change) => {
    late = installer.call('changeOver', { params, body: { systemMode: 'cooling' } }).then();
    await expect
      .poll(async () => (await server.db.$client.query(waiting)).rowCount)
      .toBeGreaterThan(0);
    await revokeGrant(change, grant.id);
  });
  expect((await late).body).toEqual(ACCESS_ENDED);
  expect(await server.change(home.id, (change) => change.home.systemMode)).toBe('heating');
});

test('a grant expires on time, however busy its installer is, and is forgotten later', async () => {
  const { server, owner, params, admitInstaller, inbox } = await serviceableHome();
  const { installer } = await admitInstaller(1);
  const phone = await installer.listen();
  for (const step of [20 * MINUTE, 20 * MINUTE, 20 * MINUTE - 1]) {
    await server.advance(step);
    await installer.ok('stayInInstallerMode', { params });
  }

  await server.advance(1);
  await phone.next('grant.revoked');
  await installer.call('getInstallation', { params }).expect(403, ACCESS_ENDED);
  expect(await owner.ok('listGrants', { params })).toMatchObject([{ state: 'expired' }]);
  expect((await inbox('supportRequest'))[1]).toMatch(/has expired/);
  await server.advance(90 * DAY);
  expect(await owner.ok('listGrants', { params })).toEqual([]);
});

test('a code binds to the first account, which may use it again after idling', async () => {
  const { server, home, params, createGrant, enterCode, inbox } = await serviceableHome();
  const { code } = await createGrant();
  const rivals = [await server.signIn(), await server.signIn()];
  const answers = await Promise.all(rivals.map((rival) => enterCode(rival, code)));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 400]);
  const [first, second] = answers[0].ok ? rivals : rivals.toReversed();
  for (let miss = 0; miss < 6; miss++) await enterCode(second, code).expect(400);

  await server.advance(HOUR);
  expect((await first.call('getInstallation', { params })).body.code).toBe('installer_idle');
  const typed = {
    serial: ` ${home.stationSerial.toLowerCase()}`,
    code: code.replace(/^.../, '$&-'),
  };
  await first.ok('acceptGrant', { body: typed });
  expect(await inbox('supportRequest')).toHaveLength(1);
});

test('twenty wrong codes at once each count: five are compared, and void the code', async () => {
  const { server, owner, params, createGrant, enterCode, inbox } = await serviceableHome();
  const { code } = await createGrant();
  const guesser = await server.signIn();
  const [miss] = await Promise.all(
    Array.from({ length: 20 }, () => enterCode(guesser, otherThan(code)).expect(400)),
  );

  const [stored] = await server.db.select().from(supportGrants);
  const compared = vi.mocked(codeMatches).mock.calls.filter(([, hash]) => hash === stored.codeHash);
  expect(compared).toHaveLength(5);
  expect(Object.values(stored)).not.toContain(code);
  await enterCode(guesser, code).expect(400, miss.body);
  await guesser
    .call('acceptGrant', { body: { serial: 'ZZZZZZZZZZZZ', code } })
    .expect(400, miss.body);
  expect(await owner.ok('listGrants', { params })).toMatchObject([
    { state: 'revoked', voided: true },
  ]);
  expect(await inbox('supportRequest')).toEqual([expect.stringContaining('after 5 wrong codes')]);
});

test("the fifth try may be right, and a right code costs the home's other codes nothing", async () => {
  const { server, createGrant, enterCode } = await serviceableHome();
  const [one, other] = [await createGrant(), await createGrant()];
  const installer = await server.signIn();
  for (let miss = 0; miss < 4; miss++) await enterCode(installer, otherThan(one.code)).expect(400);
  for (let again = 0; again < 3; again++) await enterCode(installer, one.code).expect(200);
  await enterCode(await server.signIn(), other.code).expect(200);
});

test('grants last 1 to 72 whole hours, and five can be open', async () => {
  const { owner, params, createGrant } = await serviceableHome();
  for (const hours of [0, 73, 1.5, '2']) {
    const { body } = await owner.call('createGrant', { params, body: { hours } });
    expect(body.fields).toEqual({ hours: 'Access lasts 1 to 72 hours' });
  }
  for (const hours of [1, 2, 3, 4, 72]) await createGrant(hours);
  await owner.call('createGrant', { params, body: { hours: 1 } }).expect(409);
});

test('an installer reads no other home, and nothing of the household, by route or socket', async () => {
  const house = await serviceableHome();
  const { server, owner, params, room, station } = house;
  const neighbour = await server.addHome({ owner, name: 'Cottage' });
  const { installer, grant, installation } = await house.admitInstaller();
  const phone = await installer.listen();
  const ownersPhone = await owner.listen();

  await house.addMember('ben@example.com');
  await owner.ok('updateHome', { params, body: { location: { lat: 52.5201, lon: 13.4051 } } });
  const holiday = {
    startAt: '2027-01-13T11:00:00Z',
    endAt: '2027-02-20T11:00:00Z',
    setbackTemp: 12.5,
  };
  await owner.ok('startMode', { params, body: { type: 'holiday', ...holiday } });
  await station.report({ [room.id]: { temp: 19.3 } });
  await ownersPhone.next('room.update', (event) => event.room.currentTemp === 19.3);

  const { text } = await installer.call('getInstallation', { params }).expect(200);
  expect(text).not.toMatch(/Anna|Ben|@|52\.52|13\.405|2027-02|holiday|12\.5/);
  for (const name of ['listRooms', 'getModes', 'listSchedules', 'getPrediction', 'listGrants']) {
    await installer.call(name, { params }).expect(404);
  }
  expect(await installer.ok('listHomes')).toEqual([]);

  const foreignPin = { pin: neighbour.station.credentials.installerPin };
  const foreign = await owner.ok('enterInstallerMode', {
    params: neighbour.params,
    body: foreignPin,
  });
  const move = (channel, roomId) =>
    installer.call('assignChannel', {
      params: { ...params, channelId: channel.id },
      body: { roomId },
    });
  await move(installation.channels[0], neighbour.room.id).expect(404);
  await move(foreign.channels[0], room.id).expect(404);
  await installer.call('getInstallation', { params: neighbour.params }).expect(404);
  await installer
    .call('setRoomSettings', { params: { id: neighbour.room.id }, body: {} })
    .expect(404);
  await installer.call('changeInstallerPin', { params, body: { pin: '000000' } }).expect(403);
  await owner
    .call('revokeGrant', { params: { ...neighbour.params, grantId: grant.id } })
    .expect(404);

  await owner.ok('revokeGrant', { params: { ...params, grantId: grant.id } });
  await phone.next('grant.revoked');
  const news = phone.heard.filter(({ type }) => type !== 'server.time');
  expect(news).toMatchObject([{ type: 'grant.revoked' }]);
});

test('deleting a home removes its grants and ends installer access', async () => {
  const { server, owner, params, admitInstaller, enterCode } = await serviceableHome();
  const { installer, grant } = await admitInstaller();
  const phone = await installer.listen();

  await owner.ok('deleteHome', { params });
  await phone.next('grant.revoked');
  await installer.call('getInstallation', { params }).expect(404);
  await enterCode(installer, grant.code).expect(400);
  expect(await server.db.$count(supportGrants)).toBe(0);
});
