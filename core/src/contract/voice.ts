import { z } from 'zod';
import { dateTimeSchema, doneSchema, idSchema } from './fields';
import { defineRoutes } from './route';

/** A scene has no way to ask how long. */
export const VOICE_PARTY_HOURS = 4;

const voiceLinkSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  linkedAt: dateTimeSchema,
});

const voiceStatusSchema = z.object({
  /** Null where the operator has set up none. */
  assistant: z.object({ name: z.string(), linkUrl: z.url() }).nullable(),
  mine: voiceLinkSchema.nullable(),
  others: z.array(voiceLinkSchema),
  /** The caller's links in their other homes, the newest first. */
  elsewhere: z.array(z.object({ homeName: z.string(), linkedAt: dateTimeSchema })).default([]),
});
export type VoiceStatus = z.infer<typeof voiceStatusSchema>;

/** All optional, so that what is missing is answered in OAuth's own words. */
const tokenRequestSchema = z
  .object({
    grant_type: z.string(),
    client_id: z.string(),
    client_secret: z.string(),
    code: z.string(),
    code_verifier: z.string(),
    redirect_uri: z.string(),
    refresh_token: z.string(),
  })
  .partial();
export type TokenRequest = z.infer<typeof tokenRequestSchema>;

const tokenReplySchema = z.union([
  z.object({
    token_type: z.literal('Bearer'),
    access_token: z.string(),
    expires_in: z.int(),
    refresh_token: z.string().optional(),
  }),
  z.object({ error: z.string(), error_description: z.string() }).describe('With 400 or 401'),
]);
export type TokenReply = z.infer<typeof tokenReplySchema>;

function listOf<Item extends z.ZodType>(item: Item, most: number): z.ZodArray<Item> {
  return z.array(item).min(1, 'List at least one').max(most, `List at most ${most}`);
}

const devicesSchema = listOf(z.object({ id: z.string().max(200) }), 100);
const executionSchema = z.object({
  command: z.string(),
  params: z.record(z.string(), z.unknown()).optional(),
});
export type Execution = z.infer<typeof executionSchema>;
const deviceCommandSchema = z.object({
  devices: devicesSchema,
  execution: listOf(executionSchema, 4),
});
export type DeviceCommand = z.infer<typeof deviceCommandSchema>;

const intentRequestSchema = z.object({
  requestId: z.string().max(200),
  inputs: z.tuple([
    z.discriminatedUnion('intent', [
      z.object({ intent: z.literal('action.devices.SYNC') }),
      z.object({
        intent: z.literal('action.devices.QUERY'),
        payload: z.object({ devices: devicesSchema }),
      }),
      z.object({
        intent: z.literal('action.devices.EXECUTE'),
        payload: z.object({ commands: listOf(deviceCommandSchema, 20) }),
      }),
      z.object({ intent: z.literal('action.devices.DISCONNECT') }),
    ]),
  ]),
});
export type IntentRequest = z.infer<typeof intentRequestSchema>;

/** Empty for DISCONNECT. */
const intentReplySchema = z
  .object({ requestId: z.string(), payload: z.record(z.string(), z.unknown()) })
  .partial();
export type IntentReply = z.infer<typeof intentReplySchema>;

export const voiceRoutes = defineRoutes({
  getVoice: {
    method: 'get',
    path: '/homes/:id/voice',
    access: 'household',
    summary: "The assistant's linking page, and who has linked it",
    response: voiceStatusSchema,
  },
  unlinkVoice: {
    method: 'delete',
    path: '/homes/:id/voice',
    access: 'household',
    summary: "Revoke the caller's own link and its tokens",
    response: doneSchema,
  },
  grantVoiceToken: {
    method: 'post',
    path: '/oauth/token',
    access: 'public',
    summary: "Trade a code or a refresh token for an access token, with the client's secret",
    encoding: 'form',
    body: tokenRequestSchema,
    response: tokenReplySchema,
  },
  answerIntent: {
    method: 'post',
    path: '/voice/intents',
    access: 'assistant',
    summary: 'Answer a smart-home intent: SYNC, QUERY, EXECUTE or DISCONNECT',
    body: intentRequestSchema,
    response: intentReplySchema,
  },
});
