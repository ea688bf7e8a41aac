import { request } from '@roomtide/app/src/api/client';
import { phoneZone } from '@roomtide/app/src/format/phone-zone';
import { NOT_CONFIRMED_MESSAGE } from '@roomtide/core/contract';
import { HOUR, localTime, MINUTE, toIso } from '@roomtide/core/time';
import { screen, waitFor } from '@testing-library/react-native';
import { aHome, aNotification, aRoom, everyday, id, NOW } from './support/fixtures';
import { installation } from './support/installer-fixtures';
import { renderApp } from './support/render-app';
import { press } from './support/user';

const homeId = aHome().id;
const UNAVAILABLE = { code: 'unavailable', message: 'Roomtide is unavailable for a moment.' };

const aFault = (kind, label, more = {}) => ({
  key: kind,
  kind,
  label,
  roomId: id(100),
  deviceId: null,
  title: `${label} in Living room`,
  advice: `What to do about ${label}`,
  needsInstaller: false,
  since: toIso(NOW - HOUR),
  ...more,
});
const faults = [
  aFault('noSensor', 'No sensor', { needsInstaller: true }),
  aFault('lowBattery', 'Low battery', { deviceId: 'valve' }),
];
const valve = {
  id: 'valve',
  name: 'Window valve',
  kind: 'valve',
  roomId: id(100),
  place: 'Living room',
  online: true,
  batteryPct: 9,
  batteryLow: true,
  signalPct: 80,
  lastSeen: toIso(NOW - 5 * MINUTE),
  faults: [faults[1]],
};

it('shows a fault in one line on Home, on its room, on Health and to an installer', async () => {
  const { navigate } = await renderApp({
    answers: {
      listFaults: faults,
      listDeviceHealth: [valve],
      listRooms: [aRoom({ faults, activity: 'estimated' })],
      getInstallation: { ...installation, faults: [faults[1]] },
    },
  });
  await screen.findByRole('button', { name: /, Probably heating, No sensor, Low battery$/ });
  await press('Needs attention: No sensor in Living room, and 1 more');
  await screen.findByText('What to do about Low battery');
  await screen.findByLabelText(
    /^Window valve, Living room, seen \d min ago, Low battery 9%, Signal 80%$/,
  );

  await navigate('RoomDetail', { roomId: id(100) });
  await screen.findByText('What to do about No sensor');
  expect(screen.getByText(/^An estimate/)).toBeOnTheScreen();
  await press('Open installer mode');
  await screen.findAllByText('Installer PIN');

  await navigate('InstallerMode', { homeId });
  await press('Needs attention: Low battery in Living room');
  await screen.findByText('What to do about Low battery');
});

it('says neither "Now" nor "paused" nor "is on" while the station is cut off', async () => {
  const { navigate } = await renderApp({
    answers: {
      listHomes: [aHome({ stationConnected: false })],
      awaitDelivery: { delivered: false },
      pauseRoom: aRoom(),
    },
  });
  await press('Party');
  await press('Start party');
  await screen.findByText('Party is saved. Waiting for the base station.');

  await navigate('RoomDetail', { roomId: id(100) });
  await screen.findByText(/^Last 19.6°/);
  expect(screen.getByText('Not known')).toBeOnTheScreen();
  await press('Air the room');
  await press(/^Pause for/);
  await screen.findByText('Saved. Waiting for the base station.');
});

it('names the room and what to try when a change is not confirmed', async () => {
  const { api, navigate } = await renderApp();
  api.refuse('boostRoom', 504, { code: 'not_confirmed', message: NOT_CONFIRMED_MESSAGE });
  await navigate('RoomDetail', { roomId: id(100) });
  await press(/^Boost/);
  await screen.findByText(NOT_CONFIRMED_MESSAGE);
  expect(screen.getByText(/Living room.*plugged in.*try again/)).toBeOnTheScreen();
  expect(screen.getByText(/^Now 19.6°/)).toBeOnTheScreen();
});

it('owns up to a server that answers 503 over an open socket, until it is back', async () => {
  const { api, emit, navigate } = await renderApp({ answers: { getInstallation: installation } });
  await navigate('InstallerMode', { homeId });
  await screen.findByText('Online');
  const routes = ['listHomes', 'listRooms', 'getInstallation'];
  for (const route of routes) api.refuse(route, 503, UNAVAILABLE);
  await emit({ type: 'home.changed', homeId, topic: 'installer' });
  await screen.findByText(/^Server unavailable · Last updated \d\d:\d\d$/);
  expect(screen.queryByText('Online')).toBeNull();

  await navigate('RoomDetail', { roomId: id(100) });
  await screen.findByText(/^Last 19.6°/);
  routes.forEach(api.restore);
  await screen.findByText(/^Now 19.6°/);
});

it('dates each home by when it was last known to be current', async () => {
  const cabin = aHome({ id: id(11), name: 'Cabin' });
  const { api, emit, setOnline } = await renderApp({ answers: { listHomes: [aHome(), cabin] } });
  const updatedAt = (at) =>
    screen.findByText(new RegExp(`Last updated .*${localTime(at, phoneZone()).slice(0, 4)}\\d$`));
  const switchHomes = async (from, to) => {
    await press(`${from}, switch home`);
    await press(to, 'radio');
    await screen.findByText('Living room');
  };
  await screen.findByText('Living room');
  await switchHomes('Elm Street', 'Cabin');
  const fetches = api.calls('listRooms').length;
  await emit({ type: 'server.time', now: NOW + 8 * HOUR });
  await waitFor(() => expect(api.calls('listRooms').length).toBeGreaterThan(fetches));
  await setOnline(false);

  await updatedAt(NOW + 8 * HOUR);
  await switchHomes('Cabin', 'Elm Street');
  await updatedAt(NOW);
});

it('sends a create again under the same key only while its answer is missing', async () => {
  const { api } = await renderApp({ answers: { createSchedule: everyday } });
  const create = () => request('createSchedule', { params: { id: homeId }, body: everyday });
  api.drop('createSchedule');
  await expect(create()).rejects.toThrow();
  api.restore('createSchedule');
  await create();
  await create();

  const [lost, retry, another] = api.calls('createSchedule').map((call) => call.idempotencyKey);
  expect([typeof lost, retry === lost, another === lost]).toEqual(['string', true, false]);
});

it('lets someone who has lost their only home read why', async () => {
  const notice = aNotification({ homeId: null, type: 'household', title: 'Cabin was deleted' });
  await renderApp({
    answers: {
      listHomes: [],
      countUnread: { count: 1 },
      listNotifications: { items: [notice], nextCursor: null },
    },
  });
  await press(/^Notifications/);
  await screen.findByText('Cabin was deleted');
});
