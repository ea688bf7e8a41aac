import { randomUUID } from 'node:crypto';
import { link as storeLink } from '@roomtide/server/services/voice/links';
import request from 'supertest';
import { apiClient } from './api';
import { startServer } from './test-server';

export const REDIRECT_URI = 'https://assistant.example.com/r/roomtide';
export const GOOGLE_URI = 'https://oauth-redirect.googleusercontent.com/r/roomtide';
const ASSISTANT = {
  name: 'Echo & Co',
  linkUrl: 'https://assistant.example.com/link',
  clientId: 'assistant',
  clientSecret: 'the-secret-of-the-assistant',
  redirectUris: [REDIRECT_URI, `${REDIRECT_URI}-sandbox`, GOOGLE_URI],
};
export const CLIENT = { client_id: ASSISTANT.clientId, client_secret: ASSISTANT.clientSecret };
export const STATE = 'a b&c="d"';

/** Calls the API with a voice token, skipping the linking pages. */
export async function linkedAssistant(server, home, { user }) {
  const token = randomUUID();
  await storeLink(server.context, { homeId: home.id, userId: user.id }, randomUUID(), token);
  return apiClient(server.url, token);
}

/** A home on a server that knows an assistant, and the steps of linking the two. */
export async function homeWithAssistant({ name, at, ...options } = {}) {
  const server = await startServer({ at, options: { assistant: ASSISTANT, ...options } });
  const house = await server.addHome({ name });

  /** Opens the linking page, or sends one of its forms. */
  function browse(form?, changes = {}) {
    const browser = request(server.url());
    return browser[form ? 'post' : 'get']('/oauth/authorize')
      .query({
        response_type: 'code',
        client_id: CLIENT.client_id,
        redirect_uri: REDIRECT_URI,
        state: STATE,
        ...changes,
      })
      .type('form')
      .send(form);
  }

  async function signIn(email) {
    await browse({ step: 'email', email });
    const [code] = /\d{6}/.exec(server.mails.at(-1).subject);
    const page = await browse({ step: 'code', email, code });
    return { page, ticket: /name="ticket" value="(.+?)"/.exec(page.text)?.[1] };
  }

  async function consent({ user } = house.owner, changes = {}, choices = {}) {
    const { ticket } = await signIn(user.email);
    const { headers } = await browse(
      { step: 'consent', ticket, homeId: house.home.id, ...choices },
      changes,
    );
    const address = new URL(headers.location);
    return { address, code: address.searchParams.get('code') };
  }

  const askToken = (body) => server.guest.call('grantVoiceToken', { body: { ...CLIENT, ...body } });
  const trade = (code, changes?) =>
    askToken({ grant_type: 'authorization_code', code, redirect_uri: REDIRECT_URI, ...changes });

  function speaker(token) {
    const api = apiClient(server.url, token);
    const input = (intent, payload) => ({
      body: { requestId: randomUUID(), inputs: [{ intent: `action.devices.${intent}`, payload }] },
    });
    const ask = (intent, payload?) => api.ok('answerIntent', input(intent, payload));
    return {
      ask,
      status: async () => (await api.call('answerIntent', input('SYNC'))).status,
      query: async (id) => (await ask('QUERY', { devices: [{ id }] })).payload.devices[id],
      async execute(id, command, params) {
        const execution = [{ command: `action.devices.commands.${command}`, params }];
        const reply = await ask('EXECUTE', { commands: [{ devices: [{ id }], execution }] });
        return reply.payload.commands[0];
      },
    };
  }

  async function link(who?, choices?) {
    const { body: tokens } = await trade((await consent(who, {}, choices)).code);
    const refresh = (changes?) =>
      askToken({ grant_type: 'refresh_token', refresh_token: tokens.refresh_token, ...changes });
    return { tokens, refresh, ...speaker(tokens.access_token) };
  }

  const voiceLinked = async () => (await house.owner.ok('listHomes'))[0].voiceLinked;
  return { server, ...house, browse, signIn, consent, trade, speaker, link, voiceLinked };
}
