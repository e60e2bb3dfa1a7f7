export * from './colors';
export * from './fonts';
export * from './metrics';
export * from './motion';
export * from './styleHooks';
export * from './typography';
