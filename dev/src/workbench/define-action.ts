import type { z } from 'zod';
import type { World } from '../world/world';

/** Something that the page can ask the world to do. */
export function defineAction<Schema extends z.ZodType, Result>(
  schema: Schema,
  run: (world: World, input: z.output<Schema>) => Promise<Result>,
): (world: World, input: z.input<Schema>) => Promise<Result> {
  return (world, input) => run(world, schema.parse(input));
}
