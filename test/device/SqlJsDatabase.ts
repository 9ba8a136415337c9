import type { Database as Connection } from 'sql.js';

import type { Database, SqlValue } from '@appTypes/Device';

/** Real SQLite, compiled for JavaScript. */
export class SqlJsDatabase implements Database {
  constructor(readonly connection: Connection) {}

  async execute(sql: string, params: SqlValue[] = []) {
    const statement = this.connection.prepare(sql, params);
    try {
      const rows = [];
      while (statement.step()) {
        rows.push(statement.getAsObject());
      }
      return rows;
    } finally {
      statement.free();
    }
  }
}
