import { MINUTE, toIso } from '@roomtide/core/time';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { aHome, aNotification, aRoom, id, NOW } from './support/fixtures';
import { renderApp } from './support/render-app';
import { press } from './support/user';

const DONE = { ok: true };
const FAULT = { code: 'internal', message: 'Something went wrong' };
const minutesAgo = (minutes) => toIso(NOW - minutes * MINUTE);

const DROP = {
  startAt: minutesAgo(3),
  cause: 'drop',
  seen: { at: minutesAgo(3), change: -1.6, minutes: 4, humidity: false },
  until: minutesAgo(-27),
  endsBy: 'warming',
};
const PAST = {
  startAt: minutesAgo(105),
  endAt: minutesAgo(93),
  cause: 'drop',
  ending: 'turnedBack',
  paused: true,
  change: -2.5,
  recoveryMinutes: 25,
};

async function openRoom(
  { windowOpen = false, room = {}, ...watch } = {},
  home = {},
  name = 'RoomDetail',
) {
  const app = await renderApp({
    answers: {
      listHomes: [aHome(home)],
      listRooms: [aRoom({ ...room, windowOpen, watch: { ...aRoom().watch, ...watch } })],
      pauseRoom: DONE,
      resumeRoom: DONE,
      dismissWindow: DONE,
      getWindowSettings: { autoPause: false, careful: false },
      setWindowSettings: ({ body }) => ({ careful: false, ...body }),
      listWindowEpisodes: { items: [PAST], nextCursor: null },
      getWindowCurve: {
        from: NOW - 40 * MINUTE,
        to: NOW,
        points: [21, 19.4].map((value, step) => ({ at: NOW + (4 * step - 7) * MINUTE, value })),
      },
    },
  });
  await app.navigate(name, { roomId: id(100) });
  return app;
}

describe('a room', () => {
  test('explains its open window with the curve, and can be kept paused or resumed', async () => {
    const { api, setOnline } = await openRoom({ windowOpen: true, episode: DROP });
    await screen.findByText(
      'Fell 1.6° in 4 min at 17:42. Heating resumes when the room warms, or at 18:12.',
    );
    await screen.findByLabelText(/around this airing.*lowest 19.4°, highest 21.0°/);

    await press('Keep paused');
    await press('2 h', 'radio');
    await press('Pause for 2 h');
    await screen.findByText('Heating paused until 19:45');
    expect(api.calls('pauseRoom')).toMatchObject([{ body: { minutes: 120 } }]);

    api.refuse('dismissWindow', 500, FAULT);
    await press('Not a window');
    await screen.findByText(FAULT.message);
    await setOnline(false);
    expect(screen.getByRole('button', { name: 'Not a window' })).toBeDisabled();
  });

  test('offers a one-tap pause for a suspected window, in cooling too', async () => {
    const episode = {
      ...DROP,
      cause: 'drift',
      endsBy: 'cooling',
      seen: { ...DROP.seen, change: 0.8 },
    };
    const { api } = await openRoom({ windowSuspected: true, episode }, { systemMode: 'cooling' });
    await screen.findByText('Rose 0.8° in 4 min at 17:42. Cooling is still on.');
    await press('Pause 30 min');
    await screen.findByText('Cooling paused for 30 min');
    expect(api.calls('pauseRoom')).toMatchObject([{ body: { minutes: 30 } }]);
  });

  test('can be aired', async () => {
    await openRoom({});
    await press('Air the room');
    await press('Pause for 15 min');
    await screen.findByText('Heating paused until 18:00');
  });

  test('with a contact says that closing the window ends the airing', async () => {
    await openRoom({ hasContact: true });
    await press('Air the room');
    await screen.findByText('Heating resumes when the window closes');
    await press('Pause for 15 min');
    await screen.findByText('Heating paused until the window closes');
  });

  test('whose window may still be open can be kept paused, or be told that it is closed', async () => {
    const leftOpen = { since: minutesAgo(12), change: -5.2 };
    const { api } = await openRoom({ windowSuspected: true, leftOpen });
    await screen.findByText('The window may still be open');
    await screen.findByText('The room is still 5.2° colder than before, and the heating is on.');
    await press('Keep paused');
    await press('Pause for 1 h');
    await screen.findByText('Heating paused until 18:45');
    await press('It’s closed');
    await waitFor(() => expect(api.calls('resumeRoom')).toHaveLength(1));
  });

  test.each([
    [{ minTarget: 19 }, /Heating only keeps this room’s minimum of 19°\. The usual target resumes/],
    [
      { allowHeating: false, why: { ...aRoom().why, reason: 'off' } },
      /This room’s heating is switched off anyway\.$/,
    ],
  ])('names the setting that limits its pause: %j', async (room, words) => {
    await openRoom({ windowOpen: true, episode: DROP, room });
    await screen.findByText(words);
  });

  test('lists its airings, and lets the owner make the pause automatic', async () => {
    const { api } = await openRoom({}, {}, 'WindowHistory');
    await screen.findByText('Lost 2.5°, back in 25 min');
    await press('Pause automatically', 'switch');
    await screen.findByRole('switch', { checked: true });
    expect(api.calls('setWindowSettings')).toMatchObject([{ body: { autoPause: true } }]);
    await press(/Today, 16:00/);
    await screen.findByText('Lasted 12 min');
  });

  test('shows a member the setting without a switch', async () => {
    await openRoom({}, { role: 'member' }, 'WindowHistory');
    await screen.findByText('Pause automatically');
    expect(screen.queryByRole('switch')).toBeNull();
  });
});

describe('notifications', () => {
  const battery = aNotification({ id: id(401), type: 'lowBattery', title: 'Low battery in Hall' });
  const older = aNotification({ id: id(402), title: 'Holiday ended', read: true });

  async function openInbox() {
    const app = await renderApp({
      answers: {
        listNotifications: ({ query }) =>
          query.before
            ? { items: [older], nextCursor: null }
            : { items: [battery, aNotification()], nextCursor: 7 },
        countUnread: { count: 2 },
        markRead: DONE,
        deleteNotification: DONE,
        restoreNotification: DONE,
      },
    });
    await press('Notifications, 2 unread');
    await screen.findByText(battery.title);
    return app;
  }

  test('load page by page, and are all marked as read', async () => {
    const { api } = await openInbox();
    await act(async () => fireEvent(screen.getByTestId('inbox'), 'endReached'));
    await screen.findByText(older.title);

    api.answer('countUnread', { count: 0 });
    await press('Mark all read');
    await screen.findByText('All read');
    expect(screen.queryByLabelText(/^Unread/)).toBeNull();
  });

  test('are deleted by swipe or by button, and come back on Undo or if that fails', async () => {
    const { api } = await openInbox();
    const { props } = screen.UNSAFE_getAllByType(Swipeable)[0];
    await act(async () => {
      props.onSwipeableOpenStartDrag();
      props.onSwipeableOpen();
    });
    await waitFor(() => expect(screen.queryByText(battery.title)).not.toBeOnTheScreen());
    expect(api.calls('deleteNotification')).toMatchObject([{ params: { id: battery.id } }]);
    await press('Undo');
    await screen.findByText(battery.title);
    expect(api.calls('restoreNotification')).toMatchObject([{ params: { id: battery.id } }]);

    api.refuse('deleteNotification', 500, FAULT);
    await press('Delete “Party ended”');
    await screen.findByText(FAULT.message);
    await screen.findByText('Party ended');
  });

  test('arrive as a banner that opens the room, also in another home', async () => {
    const cottage = aHome({ id: id(11), name: 'Cottage' });
    const attic = aRoom({ id: id(110), homeId: cottage.id, name: 'Attic' });
    const { api, emit } = await renderApp({
      answers: {
        listHomes: [aHome(), cottage],
        listRooms: ({ params }) => [params.id === cottage.id ? attic : aRoom()],
        markRead: DONE,
      },
    });
    await screen.findByText('Living room');
    api.answer('countUnread', { count: 1 });
    const notification = { ...battery, homeId: cottage.id, roomId: attic.id, body: 'Change it.' };
    await emit({ type: 'notification.new', notification });

    await screen.findByText('Cottage: Change it.');
    await screen.findByRole('button', { name: 'Notifications, 1 unread' });
    await press('View');
    await screen.findByRole('heading', { name: 'Attic' });
    expect(api.calls('markRead')).toMatchObject([{ body: { id: battery.id } }]);
  });

  test('have a switch per type, which flips back if it is not saved', async () => {
    const settings = { windowOpen: true, lowBattery: true };
    const { api, navigate } = await renderApp({
      answers: { getNotificationSettings: settings, setNotificationSetting: settings },
    });
    await navigate('NotificationSettings');
    await press('Window open', 'switch');
    await screen.findByRole('switch', { name: 'Window open', checked: false });
    expect(api.calls('setNotificationSetting')).toMatchObject([
      { body: { type: 'windowOpen', enabled: false } },
    ]);

    api.refuse('setNotificationSetting', 500, FAULT);
    const lowBattery = screen.getByLabelText('Low battery');
    await act(async () => fireEvent.press(lowBattery));
    await screen.findByText(FAULT.message);
    await waitFor(() => expect(lowBattery).toBeChecked());
  });
});
