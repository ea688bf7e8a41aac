import AsyncStorage from '@react-native-async-storage/async-storage';
import { CLOSE_CODES } from '@roomtide/core/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { aSetup } from './support/device-fixtures';
import { aHome, aRoom, id, TOKEN, user } from './support/fixtures';
import { renderApp } from './support/render-app';
import { press, type } from './support/user';

const storedCache = () => AsyncStorage.getItem(`roomtide.cache.${user.id}`);

describe('signing in', () => {
  it('trades the mailed code for a session, and leads a newcomer to Add Home', async () => {
    const { api, services } = await renderApp({
      signedIn: false,
      onboarded: false,
      answers: { listHomes: [] },
    });
    await press('Skip');
    jest.mocked(Linking.openURL).mockResolvedValue(true);
    await press('Privacy policy');
    expect(Linking.openURL).toHaveBeenCalledWith('https://roomtide.test/privacy');
    await type('E-mail address', ' Anna@Example.com ');
    await press('Send code');

    api.refuse('verifyCode', 400, { code: 'wrong_code', message: 'That code is not right' });
    await type('Sign-in code', '000000');
    await screen.findByText('That code is not right');
    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
    // Without a caret, Android offers no Paste.
    expect(screen.getByLabelText('Sign-in code')).toHaveProp('caretHidden', Platform.OS === 'ios');
    api.refuse('verifyCode', 503, { code: 'unavailable', message: 'Try again' });
    await type('Sign-in code', '000000');
    await screen.findByText('Try again');

    api.restore('verifyCode');
    await type('Sign-in code', '000000123 456');
    await press('Skip for now');
    await screen.findByText('No rooms yet – add your base station');
    expect(api.calls('verifyCode')[2].body).toEqual({ email: 'anna@example.com', code: '123456' });
    expect(api.calls('listHomes')[0].token).toBe(TOKEN);
    expect(await services.secureStore.get('session')).toContain(TOKEN);
  });

  it('starts from the cache without a server, and forgets it all when the session ends', async () => {
    await renderApp();
    await waitFor(async () => expect(await storedCache()).toContain('Living room'));
    screen.unmount();

    const { socket, services } = await renderApp({
      prepare: (api) => [api.drop('listHomes'), api.drop('listRooms')],
    });
    await screen.findByText('Living room');

    await act(async () => socket.drop(CLOSE_CODES.unauthorized));
    await screen.findByLabelText('E-mail address');
    expect(await services.secureStore.get('session')).toBeNull();
    expect(await storedCache()).toBeNull();
  });
});

it('forgets a home that the user was removed from', async () => {
  const { api, emit } = await renderApp();
  await waitFor(async () => expect(await storedCache()).toContain('Living room'));
  api.answer('listHomes', []);
  await emit({ type: 'access.changed' });
  await screen.findByText('No rooms yet – add your base station');
  await waitFor(async () => expect(await storedCache()).not.toContain(aHome().id));
});

describe('adding a home', () => {
  async function claim(serial: string) {
    await type('Home name', 'Elm Street');
    await type('Serial', serial);
    await type('Pairing code', 'abcd-1234');
    await press('Add home');
  }

  it('explains each way that a claim can fail', async () => {
    const { api } = await renderApp({ answers: { listHomes: [] } });
    await claim('RT00000001');
    await screen.findByText('The serial has 12 letters and digits');
    expect(api.calls('claimHome')).toEqual([]);

    api.refuse('claimHome', 404, { code: 'serial_not_found', message: 'Serial not found' });
    await claim('RT0000000001');
    await screen.findByText('Serial not found');

    const message = 'Already claimed by another account';
    api.refuse('claimHome', 409, { code: 'already_claimed', message });
    await press('Add home');
    await screen.findByText(message);

    api.drop('claimHome');
    await press('Add home');
    await screen.findByText(/You’re offline/);
  });

  it('asks before discarding what was typed', async () => {
    const { navigate } = await renderApp();
    await navigate('AddHome');
    await type('Serial', 'RT00');
    await press('Back');
    await press('Keep editing');
    screen.getByDisplayValue('RT00');
    await press('Back');
    await press('Discard changes');
    expect(screen.queryByLabelText('Serial')).toBeNull();
  });

  it('goes on to name the reported rooms, keeping what is typed while more arrive', async () => {
    const [first, second] = [1, 2].map((n) =>
      aRoom({ id: id(100 + n), name: `Room ${n}`, named: false, icon: 'other' }),
    );
    let rooms = [first];
    const getSetup = () => aSetup({ rooms, networkListed: false });
    const { api, emit } = await renderApp({
      answers: { listHomes: [], listRooms: () => rooms, getSetup },
    });
    api.answer('claimHome', () => {
      api.answer('listHomes', [aHome()]);
      return { home: aHome(), rooms };
    });
    api.answer('saveSetup', ({ body }) => {
      rooms = body.rooms.map((label) => aRoom(label));
      return getSetup();
    });

    await claim('rt00-0000 0001');
    await type('Room 1', ' Snug ');
    rooms = [first, second];
    await emit({ type: 'home.changed', homeId: aHome().id, topic: 'installer' });
    await screen.findByLabelText('Room 2');
    await press('Next');
    await screen.findByText('Enter a name');
    await type('Room 2', 'Loft');
    await press('Next');
    await press('Finish');

    await screen.findByRole('button', { name: /^Snug,/ });
    expect(api.calls('claimHome')[0].body).toMatchObject({
      serial: 'RT0000000001',
      pairingCode: 'ABCD1234',
    });
    expect(api.calls('saveSetup')).toHaveLength(1);
  });
});

it('reports a crash, and offers to start again', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { api, emit, services } = await renderApp();
  api.answer('getModes', { active: null, booked: null } as never);
  await emit({ type: 'home.changed', homeId: aHome().id, topic: 'home' });
  await screen.findByText('Something went wrong in the app');
  expect(services.crashReporter.record).toHaveBeenCalledWith(expect.any(TypeError));

  api.answer('getModes', { active: null, booked: [] });
  await press('Try again');
  await screen.findByText('Following your schedules');
  logged.mockRestore();
});
