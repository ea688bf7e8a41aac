import { z } from 'zod';

const settingsSchema = z.object({
  /** The workbench's. The server and the bundler take the next two. */
  ROOMTIDE_PORT: z.coerce.number().int().min(1024).max(65_533).default(4000),
  ROOMTIDE_WEB: z.enum(['live', 'export']).default('live'),
});

export interface Settings {
  ports: { workbench: number; server: number; app: number };
  useExport: boolean;
}

export function readSettings(): Settings {
  const { data, error } = settingsSchema.safeParse(process.env);
  if (error) {
    throw new Error(
      error.issues.map(({ path, message }) => `${path.join()}: ${message}`).join('. '),
    );
  }
  const port = data.ROOMTIDE_PORT;
  const useExport = data.ROOMTIDE_WEB === 'export';
  return {
    useExport,
    ports: { workbench: port, server: port + 1, app: port + (useExport ? 1 : 2) },
  };
}
