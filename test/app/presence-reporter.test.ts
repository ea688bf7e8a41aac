import { http } from '@roomtide/app/src/api/client';
import { startPresenceReporter, syncPresence } from '@roomtide/app/src/presence/reporter';
import { phoneGeofencing } from '@roomtide/app/src/services/geofencing';
import { storeSession } from '@roomtide/app/src/store/session';
import * as BackgroundTask from 'expo-background-task';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { createFakeServices } from './support/fake-services';
import { id, TOKEN, user } from './support/fixtures';
import { createStandInApi } from './support/stand-in-api';

jest.mock('expo-location');
jest.mock('expo-task-manager');
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

const { Inside, Outside, Unknown } = Location.GeofencingRegionState;
const system = jest.mocked(Location);
const flat = { id: id(70), lat: 52.52, lon: 13.405, radiusM: 500 };
const cabin = { id: id(71), lat: 54, lon: 12, radiusM: 2000 };

/** A closed app that watches two homes: the bundle has loaded, and nothing renders. */
async function closedApp() {
  const api = createStandInApi({ reportPresence: { regions: [flat, cabin] } });
  const services = { ...createFakeServices(), geofencing: phoneGeofencing };
  http.defaults.adapter = api.adapter;
  await storeSession(services.secureStore, { token: TOKEN, user });
  startPresenceReporter(services);
  await syncPresence(services);

  const tasks = Object.fromEntries(jest.mocked(TaskManager.defineTask).mock.calls);
  const [crossingTask] = system.startGeofencingAsync.mock.lastCall;
  const [checkTask] = jest.mocked(BackgroundTask.registerTaskAsync).mock.lastCall;
  return {
    api,
    services,
    crossingTask,
    cross: ({ id: identifier }, state) =>
      tasks[crossingTask]({ data: { region: { identifier, state } }, error: null }),
    fail: (message) => tasks[crossingTask]({ data: null, error: { message } }),
    check: () => tasks[checkTask]({}),
    sent: () => api.calls('reportPresence').at(-1).body.reports,
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  system.getProviderStatusAsync.mockResolvedValue({ locationServicesEnabled: true });
  system.getBackgroundPermissionsAsync.mockResolvedValue({ granted: true });
  system.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  jest.mocked(TaskManager.isTaskRegisteredAsync).mockResolvedValue(true);
});

describe('a phone with the app closed', () => {
  it('watches every home, and reports a side with the stored token and no coordinates', async () => {
    const { api, cross, sent } = await closedApp();
    await cross(cabin, Outside);
    expect(system.startGeofencingAsync.mock.calls.map(([, regions]) => regions)).toEqual([
      [
        { identifier: flat.id, latitude: 52.52, longitude: 13.405, radius: 500 },
        { identifier: cabin.id, latitude: 54, longitude: 12, radius: 2000 },
      ],
    ]);
    expect(sent()).toEqual([{ regionId: cabin.id, inside: false, sequence: expect.any(Number) }]);
    expect(api.calls('reportPresence').at(-1).token).toBe(TOKEN);
  });

  it('takes an unknown state for no exit', async () => {
    const { cross, sent } = await closedApp();
    await cross(flat, Unknown);
    expect(sent()).toEqual([]);
  });

  it('sends the latest of what it could not send at its next check', async () => {
    const { api, services, cross, check, sent } = await closedApp();
    api.drop('reportPresence');
    await Promise.all([cross(flat, Outside), cross(cabin, Outside), cross(flat, Inside)]);
    const arrived = jest.fn(() => ({ regions: [flat, cabin] }));
    api.answer('reportPresence', arrived);
    await check();
    expect(arrived).toHaveBeenCalledTimes(1);
    expect(sent()).toMatchObject([
      { regionId: cabin.id, inside: false },
      { regionId: flat.id, inside: true },
    ]);
    expect(services.crashReporter.record).not.toHaveBeenCalled();
  });

  it('keeps its reports in order when its clock is set back', async () => {
    const { cross, sent } = await closedApp();
    await cross(flat, Outside);
    const [exit] = sent();
    const clock = jest.spyOn(Date, 'now').mockReturnValue(1000);
    await cross(flat, Inside).finally(() => clock.mockRestore());
    expect(sent()[0].sequence).toBeGreaterThan(exit.sequence);
  });

  it('learns of a changed circle from the answer to a report', async () => {
    const { api, cross } = await closedApp();
    api.answer('reportPresence', { regions: [{ ...flat, id: id(72), radiusM: 750 }] });
    await cross(flat, Outside);
    expect(system.startGeofencingAsync.mock.lastCall[1]).toMatchObject([{ radius: 750 }]);
  });

  it.each([
    ['no home counts it', (api) => api.answer('reportPresence', { regions: [] })],
    [
      'its session has ended',
      (api) => api.refuse('reportPresence', 401, { code: 'signed_out', message: 'Sign in again' }),
    ],
  ])('stops watching and forgets once %s', async (_, change) => {
    const { api, cross, check, crossingTask, sent } = await closedApp();
    change(api);
    await cross(flat, Outside);
    expect(TaskManager.unregisterTaskAsync).toHaveBeenCalledWith(crossingTask);
    expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalled();
    await check();
    expect(sent()).toEqual([]);
  });

  it('stops counting as outside once the permission is withdrawn', async () => {
    const { cross, check, sent } = await closedApp();
    await cross(flat, Outside);
    system.getBackgroundPermissionsAsync.mockResolvedValue({ granted: false });
    await check();
    expect(sent().map(({ inside }) => inside)).toEqual([null, null]);
    expect(system.startGeofencingAsync).toHaveBeenCalledTimes(1);
  });

  it('says at once that Location Accuracy went off, and watches again when it is back', async () => {
    const { services, cross, fail, check, sent } = await closedApp();
    await cross(flat, Outside);
    system.getProviderStatusAsync.mockResolvedValueOnce({
      locationServicesEnabled: true,
      networkAvailable: false,
    });
    await fail('Geofencing not available.');
    expect(sent().map(({ inside }) => inside)).toEqual([null, null]);
    expect(services.crashReporter.record).not.toHaveBeenCalled();

    await check();
    expect(system.startGeofencingAsync).toHaveBeenCalledTimes(2);
    await fail('Too many geofences.');
    expect(services.crashReporter.record).toHaveBeenCalledTimes(1);
  });
});

describe('the permission', () => {
  it('is asked for the background and accuracy only after the foreground is granted', async () => {
    system.requestBackgroundPermissionsAsync.mockResolvedValue({ granted: true });
    system.enableNetworkProviderAsync.mockRejectedValue(new Error('Declined'));
    for (const granted of [false, true]) {
      system.requestForegroundPermissionsAsync.mockResolvedValue({ granted });
      await phoneGeofencing.requestPermission();
      expect(system.requestBackgroundPermissionsAsync).toHaveBeenCalledTimes(Number(granted));
      expect(system.enableNetworkProviderAsync).toHaveBeenCalledTimes(Number(granted));
    }
  });

  it.each([{ android: { accuracy: 'coarse' } }, { ios: { accuracy: 'reduced' } }])(
    'is not enough with %j',
    async (details) => {
      system.getForegroundPermissionsAsync.mockResolvedValue({ granted: true, ...details });
      expect(await phoneGeofencing.obstacle()).toBe('approximate');
    },
  );
});
