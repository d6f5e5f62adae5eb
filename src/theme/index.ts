export { brand, type ColorName } from './colors';
export * from './theme';
export * from './tokens';
