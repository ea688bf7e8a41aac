import { z } from 'zod';
import { Obstacle } from './obstacle';

const PORT = 'Set ROOMTIDE_PORT to a number from 1024 to 65533';
const settingsSchema = z.object({
  /** The workbench's. The server and the bundler take the next two. */
  ROOMTIDE_PORT: z.coerce.number(PORT).int(PORT).min(1024, PORT).max(65_533, PORT).default(4000),
  ROOMTIDE_WEB: z.enum(['live', 'export'], 'Set ROOMTIDE_WEB to live or export').default('live'),
});

export interface Settings {
  ports: { workbench: number; server: number; app: number };
  useExport: boolean;
}

export function readSettings(): Settings {
  const { data, error } = settingsSchema.safeParse(process.env);
  if (error) throw new Obstacle(error.issues[0]?.message);
  const port = data.ROOMTIDE_PORT;
  const useExport = data.ROOMTIDE_WEB === 'export';
  return {
    useExport,
    ports: { workbench: port, server: port + 1, app: port + (useExport ? 1 : 2) },
  };
}
