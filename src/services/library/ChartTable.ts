import type { Database, SqlValue } from '@appTypes/Device';
import type { FaxImage } from '@appTypes/FaxImage';
import { runInSlices, type SlicedTask } from '@utils/TimeSlicing';

import { parseRecord } from './ChartRecord';

export interface ChartRow {
  id: string;
  createdAt: string;
  /** Null when the stored record is damaged. */
  record: FaxImage | null;
}

const IS_COMPLETE = "status = 'saved' AND finished_at IS NOT NULL";

function* parseRows(rows: Record<string, unknown>[]): SlicedTask<ChartRow[]> {
  const parsedRows: ChartRow[] = [];
  for (const row of rows) {
    // No yield for a single row: Android runs no timers in the background.
    if (parsedRows.length > 0) {
      yield;
    }
    parsedRows.push({
      id: String(row.id),
      createdAt: String(row.created_at),
      record: parseRecord(row.record),
    });
  }
  return parsedRows;
}

/** All SQL for the `charts` table. */
export class ChartTable {
  constructor(private readonly database: Database) {}

  async writeRecord(record: FaxImage): Promise<void> {
    const { id, status, createdAt, finishedAt } = record;
    await this.database.execute(
      `INSERT OR REPLACE INTO charts (id, status, created_at, finished_at, record)
       VALUES (?, ?, ?, ?, ?)`,
      [id, status, createdAt, finishedAt, JSON.stringify(record)],
    );
  }

  async readRow(id: string): Promise<ChartRow | undefined> {
    const [row] = await this.selectRows("id = ? AND status <> 'deleted'", [id]);
    return row;
  }

  /** Returns saved charts, newest first, starting after `previousRow`. */
  readSavedPage(rowCount: number, previousRow?: ChartRow): Promise<ChartRow[]> {
    const order = 'ORDER BY created_at DESC, id DESC LIMIT ?';
    if (!previousRow) {
      return this.selectRows(`status = 'saved' ${order}`, [rowCount]);
    }
    return this.selectRows(
      `status = 'saved' AND (created_at, id) < (?, ?) ${order}`,
      [previousRow.createdAt, previousRow.id, rowCount],
    );
  }

  readUndeletedRows(): Promise<ChartRow[]> {
    return this.selectRows("status <> 'deleted'");
  }

  readDeletedRows(): Promise<ChartRow[]> {
    return this.selectRows("status = 'deleted'");
  }

  async countCompleteCharts(): Promise<number> {
    const [row] = await this.database.execute(
      `SELECT COUNT(*) AS row_count FROM charts WHERE ${IS_COMPLETE}`,
    );
    return Number(row.row_count);
  }

  /** Also marks a chart whose row was never written, so that its file is purged. */
  async markDeleted(id: string): Promise<void> {
    await this.database.execute(
      `INSERT INTO charts (id, status, created_at, record) VALUES (?, 'deleted', '', '')
       ON CONFLICT (id) DO UPDATE SET status = 'deleted'`,
      [id],
    );
  }

  /** Returns the ids of the charts that it marked. */
  async markCompleteChartsDeleted(): Promise<string[]> {
    const rows = await this.database.execute(
      `UPDATE charts SET status = 'deleted' WHERE ${IS_COMPLETE} RETURNING id`,
    );
    return rows.map(row => String(row.id));
  }

  async deleteRow(id: string): Promise<void> {
    await this.database.execute('DELETE FROM charts WHERE id = ?', [id]);
  }

  private async selectRows(
    condition: string,
    params: SqlValue[] = [],
  ): Promise<ChartRow[]> {
    const rows = await this.database.execute(
      `SELECT id, created_at, record FROM charts WHERE ${condition}`,
      params,
    );
    return runInSlices(parseRows(rows));
  }
}
