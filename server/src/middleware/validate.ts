import { fieldErrors, idSchema } from '@roomtide/core/contract';
import type { Request } from 'express';
import { z } from 'zod';
import { invalid, notFound } from '../refusal';

const idsSchema = z.record(z.string(), idSchema);

export function validate<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw invalid(fieldErrors(result.error));
  return result.data;
}

export function pathIds({ params }: Request): Record<string, string> {
  const ids = idsSchema.safeParse(params).data;
  if (!ids) throw notFound();
  return ids;
}
