import { Mutex } from 'async-mutex';

import type { FileStore } from '@appTypes/Device';
import type { FaxImage } from '@appTypes/FaxImage';
import { LineBuffer } from '@picture/LineBuffer';
import { Emitter } from '@utils/Emitter';

import { Chart } from './Chart';
import type { ChartTable } from './ChartTable';
import { readLines, writePendingLines } from './RawFile';
import { Recovery } from './Recovery';

/** Reads and writes charts, one operation at a time, in a crash-safe order. */
export class ChartStorage {
  readonly writtenRecords = new Emitter<FaxImage>();
  readonly deletedIds = new Emitter<string[]>();

  private readonly mutex = new Mutex();
  /** Gives all users of a chart one instance, and frees it after the last. */
  private readonly openCharts = new Map<string, WeakRef<Chart>>();
  private readonly recovery: Recovery;

  constructor(
    private readonly fileStore: FileStore,
    private readonly table: ChartTable,
  ) {
    this.recovery = new Recovery(fileStore, table);
  }

  recoverStorage(): Promise<void> {
    return this.mutex.runExclusive(() => this.recovery.recoverStorage());
  }

  createChart(record: FaxImage, lines = new LineBuffer()): Chart {
    const chart = new Chart({ ...record, lineCount: lines.lineCount }, lines);
    this.openCharts.set(record.id, new WeakRef(chart));
    return chart;
  }

  openChart(id: string): Promise<Chart> {
    return this.mutex.runExclusive(
      () => this.openCharts.get(id)?.deref() ?? this.readChart(id),
    );
  }

  writeLines(chart: Chart): Promise<void> {
    return this.writeUnlessDeleted(chart, () =>
      writePendingLines(this.fileStore, chart),
    );
  }

  /** Writes lines, then the record; `changes` reach `chart` only on success. */
  writeChart(chart: Chart, changes: Partial<FaxImage> = {}): Promise<void> {
    return this.writeUnlessDeleted(chart, async () => {
      await writePendingLines(this.fileStore, chart);
      await this.table.writeRecord({ ...chart.state, ...changes });
      chart.updateRecord(changes);
      this.writtenRecords.emit(chart.state);
    });
  }

  deleteChart(id: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.table.markDeleted(id);
      await this.completeDeletion([id]);
    });
  }

  /** Spares charts that are unsaved or still being received. */
  deleteCompleteCharts(): Promise<void> {
    return this.mutex.runExclusive(async () =>
      this.completeDeletion(await this.table.markCompleteChartsDeleted()),
    );
  }

  private async readChart(id: string): Promise<Chart> {
    const record = (await this.table.readRow(id))?.record;
    if (!record) {
      throw new Error(`Chart ${id} has no valid record`);
    }
    const lines = await readLines(this.fileStore, record);
    if (lines.lineCount === 0) {
      throw new Error(`Raw file ${record.rawFileUri} is missing or empty`);
    }
    return this.createChart(record, lines);
  }

  private writeUnlessDeleted(chart: Chart, write: () => Promise<void>) {
    return this.mutex.runExclusive(async () => {
      if (chart.state.status !== 'deleted') {
        await write();
      }
    });
  }

  private async completeDeletion(ids: string[]): Promise<void> {
    for (const id of ids) {
      this.openCharts.get(id)?.deref()?.updateRecord({ status: 'deleted' });
      this.openCharts.delete(id);
    }
    this.deletedIds.emit(ids);
    await this.recovery.purgeDeletedCharts();
  }
}
