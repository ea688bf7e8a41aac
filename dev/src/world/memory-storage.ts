import type { StationStorage } from '@roomtide/station';

/** A station's disk, kept in an object that is saved with the rest of the world. */
export function memoryStorage(files: Record<string, string>): StationStorage {
  return {
    names: async () => Object.keys(files),
    async read(name) {
      const text = files[name];
      if (text === undefined) throw new Error(`No file is named ${name}`);
      return text;
    },
    write: async (name, text) => void (files[name] = text),
    append: async (name, text) => void (files[name] = (files[name] ?? '') + text),
    remove: async (name) => void delete files[name],
  };
}
