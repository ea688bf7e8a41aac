import { screen } from '@testing-library/react-native';
import { TOKEN } from './support/fixtures';
import { renderApp } from './support/render-app';
import { press, type } from './support/user';

describe('signing in', () => {
  it('trades the mailed code for a session, and leads a newcomer to Add Home', async () => {
    const { api, services } = await renderApp({ signedIn: false, answers: { listHomes: [] } });
    await type('E-mail address', ' Anna@Example.com ');
    await press('Send code');
    await type('Sign-in code', '123 456');

    await screen.findByLabelText('Pairing code');
    expect(api.calls('verifyCode')[0].body).toEqual({ email: 'anna@example.com', code: '123456' });
    expect(api.calls('listHomes')[0].token).toBe(TOKEN);
    expect(await services.secureStore.get('session')).toContain(TOKEN);
  });
});
