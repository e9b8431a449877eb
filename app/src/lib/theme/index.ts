export * from './metrics';
export type { ColorName, Colors } from './palette';
export * from './provider';
export * from './themed-styles';
