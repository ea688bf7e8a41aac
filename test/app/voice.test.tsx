import { phoneWebBrowser } from '@roomtide/app/src/services/web-browser';
import { DAY, toIso } from '@roomtide/core/time';
import { screen } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { aHome, id, NOW, user } from './support/fixtures';
import { renderApp } from './support/render-app';
import { press } from './support/user';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
const browser = jest.mocked(openAuthSessionAsync);

const assistant = { name: 'Echo', linkUrl: 'https://assistant.test/link' };
const unlinked = { assistant, mine: null, others: [], elsewhere: [] };
const linkOf = (userId, displayName) => ({ userId, displayName, linkedAt: toIso(NOW - 2.5 * DAY) });
const linked = { ...unlinked, mine: linkOf(user.id, user.displayName) };

async function openVoice(getVoice, answers = {}) {
  browser.mockReset().mockResolvedValue({ type: 'dismiss' });
  const app = await renderApp({
    answers: { getVoice, ...answers },
    services: { webBrowser: phoneWebBrowser },
  });
  await app.navigate('Voice');
  return app;
}

describe('voice assistant', () => {
  it('opens the linking page in the phone’s browser, and stays unlinked until the server says otherwise', async () => {
    const { api } = await openVoice(unlinked);
    await press('Link');
    await screen.findByText(/Linking didn’t finish/);
    expect(browser).toHaveBeenCalledWith(assistant.linkUrl, null, { showInRecents: true });
    expect(screen.getByText('Not linked')).toBeTruthy();

    browser.mockRejectedValueOnce(new Error('No matching activity'));
    await press('Try again');
    await screen.findByText('Your phone’s browser could not be opened.');

    const elsewhere = [{ homeName: 'Cabin', linkedAt: toIso(NOW) }];
    browser.mockImplementationOnce(async () => api.answer('getVoice', { ...unlinked, elsewhere }));
    await press('Try again');
    await screen.findByText('Linked to Cabin');

    browser.mockImplementationOnce(async () => api.answer('getVoice', linked));
    await press('Link');
    expect(await screen.findByText('Linked')).toBeTruthy();
  });

  it('offers a retry, and no browser, where no assistant is set up', async () => {
    await openVoice({ ...unlinked, assistant: null });
    await press('Try again');
    await screen.findByText('Voice control is still not set up.');
    expect(browser).not.toHaveBeenCalled();
  });

  it('unlinks after asking, and says when that failed', async () => {
    const { api } = await openVoice(linked);
    api.refuse('unlinkVoice', 503, { code: 'unavailable', message: 'Try again in a moment' });
    await press('Unlink');
    await press('Unlink assistant');
    await screen.findByText('Try again in a moment');

    api.answer('unlinkVoice', { ok: true });
    api.answer('getVoice', unlinked);
    await press('Unlink');
    await press('Unlink assistant');
    expect(await screen.findByText('Not linked')).toBeTruthy();
  });

  it('lists others’ links, words its examples for cooling, and cannot link offline', async () => {
    const { setOnline } = await openVoice(
      { ...unlinked, others: [linkOf(id(9), 'Ben')] },
      { listHomes: [aHome({ systemMode: 'cooling' })] },
    );
    await screen.findByText('Linked their assistant 2 days ago');
    expect(screen.getByText(/“Make .* cooler”/)).toBeTruthy();
    await setOnline(false);
    expect(screen.getByRole('button', { name: 'Link' })).toBeDisabled();
  });
});
