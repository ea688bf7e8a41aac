export * from './house-run';
export * from './home-run';
export * from './memory-server';
export * from './memory-station';
export type { Reading } from './reading-store';
