import type { DatabaseService } from '@/services/database/database.types';

export function createFakeDatabase() {
  return {} satisfies DatabaseService;
}
