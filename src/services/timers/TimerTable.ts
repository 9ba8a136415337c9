import type { Database } from '@appTypes/Device';
import type { Timer } from '@appTypes/Timer';

import { parseTimer } from './TimerRecord';

export interface StoredTimers {
  timers: Timer[];
  /** Rows whose record cannot be parsed. */
  damagedIds: string[];
}

/** All SQL for the `timers` table. */
export class TimerTable {
  constructor(private readonly database: Database) {}

  async readTimers(): Promise<StoredTimers> {
    const rows = await this.database.execute(
      'SELECT id, record FROM timers ORDER BY id',
    );
    const stored: StoredTimers = { timers: [], damagedIds: [] };
    for (const row of rows) {
      const timer = parseTimer(row.record);
      if (timer) {
        stored.timers.push(timer);
      } else {
        stored.damagedIds.push(String(row.id));
      }
    }
    return stored;
  }

  async writeTimer(timer: Timer): Promise<void> {
    await this.database.execute(
      'INSERT OR REPLACE INTO timers (id, record) VALUES (?, ?)',
      [timer.id, JSON.stringify(timer)],
    );
  }

  async deleteRow(id: string): Promise<void> {
    await this.database.execute('DELETE FROM timers WHERE id = ?', [id]);
  }
}
