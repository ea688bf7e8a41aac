import { readFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { LIMITS, serialSchema } from '@roomtide/core/contract';
import { z } from 'zod';

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

function numberUpTo(max: number): z.ZodInt {
  const message = `Use a whole number from 1 to ${max}, without quotes`;
  return z.int(message).min(1, message).max(max, message);
}

const topicSchema = z
  .string('Enter the name as Zigbee2MQTT shows it')
  .trim()
  .regex(/^(?!\/)[^+#\p{Cc}]+(?<!\/)$/u, 'Enter a name without + or #, and no / at either end')
  .refine((name) => !name.includes('\uFFFD'), 'Save the file as UTF-8');

const wiring = {
  number: numberUpTo(LIMITS.channelsPerHome),
  /** Zigbee2MQTT's friendly name. */
  device: topicSchema,
  room: numberUpTo(LIMITS.roomsPerHome).nullable().default(null),
};
const propertySchema = z.string().trim().regex(/^\w+$/, 'Enter a property like state_l1');

const channelSchema = z.discriminatedUnion(
  'kind',
  [
    z.strictObject({ ...wiring, kind: z.enum(['sensor', 'contact']) }),
    z.strictObject({
      ...wiring,
      kind: z.literal('relay'),
      property: propertySchema.default('state'),
      normallyOpen: z.boolean().default(false),
    }),
    z.strictObject({
      ...wiring,
      kind: z.enum(['valve', 'thermostat']),
      property: propertySchema.default('occupied_heating_setpoint'),
      step: z.literal([0.5, 1]).default(0.5),
    }),
  ],
  'Use sensor, contact, relay, valve or thermostat',
);
export type ChannelSettings = z.infer<typeof channelSchema>;

function sameFunction(a: ChannelSettings, b: ChannelSettings): boolean {
  const functionOf = (channel: ChannelSettings): string =>
    'property' in channel ? channel.property : channel.kind;
  return a.device === b.device && functionOf(a) === functionOf(b);
}

const channelsSchema = z
  .array(channelSchema, 'List the channels')
  .max(LIMITS.channelsPerHome, `A station has at most ${LIMITS.channelsPerHome} channels`)
  .superRefine((channels, context) => {
    channels.forEach((channel, index) => {
      const earlier = channels.slice(0, index);
      const refuse = (field: string, message: string): void =>
        context.addIssue({ code: 'custom', path: [index, field], message });
      if (earlier.some(({ number }) => number === channel.number)) {
        refuse('number', `Channel ${channel.number} is listed twice`);
      }
      const twin = earlier.find((other) => sameFunction(other, channel));
      if (twin) refuse('device', `"${channel.device}" is on channel ${twin.number} already`);
    });
  });

const settingsSchema = z.strictObject({
  serverUrl: z
    .url({ protocol: /^https?$/, abort: true, error: 'Enter an address like https://example.com' })
    .transform((text) => new URL(text))
    .refine(
      (url) => url.protocol === 'https:' || LOOPBACK.includes(url.hostname),
      'Use https, since the secret travels over this connection',
    )
    .transform((url) => url.origin + url.pathname),
  serial: serialSchema,
  secret: z.string('Enter the secret').trim().min(1, 'Enter the secret').max(200),
  dataDirectory: z.string().trim().min(1, 'Enter a directory').default('data'),
  mqtt: z.strictObject({
    url: z.url({ protocol: /^(mqtt|ws)s?$/, error: 'Enter an address like mqtt://localhost:1883' }),
    baseTopic: topicSchema.default('zigbee2mqtt'),
    username: z.string().optional(),
    password: z.string().optional(),
  }),
  channels: channelsSchema.default([]),
});
export type Settings = z.infer<typeof settingsSchema>;

/** Throws an error that names each field to mend. */
export async function readSettings(path: string): Promise<Settings> {
  const result = settingsSchema.safeParse(
    JSON.parse(new TextDecoder().decode(await readFile(path))),
  );
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return { ...result.data, dataDirectory: resolve(dirname(path), result.data.dataDirectory) };
}
