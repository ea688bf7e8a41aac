export * from './numbers';
export * from './rooms';
export * from './time';
export * from './words';
export * from './generic';
