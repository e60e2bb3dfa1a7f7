export * from './app';
export * from './device';
export * from './interactions';
export * from './plans';
export * from './seededDatabase';
export * from './testDatabase';
