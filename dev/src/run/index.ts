export * from './house-run';
export * from './memory-server';
export type { Reading } from './reading-store';
