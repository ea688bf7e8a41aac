import { OverlayProvider, Sheet, Stepper } from '@roomtide/app/src/components';
import { navigationRef } from '@roomtide/app/src/navigation/navigation-ref';
import { useNow } from '@roomtide/app/src/store/useNow';
import { stackScreens } from '@roomtide/app/src/shell/stack-screens';
import { mutableTypeSchema } from '@roomtide/core/contract';
import { HOUR } from '@roomtide/core/time';
import { act, fireEvent, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, RefreshControl, ScrollView, TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { defaultAnswers } from './support/default-answers';
import { aDevice, aSetup } from './support/device-fixtures';
import { createFakeServices } from './support/fake-services';
import {
  aHome,
  aNotification,
  aRoom,
  everyday,
  id,
  user,
  aMode,
  someFacts,
} from './support/fixtures';
import { someCosts, someInsights } from './support/insights-fixtures';
import { grant, installation } from './support/installer-fixtures';
import { fromNewerServer, NOVEL } from './support/newer-server';
import { renderApp } from './support/render-app';
import { aHistory } from './support/statistics-fixtures';
import { press } from './support/user';
import { aPrediction } from './support/weather-fixtures';

const room = { roomId: id(100) };

const answers = {
  listSchedules: [everyday],
  getCosts: someCosts(),
  getInsights: someInsights(),
  getReadings: ({ params }) => aHistory({ roomId: params.id }),
  getPrediction: aPrediction(),
  getSetup: aSetup({
    devices: [aDevice('valve', 'Window valve', { channel: 1, ...room })],
    rooms: [aRoom()],
  }),
  getInstallation: installation,
  listGrants: [grant],
  listNotifications: { items: [aNotification()], nextCursor: null },
  getNotificationSettings: Object.fromEntries(mutableTypeSchema.options.map((one) => [one, true])),
  getWindowSettings: { autoPause: false, careful: true },
  listWindowEpisodes: { items: [], nextCursor: null },
  getHousehold: { members: [{ ...user, userId: user.id, role: 'owner' }], invitations: [] },
  getVoice: {
    assistant: { name: 'Echo', linkUrl: 'https://assistant.test' },
    mine: null,
    others: [],
    elsewhere: [],
  },
  getGeofence: {
    enabled: true,
    location: { lat: 52.52, lon: 13.405 },
    radiusM: 500,
    awayOnLastExit: true,
    homeOnFirstEntry: true,
    pausedUntil: null,
    earlyArrivalModeId: null,
    members: [{ userId: user.id, name: 'Anna', phone: 'none', inside: null, reportedAt: null }],
  },
};

/** What each screen shows once it has loaded, and the parameters that it needs. */
const TABS = {
  Home: ['Living room'],
  Schedules: ['Everyday'],
  Insights: ['Worth trying'],
  More: [user.email],
};
const STACK = {
  Account: ['Home details'],
  AddHome: ['Pairing code'],
  Appearance: ['Follows your phone'],
  ComingUp: ['Tomorrow', room],
  DataKept: ['Crash reports'],
  DeleteAccount: ['You still own 1 home'],
  EnergyUse: ['Price of one kWh', { season: 'heating' }],
  Geofencing: ['Who is home'],
  Health: ['No devices yet'],
  HomeArea: ['Radius'],
  HomeLocation: ['Latitude'],
  Household: ['Anna (you)'],
  InstallerCode: ['Support code'],
  InstallerMode: ['No signal', { homeId: aHome().id }],
  InstallerPin: ['Installer PIN'],
  Meter: ['Hot water and cooking', { season: 'heating' }],
  NewStation: ['Move this home'],
  NotificationSettings: ['Low battery'],
  Notifications: ['Party ended'],
  Prices: ['Add a price', { season: 'heating' }],
  RemoteSupport: ['Not used yet'],
  RoomDetail: ['Room', room],
  RoomSizes: ['Save', { season: 'heating' }],
  RoomsSetup: ['Save rooms'],
  ScheduleEditor: ['Add a block', { scheduleId: everyday.id }],
  Statistics: ['Export this week'],
  Suggestions: ['Lower comfort to 20°', {}],
  TimeZone: ['In use'],
  Voice: ['Things to say'],
  Weather: ['Heating starts 60 min early'],
  WindowHistory: ['No open windows yet', room],
};

/** Mistakes that a browser forgives, in the tree of native views. */
function phoneFaults(node, parents = []) {
  if (typeof node === 'string') {
    return parents.at(-1).type === 'Text' ? [] : [`"${node}" is outside a Text, which crashes`];
  }
  const { accessible, focusable, accessibilityLabel, style } = node.props;
  const isControl = node.type === 'TextInput' || (accessible && focusable);
  return [
    isControl &&
      parents.some(({ props }) => props.accessible) &&
      `VoiceOver cannot reach "${accessibilityLabel}" inside another element`,
    /"fontFamily":"Inter.*"fontWeight"/.test(JSON.stringify(node.type === 'Text' && style)) &&
      'Android drops a bundled font that is given a weight',
    ...(node.children ?? []).flatMap((child) => phoneFaults(child, [...parents, node])),
  ].filter(Boolean);
}

const spies = [];
function spy(object, method) {
  spies.push(jest.spyOn(object, method));
  return spies.at(-1);
}
afterEach(() => spies.splice(0).forEach((one) => one.mockRestore()));

it.each([...Object.keys(TABS), ...Object.keys(stackScreens)])(
  '%s renders with its data',
  async (name) => {
    const logged = spy(console, 'error');
    const [text, params] = TABS[name] ?? STACK[name];
    const { navigate } = await renderApp({ answers });
    await (name in TABS ? navigate('Tabs', { screen: name }) : navigate(name, params));
    await screen.findAllByText(text);
    expect([screen.toJSON()].flat().flatMap((root) => phoneFaults(root))).toEqual([]);
    expect(logged).not.toHaveBeenCalled();
  },
);

it('shows every screen in general words when a newer server has new values for everything', async () => {
  const logged = spy(console, 'error');
  const getModes = { active: aMode(), booked: [] };
  const getRoomFacts = someFacts({
    modes: [{ type: 'away', startAt: 0, endAt: null, setbackTemp: null }],
  });
  const { navigate, emit } = await renderApp({
    answers: fromNewerServer({ ...defaultAnswers, ...answers, getModes, getRoomFacts }),
  });
  await screen.findByText('Living room');
  await emit({ type: NOVEL });
  for (const [name, [, params]] of Object.entries({ ...TABS, ...STACK })) {
    await (name in TABS ? navigate('Tabs', { screen: name }) : navigate(name, params));
    // The count, because each failed try would print the elements with their whole tree.
    await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
    const leaks = screen.queryAllByText(new RegExp(`${NOVEL}|undefined|NaN`, 'i'));
    expect([name, leaks.map(({ props }) => props.children), logged.mock.calls[0]]).toEqual([
      name,
      [],
      undefined,
    ]);
    if (name in STACK) await act(async () => navigationRef.goBack());
  }
}, 120_000);

describe('coming to the foreground', () => {
  beforeEach(() => {
    jest.mocked(AppState.addEventListener).mockClear();
    AppState.currentState = 'background';
  });
  afterEach(() => (AppState.currentState = 'active'));

  function openApp() {
    for (const state of ['inactive', 'active'] as const) {
      AppState.currentState = state;
      jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state));
    }
  }

  it('replaces the socket, also after the system started the app in the background', async () => {
    const { socket } = await renderApp();
    await screen.findByText('Living room');
    await act(async () => openApp());
    await waitFor(() => expect(socket.attempts()).toHaveLength(2));
  });

  it('catches up with a clock that ran on while the timers stood still', async () => {
    const { result } = renderHook(useNow);
    const [before, later] = [result.current, Date.now() + HOUR];
    spy(Date, 'now').mockReturnValue(later);
    await act(async () => openApp());
    expect(result.current).toBeGreaterThanOrEqual(before + HOUR);
  });

  it('finds the session that a shut keychain withheld', async () => {
    const { secureStore } = createFakeServices();
    spy(secureStore, 'get').mockImplementationOnce(async () => {
      setTimeout(openApp);
      throw new Error('User interaction is not allowed.');
    });
    await renderApp({ services: { secureStore } });
    await screen.findByText('Living room');
  });
});

it('pulling down refreshes, and leaves no spinner turning while offline', async () => {
  const { api, navigate, setOnline } = await renderApp({ answers });
  await navigate('Household');
  await screen.findByText('Anna (you)');
  const control = () => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props;
  const before = api.calls('getHousehold').length;
  await act(async () => control().onRefresh());
  expect(api.calls('getHousehold')).toHaveLength(before + 1);
  await waitFor(() => expect(control().refreshing).toBe(false));

  await setOnline(false);
  await act(async () => control().onRefresh());
  expect(control().refreshing).toBe(false);
});

describe('a sheet', () => {
  it('scrolls the focused field into the room that the keyboard leaves', async () => {
    render(<Sheet title="Holiday" onClose={jest.fn()} />, { wrapper: OverlayProvider });
    const title = await screen.findByText('Holiday');
    jest.mocked(KeyboardController.isVisible).mockReturnValueOnce(true);
    spy(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
      measureLayout: (_content, answer) => answer(0, 450, 150, 50),
    });
    fireEvent(title, 'layout', { nativeEvent: { layout: { height: 300 } } });
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 256, animated: false });
  });

  it('closes when another screen opens under it', async () => {
    const { navigate } = await renderApp();
    await press('Party');
    await screen.findByText('Start party');
    await navigate('Appearance');
    // An open sheet hides the page from a screen reader, and so from this query.
    await screen.findByText('Follows your phone');
  });
});

it('a stepper tells a screen reader each new value', () => {
  const said = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  const stepper = (value) => (
    <Stepper label="Hours" value={value} min={1} max={9} onChange={jest.fn()} />
  );
  render(stepper(2)).rerender(stepper(3));
  expect(said.mock.calls).toEqual([['3']]);
});
