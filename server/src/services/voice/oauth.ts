import type { IncomingHttpHeaders } from 'node:http';
import OAuth2Server from '@node-oauth/oauth2-server';
import type { TokenReply, TokenRequest } from '@roomtide/core/contract';
import { MINUTE, SECOND } from '@roomtide/core/time';
import { and, eq, gt } from 'drizzle-orm';
import { z } from 'zod';
import type { Assistant } from '../../config/options';
import type { Context } from '../../foundation/context';
import { voiceCodes } from '../../models/voice';
import { Refusal } from '../../refusal';
import { hashToken } from '../auth/secrets';
import { ACCESS_LIFETIME, addAccessToken, findSpeakerToRefresh, link, type Speaker } from './links';

const CODE_LIFETIME = 10 * MINUTE;
/** The library would compare a code's expiry with the system clock, so the query judges it instead. */
const NEVER = new Date('9999-01-01');

/** The library's types ask for every method, though each endpoint calls only its own. */
type Model = Partial<OAuth2Server.AuthorizationCodeModel & OAuth2Server.RefreshTokenModel>;

const linkRequestSchema = z.object({
  response_type: z.literal('code'),
  client_id: z.string(),
  redirect_uri: z.string(),
  state: z.string().regex(/^[ -~]+$/),
  code_challenge: z
    .string()
    .regex(/^[\w-]{43}$/)
    .optional(),
  code_challenge_method: z.literal('S256').optional(),
});

/** What the assistant asks for when it sends a browser to the linking page. */
export interface LinkRequest {
  assistant: Assistant;
  query: z.infer<typeof linkRequestSchema>;
}

export function readLinkRequest({ options: { assistant } }: Context, input: unknown): LinkRequest {
  if (!assistant) throw new Refusal(404, 'voice_not_set_up', 'Voice control is not set up yet.');
  const query = linkRequestSchema.safeParse(input).data;
  if (
    query?.client_id !== assistant.clientId ||
    !assistant.redirectUris.includes(query.redirect_uri)
  ) {
    const message = `This address is not valid. Start again from ${assistant.name} or the Roomtide app.`;
    throw new Refusal(400, 'invalid', message);
  }
  return { assistant, query };
}

export function cancelAddress({ query }: LinkRequest): string {
  const url = new URL(query.redirect_uri);
  url.searchParams.set('error', 'access_denied');
  url.searchParams.set('state', query.state);
  return url.href;
}

function clientOf({ clientId, redirectUris }: Assistant): OAuth2Server.Client {
  return { id: clientId, redirectUris, grants: ['authorization_code', 'refresh_token'] };
}

function serverOn(model: Model): OAuth2Server {
  return new OAuth2Server({
    model: model as OAuth2Server.AuthorizationCodeModel,
    accessTokenLifetime: ACCESS_LIFETIME / SECOND,
    // With rotation, one lost reply would unlink the home.
    alwaysIssueNewRefreshToken: false,
  });
}

interface Consent extends Speaker {
  keepsOtherLinks: boolean;
}

/** Records a consent, and returns the assistant's address with the code and its state. */
export async function grantCode(
  { db, clock }: Context,
  { assistant, query }: LinkRequest,
  consent: Consent,
): Promise<string> {
  const response = new OAuth2Server.Response();
  await serverOn({
    getClient: async () => clientOf(assistant),
    async saveAuthorizationCode(code, client, user) {
      await db.insert(voiceCodes).values({
        ...consent,
        codeHash: hashToken(code.authorizationCode),
        redirectUri: code.redirectUri,
        codeChallenge: code.codeChallenge,
        expiresAt: clock.now() + CODE_LIFETIME,
      });
      return { ...code, client, user };
    },
  }).authorize(new OAuth2Server.Request({ method: 'GET', headers: {}, query }), response, {
    authenticateHandler: { handle: () => consent },
  });
  return response.get('location');
}

function tokenModel(context: Context, assistant: Assistant, request: TokenRequest): Model {
  const { db, clock } = context;
  const client = clientOf(assistant);
  return {
    // The library would let a PKCE verifier stand in for the secret.
    getClient: async (id, secret = '') =>
      id === client.id && hashToken(secret) === hashToken(assistant.clientSecret) && client,
    async getAuthorizationCode(authorizationCode) {
      const [code] = await db
        .delete(voiceCodes)
        .where(
          and(
            eq(voiceCodes.codeHash, hashToken(authorizationCode)),
            gt(voiceCodes.expiresAt, clock.now()),
          ),
        )
        .returning();
      if (!code) return false;
      const { homeId, userId, keepsOtherLinks, redirectUri } = code;
      const codeChallenge = code.codeChallenge ?? undefined;
      const user: Consent = { homeId, userId, keepsOtherLinks };
      return { authorizationCode, redirectUri, codeChallenge, expiresAt: NEVER, client, user };
    },
    // Reading a code has deleted it, and refresh tokens are not rotated.
    revokeAuthorizationCode: async () => true,
    revokeToken: async () => false,
    async getRefreshToken(refreshToken) {
      const user = await findSpeakerToRefresh(context, refreshToken);
      return user && { refreshToken, client, user };
    },
    async saveToken({ accessToken, accessTokenExpiresAt, refreshToken }, _client, user) {
      const saved = refreshToken
        ? await link(context, user as Speaker, refreshToken, accessToken, user.keepsOtherLinks)
        : await addAccessToken(context, request.refresh_token ?? '', accessToken);
      if (!saved) throw new OAuth2Server.InvalidGrantError('Invalid grant: access has ended');
      return { accessToken, accessTokenExpiresAt, refreshToken, client, user };
    },
  };
}

export async function grantToken(
  context: Context,
  body: TokenRequest,
  headers: IncomingHttpHeaders,
): Promise<{ status: number; headers?: Record<string, string>; body: TokenReply }> {
  const { assistant } = context.options;
  const response = new OAuth2Server.Response();
  try {
    if (!assistant) throw new OAuth2Server.InvalidClientError('Voice control is not set up');
    const request = new OAuth2Server.Request({ method: 'POST', headers, query: {}, body });
    await serverOn(tokenModel(context, assistant, body)).token(request, response);
    return { status: 200, headers: response.headers, body: response.body };
  } catch (error) {
    // A fault of ours must not read as a refusal, on which the assistant would drop the link.
    if (!(error instanceof OAuth2Server.OAuthError)) throw error;
    if (error.code >= 500) throw error.inner ?? error;
    const refusal = { error: error.name, error_description: error.message };
    return { status: error.code, headers: response.headers, body: refusal };
  }
}
