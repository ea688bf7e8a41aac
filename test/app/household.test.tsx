import { findZones } from '@roomtide/app/src/screens/account/time-zones';
import { readStoredSession } from '@roomtide/app/src/store/session';
import type { Household, Member } from '@roomtide/core/contract';
import { DAY, toIso } from '@roomtide/core/time';
import { screen, waitFor } from '@testing-library/react-native';
import { aHome, id, NOW, user } from './support/fixtures';
import { renderApp } from './support/render-app';
import { press, type } from './support/user';

const me: Member = {
  userId: user.id,
  displayName: user.displayName,
  email: user.email,
  role: 'owner',
};
const ben: Member = { userId: id(2), displayName: 'Ben', email: 'ben@example.com', role: 'member' };
const invited = { id: id(700), email: 'clara@example.com', expiresAt: toIso(NOW + 7 * DAY) };
const household: Household = { members: [me, ben], invitations: [] };
const bensHousehold: Household = {
  members: [
    { ...ben, role: 'owner' },
    { ...me, role: 'member' },
  ],
  invitations: [invited],
};
const cabin = aHome({ id: id(11), name: 'Cabin' });
const findButton = (name: string | RegExp) => screen.queryByRole('button', { name });

describe('household', () => {
  it('invites an address as typed, keeps it after a refusal, and withdraws it', async () => {
    const { api, navigate } = await renderApp({
      answers: { getHousehold: household, withdrawInvitation: household },
    });
    await navigate('Household');
    await press('Invite someone');
    await type('Their e-mail address', ' Clara@Example.com');
    api.refuse('invite', 429, { code: 'too_many_tries', message: 'Too many tries.' });
    await press('Send invitation');
    await screen.findByText('Too many tries.');

    api.answer('invite', { ...household, invitations: [invited] });
    await press('Send invitation');
    await press(/Can accept until Thu 14 Jan/);
    expect(api.calls('invite')[1]?.body).toEqual({ email: 'clara@example.com' });

    await press('Withdraw invitation');
    await screen.findByText('Invitation withdrawn');
    await waitFor(() => expect(screen.queryByText('Invited')).not.toBeOnTheScreen());
  });

  it('removes a member only after asking', async () => {
    const { api, navigate } = await renderApp({
      answers: { getHousehold: household, removeMember: { members: [me], invitations: [] } },
    });
    await navigate('Household');
    await press(/ben@example.com/);
    await press('Remove from home');
    expect(api.calls('removeMember')).toEqual([]);
    await press('Remove');
    await screen.findByText('Ben was removed');
    expect(api.calls('removeMember')[0]?.params.userId).toBe(ben.userId);
  });

  it('offers a member nothing but leaving, which lands on their other home', async () => {
    const { api, navigate } = await renderApp({
      answers: {
        listHomes: [aHome({ role: 'member' }), cabin],
        getHousehold: bensHousehold,
        leaveHome: { ok: true },
      },
    });
    await navigate('Account');
    await screen.findByText('Home name');
    expect(findButton(/Home name|Time zone|Home location|Delete this home/)).toBeNull();
    await navigate('Household');
    await screen.findByText(invited.email);
    expect(findButton(/Invite someone|@example/)).toBeNull();

    await press('Leave this home');
    api.answer('listHomes', [cabin]);
    await press('Leave home');
    await screen.findByRole('button', { name: 'Cabin, switch home' });
    expect(screen.getByText('Elm Street is no longer one of your homes')).toBeTruthy();
  });

  it('lets someone with no home accept an invitation from Add Home', async () => {
    const joined = aHome({ role: 'member' });
    const { api } = await renderApp({
      answers: {
        listHomes: [],
        listInvitations: [{ ...invited, homeName: joined.name, owner: ben }],
        acceptInvitation: joined,
      },
    });
    await screen.findByText('From Ben, ben@example.com');
    api.answer('acceptInvitation', () => {
      api.answer('listHomes', [joined]);
      api.answer('listInvitations', []);
      return joined;
    });
    await press('Accept the invitation to Elm Street');
    await screen.findByRole('button', { name: 'Elm Street, switch home' });
    expect(screen.queryByText('Invitation')).toBeNull();
  });
});

describe('account', () => {
  it('changes the name and the time zone, and says what is kept', async () => {
    const { api, navigate } = await renderApp({
      answers: {
        updateProfile: ({ body }) => ({ ...user, ...body }),
        updateHome: ({ body }) => aHome(body),
      },
    });
    await navigate('Account');
    await press(/Your name/);
    await type('Your name', ' Anna  Lind ');
    await press('Save');
    await screen.findByText('Anna Lind');

    await press(/Time zone/);
    await type('City or country', 'porto portugal');
    await press('Lisbon', 'radio');
    await screen.findByText(/It is 16:4\d there/);
    await press('Change time zone');
    await screen.findByText('Time zone saved');
    expect(api.calls('updateHome')[0]?.body).toEqual({ timezone: 'Europe/Lisbon' });

    await press('What data is kept');
    await screen.findByText('Whether you are at home');
  });

  it.each([
    [' MUNICH ', 'Europe/Berlin'],
    ['koln', 'Europe/Berlin'],
    ['São Paulo', 'America/Sao_Paulo'],
    ['america/new_york', 'America/New_York'],
    ['kiev', 'Europe/Kyiv'],
    ['india', 'Asia/Kolkata'],
    ['united kingdom', 'Europe/London'],
    ['UK', 'Europe/London'],
    ['England', 'Europe/London'],
    ['utc', 'UTC'],
  ])('finds the zone of "%s" first', (query, zone) => {
    expect(findZones(query)[0]?.zone).toBe(zone);
  });

  it.each(['USA', 'U.S.', 'united states'])('finds both coasts under "%s"', (query) => {
    expect(findZones(query).map(({ title }) => title)).toEqual(
      expect.arrayContaining(['New York', 'Los Angeles']),
    );
  });

  it('deletes the account once each owned home is transferred or deleted', async () => {
    const { api, navigate, services } = await renderApp({
      answers: {
        listHomes: [aHome(), cabin],
        getHousehold: household,
        transferHome: bensHousehold,
        deleteHome: { ok: true },
        deleteAccount: { ok: true },
      },
    });
    await navigate('DeleteAccount');
    await screen.findByText('You still own 2 homes');
    expect(findButton('Delete my account')).toBeDisabled();

    await press('Delete Elm Street');
    expect(await screen.findByRole('button', { name: 'Delete home' })).toBeDisabled();
    await press('I know this can’t be undone', 'checkbox');
    await press('Delete home');
    await screen.findByText('You still own 1 home');

    await press('Transfer Cabin');
    await press(/ben@example.com/);
    api.answer('listHomes', [{ ...cabin, role: 'member' }]);
    await press('Transfer ownership');
    await press('Delete my account');
    await press('Delete for good');

    await screen.findByRole('button', { name: 'Send code' });
    expect(api.calls('transferHome')).toMatchObject([
      { params: { id: cabin.id }, body: { userId: ben.userId } },
    ]);
    expect(await readStoredSession(services.secureStore)).toBeNull();
  });
});
