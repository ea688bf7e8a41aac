export * from '@roomtide/core/words';
export * from './rooms';
export * from './time';
export * from './words';
export * from './generic';
