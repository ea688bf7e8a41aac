import {
  splitPastedPair,
  typedLocationSchema,
} from '@roomtide/app/src/screens/location/coordinates';
import { HOUR, MINUTE, toIso } from '@roomtide/core/time';
import { screen } from '@testing-library/react-native';
import { aHome, aMode, aRoom, id, NOW, someFacts } from './support/fixtures';
import { renderApp } from './support/render-app';
import { press, type } from './support/user';
import { aPrediction, COMFORT_AT, forecast } from './support/weather-fixtures';

describe('weather and prediction', () => {
  it('leads from the card on Home to the forecast and the lead that applies in each room', async () => {
    await renderApp({ answers: { getPrediction: aPrediction() } });
    await press(/Low of −12° tonight\. Heating starts 60 min early, sooner in 1 room\./);

    await screen.findByText('Heating starts 60 min early');
    expect(screen.getByText('Elm Street')).toBeOnTheScreen();
    expect(screen.getByLabelText(/Forecast for the next 24 hours.*lowest −12\.0°/)).toBeTruthy();
    expect(
      screen.getByText('Starts at 03:45, warm by 06:00 2 h 15 min early, as learned'),
    ).toBeTruthy();
    expect(screen.getByText('Starts at 05:00 60 min early for the cold')).toBeTruthy();
  });

  it('promises no early start during a holiday, and names the rooms on hold', async () => {
    const hold = {
      temp: 25,
      until: aMode().endAt,
      kind: 'hours',
      source: 'app',
      author: null,
      waiting: false,
    };
    const active = aMode({ type: 'holiday', setbackTemp: 16 });
    await renderApp({
      answers: {
        getPrediction: aPrediction(),
        getModes: { active, booked: [] },
        listRooms: [aRoom({ hold })],
      },
    });
    expect(
      await screen.findByText('Low of −12° tonight. Rooms stay at 16°. Living room is on hold.'),
    ).toBeTruthy();
  });

  it('does not call it the night’s low while it goes on falling', async () => {
    const getPrediction = aPrediction({ forecast: { ...forecast, low: forecast.hours[6] } });
    await renderApp({ answers: { getPrediction } });
    expect(await screen.findByText(/^Down to −8° by 23:00\./)).toBeTruthy();
  });

  it('puts a refused switch back and says why', async () => {
    const { api, navigate } = await renderApp({
      answers: {
        getPrediction: aPrediction({ enabled: false, leadMinutes: 0 }),
        setPrediction: aPrediction(),
      },
    });
    await navigate('Weather');
    await screen.findByText('Prediction would start heating 60 min early');

    api.refuse('setPrediction', 503, { code: 'busy', message: 'Try again in a moment' });
    await press('Prediction', 'switch');
    await screen.findByText('Try again in a moment');
    await screen.findByRole('switch', { name: 'Prediction', checked: false });

    api.restore('setPrediction');
    await press('Prediction', 'switch');
    await screen.findByText('Heating starts 60 min early');
    expect(api.calls('setPrediction').at(-1).body).toEqual({ enabled: true });
  });

  it('calls an old forecast unavailable, and shows a member no switch', async () => {
    const stale = aPrediction({ forecast: { ...forecast, fetchedAt: toIso(NOW - 7 * HOUR) } });
    const { navigate } = await renderApp({
      answers: { getPrediction: stale, listHomes: [aHome({ role: 'member' })] },
    });
    await navigate('Weather');
    await screen.findByText('Weather unavailable');
    expect(screen.queryByText('Heating starts 60 min early')).toBeNull();
    expect(screen.queryByRole('switch')).toBeNull();
  });

  it('switches Warm on time from the room', async () => {
    const planned = [
      { startAt: COMFORT_AT - 90 * MINUTE, comfortAt: COMFORT_AT, reason: 'warmOnTime' as const },
    ];
    const { api, navigate } = await renderApp({
      answers: {
        getPrediction: aPrediction(),
        getRoomFacts: someFacts({ earlyStart: { coldLeadMinutes: 0, coldLeadUntil: 0, planned } }),
        setWarmOnTime: aPrediction({
          rooms: [{ roomId: id(100), warmOnTime: false, learned: true, next: null }],
        }),
      },
    });
    await navigate('RoomDetail', { roomId: id(100) });
    await screen.findByText('Starts at 04:30, warm by 06:00 1 h 30 min early, as learned');
    await press('Warm on time', 'switch');
    await screen.findByRole('switch', { name: 'Warm on time', checked: false });
    expect(api.calls('setWarmOnTime')).toMatchObject([
      { params: { id: id(100) }, body: { enabled: false } },
    ]);
  });
});

describe('the home location', () => {
  async function openEditor() {
    const app = await renderApp({ answers: { updateHome: ({ body }) => aHome(body.location) } });
    await app.navigate('HomeLocation');
    return app;
  }

  it('names a wrong coordinate, then saves one typed with a decimal comma', async () => {
    const { api } = await openEditor();
    await type('Latitude', '95');
    await type('Longitude', ' −3,7 ');
    await press('Save location');
    await screen.findByText('Enter a latitude between −90 and 90');

    await type('Latitude', '40,42');
    await press('Save location');
    await screen.findByText('Location saved');
    expect(api.calls('updateHome')).toMatchObject([
      { body: { location: { lat: 40.42, lon: -3.7 } } },
    ]);
    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });

  it('explains before the phone asks, and points to the settings after a refusal', async () => {
    const { services } = await openEditor();
    services.location.requestPermission.mockResolvedValueOnce(false);
    await press('Use my location');
    await screen.findByText('Find your home');
    expect(services.location.requestPermission).not.toHaveBeenCalled();
    await press('Continue');
    await press('Open settings');
    expect(services.location.openSettings).toHaveBeenCalled();

    services.location.hasPermission.mockResolvedValue(true);
    await press('Use my location');
    expect(await screen.findByDisplayValue('48.137')).toBeTruthy();
  });

  it.each([
    ['52.52, 13.41', { lat: 52.52, lon: 13.41 }],
    ['33,87° S, 151,21° E', { lat: -33.87, lon: 151.21 }],
    ['(40.71,-74.01)', { lat: 40.71, lon: -74.01 }],
    [
      `52°31'12.0"N 13°24'18.0"E`,
      { lat: expect.closeTo(52.52, 6), lon: expect.closeTo(13.405, 6) },
    ],
    ['33° 52′ 12″ S, 0° 7,2′ W', { lat: expect.closeTo(-33.87, 6), lon: expect.closeTo(-0.12, 6) }],
    ['51.5n 0.12w', { lat: 51.5, lon: -0.12 }],
  ])('reads %s as pasted from a map', (pasted, place) => {
    expect(typedLocationSchema.parse(splitPastedPair(pasted))).toEqual(place);
  });

  it('does not take a decimal comma for a pair', () => {
    expect(splitPastedPair('52,52')).toBeNull();
  });
});
