export * from './device-name';
export * from './fitness';
export * from './propose';
