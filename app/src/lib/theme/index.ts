export { accentAt, accentFor, type Accent } from './accents';
export * from './metrics';
export type { ColorName } from './palette';
export * from './provider';
export * from './themed-styles';
