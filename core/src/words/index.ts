// Wording that the app's screens and the server's notices share.
export * from './advice';
export * from './data-kept';
export * from './energy';
export * from './estimates';
export * from './numbers';
export * from './text';
export * from './windows';
