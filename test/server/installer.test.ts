import { DAY, MINUTE, toIso } from '@roomtide/core/time';
import { memberships } from '@roomtide/server/models/homes';
import { installerPins } from '@roomtide/server/models/installer';
import { readings } from '@roomtide/server/models/readings';
import { describe, expect, test } from 'vitest';
import { otherThan, serviceableHome } from './support/installer';

async function unlocked() {
  const house = await serviceableHome();
  const { owner, params, room } = house;
  const { body: installation } = await house.enterPin().expect(200);
  return {
    ...house,
    channels: installation.channels,
    changeOver: (systemMode) => owner.ok('changeOver', { params, body: { systemMode } }),
    configure: (body) => owner.call('setRoomSettings', { params: { id: room.id }, body }),
    hold: (targetTemp, id = room.id) =>
      owner.call('setTarget', { params: { id }, body: { targetTemp, holdHours: 24 } }),
  };
}

describe('the PIN', () => {
  test('twenty wrong ones at once count as twenty, and lock it for 15 minutes', async () => {
    const { server, station, enterPin } = await serviceableHome();
    const wrong = otherThan(station.credentials.installerPin);
    const answers = await Promise.all(Array.from({ length: 20 }, () => enterPin(wrong)));
    expect(answers.filter(({ body }) => body.code === 'wrong_pin')).toHaveLength(4);
    expect(answers.filter(({ body }) => body.code === 'pin_locked')).toHaveLength(16);
    expect(await server.db.select().from(installerPins)).toMatchObject([{ tries: 20 }]);

    await server.advance(15 * MINUTE - 1);
    expect((await enterPin()).body.message).toBe('Too many wrong PINs. Try again in 1 min.');
    await server.advance(1);
    for (let miss = 0; miss < 4; miss++) await enterPin(wrong).expect(400);
    await enterPin().expect(200);
    expect((await enterPin(wrong)).body.message).toBe('That PIN is not right. 4 tries left.');
  });

  test('a new one replaces the printed one until the home is deleted', async () => {
    const { owner, params, station, enterPin, inbox } = await unlocked();
    const { serial, pairingCode, installerPin } = station.credentials;
    await owner.ok('changeInstallerPin', { params, body: { pin: otherThan(installerPin) } });
    await enterPin().expect(400);
    await enterPin(otherThan(installerPin)).expect(200);
    expect(await inbox('installerChange')).toEqual(['Anna changed the installer PIN.']);

    await owner.ok('deleteHome', { params });
    const { home } = await owner.ok('claimHome', {
      body: { name: 'Again', serial, pairingCode, timezone: 'Europe/Berlin' },
    });
    await owner.ok('enterInstallerMode', { params: { id: home.id }, body: { pin: installerPin } });
  });

  test("it opens one of the owner's phones, until exit or until they own the home no more", async () => {
    const { server, owner, params, station, enterPin, addMember } = await unlocked();
    const refusal = async (who) => (await who.call('getInstallation', { params })).body.code;
    const body = { pin: station.credentials.installerPin };
    await (await addMember()).call('enterInstallerMode', { params, body }).expect(403);
    expect(await refusal(await server.signIn('anna@example.com'))).toBe('installer_only');

    await owner.ok('exitInstallerMode');
    expect(await refusal(owner)).toBe('installer_only');
    await enterPin().expect(200);
    await server.db.update(memberships).set({ role: 'member' });
    expect(await refusal(owner)).toBe('access_ended');
  });

  test('the mode closes after 30 idle minutes, and refreshing is no activity', async () => {
    const { server, owner, params, configure } = await unlocked();
    await server.advance(29 * MINUTE);
    await configure({ maxTarget: 25 }).expect(200);
    await server.advance(30 * MINUTE - 1);
    await owner.ok('getInstallation', { params });
    await server.advance(1);
    await owner.call('stayInInstallerMode', { params }).expect(403);
    expect((await configure({ maxTarget: 24 })).body.code).toBe('installer_idle');
  });
});

describe('channels', () => {
  test('the station follows a move, history stays, and the new sensor is no open window', async () => {
    const { server, owner, params, station, rooms, channels, inbox, readRoom } = await unlocked();
    const [warm, cool] = rooms.map(({ id }) => id);
    await station.report({ [warm]: { temp: 22 }, [cool]: { temp: 18 } });
    const history = await server.db.select().from(readings);
    const move = ({ id }, roomId) =>
      owner.ok('assignChannel', { params: { ...params, channelId: id }, body: { roomId } });

    await move(channels[0], null);
    await move(channels[1], warm);
    const { channels: shown } = await move(channels[1], warm);
    expect(shown[1]).toMatchObject({
      roomId: warm,
      signalPct: 80,
      lastSeen: toIso(server.clock.now()),
    });
    await expect.poll(() => station.plan.rooms.map((room) => room.channels)).toEqual([[2], []]);
    expect(history).toContainEqual(expect.objectContaining({ roomId: cool, temp: 18 }));
    expect(await server.db.select().from(readings)).toEqual(history);
    expect(await inbox('installerChange')).toEqual([
      'Anna moved the thermostat on channel 1 from Room 1 to no room.',
      'Anna moved the thermostat on channel 2 from Room 2 to Room 1.',
    ]);

    await server.advance(MINUTE);
    await station.report({ [warm]: { temp: 18 } });
    expect(await readRoom(warm)).toMatchObject({ currentTemp: 18, windowOpen: false });
  });

  test('a new room takes its channel and a schedule, also after the station reconnects', async () => {
    const { owner, params, station, room, channels } = await unlocked();
    const attic = { name: ' Attic ', icon: 'office' };
    await owner.call('addRoom', { params, body: { ...attic, channelId: room.id } }).expect(404);
    const { rooms } = await owner.ok('addRoom', {
      params,
      body: { ...attic, channelId: channels[1].id },
    });
    expect(rooms.map(({ name }) => name)).toEqual(['Room 1', 'Room 2', 'Attic']);

    await station.disconnect();
    await station.connect();
    await expect.poll(() => station.plan.rooms.map((one) => one.channels)).toEqual([[1], [], [2]]);
    expect(station.targetOf(rooms[2].id)).toBe(21);
    expect((await owner.ok('getInstallation', { params })).channels[1].roomId).toBe(rooms[2].id);
  });

  test('only the owner removes a room, and only an empty one', async () => {
    const { server, owner, params, station, rooms, channels, admitInstaller } = await unlocked();
    const { installer } = await admitInstaller();
    const [gone, kept] = rooms.map(({ id }) => id);
    const remove = (who) => who.call('removeRoom', { params: { id: gone } });
    await station.report({ [gone]: {}, [kept]: {} });
    await remove(owner).expect(409);
    await owner.ok('assignChannel', {
      params: { ...params, channelId: channels[0].id },
      body: { roomId: kept },
    });
    await remove(installer).expect(404);
    await remove(owner).expect(200);

    await station.report({ [gone]: {}, [kept]: {} });
    await expect.poll(() => station.plan.rooms).toMatchObject([{ roomId: kept, channels: [1, 2] }]);
    expect(await server.db.selectDistinct({ id: readings.roomId }).from(readings)).toEqual([
      { id: kept },
    ]);
  });
});

describe('room settings', () => {
  test('a maximum below a running hold lowers the target at the station', async () => {
    const { station, room, hold, configure, readRoom } = await unlocked();
    await hold(26).expect(200);
    await configure({ maxTarget: 24 }).expect(200);
    await expect.poll(() => station.targetOf(room.id)).toBe(24);
    expect((await readRoom()).why).toMatchObject({ reason: 'hold', limitedFrom: 26 });
  });

  test('a minimum above the maximum is refused, in one request or two', async () => {
    const { configure, readRoom } = await unlocked();
    await configure({ minTarget: 22, maxTarget: 20 }).expect(400);
    await configure({ minTarget: 18, maxTarget: 20 }).expect(200);
    expect((await configure({ minTarget: 20.5 })).body.fields).toEqual({
      minTarget: 'The minimum (20.5 °C) cannot be above the maximum (20 °C)',
    });
    await configure({ maxTarget: 17.5 }).expect(400);
    await configure({ maxTarget: 31 }).expect(400);
    expect(await readRoom()).toMatchObject({ minTarget: 18, maxTarget: 20 });
  });

  test('the owner is told who changed what, from what to what, and members are not', async () => {
    const { owner, station, room, hold, admitInstaller, addMember, inbox } = await unlocked();
    const member = await addMember();
    await hold(23).expect(200);
    await owner.ok('setNotificationSetting', { body: { type: 'supportRequest', enabled: false } });
    const { installer } = await admitInstaller();
    await installer.ok('setRoomSettings', {
      params: { id: room.id },
      body: { allowHeating: false, minTarget: 5, maxTarget: 22.5, windowSensitivity: 'high' },
    });
    expect(await inbox('installerChange')).toEqual([
      'Ivo (ivo@example.com) changed heating from allowed to off, the maximum from 30 °C to 22.5 °C and window sensitivity from medium to high.',
    ]);
    expect(await inbox('installerChange', member)).toEqual([]);
    await expect.poll(() => station.targetOf(room.id)).toBe(7);
  });
});

describe('changeover', () => {
  test('a room cooling at 26 gets its heating value at once', async () => {
    const { owner, station, room, hold, changeOver, readRoom } = await unlocked();
    await changeOver('cooling');
    await hold(26).expect(200);
    const { version } = station.plan;
    const phone = await owner.listen();

    await changeOver('heating');
    expect(await readRoom()).toMatchObject({ targetTemp: 21, hold: null });
    await station.link.next(
      'plan',
      ({ plan }) => plan.version > version && plan.systemMode === 'heating',
    );
    expect([station.plan.systemMode, station.targetOf(room.id)]).toEqual(['heating', 21]);
    await phone.next('home.changed', ({ topic }) => topic === 'home');
    await phone.next('room.update', (event) => event.room.targetTemp === 21);
  });

  test('no hold, unconfirmed target or holiday at 16 makes a room cool to 16', async () => {
    const { server, owner, params, station, rooms, hold, changeOver, addMember, inbox } =
      await unlocked();
    const member = await addMember();
    const inDays = (days) => toIso(server.clock.now() + days * DAY);
    for (const start of [0, 5]) {
      const body = {
        type: 'holiday',
        startAt: inDays(start),
        endAt: inDays(start + 2),
        setbackTemp: 16,
      };
      await owner.ok('startMode', { params, body });
    }
    await hold(16).expect(200);
    station.acknowledges = false;
    const { version } = station.plan;
    const unconfirmed = hold(16, rooms[1].id).then();
    await station.link.next('plan', ({ plan }) => plan.version > version);

    await changeOver('cooling');
    expect((await unconfirmed).status).toBe(504);
    const { plan } = await station.link.next('plan', ({ plan }) => plan.systemMode === 'cooling');
    const targets = plan.rooms
      .flatMap((room) => [...room.segments, ...room.fallbackWeek])
      .map(([, target]) => target);
    expect(new Set(targets)).toEqual(new Set([24, 27, 28]));
    expect(await owner.ok('getModes', { params })).toMatchObject({
      active: { setbackTemp: 28 },
      booked: [{ setbackTemp: 28 }],
    });
    expect(await inbox('installerChange', member)).toEqual([
      'Anna changed Elm Street from heating to cooling. All holds have ended. The holiday temperature went from 16 °C to 28 °C.',
    ]);
  });

  test('an open window stays open, and its 7 °C is never a cooling target', async () => {
    const { station, room, changeOver, readRoom } = await unlocked();
    await station.report({ [room.id]: { contactOpen: true } });
    expect((await readRoom()).targetTemp).toBe(7);
    await changeOver('cooling');
    expect(await readRoom()).toMatchObject({ windowOpen: true, targetTemp: null });
    await expect.poll(() => station.targetOf(room.id)).toBeNull();
  });

  test('choosing the season that already runs changes nothing', async () => {
    const { hold, changeOver, readRoom, inbox } = await unlocked();
    await hold(23).expect(200);
    await changeOver('heating');
    expect((await readRoom()).targetTemp).toBe(23);
    expect(await inbox('installerChange')).toEqual([]);
  });
});
