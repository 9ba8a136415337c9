import { Mutex } from 'async-mutex';

import type { Database, SqlValue } from '@appTypes/Device';

/**
 * Entry n upgrades the schema from version n to n + 1. A released entry never
 * changes. Statements must be repeatable, as the app can be killed between two.
 */
const MIGRATIONS = [
  [
    `CREATE TABLE IF NOT EXISTS charts (
      id TEXT PRIMARY KEY NOT NULL,
      status TEXT NOT NULL,
      created_at TEXT NOT NULL,
      finished_at TEXT,
      record TEXT NOT NULL
    )`,
    'CREATE INDEX IF NOT EXISTS charts_by_time ON charts (status, created_at, id)',
    `CREATE TABLE IF NOT EXISTS timers (
      id TEXT PRIMARY KEY NOT NULL,
      record TEXT NOT NULL
    )`,
  ],
];

/** Migrates before the first statement, and again after a failed attempt. */
export class MigratedDatabase implements Database {
  private readonly mutex = new Mutex();
  private isMigrated = false;

  constructor(private readonly database: Database) {}

  async execute(sql: string, params?: SqlValue[]) {
    if (!this.isMigrated) {
      await this.mutex.runExclusive(() => this.migrateSchema());
    }
    return this.database.execute(sql, params);
  }

  private async migrateSchema(): Promise<void> {
    const [row] = await this.database.execute('PRAGMA user_version');
    const storedVersion = Number(row.user_version);
    for (let version = storedVersion; version < MIGRATIONS.length; version++) {
      for (const statement of MIGRATIONS[version]) {
        await this.database.execute(statement);
      }
      await this.database.execute(`PRAGMA user_version = ${version + 1}`);
    }
    this.isMigrated = true;
  }
}
