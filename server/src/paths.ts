import { fileURLToPath } from 'node:url';

// This file sits as deep in src/ as the bundle does in dist/, so one path serves both.
export const MIGRATIONS_FOLDER = fileURLToPath(new URL('../migrations', import.meta.url));
export const WEB_APP_FOLDER = fileURLToPath(new URL('../../web/dist', import.meta.url));
