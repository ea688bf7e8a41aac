import type { Geofence } from '@roomtide/core/contract';
import { HOUR, toIso } from '@roomtide/core/time';
import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { aHome, aMode, id, NOW, user } from './support/fixtures';
import { renderApp } from './support/render-app';
import { press, type } from './support/user';

const region = { id: id(70), lat: 52.52, lon: 13.405, radiusM: 500 };
const aGeofence = (overrides: Partial<Geofence> = {}): Geofence => ({
  enabled: true,
  location: { lat: 52.52, lon: 13.405 },
  radiusM: 500,
  awayOnLastExit: true,
  homeOnFirstEntry: true,
  pausedUntil: null,
  earlyArrivalModeId: null,
  offerCounting: false,
  members: [
    { userId: user.id, name: 'Anna', phone: 'none', inside: null, reportedAt: null },
    {
      userId: id(2),
      name: 'Ben',
      phone: 'other',
      inside: false,
      reportedAt: toIso(NOW - 3 * HOUR),
    },
  ],
  ...overrides,
});

const start = (answers = {}, home = {}) =>
  renderApp({
    answers: {
      listHomes: [aHome({ geofenceEnabled: true, ...home })],
      getGeofence: aGeofence(),
      ...answers,
    },
  });

describe('geofencing', () => {
  it('counts a member in only with permission, and stops watching at sign-out', async () => {
    const { api, services, navigate } = await start({}, { role: 'member' });
    const { geofencing } = services;
    api.answer('joinGeofence', () => {
      api.answer('reportPresence', { regions: [region] });
      return aGeofence();
    });
    await navigate('Geofencing');
    await screen.findByText('Updated 3 h ago');
    expect(screen.getAllByRole('switch')).toHaveLength(1);

    geofencing.obstacle.mockResolvedValue('denied');
    await press('Count me in', 'switch');
    await screen.findByText('Continue');
    expect(screen.queryAllByText('Not now')).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
    await press('Continue');
    await press('Open settings');
    expect(services.location.openSettings).toHaveBeenCalled();
    expect(screen.getByRole('switch')).not.toBeChecked();
    expect(api.calls('joinGeofence')).toEqual([]);

    geofencing.obstacle.mockResolvedValue('accuracyOff');
    await press('Count me in', 'switch');
    await press('Continue');
    await press('Turn it on');
    expect(geofencing.requestPermission).toHaveBeenCalledTimes(3);
    await waitFor(() => expect(screen.queryByText('Turn it on')).not.toBeOnTheScreen());

    geofencing.obstacle.mockResolvedValue(null);
    await press('Count me in', 'switch');
    await press('Continue');
    await waitFor(() => expect(geofencing.watch).toHaveBeenCalledWith([region]));

    geofencing.stop.mockClear();
    api.refuse('getPrediction', 401, { code: 'signed_out', message: 'Sign in again' });
    await navigate('Weather');
    await waitFor(() => expect(geofencing.stop).toHaveBeenCalled());
  });

  it('offers to count someone on Home, and warns that signing out would start Away', async () => {
    const { api, navigate } = await start({ getGeofence: aGeofence({ offerCounting: true }) });
    const [anna, ben] = aGeofence().members;
    const counted = aGeofence({ members: [{ ...anna, phone: 'this', inside: true }, ben] });
    await press('Count me');
    api.answer('joinGeofence', counted);
    api.answer('getGeofence', counted);
    await press('Continue');
    await waitFor(() =>
      expect(screen.queryByText('Should geofencing count you?')).not.toBeOnTheScreen(),
    );

    await navigate('Tabs', { screen: 'More' });
    await press('Sign out');
    await screen.findByText(/Everyone else is out, so Elm Street will switch to Away/);
  });

  it('lets the owner place a home that has no location, and keeps the edits if saving fails', async () => {
    const { api, navigate } = await start(
      { getGeofence: aGeofence({ enabled: false, location: null }), updateGeofence: aGeofence() },
      { lat: null, lon: null },
    );
    await navigate('Geofencing');
    await press('Set location');
    await type('Latitude', '48,137');
    await type('Longitude', '11,575');
    await press('Increase Radius');
    expect(screen.getByLabelText(/radius of 750 m around 48.137° N, 11.575° E/)).toBeTruthy();

    api.drop('updateGeofence');
    await press('Save area');
    await screen.findByText(/You’re offline/);
    api.restore('updateGeofence');
    await press('Save area');
    await screen.findByText('Home area saved');
    expect(api.calls('updateGeofence')[1].body).toEqual({
      location: { lat: 48.137, lon: 11.575 },
      radiusM: 750,
    });
  });

  it('pauses for a party, and for a guest', async () => {
    const paused = aGeofence({ pausedUntil: toIso(NOW + 2 * HOUR) });
    const { api, navigate } = await start({ pauseGeofence: paused });
    await press('Party');
    expect(await screen.findByRole('switch', { name: /^Someone’s home/ })).toBeChecked();
    await press('Someone’s home until 21:45', 'switch');
    await press('Start party');
    expect(api.calls('startMode')[0].body).toMatchObject({ pauseGeofence: false });

    await navigate('Geofencing');
    await press(/Someone’s home until…/);
    await press('8 h', 'radio');
    api.answer('getGeofence', paused);
    await press('Pause geofencing');
    await screen.findByText('Someone’s home until 19:45');
    expect(api.calls('pauseGeofence')[0].body).toEqual({ durationMinutes: 480 });
  });

  it('asks on Home whether to end the holiday after an early return', async () => {
    const active = aMode({ type: 'holiday', setbackTemp: 16 });
    const { api } = await start({
      getModes: { active, booked: [] },
      getGeofence: aGeofence({ earlyArrivalModeId: active.id }),
    });
    await press('End holiday');
    await waitFor(() => expect(screen.queryByText('End holiday?')).not.toBeOnTheScreen());
    expect(api.calls('cancelMode')[0].params.modeId).toBe(active.id);
  });
});
