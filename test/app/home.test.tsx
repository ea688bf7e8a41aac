import { pointAt, RING_RADIUS } from '@roomtide/app/src/components/dial/geometry';
import { roomBadges } from '@roomtide/app/src/screens/room/room-badges';
import {
  NOT_CONFIRMED_MESSAGE,
  type Hold,
  type Room,
  type StationStatus,
} from '@roomtide/core/contract';
import { HOUR, MINUTE, toIso } from '@roomtide/core/time';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { aHome, aMode, aRoom, id, NOW } from './support/fixtures';
import { renderApp } from './support/render-app';
import { press, type } from './support/user';

// Each card asks for its badges once whenever it is drawn.
jest.mock('@roomtide/app/src/screens/room/room-badges', () => {
  const actual = jest.requireActual('@roomtide/app/src/screens/room/room-badges');
  return { ...actual, roomBadges: jest.fn(actual.roomBadges) };
});

const homeId = aHome().id;
const hold: Hold = {
  temp: 23,
  until: toIso(NOW + 3 * HOUR),
  kind: 'hours',
  source: 'app',
  author: 'Ben',
  waiting: false,
};
const dial = () => screen.getByLabelText('Target temperature');
const dialShows = (text: string) =>
  waitFor(() => expect(dial()).toHaveAccessibilityValue({ text }));

async function openRoom(overrides: Partial<Room> = {}, home = aHome()) {
  let room = aRoom(overrides);
  const app = await renderApp({
    answers: {
      listHomes: [home],
      listRooms: () => [room],
      setTarget: ({ body }) => (room = { ...room, targetTemp: body.targetTemp }),
      boostRoom: () => (room = aRoom({ targetTemp: 23, hold: { ...hold, kind: 'boost' } })),
      resumeSchedule: () => (room = aRoom()),
      nameRooms: ({ body }) => [(room = aRoom(body.rooms[0]))],
    },
  });
  await press(/^Living room,/);
  await screen.findByLabelText('Target temperature');
  const sends = (...bodies: object[]) =>
    waitFor(() => expect(app.api.calls('setTarget').map(({ body }) => body)).toEqual(bodies));
  return { ...app, sends };
}

function dragThrough(...temps: number[]) {
  const touches = [temps[0], ...temps, temps.at(-1)].map((temp) => {
    const { x, y } = pointAt(temp, RING_RADIUS);
    return { absoluteX: x + 60, absoluteY: y + 90 };
  });
  return act(async () => fireGestureHandler(getByGestureTestId('dial-drag'), touches));
}

describe('Home', () => {
  it('redraws only the card of the room that changed', async () => {
    const { emit } = await renderApp();
    await screen.findByRole('button', {
      name: 'Living room, 19.6°, humidity 46%, 21.0° until 22:00, Heating',
    });
    const drawn = jest.mocked(roomBadges).mockClear();
    await emit({ type: 'room.update', homeId, room: aRoom({ currentTemp: 19.9 }) });
    await screen.findByText('19.9°');
    expect(drawn.mock.calls.map(([room]) => room.name)).toEqual(['Living room']);
  });

  it('shows the rooms beyond the first screenful too', async () => {
    const listRooms = Array.from({ length: 12 }, (_, index) =>
      aRoom({ id: id(200 + index), name: `Room ${index + 1}` }),
    );
    await renderApp({ answers: { listRooms } });
    await screen.findByText('Room 12');
    expect(screen.getAllByText(/^Room \d+$/)).toHaveLength(12);
  });

  it('lets the owner reorder the rooms', async () => {
    const { api } = await renderApp({ answers: { orderRooms: [] } });
    await press('Reorder rooms');
    await press('Move Bedroom up');
    await press('Save order');
    expect(api.calls('orderRooms')[0].body).toEqual({ roomIds: [id(101), id(100)] });
  });

  it('switches to another home', async () => {
    await renderApp({
      answers: {
        listHomes: [aHome(), aHome({ id: id(11), name: 'Cabin' })],
        listRooms: ({ params }) => (params.id === homeId ? [aRoom()] : []),
      },
    });
    await press('Elm Street, switch home');
    await press('Cabin', 'radio');
    await screen.findByText('No rooms yet');
    expect(screen.queryByText('Living room')).toBeNull();
  });

  it('keeps the rooms but disables the controls while the phone is offline', async () => {
    const { setOnline, emit } = await renderApp();
    await screen.findByText('Living room');
    await setOnline(false);
    await emit({ type: 'room.update', homeId: aHome().id, room: aRoom({ name: 'Late news' }) });
    expect(screen.queryByText('Late news')).toBeNull();
    expect(screen.getByText(/Last updated \d\d:\d\d/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Party' })).toBeDisabled();
    await press(/^Living room,/);
    expect(await screen.findByRole('button', { name: 'Warmer' })).toBeDisabled();
  });

  it('says when the station is offline and changes are waiting for it', async () => {
    const { emit } = await openRoom();
    const status = {
      stationOnline: false,
      stationLastSeen: toIso(NOW - HOUR),
      waitingForStation: true,
    };
    await emit({ type: 'station.status', homeId, status });
    await screen.findByText(/Last heard from today at 16:45/);
    expect(screen.getByText('Waiting for the base station')).toBeOnTheScreen();
    expect(dial()).toBeDisabled();
  });

  it('shows the boiler and the outdoor sensor, and says when the station needs an update', async () => {
    const { emit } = await renderApp();
    await screen.findByText('Living room');
    const says = (status: Partial<StationStatus>) =>
      emit({ type: 'station.status', homeId, status: { ...aHome(), ...status } });
    expect(screen.queryByText(/boiler/i)).toBeNull();
    await says({ boiler: 'waiting', outdoorTemp: -13.2 });
    await screen.findByText('Boiler starts in a few minutes');
    await screen.findByText('−13°');
    await says({ boiler: 'running', stationOutdated: true, waitingForStation: true });
    await screen.findByText('Boiler running for 1 room');
    expect(screen.getByText('Update the base station')).toBeOnTheScreen();
    expect(screen.queryByText('Waiting for the base station')).toBeNull();
  });
});

describe('Room Detail', () => {
  it('offers no cooling in a room whose valves can only heat', async () => {
    await openRoom({ noValve: true, targetTemp: 24 }, aHome({ systemMode: 'cooling' }));
    expect(screen.getByText('Nothing in this room can cool')).toBeOnTheScreen();
    expect(dial()).toBeDisabled();
    expect(screen.queryByText(/Cools above|Boost/)).toBeNull();
  });

  it('says what a room goes by before its first reading', async () => {
    await openRoom({ currentTemp: null });
    expect(screen.getByText(/^Until its sensor reports/)).toBeOnTheScreen();
  });

  it('dates each command by the server’s clock', async () => {
    const { api, emit } = await openRoom({ hold });
    await emit({ type: 'server.time', now: NOW + HOUR });
    await press('Resume schedule');
    await waitFor(() => expect(api.calls('resumeSchedule')).toHaveLength(1));
    const madeAt = Date.parse(api.calls('resumeSchedule')[0].query.madeAt);
    expect(Math.floor((madeAt - NOW) / MINUTE)).toBe(60);
  });

  it('stops a drag at the room’s limit, also one that runs on through the gap', async () => {
    const { sends, services } = await openRoom({ maxTarget: 24 });
    await dragThrough(21, 22, 26, 30, 5);
    await sends({ targetTemp: 24, holdHours: null });
    await dialShows('24.0°');
    expect(services.haptics.step).toHaveBeenCalledTimes(1);
    expect(services.haptics.limit).toHaveBeenCalledTimes(1);
  });

  it('lets a screen reader adjust the dial, for the chosen hours', async () => {
    const { sends } = await openRoom();
    await press('For 2 hours', 'radio');
    await press('Increase hours to hold');
    fireEvent(dial(), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
    await sends({ targetTemp: 20.5, holdHours: 3 });
  });

  it('leaves a hold’s end alone when only its temperature changes', async () => {
    const { sends } = await openRoom({ targetTemp: 23, hold });
    await press('Warmer');
    await sends({ targetTemp: 23.5, holdHours: 3, keepEnd: true });
  });

  it('reverts a target that gets no answer', async () => {
    const { api } = await openRoom();
    const timeOut = api.delay('setTarget');
    api.drop('setTarget', 'ETIMEDOUT');
    await press('Warmer');
    await dialShows('21.5°');
    timeOut();
    await screen.findByText(NOT_CONFIRMED_MESSAGE);
    await dialShows('21.0°');
  });

  it('steps from the usual target, not from the frost floor, while a window is open', async () => {
    const { sends } = await openRoom({
      targetTemp: 7,
      windowOpen: true,
      why: { ...aRoom().why, reason: 'window' },
      watch: { ...aRoom().watch, unpausedTarget: 21 },
    });
    await press('Warmer');
    await sends({ targetTemp: 21.5, holdHours: null });
  });

  it('names who set a hold, resumes the schedule and boosts', async () => {
    await openRoom({
      targetTemp: 23,
      hold,
      why: { reason: 'hold', author: 'Ben', source: 'app', limitedFrom: 26 },
    });
    expect(screen.getByText('Hold, set by Ben')).toBeOnTheScreen();
    expect(screen.getByText(/Limited to 23°/)).toBeOnTheScreen();
    await press('Resume schedule');
    await screen.findByText('Comfort, from your schedule');
    await press('Boost for 1 h');
    await dialShows('23.0°');
  });

  it('does not promise the schedule after a hold while a mode is on', async () => {
    const { emit } = await openRoom({ targetTemp: 23, hold });
    await emit({
      type: 'mode.changed',
      homeId: aHome().id,
      modes: { active: aMode(), booked: [] },
    });
    await screen.findByRole('button', { name: 'End hold' });
    expect(screen.queryByText('Resume schedule')).toBeNull();
  });

  it('promises a room without a schedule a lasting target only while no mode is on', async () => {
    const { emit } = await openRoom({ scheduleId: null });
    await screen.findByRole('radio', { name: 'Until I change it' });
    await emit({
      type: 'mode.changed',
      homeId: aHome().id,
      modes: { active: aMode(), booked: [] },
    });
    expect(await screen.findByRole('radio', { name: 'For a day' })).toBeChecked();
  });

  it('lets the owner rename the room', async () => {
    await openRoom();
    await press('Rename room');
    await press('Office', 'radio');
    await press('Save');
    expect(await screen.findByRole('heading', { name: 'Office' })).toBeOnTheScreen();
  });

  it('shows a member no rename, and "Off" for a room that may not cool', async () => {
    await openRoom(
      { targetTemp: null, activeState: 'idle', why: { ...aRoom().why, reason: 'off' }, next: null },
      aHome({ role: 'member', systemMode: 'cooling' }),
    );
    await dialShows('Off');
    expect(screen.getByText('Cooling is switched off for this room')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Rename room' })).toBeNull();
  });
});

describe('modes', () => {
  it('checks a typed duration, and asks before replacing a running holiday', async () => {
    const { api } = await renderApp();
    await press('Party');
    await press('Custom', 'radio');
    await type('Hours', '25');
    await press('Start party');
    await screen.findByText('A party lasts at most 24 hours');

    api.refuse('startMode', 409, { code: 'holiday_running', message: 'A holiday is running' });
    await type('Hours', '1:30');
    await press('Start party');
    await screen.findByText('End the holiday?');
    api.restore('startMode');
    await press('End holiday');
    await screen.findByText('Party is on');
    expect(api.calls('startMode').map(({ body }) => body)).toEqual([
      { type: 'party', durationMinutes: 90, endHolds: false },
      { type: 'party', durationMinutes: 90, endHolds: false, replaceHoliday: true },
    ]);
  });

  it.each(['Away', 'Home'])('offers to end the holds that would outrank %s', async (mode) => {
    const { api } = await renderApp({ answers: { listRooms: [aRoom({ hold })] } });
    fireEvent.press(within(await screen.findByLabelText('Modes')).getByLabelText(mode));
    await screen.findByText('23.0° until 20:45');
    await press('End this hold', 'switch');
    await press(`Switch to ${mode}`);
    expect(api.calls('startMode')[0].body).toEqual({
      type: mode.toLowerCase(),
      durationMinutes: null,
      endHolds: true,
    });
  });

  it('proposes 28° for a holiday in cooling, and asks before going below eco', async () => {
    const { api } = await renderApp({ answers: { listHomes: [aHome({ systemMode: 'cooling' })] } });
    await press('Holiday');
    await press('Friday 8 January 2027');
    await press('Thursday 14 January 2027');
    for (let step = 0; step < 3; step++) await press('Decrease holiday temperature');
    await press('Book holiday');
    await screen.findByText(/cooler than your eco temperature of 27°/);
    await press('Use 26.5°');
    expect(api.calls('startMode')[0].body).toMatchObject({
      startAt: { date: '2027-01-08', time: '08:00' },
      endAt: { date: '2027-01-14', time: '18:00' },
      setbackTemp: 26.5,
    });
  });

  const holiday = aMode({
    id: id(301),
    type: 'holiday',
    state: 'scheduled',
    startAt: '2027-01-11T07:00:00.000Z',
    endAt: '2027-01-12T17:00:00.000Z',
    setbackTemp: 16,
  });

  it('gives the true end of an Away that a booked holiday cuts short', async () => {
    const { api, emit } = await renderApp({
      answers: { getModes: { active: null, booked: [holiday] } },
    });
    await press('Away');
    await press('Custom', 'radio');
    await type('Days', '5');
    expect(screen.getByText('Ends on Mon 11 Jan at 08:00')).toBeOnTheScreen();
    await press('Switch to Away');
    expect(api.calls('startMode')[0].body).toMatchObject({ durationMinutes: 5 * 24 * 60 });

    const active = aMode({ type: 'away', endAt: toIso(NOW + 120 * HOUR) });
    await emit({ type: 'mode.changed', homeId, modes: { active, booked: [holiday] } });
    await screen.findByText('Eco until Mon 11 Jan, 08:00, when the holiday takes over');
  });

  it('extends a booked holiday, and names the room that it turns up', async () => {
    const { api } = await renderApp({
      answers: {
        listRooms: [aRoom({ name: 'Garage', scheduleId: null, manualTarget: 10 })],
        getModes: { active: null, booked: [holiday] },
        changeHoliday: holiday,
      },
    });
    await press(/^Home mode/);
    await screen.findByText(/Back Tue 12 Jan, 18:00/);
    await press(/^Change: Holiday/);
    await screen.findByText(/Garage \(10°\)/);
    await press('Friday 15 January 2027');
    await press('Save holiday');
    expect(api.calls('changeHoliday')[0].body).toMatchObject({
      startAt: { date: '2027-01-11', time: '08:00' },
      endAt: { date: '2027-01-15', time: '18:00' },
    });
  });

  it('follows a mode that someone else starts, and cancels it', async () => {
    const { api, emit } = await renderApp();
    await screen.findByText('Following your schedules');
    await emit({ type: 'mode.changed', homeId, modes: { active: aMode(), booked: [] } });
    await press('Party mode. Comfort until 21:45');
    await press('Cancel: Party is on');
    await screen.findByText('Following your schedules');
    expect(api.calls('cancelMode')[0].params).toEqual({ id: homeId, modeId: aMode().id });
  });
});
