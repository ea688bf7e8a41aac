import AsyncStorage from '@react-native-async-storage/async-storage';
import { setSession } from '@roomtide/app/src/store/session';
import { toIso } from '@roomtide/core/time';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from './support/fake-services';
import { id, NOW } from './support/fixtures';
import { grant, homeId, installation } from './support/installer-fixtures';
import { renderApp } from './support/render-app';
import { press, type } from './support/user';

const OK = { ok: true } as const;
const ENDED = { code: 'access_ended', message: 'Access ended' };

const answers = {
  getInstallation: installation,
  enterInstallerMode: installation,
  acceptGrant: installation,
  assignChannel: installation,
  addRoom: installation,
  setRoomSettings: installation,
  changeOver: installation,
  changeInstallerPin: OK,
  stayInInstallerMode: OK,
  exitInstallerMode: OK,
};

async function inInstallerMode() {
  const app = await renderApp({ answers });
  await app.navigate('InstallerMode', { homeId });
  await screen.findByText('Mill Lane');
  return app;
}

describe('remote support', () => {
  it('creates, shares and revokes a code, which only the keychain holds, until sign-out', async () => {
    const { api, services, navigate } = await renderApp({
      answers: { listGrants: [], createGrant: { ...grant, code: '048213' }, revokeGrant: OK },
    });
    await navigate('RemoteSupport');
    await press('New support code');
    await press('Increase hours of access');
    api.answer('listGrants', [grant]);
    await press('Create code');
    await screen.findByText('048 213');
    expect(api.calls('createGrant')[0].body).toEqual({ hours: 3 });

    await press('Share');
    expect(services.sharing.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/RT00 0000 0001\n.*048 213\n.*Thu 7 Jan, 20:45 Berlin time/),
    );
    const onDisk = async () => String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    await waitFor(async () => expect(await onDisk()).toContain(grant.id));
    expect(await onDisk()).not.toContain('"048213"');

    api.answer('listGrants', [{ ...grant, state: 'revoked', endedAt: toIso(NOW) }]);
    await press('Revoke');
    await press('Revoke access');
    await screen.findByText('Revoked today at 17:45');
    expect(api.calls('revokeGrant')[0].params).toEqual({ id: homeId, grantId: grant.id });

    expect(await services.secureStore.get('installer')).toContain('048213');
    await act(async () => setSession(null));
    expect(await services.secureStore.get('installer')).toBeNull();
  });
});

describe('installer mode', () => {
  it('opens by PIN after a miss, changes the PIN, and locks again on exit', async () => {
    const { api, services, navigate } = await renderApp({
      answers: { ...answers, getInstallation: { ...installation, grant: null, isOwner: true } },
    });
    await navigate('Tabs', { screen: 'More' });
    await press('Installer mode');
    api.refuse('enterInstallerMode', 400, { code: 'wrong_pin', message: '4 tries left.' });
    await type('Installer PIN', '111111');
    await screen.findByText('4 tries left.');
    api.restore('enterInstallerMode');
    await type('Installer PIN', '246 810');

    await press('System', 'radio');
    expect(await services.secureStore.get('installer')).toContain(homeId);
    expect(api.calls('stayInInstallerMode')).toHaveLength(1);
    await press('Change the PIN');
    await type('New PIN', '135790');
    await type('Repeat it', '135791');
    await press('Save PIN');
    await screen.findByText('The two PINs differ');
    await type('Repeat it', '135790');
    await press('Save PIN');
    await screen.findByText('PIN changed');
    expect(api.calls('changeInstallerPin')).toMatchObject([{ body: { pin: '135790' } }]);

    await press('Exit installer mode');
    await screen.findByTestId('mode-banner');
    await waitFor(() => expect(api.calls('exitInstallerMode')).toHaveLength(1));
    expect(await services.secureStore.get('installer')).not.toContain(homeId);
  });

  it('opens by code without a home, and closes the moment that grant is revoked', async () => {
    const { api, emit } = await renderApp({ answers: { ...answers, listHomes: [] } });
    await press('I’m an installer');
    await type('Base station serial', 'abcd-2345');
    await type('Support code', '048 213');
    await press('Connect');
    await screen.findByText('The serial has 12 letters and digits');
    await type('Base station serial', 'abcd-2345 efgh');
    await press('Connect');
    await screen.findByText('Mill Lane');
    expect(api.calls('acceptGrant')).toMatchObject([
      { body: { serial: 'ABCD2345EFGH', code: '048213' } },
    ]);

    await emit({ type: 'grant.revoked', homeId, grantId: id(701) });
    expect(screen.queryByText('Access ended')).toBeNull();
    await emit({ type: 'grant.revoked', homeId, grantId: grant.id });
    expect(screen.getByText('Access ended')).toBeTruthy();
    expect(screen.queryByText('Mill Lane')).toBeNull();
  });

  it('goes on after a restart, until the server finds it idle', async () => {
    const { secureStore } = createFakeServices();
    await secureStore.set('installer', JSON.stringify({ unlockedHomeId: homeId }));
    const { api, navigate } = await renderApp({ answers, services: { secureStore } });
    await navigate('InstallerCode');
    await press('Continue');
    await screen.findByText('Mill Lane');
    api.refuse('getInstallation', 403, { code: 'installer_idle', message: 'Idle' });
    await press('Rooms', 'radio');
    await screen.findByText('Installer mode closed');
  });

  it('warns only when a room loses its last sensor or actuator', async () => {
    const { api } = await inInstallerMode();
    await press('Channel 2, Study, Sensor, No signal, low battery, never seen');
    await press('New room', 'radio');
    expect(screen.queryByText(/loses its last/)).toBeNull();
    await type('Room name', ' Attic ');
    await press('Add room');
    await screen.findByText('Attic added');
    expect(api.calls('addRoom')[0].body).toEqual({
      name: 'Attic',
      icon: 'other',
      channelId: id(802),
    });

    await press('Channel 3, Study, Actuator, Signal 82%, seen 2 h ago');
    await press('Shower', 'radio');
    expect(screen.getByText('Study loses its last actuator')).toBeTruthy();
    await press('Move anyway');
    await screen.findByText('Channel 3 moved');
    expect(api.calls('assignChannel')).toMatchObject([
      { params: { channelId: id(803) }, body: { roomId: id(501) } },
    ]);
  });

  it('keeps the limits in order, and the edits through a failed save', async () => {
    const { api } = await inInstallerMode();
    await press('Rooms', 'radio');
    await press(/^Study/);
    await press('Increase Minimum target');
    expect(screen.getByRole('button', { name: 'Increase Minimum target' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Decrease Maximum target' })).toBeDisabled();
    await press('High', 'radio');
    api.drop('setRoomSettings');
    await press('Save settings');
    await screen.findByText(/Check your connection/);
    api.restore('setRoomSettings');
    await press('Save settings');
    await screen.findByText('Settings saved');
    expect(api.calls('setRoomSettings')[1].body).toEqual({
      minTarget: 20,
      windowSensitivity: 'high',
    });
  });

  it('lets the owner remove an empty room, after asking', async () => {
    const { api } = await inInstallerMode();
    api.answer('getInstallation', { ...installation, isOwner: true });
    api.answer('removeRoom', OK);
    await press('Rooms', 'radio');
    await press(/^Shower/);
    await press('Remove room');
    await press('Remove with its history');
    expect(api.calls('removeRoom')).toMatchObject([{ params: { id: id(501) } }]);
  });

  it('confirms a changeover, and shows "Access ended" if the revocation was not heard', async () => {
    const { api } = await inInstallerMode();
    await press('System', 'radio');
    expect(screen.queryByText('Change the PIN')).toBeNull();
    await press('Cooling', 'radio');
    await screen.findByText('Holidays go to 28°');
    expect(screen.getByText('1 room will be off')).toBeTruthy();
    expect(api.calls('changeOver')).toEqual([]);

    api.refuse('changeOver', 403, ENDED);
    api.refuse('getInstallation', 403, ENDED);
    await press('Change to cooling');
    await screen.findByRole('button', { name: 'Back to Home' });
    expect(screen.getByText('Access ended')).toBeTruthy();
    expect(api.calls('changeOver')[0].body).toEqual({ systemMode: 'cooling' });
  });
});
