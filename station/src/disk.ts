import type { Logger } from 'pino';
import type { z } from 'zod';
import { parseJson } from './json';
import type { StationStorage } from './storage';

/** Runs storage work in order. A failure is logged, since a worn-out card must not stop the heating. */
export class Disk {
  private queue: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: StationStorage,
    private readonly log: Logger,
  ) {}

  /** Null when the work failed. */
  run<T>(work: (storage: StationStorage) => Promise<T>): Promise<T | null> {
    const result = this.queue
      .then(() => work(this.storage))
      .catch((err: unknown) => {
        this.log.error({ err }, 'The data directory could not be read or written');
        return null;
      });
    this.queue = result;
    return result;
  }

  load<T>(name: string, schema: z.ZodType<T>): Promise<T | null> {
    return this.run(async (storage) => {
      if (!(await storage.names()).includes(name)) return null;
      const value = parseJson(schema, await storage.read(name));
      if (value === null) this.log.error({ file: name }, 'Starting without a damaged file');
      return value;
    });
  }

  /** Whether the value is on disk now. */
  async save(name: string, value: unknown): Promise<boolean> {
    const text = JSON.stringify(value);
    return (await this.run((storage) => storage.write(name, text))) !== null;
  }

  async settled(): Promise<void> {
    await this.queue;
  }
}
