import { LIMITS } from '@roomtide/core/contract';
import { DAY, MINUTE } from '@roomtide/core/time';
import { transferHome } from '@roomtide/server/services/household/membership';
import { notify } from '@roomtide/server/services/notifications/notify';
import { describe, expect, test } from 'vitest';
import { startServer } from './support/test-server';

const CLARA = 'clara@example.com';
const titlesOf = async (user) =>
  (await user.ok('listNotifications')).items.map(({ title }) => title);
const statusOf = async (call) => (await call).status;

async function inviteClara(parts?) {
  const server = await startServer(parts);
  const home = await server.addHome({ owner: await server.signIn('anna@example.com') });
  const { invitations } = await home.owner.ok('invite', {
    params: home.params,
    body: { email: ' Clara@Example.COM ' },
  });
  return { server, ...home, invitation: { params: { id: invitations[0].id } } };
}

describe('invitations', () => {
  test('an invitation is mailed, gives no access until accepted, and then lets her set a target', async () => {
    const { server, owner, params, room, invitation } = await inviteClara();
    await server.advance(0);
    expect(server.mails).toMatchObject([
      { to: CLARA, subject: 'Anna invited you to Elm Street on Roomtide' },
    ]);

    const clara = await server.signIn(CLARA);
    expect(await clara.ok('listInvitations')).toMatchObject([
      { homeName: 'Elm Street', owner: { displayName: 'Anna', email: 'anna@example.com' } },
    ]);
    expect(await statusOf(clara.call('listRooms', { params }))).toBe(404);

    expect(await clara.ok('acceptInvitation', invitation)).toMatchObject({
      id: params.id,
      role: 'member',
    });
    const set = await clara.ok('setTarget', { params: { id: room.id }, body: { targetTemp: 23 } });
    expect(set.targetTemp).toBe(23);
    expect(await clara.ok('getHousehold', { params })).toMatchObject({
      members: [{ role: 'owner' }, { email: CLARA, role: 'member' }],
      invitations: [],
    });
    expect(await titlesOf(owner)).toEqual(['Clara joined']);
  });

  test('it works only for its address, and only once', async () => {
    const { server, invitation } = await inviteClara();
    const [clara, other] = [await server.signIn(CLARA), await server.signIn()];
    expect(await other.ok('listInvitations')).toEqual([]);
    expect(await statusOf(other.call('acceptInvitation', invitation))).toBe(404);
    expect(await statusOf(other.call('declineInvitation', invitation))).toBe(404);

    const twice = [1, 2].map(() => statusOf(clara.call('acceptInvitation', invitation)));
    expect((await Promise.all(twice)).sort()).toEqual([200, 404]);
  });

  test('it lasts 7 days, can be renewed, and is forgotten a week after expiring', async () => {
    const { server, owner, params, invitation } = await inviteClara();
    const clara = await server.signIn(CLARA);
    await server.advance(7 * DAY - 1);
    expect(await clara.ok('listInvitations')).toHaveLength(1);
    await server.advance(1);
    expect(await clara.ok('listInvitations')).toEqual([]);
    expect(await statusOf(clara.call('acceptInvitation', invitation))).toBe(404);

    const renewed = await owner.ok('invite', { params, body: { email: CLARA } });
    expect(renewed.invitations).toMatchObject([{ expiresAt: '2027-01-27T11:00:00.000Z' }]);
    await server.advance(14 * DAY + 1);
    expect((await owner.ok('getHousehold', { params })).invitations).toEqual([]);
  });

  test('declining tells the owner', async () => {
    const { server, owner, params, invitation } = await inviteClara();
    await (await server.signIn(CLARA)).ok('declineInvitation', invitation);
    expect(await titlesOf(owner)).toEqual(['Invitation declined']);
    expect((await owner.ok('getHousehold', { params })).invitations).toEqual([]);
  });

  test('withdrawing reaches her phone and stops a mail that is still waiting', async () => {
    const tried = [];
    const send = (mail) => (tried.push(mail.to), Promise.reject(new Error('Mail server down')));
    const { server, owner, params, invitation } = await inviteClara({ mailer: { send } });
    await server.advance(0);
    const clara = await server.signIn(CLARA);
    const phone = await clara.listen();

    await owner.ok('withdrawInvitation', {
      params: { ...params, invitationId: invitation.params.id },
    });

    await phone.next('access.changed');
    expect(await statusOf(clara.call('acceptInvitation', invitation))).toBe(404);
    await server.advance(5 * MINUTE);
    expect(tried).toEqual([CLARA]);
  });

  test('names stay text in the mail', async () => {
    const server = await startServer();
    const { owner, params } = await server.addHome({ name: '<b>Tom & Ida</b>' });
    await owner.ok('invite', { params, body: { email: CLARA } });
    await server.advance(0);
    expect(server.mails[0].html).toContain('Join &lt;b&gt;Tom &amp; Ida&lt;/b&gt;');
    expect(server.mails[0].html).not.toContain('<b>');
  });

  test('a member, a fourth mail in a day and a twenty-first person are refused', async () => {
    const { owner, params } = await inviteClara();
    const invite = (email) => owner.call('invite', { params, body: { email } });
    expect((await invite('ANNA@example.com')).body.fields).toEqual({
      email: 'Anna already belongs to this home',
    });

    for (const status of [200, 200, 429]) expect(await statusOf(invite(CLARA))).toBe(status);

    for (let people = 2; people < LIMITS.membersPerHome; people++) {
      expect(await statusOf(invite(`guest${people}@example.com`))).toBe(200);
    }
    expect((await invite('late@example.com')).body.message).toMatch(/at most 20 members/);
    expect(await statusOf(invite('guest2@example.com'))).toBe(200);
  });
});

describe('membership', () => {
  test("a removed member's open socket hears nothing more of that home, and still hears of their own", async () => {
    const server = await startServer();
    const { owner, params, room, station, addMember } = await server.addHome();
    const ben = await addMember();
    const own = await server.addHome({ owner: ben, name: 'Cabin' });
    const tell = ({ id }, title) =>
      server.change(id, (change) => notify(change, { type: 'household', title, body: '' }));
    await tell(params, 'Before');
    const [ownersPhone, phone] = [await owner.listen(), await ben.listen()];
    const heardBefore = phone.heard.length;

    await owner.ok('removeMember', { params: { ...params, userId: ben.user.id } });
    await station.report({ [room.id]: { temp: 18 } });
    await tell(params, 'After');
    await owner.ok('startMode', { params, body: { type: 'away' } });
    await ownersPhone.next('mode.changed', ({ modes }) => modes.active);
    await tell(own.params, 'In the cabin');
    await phone.next('access.changed');
    await phone.next('notification.new', ({ notification }) => notification.homeId === own.home.id);

    expect(JSON.stringify(phone.heard.slice(heardBefore))).not.toContain(params.id);
    expect(await titlesOf(ben)).toEqual(['In the cabin', 'You were removed from Elm Street']);
    expect(await statusOf(ben.call('listRooms', { params }))).toBe(404);
  });

  test('a member can leave, and the owner can neither leave nor be removed', async () => {
    const server = await startServer();
    const { owner, params, addMember } = await server.addHome();
    const ben = await addMember('ben@example.com');
    await ben.ok('leaveHome', { params });
    expect(await ben.ok('listHomes')).toEqual([]);
    expect(await titlesOf(owner)).toEqual(['Ben left']);

    expect(await statusOf(owner.call('leaveHome', { params }))).toBe(409);
    expect(
      await statusOf(owner.call('removeMember', { params: { ...params, userId: owner.user.id } })),
    ).toBe(409);
  });

  test("a transfer swaps the roles, and ends the old owner's codes, PIN and installer mode", async () => {
    const server = await startServer();
    const { owner, params, station, addMember } = await server.addHome();
    const ben = await addMember();
    const printedPin = { params, body: { pin: station.credentials.installerPin } };
    await owner.ok('createGrant', { params, body: { hours: 2 } });
    await owner.ok('enterInstallerMode', printedPin);
    await owner.ok('changeInstallerPin', { params, body: { pin: '246810' } });
    const transferTo = ({ user }) =>
      owner.call('transferHome', { params, body: { userId: user.id } });
    expect(await statusOf(transferTo(await server.signIn()))).toBe(404);

    expect((await transferTo(ben)).body.members).toMatchObject([
      { userId: ben.user.id, role: 'owner' },
      { userId: owner.user.id, role: 'member' },
    ]);

    expect(await ben.ok('listGrants', { params })).toMatchObject([{ state: 'revoked' }]);
    expect((await owner.call('getInstallation', { params })).body.message).toBe('Access ended');
    expect(await statusOf(ben.call('enterInstallerMode', printedPin))).toBe(200);
    expect(await titlesOf(ben)).toContain('You are now the owner');
  });

  test.each([
    [
      'a second transfer',
      403,
      ({ owner, params, cleo }) =>
        owner.call('transferHome', { params, body: { userId: cleo.user.id } }),
    ],
    [
      'a removal',
      403,
      ({ owner, params, cleo }) =>
        owner.call('removeMember', { params: { ...params, userId: cleo.user.id } }),
    ],
    ['deleting the home', 403, ({ owner, params }) => owner.call('deleteHome', { params })],
    ['the successor leaving', 409, ({ ben, params }) => ben.call('leaveHome', { params })],
    ['the successor deleting his account', 409, ({ ben }) => ben.call('deleteAccount')],
  ])('%s is refused when it waits behind a transfer', async (_name, status, rival) => {
    const server = await startServer();
    const { owner, params, addMember } = await server.addHome();
    const [ben, cleo] = [await addMember(), await addMember()];
    const waiting = async () =>
      (
        await server.db.$client.query(
          `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
        )
      ).rowCount;

    let answer;
    await server.change(params.id, async (change) => {
      answer = statusOf(rival({ owner, params, ben, cleo }));
      await expect.poll(waiting, { timeout: 10_000 }).toBeGreaterThan(0);
      await transferHome(change, owner.user, ben.user.id);
    });

    expect(await answer).toBe(status);
    const { members } = await ben.ok('getHousehold', { params });
    expect(members.map(({ role }) => role)).toEqual(['owner', 'member', 'member']);
  });
});
