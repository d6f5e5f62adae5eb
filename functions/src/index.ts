export * from './callables';
export * from './scheduled';
