export * from './app';
export * from './device';
export * from './interactions';
export * from './pickers';
export * from './plans';
export * from './queries';
export * from './seededDatabase';
export * from './testDatabase';
