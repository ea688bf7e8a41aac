export * from './habits';
export * from './physics';
export * from './random';
export * from './room-kinds';
export * from './room-run';
export * from './rooms';
export * from './weather';
export * from './window-watch';
