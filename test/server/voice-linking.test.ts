import { createHash } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '@roomtide/core/time';
import { readAssistant } from '@roomtide/server/config/settings';
import request from 'supertest';
import { expect, onTestFinished, test, vi } from 'vitest';
import { apiClient } from './support/api';
import { CLIENT, GOOGLE_URI, homeWithAssistant, REDIRECT_URI, STATE } from './support/assistant';
import { storedRows } from './support/tables';

const refusal = ({ status, body }) => [status, body.error];

test('only the token grant links a home, and no secret is stored or logged', async () => {
  const { server, owner, params, consent, trade, voiceLinked } = await homeWithAssistant();
  const phone = await owner.listen();
  const { address, code } = await consent();
  expect(address.origin + address.pathname).toBe(REDIRECT_URI);
  expect(address.searchParams.get('state')).toBe(STATE);
  expect(await voiceLinked()).toBe(false);

  const { body: tokens } = await trade(code);
  expect(tokens.expires_in).toBeGreaterThan(3500);
  await phone.next('home.changed', ({ topic }) => topic === 'voice');
  expect(await voiceLinked()).toBe(true);
  expect((await owner.ok('getVoice', { params })).mine.userId).toBe(owner.user.id);
  expect((await server.addHome({ owner })).home.voiceLinked).toBe(false);

  const kept = JSON.stringify([await storedRows(server.db), server.logLines]);
  for (const secret of [code, tokens.access_token, tokens.refresh_token, CLIENT.client_secret]) {
    expect(kept).not.toContain(secret);
  }
});

test('the linking page refuses a request that is not exactly the assistant’s', async () => {
  const { browse } = await homeWithAssistant();
  expect((await browse()).text).toContain('Link Roomtide to Echo &amp; Co');
  for (const change of [
    { redirect_uri: `${REDIRECT_URI}/more` },
    { redirect_uri: undefined },
    { client_id: 'another' },
    { state: undefined },
    { response_type: 'token' },
  ]) {
    for (const form of [undefined, { step: 'consent' }]) {
      const { status, headers, text } = await browse(form, change);
      expect([status, headers.location]).toEqual([400, undefined]);
      expect(text).toContain('This address is not valid');
    }
  }
});

test('consent takes the mailed code, ends with the link, and covers only a home of one’s own', async () => {
  const { server, owner, home, browse, signIn, link } = await homeWithAssistant({
    name: '<b>Elm</b>',
  });
  const { email } = owner.user;
  const allow = async (ticket, homeId = home.id) =>
    (await browse({ step: 'consent', ticket, homeId })).status;

  expect((await browse({ step: 'code', email, code: '123456' })).text).toContain('no longer works');
  expect((await browse({ step: 'email', email: '"><i>' })).text).toContain(
    'value="&quot;&gt;&lt;i&gt;"',
  );
  expect((await signIn('new@example.com')).page.text).toContain('This address has no home');
  expect(await allow('')).toBe(400);

  const { page, ticket } = await signIn(` ${email.toUpperCase()} `);
  expect(page.text).toContain('&lt;b&gt;Elm');
  expect([await allow(ticket), await allow(ticket)]).toEqual([303, 303]);
  await link();
  expect(await allow(ticket)).toBe(400);

  const neighbour = await server.addHome();
  expect(await allow((await signIn(email)).ticket, neighbour.home.id)).toBe(400);
  const late = await signIn(email);
  server.clock.set(server.clock.now() + 10 * MINUTE);
  expect(await allow(late.ticket)).toBe(400);
});

test('a code needs the secret and its own redirect address, and works once, for 10 minutes', async () => {
  // Long before the system clock, by which every code would have expired.
  const { server, consent, trade } = await homeWithAssistant({ at: '2021-01-13T11:00:00Z' });
  const { code } = await consent();
  expect(refusal(await trade(code, { client_secret: 'wrong' }))).toEqual([400, 'invalid_client']);
  const both = await Promise.all([trade(code), trade(code)]);
  expect(both.map(refusal).sort()).toEqual([
    [200, undefined],
    [400, 'invalid_grant'],
  ]);

  const elsewhere = { redirect_uri: `${REDIRECT_URI}-sandbox` };
  expect(refusal(await trade((await consent()).code, elsewhere))).toEqual([400, 'invalid_request']);
  expect((await trade((await consent()).code, { redirect_uri: undefined })).status).toBe(400);
  const late = await consent();
  server.clock.set(server.clock.now() + 10 * MINUTE);
  expect(refusal(await trade(late.code))).toEqual([400, 'invalid_grant']);
});

test('a PKCE verifier is checked, and does not replace the secret', async () => {
  const { owner, consent, trade } = await homeWithAssistant();
  const code_verifier = 'v'.repeat(43);
  const code_challenge = createHash('sha256').update(code_verifier).digest('base64url');
  const tradeWith = async (changes) =>
    refusal(
      await trade(
        (await consent(owner, { code_challenge, code_challenge_method: 'S256' })).code,
        changes,
      ),
    );

  expect(await tradeWith({ code_verifier: 'w'.repeat(43) })).toEqual([400, 'invalid_grant']);
  expect(await tradeWith({ code_verifier, client_secret: undefined })).toEqual([
    400,
    'invalid_client',
  ]);
  expect(await tradeWith({ code_verifier })).toEqual([200, undefined]);
});

test('an access token lasts an hour and is no session; the refresh token lasts until unlinked', async () => {
  const { server, owner, link, speaker } = await homeWithAssistant();
  const voice = await link();
  expect((await apiClient(server.url, voice.tokens.access_token).call('getMe')).status).toBe(401);
  expect(await speaker(owner.token).status()).toBe(401);

  const byHeader = voice.refresh({ client_id: undefined, client_secret: undefined });
  expect((await byHeader.auth(CLIENT.client_id, CLIENT.client_secret)).status).toBe(200);
  expect(await voice.status()).toBe(200);
  server.clock.set(server.clock.now() + HOUR);
  expect(await voice.status()).toBe(401);
  await server.advance(500 * DAY);
  expect(await speaker((await voice.refresh()).body.access_token).status()).toBe(200);
});

test.for([
  ['Unlink', ({ member, params }) => member.ok('unlinkVoice', { params })],
  ['DISCONNECT', async ({ voice }) => expect(await voice.ask('DISCONNECT')).toEqual({})],
  [
    'removal from the household',
    ({ owner, member, params }) =>
      owner.ok('removeMember', { params: { ...params, userId: member.user.id } }),
  ],
  ['deleting the account', ({ member }) => member.ok('deleteAccount')],
])('after %s a member’s voice token is refused', async ([, end]) => {
  const house = await homeWithAssistant();
  const member = await house.addMember();
  const voice = await house.link(member);
  expect([await voice.status(), await house.voiceLinked()]).toEqual([200, true]);

  await end({ ...house, member, voice });
  expect([await voice.status(), await house.voiceLinked()]).toEqual([401, false]);
  expect(refusal(await voice.refresh())).toEqual([400, 'invalid_grant']);
});

test('linking again and unlinking touch only one’s own link', async () => {
  const { owner, params, addMember, link, voiceLinked } = await homeWithAssistant();
  const bens = await link(await addMember('ben@example.com'));
  const [first, second] = [await link(), await link()];
  expect([await first.status(), await second.status()]).toEqual([401, 200]);

  await owner.ok('unlinkVoice', { params });
  expect([await bens.status(), await voiceLinked()]).toEqual([200, true]);
  expect(await owner.ok('getVoice', { params })).toMatchObject({
    mine: null,
    others: [{ displayName: 'Ben' }],
  });
});

test('linking a second home moves the assistant, unless it is another account', async () => {
  const { server, owner, params, link, signIn } = await homeWithAssistant({ name: '<b>Elm' });
  const { home: cabin } = await server.addHome({ owner, name: 'Cabin' });
  const agentOf = async (voice) => (await voice.ask('SYNC')).payload.agentUserId;
  const first = await link();
  const agent = await agentOf(first);
  expect((await signIn(owner.user.email)).page.text).toMatch(
    /linked <strong>&lt;b&gt;Elm.*name="keepsOtherLinks"/s,
  );

  const moved = await link(owner, { homeId: cabin.id });
  expect([await first.status(), await agentOf(moved)]).toEqual([401, agent]);
  expect(await owner.ok('getVoice', { params })).toMatchObject({
    mine: null,
    elsewhere: [{ homeName: 'Cabin' }],
  });

  const second = await link(owner, { keepsOtherLinks: 'on' });
  expect(await agentOf(second)).not.toBe(agent);
  await second.ask('DISCONNECT');
  expect(await agentOf(moved)).toBe(agent);
});

test('Google is named as Google, whatever its assistant is called', async () => {
  const { browse } = await homeWithAssistant();
  const { text } = await browse(undefined, { redirect_uri: GOOGLE_URI });
  expect(text).toMatch(/Link Roomtide to Google<.*authorise Google to control your devices/s);
  expect(text).not.toContain('Echo');
});

test('the privacy link leads to the operator’s policy, or else says what is kept', async () => {
  const follow = async (privacyPolicyUrl) => {
    const { server, browse } = await homeWithAssistant({ privacyPolicyUrl });
    const [, path] = /href="([^"]+)"[^>]*>Privacy policy/.exec((await browse()).text);
    return request(server.url()).get(path).redirects(0);
  };
  expect((await follow(null)).text).toContain('Name and e-mail address');
  const policy = 'https://example.com/policy';
  expect((await follow(policy)).headers.location).toBe(policy);
});

test('a server with no assistant says so', async () => {
  const { owner, params, browse, trade } = await homeWithAssistant({ assistant: null });
  expect((await owner.ok('getVoice', { params })).assistant).toBeNull();
  expect((await browse()).text).toContain('not set up');
  expect(refusal(await trade('code'))).toEqual([400, 'invalid_client']);
});

test('the operator sets all of the voice settings or none', () => {
  onTestFinished(() => void vi.unstubAllEnvs());
  expect(readAssistant()).toBeNull();
  vi.stubEnv('VOICE_CLIENT_SECRET', 'short');
  vi.stubEnv('VOICE_REDIRECT_URIS', 'http://a.example.com/r');
  expect(readAssistant).toThrow(
    /LINK_URL is missing.*SECRET needs at least 32.*URIS must be https/s,
  );

  vi.stubEnv('VOICE_ASSISTANT_NAME', 'Echo');
  vi.stubEnv('VOICE_LINK_URL', 'https://a.example.com/link');
  vi.stubEnv('VOICE_CLIENT_ID', 'echo');
  vi.stubEnv('VOICE_CLIENT_SECRET', 's'.repeat(32));
  vi.stubEnv('VOICE_REDIRECT_URIS', 'https://a.example.com/r, https://b.example.com/r,');
  expect(readAssistant().redirectUris).toEqual([
    'https://a.example.com/r',
    'https://b.example.com/r',
  ]);
});
