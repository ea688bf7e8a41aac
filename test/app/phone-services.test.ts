import NetInfo from '@react-native-community/netinfo';
import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { http } from '@roomtide/app/src/api/client';
import { emitAppEvent } from '@roomtide/app/src/app-events';
import { openSocket } from '@roomtide/app/src/realtime/socket';
import { createPhoneServices } from '@roomtide/app/src/services/phone-services';
import { CLOSE_CODES } from '@roomtide/core/contract';
import axios from 'axios';
import { File } from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import * as Location from 'expo-location';
import * as Keychain from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { createFakeSocket } from './support/fake-socket';
import { aNotification, NOW } from './support/fixtures';
import { createStandInApi } from './support/stand-in-api';
// As on a phone, messages pass through the app's own MessageEvent.
import '@roomtide/app/src/polyfills';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn(() => [{}]) }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((folder, name) => ({
    uri: `${folder}/${name}`,
    create: jest.fn(),
    write: jest.fn(),
  })),
}));
jest.mock('expo-haptics');
jest.mock('expo-location');
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock',
  setItemAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const API_URL = 'https://roomtide.test';
const phone = () => createPhoneServices(API_URL);

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.useRealTimers());

describe('the phone’s services', () => {
  it('keep secrets where a background task on a locked phone can read them', async () => {
    await phone().secureStore.set('session', 'secret');
    expect(Keychain.setItemAsync).toHaveBeenCalledWith('session', 'secret', {
      keychainAccessible: 'after first unlock',
    });
  });

  it('probe only our server, and take an unknown network for a working one', () => {
    const listener = jest.fn();
    phone().connectivity.subscribe(listener);
    const [report] = jest.mocked(NetInfo.addEventListener).mock.calls[0];
    for (const isConnected of [null, false, true]) report({ isConnected } as never);

    expect(listener.mock.calls).toEqual([[true], [false], [true]]);
    expect(NetInfo.configure).toHaveBeenCalledWith(
      expect.objectContaining({ reachabilityUrl: `${API_URL}/health` }),
    );
  });

  it('believe an answer from the server over a stale “no network”', async () => {
    jest.useFakeTimers();
    const head = jest.spyOn(axios, 'head').mockRejectedValue(new Error('Network Error'));
    const listener = jest.fn();
    phone().connectivity.subscribe(listener);
    const [report] = jest.mocked(NetInfo.addEventListener).mock.calls[0];
    report({ isConnected: false } as never);
    await jest.advanceTimersByTimeAsync(9000);
    expect(listener.mock.calls).toEqual([[false]]);

    head.mockClear().mockResolvedValue({});
    await jest.advanceTimersByTimeAsync(9000);
    report({ isConnected: false } as never);
    expect(listener.mock.calls).toEqual([[false], [true]]);
    expect(head.mock.calls.map(([url]) => url)).toEqual([`${API_URL}/health`]);
  });

  it('keep e-mail addresses out of crash reports', () => {
    phone().crashReporter.record(new TypeError('No member anna.k+home@example.co.uk here'));
    const [, sent] = jest.mocked(recordError).mock.calls[0];
    expect(sent).toMatchObject({ name: 'TypeError', message: 'No member [e-mail] here' });
    expect(sent.stack).not.toContain('anna');
  });

  it('start without Firebase', () => {
    jest.mocked(getApps).mockReturnValueOnce([]);
    phone();
    expect(getCrashlytics).not.toHaveBeenCalled();
  });

  it('make a limit feel different from a step', () => {
    phone().haptics.step();
    phone().haptics.limit();
    expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
    expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
  });

  it('report a refused permission, and the position', async () => {
    jest
      .mocked(Location.requestForegroundPermissionsAsync)
      .mockResolvedValue({ granted: false } as never);
    jest
      .mocked(Location.getCurrentPositionAsync)
      .mockResolvedValue({ coords: { latitude: 52.5, longitude: 13.4 } } as never);
    expect(await phone().location.requestPermission()).toBe(false);
    expect(await phone().location.currentPosition()).toEqual({ lat: 52.5, lon: 13.4 });
  });

  it('share a file from the cache, whatever the home is called', async () => {
    await phone().sharing.shareFile({
      name: 'Flat 2/3.csv',
      mimeType: 'text/csv',
      contents: 'a,b',
    });
    expect(jest.mocked(File).mock.results[0].value.write).toHaveBeenCalledWith('a,b');
    expect(shareAsync).toHaveBeenCalledWith(
      'file:///cache/Flat 2-3.csv',
      expect.objectContaining({ mimeType: 'text/csv' }),
    );
  });

  it('deliver notifications only while registered', async () => {
    const { push } = phone();
    const titles: string[] = [];
    const notify = (title: string) =>
      emitAppEvent({ type: 'notification.new', notification: aNotification({ title }) });
    const stop = push.onMessage(({ title }) => titles.push(title));
    notify('before');
    await push.register('token');
    notify('during');
    await push.unregister();
    notify('after');
    stop();
    expect(titles).toEqual(['during']);
  });
});

describe('the socket', () => {
  const pass = (seconds: number) => jest.advanceTimersByTimeAsync(seconds * 1000);

  async function connect() {
    const requestSocketTicket = { ticket: 'a+b' };
    http.defaults.adapter = createStandInApi({ requestSocketTicket }).adapter;
    const server = createFakeSocket(() => NOW);
    Object.assign(globalThis, { WebSocket: server.WebSocket });
    const on = {
      onConnected: jest.fn(),
      onEvent: jest.fn(),
      onLost: jest.fn(),
      onUnauthorized: jest.fn(),
    };
    const socket = openSocket(API_URL, 'token', on);
    await pass(6);
    return { server, socket, ...on };
  }

  beforeEach(() => jest.useFakeTimers());

  it('signs in with a ticket, and passes on every event', async () => {
    const { server, onEvent } = await connect();
    server.emit({ type: 'from.the.future' } as never, { type: 'access.changed' });
    expect(server.attempts()).toEqual(['wss://roomtide.test/ws?token=a%2Bb']);
    expect(onEvent.mock.calls).toEqual([
      [{ type: 'server.time', now: NOW }],
      [{ type: 'from.the.future' }],
      [{ type: 'access.changed' }],
    ]);
  });

  it('backs off from 1 s to 30 s', async () => {
    const { server } = await connect();
    server.drop();
    const triedAt = [];
    for (let second = 1; second <= 91; second++) {
      const before = server.attempts().length;
      await pass(1);
      if (server.attempts().length > before) triedAt.push(second);
    }
    expect(triedAt).toEqual([1, 3, 7, 15, 31, 61, 91]);
  });

  it('reports an outage once, after 10 s, and skips the backoff on a restart', async () => {
    const { server, socket, onLost, onConnected } = await connect();
    server.drop();
    await pass(9.9);
    expect(onLost).not.toHaveBeenCalled();
    await pass(30);
    expect(onLost).toHaveBeenCalledTimes(1);

    server.restore();
    socket.restart();
    await pass(0.1);
    expect(onConnected).toHaveBeenCalledTimes(2);
  });

  it('replaces a connection that has gone silent', async () => {
    const { server } = await connect();
    await pass(28);
    expect(server.attempts()).toHaveLength(1);
    await pass(2);
    expect(server.attempts()).toHaveLength(2);
  });

  it('gives up on a token that the server refuses', async () => {
    const { server, onUnauthorized } = await connect();
    server.drop(CLOSE_CODES.unauthorized);
    await pass(20);
    expect(onUnauthorized).toHaveBeenCalledTimes(1);
    expect(server.attempts()).toHaveLength(1);
  });
});
