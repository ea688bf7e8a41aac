import { CLOSE_CODES, wiredDeviceId } from '@roomtide/core/contract';
import { MINUTE } from '@roomtide/core/time';
import { registerStation } from '@roomtide/server';
import { renewSecret } from '@roomtide/server/services/stations/register';
import { describe, expect, test } from 'vitest';
import { aDevice, claimedWith, fitter, ListingStation, sortedWith } from './support/equipped-home';
import { startServer } from './support/test-server';

const wired = (kind, name, channel, room, more = {}) =>
  aDevice(kind, name, { wired: { channel, room, normallyOpen: kind === 'relay' }, ...more });

describe('channels from a settings file', () => {
  /** A home whose station speaks protocol 1, with a sensor and a relay in each of six rooms. */
  async function firstReleaseHome() {
    const server = await startServer();
    const house = await server.addHome({ roomCount: 1 });
    const { owner, params, station } = house;
    const devices = [1, 2, 3, 4, 5, 6].flatMap((room) => [
      wired('sensor', `sensor ${room}`, 2 * room - 1, room),
      wired('relay', `relay ${room}`, 2 * room, room),
    ]);
    async function rewire(channels) {
      await station.disconnect();
      station.channels = channels;
      await station.connect();
    }
    await rewire(
      devices.map(({ kind, wired: { channel, room } }) => ({
        number: channel,
        room,
        type: kind === 'relay' ? 'actuator' : kind,
      })),
    );
    const { channels, rooms } = await owner.ok('enterInstallerMode', {
      params,
      body: { pin: station.credentials.installerPin },
    });
    await owner.ok('assignChannel', {
      params: { ...params, channelId: channels[0].id },
      body: { roomId: rooms[5].id },
    });
    const upgrade = (listed?) => ListingStation.start(server, listed, station.credentials);
    return { ...house, ...fitter(owner, params), rooms, devices, rewire, upgrade };
  }

  test('an upgraded station keeps every room as the installer left it, with nobody doing anything', async () => {
    const { rooms, devices, upgrade, readSetup } = await firstReleaseHome();
    const station = await upgrade();
    await expect.poll(() => station.plan?.rooms[5].channels).toEqual([1, 11, 12]);
    expect(station.plan.layout).toBeUndefined();

    await station.list([...devices, aDevice('relay', 'Freezer plug')]);

    const expected = devices.map(({ id, wired }, index) => [
      id,
      rooms[index ? wired.room - 1 : 5].id,
    ]);
    await expect.poll(() => station.places()).toEqual(Object.fromEntries(expected));
    expect(station.plan.layout[1]).toMatchObject({ place: 2, normallyOpen: true });
    expect((await readSetup()).rooms.map(({ id }) => id)).toEqual(rooms.map(({ id }) => id));
  });

  test('the file is read once: another device on its number is a new device', async () => {
    const { devices, upgrade, places } = await firstReleaseHome();
    const station = await upgrade(devices);
    await station.list([wired('sensor', 'garden', 1, 1), ...devices.slice(1)]);
    expect(await places()).toMatchObject({ garden: null, 'sensor 1': 'Room 6' });
  });

  test('a station that names no devices loses a channel’s room when its type changes', async () => {
    const { station, rooms, rewire } = await firstReleaseHome();
    await rewire([{ number: 1, type: 'actuator', room: null }, ...station.channels.slice(1)]);
    await expect
      .poll(() => station.plan.rooms.find(({ roomId }) => roomId === rooms[5].id).channels)
      .toEqual([11, 12]);
  });

  test('a seventh room gets a number although all twelve are taken', async () => {
    const { devices, upgrade, save, places } = await firstReleaseHome();
    const valve = aDevice('valve', 'Loft valve');
    await upgrade([...devices, valve]);
    const before = await places();
    await save({ rooms: [{ name: 'Loft', icon: 'other', deviceIds: [valve.id] }] }).expect(200);
    expect(await places()).toEqual({ ...before, 'Loft valve': 'Loft' });
  });

  test('a device that the file names takes its room when it is paired later, and no other does', async () => {
    const unpaired = (name, channel) =>
      wired('sensor', name, channel, channel, { id: wiredDeviceId(channel) });
    const { station, places } = await claimedWith([unpaired('hall', 1), unpaired('attic', 2)]);
    const hall = wired('sensor', 'hall', 1, 1);
    await station.list([hall, unpaired('cellar', 2)]);
    expect(await places()).toEqual({ hall: 'Room 1', cellar: null });
    await expect.poll(() => Object.keys(station.places())).toEqual([hall.id]);
  });
});

describe('a dead station', () => {
  const network = [aDevice('valve', 'Study valve'), aDevice('relay', 'Boiler')];

  test('a new secret shuts out the old one, and brings an empty station its plan', async () => {
    const { server, station, roomIds } = await sortedWith(network);
    const { serial } = station.credentials;
    const secret = await renewSecret(server.db, serial);

    expect(await station.link.closed).toBe(CLOSE_CODES.unauthorized);
    await expect(station.connect()).rejects.toThrow(`Closed with ${CLOSE_CODES.unauthorized}`);
    const fresh = await ListingStation.start(server, [], { serial, secret });
    await expect
      .poll(() => fresh.plan && Object.values(fresh.places()))
      .toEqual([roomIds.Study, 'boiler']);
    await expect(renewSecret(server.db, 'AAAA00001111')).rejects.toThrow(
      'No station has the serial AAAA00001111',
    );
  });

  test('a home moves with its rooms, devices, people and history, and the old station lets go', async () => {
    const { server, owner, params, station, roomIds, readSetup } = await sortedWith(network);
    const id = roomIds.Study;
    await owner.ok('invite', { params, body: { email: 'ben@example.com' } });
    await station.report({ [id]: { temp: 19 } });
    await server.advance(15 * MINUTE);
    const belongings = () =>
      Promise.all([
        owner.ok('getReadings', { params: { id }, query: { range: 'last24h' } }),
        owner.ok('listSchedules', { params }),
        owner.ok('getHousehold', { params }),
      ]);
    const before = await belongings();
    const successor = await ListingStation.start(server, network.slice(1));
    const move = () => owner.ok('moveHome', { params, body: successor.credentials });

    await move();
    expect(await move()).toMatchObject({
      stationSerial: successor.credentials.serial,
      stationOnline: true,
    });

    expect(await belongings()).toEqual(before);
    await expect.poll(() => Object.values(successor.places())).toEqual([id, 'boiler']);
    await expect.poll(() => station.plan).toMatchObject({ rooms: [], layout: [] });
    expect((await readSetup()).devices).toMatchObject([
      { membership: 'joined' },
      { membership: 'missing' },
    ]);
    await successor.list(network);
    expect((await readSetup()).devices[1]).toMatchObject({ membership: 'joined', roomId: id });

    await successor.report({ [id]: { temp: 20.5 } });
    await station.report({ [id]: { temp: 5 } });
    const held = await owner.ok('setTarget', { params: { id }, body: { targetTemp: 23 } });
    expect(held).toMatchObject({ currentTemp: 20.5, targetTemp: 23 });
  });

  test('a home moves only to a free station that is plugged in, with its code', async () => {
    const { server, owner, params } = await sortedWith(network);
    const refusal = async (body) => (await owner.call('moveHome', { params, body })).body.code;
    const unplugged = await registerStation(server.db);
    expect(await refusal({ ...unplugged, pairingCode: '00001111' })).toBe('serial_not_found');
    expect(await refusal(unplugged)).toBe('station_offline');
    expect(await refusal((await server.addHome()).station.credentials)).toBe('already_claimed');
  });
});
