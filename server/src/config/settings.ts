import jsonata, { type JsonataError } from 'jsonata';
import { z } from 'zod';
import type { Assistant } from './options';

function address(protocol: RegExp, example: string): z.ZodURL {
  return z.url({
    protocol,
    error: ({ input }) =>
      `${input === undefined ? 'is missing' : 'is not valid'}; set an address like ${example}`,
  });
}

const querySchema = z.string().superRefine((query, context) => {
  try {
    jsonata(query);
  } catch (error) {
    context.addIssue(`is not a JSONata query: ${(error as JsonataError).message}`);
  }
});

export const settingsSchema = z.object({
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgresql://user:password@host/roomtide'),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: z
    .string('is missing; set a sender like Roomtide <hello@example.com>')
    .includes('@', 'needs an e-mail address'),
  PUBLIC_URL: address(/^https?$/, 'https://roomtide.example.com')
    .refine((url) => !URL.canParse(url) || new URL(url).pathname === '/', 'must have no path')
    .optional(),
  PRIVACY_POLICY_URL: address(/^https?$/, 'https://example.com/privacy-policy').optional(),
  WEATHER_FEED_URL: address(/^https?$/, 'https://weather.example.com/forecast').optional(),
  WEATHER_TIMES: querySchema.optional(),
  WEATHER_TEMPERATURES: querySchema.optional(),
  WEATHER_SUNSHINE: querySchema.optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a number from 0 to 65535').int().min(0).max(65_535).default(8080),
  TRUSTED_PROXIES: z.coerce
    .number('must be the number of proxies in front of the server')
    .int()
    .min(0)
    .optional(),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error'))
    .default('info'),
});

const voiceSettingsSchema = z.object({
  VOICE_ASSISTANT_NAME: z.string('is missing; set the name that users know the assistant by'),
  VOICE_LINK_URL: address(/^https$/, 'https://assistant.example.com/link/roomtide'),
  VOICE_CLIENT_ID: z
    .string('is missing; set the id that you gave the assistant')
    .regex(/^[ -~]+$/, 'must be plain ASCII'),
  VOICE_CLIENT_SECRET: z
    .string('is missing; make one with: openssl rand -hex 32')
    .regex(/^[ -~]{32,}$/, 'needs at least 32 plain ASCII characters'),
  VOICE_REDIRECT_URIS: z
    .string("is missing; set the assistant's redirect addresses, with commas between them")
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .refine(
      (list) =>
        z
          .array(z.url({ protocol: /^https$/ }))
          .min(1)
          .safeParse(list).success,
      'must be https:// addresses, with commas between them',
    ),
});

/** Reads the environment, or throws with one line for each setting that is missing or wrong. */
export function readSettings<Schema extends z.ZodType>(schema: Schema): z.output<Schema> {
  // A line left empty in a .env file means "not set".
  const given = Object.entries(process.env).flatMap(([name, value]) =>
    value?.trim() ? [[name, value.trim()]] : [],
  );
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new Error(
    result.error.issues.map(({ path, message }) => `${path.join()} ${message}`).join('\n'),
  );
}

/** Voice control takes all of its settings or none. */
export function readAssistant(): Assistant | null {
  const names = Object.keys(voiceSettingsSchema.shape);
  if (!names.some((name) => process.env[name]?.trim())) return null;
  const settings = readSettings(voiceSettingsSchema);
  return {
    name: settings.VOICE_ASSISTANT_NAME,
    linkUrl: settings.VOICE_LINK_URL,
    clientId: settings.VOICE_CLIENT_ID,
    clientSecret: settings.VOICE_CLIENT_SECRET,
    redirectUris: settings.VOICE_REDIRECT_URIS,
  };
}
