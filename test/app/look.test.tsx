import { http } from '@roomtide/app/src/api/client';
import { queueSignOut, startSendingSignOuts } from '@roomtide/app/src/api/sign-outs';
import {
  confirm,
  OverlayProvider,
  RangeCalendar,
  Sheet,
  Text,
  TimeField,
} from '@roomtide/app/src/components';
import { usePlot } from '@roomtide/app/src/components/charts/usePlot';
import { parseTypedTime } from '@roomtide/app/src/components/fields/parse-typed-time';
import * as words from '@roomtide/app/src/format';
import { storeSession } from '@roomtide/app/src/store/session';
import { TONES } from '@roomtide/app/src/theme/palettes';
import { installerThemes, themes } from '@roomtide/app/src/theme/themes';
import { DAY, HOUR, MINUTE } from '@roomtide/core/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Dimensions, Platform } from 'react-native';
import { createFakeServices } from './support/fake-services';
import { NOW, TOKEN, user } from './support/fixtures';
import { renderApp } from './support/render-app';
import { createStandInApi } from './support/stand-in-api';
import { press, type } from './support/user';

const BERLIN = 'Europe/Berlin';

function luminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(color.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function isHardToRead(pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05) < 4.5;
}

it.each([
  ['light', themes.light],
  ['dark', themes.dark],
  ['light installer', installerThemes.light],
  ['dark installer', installerThemes.dark],
])('all text has a contrast of 4.5 in the %s theme', (_name, theme) => {
  const { colors, tint, fill, headerTheme = theme } = theme;
  const pairs = [
    ...['text', 'primary', 'muted'].map((name) => [headerTheme.colors[name], colors.header]),
    ...TONES.flatMap((tone) => [
      ...[colors.page, colors.card, tint(tone)].map((ground) => [colors[tone], ground]),
      Object.values(fill(tone)),
    ]),
  ];
  expect(pairs.filter(isHardToRead)).toEqual([]);
});

it.each([
  ['−4.0°', words.formatTemp(-4)],
  ['0.0°', words.formatTemp(-0.04)],
  ['16°', words.formatTempShort(16)],
  ['0%', words.formatPercentChange(0.4)],
  ['1 h', words.formatDuration(59.7)],
  ['3 h 10 min', words.formatDuration(190)],
  ['2 days 6 h', words.formatDuration(54 * 60)],
  ['1,204 h', words.formatHours(1204 * 60)],
  ['A, B and C', words.formatList(['A', 'B', 'C'])],
  ['Living room and 11 more', words.formatNames(Array(12).fill('Living room'))],
  ['8–14 Jan', words.formatDateRange('2027-01-08', '2027-01-14')],
  ['23:45', words.formatWhen(NOW + 6 * HOUR, BERLIN, NOW)],
  ['tomorrow, 00:45', words.formatWhen(NOW + 7 * HOUR, BERLIN, NOW)],
  ['on Thu 14 Jan at 17:45', words.formatDayAt(NOW + 7 * DAY, BERLIN, NOW)],
  ['7 Jan 2028', words.formatDay(NOW + 365 * DAY, BERLIN, NOW)],
  ['just now', words.formatAge(NOW + HOUR, NOW)],
  ['1 day ago', words.formatAge(NOW - DAY, NOW)],
  ['Chatham time', words.zoneLabel('Pacific/Chatham', NOW)],
  [null, words.zoneLabel(Intl.DateTimeFormat().resolvedOptions().timeZone, NOW)],
])('words a value as "%s"', (expected, worded) => {
  expect(worded).toBe(expected);
});

it.each([
  ['07:00', ['7', '07', '700', '7h', '7 AM']],
  ['07:30', ['730', '0730', '7.30', '7,30', ' 07:30 ', '7h30', '7 30']],
  ['19:30', ['1930', '7:30 pm']],
  ['00:15', ['015', '12:15am']],
  ['24:00', ['24', '2400']],
  [null, ['', '25', '24:15', '7:3', '7:60', '760', '13pm', '-7', 'seven', '07:30:00']],
])('reads typed times as %s', (time, spellings) => {
  expect(spellings.map(parseTypedTime)).toEqual(spellings.map(() => time));
});

it('keeps a number with its unit, and with no other word', () => {
  render(<Text>1 h 20 min early in 2 homes</Text>);
  expect(screen.toJSON().children).toEqual(['1\u00a0h 20\u00a0min early in 2 homes']);
});

it('ends a value axis just above the highest value', () => {
  const [plot] = renderHook(() => usePlot(144, [0, 61], String)).result.current;
  expect([plot.y(0), plot.y(65)]).toEqual([plot.bottom, plot.top]);
  expect(plot.yTicks.map(({ label }) => label)).toEqual(['0', '20', '40', '60']);
});

function Controlled({ as: Input, initial, ...props }) {
  const [value, setValue] = useState(initial);
  return <Input value={value} onChange={setValue} {...props} />;
}

it('a time field leaves typing alone, then tidies it or says what is wrong', async () => {
  render(<Controlled as={TimeField} initial="06:00" label="Start" />);
  await type('Start', '730');
  fireEvent(screen.getByDisplayValue('730'), 'blur');
  screen.getByDisplayValue('07:30');
  await type('Start', '99');
  fireEvent(screen.getByDisplayValue('99'), 'blur');
  screen.getByText('Enter a time like 07:30');
});

it('the calendar picks a range across months, and no day in the past', async () => {
  render(<Controlled as={RangeCalendar} initial={{ from: null, to: null }} today="2027-01-07" />);
  expect(screen.getByLabelText('Wednesday 6 January 2027')).toBeDisabled();
  await press('Saturday 30 January 2027');
  await press('Next month');
  await press('Tuesday 2 February 2027');
  expect(screen.getAllByLabelText(/February 2027, chosen/)).toHaveLength(2);
});

it("a sheet closes by its button, and by Android's back button", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  render(<Sheet title="Party" onClose={onClose} />, { wrapper: OverlayProvider });
  await press('Close');
  const handled = listen.mock.calls.map(([, goBack]) => goBack());
  listen.mockRestore();
  expect(handled).toEqual(Platform.OS === 'android' ? [true] : []);
  expect(onClose).toHaveBeenCalledTimes(1 + handled.length);
});

it('a question that another replaces is answered no', async () => {
  render(<OverlayProvider />);
  const answers = [];
  for (const title of ['First?', 'Second?']) {
    act(() => void answers.push(confirm({ title, confirmLabel: 'Do it' })));
  }
  await press('Do it');
  expect(await Promise.all(answers)).toEqual([false, true]);
});

it('onboarding ends at sign-in', async () => {
  await renderApp({ signedIn: false, onboarded: false });
  const x = 2 * Math.min(Dimensions.get('window').width, 640);
  fireEvent.scroll(await screen.findByText('Every room just right'), {
    nativeEvent: { contentOffset: { x } },
  });
  screen.getByLabelText('Page 3 of 3');
  await press('Get started');
  await screen.findByLabelText('E-mail address');
});

it('shows one failure for all of Home, and one retry brings everything back', async () => {
  const parts = ['listRooms', 'getModes'];
  const { api } = await renderApp({
    prepare: ({ refuse }) =>
      parts.forEach((name) =>
        refuse(name, 429, { code: 'rate_limited', message: 'Wait a little' }),
      ),
  });
  await waitFor(() => expect(screen.getAllByText('Wait a little').length).toBe(1));
  parts.forEach(api.restore);
  await press('Try again');
  await screen.findByText('Living room');
  await screen.findByText('Following your schedules');
});

describe('More', () => {
  it('keeps the chosen appearance', async () => {
    const { navigate } = await renderApp();
    await navigate('Tabs', { screen: 'More' });
    await screen.findByText('anna@example.com');
    await press('Appearance');
    await press('Dark', 'radio');
    expect(screen.getByText('Dark')).toHaveStyle({ color: themes.dark.colors.text });
    expect(await AsyncStorage.getItem('roomtide.appearance')).toContain('dark');
  });

  it("hides a home's rows from someone without one, and asks before signing out", async () => {
    const { api, navigate } = await renderApp({ answers: { listHomes: [] } });
    await screen.findByLabelText('Pairing code');
    await navigate('Tabs', { screen: 'More' });
    await press('Sign out');
    expect(api.calls('signOut')).toEqual([]);
    await press('Cancel');
    expect(screen.queryByText('Statistics')).toBeNull();
    await press('Sign out');
    await press('Yes, sign out');
    await screen.findByLabelText('E-mail address');
  });
});

describe('signing out without reaching the server', () => {
  const told = (api) => api.calls('signOut').map(({ token }) => token);
  const waiting = ({ secureStore }) => secureStore.get('sign-outs');

  async function signOut(prepare) {
    const app = await renderApp({ prepare });
    await app.navigate('Tabs', { screen: 'More' });
    await press('Sign out');
    await press('Yes, sign out');
    await screen.findByLabelText('E-mail address');
    await waitFor(() => expect(told(app.api)).toEqual([TOKEN]));
    return app;
  }

  it('tells it once the network is back', async () => {
    const { api, services, setOnline } = await signOut((api) => api.drop('signOut'));
    await setOnline(false);
    api.restore('signOut');
    await setOnline(true);
    expect(told(api)).toEqual([TOKEN, TOKEN]);
    expect(await waiting(services)).toBeNull();
  });

  it('tries a failing server again each minute, until it answers', async () => {
    const api = createStandInApi({ signOut: { ok: true } });
    http.defaults.adapter = api.adapter;
    api.refuse('signOut', 503, { code: 'unavailable', message: 'Try again' });
    const services = createFakeServices();
    await queueSignOut(services.secureStore, TOKEN);

    jest.useFakeTimers();
    const stop = startSendingSignOuts(services);
    await jest.advanceTimersByTimeAsync(1.5 * MINUTE);
    api.restore('signOut');
    await jest.advanceTimersByTimeAsync(HOUR);
    stop();
    jest.useRealTimers();

    expect(told(api)).toEqual([TOKEN, TOKEN, TOKEN]);
    expect(await waiting(services)).toBeNull();
  });

  it('tells it after a restart, and leaves the next person signed in', async () => {
    const { services } = await signOut((api) => api.delay('signOut'));
    screen.unmount();
    const { secureStore } = services;

    const { api } = await renderApp({
      services: { secureStore },
      prepare(api) {
        void storeSession(secureStore, { token: 'next-person', user });
        api.refuse('signOut', 401, { code: 'signed_out', message: 'Sign in again' });
      },
    });
    await screen.findByText('Living room');
    expect(told(api)).toEqual([TOKEN]);
    expect(await waiting(services)).toBeNull();
  });
});
