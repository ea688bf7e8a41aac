import { fieldErrors, paramSchema } from '@roomtide/core/contract';
import type { Request } from 'express';
import type { z } from 'zod';
import { invalid, notFound } from '../refusal';

export function validate<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw invalid(fieldErrors(result.error));
  return result.data;
}

export function pathIds({ params }: Request): Record<string, string> {
  const ids = Object.entries(params).map(([name, text]) => [
    name,
    paramSchema(name).safeParse(text).data,
  ]);
  if (ids.some(([, id]) => !id)) throw notFound();
  return Object.fromEntries(ids);
}
