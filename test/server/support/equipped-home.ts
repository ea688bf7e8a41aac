import { STATION_PROTOCOL } from '@roomtide/core/contract';
import { registerStation } from '@roomtide/server';
import { ScriptedStation } from './scripted-station';
import { startServer } from './test-server';

const ABILITIES = {
  valve: ['temperature', 'heat', 'battery', 'child_lock'],
  thermostat: ['temperature', 'heat', 'cool'],
  relay: ['heat', 'cool'],
  sensor: ['temperature', 'humidity', 'battery'],
  contact: ['contact', 'battery'],
  unusable: [],
};

let made = 0;

export function aDevice(kind, name?, more = {}) {
  const id = `0x00158d0001${(++made).toString(16).padStart(6, '0')}`;
  const unusableReason = kind === 'unusable' ? 'not_climate' : null;
  const make = { vendor: 'Aqara', model: 'E1', abilities: ABILITIES[kind] };
  return { id, name: name ?? id, kind, unusableReason, wired: null, ...make, ...more };
}

/** A scripted station that lists a Zigbee network in place of channels. */
export class ListingStation extends ScriptedStation {
  constructor(
    private server,
    credentials,
  ) {
    super(server.url, server.clock, credentials, 0);
  }

  static async start(server, devices, credentials?) {
    const station = new ListingStation(server, credentials ?? (await registerStation(server.db)));
    await station.connect();
    if (devices) await station.list(devices);
    return station;
  }

  hello() {
    return { ...super.hello(), protocol: STATION_PROTOCOL };
  }

  /** Resolves once the server has taken the list in, which it does before it answers a report. */
  async list(devices, pairingUntil = null) {
    this.link.send({ type: 'devices', devices, pairingUntil });
    await this.report();
  }

  /** Takes `{ [deviceId]: what differs from a healthy device that measures nothing }`. */
  reportDevices(statuses) {
    const report = this.makeReport();
    const unknown = [
      'batteryPct',
      'temp',
      'measuredAt',
      'humidity',
      'setpoint',
      'contactOpen',
      'active',
      'opening',
      'unansweredSince',
    ];
    const usual = {
      ...Object.fromEntries(unknown.map((field) => [field, null])),
      ...{ online: true, batteryLow: false, alarm: false, signalPct: 80, lastSeen: report.at },
    };
    const devices = Object.entries(statuses).map(([id, status]) => ({ id, ...usual, ...status }));
    return this.sendReports([{ ...report, devices }]);
  }

  /** Where the latest plan has each device: in a room's id, or in a role. */
  places() {
    const { layout = [], rooms } = this.plan;
    const roomOf = (place) => rooms.find(({ channels }) => channels.includes(place))?.roomId;
    return Object.fromEntries(layout.map(({ id, place }) => [id, roomOf(place) ?? place]));
  }
}

/** The ways that tests act on a home's devices. */
export function fitter(owner, params) {
  const onDevice = (route) => (device, body?) =>
    owner.call(route, { params: { ...params, deviceId: device.id }, body });
  const readSetup = () => owner.ok('getSetup', { params });
  return {
    readSetup,
    save: (body) => owner.call('saveSetup', { params, body }),
    change: onDevice('changeDevice'),
    remove: onDevice('removeDevice'),
    replace: (device, successor) =>
      onDevice('replaceDevice')(device, { successorId: successor.id }),
    /** Each device's room or role, by name. */
    async places() {
      const { devices, rooms } = await readSetup();
      const placeOf = ({ roomId, role }) => rooms.find(({ id }) => id === roomId)?.name ?? role;
      return Object.fromEntries(devices.map((device) => [device.name, placeOf(device)]));
    },
  };
}

/** A home that has just been claimed, whose station has found these devices. */
export async function claimedWith(devices) {
  const server = await startServer();
  const owner = await server.signIn('anna@example.com');
  const station = await ListingStation.start(server, devices);
  const { home } = await owner.ok('claimHome', {
    body: { ...station.credentials, name: 'Elm Street', timezone: 'Europe/Berlin' },
  });
  const params = { id: home.id };
  return { server, owner, station, params, ...fitter(owner, params) };
}

/** The same with the proposal accepted, and the owner in installer mode. */
export async function sortedWith(devices) {
  const house = await claimedWith(devices);
  const { owner, params, station } = house;
  const { body: setup } = await house.save((await house.readSetup()).proposal).expect(200);
  await owner.ok('enterInstallerMode', { params, body: { pin: station.credentials.installerPin } });
  return { ...house, roomIds: Object.fromEntries(setup.rooms.map(({ name, id }) => [name, id])) };
}
