export * from './colors';
export * from './metrics';
export * from './motion';
export * from './ThemeContext';
export * from './typography';
