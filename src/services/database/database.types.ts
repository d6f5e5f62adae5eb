export type DatabaseService = object;
