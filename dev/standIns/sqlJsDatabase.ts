import type { SqlJsStatic } from 'sql.js';

import { READ_ONLY_PRAGMAS } from '@/services/database/createDatabaseService';
import type { ReadOnlyDatabase, SqlParameter } from '@/services/database/database.types';

/** sql.js has FTS4 like the phone builds of expo-sqlite, so it runs the same SQL. */
export function openSqlJsDatabase(sqlJs: SqlJsStatic, bytes: Uint8Array): ReadOnlyDatabase {
  const database = new sqlJs.Database(bytes);
  database.run(READ_ONLY_PRAGMAS);

  return {
    async selectRows<Row>(sql: string, parameters?: SqlParameter[]) {
      const statement = database.prepare(sql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}
