import { mkdir, open, readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import writeFileAtomic from 'write-file-atomic';

/** Named texts that outlast a power cut once their promise has resolved. */
export interface StationStorage {
  names(): Promise<string[]>;
  read(name: string): Promise<string>;
  /** All or nothing. */
  write(name: string, text: string): Promise<void>;
  /** A power cut may leave only the start of `text`. */
  append(name: string, text: string): Promise<void>;
  remove(name: string): Promise<void>;
}

async function flush(path: string, flags: 'a' | 'r', text?: string): Promise<void> {
  const file = await open(path, flags);
  try {
    if (text !== undefined) await file.appendFile(text);
    await file.sync();
  } finally {
    await file.close();
  }
}

export async function createFileStorage(directory: string): Promise<StationStorage> {
  await mkdir(directory, { recursive: true, mode: 0o700 });
  return {
    names: () => readdir(directory),
    read: (name) => readFile(join(directory, name), 'utf8'),
    async write(name, text) {
      await writeFileAtomic(join(directory, name), text);
      // A rename is lasting only once its directory is flushed, which Windows has no call for.
      if (process.platform !== 'win32') await flush(directory, 'r');
    },
    append: (name, text) => flush(join(directory, name), 'a', text),
    remove: (name) => rm(join(directory, name), { force: true }),
  };
}
