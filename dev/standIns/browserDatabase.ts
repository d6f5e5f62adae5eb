import type { DatabaseService } from '@/services/database/database.types';

export const browserDatabase: DatabaseService = {};
