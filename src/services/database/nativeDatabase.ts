import type { DatabaseService } from './database.types';

export const nativeDatabase: DatabaseService = {};
