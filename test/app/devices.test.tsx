import { MINUTE, toIso } from '@roomtide/core/time';
import { screen } from '@testing-library/react-native';
import { aDevice, aSetup } from './support/device-fixtures';
import { id, NOW } from './support/fixtures';
import { homeId, installation } from './support/installer-fixtures';
import { renderApp } from './support/render-app';
import { press, type } from './support/user';

const OK = { ok: true } as const;
const NEWS = { type: 'home.changed', homeId, topic: 'installer' } as const;

it('leads from an empty network to sorted rooms, and does not let the boiler be forgotten', async () => {
  let setup = aSetup({ stationOnline: false, stationConnected: false, networkListed: false });
  const { api, emit, navigate } = await renderApp({
    answers: {
      listRooms: [],
      getSetup: () => setup,
      saveSetup: () => setup,
      setPairing: OK,
      testRelay: OK,
    },
  });
  const become = (next) => ((setup = aSetup(next)), emit(NEWS));
  await navigate('RoomsSetup');
  await screen.findByText('Waiting for your base station');
  await become({});
  await press('Pair a device');

  const others = [
    aDevice('sensor', 'Kitchen sensor'),
    aDevice('relay', 'Freezer'),
    ...[1, 2, 3].map((n) => aDevice('relay', `Output ${n}`)),
  ];
  await become({
    pairing: { until: toIso(NOW + 4 * MINUTE), open: true },
    devices: [...others, aDevice('valve', 'Aqara valve')],
  });
  await screen.findByText(/^Aqara valve has joined/);
  screen.getByText(/^[34]:\d\d$/);
  await become({
    devices: [...others, aDevice('valve', 'Aqara valve', { status: { setpoint: 24 } })],
  });

  await screen.findByText('4 to sort');
  await press('Aqara valve, Radiator valve, 19.0°, Turned');
  await press('New room', 'radio');
  screen.getByText('A new room joins the schedule “Everyday”.');
  await type('Room name', 'Study');
  await press('Add room');
  await press(/^Output 2,/);
  await press('Not the boiler? Try 10 min');
  await press('Kitchen', 'radio');
  await press('Underfloor', 'radio');
  await press('Next');

  expect(await screen.findByRole('button', { name: 'Say what starts the boiler' })).toBeDisabled();
  await press('Output 1', 'radio');
  await press('Finish');
  await screen.findByText('Rooms saved');
  expect(api.calls('testRelay')).toMatchObject([
    { body: { deviceId: 'Output-2', notBoiler: true } },
  ]);
  expect(api.calls('saveSetup')[0].body).toEqual({
    rooms: [
      {
        name: 'Kitchen',
        icon: 'kitchen',
        emitter: 'floor',
        deviceIds: ['Kitchen-sensor', 'Output-2'],
      },
      { name: 'Study', icon: 'office', deviceIds: ['Aqara-valve'] },
    ],
    boilerId: 'Output-1',
    outdoorId: null,
    unusedIds: ['Freezer', 'Output-3'],
    warmOnTime: true,
  });
});

it('lets an installer set an offset, and replace a device with one that can do its job', async () => {
  const equipped = {
    ...installation,
    networkListed: true,
    devices: [
      aDevice('sensor', 'Old sensor', { channel: 2, roomId: id(500) }),
      aDevice('sensor', 'New sensor'),
      aDevice('relay', 'Plug'),
    ],
  };
  const { api, navigate } = await renderApp({
    answers: {
      getInstallation: equipped,
      changeDevice: equipped,
      replaceDevice: equipped,
      stayInInstallerMode: OK,
    },
  });
  await navigate('InstallerMode', { homeId });
  await press(/^Old sensor,/);
  for (let step = 0; step < 3; step++) await press('Decrease Offset');
  await press('Save settings');
  await screen.findByText('Settings saved');
  expect(api.calls('changeDevice')).toMatchObject([
    { params: { deviceId: 'Old-sensor' }, body: { offset: -0.3 } },
  ]);

  await press(/^Old sensor,/);
  await press('Replace');
  expect(screen.queryByRole('radio', { name: 'Plug' })).toBeNull();
  await press('New sensor', 'radio');
  await press('Replace device');
  await screen.findByText('Old sensor replaced');
  expect(api.calls('replaceDevice')[0].body).toEqual({ successorId: 'New-sensor' });
});
