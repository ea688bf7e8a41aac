import { z } from 'zod';

export const apiErrorSchema = z.object({
  /** A stable snake_case word for programs; `message` is for people. */
  code: z.string(),
  message: z.string(),
  /** One message per refused field, keyed by its dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;

export const NOT_CONFIRMED_MESSAGE = 'Not confirmed by the system';
export const ACCESS_ENDED_MESSAGE = 'Access ended';

export function fieldErrors(error: z.ZodError): Record<string, string> {
  const firstPerField = new Map<string, string>();
  for (const { path, message } of error.issues) {
    const field = path.join('.') || 'body';
    if (!firstPerField.has(field)) firstPerField.set(field, message);
  }
  return Object.fromEntries([...firstPerField].slice(0, 20));
}
