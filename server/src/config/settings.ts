import { z } from 'zod';

function address(protocol: RegExp, example: string): z.ZodURL {
  return z.url({
    protocol,
    error: ({ input }) =>
      `${input === undefined ? 'is missing' : 'is not valid'}; set an address like ${example}`,
  });
}

export const settingsSchema = z.object({
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgresql://user:password@host/roomtide'),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: z
    .string('is missing; set a sender like Roomtide <hello@example.com>')
    .includes('@', 'needs an e-mail address'),
  WEATHER_FEED_URL: address(/^https?$/, 'https://weather.example.com/forecast').optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a number from 0 to 65535').int().min(0).max(65_535).default(8080),
  TRUSTED_PROXIES: z.coerce
    .number('must be the number of proxies in front of the server')
    .int()
    .min(0)
    .default(0),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error'))
    .default('info'),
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
